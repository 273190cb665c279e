import { clamp } from '@/lib/utils/clamp';

import { type CellStyle, type Font, POINTS_PER_DIGIT } from '../model';

/** Cells are a fifth larger, against their text, than in Excel, since a phone's font is wider than Calibri. */
export const DP_PER_POINT = 1.6;
export const DP_PER_DIGIT = POINTS_PER_DIGIT * DP_PER_POINT;
export const LINE_SPACING = 1.2;
export const CELL_PADDING = 4;
const INDENT_STEP = 12;

export const fontSizeOf = (font: Font) => (clamp(font.size, 1, 409) * 4) / 3;

export const indentOf = (style: CellStyle) => Math.max(0, style.indent) * INDENT_STEP;

const NARROW = /[ .,:;'()/ilj-]/g;
const WIDE = /[A-Z%mw@]/g;
const FULL_WIDTH = /[\u1100-\uffff]/g;

/** A slight overestimate. Only the screen can measure text, and only after drawing it. */
export function estimatedWidth(text: string, font: Font): number {
  const count = (kind: RegExp) => text.match(kind)?.length ?? 0;
  const ems = text.length * 0.57 - count(NARROW) * 0.22 + count(WIDE) * 0.16 + count(FULL_WIDTH) * 0.45;
  return ems * fontSizeOf(font) * (font.bold ? 1.05 : 1);
}

/** The height that text needs in a cell this wide. It is asked of every wrapped cell, so it only counts. */
export function heightNeeded(text: string, style: CellStyle, width: number): number {
  const fontSize = fontSizeOf(style.font);
  let lines = 1;
  if (style.wrap) {
    const ems = text.charCodeAt(text.length >> 1) >= 0x1100 ? 1 : 0.56;
    const perLine = Math.max(1, (width - 2 * CELL_PADDING - indentOf(style)) / (fontSize * ems));
    lines = text.split('\n').reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / perLine)), 0);
  }
  return lines * fontSize * LINE_SPACING + CELL_PADDING;
}
