import { dateToSerial } from 'numfmt';

import { attribute, child, numberAttribute, textOf, type XmlElement } from '@/lib/formats/ooxml/xml';

import { columnIndex, parseRange } from '../cell-address';
import { DAYS_FROM_1900_TO_1904, type CellValue, PLAIN_STYLE } from '../model';
import type { SharedTables, SheetBuilder } from '../sheet-builder';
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

const ISO_DATE = /^(?:(\d{4})-(\d\d)-(\d\d))?T?(?:(\d\d):(\d\d)(?::([\d.]+))?)?(?:Z|[+-]\d\d:?\d\d)?$/;

function isoDateValue(text: string, date1904: boolean): CellValue {
  const found = ISO_DATE.exec(text);
  if (!found) return text;
  const [year = 0, month = 0, day = 0, hours = 0, minutes = 0, seconds = 0] = found
    .slice(1)
    .map((part) => Number(part ?? 0));
  const days = year ? (dateToSerial([year, month, day]) ?? 0) - (date1904 ? DAYS_FROM_1900_TO_1904 : 0) : 0;
  return days + (hours * 3600 + minutes * 60 + seconds) / 86_400;
}

/** Reads the `row` elements of a worksheet. Rows and cells that give no address follow the one before. */
export class RowReader {
  private row = -1;
  private column = -1;
  private readonly sheet: SheetBuilder;
  private readonly shared: SharedTables;

  constructor(sheet: SheetBuilder, shared: SharedTables) {
    this.sheet = sheet;
    this.shared = shared;
  }

  read(xml: string): void {
    const { sheet } = this;
    const { styles } = this.shared;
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
        const value = stored === undefined ? unescapeText(found[7] ?? '') : this.valueOf(stored, found[4]);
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
    this.sheet.setCell(this.row, this.column, this.unusualValue(cell), style);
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
