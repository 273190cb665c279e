import * as fc from 'fast-check';

import { memorySource } from '@/lib/files/file-system';
import { Pacer } from '@/lib/utils/pacer';
import { openInChromium } from '@/stand-in/pdf-engine';
import { edited, opened, pagePdf } from '@/testing/fixtures/edited-pdfs';
import { letterDocx, letterParagraph, LETTERS, RIGHT_TO_LEFT } from '@/testing/fixtures/letters';
import { docx, item, paragraph, run } from '@/testing/fixtures/word-docx';
import { complaints, pageTexts } from '@/testing/pdf-checks';
import { convertWord, testFonts } from '@/testing/pdf-fonts';
import { boxOfColor, pictureOf, wordsOf } from '@/testing/pdf-words';

import { textToPdf } from '../typeset/text-to-pdf';
import { breakOpportunities } from './break-opportunities';
import { wrapParagraph } from './simple-text';
import { TextInventory, TextLayout } from './text-layout';

const [LEFT_MARGIN, RIGHT_MARGIN] = [72, 595.28 - 72];
const SCRIPTS = Object.keys(LETTERS);
/** No font has this: Unicode has not assigned it. */
const UNASSIGNED = '\u{50000}';

const typeset = (text, options = {}) => textToPdf(text, options, testFonts, { pacer: new Pacer() });
const wordsIn = (text) => text.match(/[\p{L}\p{M}\p{N}]+/gu);
const squeezed = (text) => text.replace(/\s/g, '');
const leftOf = (pdf, wanted) => wordsOf(pdf).find(({ text }) => text.includes(wanted)).left;

async function linesOf(text, width?) {
  const layout = await TextLayout.load(new TextInventory().add(text), testFonts);
  return wrapParagraph(layout, text, { size: 10 }, width);
}
const shapedOf = async (text) => (await linesOf(text))[0].spans.flatMap(({ shaped }) => shaped ?? []);
const glyphsOf = async (text) => (await shapedOf(text)).flatMap(({ glyphs }) => glyphs.map(({ id }) => id));

describe('a letter', () => {
  test.each(SCRIPTS)('in %s keeps its words for poppler, and wraps inside the margins', async (script) => {
    const pdf = await convertWord(letterDocx(script));
    const [text] = pageTexts(pdf);
    const isRightToLeft = RIGHT_TO_LEFT.includes(script);
    // Poppler orders the phrases of a right-to-left line its own way.
    const expected = isRightToLeft
      ? wordsIn(LETTERS[script].join(' '))
      : [squeezed(LETTERS[script].join(''))];
    expect(expected.filter((words) => !text.includes(words))).toEqual([]);
    const words = wordsOf(pdf);
    expect(words.filter(({ left, right }) => left < LEFT_MARGIN - 0.1 || right > RIGHT_MARGIN + 0.1)).toEqual(
      [],
    );
    const greeting = words.filter(({ top }) => top < words[0].top + 5);
    const edge = isRightToLeft ? Math.max(...greeting.map(({ right }) => right)) : greeting[0].left;
    expect(edge).toBeCloseTo(isRightToLeft ? RIGHT_MARGIN : LEFT_MARGIN, 0);
    expect(complaints(pdf)).toEqual([]);
  });

  test('in each script keeps its words for pdf.js', async () => {
    const pages = SCRIPTS.map((script) => LETTERS[script].join('\n'));
    const pdf = await openInChromium(memorySource(await typeset(pages.join('\f'))));
    const texts = [];
    try {
      while (texts.length < pages.length) texts.push(...(await pdf.text(texts.length + 1)));
    } finally {
      pdf.close();
    }
    const UNSPACED = ['Chinese', 'Japanese', 'Thai'];
    const comparable = (text, index) =>
      wordsIn(UNSPACED.includes(SCRIPTS[index]) ? text.replaceAll('\n', '') : text);
    expect(texts.map(comparable)).toEqual(pages.map(comparable));
  });
});

describe('shaping', () => {
  test('joins Arabic letters, also where the style changes inside a word', async () => {
    const [alone] = await glyphsOf('ه');
    expect(new Set([alone, ...(await glyphsOf('ههه'))]).size).toBe(4);
    const inkOf = async (content) => pictureOf(await convertWord(docx(letterParagraph('Arabic', content))));
    const split = await inkOf(run('هه') + run('ه', '<w:color w:val="010101"/>'));
    expect(boxOfColor(split, '#000000')).toEqual(boxOfColor(await inkOf('ههه'), '#000000'));
  });

  test('forms Devanagari conjuncts, and puts the short i before its consonant', async () => {
    expect(await glyphsOf('क्ष')).toHaveLength(1);
    const [ka] = await glyphsOf('क');
    expect((await glyphsOf('कि')).indexOf(ka)).toBe(1);
  });

  test.each(['Hindi', 'Arabic'])('gives the parts of %s words the glyphs of whole words', async (script) => {
    for (const word of wordsIn(LETTERS[script].join(' ')).filter((one) => !/\w/.test(one))) {
      const shaped = await shapedOf(word);
      const whole = shaped[0].font.file.layout(word);
      expect((await glyphsOf(word)).sort()).toEqual(whole.glyphs.map(({ id }) => id).sort());
      expect(shaped.reduce((sum, { width }) => sum + width, 0)).toBe(whole.advanceWidth);
    }
  });

  test('mirrors brackets from right to left', async () => {
    const [opening] = (await shapedOf('א(ב')).filter(({ text }) => text === '(');
    expect(opening.glyphs[0].id).toBe((await testFonts.shipped('regular')).glyphOf(0x29));
  });
});

describe('direction', () => {
  test('numbers and Latin words keep their order inside a right-to-left line', async () => {
    const [{ spans }] = await linesOf('אב 12 גד one two 😀 הו');
    expect(spans.map(({ text }) => text.trim())).toEqual(['😀 הו', 'one two', 'גד', '12', 'אב']);
  });

  test('a right-to-left list has its numbers on the right', async () => {
    const numbered = item('שלום', 1).replace('<w:pPr>', '<w:pPr><w:bidi/>');
    const words = wordsOf(await convertWord(docx(numbered))).sort((a, b) => b.right - a.right);
    expect(words[0].text).toContain('1');
    expect(
      words.map(({ right }) => Math.round(RIGHT_MARGIN - right)).filter((gap) => gap % 18 === 0),
    ).toEqual([18, 36]);
  });

  test('justified right-to-left lines reach both margins, and the last starts on the right', async () => {
    const pdf = await convertWord(docx(paragraph(LETTERS.Hebrew[1], '<w:bidi/><w:jc w:val="both"/>')));
    const words = wordsOf(pdf);
    const lastTop = Math.max(...words.map(({ top }) => top));
    const last = words.filter(({ top }) => top > lastTop - 5);
    expect(Math.min(...words.map(({ left }) => left))).toBeCloseTo(LEFT_MARGIN, 0);
    expect(Math.max(...last.map(({ right }) => right))).toBeCloseTo(RIGHT_MARGIN, 0);
    expect(Math.min(...last.map(({ left }) => left))).toBeGreaterThan(LEFT_MARGIN + 20);
  });
});

describe('line breaks', () => {
  test.each([
    ['Thai', 'ขอบคุณ|สำหรับ|จดหมาย|ของ|ท่าน'],
    ['Chinese', '你|好，|（世|界）。'],
    ['Korean', '감사합니다.'],
    ['Myanmar', 'မြန်|မာ|စ|ကား'],
  ])('%s may end only at the bars', (_, marked) => {
    const text = marked.replaceAll('|', '');
    const ends = breakOpportunities(text);
    expect(ends.map((end, index) => text.slice(ends[index - 1] ?? 0, end)).join('|')).toBe(marked);
  });

  test('a word longer than a line is cut between syllables', async () => {
    const lines = (await linesOf('किताबों'.repeat(12), 47)).map(({ text }) => text);
    expect(lines.join('')).toBe('किताबों'.repeat(12));
    expect(lines.length).toBeGreaterThan(4);
    expect(lines.filter((line) => /^\p{M}/u.test(line))).toEqual([]);
  });
});

describe('a character that no font has', () => {
  test('stops the work, and is shown with the words around it', async () => {
    await expect(typeset(`First line\nसम ${UNASSIGNED} due`)).rejects.toThrow(
      `No font on this phone has "${UNASSIGNED}", as in "सम ${UNASSIGNED} due".`,
    );
  });

  test('is drawn as a box when that is allowed, with a note', async () => {
    const onNote = jest.fn();
    const pdf = await typeset(`a ${UNASSIGNED}\ue123 b`, { allowsMissing: true, onNote });
    expect(pageTexts(pdf)).toEqual([`a${UNASSIGNED}\ue123b`]);
    expect(leftOf(pdf, 'b')).toBeGreaterThan(leftOf(await typeset('a  b'), 'b') + 10);
    expect(onNote.mock.calls).toEqual([[expect.stringContaining(`"${UNASSIGNED}" and "\ue123"`)]]);
  });
});

describe('the editor', () => {
  const page = pagePdf('BT /F 12 Tf 20 150 Td (Name: Oldname here) Tj ET');

  test.each(['नमस्ते दुनिया', '你好世界', 'مرحبا', 'สวัสดี', 'Hi 😀'])('adds and puts in %s', async (text) => {
    const pdf = await opened(page);
    const { width, height } = await pdf.measureText(text, 20, 200);
    const box = { x: 20, y: 50, w: width + 0.5, h: height };
    const added = await pdf.save([
      { type: 'textAdd', page: 1, ...box, color: '#ff0000', payload: { text, size: 20 } },
    ]);
    expect(pageTexts(added)[0]).toContain(squeezed(text));
    const ink = boxOfColor(pictureOf(added), '#ff0000');
    expect([ink.left >= 19, ink.right <= 21 + width, ink.top >= 148 - height]).toEqual([true, true, true]);

    const { saved: changed } = await edited(page, 'Oldname', { text: `Name: ${text} here` });
    expect(pageTexts(changed)[0].replace(/\p{Cf}/gu, '')).toBe(squeezed(`Name: ${text} here`));
    expect([complaints(added), complaints(changed)]).toEqual([[], []]);
  });

  test('previews shaped letters as outlines, and ends right-to-left lines at the right', async () => {
    const { preview, width } = await (await opened(page)).measureText('שלום לכולם\nא\nHi 👍🏽', 20, 200);
    expect(preview.map((one) => one.text)).toEqual([undefined, undefined, 'Hi ', '👍🏽']);
    expect(Number(/^M([\d.]+)/.exec(preview[1].path)[1])).toBeGreaterThan(width - 15);
  });
});

test('any mixture of scripts, marks and controls keeps its letters, inside the margins', async () => {
  const piece = fc.constantFrom(
    ...'aक्षिسلامשָׁ世。ก่ำ한1( \t\n\u200d\u200c\u200f\u202e\ufe0f\u0301😀🏽',
    '🇮🇳',
    'الله',
  );
  const letters = (text) => (text.normalize('NFKD').match(/\p{L}/gu) ?? []).sort().join('');
  const property = fc.asyncProperty(fc.array(piece, { minLength: 300, maxLength: 400 }), async (pieces) => {
    const words = wordsOf(await typeset(pieces.join('')));
    expect(letters(words.map(({ text }) => text).join(''))).toBe(letters(pieces.join('')));
    expect(words.filter(({ left, right }) => left < LEFT_MARGIN - 0.1 || right > RIGHT_MARGIN + 0.1)).toEqual(
      [],
    );
  });
  await fc.assert(property, { seed: 16, numRuns: 15 });
});
