import { createContext, use, useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { border, corner, font, fontSize, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Caption, ErrorText, Label } from './text';

/** Any larger, and a hint or an error would push its input under the keyboard. */
const NOTE_GROWTH = 1.4;

/** False in a dialog until Android has shown its window. A field focused before that raises no keyboard. */
export const IsWindowShown = createContext(true);

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** Whether an input has the focus, and the handlers that track it. */
export function useFocus() {
  const [isFocused, setIsFocused] = useState(false);
  return [isFocused, { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) }] as const;
}

/** The hint or the error stands above the input, where the keyboard can't cover it. */
export function TextField({ label, hint, error, style, autoFocus, ...input }: TextFieldProps) {
  const [isFocused, focusEvents] = useFocus();
  const ref = useRef<TextInput>(null);
  const isWindowShown = use(IsWindowShown);
  useEffect(() => {
    if (autoFocus && isWindowShown) ref.current?.focus();
  }, [autoFocus, isWindowShown]);
  return (
    <View style={styles.field}>
      <Label aria-hidden>{label}</Label>
      {error ? (
        <ErrorText maxFontSizeMultiplier={NOTE_GROWTH}>{error}</ErrorText>
      ) : hint ? (
        <Caption size="md" maxFontSizeMultiplier={NOTE_GROWTH}>
          {hint}
        </Caption>
      ) : null}
      <TextInput
        ref={ref}
        aria-label={label}
        placeholderTextColor={palette.textSoft}
        {...focusEvents}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: {
    minHeight: TOUCH_TARGET,
    marginTop: space.xs,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: space.sm,
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
    backgroundColor: palette.ground,
    color: palette.text,
    fontFamily: font.regular,
    fontSize: fontSize.lg,
  },
  multiline: { minHeight: TOUCH_TARGET * 3, textAlignVertical: 'top' },
  focused: { borderColor: palette.purple },
  invalid: { borderColor: palette.red },
});
