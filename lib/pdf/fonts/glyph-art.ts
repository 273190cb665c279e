import type { Font } from 'fontkit/core';

export type Bounds = [left: number, bottom: number, right: number, top: number];

/** One glyph as PDF operators, in its font's units. */
export interface GlyphArt {
  /** A path to be painted in the text's colour or, in a colour font, operators that paint. */
  operators: string;
  bounds: Bounds;
  /** The PNG that the operators draw, under this name. */
  image?: { name: string; bytes: Uint8Array };
  /** The percentages that the operators set, each through the graphics state `opacityName` gives. */
  opacities?: number[];
}

/** Null for a glyph that shows nothing. */
export type GlyphPainter = (glyph: number) => GlyphArt | null;

export const opacityName = (percent: number) => `Opacity${percent}`;

const OPERATORS = { moveTo: 'm', lineTo: 'l', quadraticCurveTo: 'c', bezierCurveTo: 'c', closePath: 'h' };

export function outlineOf(font: Font, glyph: number): GlyphArt | null {
  const { commands } = font.getGlyph(glyph).path;
  if (commands.length === 0) return null;
  const words: (string | number)[] = [];
  let [left, bottom, right, top] = [Infinity, Infinity, -Infinity, -Infinity];
  let [x, y] = [0, 0];
  for (let step = 0; step < commands.length; step++) {
    const { command } = commands[step]!;
    let { args } = commands[step]!;
    if (command === 'quadraticCurveTo') {
      // PDF has cubic curves only.
      const pullX = 2 * args[0]!;
      const pullY = 2 * args[1]!;
      args = [
        (x + pullX) / 3,
        (y + pullY) / 3,
        (args[2]! + pullX) / 3,
        (args[3]! + pullY) / 3,
        args[2]!,
        args[3]!,
      ];
    }
    for (let at = 0; at < args.length; at += 2) {
      x = Math.round(args[at]!);
      y = Math.round(args[at + 1]!);
      words.push(x, y);
      if (x < left) left = x;
      if (x > right) right = x;
      if (y < bottom) bottom = y;
      if (y > top) top = y;
    }
    words.push(OPERATORS[command]);
  }
  return { operators: words.join(' '), bounds: [left, bottom, right, top] };
}
