// A zlib stream that knows one trick: a pixel repeats. Filtered rows are mostly such runs, and a general
// deflater, which searches for matches at every byte, takes seconds for a screenshot on Hermes.
const ZLIB_HEADER = 0x0178;
/** The only block, with the fixed codes of RFC 1951. */
const FIXED_BLOCK = 0b011;
const END_OF_BLOCK = 256;
const [MIN_MATCH, MAX_MATCH] = [3, 258];
const ADLER_BASE = 65521;

/** Huffman codes are written from their highest bit, and all else from its lowest. */
const reversed = (code: number, size: number) =>
  parseInt([...code.toString(2).padStart(size, '0')].reverse().join(''), 2);

const sizeOf = (symbol: number) => (symbol < 144 ? 8 : symbol < 256 ? 9 : symbol < 280 ? 7 : 8);
const offsetOf = (symbol: number) => (symbol < 144 ? 48 : symbol < 256 ? 256 : symbol < 280 ? -256 : -88);
const SIZES = Array.from({ length: 286 }, (_, symbol) => sizeOf(symbol));
const CODES = SIZES.map((size, symbol) => reversed(symbol + offsetOf(symbol), size));

export class RunDeflater {
  private bytes = new Uint8Array(1 << 16);
  private size = 0;
  private bits = 0;
  private bitCount = 0;
  /** The two sums of the Adler-32 checksum. */
  private low = 1;
  private high = 0;
  private pixel = 0;
  private count = 0;
  private readonly channels: number;
  private readonly distanceCode: number;

  /** A pixel has one or three channels, the first in its lowest byte. */
  constructor(channels: number) {
    this.channels = channels;
    this.distanceCode = reversed(channels - 1, 5);
    this.write(ZLIB_HEADER, 16);
    this.write(FIXED_BLOCK, 3);
  }

  private write(value: number, size: number): void {
    let bits = this.bits | (value << this.bitCount);
    let bitCount = this.bitCount + size;
    for (; bitCount >= 8; bitCount -= 8, bits >>= 8) this.bytes[this.size++] = bits;
    this.bits = bits;
    this.bitCount = bitCount;
  }

  private writeMatch(length: number): void {
    const value = length - MIN_MATCH;
    const extraBits = length === MAX_MATCH ? 0 : Math.max(0, 29 - Math.clz32(value));
    const symbol = length === MAX_MATCH ? 285 : 257 + 4 * extraBits + (value >> extraBits);
    this.write(CODES[symbol]!, SIZES[symbol]!);
    this.write((value & ((1 << extraBits) - 1)) | (this.distanceCode << extraBits), extraBits + 5);
  }

  private writeRun(pixel: number, channels: number, count: number): void {
    let sum = 0;
    let weighted = 0;
    for (let channel = 0, rest = pixel; channel < channels; channel += 1, rest >>= 8) {
      const byte = rest & 0xff;
      this.write(CODES[byte]!, SIZES[byte]!);
      weighted += sum += byte;
    }
    this.high =
      (this.high + count * (channels * (this.low + (sum * (count - 1)) / 2) + weighted)) % ADLER_BASE;
    this.low = (this.low + count * sum) % ADLER_BASE;

    let left = (count - 1) * channels;
    while (left >= MIN_MATCH) {
      const length = Math.min(left, MAX_MATCH);
      this.writeMatch(length);
      left -= length;
    }
    // Only with one channel, since three divides the longest match.
    for (; left > 0; left -= 1) this.write(CODES[pixel]!, SIZES[pixel]!);
  }

  private endRun(): void {
    if (this.count > 0) this.writeRun(this.pixel, this.channels, this.count);
    this.count = 0;
  }

  startRow(filter: number, width: number): void {
    this.endRun();
    const needed = this.size + 2 * width * this.channels + 16;
    if (needed > this.bytes.length) {
      const larger = new Uint8Array(2 * needed);
      larger.set(this.bytes);
      this.bytes = larger;
    }
    this.writeRun(filter, 1, 1);
  }

  add(pixel: number, count: number): void {
    if (pixel !== this.pixel) this.endRun();
    this.pixel = pixel;
    this.count += count;
  }

  finish(): Uint8Array {
    this.endRun();
    this.write(CODES[END_OF_BLOCK]!, SIZES[END_OF_BLOCK]!);
    this.write(0, (8 - this.bitCount) % 8);
    for (const sum of [this.high, this.low]) this.write((sum >> 8) | ((sum & 0xff) << 8), 16);
    return this.bytes.subarray(0, this.size);
  }
}
