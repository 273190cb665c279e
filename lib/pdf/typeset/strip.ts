import type { Figure } from '@/lib/formats/word/model';

import type { Canvas } from './canvas';
import type { Faces } from './faces';

/** A horizontal slice of content, such as a line or a table row. Pages are stacks of these. */
export interface Strip {
  height: number;
  /** A gap is left out at the top of a page. */
  role?: 'gap' | 'page-break';
  staysWithNext?: boolean;
  /** Drawn again before this strip when it starts a page: a table's header rows. */
  heading?: Strip[];
  draw(canvas: Canvas, x: number, y: number): void;
  /** Cuts off a first part no taller than `room`, if some of it fits. */
  split?(room: number): [Strip, Strip] | undefined;
}

/** Where content is being laid out. */
export interface Setting {
  faces: Faces;
  /** Gathers the pictures to embed. */
  pictures: Set<Figure['load']>;
  width: number;
  tallestFigure: number;
  shading?: string;
  /** Known in a header or footer. */
  numbers?: { page: number; pages: number };
}

export const blank = (height: number, role?: Strip['role']): Strip => ({
  height,
  role,
  draw: () => undefined,
});

export const heightOf = (strips: Strip[]) => strips.reduce((total, strip) => total + strip.height, 0);

export function drawStack(strips: Strip[], canvas: Canvas, x: number, y: number): void {
  for (const strip of strips) {
    strip.draw(canvas, x, y);
    y += strip.height;
  }
}

/** The strips that fit in `room`, and the rest. */
export function splitStack(strips: Strip[], room: number): [Strip[], Strip[]] {
  let count = 0;
  for (; count < strips.length && strips[count]!.height <= room; count++) room -= strips[count]!.height;
  const parts = strips[count]?.split?.(room);
  const fitting = strips.slice(0, count);
  return parts
    ? [
        [...fitting, parts[0]],
        [parts[1], ...strips.slice(count + 1)],
      ]
    : [fitting, strips.slice(count)];
}

/** For what can neither fit nor be cut. */
export const shrunk = (strips: Strip[], scale: number): Strip => ({
  height: heightOf(strips) * scale,
  draw: (canvas, x, y) => canvas.scaled(scale, x, y, () => drawStack(strips, canvas, x, y)),
});
