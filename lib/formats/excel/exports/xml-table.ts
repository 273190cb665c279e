import {
  attribute,
  booleanAttribute,
  child,
  children,
  numberAttribute,
  textOf,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { memoize } from '@/lib/utils/memoize';

import { isoDateValue } from '../iso-date';
import { type CellStyle, type CellValue, PLAIN_STYLE, POINTS_PER_DIGIT } from '../model';
import { SHORT_DATE } from '../number-formats';
import type { TextSheet } from './text-sheet';

/** "General" would drop a leading zero, or round so many digits. */
const KEPT_AS_WRITTEN = /^-?(0\d|\d{12})/;
const NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;

const withFormat = (numberFormat: string) =>
  memoize((style: CellStyle): CellStyle => ({ ...style, numberFormat }));
const asDate = withFormat(SHORT_DATE);
const asDateAndTime = withFormat(`${SHORT_DATE} h:mm`);

/** Indices count from 1, and an element without one follows the one before. */
const indexOf = (element: XmlElement, next: number) =>
  Math.floor(numberAttribute(element, 'Index') ?? next + 1) - 1;
const countOf = (element: XmlElement, name: string) =>
  Math.max(0, Math.floor(numberAttribute(element, name) ?? 0));

/** Reads the columns and rows of one `Table`. */
export class XmlTable {
  private nextRow = 0;
  private nextColumn = 0;
  private readonly columns: { first: number; last: number; style?: CellStyle; isSized: boolean }[] = [];
  private readonly sheet: TextSheet;
  private readonly styles: ReadonlyMap<string | undefined, CellStyle>;
  private readonly date1904: boolean;
  private readonly columnAt = memoize((column: number) =>
    this.columns.find(({ first, last }) => first <= column && column <= last),
  );

  constructor(sheet: TextSheet, styles: ReadonlyMap<string | undefined, CellStyle>, date1904: boolean) {
    this.sheet = sheet;
    this.styles = styles;
    this.date1904 = date1904;
  }

  addColumn(element: XmlElement): void {
    const first = indexOf(element, this.nextColumn);
    const last = first + countOf(element, 'Span');
    this.nextColumn = last + 1;
    const width = booleanAttribute(element, 'Hidden') ? 0 : numberAttribute(element, 'Width');
    if (width !== undefined) this.sheet.builder.setColumnWidths(first, last, width / POINTS_PER_DIGIT);
    this.columns.push({ first, last, style: this.styleOf(element), isSized: width !== undefined });
  }

  addRow(element: XmlElement): void {
    const { builder } = this.sheet;
    const row = indexOf(element, this.nextRow);
    this.nextRow = row + countOf(element, 'Span') + 1;
    const height = booleanAttribute(element, 'Hidden') ? 0 : numberAttribute(element, 'Height');
    if (height !== undefined)
      builder.setRowHeight(row, height, booleanAttribute(element, 'AutoFitHeight') === false);

    const rowStyle = this.styleOf(element);
    const cells = children(element, 'Cell');
    let next = 0;
    for (const cell of cells) {
      const column = indexOf(cell, next);
      const [across, down] = [countOf(cell, 'MergeAcross'), countOf(cell, 'MergeDown')];
      next = column + across + 1;
      if (across + down > 0)
        builder.addMerge({ top: row, left: column, bottom: row + down, right: next - 1 });
      const { style: columnStyle, isSized } = this.columnAt(column) ?? {};
      const style =
        this.styleOf(cell) ?? rowStyle ?? columnStyle ?? this.styles.get('Default') ?? PLAIN_STYLE;
      this.addCell(cell, row, column, style, !isSized && across === 0 && cells.length > 1);
    }
  }

  private addCell(cell: XmlElement, row: number, column: number, style: CellStyle, fitsColumn: boolean) {
    const { builder } = this.sheet;
    const comment = child(cell, 'Comment');
    if (comment) builder.addNote({ row, column, text: textOf(comment).trim() });
    const data = child(cell, 'Data');
    const text = textOf(data).trim();
    const isGeneral = style.numberFormat === 'General';
    const value = text ? this.valueOf(text, attribute(data, 'Type'), isGeneral) : null;
    if (typeof value === 'string') return this.sheet.setText(row, column, value, style, fitsColumn);

    const isUnformattedDate =
      isGeneral && typeof value === 'number' && attribute(data, 'Type') === 'DateTime';
    if (isUnformattedDate) style = value % 1 === 0 ? asDate(style) : asDateAndTime(style);
    const formula = !data && attribute(cell, 'Formula');
    builder.setCell(row, column, formula ? { verbatim: formula } : value, style);
    if (fitsColumn && value !== null) this.sheet.fitColumn(column, Math.min(text.length + 2, 14));
  }

  private valueOf(text: string, type: string | undefined, isGeneral: boolean): CellValue {
    if (type === 'Number')
      return NUMBER.test(text) && !(isGeneral && KEPT_AS_WRITTEN.test(text)) ? +text : text;
    // A time of day is stored on the day before Excel's first.
    if (type === 'DateTime') return isoDateValue(text.replace('1899-12-31', ''), this.date1904);
    if (type === 'Boolean') return /1|true/i.test(text);
    return type === 'Error' ? { verbatim: text } : text;
  }

  private styleOf(element: XmlElement): CellStyle | undefined {
    const id = attribute(element, 'StyleID');
    return id === undefined ? undefined : this.styles.get(id);
  }
}
