import { strToU8 } from 'fflate';

import { Pacer } from '@/lib/utils/pacer';
import { PIXEL, webArchive } from '@/testing/fixtures/web-pages';
import { docx, paragraph } from '@/testing/fixtures/word-docx';
import { HTML_REPORT, longHtml, rtf, rtfRow } from '@/testing/fixtures/word-exports';
import { wordPlainText } from '@/testing/word-text';

import { readWord } from '../read-word';

const read = (bytes, format = 'doc', onPreview) => readWord(bytes, format, { pacer: new Pacer() }, onPreview);

test.each([
  ['HTML', strToU8(HTML_REPORT)],
  ['HTML in UTF-16', Buffer.from(`\ufeff${HTML_REPORT}`, 'utf16le')],
  ['MHTML', webArchive(HTML_REPORT)],
])('%s named .doc keeps its headings, lists, merged cells, links and pictures', async (_, bytes) => {
  const document = await read(bytes);
  expect(wordPlainText(document)).toBe(
    'Garden report\nCafé roses Seeds\n1. Dig\n2. Plant\nBed\tYield\n\tJune\t4.50\n',
  );
  const [heading, text, , , table, last] = document.sections[0].blocks;
  expect(heading).toMatchObject({ layout: { heading: 1 }, inlines: [{ style: { bold: true, sizePt: 24 } }] });
  expect(text.inlines.at(-1).link).toBe('https://example.com/');
  expect(table.rows[0].cells[1].span).toBe(2);
  expect(table.rows[1].cells).toMatchObject([
    { continuesAbove: true },
    { column: 1 },
    { blocks: [{ layout: { align: 'right' }, inlines: [{ style: { color: '#cc0000' } }] }] },
  ]);
  expect(last.inlines[0]).toMatchObject({ label: 'A red square', widthPt: 6 });
});

test("Word's own markup shows its bullets, and each picture once", async () => {
  const html = `<html xmlns:o="urn:schemas-microsoft-com:office:office"><head><!--[if gte mso 9]><xml><o:Author>A</o:Author></xml><![endif]-->
    <style><!-- @font-face {font-family:Wingdings} @list l0:level1 {mso-level-text:\\F0B7} p.MsoNormal {font-size:11.0pt} --></style></head>
    <p class=MsoNormal><![if !supportLists]><span style='font-family:Symbol'>·<span style='font:7.0pt "Times New Roman"'>&nbsp;</span></span><![endif]>Dig<o:p></o:p></p>
    <br clear=all style='page-break-before:always'>
    <p><!--[if gte vml 1]><v:shape><v:imagedata src="a.png"/></v:shape><![endif]--><![if !vml]><img width=80 height=80 src="a.png"><![endif]></p>`;
  const document = await read(webArchive(html, { 'a.png': ['image/png', PIXEL] }));
  expect(wordPlainText(document)).toBe('•\xa0Dig\n\n[Picture]');
  expect(document.sections[0].blocks).toMatchObject([
    { sizePt: 11 },
    { kind: 'page-break' },
    { widthPt: 60 },
  ]);
});

test('a sign-in page is refused', async () => {
  await expect(read(strToU8('<html><form><input type=password></form>Welcome'))).rejects.toThrow('sign-in');
});

const STATEMENT =
  '<table><tr><th>Text<th>Debit<th>Credit<tr><td>Bakery<td>4.50<td><tr><td>Refund<td><td>20.00</table>';
const ROWS = [
  ['Text', 'Debit', 'Credit'],
  ['Bakery', '4.50', ''],
  ['Refund', '', '20.00'],
];

test.each([
  ['HTML', strToU8(STATEMENT)],
  ['MHTML', webArchive(STATEMENT, {}, 'base64')],
  ['RTF', rtf(ROWS.map((row) => rtfRow(row)).join(''))],
])('a table in %s inside a DOCX keeps each amount in its column', async (_, aFChunk) => {
  const document = await read(docx(`${paragraph('March')}<w:altChunk r:id="aFChunk"/>`, { aFChunk }), 'docx');
  expect(wordPlainText(document).split('\n')).toEqual(['March', ...ROWS.map((row) => row.join('\t'))]);
});

test('a long page hands over its start early', async () => {
  const onPreview = jest.fn();
  const whole = wordPlainText(await read(strToU8(longHtml(60)), 'doc', onPreview));
  expect(onPreview).toHaveBeenCalledTimes(1);
  expect(wordPlainText(onPreview.mock.calls[0][0]).length).toBeLessThan(whole.length / 3);
  expect(whole).toMatch(/The end$/);
});

test('every link is kept, so that Word to PDF can name those that it leaves out', async () => {
  const page = '<p><a href="#terms">a</a><a href="b.html">b</a><a href=" https://example.com/">c</a>';
  const [{ inlines }] = (await read(strToU8(page))).sections[0].blocks;
  expect(inlines.map(({ link }) => link)).toEqual(['#terms', 'b.html', 'https://example.com/']);
});
