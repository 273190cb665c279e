import fs from 'node:fs';

import * as fc from 'fast-check';

import { readWord } from '@/lib/formats/word/read-word';
import { Pacer } from '@/lib/utils/pacer';
import { letter } from '@/testing/fixtures/word-doc';
import {
  cell,
  docx,
  heading,
  longDocx,
  paragraph,
  picture,
  REPORT,
  row,
  run,
  table,
  zipped,
} from '@/testing/fixtures/word-docx';
import { complaints, expanded, pageTexts } from '@/testing/pdf-checks';
import { convertWord, testFonts } from '@/testing/pdf-fonts';
import { pictureOf, wordsOf } from '@/testing/pdf-words';
import { describeWithPublicDocuments, publicDocuments } from '@/testing/public-documents';

import { textToPdf } from './text-to-pdf';
import { wordToPdf } from './word-to-pdf';

const RIGHT_MARGIN = 595.28 - 72;
const RED_GIF = new Uint8Array(
  Buffer.from('47494638396101000100800000ff00000000002c00000000010001000002024401003b', 'hex'),
);

const work = () => ({ pacer: new Pacer() });
const convert = (bytes, format = 'docx') => convertWord(bytes, { format });
const typeset = (text) => textToPdf(text, {}, testFonts, work());
const numbered = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const squeezed = (text) => text.replace(/\s/g, '');

describe('Word to PDF', () => {
  test('keeps the text, list numbers, emphasis and header and footer of a DOCX', async () => {
    const pdf = await convert(zipped(REPORT));
    const [page, ...others] = pageTexts(pdf);
    for (const text of [
      'Allotment society',
      'Garden report',
      '1.a) Deeply',
      '• Water',
      'Plenty',
      'Mind the bees',
      'Measured in June',
      'Page 1 of 1',
    ]) {
      expect(page).toContain(squeezed(text));
    }
    expect([others, complaints(pdf)]).toEqual([[], []]);
    expect([...new Set(expanded(pdf).match(/Arimo-\w+/g))].sort()).toEqual([
      'Arimo-Bold',
      'Arimo-Italic',
      'Arimo-Regular',
    ]);
  });

  test('keeps every line of a cell that holds the whole document', async () => {
    const lines = numbered(300, (index) => `Line${index};`);
    const pages = pageTexts(
      await convert(docx(table([20, 400], [['', lines.map((line) => paragraph(line)).join('')]]))),
    );
    expect(pages.join('')).toBe(lines.join(''));
    expect(pages.length).toBeLessThan(11);
  });

  test('converts a DOC', async () => {
    expect(pageTexts(await convert(letter(), 'doc'))[0]).toMatch(/высокие.*\(iv\)Bread.*Total/);
  });

  test.each([
    ['PNG', {}, true],
    ['GIF', { image: RED_GIF }, true],
    ['damaged', { image: Uint8Array.of(1, 0, 0, 0) }, false],
  ])('places a %s picture, or else its label', async (_, parts, isDrawn) => {
    const pdf = await convert(docx(paragraph(picture(100, 'Logo')), parts));
    const { colorAt } = pictureOf(pdf);
    expect([colorAt(90, 90), colorAt(180, 90)]).toEqual([isDrawn ? '#ff0000' : '#ffffff', '#ffffff']);
    expect(pageTexts(pdf)).toEqual([isDrawn ? '' : 'Logo']);
  });

  test('stores a picture once, however often it is shown', async () => {
    const pdf = await convert(docx(paragraph(picture(50)).repeat(20)));
    expect(expanded(pdf).match(/\/Subtype \/Image/g)).toHaveLength(1);
  });

  test('ends justified lines and right tabs at their margin', async () => {
    const justified = paragraph('some more words '.repeat(20), '<w:jc w:val="both"/>');
    const tabbed = paragraph(
      `${run('Left')}<w:r><w:tab/></w:r>${run('Right')}`,
      '<w:tabs><w:tab w:val="right" w:pos="6000"/></w:tabs>',
    );
    const words = wordsOf(await convert(docx(justified + tabbed)));
    expect(words.findLast(({ top }) => top === words[0].top).right).toBeCloseTo(RIGHT_MARGIN, 0);
    expect(words.find(({ text }) => text === 'Right').right).toBeCloseTo(72 + 300, 0);
  });

  test('never ends a page with a heading', async () => {
    const body = numbered(
      60,
      (index) => heading(`Head${index}`) + paragraph('text').repeat(1 + (index % 3)),
    ).join('');
    const pages = pageTexts(await convert(docx(body)));
    expect(pages.length).toBeGreaterThan(4);
    expect(pages.filter((page) => !page.endsWith('text'))).toEqual([]);
  });

  test('repeats header rows, and runs a tall row over pages without losing a line', async () => {
    const tall = cell(numbered(100, (index) => paragraph(`line${index};`)).join(''));
    const pages = pageTexts(await convert(docx(table([200], [row(['Heading'], '<w:tblHeader/>'), [tall]]))));
    expect(pages.map((page) => page.slice(0, 7))).toEqual(Array(4).fill('Heading'));
    expect(pages.map((page) => page.slice(7)).join('')).toBe(
      numbered(100, (index) => `line${index};`).join(''),
    );
  });

  test('follows page breaks and the paper of each section', async () => {
    const landscape = '<w:sectPr><w:pgSz w:w="16000" w:h="12000"/></w:sectPr>';
    const pdf = await convert(
      docx(
        paragraph(`${run('One')}<w:r><w:br w:type="page"/></w:r>${run('Two')}`, landscape) +
          paragraph('Three'),
      ),
    );
    expect(pageTexts(pdf)).toEqual(['One', 'Two', 'Three']);
    expect([2, 3].map((page) => pictureOf(pdf, { page }).width)).toEqual([800, 596]);
  });

  test('stops when cancelled', async () => {
    const model = await readWord(longDocx(5), 'docx', work());
    await expect(wordToPdf(model, testFonts, { pacer: new Pacer({ aborted: true }) })).rejects.toThrow(
      'Cancelled',
    );
  });
});

describeWithPublicDocuments('public Word files as PDF', () => {
  test.each(publicDocuments('doc', 'docx').filter(({ opens }) => opens))(
    '$file',
    async ({ path, ext, phrases }) => {
      const pdf = await convert(fs.readFileSync(path), ext);
      const text = pageTexts(pdf).join('');
      expect(phrases.filter((phrase) => !text.includes(squeezed(phrase)))).toEqual([]);
      expect(complaints(pdf)).toEqual([]);
    },
  );
});

describe('typed text as PDF', () => {
  test('is one blank page when there is none', async () => {
    expect(pageTexts(await typeset(''))).toEqual(['']);
  });

  test('takes any line ending, and runs over pages', async () => {
    const lines = numbered(100, (index) => `Γειά Привет ${index};`);
    const pages = pageTexts(
      await typeset(lines.map((line, index) => line + ['\n', '\r\n', '\r'][index % 3]).join('')),
    );
    expect([pages.length, pages.join('')]).toEqual([3, squeezed(lines.join(''))]);
  });

  test('keeps every character inside the margins, however long the words', async () => {
    const piece = fc.constantFrom('a', 'word', ' ', '   ', '\t', '\n', 'W'.repeat(70), '(é)\\');
    const property = fc.asyncProperty(fc.array(piece, { maxLength: 40, size: 'max' }), async (pieces) => {
      const words = wordsOf(await typeset(pieces.join('')));
      const letters = (text) => [...squeezed(text)].sort().join('');
      expect(letters(words.map(({ text }) => text).join(''))).toBe(letters(pieces.join('')));
      expect(words.filter(({ left, right }) => left < 71.9 || right > RIGHT_MARGIN + 0.1)).toEqual([]);
    });
    await fc.assert(property, { seed: 5, numRuns: 20 });
  });
});
