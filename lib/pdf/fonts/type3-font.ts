// Shaped text is embedded as Type 3 fonts, whose glyphs are drawings. They need no subsetter, so variable,
// CFF2 and colour fonts all take the same path.
import { PDFName, type PDFDocument, type PDFRef } from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

import { bytesOf } from '../file/syntax';
import { embedPicture } from '../images/embed-picture';
import { addStream, addToUnicode, hexCode } from './font-streams';
import { type Bounds, type GlyphArt, opacityName } from './glyph-art';
import type { ShapedCharacter } from './shaping-font';

export const ITALIC_SLANT = 0.21;
/** The outline that makes a letter bold, as a fraction of its size. */
export const BOLD_OUTLINE = 1 / 30;

const MAX_CHARACTERS = 255;
/** Poppler guesses a Type 3 font's size from the width of its first code, which it takes for half an em. */
const FIRST_CODE_WIDTH = 500;

interface Procedure {
  bytes: Uint8Array;
  bounds: Bounds;
  arts: GlyphArt[];
}

const union = (a: Bounds, b: Bounds): Bounds => [
  Math.min(a[0], b[0]),
  Math.min(a[1], b[1]),
  Math.max(a[2], b[2]),
  Math.max(a[3], b[3]),
];

function procedureOf({ font, glyphs, width }: ShapedCharacter): Procedure {
  const { isThickened, isSlanted } = font.options;
  const scale = 1000 / font.unitsPerEm;
  const slant = isSlanted ? ITALIC_SLANT : 0;
  const margin = isThickened ? 1000 * BOLD_OUTLINE : 1;
  const arts: GlyphArt[] = [];
  let bounds: Bounds = [0, 0, 0, 0];
  let body = '';
  for (const { id, x, y } of glyphs) {
    const art = font.artOf(id);
    if (!art) continue;
    arts.push(art);
    const bottom = (art.bounds[1] + y) * scale;
    const top = (art.bounds[3] + y) * scale;
    bounds = union(bounds, [
      Math.floor((art.bounds[0] + x) * scale + slant * bottom - margin),
      Math.floor(bottom - margin),
      Math.ceil((art.bounds[2] + x) * scale + slant * top + margin),
      Math.ceil(top + margin),
    ]);
    const painted = font.isColor ? art.operators : `${art.operators} ${isThickened ? 'B' : 'f'}`;
    body += x || y || font.isColor ? `q 1 0 0 1 ${x} ${y} cm ${painted} Q\n` : `${painted}\n`;
  }
  let start = font.isColor ? `${width} 0 d0\n` : `${width} 0 ${bounds.join(' ')} d1\n`;
  if (body && (scale !== 1 || slant))
    start += `${scale.toFixed(6)} 0 ${(scale * slant).toFixed(6)} ${scale.toFixed(6)} 0 0 cm\n`;
  if (body && isThickened) start += `${Math.round(font.unitsPerEm * BOLD_OUTLINE)} w 1 j [] 0 d\n`;
  return { bytes: bytesOf(start + body), bounds, arts };
}

/** The editor writes the same characters again for each preview and save. */
const procedures = new WeakMap<ShapedCharacter, Procedure>();

export class Type3Font {
  readonly ref: PDFRef;
  private readonly characters: ShapedCharacter[] = [];

  constructor(private readonly document: PDFDocument) {
    this.ref = document.context.nextRef();
  }

  get isFull(): boolean {
    return this.characters.length === MAX_CHARACTERS;
  }

  /** Gives the character's code, in hexadecimal. */
  add(character: ShapedCharacter): string {
    return hexCode(this.characters.push(character), 2);
  }

  async write(pacer: Pacer): Promise<void> {
    const { document, characters } = this;
    const { context } = document;
    const names = [PDFName.of('g0')];
    const CharProcs = context.obj({ g0: addStream(context, bytesOf(`${FIRST_CODE_WIDTH} 0 0 0 0 0 d1`)) });
    const XObject: Record<string, PDFRef> = {};
    const ExtGState: Record<string, { ca: number }> = {};
    let FontBBox: Bounds = [0, -250, 1000, 900];
    for (const character of characters) {
      if (!procedures.has(character)) procedures.set(character, procedureOf(character));
      const { bytes, bounds, arts } = procedures.get(character)!;
      const name = PDFName.of(`g${names.length}`);
      names.push(name);
      CharProcs.set(name, addStream(context, bytes));
      FontBBox = union(FontBBox, bounds);
      for (const { image, opacities = [] } of arts) {
        for (const percent of opacities) ExtGState[opacityName(percent)] = { ca: percent / 100 };
        if (!image || XObject[image.name]) continue;
        const ref = await embedPicture(document, { mimeType: 'image/png', bytes: image.bytes }, pacer);
        if (ref) XObject[image.name] = ref;
      }
      if (pacer.due) await pacer.yieldIfDue();
    }
    const texts = characters.map(({ text }) => text);
    context.assign(
      this.ref,
      context.obj({
        Type: 'Font',
        Subtype: 'Type3',
        FontBBox,
        FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
        FirstChar: 0,
        LastChar: characters.length,
        Widths: [FIRST_CODE_WIDTH, ...characters.map(({ width }) => width)],
        Encoding: { Type: 'Encoding', Differences: [0, ...names] },
        CharProcs,
        Resources: { XObject, ExtGState },
        ToUnicode: addToUnicode(context, texts, 2),
      }),
    );
  }
}
