import { isMark } from 'unicode-properties';

import type { Pacer } from '@/lib/utils/pacer';

import type { HanRegion } from '../fonts/font-file';
import { groupOf, SYMBOLS } from '../fonts/font-names';
import { ShapingFont } from '../fonts/shaping-font';
import { drawnForm, type ShippedFont } from '../fonts/shipped-font';
import type { SystemFonts } from '../fonts/system-fonts';

/** Part of a word, and its font. Without one, the shipped font has all its characters. */
export interface FontRun {
  text: string;
  font: ShapingFont | undefined;
}

const [ZERO_WIDTH_JOINER, EMOJI_SELECTOR, SMILING_FACE] = [0x200d, 0xfe0f, 0x1f600];
/** They change how their neighbours are drawn: joiners, variation selectors and the tags of some flags. */
const MODIFIER = /[\u180b-\u180f\u200c\u200d\ufe00-\ufe0f\u{e0020}-\u{e01ef}]/u;
/** Each font has its own meaning for these, so another font's glyph would be a wrong one. */
const PRIVATE_USE = /[\ue000-\uf8ff\u{f0000}-\u{10ffff}]/u;
const isSkinTone = (codePoint: number) => codePoint >= 0x1f3fb && codePoint <= 0x1f3ff;

const KANA = /[\u3041-\u3096\u30a1-\u30fa]/g;
const HANGUL = /[\uac00-\ud7a3]/g;
const HAN = /[\u4e00-\u9fff]/g;
// The same common characters in their two forms.
const SIMPLIFIED = /[这们个为说国来时会对学发经过还没关与请谢]/g;
const TRADITIONAL = /[這們個為說國來時會對學發經過還沒關與請謝]/g;

const SAMPLED_CHARACTERS = 20_000;

export function hanRegionOf(text: string): HanRegion {
  const sample = text.slice(0, SAMPLED_CHARACTERS);
  const count = (pattern: RegExp) => sample.match(pattern)?.length ?? 0;
  const [kana, hangul] = [count(KANA), count(HANGUL)];
  if (Math.max(kana, hangul) > count(HAN) / 10) return kana > hangul ? 'jp' : 'kr';
  return count(TRADITIONAL) > count(SIMPLIFIED) ? 'tc' : 'sc';
}

async function charactersIn(text: string, pacer: Pacer): Promise<Set<string>> {
  const characters = new Set<string>();
  for (const line of text.split('\n')) {
    for (const character of line) characters.add(character);
    if (pacer.due) await pacer.yieldIfDue();
  }
  return characters;
}

const shapingFonts = new WeakMap<ShippedFont, ShapingFont>();

/** The fonts that stand in for one shipped face, for the text that they were chosen for. */
export class FallbackFonts {
  /** The shipped face itself, for right-to-left punctuation and for the box that shows a missing character. */
  readonly own: ShapingFont;

  private constructor(
    private readonly shipped: ShippedFont,
    private readonly chosen: Map<number, ShapingFont>,
    /** Characters that no font has. */
    readonly missing: string[],
  ) {
    if (!shapingFonts.has(shipped)) shapingFonts.set(shipped, new ShapingFont(shipped.file));
    this.own = shapingFonts.get(shipped)!;
  }

  static async load(
    text: string,
    shipped: ShippedFont,
    system: SystemFonts,
    region: HanRegion,
    pacer: Pacer,
  ) {
    const lacking = [...(await charactersIn(text, pacer))].filter(
      (character) => !MODIFIER.test(character) && !shipped.canDraw(character),
    );
    const wanted = lacking.filter((one) => !PRIVATE_USE.test(one)).map((one) => one.codePointAt(0)!);
    // The selector asks for the emoji form of a sign that the shipped font may have too.
    if (text.includes(String.fromCharCode(EMOJI_SELECTOR))) wanted.push(SMILING_FACE);
    const style = { bold: shipped.face.startsWith('bold'), italic: shipped.face.endsWith('italic') };
    const chosen = await system.choose(wanted, style, region, pacer);
    const missing = lacking.filter((character) => !chosen.has(character.codePointAt(0)!));
    return new FallbackFonts(shipped, chosen, missing);
  }

  /** Leaves out the characters that have neither a shape nor an effect on shapes. */
  split(word: string): FontRun[] {
    const first = this.chosen.get(word.charCodeAt(0));
    let same = 0;
    while (first && this.chosen.get(word.charCodeAt(same)) === first) same++;
    if (same === word.length) return [{ text: word, font: first }];

    const runs: FontRun[] = [];
    const characters = Array.from(word).filter((one) => MODIFIER.test(one) || drawnForm(one) !== '');
    const codePoints = characters.map((character) => character.codePointAt(0)!);
    characters.forEach((character, at) => {
      const last = runs[runs.length - 1];
      const font = MODIFIER.test(character) ? last?.font : this.fontFor(codePoints, at, last?.font);
      if (last && last.font === font) last.text += character;
      else runs.push({ text: character, font });
    });
    return runs;
  }

  private fontFor(codePoints: number[], at: number, current?: ShapingFont): ShapingFont | undefined {
    const { shipped, chosen } = this;
    const codePoint = codePoints[at]!;
    const next = codePoints[at + 1] ?? 0;
    const having = (font: ShapingFont | undefined) => (font?.has(codePoint) ? font : undefined);
    const staysWithLast = isMark(codePoint) || (current?.isColor && codePoints[at - 1] === ZERO_WIDTH_JOINER);
    if (staysWithLast && having(current)) return current;
    const decidingNext = next === EMOJI_SELECTOR ? SMILING_FACE : (isSkinTone(next) || isMark(next)) && next;
    if (shipped.has(codePoint) || next === EMOJI_SELECTOR || isSkinTone(next)) {
      const font = decidingNext ? having(chosen.get(decidingNext)) : undefined;
      if (font || shipped.has(codePoint)) return font;
    }
    if (current && !current.isColor && groupOf(codePoint) === SYMBOLS && having(current)) return current;
    return chosen.get(codePoint) ?? this.own;
  }
}
