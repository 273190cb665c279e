import type { TextLayout } from '../text/text-layout';
import type { Canvas } from './canvas';
import type { Figures } from './figures';

/** A horizontal slice of content, such as a line or a table row. Pages are stacks of these. */
export interface Fragment {
  height: number;
  /** A gap is left out at the top of a page. */
  role?: 'gap' | 'page-break';
  keepsWithNext?: boolean;
  /** Set on a line that is not empty. */
  hasText?: boolean;
  /** Drawn again before this fragment when it starts a page: a table's header rows. */
  heading?: Fragment[];
  draw(canvas: Canvas, x: number, y: number): void;
  /** Cuts off a first part no taller than `room`, if some of it fits. */
  split?(room: number): [Fragment, Fragment] | undefined;
}

/** A document's fonts and pictures, ready for use. */
export interface DocumentResources {
  text: TextLayout;
  figures: Figures;
}

/** Where content is being laid out. */
export interface LayoutContext extends DocumentResources {
  width: number;
  maxFigureHeight: number;
  shading?: string;
  /** Narrows text, and leaves the height of its lines as it is. */
  textScale?: number;
  /** Known in a header or footer. `format` is the section's. */
  pageNumbers?: { page: number; pages: number; format: string | undefined };
}

export const blank = (height: number, role?: Fragment['role']): Fragment => ({
  height,
  role,
  draw: () => undefined,
});

export const heightOf = (fragments: Fragment[]) =>
  fragments.reduce((total, fragment) => total + fragment.height, 0);

export function drawStack(fragments: Fragment[], canvas: Canvas, x: number, y: number): void {
  for (const fragment of fragments) {
    fragment.draw(canvas, x, y);
    y += fragment.height;
  }
}

/** The fragments that fit in `room`, and the rest. */
export function splitStack(fragments: Fragment[], room: number): [Fragment[], Fragment[]] {
  let count = 0;
  for (; count < fragments.length && fragments[count]!.height <= room; count++)
    room -= fragments[count]!.height;
  const parts = fragments[count]?.split?.(room);
  const fitting = fragments.slice(0, count);
  return parts
    ? [
        [...fitting, parts[0]],
        [parts[1], ...fragments.slice(count + 1)],
      ]
    : [fitting, fragments.slice(count)];
}

/** For what can neither fit nor be cut. */
export const shrunk = (fragments: Fragment[], scale: number): Fragment => ({
  height: heightOf(fragments) * scale,
  draw: (canvas, x, y) => canvas.scaled(scale, x, y, () => drawStack(fragments, canvas, x, y)),
});
