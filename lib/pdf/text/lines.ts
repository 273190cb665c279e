import type { ParagraphLayout, TabStop } from '@/lib/formats/word/model';

import { type Atom, lettersOf, type TextRun } from './atom';

const DEFAULT_TAB_PT = 36;
const ROUNDING_PT = 0.01;

export type LineAtom<Run extends TextRun = TextRun> = Atom<Run> & { leader?: TabStop['leader'] };

/** Positions are from the side where the paragraph's lines start. */
export interface Line<Run extends TextRun = TextRun> {
  start: number;
  /** Without the spaces that end it. */
  end: number;
  atoms: LineAtom<Run>[];
  /** It ended because it was full, and so may be justified. */
  isFull: boolean;
}

/** The width of the atoms from `index` up to the first that ends the stretch. */
function widthFrom(atoms: Atom[], index: number, goesOn: (atom: Atom) => boolean): number {
  let width = 0;
  for (let atom = atoms[index]; atom; atom = atoms[++index]) {
    width += atom.width;
    if (!goesOn(atom)) break;
  }
  return width;
}

/** Breaks a paragraph into lines, filling each in turn. */
export function breakLines<Run extends TextRun>(
  atoms: Atom<Run>[],
  layout: Pick<ParagraphLayout, 'indentPt' | 'firstLinePt' | 'tabs'>,
  width: number,
): Line<Run>[] {
  // The page may be narrower here than in Word, and an indent must leave room for text.
  const indent = Math.min(layout.indentPt, width * 0.7);
  const firstIndent = Math.min(Math.max(indent + layout.firstLinePt, 0), width * 0.8);
  const stops: TabStop[] = [...layout.tabs, { atPt: indent, align: 'left' as const }].sort(
    (a, b) => a.atPt - b.atPt,
  );
  let line: Line<Run> = { start: firstIndent, end: firstIndent, atoms: [], isFull: false };
  let x = firstIndent;
  const lines = [line];

  function newLine(isFull: boolean): void {
    line.isFull = isFull;
    line = { start: indent, end: indent, atoms: [], isFull: false };
    x = indent;
    lines.push(line);
  }

  function put(atom: LineAtom<Run>): void {
    line.atoms.push(atom);
    x += atom.width;
    if (atom.kind !== 'space') line.end = x;
  }

  function putTab(tab: Atom<Run>, index: number): void {
    const stop = stops.find(({ atPt }) => atPt > x + ROUNDING_PT);
    const at = Math.min(
      stop?.atPt ?? (Math.floor(x / DEFAULT_TAB_PT + ROUNDING_PT) + 1) * DEFAULT_TAB_PT,
      width,
    );
    const share = stop?.align === 'center' ? 0.5 : stop?.align === 'right' || (stop && at === width) ? 1 : 0;
    const following =
      share && widthFrom(atoms, index + 1, ({ kind }) => kind !== 'tab' && kind !== 'line-feed');
    put({ ...tab, width: Math.max(at - following * share - x, 0), leader: stop?.leader });
  }

  const overflows = (added: number) => x + added > width + ROUNDING_PT;

  atoms.forEach((atom, index) => {
    if (atom.kind === 'line-feed') return newLine(false);
    if (atom.kind === 'tab') return putTab(atom, index);
    if (atom.kind === 'space') return put(atom);
    if (!atoms[index - 1]?.continues && line.atoms.length > 0) {
      const word = atom.continues ? widthFrom(atoms, index, ({ continues }) => continues) : atom.width;
      if (overflows(word)) newLine(true);
    }
    if (atom.kind === 'object' || !overflows(atom.width)) return put(atom);
    for (const letter of lettersOf(atom)) {
      if (line.atoms.length > 0 && overflows(letter.width)) newLine(false);
      put(letter);
    }
  });
  return lines;
}
