import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { bytesOf, slice, type Span, spanAt, spansOf, times, type WordFile } from './word-file';

const PAGE_BYTES = 512;
const DECODED_BYTES_PER_TURN = 64 * 1024;
const IS_ONE_BYTE_TEXT = 0x40000000;
const NO_PROPERTIES = dataViewOf(new Uint8Array());
/** The properties, by their short numbers, that a fast save can attach to a piece and that are read here. */
const SHORT_PROPERTIES: Record<number, number> = {
  5: 0x2461,
  24: 0x2416,
  25: 0x2417,
  65: 0x0800,
  85: 0x0835,
  86: 0x0836,
};

interface Piece {
  start: number;
  end: number;
  offset: number;
  unitBytes: number;
  /** Formatting that a fast save added to the whole piece. */
  changes: DataView;
}

async function readPieces(view: DataView, pacer: Pacer): Promise<Piece[]> {
  const shared: DataView[] = [];
  let at = 0;
  for (; view.getUint8(at) === 1; at += 3 + view.getUint16(at + 1, true)) {
    shared.push(slice(view, at + 3, view.getUint16(at + 1, true)));
  }
  if (view.getUint8(at) !== 2) throw damagedFile();
  const changesOf = (reference: number) => {
    if (reference & 1) return shared[reference >> 1];
    const code = SHORT_PROPERTIES[(reference & 0xff) >> 1];
    return code ? dataViewOf(Uint8Array.of(code, code >> 8, reference >> 8)) : undefined;
  };
  // A file that was saved fast many times has too many pieces to list in one turn.
  const pieces: Piece[] = [];
  await pacer.each(spansOf(slice(view, at + 5, view.getUint32(at + 1, true)), 8), ({ start, end, data }) => {
    const position = data.getUint32(2, true);
    const unitBytes = position & IS_ONE_BYTE_TEXT ? 1 : 2;
    const offset = unitBytes === 1 ? (position - IS_ONE_BYTE_TEXT) >> 1 : position;
    pieces.push({
      start,
      end,
      offset,
      unitBytes,
      changes: changesOf(data.getUint16(6, true)) ?? NO_PROPERTIES,
    });
  });
  return pieces;
}

async function readText(main: Uint8Array, pieces: Piece[], pacer: Pacer): Promise<string> {
  const narrow = new TextDecoder('windows-1252');
  const wide = new TextDecoder('utf-16le', { ignoreBOM: true });
  const parts: string[] = [];
  let reached = 0;
  for (const { start, end, offset, unitBytes } of pieces) {
    const limit = offset + (end - start) * unitBytes;
    const isWhole = start === reached && (start === end || (offset < limit && limit <= main.length));
    if (!isWhole || end > main.length) throw damagedFile();
    reached = end;
    for (let from = offset; from < limit; from += DECODED_BYTES_PER_TURN) {
      const to = Math.min(from + DECODED_BYTES_PER_TURN, limit);
      parts.push((unitBytes === 1 ? narrow : wide).decode(main.subarray(from, to), { stream: to < limit }));
      if (pacer.due) await pacer.yieldIfDue();
    }
  }
  return parts.join('');
}

function runProperties(page: DataView, at: number): DataView {
  return slice(page, at + 1, page.getUint8(at));
}

function paragraphProperties(page: DataView, at: number): DataView {
  const words = page.getUint8(at);
  return words ? slice(page, at + 1, words * 2 - 1) : slice(page, at + 2, page.getUint8(at + 1) * 2);
}

type SpanFinder = (offset: number) => Span | undefined;

/** Formatting is kept in pages of spans of the file. A page is read when the text first reaches it. */
async function propertyFinder(
  file: WordFile,
  kind: 'runPages' | 'paragraphPages',
  pacer: Pacer,
): Promise<SpanFinder> {
  const [entryBytes, read] = kind === 'runPages' ? [1, runProperties] : [13, paragraphProperties];
  // Some writers get the index's own positions wrong, so each page is asked where it ends.
  const index: { page: DataView; count: number; end: number; spans?: Span[] }[] = [];
  await pacer.each(spansOf(file.structure(kind), 4), ({ data }) => {
    const page = slice(file.main, (data.getUint32(0, true) & 0x3fffff) * PAGE_BYTES, PAGE_BYTES);
    const count = page.getUint8(PAGE_BYTES - 1);
    index.push({ page, count, end: page.getInt32(count * 4, true) });
  });

  function readPage({ page, count }: (typeof index)[number]): Span[] {
    const lists = new Map([[0, NO_PROPERTIES]]);
    return times(count, (entry) => {
      const at = page.getUint8((count + 1) * 4 + entry * entryBytes) * 2;
      if (!lists.has(at)) lists.set(at, read(page, at));
      return {
        start: page.getInt32(entry * 4, true),
        end: page.getInt32(entry * 4 + 4, true),
        data: lists.get(at)!,
      };
    });
  }

  return (offset) => {
    const page = spanAt(index, offset);
    return page && spanAt((page.spans ??= readPage(page)), offset);
  };
}

/** The text of all stories, and the property lists that apply at each position of it. */
export class StoredText {
  static async read(file: WordFile, pacer: Pacer): Promise<StoredText> {
    const pieces = await readPieces(file.structure('pieces'), pacer);
    const text = await readText(bytesOf(file.main), pieces, pacer);
    if (text.length < file.story('body').end) throw damagedFile();
    const findRun = await propertyFinder(file, 'runPages', pacer);
    return new StoredText(text, pieces, findRun, await propertyFinder(file, 'paragraphPages', pacer));
  }

  private constructor(
    readonly text: string,
    private readonly pieces: Piece[],
    private readonly findRun: SpanFinder,
    private readonly findParagraph: SpanFinder,
  ) {}

  /** `end` is where this formatting stops. */
  runAt(position: number): { end: number; lists: DataView[] } {
    const piece = spanAt(this.pieces, position)!;
    const offset = piece.offset + (position - piece.start) * piece.unitBytes;
    const span = this.findRun(offset);
    const end = span
      ? Math.min(piece.end, position + Math.ceil((span.end - offset) / piece.unitBytes))
      : piece.end;
    return { end, lists: [span?.data ?? NO_PROPERTIES, piece.changes] };
  }

  /** `position` is that of the paragraph's mark. */
  paragraphAt(position: number): { styleId: number; lists: DataView[] } {
    const piece = spanAt(this.pieces, position)!;
    const data = this.findParagraph(piece.offset + (position - piece.start) * piece.unitBytes)?.data;
    if (!data || data.byteLength < 2) return { styleId: 0, lists: [piece.changes] };
    return { styleId: data.getUint16(0, true), lists: [slice(data, 2), piece.changes] };
  }
}
