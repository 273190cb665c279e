import type { StandardFonts } from 'pdf-lib';

import { faceOf, undrawable, type FontSource, type ShippedFont } from '../../fonts/shipped-font';
import type { TextStyle } from '../edit-op';
import { standardFont, winAnsiEncoding } from '../font/characters';
import { isSameFace, standardFaceOf } from '../font/look';
import { PageFont, type Code } from '../font/page-font';

import { isSlanted, settingOf, type Run } from './run';

/** A font of the page, one that every reader has, or one of the app's. */
export type Face = PageFont | StandardFonts | ShippedFont;

/** A character in a face. A substitute's code has no bytes until the font is added to the file. */
export interface Letter {
  face: Face;
  code: Code;
}

export interface Lettering {
  /** Undefined for a space that has to be a bare gap. */
  letterFor(character: string): Letter | undefined;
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
  return (character: string) => letters.get(character);
}

async function substitute(text: string, look: PageFont['look'], fonts: FontSource) {
  const name = standardFaceOf(look);
  const isStandard = [...text].every(
    (character) => winAnsiEncoding().includes(character) && !/\p{C}/u.test(character),
  );
  // The app's font is a sans serif, so other shapes use it only for letters that the standard fonts lack.
  const shipped = look.shape === 'sans' || !isStandard ? await fonts(faceOf(look)) : null;
  return (character: string): Letter => {
    if (shipped && !shipped.canDraw(character)) throw undrawable(character);
    const width = shipped
      ? shipped.widthOf(character, 1)
      : standardFont(name).widthOfTextAtSize(character, 1);
    return { face: shipped ?? name, code: { bytes: '', text: character, width } };
  };
}

/** What stays of the way the run was made bold or italic. */
function effectsOf(run: Run, { bold, italic }: TextStyle) {
  return {
    isThickened: bold && run.isThickened,
    isSlanted: italic && isSlanted(settingOf(run.anchor.glyph.show)),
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
  const own = run.font.look;
  const effects = effectsOf(run, style);
  const wanted = {
    ...own,
    bold: style.bold === run.shown.bold ? own.bold : style.bold,
    italic: style.italic === run.shown.italic ? own.italic : style.italic,
  };
  const isOwnFace = (font: PageFont) =>
    font === run.font || (isSameFace(font.look, own) && font.em === run.font.em);
  const keepsFace = wanted.bold === own.bold && wanted.italic === own.italic;

  const exact = fromPage(
    text,
    run,
    page,
    keepsFace ? isOwnFace : (font) => isSameFace(font.look, wanted) && font.em === run.font.em,
  );
  if (exact) return { ...effects, letterFor: exact, keepsFont: true };

  const onlyAdds = !keepsFace && (wanted.bold || !own.bold) && (wanted.italic || !own.italic);
  const imitated = onlyAdds && run.font.isEmbedded && fromPage(text, run, page, isOwnFace);
  if (imitated) {
    const isThickened = effects.isThickened || wanted.bold !== own.bold;
    return {
      letterFor: imitated,
      keepsFont: true,
      isThickened,
      isSlanted: effects.isSlanted || wanted.italic !== own.italic,
    };
  }
  return { ...effects, letterFor: await substitute(text, wanted, fonts), keepsFont: false };
}

export const isSubstitute = (face: Face) => !(face instanceof PageFont);
