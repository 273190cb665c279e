import type { PDFRawStream } from 'pdf-lib';

import type { Pacer } from '@/lib/utils/pacer';

import { key, numberAt } from '../file/objects';
import { ciphertextOf, outerFilterOf } from '../file/streams';
import { isSpace, textOf } from '../file/syntax';
import { isJpegIntact } from './jpeg-check';
import { hasZeroRun, zeroRunsIn, type ZeroRun } from './zero-runs';
import { verifyZlib } from './zlib-check';

const SECTOR_BYTES = 512;
/** The data next to a zeroed block may begin or end with a zero or two of its own. */
const EDGE_BYTES = 2;
/**
 * Scans and masks can hold honest zeros on every page, and decoding them all would take minutes on a phone.
 * After this many decoded bytes of one file, only runs that are shaped like disk blocks are verified.
 */
const DECODING_BUDGET_BYTES = 32 * 2 ** 20;
const JPEG_COST_PER_BYTE = 16;
const BINARY_STREAM_KEYS = ['Width', 'Length1', 'N', 'FunctionType', 'ShadingType', 'Params'].map(key);
const UNCHECKED_CODECS = ['JPXDecode', 'JBIG2Decode', 'CCITTFaxDecode'];

const isWholeSectors = (bytes: number) => bytes % SECTOR_BYTES <= EDGE_BYTES;

export function startsAsText(bytes: Uint8Array): boolean {
  const sample = bytes.subarray(0, 32);
  return sample.filter((byte) => byte > 0x7e || (byte < 0x20 && !isSpace(byte))).length <= sample.length / 5;
}

function isUnfilteredIntact({ dict, contents }: PDFRawStream, runs: ZeroRun[]): boolean {
  const [{ start, end }] = runs as [ZeroRun];
  const isText = !BINARY_STREAM_KEYS.some((name) => dict.has(name)) && startsAsText(contents);
  const hasInlineImage = () => /\bBI\b/.test(textOf(contents, 0, start));
  if (isText && startsAsText(contents.subarray(end)) && !hasInlineImage()) return false;
  // Raw pixels and fonts may hold any bytes. Only a lone run of whole sectors, and not of whole rows, is suspect.
  const length = end - start;
  const isWholeRows = length % (numberAt(dict, 'Width') ?? Infinity) === 0;
  return runs.length > 1 || length === contents.length || !isWholeSectors(length) || isWholeRows;
}

/** Tells the zeros that damage left in a file's streams from those that belong there. */
export class StreamChecker {
  private budget = DECODING_BUDGET_BYTES;

  constructor(private readonly pacer: Pacer) {}

  /** A quick test. If it is false, the stream is intact. */
  isSuspect(stream: PDFRawStream): boolean {
    return hasZeroRun(ciphertextOf(stream) ?? stream.contents);
  }

  /** For a suspect stream. */
  async isIntact(stream: PDFRawStream): Promise<boolean> {
    if (ciphertextOf(stream)) return false;
    const { contents } = stream;
    const runs = zeroRunsIn(contents);
    const long = runs.filter(({ start, end }) => end - start >= SECTOR_BYTES);
    const filter = outerFilterOf(stream);
    if (filter === '' || filter === 'Crypt') return isUnfilteredIntact(stream, runs);
    if (UNCHECKED_CODECS.includes(filter)) return long.every(({ end }) => end === contents.length);
    // The text encodings, LZW and run lengths never give a run of zeros.
    if (filter !== 'FlateDecode' && filter !== 'DCTDecode') return false;

    const offset = contents.byteOffset;
    const isBlockShaped = ({ start, end }: ZeroRun) =>
      [end - start, offset + end, offset + start + EDGE_BYTES].some(isWholeSectors);
    if (this.budget <= 0 && !long.some(isBlockShaped)) return true;
    if (filter === 'DCTDecode') {
      // Zeros early in a photo are in its metadata, and cost no decoding.
      if (runs.at(-1)!.end > contents.length / 4) this.budget -= JPEG_COST_PER_BYTE * contents.length;
      return isJpegIntact(contents, this.pacer);
    }
    const { isIntact, inflatedBytes } = await verifyZlib(contents, this.pacer);
    this.budget -= inflatedBytes;
    return isIntact;
  }
}
