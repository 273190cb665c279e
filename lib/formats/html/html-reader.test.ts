import * as fc from 'fast-check';
import { strToU8 } from 'fflate';

import { CannotOpenError } from '@/lib/utils/errors';
import { PIXEL, webArchive } from '@/testing/fixtures/web-pages';

import { HtmlReader } from './html-reader';
import { isSignInOrErrorPage } from './sign-in';
import { htmlText } from './text';
import { openWebFile } from './web-file';

const bytesOf = (html) => (typeof html === 'string' ? strToU8(html) : new Uint8Array(html));

async function read(html) {
  const reader = new HtmlReader(openWebFile(bytesOf(html)));
  while (!reader.isDone) reader.step();
  return reader.page;
}

const textIn = async (html) => htmlText((await read(html)).blocks);
const gridOf = ({ rows }) =>
  rows.map(({ cells }) => cells.map(({ column, blocks }) => `${column}:${htmlText(blocks)}`).join(' '));
const gridIn = async (html) => gridOf((await read(html)).blocks.find(({ kind }) => kind === 'table'));

test.each([
  ['<p> One \n <b> two </b> three <br> four<br></p><div>five</div>', 'One two three\nfour\nfive'],
  ['<pre>\n a  b\n c</pre>', ' a  b\n c'],
  ['A &amp; B &euro;5 &#x20B9;&nbsp;&bogus;', 'A & B €5 ₹\xa0&bogus;'],
  ['<head><title>T</title><script>x<y</script><style>p{}</style><p>Body', 'Body'],
  ['<title/><p>a<span style="display: none">b</span><span hidden>c</span>', 'a'],
  ['<ol start=3 type=a><li>x<ul><li>y</ul><li><p>z</ol>', 'c. x\n• y\nd. z'],
  ['<input value=Ann> <input type=checkbox checked> <select><option>a<option selected>b</select>', 'Ann ☒ b'],
])('%s reads as a browser shows it', async (html, text) => {
  expect(await textIn(html)).toBe(text);
});

test.each([
  ['spans', '<table><tr><td rowspan=2>a<td colspan=2>b<tr><td>c<td>d</table>', ['0:a 1:b', '1:c 2:d']],
  ['empty cells', '<table><tr><td>a</td><td/><td></td><td>b</td></tr></table>', ['0:a 1: 2: 3:b']],
  ['tags left open', '<table><tr><td><b>a<td><font>b<tr><td>c</table>', ['0:a 1:b', '0:c']],
  ['a misplaced end tag', '<b><table><tr><td>a</b></td><td>b</td></tr><tr><td>c</table>', ['0:a 1:b', '0:c']],
  ['no row tags', '<table><th>a</th><th>b</th><tr><td>c</td></tr></table>', ['0:a 1:b', '0:c']],
  ['no table tag', '<tr><td>a</td></tr><tr><td>b</td></tr>', ['0:a', '0:b']],
  ['an early footer', '<table><tfoot><tr><td>sum</tfoot><tbody><tr><td>a</table>', ['0:a', '0:sum']],
  [
    'hidden parts',
    '<table><tr hidden><td>x</td></tr><tr><td hidden>x<td>a<table hidden><tr><td>x</table><td>b</table>',
    ['0:a 1:b'],
  ],
  ['an inner table', '<table><tr><td><table><tr><td>a<td>b</table><td>c</table>', ['0:a b 1:c']],
])('a table with %s keeps each value in its column', async (_, html, grid) => {
  expect(await gridIn(html)).toEqual(grid);
});

test('styles come from attributes, rules and the element, in that order', async () => {
  const css = `<style><!-- @page {margin:1in} .xl1 {mso-number-format:"\\#\\,\\#\\#0\\.00\\;\\0022x\\0022"; color:red}
    table.data td {background:#eee; color:blue; border:.5pt solid black} td {font:italic 10px Arial} --></style>`;
  const { blocks } = await read(
    `${css}<table class=data><tr><td class=XL1 bgcolor=00ff00 align=right style="font-weight:700">1</table>`,
  );
  expect(blocks[0].hasBorders).toBe(true);
  expect(blocks[0].rows[0].cells[0].style).toMatchObject({
    background: '#eeeeee',
    align: 'right',
    numberFormat: '#,##0.00;"x"',
    text: { color: '#0000ff', bold: true, italic: true, sizePt: 7.5, font: 'arial' },
  });
});

const RUSSIAN_1251 = Buffer.from('c2f1f2f0e5f7e020e7e0e2f2f0e020e220313020f3f2f0e0', 'hex');
test.each([
  ['a meta tag', [Buffer.from('<meta content="text/html; charset=windows-1251"><p>'), RUSSIAN_1251]],
  ['a byte-order mark', [Buffer.from('\ufeff<meta charset=latin1><p>Встреча завтра в 10 утра', 'utf16le')]],
  ['no declaration', [Buffer.from(`<!--${'x'.repeat(40_000)}--><p>Встреча завтра в 10 утра`)]],
])('the charset is found with %s', async (_, pieces) => {
  expect(await textIn(Buffer.concat(pieces))).toBe('Встреча завтра в 10 утра');
});

test.each(['quoted-printable', 'base64', '8bit'])(
  'a %s archive gives its own parts only',
  async (encoding) => {
    const text = 'Café = 5 € '.repeat(2000).trim();
    const html = `<link rel=stylesheet href="a.css"><p>${text}<img src="files/a%20b.png" width=40><img src="https://example.com/a b.png">`;
    const parts = { 'files/a b.png': ['image/png', PIXEL], 'a.css': ['text/css', strToU8('p{color:red}')] };
    const [{ inlines }] = (await read(webArchive(html, parts, encoding))).blocks;
    expect(inlines[0]).toMatchObject({ text, style: { color: '#ff0000' } });
    expect([...inlines[1].load().bytes]).toEqual([...PIXEL]);
    expect(inlines[1].widthPt).toBe(30);
    expect(inlines[2].load()).toBeNull();
  },
);

test("a workbook's page names its sheets", async () => {
  const xml =
    '<x:ExcelWorksheet><x:Name>P&amp;L</x:Name><x:WorksheetSource HRef="f/s1.htm"/></x:ExcelWorksheet>';
  const { sheets } = await read(`<!--[if gte mso 9]><xml>${xml}</xml><![endif]-->`);
  expect(sheets).toEqual([{ name: 'P&L', source: 'f/s1.htm' }]);
});

test('the first rows are there long before the last', () => {
  const reader = new HtmlReader(openWebFile(strToU8(`<table>${'<tr><td>a</td></tr>'.repeat(5000)}`)));
  reader.step();
  expect(reader.page.blocks[0].rows.length).toBeGreaterThan(100);
  expect(reader.page.blocks[0].rows.length).toBeLessThan(1000);
});

test.each([
  [true, '<form><input name=u><input type=PASSWORD></form><p>Welcome'],
  [true, '<title>404 Not Found</title><h1>Not Found</h1>'],
  [true, '<title>Sign in - Bank</title><p>Email'],
  [true, '<h1>Your session has expired</h1>'],
  [true, '<div id=root></div><noscript>Enable JavaScript</noscript>'],
  [false, `<input type=password><table>${'<tr><td>Rent<td>500'.repeat(9)}`],
  [false, '<h1>Sign in sheet</h1><p>Name'],
  [false, '<title>Error report for March</title><p>Two faults.'],
  [false, '<p>404 Elm Street</p><p>Dear Ann,'],
])('sign-in or error page: %s for %s', async (expected, html) => {
  expect(isSignInOrErrorPage(await read(html))).toBe(expected);
});

test('any tag soup is read or refused, and keeps all of its visible text', async () => {
  const tags = 'table tr td th tbody tfoot caption b p div ul li pre a font'.split(' ');
  const tag = fc.tuple(
    fc.constantFrom('<', '</'),
    fc.constantFrom(...tags),
    fc.constantFrom('>', '/>', ' rowspan=2>', ' colspan=3>'),
  );
  const soup = fc.array(
    fc.oneof(
      tag.map((pieces) => pieces.join('')),
      fc.constant('x'),
    ),
    { maxLength: 60, size: 'max' },
  );
  const property = fc.asyncProperty(soup, async (pieces) => {
    const count = (text) => text.split('x').length;
    expect(count(await textIn(pieces.join('')))).toBe(count(pieces.join('')));
  });
  await fc.assert(property, { seed: 15, numRuns: 500 });
});

test('tables inside tables are refused past the limit', async () => {
  await expect(read('<table><tr><td>'.repeat(100))).rejects.toThrow(CannotOpenError);
});

test('a long style sheet is read in steps, and applies to all that follows it', async () => {
  const rules = Array.from({ length: 3000 }, (_, at) => `.c${at} { display: ${at % 2 ? 'none' : 'inline'} }`);
  const spans = [0, 1, 2998, 2999].map((at) => `<span class="c${at}">${at} </span>`).join('');
  expect(await textIn(`<style>${rules.join('\n')}</style><p>${spans.repeat(200)}`)).toBe(
    '0 2998 '.repeat(200).trim(),
  );
});
