import type { Pacer } from '@/lib/utils/pacer';

import { firstAtLeast } from '../sorted';

const SIZES_PER_CLOCK_CHECK = 64;

/** The first and the last of a run of rows or columns. */
export type Span = readonly [first: number, last: number];

/** Where each row, or each column, lies. A hidden one has no size. */
export class Axis {
  readonly count: number;
  private readonly starts: Float64Array;

  private constructor(starts: Float64Array) {
    this.count = starts.length - 1;
    this.starts = starts;
  }

  static async measure(count: number, sizeOf: (index: number) => number, pacer: Pacer): Promise<Axis> {
    const starts = new Float64Array(count + 1);
    for (let index = 0; index < count; index++) {
      starts[index + 1] = starts[index]! + Math.round(sizeOf(index));
      if (index % SIZES_PER_CLOCK_CHECK === 0 && pacer.due) await pacer.yieldIfDue();
    }
    return new Axis(starts);
  }

  /** The same, with other sizes for the first few. */
  withFirstSizes(sizes: readonly number[]): Axis {
    const starts = new Float64Array(this.starts.length);
    for (let index = 0; index < this.count; index++)
      starts[index + 1] = starts[index]! + (sizes[index] ?? this.size(index));
    return new Axis(starts);
  }

  get length(): number {
    return this.start(this.count);
  }

  start(index: number): number {
    return this.starts[Math.min(index, this.count)]!;
  }

  size(first: number, last = first): number {
    return this.start(last + 1) - this.start(first);
  }

  /** The position of an index that has a fraction. */
  at(index: number): number {
    const whole = Math.floor(index);
    return this.start(whole) + (index - whole) * this.size(whole);
  }

  /** The index, with its fraction, at a position. */
  indexAt(position: number): number {
    const [index] = this.between(position, position);
    return index + Math.max(0, position - this.start(index)) / (this.size(index) || Infinity);
  }

  /** What lies between two positions. */
  between(from: number, to: number): Span {
    const first = Math.max(0, firstAtLeast(this.starts, Math.floor(from) + 0.5) - 1);
    return [first, Math.min(this.count, firstAtLeast(this.starts, to)) - 1];
  }

  /** The indices in a span, without the hidden ones. */
  shown([first, last]: Span): number[] {
    const indices: number[] = [];
    for (let index = first; index <= last; index++) {
      // A filter can hide most of a million rows, so runs of them are jumped.
      if (this.size(index) === 0) index = firstAtLeast(this.starts, this.start(index) + 0.5) - 1;
      if (index <= last && index < this.count) indices.push(index);
    }
    return indices;
  }
}
