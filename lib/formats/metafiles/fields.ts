import type { Box, Color, Matrix } from '@/lib/formats/vector/model';
import type { Point } from '@/lib/formats/vector/path';
import { dataViewOf } from '@/lib/utils/bytes';
import { colorFrom } from '@/lib/utils/color';

export const boxBetween = (from: Point, to: Point): Box => ({
  x: from[0],
  y: from[1],
  width: to[0] - from[0],
  height: to[1] - from[1],
});

/** Reads the fields of one record after another. A field past the record's end is zero. */
export class Fields {
  private start = 0;
  private at = 0;
  private end = 0;
  private readonly file: Uint8Array;
  private readonly view: DataView;

  constructor(file: Uint8Array) {
    this.file = file;
    this.view = dataViewOf(file);
  }

  open(start: number, length: number): this {
    this.start = this.at = start;
    this.end = Math.min(start + length, this.file.length);
    return this;
  }

  get left(): number {
    return Math.max(0, this.end - this.at);
  }

  /** `offset` counts from the start of the record. */
  seek(offset: number): this {
    this.at = this.start + offset;
    return this;
  }

  skip(count: number): this {
    this.at += count;
    return this;
  }

  uint8(): number {
    return ++this.at <= this.end ? this.file[this.at - 1]! : 0;
  }

  int16(): number {
    return (this.at += 2) <= this.end ? this.view.getInt16(this.at - 2, true) : 0;
  }

  uint16(): number {
    return this.int16() & 0xffff;
  }

  int32(): number {
    return (this.at += 4) <= this.end ? this.view.getInt32(this.at - 4, true) : 0;
  }

  uint32(): number {
    return this.int32() >>> 0;
  }

  float32(): number {
    const value = (this.at += 4) <= this.end ? this.view.getFloat32(this.at - 4, true) : 0;
    return Number.isFinite(value) ? value : 0;
  }

  color(): Color {
    const value = this.int32();
    return colorFrom([value & 255, (value >> 8) & 255, (value >> 16) & 255]);
  }

  point16(): Point {
    return [this.int16(), this.int16()];
  }

  point32(): Point {
    return [this.int32(), this.int32()];
  }

  /** Left, top, right and bottom. */
  box32(): Box {
    return boxBetween(this.point32(), this.point32());
  }

  matrix(): Matrix {
    return [this.float32(), this.float32(), this.float32(), this.float32(), this.float32(), this.float32()];
  }

  bytes(count = this.left): Uint8Array {
    return this.file.subarray(this.at, Math.min((this.at += count), this.end));
  }

  /** Reads `count` entries, or as many as the record holds. */
  list<Entry>(count: number, entryBytes: number, read: () => Entry): Entry[] {
    const entries: Entry[] = [];
    for (let left = Math.min(count, Math.floor(this.left / entryBytes)); left > 0; left--)
      entries.push(read());
    return entries;
  }
}
