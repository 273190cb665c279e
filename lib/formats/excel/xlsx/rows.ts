import { attribute, child, numberAttribute, textOf, type XmlElement } from '@/lib/formats/ooxml/xml';

import { columnIndex, parseRange } from '../cell-address';
import { isoDateValue } from '../iso-date';
import { type CellValue, PLAIN_STYLE } from '../model';
import type { SheetBuilder } from '../sheet-builder';
import type { XlsxBook } from './book';
import { elementAt, itemText, unescapeText } from './strings';

// Nearly every cell is written in this one form. A single match takes it apart several times faster than an
// XML parser, which gets the rest.
const USUAL_TAG = '<c(?: r="([A-Z]+)(\\d+)")?(?: s="(\\d+)")?(?: t="(\\w+)")?(?: s="(\\d+)")?';
const STORED_VALUE = '(?:<f[^<]*(?:</f>)?)?<v>([^<&]+)</v>';
const INLINE_TEXT = '<is><t(?: xml:space="preserve")?>([^<&]*)</t></is>';
const USUAL_CELL = `${USUAL_TAG}(?: ?/>|>(?:${STORED_VALUE}|${INLINE_TEXT}|)</c>)`;
const ROW_OR_CELL = new RegExp(`${USUAL_CELL}|<(row|c)(?:\\s[^<>]*|/)?>`, 'g');

const ROW_NUMBER = /\sr\s*=\s*["'](\d+)/;
const ROW_HEIGHT = /\sht\s*=\s*["']([\d.]+)/;
const ROW_IS_HIDDEN = /\shidden\s*=\s*["'][1t]/;
const ROW_IS_FIXED = /\scustomHeight\s*=\s*["'][1t]/;

/** Reads the `row` elements of a worksheet. Rows and cells that give no address follow the one before. */
export class RowReader {
  private row = -1;
  private column = -1;
  private readonly sheet: SheetBuilder;
  private readonly shared: XlsxBook;

  constructor(sheet: SheetBuilder, shared: XlsxBook) {
    this.sheet = sheet;
    this.shared = shared;
  }

  read(xml: string): void {
    const { sheet } = this;
    const { styles, pictureNamedIn } = this.shared;
    ROW_OR_CELL.lastIndex = 0;
    for (let found = ROW_OR_CELL.exec(xml); found; found = ROW_OR_CELL.exec(xml)) {
      const otherTag = found[8];
      if (otherTag === 'row') this.startRow(found[0]);
      else if (otherTag) this.readUnusualCell(elementAt(found, 'c', ROW_OR_CELL));
      else {
        const letters = found[1];
        this.column = letters ? columnIndex(letters) : this.column + 1;
        if (letters) this.row = +found[2]! - 1;
        const stored = found[6];
        let value = stored === undefined ? unescapeText(found[7] ?? '') : this.valueOf(stored, found[4]);
        if (pictureNamedIn) value = this.withoutPicture(value);
        sheet.setCell(this.row, this.column, value, styles[+(found[3] ?? found[5] ?? 0)] ?? PLAIN_STYLE);
      }
    }
  }

  private startRow(tag: string): void {
    this.row = (Number(ROW_NUMBER.exec(tag)?.[1]) || this.row + 2) - 1;
    this.column = -1;
    const height = ROW_IS_HIDDEN.test(tag) ? '0' : ROW_HEIGHT.exec(tag)?.[1];
    if (height === undefined) return;
    const fixed = ROW_IS_FIXED.test(tag);
    if (Number(height) > 0 || fixed || ROW_IS_HIDDEN.test(tag)) {
      this.sheet.setRowHeight(this.row, Number(height), fixed);
    }
  }

  private readUnusualCell(cell: XmlElement): void {
    const address = parseRange(attribute(cell, 'r') ?? '');
    this.row = address?.top ?? this.row;
    this.column = address?.left ?? this.column + 1;
    const style = this.shared.styles[numberAttribute(cell, 's') ?? 0] ?? PLAIN_STYLE;
    const rich = this.shared.richValueAt(numberAttribute(cell, 'vm') ?? 0);
    if (typeof rich === 'object') this.sheet.setCellPicture(this.row, this.column, rich);
    const value = typeof rich === 'object' ? null : (rich ?? this.withoutPicture(this.unusualValue(cell)));
    this.sheet.setCell(this.row, this.column, value, style);
  }

  private withoutPicture(value: CellValue): CellValue {
    const text = typeof value === 'object' ? value?.verbatim : value;
    const picture = typeof text === 'string' && this.shared.pictureNamedIn?.(text);
    if (picture) this.sheet.setCellPicture(this.row, this.column, picture);
    return picture ? null : value;
  }

  private unusualValue(cell: XmlElement): CellValue {
    const type = attribute(cell, 't');
    const [inline, stored, formula] = ['is', 'v', 'f'].map((name) => child(cell, name));
    if (inline) return itemText(inline);
    if (textOf(stored)) return this.valueOf(textOf(stored), type);
    // Libraries write formulas without results. An empty cell would pass for the answer.
    const isUncalculated = formula && !(stored && type === 'str');
    return isUncalculated ? { verbatim: `=${textOf(formula) || '…'}` } : null;
  }

  private valueOf(stored: string, type: string | undefined): CellValue {
    switch (type) {
      case undefined:
      case 'n': {
        const number = +stored;
        return Number.isNaN(number) || (number === 0 && !stored.trim()) ? stored.trim() : number;
      }
      case 's':
        return this.shared.strings[parseInt(stored, 10)] ?? null;
      case 'b':
        return /1|true/i.test(stored);
      case 'e':
        return { verbatim: stored };
      case 'd':
        return isoDateValue(stored.trim(), this.shared.date1904);
      default:
        return unescapeText(stored);
    }
  }
}
