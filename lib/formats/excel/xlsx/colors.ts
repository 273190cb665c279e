import type { Theme, ThemeSlot } from '@/lib/formats/drawingml/theme';
import { attribute, childAt, children, numberAttribute, type XmlElement } from '@/lib/formats/ooxml/xml';

import { DEFAULT_PALETTE } from '../palette';
import { tinted } from '../tint';

export type ColorReader = (color: XmlElement | undefined) => string | undefined;

/** In the order of a colour's `theme` number. */
const THEME_SLOTS: ThemeSlot[] = [
  'lt1',
  'dk1',
  'lt2',
  'dk2',
  'accent1',
  'accent2',
  'accent3',
  'accent4',
  'accent5',
  'accent6',
  'hlink',
  'folHlink',
];

/** Excel ignores the alpha digits in front. */
const fromHex = (hex: string | undefined) =>
  hex && /[\dA-F]{6}$/i.test(hex) ? `#${hex.slice(-6).toUpperCase()}` : undefined;

export function colorReader(styleSheet: XmlElement, theme: Theme): ColorReader {
  const themeColors = THEME_SLOTS.map((slot) => theme.colors[slot].toUpperCase());
  const ownPalette = children(childAt(styleSheet, 'colors', 'indexedColors'))
    .slice(0, DEFAULT_PALETTE.length)
    .map((color) => fromHex(attribute(color, 'rgb')));

  return (color) => {
    const index = numberAttribute(color, 'indexed') ?? -1;
    const base =
      themeColors[numberAttribute(color, 'theme') ?? -1] ??
      fromHex(attribute(color, 'rgb')) ??
      ownPalette[index] ??
      DEFAULT_PALETTE[index];
    const tint = numberAttribute(color, 'tint') ?? 0;
    return base && tint !== 0 && Math.abs(tint) <= 1 ? tinted(base, tint) : base;
  };
}
