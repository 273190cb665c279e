import { brightness } from '@/lib/utils/color';
import type { Pacer } from '@/lib/utils/pacer';

import type { Cell } from '../cells';
import type { CellRange, CellStyle, Sheet } from '../model';
import { AUTOMATIC_COLOR } from '../palette';
import { type ChangeAt, formulaValue, RuleCompiler } from './compile-rule';
import type { StyleChange, StyleRule } from './model';

const PAPER = '#FFFFFF';
/** Of 255. Text that differs less from its ground can't be read. */
const LEAST_CONTRAST = 48;

interface CompiledRule {
  rule: StyleRule;
  changeAt: ChangeAt | null;
}

/** Where Excel's look is not known for sure, text must not vanish. */
function legible(style: CellStyle): CellStyle {
  const ground = brightness(style.fill ?? PAPER);
  if (Math.abs(brightness(style.font.color ?? AUTOMATIC_COLOR) - ground) >= LEAST_CONTRAST) return style;
  return { ...style, font: { ...style.font, color: ground < 128 ? PAPER : AUTOMATIC_COLOR } };
}

/** A table's style gives way to the cell's own fill and text colour. */
function withTableStyle(style: CellStyle, { fill, font }: StyleChange): CellStyle {
  const filled = {
    ...style,
    fill: style.fill ?? fill,
    font: { ...style.font, bold: style.font.bold || font?.bold },
  };
  const hasOwnColor = (style.font.color ?? AUTOMATIC_COLOR) !== AUTOMATIC_COLOR;
  return hasOwnColor ? filled : legible({ ...filled, font: { ...filled.font, color: font?.color } });
}

/** Gives the styles of one row's cells. */
export type RowStyles = (column: number, cell: Cell) => CellStyle;

/** A cell's own style, with its table's under it and the conditional formats that hold over it. */
export class CellStyles {
  private readonly rules: CompiledRule[];

  private constructor(rules: CompiledRule[]) {
    this.rules = rules;
  }

  static async of(sheet: Sheet, pacer: Pacer): Promise<CellStyles> {
    const compiler = new RuleCompiler(sheet, pacer);
    const rules: CompiledRule[] = [];
    for (const rule of sheet.styleRules) {
      rules.push({ rule, changeAt: await compiler.compile(rule) });
      await pacer.yieldIfDue();
    }
    return new CellStyles(rules);
  }

  /** Undefined for a row that no rule covers. */
  inRow(row: number): RowStyles | undefined {
    const isInRow = ({ top, bottom }: CellRange) => top <= row && row <= bottom;
    const rules = this.rules
      .filter(({ rule }) => rule.ranges.some(isInRow))
      .map((compiled) => ({ ...compiled, ranges: compiled.rule.ranges.filter(isInRow) }));
    if (rules.length === 0) return undefined;

    return (column, { value, style }) => {
      let over: StyleChange = {};
      let [isStopped, isUncertain] = [false, false];
      for (const { rule, changeAt, ranges } of rules) {
        if (!ranges.some(({ left, right }) => left <= column && column <= right)) continue;
        const change = changeAt?.(row, column, formulaValue(value));
        isUncertain ||= !changeAt;
        if (change && rule.kind === 'table') style = withTableStyle(style, change);
        else if (change && !isStopped) {
          over = { fill: over.fill ?? change.fill, font: { ...change.font, ...over.font } };
          isStopped = rule.kind === 'conditional' && rule.stopsOthers;
        }
      }
      const shown = { ...style, fill: over.fill ?? style.fill, font: { ...style.font, ...over.font } };
      return isUncertain ? legible(shown) : shown;
    };
  }
}
