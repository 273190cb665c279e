import type { Span } from '../fonts/embedded-fonts';
import type { TextRun } from './atom';
import type { LineAtom } from './lines';

/** Joins neighbours that can be drawn at once, and drops the spaces that end the line. */
export function joinAtoms<Run extends TextRun>(atoms: LineAtom<Run>[]): LineAtom<Run>[] {
  const pieces: LineAtom<Run>[] = [];
  let count = atoms.length;
  while (atoms[count - 1]?.kind === 'space') count--;
  let last: LineAtom<Run> | undefined;
  for (let index = 0; index < count; index++) {
    const atom = atoms[index]!;
    const { kind, text, width, level, shaped, run } = atom;
    if (kind === 'tab' || kind === 'object') {
      pieces.push(atom);
      last = undefined;
    } else if (last?.run === run && last.level === level && !last.shaped === !shaped) {
      last.text += text;
      last.width += width;
      if (shaped) for (let at = 0; at < shaped.length; at++) last.shaped!.push(shaped[at]!);
    } else {
      last = { kind: 'word', text, width, continues: false, level, shaped: shaped?.slice(), run };
      pieces.push(last);
    }
  }
  return pieces;
}

/** From left to right: rule L2 of the Unicode bidirectional algorithm. */
export function inVisualOrder<Piece extends { level: number }>(pieces: Piece[]): Piece[] {
  const highest = pieces.reduce((most, { level }) => Math.max(most, level), 0);
  const ordered = highest > 0 ? [...pieces] : pieces;
  for (let level = highest; level > 0; level--) {
    for (let start = 0; start < ordered.length; start++) {
      let end = start;
      while (end < ordered.length && ordered[end]!.level >= level) end++;
      for (let left = start, right = end - 1; left < right; left++, right--)
        [ordered[left], ordered[right]] = [ordered[right]!, ordered[left]!];
      start = end;
    }
  }
  return ordered;
}

export const spanOf = ({ text, shaped, level, run: { font, size } }: LineAtom): Span => ({
  text,
  font,
  size,
  shaped: level % 2 ? shaped?.toReversed() : shaped,
});
