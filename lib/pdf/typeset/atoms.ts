import type { Figure, Paragraph, Run, TextStyle } from '@/lib/formats/word/model';

import { drawnForm, type ShippedFont } from '../fonts/shipped-font';
import type { Setting } from './strip';

const SCRIPT_SCALE = 0.65;
/** A word with the hyphens that end it, a run of spaces, a tab or a line feed. */
const ATOMS = /[^ \t\n\-–—]+[-–—]*|[-–—]+(?:\d[^ \t\n]*)?| +|[\t\n]/g;

/** Ordinary letters and digits in a style, as equations store them. */
const MATH_LETTERS = /\ud835[\udc00-\udfff]/g;

/** The least piece of a paragraph: no line ends inside one, unless it is longer than a line. */
export interface Atom {
  kind: 'word' | 'space' | 'tab' | 'line-feed' | 'figure';
  text: string;
  width: number;
  /** The word goes on in the next atom, in another style. */
  continues: boolean;
  style: TextStyle;
  font: ShippedFont;
  size: number;
  figure?: Figure;
}

const KINDS: Record<string, Atom['kind'] | undefined> = { ' ': 'space', '\t': 'tab', '\n': 'line-feed' };

const FIGURE_STYLE = { sizePt: 1 } as TextStyle;

/** Bullets all mean the same, so one that the font lacks is not worth refusing a document for. */
function markerRun(marker: Run, { faces }: Setting): Run {
  const isRareBullet =
    !/[\p{L}\p{N}]/u.test(marker.text) && !faces.fontFor(marker.style).canDraw(marker.text);
  return { ...marker, text: `${isRareBullet ? '•' : marker.text}\t` };
}

/** Throws the error that names a character which can't be drawn. */
export function atomsOf({ marker, inlines }: Paragraph, setting: Setting): Atom[] {
  const atoms: Atom[] = [];
  for (const inline of marker ? [markerRun(marker, setting), ...inlines] : inlines) {
    if (inline.kind === 'figure') {
      const width = Math.min(inline.widthPt, setting.width);
      const size = (inline.heightPt * width) / inline.widthPt;
      const font = setting.faces.fontFor({});
      setting.pictures.add(inline.load);
      atoms.push({
        kind: 'figure',
        text: '',
        width,
        continues: false,
        style: FIGURE_STYLE,
        font,
        size,
        figure: inline,
      });
      continue;
    }
    const { style, field } = inline;
    const font = setting.faces.fontFor(style);
    const size = style.sizePt * (style.script ? SCRIPT_SCALE : 1);
    const shown =
      field && setting.numbers
        ? `${setting.numbers[field]}`
        : drawnForm(inline.text.replace(MATH_LETTERS, (letter) => letter.normalize('NFKC')));
    const texts = shown.match(ATOMS) ?? [];
    const last = atoms[atoms.length - 1];
    if (last?.kind === 'word' && texts[0] && !KINDS[texts[0][0]!]) last.continues = true;
    for (const text of texts) {
      const kind = KINDS[text[0]!] ?? 'word';
      const width = kind === 'word' || kind === 'space' ? font.widthOf(text, size) : 0;
      atoms.push({ kind, text, width, continues: false, style, font, size });
    }
  }
  return atoms;
}

/** Cuts a word into pieces of which the first fits `room` and the others `width`, with a letter at least in each. */
export function cutWord(atom: Atom, room: number, width: number): Atom[] {
  const pieces = [{ ...atom, text: '', width: 0, continues: false }];
  for (const letter of atom.text) {
    const letterWidth = atom.font.widthOf(letter, atom.size);
    const piece = pieces[pieces.length - 1]!;
    if (piece.text && piece.width + letterWidth > (pieces.length === 1 ? room : width)) {
      pieces.push({ ...piece, text: letter, width: letterWidth });
    } else {
      piece.text += letter;
      piece.width += letterWidth;
    }
  }
  return pieces;
}
