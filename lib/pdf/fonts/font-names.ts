// Phones name their font files differently, so a name only decides which file is tried first.
import { getScript } from 'unicode-properties';

const FONT_FILE = /\.(ttf|otf|ttc|otc)$/i;
const EMOJI = /\p{Emoji_Presentation}/u;
const FLAG_LETTER = /[\u{1f1e6}-\u{1f1ff}]/u;
const CJK_SIGN = /[\u2e80-\u33ff\ufe30-\ufe4f\uff00-\uffef]/;
const CJK_SCRIPTS = ['Han', 'Hiragana', 'Katakana', 'Hangul', 'Bopomofo'];
const UNSCRIPTED = ['Common', 'Inherited', 'Unknown'];
const GENERAL = /^(roboto|notosans)[-.[]/i;

export const SYMBOLS = 'symbols';

const LIKELY_NAMES: Record<string, RegExp[] | undefined> = {
  emoji: [/emoji(?!flags)/i],
  flags: [/emojiflags/i, /emoji/i],
  cjk: [/cjk/i, /fallback|hans|hant/i],
  Arabic: [/naskh/i, /arabic/i],
  Latin: [GENERAL],
  Greek: [GENERAL],
  Cyrillic: [GENERAL],
  [SYMBOLS]: [/symbol/i, /math/i, GENERAL, /emoji/i],
};

const isEmoji = (codePoint: number) => EMOJI.test(String.fromCodePoint(codePoint));

/** A script's name, or another kind of character that has fonts of its own. */
export function groupOf(codePoint: number): string {
  const character = String.fromCodePoint(codePoint);
  const script = getScript(codePoint);
  if (isEmoji(codePoint)) return FLAG_LETTER.test(character) ? 'flags' : 'emoji';
  if (CJK_SCRIPTS.includes(script) || CJK_SIGN.test(character)) return 'cjk';
  return UNSCRIPTED.includes(script) ? SYMBOLS : script;
}

const OTHER_STYLE = /italic|thin|light|medium|semibold|black|condensed/i;
export const isRegularName = (name: string) => !OTHER_STYLE.test(name) && !/bold/i.test(name);

/** The font files among `names`, the nearest to a plain sans serif of this weight first. */
export function ranked(names: string[], bold: boolean): string[] {
  const distance = (name: string) =>
    8 * Number(OTHER_STYLE.test(name)) +
    4 * Number(/serif/i.test(name)) +
    2 * Number(/bold/i.test(name) !== bold) +
    Number(/UI[-.]|legacy|compat/i.test(name)) +
    name.length / 1000;
  return names.filter((name) => FONT_FILE.test(name)).sort((a, b) => distance(a) - distance(b));
}

export function likelyFor(group: string, names: string[]): string[] {
  const patterns = LIKELY_NAMES[group] ?? [new RegExp(group.replaceAll('_', ''), 'i')];
  return [...new Set(patterns.flatMap((pattern) => names.filter((name) => pattern.test(name))))];
}
