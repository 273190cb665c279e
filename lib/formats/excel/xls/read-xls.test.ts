import { createHash } from 'node:crypto';

import { firstSheet, newWork, openWorkbook, shownLines, shownText } from '@/testing/excel';
import {
  bof,
  buildXls,
  cellStyle,
  characters,
  convertedToXls,
  double,
  EOF,
  formulaCell,
  inCompoundFile,
  labelCell,
  longs,
  numberCell,
  numberFormat,
  readingsXls,
  record,
  sharedCell,
  text,
  words,
  xlsStream,
} from '@/testing/fixtures/xls';
import { ledgerXlsx } from '@/testing/fixtures/xlsx';

const linesOf = (records, globals) => shownLines(buildXls({ globals, sheets: [{ records }] }), 'xls');
const special = (kind, value) => [kind, 0, value, 0, 0, 0, 0xff, 0xff];

test('a workbook that SheetJS converted shows the same as its XLSX original', async () => {
  const original = ledgerXlsx(1200);
  const converted = convertedToXls(original);
  expect(await shownText(converted, 'xls')).toBe(await shownText(original));
});

test('a long sheet shows its top rows first', async () => {
  const previews = [];
  const [tab] = (await openWorkbook(readingsXls(4000, 30), 'xls')).sheets;
  const sheet = await tab.read(newWork(), (top) => previews.push(top.rowCount));
  expect([previews, sheet.rowCount]).toEqual([[expect.any(Number)], 4000]);
  expect(previews[0]).toBeLessThan(200);
});

test('reads packed numbers, alone and in runs', async () => {
  const run = record(
    0x00bd,
    words(0, 1),
    words(0),
    longs((-5 << 2) | 2),
    words(0),
    longs((1234 << 2) | 3),
    words(2),
  );
  expect(await linesOf([record(0x027e, words(0, 0, 0), longs(0x3ff80000)), run])).toEqual(['1.5\t-5\t12.34']);
});

test('shows the stored result of each kind of formula', async () => {
  const records = [
    formulaCell(0, 0, double(2.5)),
    formulaCell(0, 1, special(0, 0)),
    record(0x04bc, words(0, 0, 0, 0, 0)),
    record(0x0207, text('Tōkyō')),
    formulaCell(0, 2, special(1, 1)),
    formulaCell(0, 3, special(2, 0x07)),
    record(0x0205, words(0, 4, 0), [0x2a, 1]),
  ];
  expect(await linesOf(records)).toEqual(['2.5\tTōkyō\tTRUE\t#DIV/0!\t#N/A']);
});

test('a shared string may change its width where a record ends, and the table may miscount', async () => {
  const table = [
    record(0x00fc, longs(1, 1), words(6), [0x08], words(1), Buffer.from('abc')),
    record(0x003c, characters('где'), words(0, 0), text('next')),
  ];
  expect(await linesOf([sharedCell(0, 0, 0), sharedCell(0, 1, 1)], table)).toEqual(['abcгде\tnext']);
});

test.each([
  [0, 42730],
  [1, 41268],
])('shows dates when the 1904 flag is %d', async (flag, serial) => {
  const globals = [
    record(0x0022, words(flag)),
    numberFormat(164, 'yyyy-mm-dd'),
    cellStyle(164),
    cellStyle(9),
  ];
  expect(await linesOf([numberCell(0, 0, serial, 0), numberCell(0, 1, 0.5, 1)], globals)).toEqual([
    '2016-12-26\t50%',
  ]);
});

test("reads sizes, merges, frozen panes and colours from the workbook's own palette", async () => {
  const font = (weight, color) => record(0x0031, words(240, 0, color, weight, 0), [0, 0, 0, 0]);
  const centredOnSolid = [0x1a, 0, 0, 0, ...longs(0, 1 << 26), ...words(8)];
  const globals = [
    ...Array(4).fill(font(400, 8)),
    font(700, 10),
    cellStyle(0, 5, centredOnSolid),
    record(0x0092, words(1), [1, 2, 3, 0]),
  ];
  const records = [
    record(0x007d, words(0, 1, 20 * 256, 0, 0, 0)),
    record(0x0208, words(0, 0, 0, 600, 0, 0, 0x40, 0)),
    labelCell(0, 0, 'Title'),
    record(0x023e, words(0x0a)),
    record(0x0041, words(1, 2)),
    record(0x00e5, words(1, 0, 1, 0, 2)),
  ];
  const sheet = await firstSheet(buildXls({ globals, sheets: [{ records }] }), 'xls');
  expect([...sheet.columnWidths]).toEqual([
    [0, 20],
    [1, 20],
  ]);
  expect(sheet.view).toMatchObject({ frozenColumns: 1, frozenRows: 2, gridLines: true });
  expect(sheet.merges).toEqual([{ top: 0, bottom: 1, left: 0, right: 2 }]);
  expect(sheet.rows[0]).toMatchObject({
    height: 30,
    fixedHeight: true,
    styles: [
      { font: { size: 12, bold: true, color: '#FF0000' }, fill: '#010203', align: 'center', wrap: true },
    ],
  });
});

test('a chart is a placeholder whose own cells stay off the sheet, beside text boxes and notes', async () => {
  const art = (type, body = []) => [...words(0, type), ...longs(body.length), ...body];
  const object = (kind, id) => [
    record(
      0x00ec,
      [...words(0x0f, 0xf004), ...longs(34)],
      art(0xf010, words(0, 1, 0, 2, 0, 3, 512, 6, 0)),
      art(0xf011),
    ),
    record(0x005d, words(0x15, 18, kind, id)),
  ];
  const itsText = (value) => [
    record(0x01b6, words(0, 0, 0, 0, 0, value.length, 4, 0, 0)),
    record(0x003c, characters(value)),
    record(0x003c, words(0, 0)),
  ];
  const records = [
    numberCell(0, 0, 1),
    ...[...object(0x05, 1), bof(0x20), numberCell(0, 0, 99), EOF],
    ...[...object(0x06, 2), ...itsText('Draft')],
    ...[...object(0x19, 3), ...itsText('Check'), record(0x001c, words(0, 0, 0, 3))],
  ];
  expect(await linesOf(records)).toEqual(['1', '[Chart]', 'Draft', 'Note on A1: Check']);
  const [chart] = (await firstSheet(buildXls({ sheets: [{ records }] }), 'xls')).drawings;
  expect(chart).toMatchObject({ left: 1, top: 2, right: 3.5, bottom: 6 });
});

test('leaves out hidden sheets, and finds sheets whose stored positions are wrong', async () => {
  const sheets = [1, 2, 3].map((number) => ({ hidden: number === 2, records: [numberCell(0, 0, number)] }));
  expect(await shownText(buildXls({ sheets, misplacedBy: 20 }), 'xls')).toBe('Sheet1\n1\n\nSheet3\n3');
});

test.each([
  ['its code page', record(0x0042, words(1251))],
  ['its font', record(0x0031, words(200, 0, 8, 400, 0), [0, 0, 204, 0])],
])('Excel 95 text is decoded by %s', async (_, hint) => {
  const word = [0xd1, 0xf7, 0xb8, 0xf2];
  const sheets = [{ name: word, records: [record(0x0204, words(0, 0, 0, 4), word)] }];
  const bytes = inCompoundFile('Book', xlsStream({ version: 0x0500, globals: [hint], sheets }));
  expect(await shownText(bytes, 'xls')).toBe('Счёт\nСчёт');
});

test('Excel 95 text in a DOS code page is decoded', async () => {
  const records = [record(0x0204, words(0, 0, 0, 4), [0x4b, 0x94, 0x6c, 0x6e])];
  const sheets = [{ name: Buffer.from('Stock'), records }];
  const bytes = xlsStream({ version: 0x0500, globals: [record(0x0042, words(850))], sheets });
  expect(await shownLines(bytes, 'xls')).toEqual(['Köln']);
});

test('Excel 95 text with no code page is decoded by what it looks like', async () => {
  const lines = ['Остатки товаров на складе', 'Гвозди строительные оцинкованные'];
  const inCp1251 = (line) => [...line].map((letter) => (letter === ' ' ? 32 : letter.charCodeAt(0) - 0x350));
  const records = lines.map((line, row) => record(0x0204, words(row, 0, 0, line.length), inCp1251(line)));
  const sheets = [{ name: Buffer.from('Stock'), records }];
  expect(await shownLines(xlsStream({ version: 0x0500, sheets }), 'xls')).toEqual(lines);
});

test('reads the bare single sheet that web sites export', async () => {
  const bytes = Buffer.concat([
    bof(0x10, 0),
    record(0x0204, words(0, 0, 0, 2), Buffer.from('Id')),
    numberCell(1, 0, 7),
    EOF,
  ]);
  expect(await shownLines(bytes, 'xls')).toEqual(['Id', '7']);
});

describe('encryption', () => {
  const md5 = (...parts) => createHash('md5').update(Buffer.concat(parts)).digest();

  function encrypt(key, data) {
    const box = [...Array(256).keys()];
    for (let i = 0, j = 0; i < 256; i++) {
      j = (j + box[i] + key[i % 16]) % 256;
      [box[i], box[j]] = [box[j], box[i]];
    }
    let [i, j] = [0, 0];
    return Buffer.from(data).map((byte) => {
      j = (j + box[(i = (i + 1) % 256)]) % 256;
      [box[i], box[j]] = [box[j], box[i]];
      return byte ^ box[(box[i] + box[j]) % 256];
    });
  }

  /** A workbook of less than one block, encrypted as Excel 97 does it. */
  function encrypted(password) {
    const [salt, verifier] = [Buffer.alloc(16, 7), Buffer.alloc(16, 9)];
    const salted = [md5(Buffer.from(password, 'utf16le')).subarray(0, 5), salt];
    const key = md5(md5(...Array(16).fill(salted).flat()).subarray(0, 5), longs(0));
    const filePass = record(0x002f, words(1, 1, 1), salt, encrypt(key, [...verifier, ...md5(verifier)]));
    const stream = xlsStream({ globals: [filePass], sheets: [{ records: [labelCell(0, 0, 'Price list')] }] });
    const scrambled = encrypt(key, stream);
    // What is not a header, a BOF or a position: each of these texts, and the fields in front of it.
    for (const [secret, fieldBytes] of Object.entries({ Sheet1: 4, 'Price list': 9 })) {
      const at = stream.indexOf(secret);
      scrambled.copy(stream, at - fieldBytes, at - fieldBytes, at + secret.length);
    }
    return inCompoundFile('Workbook', stream);
  }

  test('a workbook that is only protected against changes opens', async () => {
    expect(await shownText(encrypted('VelvetSweatshop'), 'xls')).toBe('Sheet1\nPrice list');
  });

  test('one with a password says so', async () => {
    await expect(openWorkbook(encrypted('hunter2'), 'xls')).rejects.toThrow('It is password-protected.');
  });
});

test.each([
  ['from Excel 4', Buffer.concat([record(0x0409, words(0, 0x10, 0)), EOF]), 'before 1997'],
  [
    'with cells from Excel 2',
    Buffer.concat([bof(0x10, 0), record(0x0002, words(0, 0, 0, 0, 0)), EOF]),
    'before 1997',
  ],
  [
    'that is cut short',
    xlsStream({ sheets: [{ records: [numberCell(0, 0, 1)] }] }).subarray(0, -6),
    'damaged',
  ],
  ['that is a Word file', inCompoundFile('WordDocument', new Uint8Array(64)), 'damaged'],
])('a workbook %s is refused with the cause', async (_, bytes, cause) => {
  await expect(shownText(bytes, 'xls')).rejects.toThrow(cause);
});
