import { extractText } from '@/lib/extract/extract-text';
import { joinPassages } from '@/lib/extract/join-passages';
import { memorySource } from '@/lib/files/file-system';
import { readSlides } from '@/lib/formats/slides/read-slides';
import { searchedText } from '@/lib/formats/slides/searched-text';
import { Pacer } from '@/lib/utils/pacer';
import { compoundFile, record as artRecord, u16, u32 } from '@/testing/fixtures/office-binary';
import { buildPpt } from '@/testing/fixtures/old-decks';
import { shape, textBox } from '@/testing/fixtures/old-shapes';
import { AT_DATA, doc } from '@/testing/fixtures/word-doc';
import {
  bof,
  characters,
  double,
  EOF,
  labelCell,
  numberCell,
  numberFormat,
  record,
  words,
  xlsStream,
} from '@/testing/fixtures/xls';

const holding = (parent, ...members) => Buffer.concat([parent, record(0x1033), ...members, record(0x1034)]);
const wordsRecord = (value) => record(0x100d, words(0), [value.length], characters(value));
const title = (value, owner) => holding(record(0x1025), wordsRecord(value), record(0x1027, words(owner)));

const EUROS = 164;
const DATASHEET = [
  [null, 'May', 'Draft', 'June'],
  ['North', 12, 1, 30],
  ['South', 7.5, 2, null],
  ['Unused', 3, 3, 3],
];

/** Its last row and its "Draft" column are not plotted. */
function graphStream(hasSeriesInRows = true) {
  const cells = DATASHEET.flatMap((values, row) =>
    values.flatMap((value, column) => {
      if (value === null) return [];
      return typeof value === 'number'
        ? record(0x0003, words(row, column), [0], words(row === 2 ? EUROS : 0), double(value))
        : record(0x0004, words(row, column), [0], words(0), [value.length], characters(value));
    }),
  );
  return Buffer.concat([
    ...[bof(0x0005, 0x0680), numberFormat(EUROS, '0.00 "€"'), EOF, bof(0x8000, 0x0680)],
    record(0x1053, words(0, 3)),
    record(0x1054, words(0, 2, 3, 4)),
    record(0x1055, [Number(hasSeriesInRows)], words(0, 0), [1]),
    ...cells,
    holding(
      record(0x1002),
      holding(record(0x1003), wordsRecord('North')),
      title('Orders', 2),
      title('By month', 1),
    ),
    EOF,
  ]);
}
const GRAPH_TEXT = 'By month\nOrders\n\tNorth\tSouth\nMay\t12\t7.50 €\nJune\t30';

function excelStream() {
  const source = (kind, column) =>
    record(0x1051, [kind, 2], words(0, 0, 11), [0x3b], words(0, 0, 0, column, column));
  const chart = holding(
    record(0x1002),
    holding(record(0x1003), wordsRecord('Sales'), source(1, 1), source(2, 0)),
    holding(record(0x1041), holding(record(0x1014), record(0x1017, words(0, 50, 0)))),
    title('By month', 1),
  );
  return xlsStream({
    globals: [record(0x01ae, words(2, 0x0401)), record(0x0017, words(1, 0, 1, 1))],
    sheets: [
      { kind: 0x20, records: [chart] },
      { records: [labelCell(0, 0, 'May'), numberCell(0, 1, 12), labelCell(5, 0, 'Not in the chart')] },
    ],
  });
}

function deckWith(programId, stream) {
  const object = shape({
    type: 75,
    box: [36, 36, 300, 200],
    more: [artRecord(0xf011, [artRecord(3009, [u32(1)])])],
  });
  return buildPpt([{ shapes: [textBox('After'), object] }], {
    objects: [{ programId, file: compoundFile({ Workbook: stream }) }],
  });
}

function letterWith(programId, stream) {
  const picture = Buffer.alloc(68);
  picture.set(Buffer.concat([u32(68), u16(68, 8)]));
  picture.set(u16(6000, 4000, 1000, 1000), 28);
  return doc(
    [
      `\x13 EMBED ${programId} \\s `,
      { text: '\x14', run: Buffer.concat([u16(0x6a03), u32(1234)]) },
      { text: '\x01', run: AT_DATA },
      '\x15\rAfter\r',
    ],
    { data: picture, streams: { 'ObjectPool/_1234/Workbook': stream } },
  );
}

describe.each([
  ['ppt', deckWith],
  ['doc', letterWith],
])('the text of a %s file', (format, fileWith) => {
  const textWith = (programId, stream) =>
    joinPassages(extractText(memorySource(fileWith(programId, stream)), format, { pacer: new Pacer() }));

  test("has a Graph chart's titles and the cells that it plots, in their formats", async () => {
    expect(await textWith('MSGraph.Chart.8', graphStream())).toBe(`${GRAPH_TEXT}\nAfter`);
    expect(await textWith('MSGraph.Chart.8', graphStream(false))).toContain('\tMay\tJune\nNorth\t12\t30\n');
  });

  test("has an Excel chart's title and values, and nothing else of its workbook", async () => {
    expect(await textWith('Excel.Chart.8', excelStream())).toBe('By month\n\tSales\nMay\t12\nAfter');
  });

  test('has nothing of an object that is not a chart', async () => {
    expect(await textWith('Excel.Sheet.8', excelStream())).toBe('After');
  });

  test('survives a chart that is cut short or damaged', async () => {
    const whole = graphStream();
    for (let at = 0; at < whole.length; at += 7) {
      for (const stream of [whole.subarray(0, at + 1), Buffer.from(whole).fill(0xff, at, at + 1)])
        expect(await textWith('MSGraph.Chart.8', stream)).toMatch(/After$/);
    }
  });
});

test("Find has a chart's words on a slide that is read for drawing", async () => {
  const deck = await readSlides(deckWith('MSGraph.Chart.8', graphStream()), 'ppt');
  expect(searchedText(await deck.slide(0)).text).toBe(`${GRAPH_TEXT}\nAfter\n`);
});
