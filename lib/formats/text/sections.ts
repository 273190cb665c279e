import { TEXT_RANGE_BYTES } from '@/constants/text-limits';

import type { TextFile } from './text-file';

/** The lines that start in one range of a file, with their line endings. */
export interface Section {
  /** Of the range, in bytes. */
  offset: number;
  text: string;
}

/** Where the line that runs on from the previous range ends or, in a very long one, its word. */
const endOfFirstLine = (text: string) => text.indexOf('\n') + 1 || text.indexOf(' ') + 1;

/** The offset of the range that a byte is in. */
export const sectionOffset = (byte: number) => Math.max(0, byte - (byte % TEXT_RANGE_BYTES));

/** The sections from the one at `start` on. Each is the same wherever reading began. */
export async function* readSections(file: TextFile, start = 0): AsyncGenerator<Section, void> {
  let offset = sectionOffset(start);
  const readNext = file.readFrom(offset);
  let range = await readNext();
  let text = offset > 0 ? range.text.slice(endOfFirstLine(range.text)) : range.text;
  for (; !range.isLast; offset += TEXT_RANGE_BYTES) {
    range = await readNext();
    const cut = endOfFirstLine(range.text);
    yield { offset, text: text + range.text.slice(0, cut) };
    text = range.text.slice(cut);
  }
  yield { offset, text };
}

/** For Find, which keeps a match's passage without its text. */
export async function* sectionPassages(file: TextFile) {
  for await (const { offset, text } of readSections(file))
    yield [{ text, place: { kind: 'offset', offset } as const, length: text.length }];
}
