// Text in one style, as labels and the editor have it.
import type { Span } from '../fonts/embedded-fonts';
import type { FontStyle } from '../fonts/shipped-font';
import { startsRightToLeft } from './first-letter';
import { breakLines, type LineAtom } from './lines';
import type { TextLayout } from './text-layout';
import { inVisualOrder, joinAtoms, spanOf } from './visual-order';

export interface SimpleLine {
  /** In reading order. */
  text: string;
  width: number;
  isRightToLeft: boolean;
  /** From left to right, each with its distance from the line's left end. */
  spans: (Span & { x: number })[];
}

const UNINDENTED = { indentPt: 0, firstLinePt: 0, tabs: [] };

function simpleLine(atoms: LineAtom[], isRightToLeft: boolean): SimpleLine {
  const pieces = joinAtoms(atoms);
  let width = 0;
  const spans = inVisualOrder(pieces).map((piece) => {
    const x = width;
    width += piece.width;
    return { ...spanOf(piece), x };
  });
  return { text: pieces.map(({ text }) => text).join(''), width, isRightToLeft, spans };
}

/** One paragraph, in the direction of its first letter. It has at least one line. Tabs become spaces. */
export function wrapParagraph(
  layout: TextLayout,
  text: string,
  style: FontStyle & { size: number },
  maxWidth = Number.MAX_VALUE,
): [SimpleLine, ...SimpleLine[]] {
  const isRightToLeft = startsRightToLeft(text);
  const atoms = layout.atomsOf(
    [{ text: text.replace(/[\t\n]/g, ' '), font: layout.fontFor(style), size: style.size }],
    isRightToLeft,
  );
  const lines = breakLines(atoms, UNINDENTED, maxWidth);
  return lines.map((line) => simpleLine(line.atoms, isRightToLeft)) as [SimpleLine];
}
