import fs from 'node:fs';

import { PLAIN_LAYOUT } from '@/lib/formats/word/formatting';
import { A4_PAGE } from '@/lib/formats/word/model';
import { Pacer } from '@/lib/utils/pacer';
import { buildEmf, emf, RED } from '@/testing/fixtures/metafiles';
import {
  cell,
  chartDocx,
  docx,
  drawing,
  field,
  paragraph,
  picture,
  row,
  run,
  table,
} from '@/testing/fixtures/word-docx';
import { complaints, pageTexts, qpdf } from '@/testing/pdf-checks';
import { convertWord, testFonts } from '@/testing/pdf-fonts';
import { boxOfColor, pictureOf, wordsOf } from '@/testing/pdf-words';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { wordToPdf } from './word-to-pdf';

/** Two pixels: red on the left, blue on the right. */
const BMP = new Uint8Array(
  Buffer.from(
    `424d3e0000000000000036000000280000000200000001000000010018000000000008000000${'00'.repeat(16)}0000ffff00000000`,
    'hex',
  ),
);

async function converted(bytes) {
  const notes = [];
  return { pdf: await convertWord(bytes, { onNote: (note) => notes.push(note) }), notes };
}

const topOf = (words, wanted) => words.find(({ text }) => text === wanted).top;

describe('pictures', () => {
  const turned = (attributes) =>
    drawing(
      `<pic:pic><pic:blipFill><a:blip r:embed="image"/></pic:blipFill><pic:spPr><a:xfrm ${attributes}/></pic:spPr></pic:pic>`,
    );

  test.each([
    ['as it is', '', 'rbrb'],
    ['turned right', 'rot="5400000"', 'rrbb'],
    ['turned left', 'rot="16200000"', 'bbrr'],
    ['mirrored', 'flipH="1"', 'brbr'],
    ['mirrored and turned right', 'rot="5400000" flipH="1"', 'bbrr'],
  ])('a BMP is drawn %s', async (_, attributes, corners) => {
    const { pdf, notes } = await converted(docx(paragraph(turned(attributes)), { image: BMP }));
    const { colorAt } = pictureOf(pdf);
    const seen = [colorAt(80, 85), colorAt(164, 85), colorAt(80, 164), colorAt(164, 164)];
    expect([seen, notes]).toEqual([[...corners].map((one) => (one === 'r' ? '#ff0000' : '#0000ff')), []]);
  });

  test('a chart is painted, with its text', async () => {
    const { pdf, notes } = await converted(chartDocx());
    expect(['Harvest', 'Apples', 'Pears'].filter((word) => !pageTexts(pdf)[0].includes(word))).toEqual([]);
    expect(boxOfColor(pictureOf(pdf), '#4472c4').bottom).toBeGreaterThan(100);
    expect([notes, complaints(pdf)]).toEqual([[], []]);
  });

  test('a metafile is painted over its frame', async () => {
    const image = buildEmf([
      emf.noPen,
      emf.brush(RED),
      emf.rectangle(0, 0, 72, 36),
      emf.font('Arial', -20),
      emf.text('图 map', 80, 40),
    ]);
    const { pdf, notes } = await converted(docx(paragraph(picture(100)), { image: new Uint8Array(image) }));
    const { left, right, top, bottom } = boxOfColor(pictureOf(pdf), '#ff0000');
    expect([left, top, right, bottom]).toEqual([72, 72, 122, 122].map((side) => expect.closeTo(side, -0.5)));
    expect([pageTexts(pdf), notes]).toEqual([['图map'], []]);
  });

  test('one that cannot be drawn is named', async () => {
    const { notes } = await converted(
      docx(paragraph(picture(100, 'Floor plan')), { image: Uint8Array.of(73, 73, 42, 0) }),
    );
    expect(notes).toEqual([expect.stringMatching(/^1 picture.*"Floor plan"/)]);
  });
});

test('links keep their addresses over their words, and others are named', async () => {
  const addresses = ['https://example.org/a (é)?b=1%20', 'mailto:ann@example.org', 'file:///C:/plan.xls'];
  const links = addresses.map((address, index) =>
    paragraph(run('See ') + field(`HYPERLINK "${address}"`, `link${index}`)),
  );
  const { pdf, notes } = await converted(docx(links.join('')));
  const objects = Object.values(JSON.parse(qpdf(pdf, '--json=2').toString()).qpdf[1]).map(
    ({ value }) => value,
  );
  const annotations = objects.filter((object) => object?.['/Subtype'] === '/Link');
  expect(annotations.map((link) => link['/A']['/URI'].slice(2))).toEqual([
    'https://example.org/a%20(%C3%A9)?b=1%20',
    addresses[1],
  ]);
  const word = wordsOf(pdf).find(({ text }) => text === 'link0');
  const box = [word.left, A4_PAGE.heightPt - word.bottom, word.right, A4_PAGE.heightPt - word.top];
  expect(annotations[0]['/Rect']).toEqual(box.map((side) => expect.closeTo(side, 0)));
  expect(notes).toEqual([expect.stringContaining(addresses[2])]);
});

test.each([
  ['an anchor', `<w:hyperlink w:anchor="_Toc1">${run('Summary')}</w:hyperlink>`],
  ['a hyperlink field', field('HYPERLINK \\l "_Toc1"', 'Summary')],
  ['a cross-reference', field('REF _Ref1 \\h', 'Summary')],
])('a link within the document keeps its words, and its loss is named: %s', async (_, link) => {
  const { pdf, notes } = await converted(docx(paragraph(link)));
  expect([pageTexts(pdf), notes]).toEqual([
    ['Summary'],
    [expect.stringMatching(/^Links within the document/)],
  ]);
});

test('what the reader left out is named', async () => {
  const blocks = [{ kind: 'paragraph', layout: PLAIN_LAYOUT, inlines: [], sizePt: 11 }];
  const sections = [{ page: A4_PAGE, startsPage: true, header: {}, footer: {}, blocks }];
  const onNote = jest.fn();
  await wordToPdf(
    { sections, notes: [], omitted: ['comments'] },
    testFonts,
    { pacer: new Pacer() },
    { onNote },
  );
  expect(onNote.mock.calls).toEqual([['Left out of the PDF: comments.']]);
});

test('page numbers follow the start and format of each section', async () => {
  const section = (text, numbering) =>
    paragraph(
      text,
      `<w:sectPr><w:footerReference w:type="default" r:id="footer"/><w:pgNumType ${numbering}/></w:sectPr>`,
    );
  const body =
    section(`${run('A')}<w:r><w:br w:type="page"/></w:r>${run('B')}`, 'w:fmt="lowerRoman"') +
    section('C', 'w:start="1"') +
    section('D', 'w:fmt="hindiNumbers"') +
    paragraph('E');
  const footer = paragraph(field('PAGE', '9') + run('/') + field('NUMPAGES', '9'));
  expect(pageTexts(await convertWord(docx(body, { footer })))).toEqual([
    'Ai/5',
    'Bii/5',
    'C1/5',
    'D२/5',
    'E3/5',
  ]);
});

describe('tables', () => {
  test('a total stays beside its label, though a label above would wrap in our wider font', async () => {
    const lines = (...texts) => texts.map((text) => paragraph(text)).join('');
    const labels = lines('Gross', 'Deductions as a share of the gross', 'Net', '', 'Total');
    const words = wordsOf(
      await convertWord(docx(table([165, 100], [[labels, lines('900', '10%', '810', '', '1,650')]]))),
    );
    expect(Math.abs(topOf(words, 'Total') - topOf(words, '1,650'))).toBeLessThan(2);
  });

  test('text sits at the bottom of a cell if asked, and a row keeps its height', async () => {
    const low = cell('Low', '<w:vAlign w:val="bottom"/>');
    const words = wordsOf(
      await convertWord(docx(table([100, 100], [row(['High', low], '<w:trHeight w:val="2000"/>')]))),
    );
    expect(topOf(words, 'Low') - topOf(words, 'High')).toBeGreaterThan(70);
  });
});

describeWithPublicDocuments('a public budget', () => {
  test.each([
    [2, '1,650'],
    [3, '2,192'],
  ])('has the total of page %i beside its label', async (page, total) => {
    const { path } = publicDocuments('docx').find(({ file }) => file.includes('IllustrativeCases'));
    const words = wordsOf(await convertWord(fs.readFileSync(path)), { page });
    const beside = words.filter(({ top }) => Math.abs(top - topOf(words, total)) < 3);
    expect(beside.map(({ text }) => text)).toEqual(['Total', 'Gain', total]);
  });
});
