import { registerShaper, type Font } from 'fontkit/core';
import { ArabicShaper } from 'fontkit/shapers/ArabicShaper';
import { HangulShaper } from 'fontkit/shapers/HangulShaper';
import { HebrewShaper } from 'fontkit/shapers/HebrewShaper';
import { IndicShaper } from 'fontkit/shapers/IndicShaper';
import { MyanmarShaper } from 'fontkit/shapers/MyanmarShaper';
import { ThaiShaper } from 'fontkit/shapers/ThaiShaper';
import { UniversalShaper } from 'fontkit/shapers/UniversalShaper';
import { getCategory } from 'unicode-properties';

import { reportIfBug } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';

import { type Cluster, clustersOf } from './clusters';
import { type GlyphPainter, outlineOf } from './glyph-art';
import { separatelyShapedParts } from './word-parts';

for (const shaper of [
  UniversalShaper,
  ArabicShaper,
  IndicShaper,
  HangulShaper,
  HebrewShaper,
  MyanmarShaper,
  ThaiShaper,
])
  registerShaper(shaper);

/**
 * One character of shaped text, and one code of a Type 3 font. The first of a cluster draws all its glyphs
 * and the others are blank, so every PDF reader gets the characters back as they were typed.
 */
export interface ShapedCharacter {
  text: string;
  /** In thousandths of the font size. */
  width: number;
  font: ShapingFont;
  /** Placed in the font's units. */
  glyphs: Cluster['glyphs'];
}

export interface ShapingOptions {
  /** Given for a colour font. */
  painter?: GlyphPainter;
  /** Whether bold and italic are made by outlining and leaning the glyphs. */
  isThickened?: boolean;
  isSlanted?: boolean;
}

// Widths of a cluster's blank characters. pdf.js takes marks to have none, and poppler drops a character
// that repeats within a tenth of the font size.
const BLANK_MARK_WIDTH = 4;
const BLANK_LETTER_WIDTH = 120;
/** Chinese, Japanese and Korean characters and their punctuation, which no neighbour changes. */
const UNCHANGING = /^[\u3001-\u3029\u3041-\u3096\u30a0-\u30ff\u3400-\u9fff\uac00-\ud7a3\uff01-\uff5e]+$/;
const MAX_CACHED_WORDS = 20_000;
/** Marks the key of a word that is shaped from right to left. */
const RIGHT_TO_LEFT = '\u200f';
/** It joins nothing, and no font has rules for it. */
const PART_SEPARATOR = '\n';
const MOST_PARTS_IN_A_CALL = 32;

/** A font in one style, which shapes words. */
export class ShapingFont {
  /** Fractions of the font size, and positive. */
  readonly ascent: number;
  readonly descent: number;
  readonly unitsPerEm: number;
  readonly isColor: boolean;
  readonly artOf: GlyphPainter;

  private readonly characters = new Map<string, ShapedCharacter>();
  private readonly words = new Map<string, ShapedCharacter[]>();

  constructor(
    readonly file: Font,
    readonly options: ShapingOptions = {},
  ) {
    this.unitsPerEm = file.unitsPerEm;
    this.isColor = options.painter !== undefined;
    // An emoji does not move the lines apart.
    this.ascent = this.isColor ? 0 : file.ascent / file.unitsPerEm;
    this.descent = this.isColor ? 0 : -file.descent / file.unitsPerEm;
    this.artOf = memoize(options.painter ?? ((glyph) => outlineOf(file, glyph)));
  }

  has(codePoint: number): boolean {
    return this.file.hasGlyphForCodePoint(codePoint);
  }

  /**
   * The characters of `text`, in reading order. `drawn` is what the glyphs show: the same text with its
   * brackets mirrored, and perhaps a joiner before or after it.
   */
  shape(text: string, isRightToLeft: boolean, drawn = text): ShapedCharacter[] {
    const key = isRightToLeft ? RIGHT_TO_LEFT + drawn : drawn;
    let word = this.words.get(key);
    if (word) return word;
    const parts = drawn === text ? separatelyShapedParts(text) : [];
    if (parts.length > 1) word = parts.flatMap((part) => this.shape(part, isRightToLeft));
    else {
      const characters = Array.from(text);
      const lead = drawn[0] === '\u200d' && text[0] !== '\u200d' ? 1 : 0;
      word = this.clustersIn(drawn, isRightToLeft).flatMap((cluster) =>
        this.charactersOf(
          cluster,
          characters.slice(Math.max(cluster.start - lead, 0), cluster.end - lead),
          isRightToLeft,
        ),
      );
    }
    if (this.words.size >= MAX_CACHED_WORDS) this.words.clear();
    this.words.set(key, word);
    return word;
  }

  /** Each call of the shaper has a high fixed cost, so this shapes the new parts of many words in one. */
  prepareArabic(words: string[]): void {
    const isNew = (text: string) => !this.words.has(RIGHT_TO_LEFT + text);
    const parts = [...new Set(words.filter(isNew).flatMap(separatelyShapedParts))].filter(isNew);
    try {
      while (parts.length > 1) this.shapeTogether(parts.splice(0, MOST_PARTS_IN_A_CALL));
    } catch (error) {
      reportIfBug(error);
    }
  }

  private shapeTogether(parts: string[]): void {
    const { glyphs, positions } = this.file.layout(parts.join(PART_SEPARATOR), undefined, null, null, 'rtl');
    // Glyphs come from left to right, so the first part is last.
    const cuts = [-1];
    glyphs.forEach(({ codePoints }, at) => codePoints[0] === PART_SEPARATOR.charCodeAt(0) && cuts.push(at));
    if (cuts.length !== parts.length) return;
    let end = glyphs.length;
    for (const part of parts) {
      const start = cuts.pop()! + 1;
      const run = { glyphs: glyphs.slice(start, end), positions: positions.slice(start, end) };
      const characters = part.split('');
      const shaped = clustersOf(
        characters.map((character) => character.charCodeAt(0)),
        run,
        true,
      ).flatMap((cluster) => this.charactersOf(cluster, characters.slice(cluster.start, cluster.end), true));
      this.words.set(RIGHT_TO_LEFT + part, shaped);
      end = start - 1;
    }
  }

  private clustersIn(text: string, isRightToLeft: boolean): Cluster[] {
    const codePoints = Array.from(text, (character) => character.codePointAt(0)!);
    if (!UNCHANGING.test(text)) {
      try {
        const run = this.file.layout(text, undefined, null, null, isRightToLeft ? 'rtl' : 'ltr');
        return clustersOf(codePoints, run, isRightToLeft);
      } catch (error) {
        // Unjoined letters can still be read, and one odd word must not stop a document.
        reportIfBug(error);
      }
    }
    return codePoints.map((codePoint, start) => {
      const { id, advanceWidth } = this.file.glyphForCodePoint(codePoint);
      return { start, end: start + 1, glyphs: [{ id, x: 0, y: 0 }], advance: advanceWidth };
    });
  }

  private charactersOf(cluster: Cluster, texts: string[], isRightToLeft: boolean): ShapedCharacter[] {
    const scale = 1000 / this.unitsPerEm;
    const width = Math.max(Math.round(cluster.advance * scale), 0);
    const blanks: ShapedCharacter[] = [];
    let blankWidth = 0;
    for (let at = 1; at < texts.length; at++) {
      const category = getCategory(texts[at]!.codePointAt(0)!);
      const isThin = category === 'Mn' || category === 'Cf' || blankWidth + 2 * BLANK_LETTER_WIDTH > width;
      blanks.push(this.character(texts[at]!, isThin ? BLANK_MARK_WIDTH : BLANK_LETTER_WIDTH, []));
      blankWidth += blanks[at - 1]!.width;
    }
    // From right to left, the blanks are drawn first.
    const shift = isRightToLeft ? blankWidth / scale : 0;
    const glyphs = cluster.glyphs.map(({ id, x, y }) => ({ id, x: Math.round(x - shift), y: Math.round(y) }));
    return texts.length === 0
      ? []
      : [this.character(texts[0]!, Math.max(width - blankWidth, 0), glyphs), ...blanks];
  }

  /** Equal characters are one object, which a document then embeds once. */
  private character(text: string, width: number, glyphs: Cluster['glyphs']): ShapedCharacter {
    let key = `${text} ${width}`;
    for (const { id, x, y } of glyphs) key += ` ${id} ${x} ${y}`;
    let character = this.characters.get(key);
    if (!character) this.characters.set(key, (character = { text, width, font: this, glyphs }));
    return character;
  }
}
