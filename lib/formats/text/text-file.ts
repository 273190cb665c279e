import { TEXT_RANGE_BYTES, TEXT_SAMPLE_BYTES } from '@/constants/text-limits';
import type { ByteSource } from '@/lib/files/file-system';
import { CannotOpenError } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { rangeDecoder } from './decoder';
import { detectEncoding, loadDetectorFor } from './detect-encoding';
import type { Encoding } from './encodings';

const ESCAPE = 0x1b;
const DOLLAR = 0x24;
/** No character is longer, and none in UTF-16 or UTF-32 is cut at a multiple of it. */
const UNIT_BYTES = 4;

/** How much plain text before the first telling byte goes into the detector's sample. */
const LEAD_IN_BYTES = 256;

/** Plain ASCII reads the same in every encoding, so it says nothing about which one a file has. */
function firstTellingByte(bytes: Uint8Array): number | null {
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index]!;
    // This escape begins ISO-2022-JP. Others are a log's colours.
    if (byte > 0x7f || byte === 0 || (byte === ESCAPE && bytes[index + 1] === DOLLAR)) return index;
  }
  return null;
}

const aligned = (offset: number) => Math.max(0, offset - (offset % UNIT_BYTES));

/** A text file of any size, read in ranges. */
export class TextFile {
  private readonly source: ByteSource;
  private readonly pacer: Pacer | undefined;
  /** Null while all that was read is plain ASCII: a log's first accent may come megabytes in. */
  private settled: Encoding | null;

  /** Without `encoding`, it is detected. Work in the background gives its `pacer`. */
  constructor(source: ByteSource, encoding: Encoding | null = null, pacer?: Pacer) {
    this.pacer = pacer;
    this.source = source;
    this.settled = encoding;
  }

  get encoding(): Encoding {
    return this.settled ?? 'utf-8';
  }

  get sizeBytes(): number {
    return this.source.sizeBytes;
  }

  /**
   * Reads on from `start`, which may be inside a line. Each call of the result gives the next range, with "\n"
   * for every line ending. Calls must not overlap.
   */
  readFrom(start: number): () => Promise<{ text: string; isLast: boolean }> {
    let offset = aligned(start);
    let needsLeadIn = offset > 0;
    let followsReturn = false;
    let { encoding } = this;
    let decode = rangeDecoder(encoding);

    return async () => {
      // The start of the file decides first, because a byte-order mark is there.
      if (needsLeadIn && !this.settled) await this.readRange(0);
      const bytes = await this.readRange(offset);
      if (encoding !== this.encoding) decode = rangeDecoder((encoding = this.encoding));
      // The range may start inside a character, or between a CR and its LF.
      if (needsLeadIn)
        followsReturn = decode(await this.source.read(offset - UNIT_BYTES, UNIT_BYTES), false).endsWith('\r');
      needsLeadIn = false;
      offset += bytes.length;
      const isLast = bytes.length < TEXT_RANGE_BYTES;

      const decoded = decode(bytes, isLast);
      const text = (followsReturn && decoded[0] === '\n' ? decoded.slice(1) : decoded).replace(
        /\r\n?/g,
        '\n',
      );
      followsReturn = decoded.endsWith('\r');
      return { text, isLast };
    };
  }

  private async readRange(offset: number): Promise<Uint8Array> {
    const bytes = await this.source.read(offset, TEXT_RANGE_BYTES);
    const telling = this.settled ? null : firstTellingByte(bytes);
    if (telling === null) return bytes;
    const sample = await this.source.read(aligned(offset + telling - LEAD_IN_BYTES), TEXT_SAMPLE_BYTES + 1);
    if (this.pacer) await loadDetectorFor(sample, this.pacer);
    const detected = detectEncoding(sample);
    if (!detected && offset === 0 && sample.includes(0) && sample.some((byte) => byte > 0x7f)) {
      throw new CannotOpenError(
        'It is not text. It may be damaged, or another kind of file under this name.',
      );
    }
    this.settled = detected ?? 'utf-8';
    return bytes;
  }
}
