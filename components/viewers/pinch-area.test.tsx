import { render, waitFor } from '@testing-library/react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { PinchArea } from './pinch-area';

function mount() {
  const onZoom = jest.fn();
  render(
    <GestureHandlerRootView>
      <PinchArea origin="top" steps={[0.5, 1, 3]} zoom={2} onZoom={onZoom} />
    </GestureHandlerRootView>,
  );
  return { onZoom, pinch: getByGestureTestId('pinch') };
}

test.each([
  [1.21, 2.4],
  [9, 3],
  [0.01, 0.5],
])('a pinch by %d from 200%% ends at %d', async (scale, zoom) => {
  const { onZoom, pinch } = mount();
  fireGestureHandler(pinch, [{ scale: 1 }, { scale }]);
  await waitFor(() => expect(onZoom.mock.calls).toEqual([[zoom]]));
});

test('a pinch that the system cancels, and a tap with two fingers, change nothing', async () => {
  const { onZoom, pinch } = mount();
  fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1.4 }, { scale: 1.4, state: State.CANCELLED }]);
  fireGestureHandler(pinch, [{ scale: 1 }, { scale: 1.001 }]);
  fireGestureHandler(pinch, [{ scale: 1 }, { scale: 0.5 }]);
  await waitFor(() => expect(onZoom.mock.calls).toEqual([[1]]));
});

test('the second finger takes the touch at once, on the UI thread, and the first leaves it to scroll', () => {
  const { handlers } = mount().pinch;
  const activate = jest.fn();
  handlers.onTouchesDown({ numberOfTouches: 1 }, { activate });
  expect(activate).not.toHaveBeenCalled();
  handlers.onTouchesDown({ numberOfTouches: 2 }, { activate });
  expect(activate).toHaveBeenCalledTimes(1);
  expect(handlers.isWorklet).not.toContain(false);
});
