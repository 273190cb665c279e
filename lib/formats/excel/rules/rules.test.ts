import * as fc from 'fast-check';

import { firstSheet, newWork } from '@/testing/excel';
import { buildXls, longs, numberCell, record, words } from '@/testing/fixtures/xls';
import { buildXlsx, rowsXml } from '@/testing/fixtures/xlsx';

import { parseRange } from '../cell-address';
import { rowBoxes } from '../grid/boxes';
import { cellAt, layOut } from '../grid/grid';
import { compileFormula } from './formula';

const WHITE_TEXT = 1;
const STYLES = `<fonts><font/><font><color theme="0"/></font></fonts><cellXfs><xf/><xf fontId="1"/></cellXfs>
  <dxfs><dxf><fill><patternFill><bgColor rgb="FFC00000"/></patternFill></fill></dxf>
  <dxf><font><color rgb="FF006100"/></font><fill><patternFill><bgColor rgb="FFC6EFCE"/></patternFill></fill></dxf></dxfs>
  <tableStyles><tableStyle name="Own"><tableStyleElement type="headerRow" dxfId="0"/></tableStyle></tableStyles>`;
const [RED, GREEN] = ['#C00000', '#C6EFCE'];

const gridOf = async (bytes, format) => layOut(await firstSheet(bytes, format), newWork().pacer);
const styleAt = (grid, name) => cellAt(grid, parseRange(name).top, parseRange(name).left).style;

describe('a table', () => {
  const tableOf = (name, heading = 'Item') =>
    gridOf(
      buildXlsx({
        styles: STYLES,
        sheets: [
          { rows: rowsXml([[heading, 'Price'], ['Tea'], ['Milk', 1]]), links: [['table', '../table.xml']] },
        ],
        parts: {
          'xl/table.xml': `<table ref="A1:B3"><tableStyleInfo name="${name}" showRowStripes="1"/></table>`,
        },
      }),
    );

  test('has the heading and stripes of its style, also in empty cells', async () => {
    const grid = await tableOf('TableStyleMedium2');
    expect(styleAt(grid, 'A1')).toMatchObject({ fill: '#4472c4', font: { bold: true, color: '#ffffff' } });
    expect(rowBoxes(grid, 1, [0, 5]).paints.map(({ column, fill }) => [column, fill])).toEqual([
      [0, '#DAE3F3'],
      [1, '#DAE3F3'],
    ]);
    expect(styleAt(grid, 'A3').fill).toBeUndefined();
  });

  test("takes the workbook's own style", async () => {
    expect(styleAt(await tableOf('Own', ['Item', WHITE_TEXT]), 'A1')).toMatchObject({
      fill: RED,
      font: { color: '#FFFFFF' },
    });
  });

  test('of an unknown style keeps its white heading readable', async () => {
    expect(styleAt(await tableOf('Lost', ['Item', WHITE_TEXT]), 'A1').font.color).toBe('#000000');
  });
});

describe('a conditional format', () => {
  const ROWS = [
    [5, 'Paid'],
    [20, 'Due'],
    [20, 'unpaid'],
    [[95, WHITE_TEXT], 'paid'],
  ];
  const formatted = (rules) =>
    gridOf(
      buildXlsx({
        styles: STYLES,
        sheets: [
          {
            rows: rowsXml(ROWS),
            tail: `<conditionalFormatting sqref="A1:A4">${rules}</conditionalFormatting>`,
          },
        ],
      }),
    );
  const fillsOf = (grid) => ROWS.map((_, row) => cellAt(grid, row, 0).style.fill);
  const rule = (attributes, ...formulas) =>
    `<cfRule dxfId="0" ${attributes}>${formulas.map((text) => `<formula>${text}</formula>`).join('')}</cfRule>`;

  test.each([
    [rule('type="cellIs" operator="greaterThan"', '$A$2'), [4]],
    [rule('type="cellIs" operator="between"', '20', '5'), [1, 2, 3]],
    [rule('type="expression"', '$B1="Paid"'), [1, 4]],
    [rule('type="expression"', 'MOD(ROW(),2)=0'), [2, 4]],
    [rule('type="containsText"', 'NOT(ISERROR(SEARCH("paid",B1)))'), [1, 3, 4]],
    [rule('type="top10" rank="1" bottom="1"'), [1]],
    [rule('type="aboveAverage"'), [4]],
    [rule('type="duplicateValues"'), [2, 3]],
  ])('%s fills the rows %j', async (xml, rows) => {
    expect(fillsOf(await formatted(xml))).toEqual(
      [1, 2, 3, 4].map((row) => (rows.includes(row) ? RED : undefined)),
    );
  });

  test('of the highest priority wins', async () => {
    const first = '<cfRule type="expression" dxfId="1" priority="1"><formula>A1=20</formula></cfRule>';
    expect(fillsOf(await formatted(rule('type="expression" priority="2"', 'TRUE') + first))).toEqual([
      RED,
      GREEN,
      GREEN,
      RED,
    ]);
  });

  test('of a colour scale blends its colours', async () => {
    const scale =
      '<colorScale><cfvo type="min"/><cfvo type="num" val="35"/><color rgb="FF000000"/><color rgb="FF0000FE"/></colorScale>';
    expect(fillsOf(await formatted(`<cfRule type="colorScale">${scale}</cfRule>`))).toEqual([
      '#000000',
      '#00007F',
      '#00007F',
      '#0000FE',
    ]);
  });

  test.each([rule('type="expression"', 'COUNTIF(Late,A1)'), rule('type="dataBar"')])(
    'that is not drawn leaves white text readable: %s',
    async (xml) => {
      expect(styleAt(await formatted(xml), 'A4')).toMatchObject({
        fill: undefined,
        font: { color: '#000000' },
      });
    },
  );

  test('in an XLS file compares with its formula', async () => {
    const range = words(0, 1, 0, 0);
    const [greaterThan, hasFill, red] = [5, 1 << 29, 10 << 7];
    const records = [
      numberCell(0, 0, 5),
      numberCell(1, 0, 20),
      record(0x01b0, words(1, 0), range, words(1), range),
      record(0x01b1, [1, greaterThan], words(3, 0), longs(hasFill), words(0, 0, red), [0x1e], words(10)),
    ];
    const grid = await gridOf(buildXls({ sheets: [{ records }] }), 'xls');
    expect(['A1', 'A2'].map((name) => styleAt(grid, name).fill)).toEqual([undefined, '#FF0000']);
  });
});

describe('a formula', () => {
  const resultOf = (text) =>
    compileFormula(text, { top: 0, left: 0 })?.({ row: 0, column: 0, valueAt: () => null });

  test.each([
    ['1+2*3-4', 3],
    ['-(1+2)<-2', true],
    ['A1=""', true],
    ['A1=0', true],
    ['"a">99', true],
    ['"say ""hi"""&"!"', 'say "hi"!'],
    ['50%*4', 2],
    ['ISERROR(1/0)', true],
    ['SUM(A1:A9)', undefined],
    ["'Other sheet'!A1", undefined],
  ])('%s is %j', (text, result) => {
    expect(resultOf(text)).toBe(result);
  });

  test('of any tokens is worked out or left alone, without an error', () => {
    const token = fc.constantFrom(
      ...'( ) , " "a" 1 .5 A1 $B$2 - + & <> % AND( IF( MOD( LEFT( ROW( constructor( TRUE'.split(' '),
    );
    const property = fc.property(fc.array(token, { maxLength: 8 }), (tokens) => {
      expect(typeof (resultOf(tokens.join('')) ?? 0)).toMatch(/number|string|boolean/);
    });
    fc.assert(property, { seed: 5, numRuns: 2000 });
  });
});
