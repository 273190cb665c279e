import { Children } from 'react';
import {
  PixelRatio,
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps,
} from 'react-native';

import { font, fontSize, palette, upperCase } from '@/constants/theme';
import { cutMiddle } from '@/lib/utils/cut-middle';

import { middleEllipsis } from './middle-ellipsis';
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

const NAME_GROWTH = 1.6;
/** The width of Inter Bold's mean character in a file name, in units of the font size. */
const NAME_CHARACTER_WIDTH = 0.6;
/** A line breaks between words, which leaves part of it empty. */
const LINE_FILL = 0.85;
const DIALOG_TEXT = { widest: 400, margins: 72 };

/** About how many characters of a name fit. Android itself can cut the middle out of one line only. */
export function nameCapacity(width: number, lines: number, size: keyof typeof fontSize = 'lg'): number {
  const characterWidth =
    fontSize[size] * Math.min(PixelRatio.getFontScale(), NAME_GROWTH) * NAME_CHARACTER_WIDTH;
  return Math.floor((width / characterWidth) * lines * LINE_FILL);
}

function NameOnLines({ name, lines, ...rest }: Props & { name: string; lines: number }) {
  const width = Math.min(useWindowDimensions().width - DIALOG_TEXT.margins, DIALOG_TEXT.widest);
  return (
    <Body bold {...rest}>
      {cutMiddle(name, nameCapacity(width, lines, rest.size))}
    </Body>
  );
}

/** A name that is too long loses its middle, since names tend to differ at their ends. */
export function FileName({ numberOfLines = 1, children, ...given }: Props) {
  const props = { maxFontSizeMultiplier: NAME_GROWTH, ...given };
  if (typeof children === 'string' && numberOfLines > 1)
    return <NameOnLines name={children} lines={numberOfLines} {...props} />;
  const line = typeof children === 'string' ? middleEllipsis(children, props.style) : { children };
  return <Body bold numberOfLines={numberOfLines} {...props} {...line} />;
}

const styles = StyleSheet.create({
  regular: { fontFamily: font.regular },
  bold: { fontFamily: font.bold },
});
