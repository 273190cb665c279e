import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { border, corner, font, fontSize, palette, space, TOUCH_TARGET } from '@/constants/theme';

import { Caption, ErrorText, Label } from './text';

interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  return (
    <View style={styles.field}>
      <Label aria-hidden>{label}</Label>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette.textSoft}
        {...input}
        style={[styles.input, input.multiline && styles.multiline, !!error && styles.invalid, style]}
      />
      {error ? <ErrorText>{error}</ErrorText> : hint ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    minHeight: TOUCH_TARGET,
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
  invalid: { borderColor: palette.red },
});
