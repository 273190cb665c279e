import { MAX_TEXT_SIZE, MIN_TEXT_SIZE, MIN_TEXT_SQUEEZE } from '@/constants/pdf-edit-limits';
import { multiply } from '@/lib/formats/vector/matrix';
import { refused } from '@/lib/utils/errors';

import type { FontSource } from '../../fonts/font-source';
import { drawnForm } from '../../fonts/shipped-font';
import { hasRightToLeft } from '../../text/first-letter';
import type { TextEditOp } from '../edit-op';
import { transformBox } from '../geometry';
import { isShaped, isSubstitute, letteringFor, type Letter, type Lettering } from './choose-font';
import { needsShaping } from './drawn-glyphs';
import { clipOf, intoFrame, median, placementOf, type Cell, type Run } from './run';

/** A glyph of the edited run. Lengths are in points at the run's old size, before any squeeze. */
export interface Piece extends Letter {
  start: number;
  width: number;
  /** The ActualText of a cluster that starts at this glyph. `closes` is set on the cluster's last glyph. */
  opens?: string;
  closes?: boolean;
}

export interface EditPlan extends Omit<Lettering, 'letters'> {
  run: Run;
  pieces: Piece[];
  /** The new size divided by the old. */
  scale: number;
  squeeze: number;
  /** In points on the page. */
  width: number;
  /** Null keeps the original paint, which may be a spot colour or a pattern. */
  color: string | null;
}

// Fractions of the font size.
const PLAIN_SPACE = 0.28;
const LETTER_HEIGHT = 0.7;
const MAX_KEPT_GAP = 1;

/** Letters that a substitute font can take over, so that no word is set in two fonts. */
const WORD_PART = /^[\dA-Za-z\xc0-\u024f\u0370-\u052f\u1e00-\u1fff]+$/;

export function checkSize(size: number): void {
  if (!(size >= MIN_TEXT_SIZE && size <= MAX_TEXT_SIZE)) {
    throw refused(`The text size must be from ${MIN_TEXT_SIZE} to ${MAX_TEXT_SIZE}.`);
  }
}

/** Joiners and selectors stay in text that is shaped. */
export function oneLine(text: string): string {
  const line = text.replace(/\r\n|[\t\n\r\xa0\u2028\u2029]/g, ' ');
  return (needsShaping(line) ? line : drawnForm(line)).trimEnd();
}

const textOfCells = (cells: Cell[]) => cells.map((cell) => cell.text).join('');

/** How many cells at each end the new text has too. They keep their glyphs and their spacing. */
function unchangedEnds(cells: Cell[], text: string): [head: number, tail: number] {
  let [head, tail, from, to] = [0, 0, 0, text.length];
  while (head < cells.length && text.startsWith(cells[head]!.text, from)) from += cells[head++]!.text.length;
  while (head + tail < cells.length && text.slice(from, to).endsWith(cells.at(-1 - tail)!.text)) {
    to -= cells.at(-1 - tail++)!.text.length;
  }
  return [head, tail];
}

function layOut(run: Run, before: Cell[], after: Cell[], { letters }: Lettering) {
  const { tracking, shown, font, cells } = run;
  const { glyphUnit } = placementOf(run.anchor.glyph.show);
  const usualSpace = median(cells.filter((cell) => cell.text === ' ').map((cell) => cell.advance));
  const pieces: Piece[] = [];
  let at = 0;

  function keep(cell: Cell): void {
    const isCluster = cell.glyphs.some(({ glyph }) => glyph.hasActualText);
    cell.glyphs.forEach(({ glyph, font: face, start }, index) => {
      const { code } = glyph;
      const piece: Piece = { face, code, start: at + start - cell.start, width: code.width * glyphUnit };
      if (isCluster && index === 0) piece.opens = cell.text;
      piece.closes = isCluster && index === cell.glyphs.length - 1;
      pieces.push(piece);
    });
    at += cell.advance;
  }

  before.forEach(keep);
  const last = pieces.at(-1);
  // The kerning after the last kept letter was for the letter that used to follow it.
  if (last && before.at(-1)!.glyphs.length === 1 && before.at(-1)!.text !== ' ')
    at = last.start + last.width + tracking;
  for (const letter of letters) {
    const width = letter
      ? letter.code.width * glyphUnit * (isSubstitute(letter.face) ? font.em : 1)
      : PLAIN_SPACE * shown.size;
    if (letter) pieces.push({ ...letter, start: at, width });
    const isSpace = !letter || letter.code.text === ' ';
    // Letter spacing would tear joined letters apart.
    at += isSpace && usualSpace ? usualSpace : width + (letter && isShaped(letter.face) ? 0 : tracking);
  }
  after.forEach(keep);
  return { pieces, width: Math.max(0, at - tracking) };
}

/** How far the run can reach along its line and above it before it meets a neighbour or is cut off. */
function roomFor(run: Run, page: Run[]) {
  const { size } = run.shown;
  const toFrame = intoFrame(run.frame);
  const clip = transformBox(clipOf(run), toFrame);
  let edge = clip.x + clip.w;
  for (const other of page) {
    if (other === run || other.shown.size > 4 * size) continue;
    const letters = { x: 0, y: 0, w: other.width, h: LETTER_HEIGHT * other.shown.size };
    const { x, y, h } = transformBox(letters, multiply(other.frame, toFrame));
    if (x > run.width - size / 2 && x > 0 && y < LETTER_HEIGHT * size && y + h > 0) edge = Math.min(edge, x);
  }
  const keptGap = Math.min(MAX_KEPT_GAP * size, (edge - run.width) / 2);
  return {
    width: Math.max(run.width, edge - keptGap),
    cutAt: clip.x + clip.w,
    height: Math.max(LETTER_HEIGHT * size, clip.y + clip.h),
  };
}

async function planRun(
  run: Run,
  page: Run[],
  op: TextEditOp,
  room: ReturnType<typeof roomFor>,
  fonts: FontSource,
): Promise<EditPlan> {
  const { shown, cells } = run;
  if (shown.problem) throw refused(shown.problem);
  const style = op.payload;
  if (style.size !== shown.size) checkSize(style.size);
  const text = oneLine(style.text);

  const keepsStyle = style.bold === shown.bold && style.italic === shown.italic;
  // Right-to-left words can change the order of the whole line.
  let [head, tail] = keepsStyle && !hasRightToLeft(text) ? unchangedEnds(cells, text) : [0, 0];
  const ends = () => [cells.slice(0, head), cells.slice(cells.length - tail)] as const;
  const middle = () => text.slice(textOfCells(ends()[0]).length, text.length - textOfCells(ends()[1]).length);
  let lettering = await letteringFor(middle(), style, run, page, fonts);
  if (!lettering.keepsFont) {
    if (!middle().startsWith(' ')) while (head > 0 && WORD_PART.test(cells[head - 1]!.text)) head -= 1;
    if (!middle().endsWith(' ')) while (tail > 0 && WORD_PART.test(cells.at(-tail)!.text)) tail -= 1;
    lettering = await letteringFor(middle(), style, run, page, fonts);
  }

  const [before, after] = ends();
  const { pieces, width } = layOut(run, before, after, lettering);
  const scale = style.size === shown.size ? 1 : style.size / placementOf(run.anchor.glyph.show).size;

  // Of a line that is already cut off, it is the part in sight that must still fit.
  const outOfSight = run.width - (after.find(({ start }) => start >= room.cutAt)?.start ?? run.width);
  const [needed, allowed] = [(width - outOfSight) * scale, room.width - outOfSight];
  const squeeze = needed > allowed + 0.01 ? allowed / needed : 1;
  if (squeeze < MIN_TEXT_SQUEEZE || LETTER_HEIGHT * style.size > room.height + 0.01) {
    throw refused("The new text doesn't fit in its place. Shorten it, or choose a smaller size.");
  }
  const color = op.color.toLowerCase() === shown.color ? null : op.color;
  const { keepsFont, isThickened, isSlanted } = lettering;
  return {
    run,
    pieces,
    scale,
    squeeze,
    width: width * scale * squeeze,
    color,
    keepsFont,
    isThickened,
    isSlanted,
  };
}

/** What an edit draws for its run, then for the run's twins. Throws a UserError if it can't be made. */
export async function planEdit(
  op: TextEditOp,
  page: Run[],
  fonts: FontSource,
): Promise<[EditPlan, ...EditPlan[]]> {
  const run = page.find(({ shown }) => shown.id === op.payload.runId);
  if (!run) throw refused("This text can't be edited.");
  const room = roomFor(run, page);
  const planFor = (one: Run) => {
    // A shadow keeps its own colour.
    const color = one.shown.color === run.shown.color ? op.color : one.shown.color;
    return planRun(one, page, { ...op, color }, room, fonts);
  };
  return Promise.all([planFor(run), ...run.twins.map(planFor)]);
}
