import colorString from 'color-string';

import { colorFrom } from '@/lib/utils/color';

const DEFAULT_SIZE_PT = 12;

const POINTS_PER_UNIT = new Map(
  Object.entries({ '': 0.75, px: 0.75, pt: 1, pc: 12, in: 72, cm: 72 / 2.54, mm: 7.2 / 2.54, rem: 12 }),
);
const NAMED_SIZES_PT = new Map(
  Object.entries({
    'xx-small': 7.5,
    'x-small': 7.5,
    small: 10,
    medium: 12,
    large: 13.5,
    'x-large': 18,
    'xx-large': 24,
  }),
);

/** Undefined for a percentage, which depends on a layout. */
export function lengthPt(value: string | undefined, emPt = DEFAULT_SIZE_PT): number | undefined {
  const [, amount, unit = ''] = /^\s*(-?\d{0,9}\.?\d{1,20})\s*([a-z%]*)/i.exec(value ?? '') ?? [];
  const scale = unit === 'em' ? emPt : POINTS_PER_UNIT.get(unit.toLowerCase());
  return amount && scale ? Number(amount) * scale : undefined;
}

export function fontSizePt(value: string, inheritedPt = DEFAULT_SIZE_PT): number | undefined {
  if (value === 'smaller' || value === 'larger') return inheritedPt * (value === 'larger' ? 1.2 : 1 / 1.2);
  if (value.endsWith('%')) return (inheritedPt * parseFloat(value)) / 100 || undefined;
  return NAMED_SIZES_PT.get(value) ?? lengthPt(value, inheritedPt);
}

/** The first colour in a value, as it looks over white. Attributes often leave out the "#". */
export function colorIn(value: string): string | undefined {
  if (/^(windowtext|auto)\b/.test(value)) return undefined;
  for (const word of value.replace(/url\([^)]*\)?/g, '').match(/[#\w]+(\([^()]*\))?/g) ?? []) {
    const rgba = colorString.get.rgb(/^[\da-f]{6}$/.test(word) ? `#${word}` : word);
    if (!rgba) continue;
    const opacity = rgba[3];
    return opacity ? colorFrom(rgba.slice(0, 3).map((level) => 255 + (level - 255) * opacity)) : undefined;
  }
  return undefined;
}

/** Without its quotes and escapes. Office writes a character's code with exactly four digits. */
export const unescaped = (value: string) =>
  value
    .replace(/^(["'])([^]*)\1$/, '$2')
    .replace(/\\(?:([\da-f]{4})|([^]))/gi, (_, hex: string | undefined, character: string) =>
      hex ? String.fromCharCode(parseInt(hex, 16)) : character,
    );
