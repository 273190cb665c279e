import { textWidth } from '@/lib/formats/drawingml/text-width';
import { clamp } from '@/lib/utils/clamp';

import { type CellStyle, type Font, POINTS_PER_DIGIT } from '../model';

/** Cells are a fifth larger, against their text, than in Excel, since a phone's font is wider than Calibri. */
export const DP_PER_POINT = 1.6;
export const DP_PER_DIGIT = POINTS_PER_DIGIT * DP_PER_POINT;
export const TEXT_DP_PER_POINT = 4 / 3;
export const LINE_SPACING = 1.2;
export const CELL_PADDING = 4;
const INDENT_STEP = 12;
/** In dp. A row grows no further for rotated text, which then wraps or gets smaller. */
const LONGEST_ROTATED = 220;

export const fontSizeOf = (font: Font) => clamp(font.size, 1, 409) * TEXT_DP_PER_POINT;

export const indentOf = (style: CellStyle) => Math.max(0, style.indent) * INDENT_STEP;

/** A slight overestimate. Only the screen can measure text, and only after drawing it. */
export const estimatedWidth = (text: string, font: Font) => textWidth(text, fontSizeOf(font), font);

export function slopeOf(degrees: number) {
  const radians = (Math.abs(degrees) * Math.PI) / 180;
  return { sine: Math.sin(radians), cosine: Math.cos(radians) };
}

/** The height that text needs in a cell this wide. It is asked of every wrapped cell, so it only counts. */
export function heightNeeded(text: string, style: CellStyle, width: number): number {
  const fontSize = fontSizeOf(style.font);
  let lines = 1;
  if (typeof style.rotation === 'number') {
    const { sine, cosine } = slopeOf(style.rotation);
    const length = Math.min(estimatedWidth(text, style.font) + 2, LONGEST_ROTATED);
    return length * sine + fontSize * LINE_SPACING * cosine + CELL_PADDING;
  }
  if (style.rotation) lines = text.length;
  else if (style.wrap) {
    const ems = text.charCodeAt(text.length >> 1) >= 0x1100 ? 1 : 0.56;
    const perLine = Math.max(1, (width - 2 * CELL_PADDING - indentOf(style)) / (fontSize * ems));
    lines = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)), 0);
  }
  return lines * fontSize * LINE_SPACING + CELL_PADDING;
}
