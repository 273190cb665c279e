import type { TextStyle } from 'react-native';

export const palette = {
  /** Borders and shadows. White text on it has too little contrast, so fills and text use `blueDeep`. */
  blue: '#007AFF',
  blueDeep: '#0056CC',
  /** Behind a chosen row. */
  bluePale: '#E8F1FF',
  purple: '#5856D6',
  cyan: '#00C7FF',
  orange: '#FF9500',
  red: '#FF3B30',
  redDeep: '#C4160C',
  green: '#34C759',
  highlight: '#FFE066',
  ground: '#FFFFFF',
  surface: '#F8F9FA',
  surfaceDeep: '#F1F3F4',
  hairline: '#E5E5EA',
  text: '#000000',
  textSoft: '#666666',
  scrim: 'rgba(0, 0, 0, 0.45)',
} as const;

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;
export const border = { thin: 2, thick: 4 } as const;
export const corner = { badge: 2, control: 4, card: 8 } as const;
export const fontSize = { xs: 10, sm: 12, md: 14, lg: 16, xl: 18, title: 24, display: 32 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** Android has no weights within a loaded font, so each weight is a family. Never add `fontWeight`. */
export const font = { regular: 'Inter-Regular', bold: 'Inter-Bold', heavy: 'Inter-ExtraBold' } as const;

export const upperCase = {
  fontFamily: font.heavy,
  letterSpacing: 1,
  textTransform: 'uppercase',
} as const satisfies TextStyle;

export const shadowOffset = { blue: 4, purple: 6 } as const;
export type Accent = keyof typeof shadowOffset;

export const hardShadow = (accent: Accent) => ({
  boxShadow: `${shadowOffset[accent]}px ${shadowOffset[accent]}px 0px ${palette[accent]}`,
});

/** A pressed control sinks into the place of its shadow. */
export const sunken = (accent: Accent) => ({
  transform: [{ translateX: shadowOffset[accent] }, { translateY: shadowOffset[accent] }],
});
