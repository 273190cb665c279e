import { useSyncExternalStore } from 'react';
import { Keyboard, KeyboardAvoidingView, type ViewProps } from 'react-native';

function onKeyboardChange(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Drawn edge to edge, a window is not made smaller for the keyboard. This keeps its content clear of it. */
export function AboveKeyboard(props: ViewProps) {
  // Android reports a hidden keyboard as lying a status bar's height too high, which would leave a gap.
  const isShown = useSyncExternalStore(onKeyboardChange, () => Keyboard.isVisible());
  return <KeyboardAvoidingView {...props} behavior="padding" enabled={isShown} />;
}
