// What the kit does for Android that a browser can't show.
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Modal, TextInput, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Button } from './button';
import { Dialog } from './dialog';
import { ProgressBar } from './progress-bar';
import { Caption, ErrorText } from './text';
import { TextField } from './text-field';

const tapAt = (timestamp, pageY = 300) => ({ nativeEvent: { pageX: 100, pageY, timestamp } });

test('a control that appears under the finger ignores a second tap, but not a later or a distant one', () => {
  const confirm = jest.fn();
  const step = (label, onPress) => (
    <View>
      <Button key={label} label={label} onPress={onPress} />
    </View>
  );
  for (const [start, second, pageY, calls] of [
    [1000, 120, 300, 0],
    [2000, 150, 310, 0],
    [3000, 450, 300, 1],
    [4000, 120, 360, 2],
  ]) {
    render(step('Ask', jest.fn()));
    fireEvent.press(screen.getByRole('button', { name: 'Ask' }), tapAt(start));
    screen.rerender(step('Confirm', confirm));
    fireEvent.press(screen.getByRole('button', { name: 'Confirm' }), tapAt(start + second, pageY));
    expect(confirm).toHaveBeenCalledTimes(calls);
  }
});

test("a dialog's field takes the focus once its window is shown, which raises the keyboard", () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus');
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Dialog title="Rename" onDismiss={jest.fn()}>
        <TextField label="New name" autoFocus />
      </Dialog>
    </SafeAreaInsetsContext>,
  );
  expect(focus).not.toHaveBeenCalled();
  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  expect(focus).toHaveBeenCalledTimes(1);
});

test('TalkBack hears errors, live text and each quarter of a progress bar', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const page = (fraction) => (
    <>
      <ErrorText>Not enough space</ErrorText>
      <Caption aria-live="polite">2 pages</Caption>
      <ProgressBar label="Moving" fraction={fraction} />
    </>
  );
  render(page(0));
  for (const fraction of [0.1, 0.3, 0.4, 0.5]) screen.rerender(page(fraction));
  expect(announce.mock.calls.flat()).toEqual(['Not enough space', 'Moving, 25%', 'Moving, 50%']);
  expect(screen.getByText('2 pages')).toHaveProp('accessibilityLiveRegion', 'polite');
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ min: 0, max: 100, now: 50 });
});
