import {
  attribute,
  child,
  childAt,
  children,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { channelsOf, colorFrom } from '@/lib/utils/color';

import { DEFAULT_PALETTE } from '../palette';

export type ColorReader = (color: XmlElement | undefined) => string | undefined;

/** In the order of a colour's `theme` number, with Office's own values for a file that has no theme. */
const THEME_SLOTS = Object.entries({
  lt1: 'FFFFFF',
  dk1: '000000',
  lt2: 'E7E6E6',
  dk2: '44546A',
  accent1: '4472C4',
  accent2: 'ED7D31',
  accent3: 'A5A5A5',
  accent4: 'FFC000',
  accent5: '5B9BD5',
  accent6: '70AD47',
  hlink: '0563C1',
  folHlink: '954F72',
});

/** Excel ignores the alpha digits in front. */
const fromHex = (hex: string | undefined) =>
  hex && /[\dA-F]{6}$/i.test(hex) ? `#${hex.slice(-6).toUpperCase()}` : undefined;

/** Moves the lightness towards white (1) or black (-1), and keeps hue and saturation. */
function tinted(color: string, tint: number): string {
  const channels = channelsOf(color).map((channel) => channel / 255);
  const before = (Math.max(...channels) + Math.min(...channels)) / 2;
  const after = tint < 0 ? before * (1 + tint) : before + (1 - before) * tint;
  const room = (lightness: number) => 1 - Math.abs(2 * lightness - 1);
  const spread = room(before) > 0 ? room(after) / room(before) : 0;
  return colorFrom(channels.map((channel) => (after + (channel - before) * spread) * 255)).toUpperCase();
}

export function colorReader(styleSheet: XmlElement, scheme: XmlElement | undefined): ColorReader {
  const themeColors = THEME_SLOTS.map(([slot, usual]) => {
    const [color] = children(child(scheme, slot));
    return fromHex(attribute(color, 'lastClr') ?? attribute(color, 'val')) ?? `#${usual}`;
  });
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
