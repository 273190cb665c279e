import { StandardFonts, type PDFDict } from 'pdf-lib';

import { numberAt } from '../../file/objects';

export interface FontVariant {
  /** The name without its style, in lower case. Faces of one typeface share it. */
  family: string;
  shape: 'sans' | 'serif' | 'mono';
  bold: boolean;
  italic: boolean;
}

const FIXED_PITCH = 1;
const SERIF = 2;
export const SYMBOLIC = 4;
const ITALIC = 64;

// The short names are TeX's.
const BOLD = /bold|black|heavy|demi|-medi(ital)?$|[-,]bd|^(cm|sf|ec)(bx|b\d|ssbx|sx|bi)|libertine\w*tb/;
const ITALIC_NAME = /ital|obli|slant|-(\w*)it$|^(cm|sf|ec)(ti|sl|mi|bxti|bi)/;
const MONO = /mono(?!type)|courier|consol|menlo|typewriter|cousine|nimbusmon|^(cm|sf|ec)tt/;
const SANS = /sans|arial|helvet|calibri|carlito|verdana|tahoma|segoe|gothic|arimo|nimbussan|^(cm|sf|ec)s[sx]/;
const SERIF_NAME =
  /serif|times|roman|georgia|garamond|cambria|caladea|palatino|pallad|antiqua|minion|baskerv|century|bookman|caslon|constantia|charter|libertin|tinos|nimbusrom|mincho|song|^(cm|sf|ec)[a-z]+\d+$/;
const STYLE_WORDS = /bold|italic|oblique|regular|roman$|psmt|ps(?=[-,]|$)|mt(?=[-,]|$)|[^a-z\d]/g;

/** Judged by the name first, because many writers set the same flags for every font. */
export function variantOf(baseName: string, descriptor: PDFDict | undefined): FontVariant {
  const name = baseName.replace(/^[A-Z]{6}\+/, '').toLowerCase();
  const flags = numberAt(descriptor, 'Flags') ?? 0;
  const byFlags = flags & FIXED_PITCH ? 'mono' : flags & SERIF ? 'serif' : 'sans';
  return {
    family: name.replace(STYLE_WORDS, '').replace(/roman$/, ''),
    shape: MONO.test(name) ? 'mono' : SANS.test(name) ? 'sans' : SERIF_NAME.test(name) ? 'serif' : byFlags,
    bold: BOLD.test(name) || (numberAt(descriptor, 'FontWeight') ?? 0) >= 700,
    italic: ITALIC_NAME.test(name) || (flags & ITALIC) !== 0,
  };
}

const { Helvetica, HelveticaBold, HelveticaOblique, HelveticaBoldOblique } = StandardFonts;
const { TimesRoman, TimesRomanBold, TimesRomanItalic, TimesRomanBoldItalic } = StandardFonts;
const { Courier, CourierBold, CourierOblique, CourierBoldOblique } = StandardFonts;
const STANDARD_FACES = {
  sans: [Helvetica, HelveticaBold, HelveticaOblique, HelveticaBoldOblique],
  serif: [TimesRoman, TimesRomanBold, TimesRomanItalic, TimesRomanBoldItalic],
  mono: [Courier, CourierBold, CourierOblique, CourierBoldOblique],
};

export const standardFaceOf = ({ shape, bold, italic }: Omit<FontVariant, 'family'>) =>
  STANDARD_FACES[shape][Number(bold) + 2 * Number(italic)]!;

/** The standard font that readers take a name for. */
export function standardFontNamed(variant: FontVariant): StandardFonts | undefined {
  if (variant.family === 'symbol') return StandardFonts.Symbol;
  if (variant.family === 'zapfdingbats') return StandardFonts.ZapfDingbats;
  return /^(helvetica|arial|times(new)?|courier(new)?)$/.test(variant.family)
    ? standardFaceOf(variant)
    : undefined;
}

/** One face of a typeface often comes as several fonts, each with some of its glyphs. */
export const isSameFace = (one: FontVariant, other: FontVariant) =>
  one.family !== '' && one.family === other.family && one.bold === other.bold && one.italic === other.italic;
