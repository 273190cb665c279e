import { zipSync } from 'fflate';

import { Pacer } from '@/lib/utils/pacer';
import { firstSheet, newWork, openWorkbook, shownLines, shownText } from '@/testing/excel';
import { inCompoundFile } from '@/testing/fixtures/xls';
import {
  buildXlsx,
  ledgerXlsx,
  numberStyles,
  relationshipsXml,
  rowsXml,
  xlsxParts,
} from '@/testing/fixtures/xlsx';

const withCells = (cells, book = {}) =>
  buildXlsx({ ...book, sheets: [{ rows: `<row r="1">${cells}</row>` }] });

describe('field reports', () => {
  test("a date cell holding 42730 is shown as 2016-12-26, in the cell's format", async () => {
    const rows = rowsXml([
      [
        [42730, 1],
        [42730, 2],
        [42730, 3],
      ],
    ]);
    const bytes = buildXlsx({ styles: numberStyles('yyyy\\-mm\\-dd', 14, 15), sheets: [{ rows }] });
    expect(await shownLines(bytes)).toEqual(['2016-12-26\t12/26/2016\t26-Dec-16']);
  });

  test.each(['xlsx', 'xls'])('a password-protected workbook named .%s says so', async (format) => {
    const bytes = inCompoundFile('EncryptedPackage', new Uint8Array(64));
    await expect(openWorkbook(bytes, format)).rejects.toThrow('It is password-protected.');
  });
});

test.each([
  ['a stored formula result', '<c r="A1"><f>2&gt;1</f><v>7</v></c>', '7'],
  ['a shared formula', '<c r="A1"><f t="shared" si="0"/><v>8</v></c>', '8'],
  ['a text result', '<c r="A1" t="str"><f>B1</f><v>R&amp;D &#233;</v></c>', 'R&D é'],
  ['an empty text result', '<c r="A1" t="str"><f>""</f><v></v></c><c r="B1"><v>1</v></c>', '\t1'],
  ['a formula that was never calculated', '<c r="A1"><f>SUM(B1:B2)</f><v /></c>', '=SUM(B1:B2)'],
  ['booleans and errors', '<c r="A1" t="b"><v>0</v></c><c r="B1" t="e"><v>#N/A</v></c>', 'FALSE\t#N/A'],
  ['an ISO date', '<c r="A1" s="1" t="d"><v>2016-12-26T18:00:00Z</v></c>', '2016-12-26 18:00'],
  ['cells without addresses', '<c><v>1</v></c><c/><c t="inlineStr"><is><t>c</t></is></c>', '1\t\tc'],
  ['attributes in any order', `<c t='n' s = '1' r='B1'>\n <v> 42730 </v>\n</c>`, '\t2016-12-26 00:00'],
  ['cells out of order', '<c r="C1"><v>3</v></c><c r="A1"><v>1</v></c>', '1\t\t3'],
  ['CDATA', '<c r="A1" t="inlineStr"><is><t><![CDATA[<b>&]]></t></is></c>', '<b>&'],
  ['text that is marked as a number', '<c r="A1"><v>n/a</v></c>', 'n/a'],
])('reads %s', async (_, cells, shown) => {
  expect(await shownLines(withCells(cells, { styles: numberStyles('yyyy-mm-dd hh:mm') }))).toEqual([shown]);
});

test('a row or a cell that is commented out is not data', async () => {
  const rows =
    '<!-- <row r="1"><c r="A1"><v>9</v></c></row></sheetData> -->' +
    '<row r="1"><c r="A1"><v>1</v></c><!--<c r="B1"><v>9</v></c>--></row>';
  expect(await shownLines(buildXlsx({ sheets: [{ rows }] }))).toEqual(['1']);
});

test('shared strings keep their places, join their runs and drop phonetic hints', async () => {
  const strings =
    '<si/><si><r><t>To</t></r><r><rPr><b/></rPr><t xml:space="preserve">kyo </t></r><rPh><t>hint</t></rPh></si>' +
    '<si><t>a_x000D_\nb_x005F_x0041_</t></si>';
  const cells = [0, 1, 2].map((index) => `<c t="s"><v>${index}</v></c>`).join('');
  const { rows } = await firstSheet(withCells(cells, { strings }));
  expect(rows[0]).toMatchObject({ columns: [1, 2], values: ['Tokyo ', 'a\nb_x0041_'] });
});

test('reads prefixed tags, and dates from 1904', async () => {
  const xml =
    '<x:worksheet><x:cols><x:col min="1" max="1" width="20"/></x:cols><x:sheetData><x:row><x:c s="1"><x:v>41268</x:v></x:c></x:row></x:sheetData></x:worksheet>';
  const bytes = buildXlsx({
    head: '<workbookPr date1904="true"/>',
    styles: numberStyles('yyyy-mm-dd'),
    sheets: [{ xml }],
  });
  expect(await shownLines(bytes)).toEqual(['2016-12-26']);
  expect((await firstSheet(bytes)).columnWidths.get(0)).toBe(20);
});

test('leaves out what the author hid, and opens on the sheet that was in front', async () => {
  const rows = rowsXml([['a', 'secret', 'c'], ['secret']]).replace('<row r="2"', '<row r="2" hidden="1"');
  const bytes = buildXlsx({
    head: '<bookViews><workbookView activeTab="2"/></bookViews>',
    sheets: [
      { name: 'One', head: '<cols><col min="2" max="2" width="9" hidden="1"/></cols>', rows },
      { name: 'Secret', state: 'veryHidden' },
      { name: 'P&amp;L' },
    ],
  });
  expect(await shownText(bytes)).toBe('One\na\tc\n\nP&L');
  expect((await openWorkbook(bytes)).activeSheet).toBe(1);
});

test('reads the view, merges and styles', async () => {
  const styles = `<fonts><font><b/><i val="0"/><sz val="14"/><color theme="0"/></font></fonts>
    <fills><fill><patternFill patternType="solid"><fgColor theme="4" tint="-0.249977111117893"/></patternFill></fill></fills>
    <borders><border><left/><bottom style="medium"><color indexed="10"/></bottom></border></borders>
    <cellXfs><xf><alignment horizontal="center" vertical="top" wrapText="1"/></xf></cellXfs>`;
  const head =
    '<sheetViews><sheetView rightToLeft="1" showGridLines="0"><pane xSplit="1" ySplit="2" state="frozen"/></sheetView></sheetViews>';
  const tail = '<mergeCells><mergeCell ref="A1:C2"/></mergeCells>';
  const sheet = await firstSheet(buildXlsx({ styles, sheets: [{ head, rows: rowsXml([['a']]), tail }] }));
  expect(sheet.view).toEqual({ frozenRows: 2, frozenColumns: 1, rightToLeft: true, gridLines: false });
  expect(sheet.merges).toEqual([{ top: 0, left: 0, bottom: 1, right: 2 }]);
  expect(sheet.rows[0].styles[0]).toMatchObject({
    font: { size: 14, bold: true, italic: false, color: '#FFFFFF' },
    fill: '#2F5597',
    borders: { bottom: { color: '#FF0000', thick: true } },
    align: 'center',
    verticalAlign: 'top',
    wrap: true,
  });
});

test('shows pictures, text boxes and notes, and the words of each chart', async () => {
  const anchor = (shape) =>
    `<oneCellAnchor><from><col>1</col><row>2</row></from><ext cx="609600" cy="381000"/>${shape}</oneCellAnchor>`;
  const shapes = [
    '<pic><blipFill><blip r:embed="rId1"/></blipFill></pic>',
    '<sp><txBody><p><r><t>Draft</t></r></p></txBody></sp>',
    '<graphicFrame><graphic><chart r:id="rId2"/></graphic></graphicFrame>',
  ];
  const bytes = buildXlsx({
    sheets: [
      {
        links: [
          ['drawing', '../drawing.xml'],
          ['comments', '../comments.xml'],
        ],
      },
    ],
    parts: {
      'xl/drawing.xml': `<wsDr>${shapes.map(anchor).join('')}</wsDr>`,
      'xl/_rels/drawing.xml.rels': relationshipsXml([
        ['image', 'logo.png'],
        ['chart', 'chart.xml'],
      ]),
      'xl/logo.png': Uint8Array.of(0x89, 0x50, 0x4e, 0x47),
      'xl/chart.xml':
        '<chartSpace><chart><title><tx><rich><p><r><t>Sales</t></r></p></rich></tx></title></chart></chartSpace>',
      'xl/comments.xml':
        '<comments><commentList><comment ref="B2"><text><t>Check</t></text></comment></commentList></comments>',
    },
  });
  expect(await shownLines(bytes)).toEqual(['Draft', 'Sales', 'Note on B2: Check']);
  const [picture] = (await firstSheet(bytes)).drawings;
  expect(picture).toMatchObject({
    top: 2,
    left: 1,
    bottom: 4,
    right: expect.closeTo(2),
    content: { kind: 'picture' },
  });
});

describe('a long sheet', () => {
  const bytes = ledgerXlsx(4000);

  test('shows its top rows first, and loses nothing between the pieces that it is read in', async () => {
    const previews = [];
    const sheet = await (
      await openWorkbook(bytes)
    ).sheets[0].read(newWork(), (top) => previews.push(top.rowCount));
    expect(previews).toHaveLength(1);
    expect(previews[0]).toBeLessThan(1000);
    const numbers = sheet.rows.map(({ values }) => values.length === 10 && values[0]);
    expect(numbers).toEqual(Array.from({ length: 4000 }, (_, row) => `INV-${100_000 + row}`));
  });

  test('stops when it is cancelled', async () => {
    const signal = { aborted: false };
    const reading = (await openWorkbook(bytes)).sheets[0].read(
      { pacer: new Pacer(signal) },
      () => (signal.aborted = true),
    );
    await expect(reading).rejects.toMatchObject({ kind: 'cancelled' });
  });
});

test.each([
  ['is cut short', { xml: '<worksheet><sheetData><row><c><v>1</v></c></row>' }],
  ['is not XML', { xml: 'nothing of the kind' }],
  ["has a cell outside Excel's grid", { rows: '<row><c r="A1048577"><v>1</v></c></row>' }],
])('a sheet that %s is refused as damaged', async (_, sheet) => {
  await expect(firstSheet(buildXlsx({ sheets: [sheet] }))).rejects.toThrow('It is damaged or incomplete.');
});

test('a damaged sheet leaves the others readable', async () => {
  const [broken, sound] = [{ xml: '<worksheet><sheetData><row>' }, { rows: rowsXml([['Kept']]) }];
  expect(await shownText(buildXlsx({ sheets: [broken, sound] }))).toBe(
    "Sheet1\n[This sheet can't be opened. It is damaged or incomplete.]\n\nSheet2\nKept",
  );
  await expect(shownText(buildXlsx({ sheets: [broken, broken] }))).rejects.toThrow('damaged');
});

test.each([
  ['big-endian', (xml) => Buffer.from(xml, 'utf16le').swap16()],
  ['little-endian', (xml) => Buffer.from(xml, 'utf16le')],
  ['marked', (xml) => Buffer.from(`\ufeff${xml}`, 'utf16le')],
])('reads parts written in %s UTF-16', async (_, encode) => {
  const parts = Object.entries(xlsxParts({ sheets: [{ name: 'Köln', rows: rowsXml([['Grüße', 2]]) }] }));
  const recoded = parts.map(([name, bytes]) => [name, encode(Buffer.from(bytes).toString())]);
  expect(await shownText(zipSync(Object.fromEntries(recoded)))).toBe('Köln\nGrüße\t2');
});

test('a binary workbook is refused by name', async () => {
  const parts = {
    '_rels/.rels': relationshipsXml([['officeDocument', 'xl/workbook.bin']]),
    'xl/workbook.bin': 'x',
  };
  await expect(openWorkbook(zipSync(xlsxParts({ sheets: [], parts })))).rejects.toThrow('XLSB');
});
