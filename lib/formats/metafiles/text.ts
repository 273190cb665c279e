import { TextDecoder } from '@exodus/bytes/encoding.js';

import { encodingOfFont, WESTERN } from '@/lib/formats/code-pages';
import { textWidth } from '@/lib/formats/drawingml/text-width';
import { familyOf } from '@/lib/formats/typography/font-family';
import { unicodeText } from '@/lib/formats/typography/symbols';
import { boundsOf } from '@/lib/formats/vector/matrix';
import type { Box } from '@/lib/formats/vector/model';
import { type Point, polygon, rounded } from '@/lib/formats/vector/path';
import { memoize } from '@/lib/utils/memoize';

import type { Device } from './device';
import type { Font } from './objects';
import type { Shapes } from './shapes';

export const TEXT_OPTION = {
  opaque: 2,
  clipped: 4,
  glyphs: 0x10,
  noBox: 0x100,
  small: 0x200,
  pairs: 0x2000,
} as const;

export interface TextRecord {
  text: string;
  at: Point;
  options: number;
  box?: Box;
  /** From each character to the next, in logical units. */
  advances: number[];
}

const ALIGN = { movesPosition: 1, right: 2, centre: 6, bottom: 8, baseline: 24 };
/** In text sizes. */
const [ASCENT, DESCENT] = [0.9, 0.22];
const DEFAULT_POINTS = 12;
const SYMBOL_CHARACTER_SET = 2;
/** These number their glyphs from the space in the order of ASCII. Other fonts' glyphs can't be told. */
const STANDARD_ORDER_FONTS =
  /^(arial|times new roman|courier new|verdana|tahoma|segoe ui|georgia|microsoft sans serif)$/i;

/** Text in the "default" character set is in the code page of its Windows, which the system font gives away. */
const SYSTEM_FONTS: [name: RegExp, encoding: string][] = [
  [/yahei|simsun|simhei/i, 'gbk'],
  [/jhenghei|mingliu/i, 'big5'],
  [/meiryo|yu gothic|^ms (ui |p)?(gothic|mincho)/i, 'shift_jis'],
  [/malgun|gulim/i, 'euc-kr'],
];
const encodingOfSystemFont = (font: string) => SYSTEM_FONTS.find(([name]) => name.test(font))?.[1];

const decoderOf = memoize((encoding: string) => new TextDecoder(encoding));

export const wideText = (bytes: Uint8Array) => decoderOf('utf-16le').decode(bytes);

/** A symbol font's bytes are the numbers of its signs, and in no encoding. */
export const narrowText = (bytes: Uint8Array, { characterSet, name }: Font) =>
  characterSet === SYMBOL_CHARACTER_SET || /^symbol$/i.test(name)
    ? Array.from(bytes, (byte) => String.fromCharCode(byte)).join('')
    : decoderOf(encodingOfFont(characterSet) ?? encodingOfSystemFont(name) ?? WESTERN).decode(bytes);

function glyphText(glyphs: string, { name }: Font): string {
  const isKnown = STANDARD_ORDER_FONTS.test(name);
  return glyphs.replace(/[^]/g, (glyph) => {
    const index = glyph.charCodeAt(0);
    return isKnown && index >= 3 && index <= 97 ? String.fromCharCode(index + 29) : '□';
  });
}

/** Splits the text where it jumps, as it does between the symbols of an equation or the cells of a table. */
function piecesOf(text: string, advances: number[], size: number) {
  const total = advances.reduce((sum, advance) => sum + advance, 0);
  if (advances.length !== text.length) return [{ text, offset: 0, width: total > 0 ? total : undefined }];
  const pieces: { text: string; offset: number; width?: number }[] = [];
  for (let index = 0, start = 0, offset = 0, width = 0; index < text.length; index++) {
    const [advance, natural] = [advances[index]!, textWidth(text[index]!, size)];
    const isPadding = text[index] === ' ' && text[index + 1] === ' ';
    const jumps = advance < 0 || advance > natural + size * 0.32 || isPadding;
    const isLast = index === text.length - 1;
    if ((jumps && !/[\ud800-\udbff]/.test(text[index]!)) || isLast) {
      pieces.push({
        text: text.slice(start, index + 1),
        offset,
        width: width + (jumps || advance === 0 ? natural : advance),
      });
      [start, offset, width] = [index + 1, offset + width + advance, 0];
    } else width += advance;
  }
  return pieces;
}

export function drawText(device: Device, shapes: Shapes, record: TextRecord): void {
  const { state, output } = device;
  const { font, textAlign, matrix, textColor: color } = state;
  const { options, box } = record;
  if (box && options & TEXT_OPTION.opaque) shapes.fillBox(box, state.background);
  output.spend('points', record.text.length);

  const [scaleX, scaleY] = device.scale;
  const size = rounded(Math.abs(font.height) * scaleY * (font.height > 0 ? 1 / (ASCENT + DESCENT) : 1));
  const type = {
    size: font.height ? size : DEFAULT_POINTS,
    family: familyOf(font.name),
    bold: font.bold,
    italic: font.italic,
  };
  const text = options & TEXT_OPTION.glyphs ? glyphText(record.text, font) : record.text;
  if (!text || type.size <= 0) return;
  const advances = record.advances.map((advance) => advance * scaleX);
  const length =
    advances.reduce((sum, advance) => sum + advance, 0) || textWidth(text, type.size, type) * 0.9;

  const movesPosition = textAlign & ALIGN.movesPosition;
  const [origin] = device.place([movesPosition ? state.position : record.at]) as [Point];
  const side = textAlign & ALIGN.centre;
  const anchor = side === ALIGN.centre ? 'middle' : side === ALIGN.right ? 'end' : 'start';
  const lead = { start: 0, middle: length / 2, end: length }[anchor];
  if (movesPosition)
    state.position = [state.position[0] + (length - 2 * lead) / (scaleX || 1), state.position[1]];

  // A mapping that only mirrors leaves text upright.
  const angle = (matrix[1] ? Math.atan2(matrix[1], matrix[0]) : 0) - (font.angle * Math.PI) / 180;
  const level = textAlign & ALIGN.baseline;
  const drop = level === ALIGN.baseline ? 0 : level === ALIGN.bottom ? -DESCENT : ASCENT;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const at = (along: number, below: number): Point => [
    origin[0] + (along - lead) * cos - (drop + below) * type.size * sin,
    origin[1] + (along - lead) * sin + (drop + below) * type.size * cos,
  ];
  const strip = (top: number, bottom: number) => [
    at(0, top),
    at(length, top),
    at(length, bottom),
    at(0, bottom),
  ];
  const clip = box && options & TEXT_OPTION.clipped ? device.clipWithin(device.placeBox(box)) : state.clip;
  const bounds = boundsOf(strip(-0.7, 0));
  const fillStrip = (top: number, bottom: number, fill: string) =>
    output.add(
      { kind: 'path', data: polygon(strip(top, bottom)), fill, fillRule: 'nonzero', stroke: null },
      clip,
      bounds,
    );

  if (state.isOpaque && state.background !== '#ffffff') fillStrip(-ASCENT, DESCENT, state.background);
  for (const piece of piecesOf(text, advances, type.size)) {
    const shown = unicodeText(piece.text, font.name).replace(/[\0-\x1f]/g, ' ');
    if (!shown.trim()) continue;
    // Without advances the true length is unknown, so the text keeps its own anchor.
    const [x, y] = at(piece.width ? piece.offset : lead, 0);
    const place = { x: rounded(x), y: rounded(y), rotation: rounded((angle * 180) / Math.PI) };
    const fit = piece.width
      ? ({ anchor: 'start', width: rounded(piece.width) } as const)
      : ({ anchor } as const);
    output.add({ kind: 'text', text: shown, color, ...type, ...place, ...fit }, clip, bounds);
  }
  if (font.underline) fillStrip(0.1, 0.16, color);
  if (font.strike) fillStrip(-0.32, -0.26, color);
}
