import { StyleSheet, Text, type TextProps } from 'react-native';

import { font, fontSize, palette, upperCase } from '@/constants/theme';

interface Props extends TextProps {
  size?: keyof typeof fontSize;
  color?: string;
}

/** Upper-case words can't wrap, so large ones grow less with the system's text size. */
const HEADING_SCALE_LIMIT = 1.3;

export function Heading({ size = 'title', color = palette.text, style, ...rest }: Props) {
  return (
    <Text
      role="heading"
      maxFontSizeMultiplier={HEADING_SCALE_LIMIT}
      {...rest}
      style={[upperCase, { fontSize: fontSize[size], color }, style]}
    />
  );
}

/** Heavy upper case, for buttons, tabs and the names of fields. */
export function Label({ size = 'sm', color = palette.text, style, ...rest }: Props) {
  return <Text {...rest} style={[upperCase, { fontSize: fontSize[size], color }, style]} />;
}

export function Body({
  size = 'lg',
  color = palette.text,
  bold,
  style,
  ...rest
}: Props & { bold?: boolean }) {
  const sizes = { fontSize: fontSize[size], lineHeight: Math.round(fontSize[size] * 1.4) };
  return <Text {...rest} style={[bold ? styles.bold : styles.regular, sizes, { color }, style]} />;
}

export function Caption(props: Props) {
  return <Body size="sm" color={palette.textSoft} {...props} />;
}

export function ErrorText(props: Props) {
  return <Body role="alert" aria-live="polite" size="md" color={palette.redDeep} bold {...props} />;
}

const styles = StyleSheet.create({
  regular: { fontFamily: font.regular },
  bold: { fontFamily: font.bold },
});
