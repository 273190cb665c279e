import Papa from 'papaparse';

/** Parsing this much takes a few milliseconds on a phone. */
const WINDOW_CHARACTERS = 4096;
const LEAST_WINDOW_CHARACTERS = 256;
/** Twice Excel's longest cell. A quotation mark that stays open for longer is only a character. */
const LONGEST_QUOTED = 65_536;

/** Splits delimited text that arrives in pieces, with "\n" for each line ending. */
export class DelimitedRows {
  private text = '';
  private at = 0;
  private isComplete = false;
  private window = WINDOW_CHARACTERS;
  private fieldCount = 0;
  private readonly delimiter: string;

  constructor(delimiter: string) {
    this.delimiter = delimiter;
  }

  write(piece: string, isLast: boolean): void {
    // Files that were joined have a byte-order mark at each start.
    this.text = this.text.slice(this.at) + piece.replace(/\ufeff/g, '');
    if (isLast && !this.text.endsWith('\n')) this.text += '\n';
    this.at = 0;
    this.isComplete = isLast;
  }

  /** The next few whole rows, or null when what was written has no more. */
  next(): string[][] | null {
    const { text, at, delimiter } = this;
    const lineEnd = text.indexOf('\n', at);
    if (lineEnd < 0) return null;
    const end = Math.max(lineEnd, text.lastIndexOf('\n', at + this.window));
    const { rows, length, stop } = this.parse(text.slice(at, end + 1));
    if (rows.length > 0) {
      this.at += length;
      this.window = Math.min(this.window * 2, WINDOW_CHARACTERS);
      return rows;
    }
    if (stop === 'open-quote' && end - at < LONGEST_QUOTED) {
      const hasLaterLine = text.includes('\n', end + 1);
      if (hasLaterLine) this.window *= 2;
      if (hasLaterLine || !this.isComplete) return hasLaterLine ? [] : null;
    }
    // Exports often leave quotation marks unescaped. Such a line must not swallow the ones after it.
    this.at = lineEnd + 1;
    this.window = LEAST_WINDOW_CHARACTERS;
    return [text.slice(at, lineEnd).split(delimiter)];
  }

  /** The rows of whole lines, up to the first that a quotation mark spoils. */
  private parse(lines: string) {
    const rows: string[][] = [];
    let length = 0;
    let stop: 'open-quote' | 'stray-quote' | undefined;
    Papa.parse<string[]>(lines, {
      delimiter: this.delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        if (meta.cursor === length) return;
        if (errors.length > 0) {
          const isOpen = errors.some(({ code }) => code === 'MissingQuotes');
          const isSpoiled = isOpen || data.length < this.fieldCount || data.join().includes('\n');
          if (isSpoiled) {
            stop = isOpen && errors.length === 1 ? 'open-quote' : 'stray-quote';
            return parser.abort();
          }
        }
        rows.push(data);
        this.fieldCount = data.length;
        length = meta.cursor;
      },
    });
    return { rows, length, stop };
  }
}
