import type { TextProps } from 'react-native';

/** The props of a one-line Text that loses its middle when it is too long. */
export const middleEllipsis = (text: string, style: TextProps['style']): TextProps => ({
  children: text,
  ellipsizeMode: 'middle',
  style,
});
