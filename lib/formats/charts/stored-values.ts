import { isDateFormat } from 'numfmt';

import { MAX_CHART_VALUES } from '@/constants/graphics-limits';
import { DAYS_FROM_1900_TO_1904 } from '@/lib/formats/excel/model';
import {
  attribute,
  child,
  childAmong,
  children,
  numberAttribute,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { CannotOpenError } from '@/lib/utils/errors';

import { numberText } from './number-text';

export type CellLookup = (formula: string) => (string | number | null)[] | undefined;

/** A run of cells. Categories in groups have several levels, the innermost first. */
export interface Cells {
  levels: (string | null)[][];
  isNumeric: boolean;
  numberFormat: string;
}

const CACHES = ['numCache', 'strCache', 'multiLvlStrCache'];
const SOURCES = ['numRef', 'strRef', 'multiLvlStrRef', 'numLit', 'strLit'];

function numberOf(text: string | null): number | null {
  const value = text ? Number(text) : NaN;
  return Number.isFinite(value) ? value : null;
}

export const numbersOf = (cells: Cells | undefined) => cells?.levels[0]?.map(numberOf) ?? [];

/** Reads the copies of its cells that a chart keeps, and counts them against the limit. */
export class StoredValues {
  private left = MAX_CHART_VALUES;
  private readonly lookUp: CellLookup | undefined;
  private readonly dateOffset: number;

  constructor(lookUp?: CellLookup, date1904 = false) {
    this.lookUp = lookUp;
    this.dateOffset = date1904 ? DAYS_FROM_1900_TO_1904 : 0;
  }

  /** Of an element such as `cat`, `val` or `tx`. */
  cellsIn(parent: XmlElement | undefined): Cells | undefined {
    const source = childAmong(parent, SOURCES);
    if (!source) return undefined;
    const cache = childAmong(source, CACHES) ?? source;
    const levels = child(cache, 'lvl') ? children(cache, 'lvl') : [cache];
    const numberFormat = textOf(child(cache, 'formatCode')) || 'General';
    if (!child(levels[0], 'pt')) return this.fromSheet(textOf(child(source, 'f')), numberFormat);
    const count = numberAttribute(child(cache, 'ptCount'), 'val');
    return this.cellsOf(levels, source.tagName.startsWith('num'), numberFormat, count);
  }

  /** Of a chartEx `numDim` or `strDim`. */
  dimension(element: XmlElement | undefined): Cells | undefined {
    if (!element) return undefined;
    const levels = children(element, 'lvl');
    const numberFormat = attribute(levels[0], 'formatCode') || 'General';
    if (!child(levels[0], 'pt')) return this.fromSheet(textOf(child(element, 'f')), numberFormat);
    return this.cellsOf(levels, element.tagName === 'numDim', numberFormat);
  }

  /** A group's name is stored once, and stands before that of its first member. */
  labelsOf(cells: Cells | undefined, numberFormat = cells?.numberFormat ?? 'General'): string[] {
    const [inner = [], ...outer] = cells?.levels ?? [];
    const offset = this.dateOffset && isDateFormat(numberFormat) ? this.dateOffset : 0;
    return inner.map((text, index) => {
      const value = cells?.isNumeric ? numberOf(text) : null;
      let label = value === null ? (text ?? '') : numberText(value + offset, numberFormat);
      for (const level of outer) label = `${level[index] ?? ''} ${label}`;
      return label.replace(/\s+/g, ' ').trim();
    });
  }

  private cellsOf(levels: XmlElement[], isNumeric: boolean, numberFormat: string, count = 0): Cells {
    // A reference to a whole column counts a million cells, nearly all empty.
    const least = count <= 10_000 ? count : 0;
    return { levels: levels.map((level) => this.pointsOf(level, least)), isNumeric, numberFormat };
  }

  private pointsOf(level: XmlElement, least: number): (string | null)[] {
    const texts: (string | null)[] = [];
    const padTo = (length: number) => {
      this.spend(length - texts.length);
      while (texts.length < length) texts.push(null);
    };
    padTo(least);
    for (const point of children(level, 'pt')) {
      const index = Math.floor(numberAttribute(point, 'idx') ?? texts.length);
      if (index < 0) continue;
      if (index >= texts.length) padTo(index + 1);
      texts[index] = textOf(child(point, 'v') ?? point);
    }
    return texts;
  }

  private fromSheet(formula: string, numberFormat: string): Cells {
    const values = (formula && this.lookUp?.(formula)) || [];
    this.spend(values.length);
    return {
      levels: [values.map((value) => (value === null ? null : String(value)))],
      isNumeric: values.every((value) => typeof value !== 'string'),
      numberFormat,
    };
  }

  private spend(count: number): void {
    this.left -= Math.max(0, count);
    if (this.left < 0) throw new CannotOpenError('One of its charts has too many values.');
  }
}
