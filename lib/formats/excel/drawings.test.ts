import { strToU8, zipSync } from 'fflate';
import { utils, write } from 'cfb';

import { firstSheet, shownLines, shownText } from '@/testing/excel';
import {
  bof,
  buildXls,
  characters,
  double,
  EOF,
  formulaCell,
  labelCell,
  longs,
  numberCell,
  record,
  text,
  words,
  xlsStream,
} from '@/testing/fixtures/xls';
import { buildXlsx, relationshipsXml, rowsXml } from '@/testing/fixtures/xlsx';

const PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
const SALES = [
  ['Month', 'Sales'],
  ['May', 12],
  ['June', 30],
];
const CHART_LINES = ['By month', '\tSales', 'May\t12', 'June\t30'];

describe('a picture in a cell', () => {
  const inB1 = {
    top: 0,
    left: 1,
    bottom: 1,
    right: 2,
    content: { kind: 'picture', picture: { bytes: PNG } },
  };
  const WPS_FORMULA = '=DISPIMG("ID_7",1)';
  const WPS_PARTS = {
    'xl/cellimages.xml':
      '<etc:cellImages><etc:cellImage><xdr:pic><xdr:cNvPr name="ID_7"/><a:blip r:embed="rId1"/></xdr:pic></etc:cellImage></etc:cellImages>',
    'xl/_rels/cellimages.xml.rels': relationshipsXml([['image', 'media/a.png']]),
    'xl/media/a.png': PNG,
  };

  test('from Excel is shown over its merge, in place of #VALUE!', async () => {
    const bytes = buildXlsx({
      sheets: [
        {
          rows: '<row><c t="str"><v>Logo</v></c><c t="e" vm="1"><v>#VALUE!</v></c></row>',
          tail: '<mergeCells><mergeCell ref="B1:C2"/></mergeCells>',
        },
      ],
      links: [
        ['sheetMetadata', 'metadata.xml'],
        ['rdRichValue', 'values.xml'],
        ['rdRichValueStructure', 'structures.xml'],
        ['richValueRel', 'rel.xml'],
      ],
      parts: {
        'xl/metadata.xml':
          '<metadata><metadataTypes><metadataType name="XLDAPR"/><metadataType name="XLRICHVALUE"/></metadataTypes><futureMetadata name="XLRICHVALUE"><bk><extLst><ext><xlrd:rvb i="0"/></ext></extLst></bk></futureMetadata><valueMetadata><bk><rc t="2" v="0"/></bk></valueMetadata></metadata>',
        'xl/values.xml': '<rvData><rv s="0"><v>5</v><v>0</v></rv></rvData>',
        'xl/structures.xml':
          '<rvStructures><s><k n="CalcOrigin"/><k n="_rvRel:LocalImageIdentifier"/></s></rvStructures>',
        'xl/rel.xml': '<richValueRels><rel r:id="rId1"/></richValueRels>',
        'xl/_rels/rel.xml.rels': relationshipsXml([['image', 'media/a.png']]),
        'xl/media/a.png': PNG,
      },
    });
    expect((await firstSheet(bytes)).drawings).toMatchObject([{ ...inB1, bottom: 2, right: 3 }]);
    expect(await shownLines(bytes)).toEqual(['Logo']);
  });

  test.each([WPS_FORMULA, WPS_FORMULA.replaceAll('"', '&quot;')])(
    'from WPS is shown in place of %s',
    async (stored) => {
      const rows = `<row><c t="str"><v>Logo</v></c><c t="str"><f>_xlfn.${stored.slice(1)}</f><v>${stored}</v></c></row>`;
      const bytes = buildXlsx({
        sheets: [{ rows }],
        links: [['cellImage', 'cellimages.xml']],
        parts: WPS_PARTS,
      });
      expect((await firstSheet(bytes)).drawings).toMatchObject([inB1]);
      expect(await shownLines(bytes)).toEqual(['Logo']);
    },
  );

  test('from WPS is shown in an XLS file too', async () => {
    const file = utils.cfb_new();
    const records = [formulaCell(0, 1, words(0, 0, 0, 0xffff)), record(0x0207, text(WPS_FORMULA))];
    const parts = Object.entries(WPS_PARTS).map(([name, part]) => [
      name,
      typeof part === 'string' ? strToU8(part) : part,
    ]);
    utils.cfb_add(file, 'Workbook', xlsStream({ sheets: [{ records }] }));
    utils.cfb_add(file, 'ETCellImageData', Buffer.from(zipSync(Object.fromEntries(parts))));
    expect((await firstSheet(new Uint8Array(write(file, { type: 'buffer' })), 'xls')).drawings).toMatchObject(
      [inB1],
    );
  });
});

test('an embedded object is shown as its picture', async () => {
  const shape =
    '<v:shape id="a"><v:imagedata o:relid="rId1"/><br><x:Anchor>\n 1, 0, 2, 10, 3, 0, 6, 0</x:Anchor></v:shape>';
  const bytes = buildXlsx({
    sheets: [{ links: [['vmlDrawing', '../objects.vml']] }],
    parts: {
      'xl/objects.vml': `<xml>${shape}</xml>`,
      'xl/_rels/objects.vml.rels': relationshipsXml([['image', 'media/a.png']]),
      'xl/media/a.png': PNG,
    },
  });
  expect((await firstSheet(bytes)).drawings).toMatchObject([
    { left: 1, top: 2.5, right: 3, bottom: 6, content: { kind: 'picture' } },
  ]);
});

test("an XLSX chart with no copy of its values takes them from another sheet's cells", async () => {
  const source = (name, kind, area) =>
    `<${name}><${kind}Ref><f>'Sam''s data'!${area}</f></${kind}Ref></${name}>`;
  const series =
    source('tx', 'str', 'B1') + source('cat', 'num', '$A$2:$A$3') + source('val', 'num', '$B$2:$B$3');
  const bytes = buildXlsx({
    sheets: [
      { name: 'Chart', type: 'chartsheet', links: [['drawing', '../drawing.xml']] },
      { name: "Sam's data", state: 'hidden', rows: rowsXml(SALES) },
    ],
    parts: {
      'xl/drawing.xml':
        '<wsDr><absoluteAnchor><graphicFrame><chart r:id="rId1"/></graphicFrame></absoluteAnchor></wsDr>',
      'xl/_rels/drawing.xml.rels': relationshipsXml([['chart', 'chart.xml']]),
      'xl/chart.xml': `<chartSpace><chart><title><tx><rich><p><r><t>By month</t></r></p></rich></tx></title><plotArea><barChart><ser>${series}</ser></barChart></plotArea></chart></chartSpace>`,
    },
  });
  expect(await shownLines(bytes)).toEqual(CHART_LINES);
});

describe('an XLS chart', () => {
  const holding = (parent, ...members) => Buffer.concat([parent, record(0x1033), ...members, record(0x1034)]);
  const wordsRecord = (value) => record(0x100d, words(0), [value.length], characters(value));
  const source = (kind, column) =>
    record(0x1051, [kind, 2], words(0, 0, 11), [0x3b], words(0, 1, 2, column, column));
  const STACKED_BARS = record(0x1017, words(0, 50, 3));
  const chart = holding(
    record(0x1002),
    holding(
      record(0x1003),
      wordsRecord('Sales'),
      source(1, 1),
      source(2, 0),
      holding(record(0x1006, words(0xffff, 0, 0)), record(0x100a, [0, 128, 0, 0], longs(0), words(1, 0))),
    ),
    holding(
      record(0x1041),
      holding(record(0x101d, words(1)), record(0x101f, double(0), double(50), Buffer.alloc(24), words(0x1d))),
      holding(record(0x1014), STACKED_BARS),
    ),
    holding(record(0x1025), wordsRecord('By month'), record(0x1027, words(1))),
  );
  const cells = SALES.flatMap((row, at) =>
    row.map((value, column) => (typeof value === 'number' ? numberCell : labelCell)(at, column, value)),
  );
  const links = [record(0x01ae, words(2, 0x0401)), record(0x0017, words(1, 0, 1, 1))];
  const chartSheet = { kind: 0x20, records: [chart] };

  test('has its type, colour, axis and the values of its cells', async () => {
    const bytes = buildXls({ globals: links, sheets: [chartSheet, { hidden: true, records: cells }] });
    expect(await shownLines(bytes, 'xls')).toEqual(CHART_LINES);
    expect((await firstSheet(bytes, 'xls')).drawings[0].content.chart.plots).toMatchObject([
      {
        type: 'bar',
        stacking: 'stacked',
        gap: 0.5,
        valueAxis: { min: undefined, max: 50 },
        series: [{ color: '#008000' }],
      },
    ]);
  });

  test('of cells in another file shows its own copy of them', async () => {
    const copy = [
      record(0x1065, words(1)),
      numberCell(0, 0, 12),
      numberCell(1, 0, 30),
      record(0x1065, words(2)),
      labelCell(0, 0, 'May'),
      labelCell(1, 0, 'June'),
    ];
    expect(
      await shownLines(buildXls({ sheets: [{ ...chartSheet, records: [chart, ...copy] }] }), 'xls'),
    ).toEqual(CHART_LINES);
  });

  test('on an Excel 95 sheet lies where its object does', async () => {
    const object = record(0x005d, longs(1), words(5, 1, 0, 1, 0, 2, 0, 3, 0, 6, 0));
    const bytes = xlsStream({
      version: 0x0500,
      sheets: [{ records: [object, bof(0x20), holding(record(0x1002)), EOF] }],
    });
    expect((await firstSheet(bytes, 'xls')).drawings).toMatchObject([
      { left: 1, top: 2, right: 3, bottom: 6, content: { kind: 'chart' } },
    ]);
  });

  test('that is damaged is read or refused, and never hits a bug', async () => {
    for (let at = 0; at < chart.length; at++) {
      const damaged = Buffer.from(chart).fill(at % 2 ? 0xff : 0x3b, at, at + 1);
      const bytes = xlsStream({
        globals: links,
        sheets: [{ kind: 0x20, records: [damaged] }, { records: cells }],
      });
      expect(await shownText(bytes, 'xls')).toContain('June\t30');
    }
  });
});
