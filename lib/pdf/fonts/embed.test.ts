import { execFileSync, spawnSync } from 'node:child_process';
import fs from 'node:fs';

import { PDFDocument } from 'pdf-lib';

import { pdfFonts } from '@/platform/pdf-fonts';
import { bootPhone } from '@/testing/phone';
import { scratchFolder } from '@/testing/scratch';

import { embedShippedFont } from './embed';

const SAMPLE = 'Tiếng Việt Łódź Ελληνικά Українська “€5 ₹₽” – • ☑ ✓ ➢';

beforeAll(() => bootPhone());

async function written(face, text) {
  const document = await PDFDocument.create();
  const font = await embedShippedFont(document, await pdfFonts(face));
  document.addPage([700, 60]).drawText(text, { font, size: 24, x: 10, y: 20 });
  const path = `${scratchFolder()}/text.pdf`;
  fs.writeFileSync(path, await document.save());
  return path;
}

const drawn = (path) => spawnSync('pdftoppm', ['-gray', '-r', '72', path]);

test.each(['regular', 'bold', 'italic', 'bold-italic'])(
  '%s text is a small subset that poppler reads',
  async (face) => {
    const path = await written(face, SAMPLE);
    expect(execFileSync('pdftotext', [path, '-'], { encoding: 'utf8' }).trim()).toBe(SAMPLE);
    expect(drawn(path).stderr.toString()).toBe('');
    expect(fs.statSync(path).size).toBeLessThan(10_000);
  },
);

test.each([...'AếЇέ✓'])('poppler draws %s', async (character) => {
  const { stdout } = drawn(await written('regular', character));
  expect(stdout.subarray(-700 * 60).filter((shade) => shade < 128).length).toBeGreaterThan(20);
});

test("widths are Arial's, with accents joined and shapeless characters left out", async () => {
  const font = await pdfFonts('regular');
  expect(font.widthOf('Hello', 1000)).toBeCloseTo(2278, -1);
  expect(font.widthOf('e\u0301\u200b\xad', 10)).toBe(font.widthOf('é', 10));
});

test.each([
  ['漢', '"漢" (U+6F22)'],
  ['😀', '"😀" (U+1F600)'],
  ['ש', '"ש" (U+05E9)'],
  ['\u0007', 'character U+0007'],
])('%j is named, in measuring and in drawing', async (character, name) => {
  const font = await pdfFonts('bold');
  expect(font.canDraw(character)).toBe(false);
  expect(() => font.widthOf(`a${character}`, 10)).toThrow(name);
  await expect(written('bold', `a${character}`)).rejects.toThrow(name);
});
