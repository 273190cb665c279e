// Controls that Android drives otherwise than a browser does.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { AboveKeyboard } from '@/components/ui/above-keyboard';
import { RangeSlider } from '@/components/viewers/text/range-slider';

import { bootPhone } from './phone';

const WINDOW_HEIGHT = 800;
const SYSTEM_BARS_HEIGHT = 72;

const report = (event, screenY, height) =>
  act(async () => DeviceEventEmitter.emit(event, { endCoordinates: { screenY, height } }));

// The events are those of ReactRootView.java.
test('content makes room for the keyboard, and takes all of it back', async () => {
  render(<AboveKeyboard testID="content" />);
  const layout = { x: 0, y: 0, width: 400, height: WINDOW_HEIGHT };
  fireEvent(screen.getByTestId('content'), 'layout', { persist() {}, nativeEvent: { layout } });

  await report('keyboardDidShow', 500, 276);
  await waitFor(() => expect(screen.getByTestId('content')).toHaveStyle({ paddingBottom: 300 }));
  await report('keyboardDidHide', WINDOW_HEIGHT - SYSTEM_BARS_HEIGHT, 0);
  expect(screen.getByTestId('content')).toHaveStyle({ paddingBottom: 0 });
});

// The events are those of ReactSliderManager.java.
test("a slider completes once for a finger's drag, and at each of TalkBack's steps", () => {
  bootPhone();
  const completed = [];
  render(<RangeSlider icon="swap-vert" label="Place" onSlidingComplete={(value) => completed.push(value)} />);
  const send = (event, value) => fireEvent(screen.getByLabelText('Place'), event, { nativeEvent: { value } });

  send('RNCSliderSlidingStart', 0);
  for (const value of [1, 2]) send('RNCSliderValueChange', value);
  send('RNCSliderSlidingComplete', 2);
  send('RNCSliderValueChange', 7);
  expect(completed).toEqual([2, 7]);
});
