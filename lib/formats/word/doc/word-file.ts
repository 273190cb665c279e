import { obsoleteFile } from '@/lib/formats/content';
import { type CompoundFile, isCompoundFile, openCompoundFile } from '@/lib/formats/ole/compound-file';
import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile, protectedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

// The layout of every structure in this folder is that of Microsoft's [MS-DOC].

/** Where the file's header lists each structure of the table stream. */
const STRUCTURES = {
  styles: 1,
  footnoteMarks: 2,
  footnoteTexts: 3,
  sections: 6,
  headers: 11,
  runPages: 12,
  paragraphPages: 13,
  fonts: 15,
  settings: 31,
  pieces: 33,
  bodyAnchors: 40,
  headerAnchors: 41,
  endnoteMarks: 46,
  endnoteTexts: 47,
  drawings: 50,
  bodyBoxes: 56,
  headerBoxes: 58,
  lists: 73,
  listInstances: 74,
};
export type Structure = keyof typeof STRUCTURES;

/** The text of all stories is stored end to end, in this order. */
const STORIES = [
  'body',
  'footnote',
  'header',
  'macro',
  'comment',
  'endnote',
  'bodyBoxes',
  'headerBoxes',
] as const;
const FIRST_1997_VERSION = 0xc0;

export const slice = (view: DataView, start: number, length = view.byteLength - start) =>
  dataViewOf(bytesOf(view).subarray(start, start + length));

export const bytesOf = (view: DataView) => new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

/** Text that is stored as a count and then that many UTF-16 units. */
export const countedText = (view: DataView, at: number) =>
  times(view.getUint16(at, true), (index) =>
    String.fromCharCode(view.getUint16(at + 2 + index * 2, true)),
  ).join('');

/** A stretch of the text, or of the file, and what is recorded about it. */
export interface Span {
  start: number;
  end: number;
  data: DataView;
}

/** The format's usual table: n + 1 positions, then n records. */
export function* spansOf(view: DataView, recordBytes: number): Generator<Span> {
  const count = Math.floor((view.byteLength - 4) / (4 + recordBytes));
  for (let index = 0; index < count; index++) {
    yield {
      start: view.getInt32(index * 4, true),
      end: view.getInt32(index * 4 + 4, true),
      data: slice(view, (count + 1) * 4 + index * recordBytes, recordBytes),
    };
  }
}

/** The first of some ordered spans that ends after `position`. */
export function spanAt<T extends { end: number }>(spans: T[], position: number): T | undefined {
  let [low, high] = [0, spans.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (spans[middle]!.end <= position) low = middle + 1;
    else high = middle;
  }
  return spans[low];
}

export class WordFile {
  private constructor(
    readonly container: CompoundFile,
    readonly main: DataView,
    readonly table: DataView,
    /** Holds pictures, form fields and very long property lists. */
    readonly data: DataView,
  ) {}

  static async open(bytes: Uint8Array, pacer: Pacer): Promise<WordFile> {
    if (!isCompoundFile(bytes)) throw bytes[1] === 0xa5 ? obsoleteFile() : damagedFile();
    const container = openCompoundFile(bytes);
    const stream = async (name: string) =>
      dataViewOf((await container.loadStream(name, pacer)) ?? new Uint8Array());
    if (container.has('EncryptedPackage')) throw protectedFile();
    const main = await stream('WordDocument');
    if (main.getUint16(2, true) < FIRST_1997_VERSION) throw obsoleteFile();
    const flags = main.getUint16(10, true);
    if (flags & 0x100) throw protectedFile();
    return new WordFile(
      container,
      main,
      await stream(flags & 0x200 ? '1Table' : '0Table'),
      await stream('Data'),
    );
  }

  offsetOf(name: Structure): number {
    return this.main.getUint32(154 + STRUCTURES[name] * 8, true);
  }

  /** Empty if the document has none. */
  structure(name: Structure): DataView {
    return slice(this.table, this.offsetOf(name), this.main.getUint32(158 + STRUCTURES[name] * 8, true));
  }

  spans(name: Structure, recordBytes: number): Span[] {
    return [...spansOf(this.structure(name), recordBytes)];
  }

  story(name: (typeof STORIES)[number]): { start: number; end: number } {
    const lengths = times(STORIES.indexOf(name) + 1, (index) => this.main.getUint32(76 + index * 4, true));
    const end = lengths.reduce((sum, length) => sum + length);
    return { start: end - lengths.pop()!, end };
  }
}
