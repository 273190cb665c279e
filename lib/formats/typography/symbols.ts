import { codePoint } from 'dingbat-to-unicode';

/** Their exact matches are rare characters that most fonts lack. */
const WINGDINGS_LOOKALIKES: Record<number, string> = {
  0x28: '☎',
  0x2a: '✉',
  0x6c: '●',
  0x6e: '■',
  0x6f: '□',
  0x70: '□',
  0x71: '□',
  0x72: '□',
  0x78: '☒',
  0x9f: '•',
  0xa7: '▪',
  0xa8: '☐',
  0xd8: '➢',
  0xdf: '←',
  0xe0: '→',
  0xe7: '←',
  0xe8: '→',
  0xfb: '✗',
  0xfc: '✓',
  0xfd: '☒',
  0xfe: '☑',
};
const SYMBOL_FONT = /^(symbol|webdings|wingdings( [23])?)$/i;
const SYMBOL_AREA = /[\uf020-\uf0ff]/g;

function symbolIn(font: string, character: string): string {
  const code = character.charCodeAt(0) & 0xff;
  const lookalike = font.toLowerCase() === 'wingdings' ? WINGDINGS_LOOKALIKES[code] : undefined;
  // Where the font has no sign, Word draws an empty box, which forms use as a check box.
  return lookalike ?? codePoint(font, code)?.string ?? '□';
}

/** Symbol fonts draw their own signs in the place of letters. This gives the Unicode for what is seen. */
export function unicodeText(text: string, font = ''): string {
  if (SYMBOL_FONT.test(font)) return text.replace(/[!-\xff\uf020-\uf0ff]/g, (sign) => symbolIn(font, sign));
  return text.replace(SYMBOL_AREA, (sign) => symbolIn('Symbol', sign));
}

/** A bullet that fonts are unlikely to have is replaced by "•". */
export function bulletText(text: string, font?: string): string {
  if (text === 'o') return '◦';
  const bullet = unicodeText(text, font);
  return /[\u2b00-\u2bff\ud800-\uf8ff]/.test(bullet) ? '•' : bullet;
}
