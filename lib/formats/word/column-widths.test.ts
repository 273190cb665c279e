import { PDFDocument, StandardFonts } from 'pdf-lib';

import { Pacer } from '@/lib/utils/pacer';
import { docx, paragraph, run, table } from '@/testing/fixtures/word-docx';

import { fitColumns } from './column-widths';
import { readWord } from './read-word';

test.each([
  ['50%', 'Arial', StandardFonts.HelveticaBold],
  ['1,204.50', 'Arial', StandardFonts.Helvetica],
  ['MWST', 'Arial', StandardFonts.HelveticaBold],
  ['mm', 'Arial', StandardFonts.HelveticaBold],
  ['fill.it', 'Courier New', StandardFonts.Courier],
])('a squeezed column keeps %s whole in %s', async (word, fontName, measuredIn) => {
  const content = paragraph(run(word, `<w:rFonts w:ascii="${fontName}"/><w:sz w:val="20"/>`));
  const { sections } = await readWord(docx(table([400], [[content]])), 'docx', { pacer: new Pacer() });
  const font = await (await PDFDocument.create()).embedFont(measuredIn);
  const [width] = fitColumns(sections[0].blocks[0], 1, 0);
  expect(width / font.widthOfTextAtSize(word, 10)).toBeGreaterThanOrEqual(1);
  expect(width / font.widthOfTextAtSize(word, 10)).toBeLessThan(1.25);
});
