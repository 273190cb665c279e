// These fail without the patch to FlashList in patches/.
import { render, screen } from '@testing-library/react-native';
import { useLayoutEffect, useState } from 'react';
import { Text, View } from 'react-native';

import { Rows } from './rows';

const numbers = (count) => Array.from({ length: count }, (_, number) => String(number));
const renderItem = ({ item }) => <Text>{item}</Text>;
const list = (count, props) => (
  <Rows listKey="" data={numbers(count)} keyExtractor={String} renderItem={renderItem} {...props} />
);

test("a row's layout that arrives after the list has become shorter is ignored", () => {
  const layoutHandlers = [];
  const Cell = ({ index, ...props }) => {
    layoutHandlers[index] = props.onLayout;
    return <View {...props} />;
  };
  render(list(30, { CellRendererComponent: Cell }));
  const lateHandler = layoutHandlers[8];
  screen.rerender(list(2, { CellRendererComponent: Cell }));
  expect(() => lateHandler({ nativeEvent: { layout: { width: 400, height: 70 } } })).not.toThrow();
});

test('a list can become shorter while its first rows are still being laid out', () => {
  function Row({ item, onSixthRow }) {
    useLayoutEffect(() => void (item === '5' && onSixthRow()), [item, onSixthRow]);
    return <Text>{item}</Text>;
  }
  function Shrinking() {
    const [count, setCount] = useState(30);
    return list(count, { renderItem: ({ item }) => <Row item={item} onSixthRow={() => setCount(2)} /> });
  }
  render(<Shrinking />);
  expect(screen.getAllByText(/^\d+$/)).toHaveLength(2);
});
