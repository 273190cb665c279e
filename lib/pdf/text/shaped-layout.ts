// Lays out paragraphs that need more than the shipped fonts. Loaded only when there is one.
import type { Pacer } from '@/lib/utils/pacer';

import type { FontSource } from '../fonts/font-source';
import type { ShapedCharacter } from '../fonts/shaping-font';
import { drawnForm, type ShippedFont } from '../fonts/shipped-font';
import { arabicWordsIn } from '../fonts/word-parts';
import { type Atom, KINDS, objectAtom, shapedWidth, type TextRun } from './atom';
import { breakOpportunities } from './break-opportunities';
import { embeddingLevels, mirrored } from './direction';
import { FallbackFonts, hanRegionOf } from './fallback-fonts';

/** An atom before it has a size and a place. */
interface Word {
  text: string;
  /** At a font size of 1. */
  width: number;
  shaped: ShapedCharacter[] | undefined;
  continues: boolean;
}

const TOKENS = /[^ \t\n]+| +|[\t\n]/g;
const OBJECT = '\ufffc';
const JOINER = '\u200d';
/** Arabic letters that join the next one, with any vowel marks. */
const JOINS_NEXT =
  /[\u0626\u0628\u062a-\u062e\u0633-\u0647\u0649\u064a\u0678-\u0687\u069a-\u06bf\u06c1\u06cc][\u064b-\u0652]*$/;
const JOINS_PREVIOUS = /^[\u0622-\u064a\u0671-\u06d3]/;

const areJoined = (before: string, after: string) =>
  JOINS_PREVIOUS.test(after) && JOINS_NEXT.test(before.slice(-4));

/** Shapes the words of one face in one direction, each once. */
class WordShaper {
  private readonly tokens = new Map<string, Word[]>();
  private readonly pieces = new Map<string, Word[]>();

  constructor(
    private readonly shipped: ShippedFont,
    private readonly fonts: FallbackFonts,
    private readonly isRightToLeft: boolean,
  ) {}

  /** `before` and `after` are joiners, where a word goes on in another style. */
  wordsOf(token: string, before: string, after: string): Word[] {
    if (before || after) return this.unbreakable(token, before, after);
    let words = this.tokens.get(token);
    if (words) return words;
    words = [];
    let start = 0;
    for (const end of breakOpportunities(token)) {
      const piece = token.slice(start, (start = end));
      let known = this.pieces.get(piece);
      if (!known) this.pieces.set(piece, (known = this.unbreakable(piece, '', '')));
      for (let at = 0; at < known.length; at++) words.push(known[at]!);
    }
    this.tokens.set(token, words);
    return words;
  }

  /** Makes `wordsOf` quicker for the Arabic words of a text. */
  prepare(text: string): void {
    const words = this.isRightToLeft ? arabicWordsIn(text).filter((word) => !this.tokens.has(word)) : [];
    if (words[0]) this.fonts.split(words[0])[0]?.font?.prepareArabic(words);
  }

  spaces(text: string): ShapedCharacter[] {
    return this.fonts.own.shape(text, false);
  }

  private unbreakable(piece: string, before: string, after: string): Word[] {
    const { isRightToLeft, shipped } = this;
    const runs = this.fonts.split(piece).filter(({ text, font }) => font || drawnForm(text));
    return runs.map(({ text, font }, index) => {
      const continues = index < runs.length - 1;
      if (!font) text = drawnForm(text);
      if (!font && !isRightToLeft)
        return { text, width: shipped.widthOf(text, 1), shaped: undefined, continues };
      const drawn =
        (index ? '' : before) + (isRightToLeft ? mirrored(text) : text) + (continues ? '' : after);
      const shaped = (font ?? this.fonts.own).shape(text, isRightToLeft, drawn);
      return { text, width: shapedWidth(shaped, 1), shaped, continues };
    });
  }
}

export class ShapedLayout {
  /** Characters that no font has. */
  readonly missing: string[];
  /** For each face: from left to right, and from right to left. */
  private readonly shapers = new Map<ShippedFont, WordShaper[]>();

  private constructor(fallbacks: Map<ShippedFont, FallbackFonts>) {
    this.missing = [...new Set([...fallbacks.values()].flatMap(({ missing }) => missing))];
    for (const [shipped, fonts] of fallbacks)
      this.shapers.set(
        shipped,
        [false, true].map((isRightToLeft) => new WordShaper(shipped, fonts, isRightToLeft)),
      );
  }

  /** `texts` has every face in use, with the text that it can't draw alone. */
  static async load(texts: Map<ShippedFont, string>, source: FontSource, pacer: Pacer) {
    const system = await source.system();
    const region = hanRegionOf([...texts.values()].join(''));
    const fallbacks = new Map<ShippedFont, FallbackFonts>();
    for (const [shipped, text] of texts)
      fallbacks.set(shipped, await FallbackFonts.load(text, shipped, system, region, pacer));
    return new ShapedLayout(fallbacks);
  }

  atomsOf<Run extends TextRun>(runs: Run[], isRightToLeft: boolean): Atom<Run>[] {
    const whole = runs.map((run) => (run.objectWidth === undefined ? run.text : OBJECT)).join('');
    const levels = embeddingLevels(whole, isRightToLeft);
    const atoms: Atom<Run>[] = [];
    let start = 0;
    for (const run of runs) {
      if (run.objectWidth !== undefined) {
        atoms.push(objectAtom(run, levels?.[start] ?? Number(isRightToLeft)));
        start++;
        continue;
      }
      for (const runEnd = start + run.text.length; start < runEnd;) {
        const level = levels?.[start] ?? Number(isRightToLeft);
        let end = levels ? start : runEnd;
        while (end < runEnd && levels![end] === level) end++;
        const text = whole.slice(start, end);
        const before = areJoined(whole.slice(Math.max(start - 4, 0), start), text) ? JOINER : '';
        this.addAtoms(atoms, run, level, text, before, areJoined(text, whole[end] ?? '') ? JOINER : '');
        start = end;
      }
    }
    return atoms;
  }

  private addAtoms<Run extends TextRun>(
    atoms: Atom<Run>[],
    run: Run,
    level: number,
    slice: string,
    before: string,
    after: string,
  ): void {
    const { font, size } = run;
    const shaper = this.shapers.get(font)![level % 2]!;
    shaper.prepare(slice);
    const tokens = slice.match(TOKENS)!;
    for (let index = 0; index < tokens.length; index++) {
      const token = tokens[index]!;
      const kind = KINDS[token[0]!];
      const last = atoms[atoms.length - 1];
      if (kind) {
        // A space stays in the font of shaped text around it, or readers would take each word for a line.
        const shaped = kind === 'space' && (level % 2 || last?.shaped) ? shaper.spaces(token) : undefined;
        const width = shaped ? shapedWidth(shaped, size) : kind === 'space' ? font.widthOf(token, size) : 0;
        atoms.push({ kind, text: token, width, continues: false, level, shaped, run });
        continue;
      }
      const words = shaper.wordsOf(token, index ? '' : before, index === tokens.length - 1 ? after : '');
      if (last?.kind === 'word' && words[0])
        last.continues = !breakOpportunities(last.text + words[0].text).includes(last.text.length);
      for (let at = 0; at < words.length; at++) {
        const { text, width, continues, shaped } = words[at]!;
        atoms.push({ kind: 'word', text, width: width * size, continues, level, shaped, run });
      }
    }
  }
}
