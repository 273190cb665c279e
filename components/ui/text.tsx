import { Children } from 'react';
import { PixelRatio, StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { font, fontSize, palette, upperCase } from '@/constants/theme';

import { useAnnouncement } from './use-announcement';

interface Props extends TextProps {
  size?: keyof typeof fontSize;
  color?: string;
}

const LINE_SPACING = 1.4;
/** Upper-case words can't wrap, so a heading grows with the system's text size only up to this size. */
const LARGEST_HEADING = 28;
const LEAST_HEADING_GROWTH = 1.25;

/** Android caps only the font size at `maxFontSizeMultiplier`. This caps line height and letter spacing too. */
const capScaling = (limit: Props['maxFontSizeMultiplier'], length: number) =>
  limit ? length * Math.min(1, limit / PixelRatio.getFontScale()) : length;

/** React Native maps `aria-live` to Android's live region only on a View. */
function Text(props: TextProps) {
  return (
    <NativeText
      accessibilityLiveRegion={props['aria-live'] === 'off' ? 'none' : props['aria-live']}
      {...props}
    />
  );
}

/** Heavy upper case, for buttons, tabs and the names of fields. */
export function Label({ size = 'sm', color = palette.text, style, ...rest }: Props) {
  const letterSpacing = capScaling(rest.maxFontSizeMultiplier, upperCase.letterSpacing);
  return <Text {...rest} style={[upperCase, { fontSize: fontSize[size], letterSpacing, color }, style]} />;
}

export function Heading({ size = 'title', ...rest }: Props) {
  const growth = Math.max(LEAST_HEADING_GROWTH, LARGEST_HEADING / fontSize[size]);
  return <Label role="heading" size={size} maxFontSizeMultiplier={growth} {...rest} />;
}

export function Body({
  size = 'lg',
  color = palette.text,
  bold,
  style,
  ...rest
}: Props & { bold?: boolean }) {
  const lineHeight = capScaling(rest.maxFontSizeMultiplier, Math.round(fontSize[size] * LINE_SPACING));
  const appearance = { fontSize: fontSize[size], lineHeight, color };
  return <Text {...rest} style={[bold ? styles.bold : styles.regular, appearance, style]} />;
}

export function Caption(props: Props) {
  return <Body size="sm" color={palette.textSoft} {...props} />;
}

export function ErrorText(props: Props) {
  useAnnouncement(
    Children.toArray(props.children)
      .filter((child) => typeof child !== 'object')
      .join(''),
  );
  return <Body role="alert" size="md" color={palette.redDeep} bold {...props} />;
}

/** A name that stands alone. On one line it loses its middle, since names tend to differ at their ends. */
export function FileName({ numberOfLines = 1, ...rest }: Props) {
  const ellipsizeMode = numberOfLines === 1 ? 'middle' : 'tail';
  return (
    <Body
      bold
      maxFontSizeMultiplier={1.6}
      numberOfLines={numberOfLines}
      ellipsizeMode={ellipsizeMode}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  regular: { fontFamily: font.regular },
  bold: { fontFamily: font.bold },
});
