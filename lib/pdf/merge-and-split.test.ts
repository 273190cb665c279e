import fs from 'node:fs';

import { degrees, PDFDocument, PDFString } from 'pdf-lib';

import { Pacer } from '@/lib/utils/pacer';
import {
  HELVETICA,
  numberedDocument,
  numberedPdf,
  pdfOfObjects,
  showing,
  streamOf,
} from '@/testing/fixtures/tool-pdfs';
import { inkBox } from '@/testing/ink';
import { complaints, encrypted, expanded, pageTexts, permissionsOf, qpdf } from '@/testing/pdf-checks';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { mergePdfs } from './merge';
import { openPdf } from './open';
import { splitterFor } from './split';

const work = { pacer: new Pacer() };
const opener = (bytes, password?) => () => openPdf(bytes, work, password);
const merged = (...files) =>
  mergePdfs(
    files.map((bytes) => opener(bytes)),
    work,
  );
const part = async (bytes, first, last = first) =>
  splitterFor(await openPdf(bytes, work))({ first, last }, work);
const structure = (bytes) => JSON.parse(qpdf(bytes, '--json').toString());
const formValues = (bytes, password = '') =>
  JSON.parse(qpdf(bytes, `--password=${password}`, '--json', '--json-key=acroform').toString())
    .acroform.fields.map(({ value }) => value)
    .sort();

async function filledForm(...values) {
  const document = await numberedDocument('Form', values.length);
  values.forEach((value, page) => {
    const field = document.getForm().createTextField(`person.answer${page}`);
    field.setText(value);
    field.addToPage(document.getPage(page));
  });
  return document.save();
}

const form = (text, entries = '') => streamOf(showing(text), `/Subtype/Form/BBox[0 0 300 99]${entries}`);

/** Two pages that share their resources, link to each other by name and have a bookmark each. */
const tangled = (label) =>
  pdfOfObjects(
    '<</Type/Catalog/Pages 2 0 R/Outlines<</First 10 0 R>>/Names<</Dests<</Kids[<</Names[(a)[3 0 R/Fit](b)<</D[4 0 R/Fit]>>]>>]>>>>>>',
    '<</Type/Pages/Kids[3 0 R 4 0 R]/Count 2/MediaBox[0 0 300 99]/Resources 5 0 R>>',
    '<</Type/Page/Parent 2 0 R/Contents 6 0 R/Annots[<</Subtype/Link/Rect[0 0 9 9]/A<</S/GoTo/D(b)>>>> 12 0 R]>>',
    '<</Type/Page/Parent 2 0 R/Contents 7 0 R/Annots[<</Subtype/Link/Rect[0 0 9 9]/Dest(a)>> 13 0 R]>>',
    `<</Font<</F ${HELVETICA}>>/XObject<</One 8 0 R/Two 9 0 R/Inner 14 0 R>>>>`,
    streamOf('/One Do'),
    streamOf('/Two Do'),
    form(`${label} kept`, '/Resources 5 0 R'),
    streamOf('/Inner Do', '/Subtype/Form/BBox[0 0 300 99]'),
    '<</Title(Opening)/Dest(a)/Next 11 0 R>>',
    '<</Title(Hidden heading)/A<</S/GoTo/D(b)>>>>',
    '<</Subtype/Text/Rect[0 0 9 9]/Contents(A reply)/IRT 13 0 R/P 3 0 R>>',
    '<</Subtype/Text/Rect[0 0 9 9]/Contents(Hidden note)/P 4 0 R>>',
    form('Hidden text'),
  );

describe('merging', () => {
  test('keeps the order, sizes and rotation of pages', async () => {
    const turned = await numberedDocument('B', 1);
    turned.getPage(0).setRotation(degrees(90));
    const bytes = await merged(await turned.save(), tangled('A'));
    expect(pageTexts(bytes)).toEqual(['Bpage1', 'Akept', 'Hiddentext']);
    const pages = (await PDFDocument.load(Buffer.from(bytes).toString('base64'))).getPages();
    expect(pages.map((page) => [page.getWidth(), page.getRotation().angle])).toEqual([
      [420, 90],
      [300, 0],
      [300, 0],
    ]);
    expect(expanded(bytes)).toContain('A reply');
  });

  test('keeps the values of two copies of one form apart', async () => {
    const { fields } = structure(await merged(await filledForm('Ada'), await filledForm('Bo'))).acroform;
    expect(fields.map((field) => [field.fullname, field.value, field.pageposfrom1])).toEqual([
      ['person.answer0', 'u:Ada', 1],
      ['person_2.answer0', 'u:Bo', 2],
    ]);
  });

  test('leads links and bookmarks to the pages of their own file', async () => {
    const {
      outlines,
      pages,
      qpdf: [, objects],
    } = structure(await merged(tangled('A'), tangled('B')));
    expect(outlines.map((bookmark) => bookmark.destpageposfrom1)).toEqual([1, 2, 3, 4]);
    const [link] = objects[`obj:${pages[2].object}`].value['/Annots'];
    expect(link['/A']['/D']).toEqual([pages[3].object, '/Fit']);
  });

  test('keeps a hidden layer hidden', async () => {
    const layered = pdfOfObjects(
      '<</Type/Catalog/Pages 2 0 R/OCProperties<</OCGs[5 0 R]/D<</OFF[5 0 R]>>>>>>',
      '<</Type/Pages/Kids[3 0 R]/Count 1/MediaBox[0 0 300 99]>>',
      `<</Type/Page/Contents 4 0 R/Resources<</Font<</F ${HELVETICA}>>/Properties<</L 5 0 R>>>>>>`,
      streamOf(`/OC/L BDC 0 0 300 99 re f EMC`),
      '<</Type/OCG/Name(Draft)>>',
    );
    expect(inkBox(await merged(await numberedPdf('A', 1), layered), 2)).toBeNull();
  });

  test('keeps page labels and attached files, and a part keeps its labels alone', async () => {
    const book = await numberedDocument('Book', 4);
    const labels = [0, { S: 'r' }, 2, { S: 'D', P: PDFString.of('A-'), St: 7 }];
    book.catalog.set(book.context.obj('PageLabels'), book.context.obj({ Nums: labels }));
    await book.attach(Buffer.from('Figures').toString('base64'), 'data.csv');
    const bytes = await book.save();
    const labelsOf = ({ pages }) => pages.map(({ label }) => Object.values(label).join(' '));
    const filesOf = ({ attachments }) => Object.values(attachments).map((file) => file.preferredname);

    const whole = structure(await merged(bytes, await numberedPdf('B', 1), bytes));
    expect(labelsOf(whole).slice(1, 6)).toEqual(['/r 2', 'u:A- /D 7', 'u:A- /D 8', '/D 5', '/r 1']);
    expect(filesOf(whole)).toEqual(['data.csv', 'data.csv']);
    const middle = structure(await part(bytes, 2, 3));
    expect([labelsOf(middle), filesOf(middle)]).toEqual([['/r 2', 'u:A- /D 7'], []]);
  });

  test('takes the first password, whichever file has it', async () => {
    const plain = await numberedPdf('A', 1);
    const inputs = ['', 'first', 'second'].map((word) => opener(encrypted(plain, word, '256'), word));
    const bytes = await mergePdfs(inputs, work);
    expect(pageTexts(bytes, 'first')).toHaveLength(3);
    expect(complaints(bytes, 'second').join()).toContain('invalid password');
  });

  test("keeps an owner's restrictions, as a split does", async () => {
    const plain = await numberedPdf('A', 2);
    const restricted = encrypted(plain, '', '256', '--extract=n');
    for (const bytes of [await merged(plain, restricted), await part(restricted, 2)]) {
      expect(permissionsOf(bytes)).toMatchObject({ extract: false, modify: true });
      expect(pageTexts(bytes).at(-1)).toBe('Apage2');
    }
  });

  test('allows 2,000 pages and no more', async () => {
    const [half, one] = [await numberedPdf('A', 1000), await numberedPdf('B', 1)];
    expect(structure(await merged(half, half)).pages).toHaveLength(2000);
    await expect(merged(half, half, one)).rejects.toThrow('at most 2,000 pages');
  });
});

describe('a part of a split', () => {
  test('holds nothing of the other pages', async () => {
    const first = await part(tangled('A'), 1);
    expect([pageTexts(first), complaints(first)]).toEqual([['Akept'], []]);
    expect(expanded(first)).toMatch(/Opening/);
    expect(expanded(first)).toMatch(/A reply/);
    expect(expanded(first)).not.toMatch(/Hidden|Link/);
  });

  test('keeps what a form without resources of its own draws', async () => {
    expect(pageTexts(await part(tangled('A'), 2))).toEqual(['Hiddentext']);
  });

  test('keeps only its own form values', async () => {
    const second = await part(await filledForm('Ada', 'Bo', 'Cy'), 2);
    expect(formValues(second)).toEqual(['u:Bo']);
    expect(expanded(second)).not.toMatch(/Ada|Cy/);
  });
});

describeWithPublicDocuments('every public PDF', () => {
  test.each(publicDocuments('pdf'))('$file merges and splits', async ({ path, password, phrases }) => {
    const [original, known] = [pageTexts(path, password), complaints(path, password)];
    const open = opener(fs.readFileSync(path), password);
    const both = await mergePdfs([opener(await numberedPdf('A', 1)), open], work);
    const texts = pageTexts(both, password);
    expect(texts).toEqual(['Apage1', ...original]);
    for (const phrase of phrases) expect(texts.join('')).toContain(phrase.replace(/\s/g, ''));
    expect(formValues(both, password)).toEqual(expect.arrayContaining(formValues(path, password)));
    expect(known).toEqual(expect.arrayContaining(complaints(both, password)));
    expect(complaints(both).join().includes('invalid password')).toBe(password !== undefined);

    const partOf = splitterFor(await open());
    for (const page of new Set([1, Math.ceil(original.length / 2), original.length])) {
      const single = await partOf({ first: page, last: page }, work);
      expect(pageTexts(single, password)).toEqual([original[page - 1]]);
      expect(known).toEqual(expect.arrayContaining(complaints(single, password)));
    }
  });
});
