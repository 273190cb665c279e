// These fail without the patch to FlashList in patches/.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, View } from 'react-native';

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

/** Scroll offsets, each with the items that follow. A random search found that these leave a stale row to draw. */
const STEPS = [
  [1533, '20 44 28 12 39 50 25 19 21 23 52 11 46 10 59 0 26 1 22 38 3 2 4 8 6 32 48 30 58 27 57'],
  [
    11,
    '59 41 43 52 42 34 21 32 38 8 22 37 46 55 17 2 6 24 47 51 13 14 15 0 36 11 20 16 50 57 27 45 10 31 25 48 29 12 18 39 54 4 44 56 3 58 30 40 5 1 26',
  ],
  [
    82,
    '11 16 6 40 58 29 28 37 42 34 12 43 8 27 51 9 55 48 10 26 39 7 45 5 47 41 38 52 50 54 0 30 2 31 46 33 36 53',
  ],
  [287, '10 47 24 11 34 22 52 42 3 36 56 32 28 14 55 23 18 38 43 17'],
];

test('a scrolled list of headings and rows can become shorter', () => {
  const getItemType = (item) => (item % 4 === 0 ? 'heading' : 'row');
  render(list(60, { getItemType }));
  for (const [y, items] of STEPS) {
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), { nativeEvent: { contentOffset: { y } } });
    screen.rerender(list(0, { data: items.split(' '), getItemType, drawDistance: 0 }));
  }
  expect(screen.getByText('42')).toBeOnTheScreen();
});
