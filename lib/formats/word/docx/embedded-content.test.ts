import { strToU8 } from 'fflate';

import { Pacer } from '@/lib/utils/pacer';
import {
  chartDocx,
  docx,
  docxEntries,
  drawing,
  field,
  paragraph,
  run,
  zipped,
} from '@/testing/fixtures/word-docx';
import { wordPlainText } from '@/testing/word-text';

import { readWord } from '../read-word';

const read = (bytes) => readWord(bytes, 'docx', { pacer: new Pacer() });
const firstBlock = async (bytes) => (await read(bytes)).sections[0].blocks[0];

describe('a bound content control', () => {
  const DATA =
    '<n:bill xmlns:n="urn:bill" paid="true"><n:sum>1</n:sum><n:sum>318.40</n:sum><n:due>2026-03-04</n:due></n:bill>';
  const control = (path, content, kind = '') =>
    `<w:sdt><w:sdtPr><w:dataBinding w:xpath="/n:bill[1]/${path}" w:storeItemID="{1}"/>${kind}</w:sdtPr><w:sdtContent>${content}</w:sdtContent></w:sdt>`;

  test.each([
    ['in a line', paragraph(run('Total due: ') + control('n:sum[2]', run('0.00'))), 'Total due: 318.40'],
    ['around a paragraph', control('n:sum[2]', paragraph('0.00')) + paragraph('Thanks'), '318.40\nThanks'],
    ['as a check box', paragraph(control('@paid', run('☐'), '<w:checkbox/>')), '☒'],
    [
      'as a date',
      paragraph(control('n:due[1]', run('old'), '<w:date><w:dateFormat w:val="d MMMM yyyy"/></w:date>')),
      '4 March 2026',
    ],
    ['with no such data', paragraph(control('n:tax[1]', run('stored'))), 'stored'],
  ])('%s shows what Word shows', async (_, body, text) => {
    expect(wordPlainText(await read(docx(body, { customXml: strToU8(DATA) })))).toBe(text);
  });
});

test.each([
  [
    'a picture',
    drawing(
      '<pic:pic><pic:blipFill><a:blip r:embed="image"/></pic:blipFill><pic:spPr><a:xfrm rot="16200000" flipH="1"/></pic:spPr></pic:pic>',
    ).replace('cy="1270000"', 'cy="635000"'),
  ],
  [
    'an old-style picture',
    '<w:r><w:pict><v:shape style="width:100pt;height:50pt;rotation:270;flip:x"><v:imagedata r:id="image"/></v:shape></w:pict></w:r>',
  ],
])('%s that was turned and flipped stays so, in a box of its turned size', async (_, content) => {
  expect(await firstBlock(docx(paragraph(content)))).toMatchObject({
    widthPt: expect.closeTo(50),
    heightPt: expect.closeTo(100),
    transform: { rotation: 270, flipH: true, flipV: false, widthRatio: expect.closeTo(2) },
  });
});

test("a chart is read, and its words and values are in the document's text", async () => {
  expect(await firstBlock(chartDocx())).toMatchObject({
    label: 'Chart: Harvest',
    chart: { title: 'Harvest' },
  });
  expect(wordPlainText(await read(chartDocx()))).toBe('Harvest\n\tKilos\nApples\t12\nPears\t7.5');
});

test("links and a section's page numbering are kept", async () => {
  const entries = docxEntries(paragraph(field('HYPERLINK "https://example.com/" \\l "top"', 'Site')));
  entries['word/document.xml'] = entries['word/document.xml'].replace(
    '<w:sectPr>',
    '$&<w:pgNumType w:fmt="lowerRoman" w:start="3"/>',
  );
  expect((await read(zipped(entries))).sections).toMatchObject([
    {
      pageNumbers: { format: 'lowerRoman', start: 3 },
      blocks: [{ inlines: [{ link: 'https://example.com/#top' }] }],
    },
  ]);
});
