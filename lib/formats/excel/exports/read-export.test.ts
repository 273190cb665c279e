import path from 'node:path';

import * as fc from 'fast-check';

import { firstSheet, newWork, openWorkbook, shownLines, shownText } from '@/testing/excel';
import {
  delimitedText,
  EXPORTS,
  htmlPage,
  htmlTable,
  statementRows,
  webArchive,
  xmlRows,
  xmlSheet,
  xmlWorkbook,
} from '@/testing/fixtures/excel-exports';
import { runOnHermes, testOnHermes } from '@/testing/hermes';

import { rowBoxes } from '../grid/boxes';
import { layOut } from '../grid/grid';
import { DelimitedRows } from './delimited-rows';

const linesOf = (text, encoding = 'utf8') => shownLines(Buffer.from(text, encoding), 'xls');
const asLines = (rows) => rows.map((row) => row.join('\t').trimEnd());

describe.each(Object.entries(EXPORTS))('%s', (_, write) => {
  test.each([3, 1500])('keeps each value of %i entries as written, in its column', async (count) => {
    expect(await linesOf(write(statementRows(count)))).toEqual(asLines(statementRows(count)));
  });

  test('shows the top of a long file before the rest is read', async () => {
    const previews = [];
    const { sheets } = await openWorkbook(Buffer.from(write(statementRows(1500))), 'xls');
    await sheets[0].read(newWork(), (top) => previews.push(top.rowCount));
    expect(previews).toHaveLength(1);
    expect(previews[0]).toBeLessThan(400);
  });

  test('a damaged copy is drawn or refused', async () => {
    const bytes = Buffer.from(write(statementRows(6)));
    const changes = fc.array(
      fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.constantFrom(...Buffer.from('<>/"&,\n=9 \0é'))),
      { maxLength: 8 },
    );
    const property = fc.asyncProperty(
      changes,
      fc.noBias(fc.nat(bytes.length * 3)),
      async (bytesToSet, length) => {
        const copy = Buffer.from(bytes.subarray(0, length));
        for (const [at, byte] of bytesToSet) copy[at] = byte;
        const sheet = await firstSheet(copy, 'xls').catch((error) => error);
        expect(sheet.kind ?? 'cannot-open').toBe('cannot-open');
        if (sheet.kind) return;
        const grid = await layOut(sheet, newWork().pacer);
        sheet.rows.forEach((_row, index) => rowBoxes(grid, index, [0, 9]));
        expect(grid.rows.length + grid.columns.length).toBeGreaterThan(0);
      },
    );
    await fc.assert(property, { seed: 2, numRuns: 60 });
  });
});

describe('delimited text', () => {
  test('any table comes back whole, wherever the pieces end', () => {
    const field = fc.string({ unit: fc.constantFrom('a', ' ', ',', '"', '\n', ';'), maxLength: 6 });
    const table = fc.array(fc.array(field, { minLength: 2, maxLength: 3 }), { minLength: 1 });
    const property = fc.property(table, fc.integer({ min: 1, max: 20 }), (rows, size) => {
      const text = delimitedText(rows).replaceAll('\r\n', '\n');
      const [splitter, found] = [new DelimitedRows(','), []];
      for (let at = 0; at < text.length; at += size) {
        splitter.write(text.slice(at, at + size), at + size >= text.length);
        for (let batch = splitter.next(); batch; batch = splitter.next()) found.push(...batch);
      }
      expect(found).toEqual(rows);
    });
    fc.assert(property, { seed: 3, numRuns: 300 });
  });

  test('an unescaped quotation mark does not swallow the lines after it', async () => {
    const lines = ['Item\tPrice', '"Best" tea\t2.00', '"Open\t3.00', '12" tray\t4.00', 'Last\t5.00'];
    expect(await linesOf(lines.join('\n'))).toEqual(lines);
  });

  test.each([
    ['UTF-16', '\ufeffДата\tСумма\r\n02.03\t4,50', 'utf16le', ['Дата\tСумма', '02.03\t4,50']],
    ['a named delimiter', 'sep=;\nTotal, net;4,50', 'utf8', ['Total, net\t4,50']],
    ['text formulas', 'Code,Name\n="00123",Tea', 'utf8', ['Code\tName', '00123\tTea']],
    [
      'a stray zero byte',
      `Name,Note\nCafé\0,${'long '.repeat(9)}note`,
      'utf8',
      ['Name\tNote', `Café\t${'long '.repeat(9)}note`],
    ],
    ['old Mac line endings', 'a,b\r1,2\r', 'utf8', ['a\tb', '1\t2']],
    [
      'Windows-1252',
      'Bäckerei Müller;Gebühr für März\nGröße;2',
      'latin1',
      ['Bäckerei Müller\tGebühr für März', 'Größe\t2'],
    ],
  ])('with %s', async (_, text, encoding, lines) => {
    expect(await linesOf(text, encoding)).toEqual(lines);
  });

  test('more columns than a sheet has are refused', async () => {
    await expect(linesOf('a\t'.repeat(20_000))).rejects.toThrow('more rows or columns');
  });

  test('columns are wide enough for their values', async () => {
    const grid = await layOut(
      await firstSheet(Buffer.from(delimitedText(statementRows(4))), 'xls'),
      newWork().pacer,
    );
    const { texts } = rowBoxes(grid, 1, [0, 5]);
    expect(texts.map(({ fontSize }) => fontSize)).toEqual(texts.map(() => expect.closeTo(14.67)));
  });
});

describe('a web page', () => {
  test.each([3, 300])(
    'keeps the heading before %i entries in a layout table, and the footer after',
    async (count) => {
      const rows = statementRows(count);
      const page = `<table><tr><td><h1>Harbour Bank</h1></td></tr><tr><td>March${htmlTable(rows)}End of list</td></tr></table><p>Page 1`;
      expect(await linesOf(htmlPage(page))).toEqual([
        'Harbour Bank',
        'March',
        ...asLines(rows),
        'End of list',
        'Page 1',
      ]);
    },
  );

  test('spans become merges, and a value laid out by a small table stays in its column', async () => {
    const amount = '<table><tr><td>£</td><td>4.50</td></tr></table>';
    const page = `<table><tr><th colspan=3>March<tr><td rowspan=9>Week 1<td>Tea<td>${amount}<tr><td>Milk<td>1.00</table><p>End`;
    expect(await linesOf(htmlPage(page))).toEqual(['March', 'Week 1\tTea\t£ 4.50', '\tMilk\t1.00', 'End']);
    expect((await firstSheet(Buffer.from(page), 'xls')).merges).toEqual([
      { top: 0, left: 0, bottom: 0, right: 2 },
      { top: 1, left: 0, bottom: 2, right: 0 },
    ]);
  });

  test('white text on a background picture is drawn dark', async () => {
    const page = '<table><tr style="background:url(bar.png);color:white"><td>Date<td>Debit</table>';
    const grid = await layOut(await firstSheet(Buffer.from(page), 'xls'), newWork().pacer);
    expect(rowBoxes(grid, 0, [0, 1]).texts.map(({ color }) => color)).toEqual(['#000000', '#000000']);
  });

  test("a row's fill lies behind its white text", async () => {
    const page = '<table><tr style="background:navy;color:white"><td>Date<td>Debit<tr><td>1<td>2</table>';
    expect((await firstSheet(Buffer.from(page), 'xls')).rows[0].styles[0]).toMatchObject({
      fill: '#000080',
      font: { color: '#ffffff' },
    });
  });

  test('a web archive from Excel has a tab for each of its sheets', async () => {
    const entry = (name) =>
      `<x:ExcelWorksheet><x:Name>${name}</x:Name><x:WorksheetSource HRef="book_files/${name}.htm"/></x:ExcelWorksheet>`;
    const archive = webArchive({
      'book.htm': `<html><head><!--[if gte mso 9]><xml>${entry('May')}${entry('June')}</xml><![endif]--></head><frameset></frameset></html>`,
      'book_files/May.htm': htmlTable([['Rent', '700']]),
      'book_files/June.htm': htmlTable([['Café', '4.50']]),
    });
    expect(await shownText(Buffer.from(archive), 'xls')).toBe('May\nRent\t700\n\nJune\nCafé\t4.50');
  });

  test.each([
    ['no table', '<p>Your export is being prepared'],
    ['a password field', '<table><tr><td>Name<td>Password<tr><td><input><td><input type=password></table>'],
  ])('with %s after a long script is refused', async (_, body) => {
    await expect(linesOf(htmlPage(`<script>${'x=1;'.repeat(30_000)}</script>${body}`))).rejects.toThrow(
      'It is a web page',
    );
  });
});

describe('Excel 2003 XML', () => {
  const cell = (type, text, attributes = '') =>
    `<Cell ${attributes}><Data ss:Type="${type}">${text}</Data></Cell>`;

  test('values take their formats, and keep their digits without one', async () => {
    const styles =
      '<Styles><Style ss:ID="m"><NumberFormat ss:Format="Standard"/></Style><Style ss:ID="d" ss:Parent="m"><NumberFormat ss:Format="dd/mm/yyyy"/></Style><Style ss:ID="t"><NumberFormat ss:Format="Short Time"/></Style></Styles>';
    const cells = [
      cell('Number', '1250.5', 'ss:StyleID="m"'),
      cell('DateTime', '2026-03-02T00:00:00.000', 'ss:StyleID="d"'),
      cell('DateTime', '1899-12-31T09:30:00.000', 'ss:StyleID="t"'),
      cell('Number', '00123', 'ss:Index="5"'),
      cell('Number', '4000123456789012345'),
      cell('Boolean', '1'),
    ];
    expect(await linesOf(xmlWorkbook(styles + xmlSheet('A', `<Row>${cells.join('')}</Row>`)))).toEqual([
      '1,250.50\t02/03/2026\t9:30\t\t00123\t4000123456789012345\tTRUE',
    ]);
  });

  test('has its sheets, without the hidden one, with merges and frozen panes', async () => {
    const title = `<Row ss:Index="2">${cell('String', 'Worksheet totals', 'ss:MergeAcross="1"')}${cell('Number', '7')}</Row>`;
    const sheets = [
      xmlSheet('Hidden', xmlRows([['secret']]), '<Visible>SheetHidden</Visible>'),
      xmlSheet('R&amp;D', xmlRows([['a']])),
      xmlSheet('Totals', title, '<Selected/><FreezePanes/><SplitHorizontal>2</SplitHorizontal>'),
    ];
    const bytes = Buffer.from(xmlWorkbook(sheets.join('')));
    expect(await shownText(bytes, 'xls')).toBe('R&D\na\n\nTotals\nWorksheet totals\t\t7');
    const book = await openWorkbook(bytes, 'xls');
    expect(await book.sheets[book.activeSheet].read(newWork())).toMatchObject({
      view: { frozenRows: 2 },
      merges: [{ top: 1, left: 0, bottom: 1, right: 1 }],
    });
  });

  test.each([
    ['ISO-8859-1', '', 'latin1'],
    ['UTF-16', '\ufeff', 'utf16le'],
  ])('in %s', async (declared, mark, encoding) => {
    const text = mark + xmlWorkbook(xmlSheet('März', xmlRows([['£7.50']])), declared);
    expect(await shownText(Buffer.from(text, encoding), 'xls')).toBe('März\n£7.50');
  });

  test('a file that is cut short is refused', async () => {
    await expect(linesOf(EXPORTS['Excel 2003 XML'](statementRows(9)).slice(0, 900))).rejects.toThrow(
      'incomplete',
    );
  });
});

testOnHermes('each kind gives the same text on Hermes', async () => {
  for (const write of Object.values(EXPORTS)) {
    const bytes = Buffer.from(write(statementRows(80)));
    expect(await runOnHermes(path.resolve('testing/excel.hermes.ts'), { bytes, format: 'xls' })).toBe(
      await shownText(bytes, 'xls'),
    );
  }
});

test('a page that stops inside a cell is refused, and one that only leaves tags open is not', async () => {
  const start = '<table><tr><td>Rent</td><td>700.00</td></tr><tr><td>Gas</td><td>';
  await expect(linesOf(`${start}12`)).rejects.toThrow(/incomplete/);
  const whole = ['Rent\t700.00', 'Gas\t123.45'];
  expect(await linesOf(`${start}123.45</td>`)).toEqual(whole);
  expect(await linesOf(`${start}123.45</table>`)).toEqual(whole);
  expect(await linesOf('<table><tr><td>Rent<td>700.00<tr><td>Gas<td>123.45')).toEqual(whole);
});
