import { readXml } from '@/lib/formats/ooxml/stream-xml';
import {
  attribute,
  booleanAttribute,
  child,
  descendant,
  numberAttribute,
  type XmlElement,
} from '@/lib/formats/ooxml/xml';
import { isKind } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { parseRange, WHOLE_SHEET } from '../cell-address';
import type { StyleRule, TableStyle } from '../rules/model';
import type { XlsxBook } from './book';

const TABLE = { containers: ['table'], names: ['tableStyleInfo', 'location'] };
const PARTS_OF_OPTION: Record<string, (keyof TableStyle)[]> = {
  showFirstColumn: ['firstColumn'],
  showLastColumn: ['lastColumn'],
  showRowStripes: ['firstRowStripe', 'secondRowStripe'],
  showColumnStripes: ['firstColumnStripe', 'secondColumnStripe'],
};

function tableRule(root: XmlElement, book: XlsxBook): StyleRule | undefined {
  const table = child(root, 'table');
  const range = parseRange(attribute(table ?? child(root, 'location'), 'ref') ?? '');
  const options = descendant(table, 'tableStyleInfo');
  const whole = book.tableStyle(attribute(options, 'name') ?? '');
  if (!range || !whole) return range && { kind: 'undrawn', ranges: [range] };

  const style = { ...whole };
  for (const [option, parts] of Object.entries(PARTS_OF_OPTION))
    if (!booleanAttribute(options, option)) for (const part of parts) delete style[part];
  const headerRows = numberAttribute(table, 'headerRowCount') ?? 1;
  return {
    kind: 'table',
    ranges: [range],
    style,
    headerRows,
    totalRows: numberAttribute(table, 'totalsRowCount') ?? 0,
  };
}

/** A worksheet's tables, and where its pivot tables and background picture would paint. */
export async function readTables(book: XlsxBook, sheetPart: string, work: Work): Promise<StyleRule[]> {
  const { file } = book;
  const rules: StyleRule[] = [];
  for (const { id, type } of file.relationships(sheetPart).values()) {
    if (type === 'image') rules.push({ kind: 'undrawn', ranges: [WHOLE_SHEET] });
    if (type !== 'table' && type !== 'pivotTable') continue;
    try {
      const rule = tableRule(await readXml(file, file.target(sheetPart, id), TABLE, work), book);
      if (rule) rules.push(rule);
    } catch (error) {
      if (!isKind(error, 'cannot-open')) throw error;
      rules.push({ kind: 'undrawn', ranges: [WHOLE_SHEET] });
    }
  }
  return rules;
}
