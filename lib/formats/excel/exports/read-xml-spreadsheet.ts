import { TextDecoder, TextEncoder } from '@exodus/bytes/encoding-lite.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

import { memorySource } from '@/lib/files/file-system';
import { utf16Of } from '@/lib/formats/exports/markup';
import { XmlStreamer, type XmlPlan, type XmlVisitor } from '@/lib/formats/ooxml/stream-xml';
import { attribute, numberAttribute } from '@/lib/formats/ooxml/xml';
import type { Encoding } from '@/lib/formats/text/encodings';
import { TextFile } from '@/lib/formats/text/text-file';
import { damagedFile } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';

import { WHOLE_SHEET } from '../cell-address';
import { type CellStyle, type OnPreview, POINTS_PER_DIGIT, type Workbook } from '../model';
import { previewer } from '../preview';
import { type StoredSheet, workbookOf } from '../workbook';
import { TextSheet } from './text-sheet';
import { declaredEncoding, type SheetPart, sheetParts } from './xml-parts';
import { addStyle } from './xml-styles';
import { XmlTable } from './xml-table';

interface Book {
  bytes: Uint8Array;
  /** Null if it is to be detected. */
  encoding: Encoding | null;
  styles: Map<string | undefined, CellStyle>;
  date1904: boolean;
}

const STYLES: XmlPlan = { names: ['Style', 'Date1904'] };
const TABLE: XmlPlan = { names: ['Column', 'Row', 'Condition'], containers: ['Table'] };
const CONTENT: XmlPlan = { names: [], containers: ['Worksheet'] };

async function streamRange(book: Book, start: number, end: number, streamer: XmlStreamer, work: Work) {
  const readNext = new TextFile(memorySource(book.bytes.subarray(start, end)), book.encoding).readFrom(0);
  for (let characters = 0, isDone = false; !isDone;) {
    const { text, isLast } = await readNext();
    await streamer.write(text, work);
    work.onProgress?.(Math.min(1, (characters += text.length) / (end - start)));
    isDone = isLast;
  }
}

const optionNumber = (options: string, name: string) =>
  Number(new RegExp(`${name}>\\s*(\\d+)`).exec(options)?.[1] ?? 0);

async function readSheet(book: Book, part: SheetPart, work: Work, onPreview?: OnPreview) {
  const sheet = new TextSheet(book.date1904);
  const { builder } = sheet;
  builder.view.rightToLeft = /RightToLeft\s*=\s*["']1/.test(
    latin1toString(book.bytes.subarray(part.start, part.tagEnd)),
  );
  builder.view.gridLines = !part.options.includes('DoNotDisplayGridlines');
  if (part.options.includes('FreezePanes')) {
    builder.view.frozenRows = optionNumber(part.options, 'SplitHorizontal');
    builder.view.frozenColumns = optionNumber(part.options, 'SplitVertical');
  }
  const table = new XmlTable(sheet, book.styles, book.date1904);
  const offerPreview = previewer(builder, Infinity, onPreview);
  const streamer = new XmlStreamer(TABLE, {
    enter(element) {
      builder.setDefaultRowHeight(numberAttribute(element, 'DefaultRowHeight') ?? 0);
      builder.setDefaultColumnWidth((numberAttribute(element, 'DefaultColumnWidth') ?? 0) / POINTS_PER_DIGIT);
    },
    add(element) {
      if (element.tagName === 'Column') return table.addColumn(element);
      if (element.tagName === 'Condition')
        return builder.addStyleRule({ kind: 'undrawn', ranges: [WHOLE_SHEET] });
      table.addRow(element);
      offerPreview();
    },
  });
  await streamRange(book, part.start, part.end, streamer, work);
  streamer.end();
  return builder.build();
}

/** The XML spreadsheet of Excel 2002 and 2003. */
export async function readXmlSpreadsheet(file: Uint8Array, work: Work): Promise<Workbook> {
  const utf16 = utf16Of(file);
  const bytes = utf16 ? new TextEncoder().encode(new TextDecoder(utf16).decode(file)) : file;
  const book: Book = {
    bytes,
    encoding: utf16 ? 'utf-8' : declaredEncoding(bytes),
    styles: new Map(),
    date1904: false,
  };
  const parts = await sheetParts(bytes, work);
  if (parts.length === 0) throw damagedFile();
  const add: XmlVisitor['add'] = (element) =>
    element.tagName === 'Style' ? addStyle(element, book.styles) : void (book.date1904 = true);
  await streamRange(book, 0, parts[0]!.start, new XmlStreamer(STYLES, { add }), { pacer: work.pacer });

  const sheets: StoredSheet[] = [];
  for (const part of parts) {
    let name = `Sheet${sheets.length + 1}`;
    const tag = new XmlStreamer(CONTENT, { enter: (element) => (name = attribute(element, 'Name') || name) });
    await streamRange(book, part.start, part.tagEnd, tag, { pacer: work.pacer });
    sheets.push({
      name,
      hidden: /Visible>\s*Sheet(Very)?Hidden/.test(part.options),
      read: (sheetWork, onPreview) => readSheet(book, part, sheetWork, onPreview),
    });
  }
  return workbookOf(
    sheets,
    parts.findIndex(({ options }) => /<(\w+:)?Selected\s*\/>/.test(options)),
  );
}
