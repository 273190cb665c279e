import { inkOn } from '@/lib/formats/word/colors';
import type { Align, Paragraph } from '@/lib/formats/word/model';

import { breakLines, type Line, type LineAtom } from '../text/lines';
import { inVisualOrder, joinAtoms, spanOf } from '../text/visual-order';
import { type Canvas, RULE_COLOR, RULE_PT } from './canvas';
import { drawFigure } from './draw-figure';
import type { Fragment, LayoutContext } from './fragment';
import { runsOf, type StyledRun } from './runs';

/** As fractions of the text's size. */
const RISES = { super: 0.35, sub: -0.14 };
const RULE_GAP_PT = 2;

type Piece = LineAtom<StyledRun> & { wordSpacing?: number };

export const alignedOffset = (align: Align | undefined, spare: number) =>
  align === 'center' ? spare / 2 : align === 'right' ? spare : 0;

function drawPiece(
  canvas: Canvas,
  piece: Piece,
  x: number,
  baseline: number,
  context: LayoutContext,
  shading?: string,
) {
  const { width, leader } = piece;
  const { style, font, size, figure, link } = piece.run;
  if (figure) return drawFigure(canvas, figure, { x, y: baseline - size, width, height: size }, context);
  const y = baseline - (style.script ? RISES[style.script] * style.sizePt : 0);
  const color = inkOn(style, shading);
  const band = (above: number, height: number) => ({ x, y: y - above * size, width, height: height * size });
  if (style.highlight) canvas.fill(band(font.ascent, font.ascent + font.descent), style.highlight);
  if (piece.kind === 'word') canvas.text(spanOf(piece), x, y, color, piece.wordSpacing);
  if (leader) {
    const step = font.widthOf(leader, size);
    const count = Math.max(Math.floor(width / step) - 1, 0);
    canvas.text({ text: leader.repeat(count), font, size }, x + width - (count + 0.5) * step, y, color);
  }
  if (style.underline) canvas.fill(band(-0.1, 0.06), color);
  if (style.strike) canvas.fill(band(0.3, 0.06), color);
  if (link) canvas.link(link, band(font.ascent, font.ascent + font.descent));
}

/** Widens the spaces. What comes before a tab, such as a list's number, keeps its place. */
function justify(pieces: Piece[], spare: number): boolean {
  const stretched = pieces.slice(pieces.findLastIndex(({ kind }) => kind === 'tab') + 1);
  const counts = stretched.map(({ text }) => text.split(' ').length - 1);
  const total = counts.reduce((sum, count) => sum + count, 0);
  stretched.forEach((piece, index) => {
    if (!counts[index]) return;
    piece.wordSpacing = spare / total;
    piece.width += counts[index] * piece.wordSpacing;
  });
  return total > 0;
}

/** How far a line reaches above its baseline, and its height. Other scripts' fonts need more than Latin. */
function extentOf(pieces: Piece[], { layout, sizePt }: Paragraph, context: LayoutContext) {
  const { ascent, lineHeight } = context.text.fontFor({});
  let textSize = pieces.length > 0 ? 0 : sizePt;
  let [above, below, figureHeight] = [0, 0, 0];
  for (let index = 0; index < pieces.length; index++) {
    const { run, shaped } = pieces[index]!;
    textSize = Math.max(textSize, run.style.sizePt);
    if (run.figure) figureHeight = Math.max(figureHeight, run.size);
    for (let at = 0; shaped && at < shaped.length; at++) {
      const { font } = shaped[at]!;
      if (at > 0 && font === shaped[at - 1]!.font) continue;
      above = Math.max(above, font.ascent * run.size);
      below = Math.max(below, font.descent * run.size);
    }
  }
  above = Math.max(above, textSize * ascent);
  below = Math.max(below, textSize * (lineHeight - ascent));
  const baseline = Math.max(above, figureHeight);
  return { baseline, height: baseline + (above + below) * layout.lineSpacing - above };
}

function lineFragment(
  line: Line<StyledRun>,
  paragraph: Paragraph,
  context: LayoutContext,
  hasRule: boolean,
): Fragment {
  const { layout } = paragraph;
  const { width } = context;
  const pieces: Piece[] = joinAtoms(line.atoms);
  const extent = extentOf(pieces, paragraph, context);
  const height = extent.height + (hasRule ? RULE_GAP_PT : 0);
  const spare = Math.max(width - line.end, 0);
  const isJustified = layout.align === 'justify' && line.isFull && justify(pieces, spare);
  const offset = isJustified ? spare : alignedOffset(layout.align, spare);
  const start = layout.isRightToLeft ? width - line.end - offset : line.start + (isJustified ? 0 : offset);

  return {
    height,
    hasText: pieces.length > 0,
    draw(canvas, left, top) {
      if (layout.shading) canvas.fill({ x: left, y: top, width, height: height + RULE_PT }, layout.shading);
      if (hasRule) canvas.fill({ x: left, y: top + height - RULE_PT, width, height: RULE_PT }, RULE_COLOR);
      let x = left + start;
      for (const piece of inVisualOrder(pieces)) {
        drawPiece(canvas, piece, x, top + extent.baseline, context, layout.shading ?? context.shading);
        x += piece.width;
      }
    },
  };
}

/** A heading stays with what follows it, and no line of a longer paragraph is left alone on a page. */
export function paragraphFragments(paragraph: Paragraph, context: LayoutContext): Fragment[] {
  const { layout } = paragraph;
  const atoms = context.text.atomsOf(runsOf(paragraph, context), layout.isRightToLeft);
  const lines = breakLines(atoms, layout, context.width);
  const last = lines.length - 1;
  return lines.map((line, index) => {
    const fragment = lineFragment(line, paragraph, context, layout.hasRuleBelow && index === last);
    fragment.keepsWithNext =
      layout.heading !== undefined || (last > 0 && (index === 0 || index === last - 1));
    return fragment;
  });
}
