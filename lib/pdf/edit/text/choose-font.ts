import type { StandardFonts } from 'pdf-lib';

import type { FontSource } from '../../fonts/font-source';
import type { ShapedCharacter } from '../../fonts/shaping-font';
import { ShippedFont } from '../../fonts/shipped-font';
import { startsRightToLeft } from '../../text/first-letter';
import { TextInventory, TextLayout } from '../../text/text-layout';
import { inVisualOrder, spanOf } from '../../text/visual-order';
import type { TextStyle } from '../edit-op';
import { standardFont, winAnsiEncoding } from '../font/characters';
import { PageFont, type Code } from '../font/page-font';
import { isSameFace, standardFaceOf, type FontVariant } from '../font/variant';
import { needsShaping } from './drawn-glyphs';
import { isSlanted, placementOf, type Run } from './run';

/** A font of the page, one that every reader has, one of the app's, or a character shaped in the phone's. */
export type Face = PageFont | StandardFonts | ShippedFont | ShapedCharacter;

/** A character in a face. A substitute's code has no bytes until the font is added to the file. */
export interface Letter {
  face: Face;
  code: Code;
}

export interface Lettering {
  /** From left to right. Undefined for a space that has to be a bare gap. */
  letters: (Letter | undefined)[];
  keepsFont: boolean;
  /** Whether bold and italic are made by outlining and leaning the glyphs. */
  isThickened: boolean;
  isSlanted: boolean;
}

type ShownCodes = Map<PageFont, Map<string, Code>>;

/** The glyphs that these runs show, which their fonts are sure to have. */
function shownCodes(runs: Run[]): ShownCodes {
  const fonts: ShownCodes = new Map();
  for (const { cells, shown } of runs) {
    if (shown.problem) continue;
    for (let at = 0; at < cells.length; at += 1) {
      const { glyphs, text } = cells[at]!;
      if (glyphs.length === 0) continue;
      const { font, glyph } = glyphs[0]!;
      if (!fonts.has(font)) fonts.set(font, new Map());
      if (glyphs.length === 1 && glyph.code.text === text && !glyph.hasActualText)
        fonts.get(font)!.set(text, glyph.code);
    }
  }
  return fonts;
}

const codesOfPages = new WeakMap<Run[], ShownCodes>();

/** Draws with the page's own fonts, the run's first, if they have every character but the space. */
function fromPage(text: string, run: Run, page: Run[], accepts: (font: PageFont) => boolean) {
  if (needsShaping(text)) return null;
  if (!codesOfPages.has(page)) codesOfPages.set(page, shownCodes(page));
  const fonts = [...shownCodes([run]), ...codesOfPages.get(page)!].filter(([font]) => accepts(font));
  const letters = new Map<string, Letter>();
  for (const character of new Set(text)) {
    const [face, codes] =
      fonts.find(([, shown]) => shown.has(character)) ??
      (character === ' ' ? undefined : fonts.find(([font]) => font.codeFor(character))) ??
      [];
    if (face) letters.set(character, { face, code: codes?.get(character) ?? face.codeFor(character)! });
    else if (character !== ' ') return null;
  }
  return Array.from(text, (character) => letters.get(character));
}

async function substitute(text: string, variant: FontVariant, fonts: FontSource): Promise<Letter[]> {
  const letter = (face: Face, character: string, width: number) => ({
    face,
    code: { bytes: '', text: character, width },
  });
  const isStandard = [...text].every(
    (character) => winAnsiEncoding().includes(character) && !/\p{C}/u.test(character),
  );
  // The app's font is a sans serif, so other shapes use it only for letters that the standard fonts lack.
  if (isStandard && variant.shape !== 'sans') {
    const name = standardFaceOf(variant);
    return Array.from(text, (one) => letter(name, one, standardFont(name).widthOfTextAtSize(one, 1)));
  }
  const layout = await TextLayout.load(new TextInventory().add(text, variant), fonts);
  const atoms = layout.atomsOf([{ text, font: layout.fontFor(variant), size: 1 }], startsRightToLeft(text));
  return inVisualOrder(atoms)
    .map(spanOf)
    .flatMap(({ text: word, font, shaped }) =>
      shaped
        ? shaped.map((one) => letter(one, one.text, one.width / 1000))
        : Array.from(word, (one) => letter(font, one, font.widthOf(one, 1))),
    );
}

/** The run's synthetic bold and italic, as far as the new style keeps them. */
function effectsOf(run: Run, { bold, italic }: TextStyle) {
  return {
    isThickened: bold && run.isThickened,
    isSlanted: italic && isSlanted(placementOf(run.anchor.glyph.show)),
  };
}

/**
 * The best way to draw `text` in a run: the typeface's own face from the page, then the run's font
 * thickened or leaned, as word processors do, and last a substitute.
 */
export async function letteringFor(
  text: string,
  style: TextStyle,
  run: Run,
  page: Run[],
  fonts: FontSource,
): Promise<Lettering> {
  const own = run.font.variant;
  const effects = effectsOf(run, style);
  const wanted = {
    ...own,
    bold: style.bold === run.shown.bold ? own.bold : style.bold,
    italic: style.italic === run.shown.italic ? own.italic : style.italic,
  };
  const isOwnFace = (font: PageFont) =>
    font === run.font || (isSameFace(font.variant, own) && font.em === run.font.em);
  const keepsFace = wanted.bold === own.bold && wanted.italic === own.italic;

  const exact = fromPage(
    text,
    run,
    page,
    keepsFace ? isOwnFace : (font) => isSameFace(font.variant, wanted) && font.em === run.font.em,
  );
  if (exact) return { ...effects, letters: exact, keepsFont: true };

  const onlyAdds = !keepsFace && (wanted.bold || !own.bold) && (wanted.italic || !own.italic);
  const imitated = onlyAdds && run.font.isEmbedded && fromPage(text, run, page, isOwnFace);
  if (imitated) {
    const isThickened = effects.isThickened || wanted.bold !== own.bold;
    return {
      letters: imitated,
      keepsFont: true,
      isThickened,
      isSlanted: effects.isSlanted || wanted.italic !== own.italic,
    };
  }
  return { ...effects, letters: await substitute(text, wanted, fonts), keepsFont: false };
}

export const isSubstitute = (face: Face) => !(face instanceof PageFont);

export const isShaped = (face: Face) =>
  isSubstitute(face) && typeof face !== 'string' && !(face instanceof ShippedFont);
