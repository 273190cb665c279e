import { COMBINING_FORMS } from '../font/characters';
import { median, type Cell, type PlacedGlyph } from './run';

// Fractions of the font size.
const MIN_WORD_GAP = 0.15;
const MAX_UNSTATED_TRACKING = 0.1;
const MIN_TRACKING = 0.004;

const STARTS_WITH_MARK = /^[\u0300-\u036f]/;

const endOf = ({ start, width }: PlacedGlyph) => start + width;

/** `stated` is the letter spacing that the file sets, which some writers use for the gaps between words too. */
export function trackingOf(glyphs: PlacedGlyph[], size: number, stated: number): number {
  const usual = median(glyphs.slice(1).map((next, index) => next.start - endOf(glyphs[index]!))) ?? 0;
  // Where spaces are drawn, even wide gaps between all letters are not spaces.
  const hasSpaces = glyphs.some(({ glyph }) => glyph.text === ' ');
  const most = hasSpaces
    ? size
    : Math.max(MAX_UNSTATED_TRACKING * size, glyphs.length > 3 ? stated * 1.01 : 0);
  const isTracked =
    usual <= most && usual > -MAX_UNSTATED_TRACKING * size && Math.abs(usual) > MIN_TRACKING * size;
  return isTracked && glyphs.length > 2 ? usual : 0;
}

/** TeX draws an accent, steps back, and draws the letter beneath it. Null for any other pair. */
function accented(cell: Cell, next: PlacedGlyph, text: string): string | null {
  const previous = cell.glyphs.at(-1)!;
  if (next.start > previous.start + previous.width / 2) return null;
  const [letter, accent] = COMBINING_FORMS.has(cell.text) ? [text, cell.text] : [cell.text, text];
  const mark = COMBINING_FORMS.get(accent);
  return mark ? (letter.replace('ı', 'i') + mark).normalize('NFC') : null;
}

export function cellsOf(glyphs: PlacedGlyph[], size: number, tracking: number): Cell[] {
  const cells: Cell[] = [];
  let end = 0;
  for (const placed of glyphs) {
    const text = placed.glyph.text ?? '\ufffd';
    const cell = cells.at(-1);
    const joinedText = !cell
      ? null
      : text === '' || STARTS_WITH_MARK.test(text)
        ? (cell.text + text).normalize('NFC')
        : accented(cell, placed, text);
    if (cell && joinedText !== null) {
      cell.text = joinedText;
      cell.glyphs.push(placed);
      end = Math.max(end, endOf(placed));
      continue;
    }
    if (cell && cell.text !== ' ' && text !== ' ' && placed.start - end - tracking > MIN_WORD_GAP * size) {
      cells.push({ text: ' ', glyphs: [], start: end + tracking, advance: 0 });
    }
    cells.push({ text, glyphs: [placed], start: placed.start, advance: 0 });
    end = endOf(placed);
  }
  cells.forEach((cell, index) => (cell.advance = (cells[index + 1]?.start ?? end + tracking) - cell.start));
  return cells;
}
