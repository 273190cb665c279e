import { inkOn } from '@/lib/formats/word/colors';
import type { Align, Paragraph, ParagraphLayout } from '@/lib/formats/word/model';

import { atomsOf } from './atoms';
import { type Canvas, RULE_COLOR, RULE_PT } from './canvas';
import { breakLines, type Line } from './lines';
import type { Setting, Strip } from './strip';

/** As fractions of the text's size. */
const RISES = { super: 0.35, sub: -0.14 };
const RULE_GAP_PT = 2;

type Piece = Line['atoms'][number];

export const alignedOffset = (align: Align | undefined, spare: number) =>
  align === 'center' ? spare / 2 : align === 'right' ? spare : 0;

/** Joins neighbours of one style, so that each is drawn at once, and drops the spaces that end the line. */
function joined({ atoms }: Line): Piece[] {
  const pieces: Piece[] = [];
  let count = atoms.length;
  while (atoms[count - 1]?.kind === 'space') count--;
  for (let index = 0; index < count; index++) {
    const atom = atoms[index]!;
    const last = pieces[pieces.length - 1];
    if (atom.kind === 'tab' || atom.kind === 'figure') pieces.push(atom);
    else if (last?.kind !== 'word' || last.style !== atom.style) pieces.push({ ...atom, kind: 'word' });
    else {
      last.text += atom.text;
      last.width += atom.width;
    }
  }
  return pieces;
}

const spacesIn = ({ text }: Piece) => text.split(' ').length - 1;

function drawPiece(
  canvas: Canvas,
  piece: Piece,
  x: number,
  baseline: number,
  stretch: number,
  shading?: string,
): number {
  const { style, font, size, figure, leader } = piece;
  const width = piece.width + (stretch && stretch * spacesIn(piece));
  if (figure) {
    canvas.figure(figure, { x, y: baseline - size, width, height: size });
    return width;
  }
  const y = baseline - (style.script ? RISES[style.script] * style.sizePt : 0);
  const pen = { font, size, color: inkOn(style, shading) };
  const band = (above: number, height: number, color = pen.color) =>
    canvas.fill({ x, y: y - above * size, width, height: height * size }, color);
  if (style.highlight) band(font.ascent, font.ascent + font.descent, style.highlight);
  if (piece.kind === 'word') canvas.text(piece.text, x, y, pen, stretch);
  if (leader) {
    const step = font.widthOf(leader, size);
    const count = Math.max(Math.floor(width / step) - 1, 0);
    canvas.text(leader.repeat(count), x + width - (count + 0.5) * step, y, pen);
  }
  if (style.underline) band(-0.1, 0.06);
  if (style.strike) band(0.3, 0.06);
  return width;
}

function lineStrip(line: Line, { layout, sizePt }: Paragraph, setting: Setting, hasRule: boolean): Strip {
  const pieces = joined(line);
  const { ascent, lineHeight } = setting.faces.fontFor({});
  const textSize = pieces.reduce(
    (most, { style }) => Math.max(most, style.sizePt),
    pieces.length > 0 ? 0 : sizePt,
  );
  const above = pieces.reduce(
    (most, { figure, size }) => Math.max(most, figure ? size : 0),
    textSize * ascent,
  );
  const height = above + textSize * (lineHeight * layout.lineSpacing - ascent) + (hasRule ? RULE_GAP_PT : 0);
  const { width } = setting;
  const spare = Math.max(width - line.end, 0);
  // What comes before a tab, such as a list's number, keeps its place.
  const firstStretched = pieces.findLastIndex(({ kind }) => kind === 'tab') + 1;
  const isJustified = layout.align === 'justify' && line.isFull;
  const spaces = isJustified
    ? pieces.slice(firstStretched).reduce((count, piece) => count + spacesIn(piece), 0)
    : 0;
  const start = line.start + alignedOffset(sideOf(layout), spare);

  return {
    height,
    draw(canvas, left, top) {
      if (layout.shading) canvas.fill({ x: left, y: top, width, height: height + RULE_PT }, layout.shading);
      if (hasRule) canvas.fill({ x: left, y: top + height - RULE_PT, width, height: RULE_PT }, RULE_COLOR);
      let x = left + start;
      pieces.forEach((piece, index) => {
        const stretch = spaces > 0 && index >= firstStretched ? spare / spaces : 0;
        x += drawPiece(canvas, piece, x, top + above, stretch, layout.shading ?? setting.shading);
      });
    },
  };
}

const MIRRORED: Partial<Record<Align, Align>> = { left: 'right', right: 'left' };
const sideOf = ({ align, isRightToLeft }: ParagraphLayout) => (isRightToLeft && MIRRORED[align]) || align;

/** A heading stays with what follows it, and no line of a longer paragraph is left alone on a page. */
export function paragraphStrips(paragraph: Paragraph, setting: Setting): Strip[] {
  const { layout } = paragraph;
  const lines = breakLines(atomsOf(paragraph, setting), layout, setting.width);
  const last = lines.length - 1;
  return lines.map((line, index) => {
    const strip = lineStrip(line, paragraph, setting, layout.hasRuleBelow && index === last);
    strip.staysWithNext = layout.heading !== undefined || (last > 0 && (index === 0 || index === last - 1));
    return strip;
  });
}
