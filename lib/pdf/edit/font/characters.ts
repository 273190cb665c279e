import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';
import { StandardFontEmbedder, StandardFonts } from 'pdf-lib';

/** The character of each one-byte code. */
export type Encoding = readonly (string | undefined)[];

const once = <T>(make: () => T) => {
  let made: T | undefined;
  return () => (made ??= make());
};

const standardFonts = new Map<StandardFonts, StandardFontEmbedder>();

/** The metrics and encoding of a font that every reader has. */
export function standardFont(name: StandardFonts): StandardFontEmbedder {
  // pdf-lib declares these names twice, as two enums.
  if (!standardFonts.has(name)) standardFonts.set(name, StandardFontEmbedder.for(name as never));
  return standardFonts.get(name)!;
}

function glyphsOf(name: StandardFonts) {
  const { encoding } = standardFont(name);
  return encoding.supportedCodePoints.map((point) => ({
    character: String.fromCodePoint(point),
    ...encoding.encodeUnicodeCodePoint(point),
  }));
}

export function builtInEncoding(name: StandardFonts): Encoding {
  const encoding: string[] = [];
  for (const { code, character } of glyphsOf(name)) encoding[code] ??= character;
  return encoding;
}

const codePage = (name: 'windows-1252' | 'macintosh') =>
  once<Encoding>(() => [
    ...createSinglebyteDecoder(name)(Uint8Array.from({ length: 256 }, (_, code) => code)),
  ]);

export const winAnsiEncoding = codePage('windows-1252');
export const macRomanEncoding = codePage('macintosh');

const STANDARD_LOW =
  ' !"#$%&’()*+,-./0123456789:;<=>?@ABCDEFGHIJKLMNOPQRSTUVWXYZ[\\]^_‘abcdefghijklmnopqrstuvwxyz{|}~';
/** From code 161, with a space for each unused code. */
const STANDARD_HIGH =
  "¡¢£⁄¥ƒ§¤'“«‹›ﬁﬂ –†‡· ¶•‚„”»…‰ ¿ `´ˆ˜¯˘˙¨ ˚¸ ˝˛ˇ—                Æ ª    ŁØŒº     æ   ı  łøœß";

export const standardEncoding = once<Encoding>(() => {
  const encoding: string[] = [];
  [...STANDARD_LOW].forEach((character, index) => (encoding[32 + index] = character));
  [...STANDARD_HIGH].forEach((character, index) => character !== ' ' && (encoding[161 + index] = character));
  return encoding;
});

/** The characters that a compact font names by number, from 1. */
export const COMPACT_FONT_CHARACTERS =
  STANDARD_LOW +
  STANDARD_HIGH.replaceAll(' ', '') +
  '¹¬µ™Ð½±Þ¼÷¦°þ¾²®−ð×³©ÁÂÄÀÅÃÇÉÊËÈÍÎÏÌÑÓÔÖÒÕŠÚÛÜÙÝŸŽáâäàåãçéêëèíîïìñóôöòõšúûüùýÿž';

/** An accent's name, its spacing form, and its combining form. */
const ACCENTS = [
  ['grave', '`', '\u0300'],
  ['acute', '´', '\u0301'],
  ['circumflex', 'ˆ', '\u0302'],
  ['tilde', '˜', '\u0303'],
  ['macron', '¯', '\u0304'],
  ['breve', '˘', '\u0306'],
  ['dotaccent', '˙', '\u0307'],
  ['dieresis', '¨', '\u0308'],
  ['ring', '˚', '\u030a'],
  ['hungarumlaut', '˝', '\u030b'],
  ['caron', 'ˇ', '\u030c'],
  ['commaaccent', '\u0326', '\u0326'],
  ['cedilla', '¸', '\u0327'],
  ['ogonek', '˛', '\u0328'],
] as const;

export const COMBINING_FORMS = new Map<string, string>(
  ACCENTS.map(([, alone, combining]) => [alone, combining]),
);

const MORE_NAMES = {
  ff: 'ﬀ',
  fi: 'ﬁ',
  fl: 'ﬂ',
  ffi: 'ﬃ',
  ffl: 'ﬄ',
  dotlessi: 'ı',
  Lslash: 'Ł',
  lslash: 'ł',
  Dcroat: 'Đ',
  dcroat: 'đ',
  space: ' ',
  nbspace: ' ',
  hyphen: '-',
  sfthyphen: '-',
  mu: 'µ',
  fraction: '⁄',
};
/** Adobe numbers the Russian alphabet from afii10017, and its small letters from afii10065. */
const RUSSIAN = 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ';

const namedCharacters = once(() => {
  const named = new Map<string, string>();
  for (const font of [StandardFonts.Symbol, StandardFonts.Helvetica]) {
    for (const { name, character } of glyphsOf(font)) named.set(name, character);
  }
  for (const [name, character] of [...ACCENTS, ...Object.entries(MORE_NAMES)]) named.set(name, character);
  [...RUSSIAN].forEach((letter, index) => {
    named.set(`afii${10017 + index}`, letter).set(`afii${10065 + index}`, letter.toLowerCase());
  });
  return named;
});

/** What a glyph's name says that it shows, by Adobe's conventions. */
export function characterNamed(glyphName: string): string | undefined {
  const name = glyphName.split('.')[0]!;
  const known = namedCharacters().get(name);
  if (known) return known;
  if (name.includes('_')) {
    const parts = name.split('_').map(characterNamed);
    return parts.every(Boolean) ? parts.join('') : undefined;
  }
  const point = /^u(?:ni)?([\dA-F]{4,5})$/.exec(name)?.[1];
  if (point) return String.fromCodePoint(parseInt(point, 16));
  const accent = ACCENTS.find(([accentName]) => name.slice(1) === accentName);
  return accent && (name[0] + accent[2]).normalize('NFC');
}

const MEANINGLESS = /[\0-\x1f\x7f-\x9f\p{Cs}\ue000-\uf8ff\ufffd-\uffff]/u;

/** A glyph's text as a person would type it, or null if the font gives it no meaning. */
export function readableText(text: string | undefined): string | null {
  if (!text) return null;
  if (/^[\t\n\r \xa0\u2000-\u200a\u202f]+$/.test(text)) return ' ';
  if (MEANINGLESS.test(text)) return null;
  return text.replace(/[\ufb00-\ufb06]/g, (ligature) => ligature.normalize('NFKC')).replace('\xad', '-');
}
