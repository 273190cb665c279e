// The formulas of conditional formats: comparisons, arithmetic, references to single cells and common functions.
import { columnIndex } from '../cell-address';
import { FUNCTIONS, OPERATORS, type Value } from './functions';

export interface FormulaScope {
  row: number;
  column: number;
  valueAt(row: number, column: number): Value;
}

export type Formula = (scope: FormulaScope) => Value;

/** Longer than any that people write, and short enough for the parser's recursion. */
const LONGEST_FORMULA = 1000;
const TOKEN = /"(?:[^"]|"")*"|\d*\.?\d+(?:e[-+]?\d+)?|[$\w.]+\(?|<>|[<>]=|\S/gi;
const REFERENCE = /^(\$?)([A-Z]{1,3})(\$?)(\d+)$/i;
/** From the loosest to the tightest. */
const PRECEDENCE = [['=', '<>', '<', '>', '<=', '>='], ['&'], ['+', '-'], ['*', '/']];

class UnsupportedFormula extends Error {}

class Parser {
  private at = 0;
  private readonly tokens: string[];
  private readonly origin: { top: number; left: number };

  constructor(text: string, origin: { top: number; left: number }) {
    this.tokens = text.match(TOKEN) ?? [];
    this.origin = origin;
  }

  whole(): Formula {
    const formula = this.binary(0);
    if (this.at < this.tokens.length) throw new UnsupportedFormula();
    return formula;
  }

  private accept(token: string): boolean {
    return this.tokens[this.at] === token && ++this.at > 0;
  }

  private closed<Result>(result: Result): Result {
    if (!this.accept(')')) throw new UnsupportedFormula();
    return result;
  }

  private binary(level: number): Formula {
    if (level === PRECEDENCE.length) return this.operand();
    let formula = this.binary(level + 1);
    while (PRECEDENCE[level]!.includes(this.tokens[this.at]!)) {
      const [operate, left, right] = [OPERATORS[this.tokens[this.at++]!]!, formula, this.binary(level + 1)];
      formula = (scope) => operate(left(scope), right(scope));
    }
    return formula;
  }

  private operand(): Formula {
    if (this.accept('(')) return this.closed(this.binary(0));
    if (this.accept('-')) {
      const negated = this.operand();
      return (scope) => OPERATORS['-']!(0, negated(scope));
    }
    const token = this.tokens[this.at++] ?? '';
    if (/^"[^]*"$/.test(token)) return () => token.slice(1, -1).replace(/""/g, '"');
    if (/^(true|false)$/i.test(token)) return () => /^t/i.test(token);
    if (token.endsWith('(')) return this.call(token.slice(0, -1).toUpperCase());
    if (!/^[\d.]/.test(token)) return this.reference(token);
    const number = Number(token) / (this.accept('%') ? 100 : 1);
    return () => number;
  }

  private reference(token: string): Formula {
    const [, isColumnFixed, letters, isRowFixed, digits] = REFERENCE.exec(token) ?? [];
    if (!letters) throw new UnsupportedFormula();
    const [row, column, { top, left }] = [Number(digits) - 1, columnIndex(letters), this.origin];
    return (scope) =>
      scope.valueAt(
        isRowFixed ? row : row + scope.row - top,
        isColumnFixed ? column : column + scope.column - left,
      );
  }

  private call(name: string): Formula {
    if (name === 'ROW') return this.closed(({ row }: FormulaScope) => row + 1);
    if (name === 'COLUMN') return this.closed(({ column }: FormulaScope) => column + 1);
    const apply = FUNCTIONS[name];
    if (!apply) throw new UnsupportedFormula();
    const parameters: Formula[] = [];
    if (this.tokens[this.at] !== ')') {
      do parameters.push(this.binary(0));
      while (this.accept(','));
    }
    return this.closed((scope: FormulaScope) => apply(...parameters.map((parameter) => parameter(scope))));
  }
}

/** Relative references count from `origin`. Null for a formula that needs more than this, such as a name or a range. */
export function compileFormula(text: string, origin: { top: number; left: number }): Formula | null {
  try {
    return text.length > LONGEST_FORMULA ? null : new Parser(text, origin).whole();
  } catch (error) {
    if (error instanceof UnsupportedFormula) return null;
    throw error;
  }
}
