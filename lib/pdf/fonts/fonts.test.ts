import fs from 'node:fs';

import { Pacer } from '@/lib/utils/pacer';
import { pdfFonts } from '@/platform/pdf-fonts';
import { docx, paragraph, run } from '@/testing/fixtures/word-docx';
import { complaints, pageTexts } from '@/testing/pdf-checks';
import { convertWord, machineFont, phoneWithFonts } from '@/testing/pdf-fonts';
import { boxOfColor, pictureOf, wordsOf } from '@/testing/pdf-words';
import { bootPhone } from '@/testing/phone';

import { textToPdf } from '../typeset/text-to-pdf';
import { fontSource } from './font-source';

const SAMPLE = 'Tiếng Việt Łódź Ελληνικά Українська “€5 ₹₽” – • ☑ ✓ ➢';
const FORMATS = { regular: '', bold: '<w:b/>', italic: '<w:i/>', 'bold-italic': '<w:b/><w:i/>' };

beforeAll(() => bootPhone());

const fixture = (name) => fs.readFileSync(`${__dirname}/../../../testing/fixtures/fonts/${name}`);
const typeset = (text, fonts = pdfFonts) => textToPdf(text, {}, fonts, { pacer: new Pacer() });
/** At 100 points, so that a font unit is a tenth of a pixel. */
const large = (text, fonts, format = '', more = '') =>
  convertWord(docx(paragraph(run(text, `${format}<w:sz w:val="200"/>`)) + more), { fonts });

function inkSize(pdf) {
  const { left, top, right, bottom } = boxOfColor(pictureOf(pdf), '#000000');
  return [right - left, bottom - top].map((pixels) => Math.round(pixels / 5) * 5);
}
const inkAmount = (pdf) => pictureOf(pdf).pixels.filter((shade) => shade < 128).length;

describe('the shipped font', () => {
  test.each(Object.keys(FORMATS))('%s text is a small subset that poppler reads', async (face) => {
    const pdf = await convertWord(docx(paragraph(run(SAMPLE, FORMATS[face]))), { fonts: pdfFonts });
    expect(wordsOf(pdf).map(({ text }) => text)).toEqual(SAMPLE.split(' '));
    expect(complaints(pdf)).toEqual([]);
    expect(pdf.length).toBeLessThan(12_000);
  });

  test.each([...'AếЇέ✓'])('poppler draws %s', async (character) => {
    expect(inkAmount(await large(character, pdfFonts))).toBeGreaterThan(900);
  });

  test("has Arial's widths", async () => {
    expect((await pdfFonts.shipped('regular')).widthOf('Hello', 1000)).toBeCloseTo(2278, -1);
  });

  test('joins accents, and leaves out characters without a shape', async () => {
    expect(pageTexts(await typeset('e\u0301\u200b\xad\u0007a'))).toEqual(['éa']);
  });
});

describe("the phone's fonts", () => {
  test('are read from /system/fonts', async () => {
    expect(pageTexts(await typeset('Hello 世界 ไทย 😀'))).toEqual(['Hello世界ไทย😀']);
  });

  test.each([
    ['TrueType', 'NotoSansEthiopic-VF.ttf', 'variable.ttf', 'ሀ'],
    ['CFF2', 'NotoSansCJK-Regular.ttc', 'variable-cff2.ttc', '一'],
  ])('a variable %s font is drawn at the weight of the text', async (_, name, file, character) => {
    const fonts = phoneWithFonts({ [name]: fixture(file) });
    expect(inkSize(await large(character, fonts))).toEqual([100, 40]);
    expect(inkSize(await large(character, fonts, '<w:b/>'))).toEqual([100, 70]);
  });

  test("a collection gives the face of the document's language", async () => {
    const fonts = phoneWithFonts({
      'NotoSansCJK-Regular.ttc': fixture('variable-cff2.ttc'),
      'Kana.ttc': await machineFont('NotoSansCJK-Regular.ttc'),
    });
    const japanese = paragraph('です', '<w:pageBreakBefore/>');
    expect(inkSize(await large('一', fonts, '', japanese))).toEqual([50, 40]);
  });

  test('bold and italic are imitated where there is no such file', async () => {
    const fonts = phoneWithFonts({ 'Thai.ttf': await machineFont('NotoSansThai-Regular.ttf') });
    const [regular, bold, italic] = await Promise.all(
      ['', '<w:b/>', '<w:i/>'].map((format) => large('ก', fonts, format)),
    );
    expect(inkAmount(bold)).toBeGreaterThan(1.25 * inkAmount(regular));
    expect(inkSize(italic)[0]).toBeGreaterThan(inkSize(regular)[0]);
  });

  test('a font is found under any name, past files that are not fonts', async () => {
    const fonts = phoneWithFonts({
      'NotoSansThai-Regular.ttf': Uint8Array.of(0, 1, 0, 0, 9),
      'fonts.xml': Uint8Array.of(60),
      'MakerSans.ttf': await machineFont('NotoSansThai-Regular.ttf'),
    });
    expect(pageTexts(await typeset('ไทย', fonts))).toEqual(['ไทย']);
  });

  test('are not listed for Latin text, and one that could not be read is tried again', async () => {
    const list = jest.fn(async () => ['NotoSansThai-Regular.ttf']);
    let isReadable = false;
    const read = (name) => (isReadable ? machineFont(name) : Promise.reject(new Error('Busy')));
    const fonts = fontSource((face) => fs.promises.readFile(`assets/pdf-fonts/${face}.ttf`), { list, read });
    await typeset(SAMPLE, fonts);
    expect(list).not.toHaveBeenCalled();
    await expect(typeset('ไทย', fonts)).rejects.toThrow('No font');
    isReadable = true;
    expect(pageTexts(await typeset('ไทย', fonts))).toEqual(['ไทย']);
  });
});

describe('emoji', () => {
  test('are drawn from bitmaps, and a sequence as one', async () => {
    const heart = boxOfColor(pictureOf(await large('❤️', pdfFonts)), '#f44336');
    expect(heart.right - heart.left).toBeGreaterThan(80);
    const sequences = ['😀', '👍🏽', '👨‍👩‍👧', '🇮🇳', '1️⃣'];
    const pdf = await typeset(sequences.map((one) => `${one} end`).join('\n'));
    expect(pageTexts(pdf)).toEqual([sequences.map((one) => `${one}end`).join('')]);
    const starts = wordsOf(pdf).flatMap(({ text, left }) => (text === 'end' ? Math.round(left) : []));
    expect(starts).toEqual(Array(5).fill(90));
  });

  test('are drawn from COLR version 1', async () => {
    const pdf = await large('😀', phoneWithFonts({ 'NotoColorEmoji.ttf': fixture('colr-v1.ttf') }));
    const picture = pictureOf(pdf);
    const sides = ['#ff0000', '#800080'].map((color) => boxOfColor(picture, color));
    expect(sides.map(({ left, right }) => [left, right])).toEqual([
      [72, 122],
      [122, 172],
    ]);
    expect([pageTexts(pdf), complaints(pdf)]).toEqual([['😀'], []]);
  });
});
