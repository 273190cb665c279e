import { PDFHexString } from 'pdf-lib';

import { decodeTextString, dictAt, key, numberAt, textAt } from '../../file/objects';
import { readableText } from '../font/characters';
import { hexOf } from '../values';
import type { Glyph, Place, Span } from './model';
import { Literal, type Operand } from './operations';

/** The entries in which marked content and structure elements repeat their text. */
export const TEXT_COPIES = ['ActualText', 'Alt', 'E'];
/** Up to this many glyphs under one ActualText are a ligature or an accented letter, not a phrase. */
const MAX_CLUSTER_GLYPHS = 3;

export function openSpan([tag, properties]: Operand[], place: Place, firstGlyph: number): Span {
  const span = { ...place, tag: String(tag), firstGlyph };
  if (properties instanceof Map) {
    const [id, actual] = [properties.get('MCID'), properties.get('ActualText')];
    return {
      ...span,
      id: typeof id === 'number' ? id : undefined,
      propertiesName: undefined,
      repeatsText: TEXT_COPIES.some((name) => properties.has(name)),
      actualText:
        actual instanceof Literal ? decodeTextString(PDFHexString.of(hexOf(actual.bytes))) : undefined,
    };
  }
  const propertiesName = typeof properties === 'string' ? properties : undefined;
  const dict = dictAt(dictAt(place.content.resources, 'Properties'), propertiesName ?? '');
  return {
    ...span,
    id: numberAt(dict, 'MCID'),
    propertiesName,
    repeatsText: TEXT_COPIES.some((name) => dict?.has(key(name))),
    actualText: textAt(dict, 'ActualText'),
  };
}

/** Gives the glyphs of a cluster the text that the span says they stand for. */
export function closeSpan({ actualText, firstGlyph }: Span, glyphs: Glyph[]): void {
  const text = readableText(actualText);
  if (text === null) return;
  const cluster = glyphs.slice(firstGlyph);
  const drawn = cluster.map((glyph) => glyph.text ?? '\ufffd').join('');
  // Layout programs draw capitals with glyphs that claim to be small letters, and the other way round.
  const isRecased = text.length === cluster.length && text.toLowerCase() === drawn.toLowerCase();
  if (drawn === text || (!isRecased && cluster.length > MAX_CLUSTER_GLYPHS)) return;
  cluster.forEach((glyph, index) => {
    glyph.text = isRecased ? text[index]! : index === 0 ? text : '';
    glyph.hasActualText = true;
  });
}
