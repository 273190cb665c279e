import * as fc from 'fast-check';

import { Pacer } from '@/lib/utils/pacer';
import { RED_PNG } from '@/testing/fixtures/word-docx';
import { longRtf, rtf, RTF_REPORT, rtfPicture, rtfRow } from '@/testing/fixtures/word-exports';
import { wordPlainText } from '@/testing/word-text';

import { readWord } from '../read-word';

const read = (bytes, onPreview) => readWord(bytes, 'doc', { pacer: new Pacer() }, onPreview);
const textOf = async (body) => wordPlainText(await read(rtf(body)));
const blocksOf = async (body) => (await read(rtf(body))).sections[0].blocks;
const { raw } = String;

test('a report keeps its text, lists, table, note, header, link and picture', async () => {
  const document = await read(RTF_REPORT);
  expect(wordPlainText(document).split('\n')).toEqual([
    'Allotment society',
    'Garden report',
    'Café rosesрозы €51',
    '1. Dig',
    '1.a) Deeply',
    'Bed\tYield',
    'North\tPlenty',
    'Seeds',
    '[Picture]',
    '1 Measured in June',
  ]);
  expect(document.title).toBe('Not shown');
  const [{ blocks, footer }] = document.sections;
  expect(blocks[0].layout.heading).toBe(1);
  expect(blocks[4]).toMatchObject({ hasBorders: true, columnsPt: [100, 100] });
  expect(blocks[5].inlines[0].link).toBe('https://example.com/');
  expect(blocks[6]).toMatchObject({ widthPt: 100, heightPt: 50 });
  expect([...blocks[6].load().bytes]).toEqual([...RED_PNG]);
  expect(footer.default[0].inlines[1].field).toBe('page');
});

test.each([
  ['a second byte that looks like syntax', raw`\f2\'95\\\'8e\'a6\'83e`, '表示テ'],
  ['a two-byte font beside the Latin one', raw`\loch\f0\hich\af0\dbch\af2 \'93\'fa\loch \'e9`, '日é'],
  [
    'Unicode with long and absent fallbacks',
    raw`{\uc2\u26085\'93\'fa x}{\uc0\u233 y}\u-10179?\u-8704?`,
    '日 xéy😀',
  ],
  ['both forms of a text', raw`{\upr{plain}{\*\ud{\u960?}}}`, 'π'],
  ['escapes and named characters', raw`\{a\}\\ b\~c\emdash\tab d\line e\-f`, '{a}\\ b\xa0c—\td\nef'],
  ['hidden, deleted and unknown groups', raw`a{\v b}{\deleted c}{\*\new {d}\bin2 }}}{\xe e}f`, 'af'],
  [
    'a label as written',
    raw`{\listtext\pard\plain\f3\'b7\tab}a\par{\pntext 7.\tab}{\*\pn{\pntxta .}}b\par`,
    '• a\n7. b',
  ],
  ['a symbol field', raw`{\field{\*\fldinst SYMBOL 112 \\f "Symbol"}{\fldrslt\f3\fs20}}`, 'π'],
  [
    'a check box',
    raw`{\field{\*\fldinst FORMCHECKBOX {\*\formfield{\fftype1\ffres25\ffdefres1}}}{\fldrslt }}`,
    '☒',
  ],
  [
    'a text box, once',
    raw`a{\shp{\*\shpinst{\sp{\sn x}{\sv 1}}{\shptxt box\par}}{\shprslt box\par}}\par`,
    'a\nbox',
  ],
  ['an endnote', raw`a\chftn{\footnote\ftnalt\chftn  end}\par`, 'ai\ni end'],
])('reads %s', async (_, body, text) => {
  expect(await textOf(body)).toBe(text);
});

test("text with no character set of its own uses the document's code page", async () => {
  const bytes = Buffer.from(raw`{\rtf1\ansi\ansicpg1251{\fonttbl\f0\fnil Arial;}\f0\'c4\'e0}`, 'latin1');
  expect(wordPlainText(await read(bytes))).toBe('Да');
});

test.each([
  [raw`\pca{\fonttbl\f0 Courier;}\f0 Gr\'81\'e1e \'9c7 \'9b`, 'Grüße £7 ø'],
  [raw`\pc{\fonttbl\f0 Courier;}\f0 Caf\'82 5\'9b`, 'Café 5¢'],
  [raw`\ansi\ansicpg852 \'9d\'a2d\'ab`, 'Łódź'],
  [raw`\ansi{\fonttbl\f0\cpg850 Courier;}\f0 K\'94ln`, 'Köln'],
  [raw`\ansi{\fonttbl\f0\fcharset254 Terminal;}\f0\'c9\'cd\'bb`, '╔═╗'],
  [raw`\ansi\ansicpg1251{\fonttbl\f0\fcharset255 Terminal;}\f0\'84\'a0`, 'Да'],
])('the DOS code page of %s is read', async (content, text) => {
  expect(wordPlainText(await read(Buffer.from(`{\\rtf1${content}}`, 'latin1')))).toBe(text);
});

test('Japanese that a Mac saved is read', async () => {
  const bytes = Buffer.from(raw`{\rtf1\mac\ansicpg10001{\fonttbl\f0\fcharset78 Hira;}\f0\'93\'fa}`, 'latin1');
  expect(wordPlainText(await read(bytes))).toBe('日');
});

test('formats end with their group', async () => {
  const [{ inlines, layout }] = await blocksOf(raw`\qc\tqr\tx2000{\b\cf1\fs40{\ql }a}b\par`);
  expect(inlines.map(({ style }) => [style.bold, style.color, style.sizePt])).toEqual([
    [true, '#ff0000', 20],
    [false, undefined, 12],
  ]);
  expect(layout).toMatchObject({ align: 'center', tabs: [{ atPt: 100, align: 'right' }] });
});

test('rows with different edges, merged cells and an inner table share one grid', async () => {
  const inner = raw`\pard\intbl\itap2 x\nestcell y\nestcell{\*\nesttableprops\trowd\cellx500\cellx900\nestrow}{\nonesttables\par}\pard\intbl `;
  const merged = raw`\trowd\clvmrg\cellx2000\clcbpat2\cellx4000\pard\intbl\cell c\cell\row`;
  const [table] = await blocksOf(rtfRow(['wide'], [4000]) + rtfRow(['a', `${inner}z`]) + merged);
  expect(table.rows.map(({ cells }) => cells.map(({ span }) => span))).toEqual([[2], [1, 1], [1, 1]]);
  expect(table.rows[1].cells[1].blocks[0]).toMatchObject({ kind: 'table', columnsPt: [25, 20] });
  expect(table.rows[2].cells).toMatchObject([{ continuesAbove: true }, { shading: '#000080' }]);
});

test('a picture is shown once, scaled and rotated', async () => {
  const properties = raw`{\*\picprop{\sp{\sn rotation}{\sv 5898240}}}\picscalex50`;
  const blocks = await blocksOf(raw`{\*\shppict${rtfPicture(properties)}}{\nonshppict${rtfPicture()}}\par`);
  expect(blocks).toMatchObject([{ transform: { rotation: 90 }, widthPt: expect.closeTo(50) }]);
});

test('sections have their own page, numbering and headers', async () => {
  const { sections } = await read(
    rtf(
      raw`\paperw12000\sectd\pgnlcrm\titlepg{\headerf First\par}a\sect\sectd\pgwsxn16000\pgnrestart\pgnstarts3 b\par`,
    ),
  );
  expect(sections).toMatchObject([
    { page: { widthPt: 600 }, pageNumbers: { format: 'lowerRoman' }, header: { first: [{}] } },
    { page: { widthPt: 800 }, pageNumbers: { start: 3 }, header: { first: undefined } },
  ]);
});

test('a long file hands over its start early', async () => {
  const onPreview = jest.fn();
  const whole = wordPlainText(await read(longRtf(30), onPreview));
  const start = wordPlainText(onPreview.mock.calls[0][0]);
  expect([whole.startsWith(start), start.length < whole.length / 3]).toEqual([true, true]);
});

test('a file that is cut short, or nested too deeply, is refused', async () => {
  await expect(read(RTF_REPORT.subarray(0, -20))).rejects.toThrow('damaged');
  await expect(read(rtf('{'.repeat(300) + '}'.repeat(300)))).rejects.toThrow("can't be opened");
});

test('any text comes back as it was written', async () => {
  const escaped = (text) => text.replace(/[^a-z ]/g, (unit) => `\\u${(unit.charCodeAt(0) << 16) >> 16}?`);
  const lines = fc.array(
    fc.string({ unit: 'grapheme', minLength: 1 }).filter((text) => /^\S/.test(text)),
    { minLength: 1 },
  );
  const property = fc.asyncProperty(lines, async (texts) => {
    expect(await textOf(texts.map((text) => `{\\b ${escaped(text)}}\\par `).join(''))).toBe(texts.join('\n'));
  });
  await fc.assert(property, { seed: 15, numRuns: 100 });
});
