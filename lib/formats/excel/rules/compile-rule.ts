import { MAX_RULE_CELLS } from '@/constants/excel-limits';
import { clamp } from '@/lib/utils/clamp';
import type { Pacer } from '@/lib/utils/pacer';

import { storedCell } from '../cells';
import type { CellRange, CellValue, Sheet } from '../model';
import { firstAtLeast } from '../sorted';
import { blend } from '../tint';
import { compileFormula } from './formula';
import { isTrue, type Value } from './functions';
import { type Condition, type ScaleStop, type StyleChange, type StyleRule, TABLE_PARTS } from './model';

type Test = (row: number, column: number, value: Value) => boolean;
export type ChangeAt = (row: number, column: number, value: Value) => StyleChange | undefined;

export const formulaValue = (value: CellValue): Value =>
  value !== null && typeof value === 'object' ? NaN : value;

const keyOf = (value: Value) => (typeof value === 'string' ? value.toLowerCase() : value);

function tableChanges({ ranges, style, headerRows, totalRows }: StyleRule & { kind: 'table' }): ChangeAt {
  const { top, left, bottom, right } = ranges[0]!;
  return (row, column) => {
    const [isHeader, isTotal] = [row < top + headerRows, row > bottom - totalRows];
    const isBody = !isHeader && !isTotal;
    const [isFirstRow, isFirstColumn] = [(row - top - headerRows) % 2 === 0, (column - left) % 2 === 0];
    const applies = {
      wholeTable: true,
      firstColumnStripe: isBody && isFirstColumn,
      secondColumnStripe: isBody && !isFirstColumn,
      firstRowStripe: isBody && isFirstRow,
      secondRowStripe: isBody && !isFirstRow,
      lastColumn: column === right,
      firstColumn: column === left,
      headerRow: isHeader,
      totalRow: isTotal,
    };
    const changes = TABLE_PARTS.flatMap((part) => (applies[part] && style[part]) || []);
    return changes.reduce(
      (under, over) => ({ fill: over.fill ?? under.fill, font: { ...under.font, ...over.font } }),
      {},
    );
  };
}

function scaleChanges(stops: ScaleStop[], ascending: Float64Array): ChangeAt {
  const [least = 0, most = 0] = [ascending[0], ascending[ascending.length - 1]];
  const levels = stops.map(({ type, value }) => {
    if (type === 'min' || type === 'max') return type === 'min' ? least : most;
    if (type === 'percent') return least + ((most - least) * value) / 100;
    if (type !== 'percentile') return value;
    const rank = ((ascending.length - 1) * clamp(value, 0, 100)) / 100;
    const [below = 0, above = 0] = [ascending[Math.floor(rank)], ascending[Math.ceil(rank)]];
    return below + (above - below) * (rank % 1);
  });
  return (_row, _column, value) => {
    if (typeof value !== 'number' || Number.isNaN(value)) return undefined;
    const next = clamp(firstAtLeast(levels, value), 1, stops.length - 1);
    const share = (value - levels[next - 1]!) / (levels[next]! - levels[next - 1]!) || 0;
    return { fill: blend(stops[next - 1]!.color, stops[next]!.color, clamp(share, 0, 1)) };
  };
}

/** Turns one sheet's rules into functions of a cell. Those that compare a cell with its range read the range once. */
export class RuleCompiler {
  private cellsLeft = MAX_RULE_CELLS;
  private readonly sheet: Sheet;
  private readonly pacer: Pacer;

  constructor(sheet: Sheet, pacer: Pacer) {
    this.sheet = sheet;
    this.pacer = pacer;
  }

  /** Null for a rule whose effect can't be worked out. */
  async compile(rule: StyleRule): Promise<ChangeAt | null> {
    if (rule.kind === 'undrawn') return null;
    if (rule.kind === 'table') return tableChanges(rule);
    if (rule.kind === 'color-scale') {
      const isKnown = rule.stops.length > 1 && rule.stops.every(({ value }) => Number.isFinite(value));
      const numbers = isKnown && (await this.numbersIn(rule.ranges));
      return numbers ? scaleChanges(rule.stops, numbers) : null;
    }
    const test = await this.testOf(rule.condition, rule.ranges);
    return test && ((row, column, value) => (test(row, column, value) ? rule.change : undefined));
  }

  private async testOf(condition: Condition, ranges: CellRange[]): Promise<Test | null> {
    if (condition.kind === 'formula') {
      const formula = compileFormula(condition.formula, ranges[0]!);
      const valueAt = (row: number, column: number) =>
        formulaValue(storedCell(this.sheet, row, column).value);
      return formula && ((row, column) => isTrue(formula({ row, column, valueAt })));
    }
    if (condition.kind !== 'rank' && condition.kind !== 'average') {
      const counts = new Map<Value, number>();
      const count = (value: Value) => counts.set(keyOf(value), (counts.get(keyOf(value)) ?? 0) + 1);
      if (!(await this.visit(ranges, count))) return null;
      return (_row, _column, value) =>
        value !== null && counts.get(keyOf(value))! > 1 === (condition.kind === 'repeated');
    }

    const numbers = await this.numbersIn(ranges);
    if (!numbers) return null;
    let [limit, isAbove, orEqual] = [0, true, true];
    if (condition.kind === 'average') {
      ({ isAbove, orEqual } = condition);
      limit = numbers.reduce((sum, number) => sum + number, 0) / numbers.length;
    } else {
      const wanted = condition.isPercent ? (numbers.length * condition.count) / 100 : condition.count;
      const count = clamp(Math.floor(wanted), 1, numbers.length);
      isAbove = !condition.isBottom;
      limit = numbers[isAbove ? numbers.length - count : count - 1] ?? NaN;
    }
    return (_row, _column, value) =>
      typeof value === 'number' && (value === limit ? orEqual : isAbove ? value > limit : value < limit);
  }

  /** In ascending order. */
  private async numbersIn(ranges: CellRange[]): Promise<Float64Array | null> {
    const numbers: number[] = [];
    const isRead = await this.visit(
      ranges,
      (value) => typeof value === 'number' && !Number.isNaN(value) && numbers.push(value),
    );
    return isRead ? Float64Array.from(numbers).sort() : null;
  }

  /** False once the sheet's rules have read too many cells. */
  private async visit(ranges: CellRange[], take: (value: Value) => void): Promise<boolean> {
    for (const { top, left, bottom, right } of ranges) {
      for (let index = top; index <= Math.min(bottom, this.sheet.rowCount - 1); index++) {
        const { columns = [], values = [] } = this.sheet.rows[index] ?? {};
        const [first, end] = [firstAtLeast(columns, left), firstAtLeast(columns, right + 1)];
        if ((this.cellsLeft -= Math.max(1, end - first)) < 0) return false;
        for (let at = first; at < end; at++) if (values[at] !== null) take(formulaValue(values[at]!));
        if (index % 256 === 0) await this.pacer.yieldIfDue();
      }
    }
    return true;
  }
}
