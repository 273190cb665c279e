import type { CellRange, Font } from '../base-model';

/** What a table's style or a conditional format changes of a cell's own style. */
export interface StyleChange {
  fill?: string;
  font?: Partial<Font>;
}

export const TABLE_PARTS = [
  'wholeTable',
  'firstColumnStripe',
  'secondColumnStripe',
  'firstRowStripe',
  'secondRowStripe',
  'lastColumn',
  'firstColumn',
  'headerRow',
  'totalRow',
] as const;

/** Each part is drawn over those before it in `TABLE_PARTS`. */
export type TableStyle = Partial<Record<(typeof TABLE_PARTS)[number], StyleChange>>;

export type Condition =
  /** As written for the first cell of the rule's ranges. */
  | { kind: 'formula'; formula: string }
  | { kind: 'rank'; count: number; isPercent: boolean; isBottom: boolean }
  | { kind: 'average'; isAbove: boolean; orEqual: boolean }
  | { kind: 'repeated' | 'unique' };

export interface ScaleStop {
  /** "min", "max", "num", "percent" or "percentile". */
  type: string;
  value: number;
  color: string;
}

/** Formatting that covers ranges of cells. */
export type StyleRule = { ranges: CellRange[] } & (
  | { kind: 'table'; style: TableStyle; headerRows: number; totalRows: number }
  | { kind: 'conditional'; condition: Condition; change: StyleChange; stopsOthers: boolean }
  | { kind: 'color-scale'; stops: ScaleStop[] }
  /** Excel may paint something here that is not drawn, such as a data bar or a background picture. */
  | { kind: 'undrawn' }
);
