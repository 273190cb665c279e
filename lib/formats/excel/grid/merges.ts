import type { CellRange } from '../model';
import type { Span } from './axis';

const ROWS_PER_BAND = 16;

/** Finds merged cells by row. */
export class Merges {
  private readonly byBand: CellRange[][] = [];

  /** Its rows past `rowCount` are not drawn. */
  add(merge: CellRange, rowCount: number): void {
    const lastBand = Math.min(merge.bottom, rowCount) / ROWS_PER_BAND;
    for (let band = Math.floor(merge.top / ROWS_PER_BAND); band <= lastBand; band++) {
      (this.byBand[band] ??= []).push(merge);
    }
  }

  inRow(row: number): CellRange[] {
    const band = this.byBand[Math.floor(row / ROWS_PER_BAND)] ?? [];
    return band.filter((merge) => merge.top <= row && row <= merge.bottom);
  }

  at(row: number, column: number): CellRange | undefined {
    return this.inRow(row).find(({ left, right }) => left <= column && column <= right);
  }

  across(rows: readonly number[], [left, right]: Span): CellRange[] {
    const merges = new Set(rows.flatMap((row) => this.inRow(row)));
    return [...merges].filter((merge) => merge.left <= right && merge.right >= left);
  }
}
