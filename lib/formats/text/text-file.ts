import { TextDecoder } from '@exodus/bytes/encoding.js';

import { TEXT_RANGE_BYTES } from '@/constants/text-limits';
import type { ByteSource } from '@/lib/files/file-system';

import { detectEncoding } from './detect-encoding';
import type { Encoding } from './encodings';

const ESCAPE = 0x1b;

/** How much plain text before the first telling byte goes into the detector's sample. */
const LEAD_IN_BYTES = 256;

/** Plain ASCII reads the same in every encoding, so it says nothing about which one a file has. */
function firstTellingByte(bytes: Uint8Array): number | null {
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index]!;
    if (byte > 0x7f || byte === 0 || byte === ESCAPE) return index;
  }
  return null;
}

/** UTF-16 has no character at an odd offset. */
const evenOffset = (offset: number) => Math.max(0, offset - (offset % 2));

/** A text file of any size, read in ranges. */
export class TextFile {
  private readonly source: ByteSource;
  /** Null while all that was read is plain ASCII: a log's first accent may come megabytes in. */
  private settled: Encoding | null;

  /** Without `encoding`, it is detected. */
  constructor(source: ByteSource, encoding: Encoding | null = null) {
    this.source = source;
    this.settled = encoding;
  }

  get encoding(): Encoding {
    return this.settled ?? 'utf-8';
  }

  /**
   * Reads on from the first line that starts at or after `start`. Each call of the result gives the next
   * piece, with "\n" for every line ending. Calls must not overlap.
   */
  readFrom(start: number): () => Promise<{ text: string; isLast: boolean }> {
    // If a line starts exactly there, the line ending before it shows that.
    let offset = evenOffset(start - 2);
    let isInsideLine = offset > 0;
    let followsReturn = false;
    let decoder = new TextDecoder(this.encoding);

    return async () => {
      // The start of the file decides first, because a byte-order mark is there.
      if (isInsideLine && !this.settled) await this.readRange(0);
      const bytes = await this.readRange(offset);
      offset += bytes.length;
      const isLast = bytes.length < TEXT_RANGE_BYTES;

      if (decoder.encoding !== this.encoding) decoder = new TextDecoder(this.encoding);
      const decoded = decoder.decode(bytes, { stream: !isLast });
      let text = (followsReturn && decoded[0] === '\n' ? decoded.slice(1) : decoded).replace(/\r\n?/g, '\n');
      followsReturn = decoded.endsWith('\r');

      if (isInsideLine) text = text.slice(text.indexOf('\n') + 1);
      isInsideLine = false;
      return { text, isLast };
    };
  }

  private async readRange(offset: number): Promise<Uint8Array> {
    const bytes = await this.source.read(offset, TEXT_RANGE_BYTES);
    const telling = this.settled ? null : firstTellingByte(bytes);
    if (telling !== null) {
      const sample = await this.source.read(
        evenOffset(offset + telling - LEAD_IN_BYTES),
        TEXT_RANGE_BYTES + 1,
      );
      this.settled = detectEncoding(sample, TEXT_RANGE_BYTES);
    }
    return bytes;
  }
}
