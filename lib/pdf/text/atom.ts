import type { ShapedCharacter } from '../fonts/shaping-font';
import { drawnForm, type ShippedFont } from '../fonts/shipped-font';

/** Text in one style, or something else that stands in a line of text. */
export interface TextRun {
  text: string;
  font: ShippedFont;
  size: number;
  /** Given for a picture, whose text is ignored. */
  objectWidth?: number;
}

/** The smallest unit of line breaking: no line ends inside one, unless it is longer than a line. */
export interface Atom<Run extends TextRun = TextRun> {
  kind: 'word' | 'space' | 'tab' | 'line-feed' | 'object';
  text: string;
  width: number;
  /** The word goes on in the next atom, in another style, font or direction. */
  continues: boolean;
  /** The bidi embedding level, which is odd from right to left. */
  level: number;
  /** In reading order. Absent where the run's own font draws the text. */
  shaped: ShapedCharacter[] | undefined;
  run: Run;
}

/** A word with the hyphens that end it, a run of spaces, a tab or a line feed. */
const PLAIN_ATOMS = /[^ \t\n\-–—]+[-–—]*|[-–—]+(?:\d[^ \t\n]*)?| +|[\t\n]/g;
const STARTS_WITH_MARK = /^\p{M}/u;

export const KINDS: Record<string, Atom['kind'] | undefined> = {
  ' ': 'space',
  '\t': 'tab',
  '\n': 'line-feed',
};

export const objectAtom = <Run extends TextRun>(run: Run, level: number): Atom<Run> => ({
  kind: 'object',
  text: '',
  width: run.objectWidth!,
  continues: false,
  level,
  shaped: undefined,
  run,
});

export function shapedWidth(characters: ShapedCharacter[], size: number): number {
  let width = 0;
  for (let at = 0; at < characters.length; at++) width += characters[at]!.width;
  return (width * size) / 1000;
}

/** For a left-to-right paragraph that the shipped fonts can draw, which needs no shaping. */
export function plainAtoms<Run extends TextRun>(runs: Run[]): Atom<Run>[] {
  const atoms: Atom<Run>[] = [];
  for (const run of runs) {
    if (run.objectWidth !== undefined) {
      atoms.push(objectAtom(run, 0));
      continue;
    }
    const { font, size } = run;
    const texts = drawnForm(run.text).match(PLAIN_ATOMS) ?? [];
    const last = atoms[atoms.length - 1];
    if (last?.kind === 'word' && texts[0] && !KINDS[texts[0][0]!]) last.continues = true;
    for (let at = 0; at < texts.length; at++) {
      const text = texts[at]!;
      const kind = KINDS[text[0]!] ?? 'word';
      const width = kind === 'word' || kind === 'space' ? font.widthOf(text, size) : 0;
      atoms.push({ kind, text, width, continues: false, level: 0, shaped: undefined, run });
    }
  }
  return atoms;
}

/** A word's letters, each with its marks, for a word that is longer than a line. */
export function lettersOf<Run extends TextRun>(word: Atom<Run>): Atom<Run>[] {
  const { font, size } = word.run;
  const letters: Atom<Run>[] = [];
  for (const shaped of word.shaped ?? word.text) {
    const character = typeof shaped === 'string' ? undefined : shaped;
    const text = character?.text ?? (shaped as string);
    const startsLetter = !STARTS_WITH_MARK.test(text) && character?.glyphs.length !== 0;
    if (startsLetter || letters.length === 0)
      letters.push({ ...word, text: '', width: 0, continues: false, shaped: character && [] });
    const letter = letters[letters.length - 1]!;
    letter.text += text;
    letter.width += character ? shapedWidth([character], size) : font.widthOf(text, size);
    if (character) letter.shaped!.push(character);
  }
  return letters;
}
