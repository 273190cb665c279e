import { strToU8 } from 'fflate';

import { Pacer } from '@/lib/utils/pacer';
import {
  cell,
  docx,
  docxEntries,
  drawing,
  field,
  item,
  level,
  longDocx,
  paragraph,
  RED_PNG,
  REPORT,
  row,
  run,
  table,
  zipped,
} from '@/testing/fixtures/word-docx';
import { wordPlainText } from '@/testing/word-text';

import { inkOn } from '../colors';
import { readWord } from '../read-word';
import { screenItems } from '../screen-items';

const read = (bytes) => readWord(bytes, 'docx', { pacer: new Pacer() });
const blocksOf = async (bytes) => (await read(bytes)).sections.flatMap((section) => section.blocks);
const linesOf = async (bytes) => wordPlainText(await read(bytes)).split('\n');
const mapXml = (entries, change) =>
  Object.fromEntries(
    Object.entries(entries).map(([name, it]) => [name, typeof it === 'string' ? change(it) : it]),
  );

const REPORT_LINES = [
  'Allotment society',
  'Garden report',
  'Roses are thriving and tall1',
  '1. Dig',
  '1.a) Deeply',
  '2. Plant',
  '• Water',
  'Bed\tYield',
  'North\tPlenty',
  '[A red square]',
  'Mind the bees',
  '1 Measured in June',
];

describe('a DOCX', () => {
  test('gives its text in order, with each text box once and no tracked deletion', async () => {
    expect(await linesOf(zipped(REPORT))).toEqual(REPORT_LINES);
  });

  test('keeps headings, emphasis and pictures', async () => {
    const blocks = await blocksOf(zipped(REPORT));
    expect(blocks[0]).toMatchObject({
      layout: { heading: 1 },
      inlines: [{ style: { bold: true, sizePt: 16 } }],
    });
    expect(blocks[1].inlines.slice(0, 4)).toMatchObject([
      { text: 'Roses are ', style: { bold: false, sizePt: 11 } },
      { text: 'thriving', style: { bold: true } },
      { style: { italic: false } },
      { style: { italic: true, underline: true } },
    ]);
    expect(blocks.find(({ kind }) => kind === 'figure').load().bytes).toEqual(RED_PNG);
  });

  test.each([
    ['another prefix', mapXml(REPORT, (xml) => xml.replace(/\bw:/g, 'ns0:'))],
    ['no prefix', mapXml(REPORT, (xml) => xml.replace(/(<\/?)w:/g, '$1'))],
    ['indented XML', mapXml(REPORT, (xml) => xml.replaceAll('><', '>\r\n  <'))],
    ['UTF-16', mapXml(REPORT, (xml) => new Uint8Array(Buffer.from(`\ufeff${xml}`, 'utf16le')))],
    [
      'Strict addresses',
      mapXml(REPORT, (xml) =>
        xml.replaceAll(
          'schemas.openxmlformats.org/officeDocument/2006',
          'purl.oclc.org/ooxml/officeDocument',
        ),
      ),
    ],
    [
      'entry names in capitals',
      Object.fromEntries(Object.entries(REPORT).map(([name, it]) => [`/${name.toUpperCase()}`, it])),
    ],
  ])('reads the same with %s', async (_, entries) => {
    expect(await linesOf(zipped(entries))).toEqual(REPORT_LINES);
  });

  test('inherits from styles, which the text may switch off', async () => {
    const styles = `<w:style w:styleId="Sub"><w:basedOn w:val="Heading1"/><w:rPr><w:i/></w:rPr></w:style>
      <w:style w:styleId="Loop"><w:basedOn w:val="Loop"/><w:rPr><w:caps/></w:rPr></w:style>`;
    const body = paragraph(
      run('a') + run('b', '<w:b w:val="0"/><w:rStyle w:val="Loop"/>'),
      '<w:pStyle w:val="Sub"/>',
    );
    expect((await blocksOf(docx(body, { styles })))[0].inlines).toMatchObject([
      { text: 'a', style: { bold: true, italic: true } },
      { text: 'B', style: { bold: false, italic: true } },
    ]);
  });

  test('counts lists across interruptions, and starts again where told', async () => {
    const body =
      item('a', 1) +
      paragraph('-') +
      item('b', 1) +
      item('c', 1, 1) +
      item('d', 2) +
      item('e', 2, 1) +
      item('f', 0);
    expect(await linesOf(docx(body))).toEqual(['1. a', '-', '2. b', '2.a) c', '1. d', '1.a) e', 'f']);
  });

  test.each([
    ['upperRoman', 49, 'XLIX'],
    ['lowerLetter', 28, 'bb'],
    ['ordinal', 112, '112th'],
    ['ordinalText', 21, 'Twenty-first'],
    ['russianLower', 3, 'в'],
    ['chineseCounting', 21, '二十一'],
    ['unheardOf', 5, '5'],
  ])('writes %s %d as %s', async (format, start, label) => {
    const numbering = `<w:abstractNum w:abstractNumId="0">${level(0, format, '%1').replace('start w:val="1"', `start w:val="${start}"`)}
      </w:abstractNum><w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`;
    expect(await linesOf(docx(item('x', 1), { numbering }))).toEqual([`${label} x`]);
  });

  test('shows a document as if its changes were accepted', async () => {
    const body =
      paragraph(`${run('Kept ')}<w:moveFrom>${run('moved')}</w:moveFrom>`, '<w:rPr><w:del/></w:rPr>') +
      paragraph(`<w:ins>${run('and added')}</w:ins>${run(' secret', '<w:vanish/>')}`) +
      table([99], [row(['gone'], '<w:del/>'), ['here']]);
    expect(await linesOf(docx(body))).toEqual(['Kept and added', 'here']);
  });

  test.each([
    ['a field as its result', field('HYPERLINK "https://example.com"', 'the site'), 'the site'],
    [
      'a ticked box',
      '<w:r><w:fldChar w:fldCharType="begin"><w:ffData><w:checkBox><w:checked/></w:checkBox></w:ffData></w:fldChar><w:fldChar w:fldCharType="end"/></w:r>',
      '☒',
    ],
    [
      'symbol fonts as Unicode',
      `<w:r><w:sym w:font="Wingdings" w:char="F0FC"/></w:r>${run('m', '<w:rFonts w:ascii="Symbol"/>')}`,
      '✓μ',
    ],
    ['a code that its symbol font lacks as a box', '<w:r><w:sym w:font="Symbol" w:char="F094"/></w:r>', '□'],
    ['markup as text', run('&lt;script&gt;&#233;&amp;amp;'), '<script>é&amp;'],
    [
      'an equation on one line',
      '<m:oMath><m:f><m:num><m:t>a+1</m:t></m:num><m:den><m:t>2</m:t></m:den></m:f></m:oMath>',
      '(a+1)/2',
    ],
    ['a chart as its label', drawing('<c:chart/>'), '[Chart]'],
    ['a bare shape as its label', drawing('<wps:wsp/>'), '[Drawing]'],
  ])('shows %s', async (_, content, text) => {
    expect(await linesOf(docx(paragraph(content)))).toEqual([text]);
  });

  test('goes on after a field that never ends', async () => {
    const body = paragraph('<w:r><w:fldChar w:fldCharType="begin"/></w:r>') + paragraph('Still here');
    expect(await linesOf(docx(body))).toContain('Still here');
  });

  test('places merged and nested cells, with or without a grid', async () => {
    const rows = [
      [cell('wide', '<w:gridSpan w:val="2"/>'), cell('tall', '<w:vMerge w:val="restart"/>')],
      ['a', cell(table([50], [['inner']]) + paragraph('')), cell('', '<w:vMerge/>')],
    ];
    const [found] = await blocksOf(docx(`<w:sdt><w:sdtContent>${table([], rows)}</w:sdtContent></w:sdt>`));
    expect(found.columnsPt).toHaveLength(3);
    expect(found.rows).toMatchObject([
      {
        cells: [
          { column: 0, span: 2 },
          { column: 2, continuesAbove: false },
        ],
      },
      { cells: [{ column: 0 }, { blocks: [{ kind: 'table' }, {}] }, { column: 2, continuesAbove: true }] },
    ]);
  });

  test('keeps tables without properties apart, and counts nothing in a deleted row', async () => {
    const bare = (...rows) => `<w:tbl>${rows.join('')}</w:tbl>`;
    const deleted = row([table([], [[item('Gone', 1)]]) + item('Gone', 1)], '<w:del/>');
    const bytes = docx(bare(deleted, row([item('Kept', 1)])) + bare(row(['Other'])));
    expect((await blocksOf(bytes)).map(({ rows }) => rows.length)).toEqual([1, 1]);
    expect(await linesOf(bytes)).toEqual(['1. Kept', 'Other']);
  });

  test('lists a cell that holds the whole document as if it were the body', async () => {
    const document = await read(longDocx(20, { isInOneCell: true }));
    expect(document.sections[0].blocks).toMatchObject([{ rows: [{ cells: [{ column: 0 }] }] }]);
    const listed = (from) => screenItems(from).map(({ content }) => content);
    expect(listed(document)).toEqual(listed(await read(longDocx(20))));
  });

  test('keeps white text readable when the shape behind it is left out', async () => {
    const [
      {
        inlines: [{ style }],
      },
    ] = await blocksOf(docx(paragraph(run('Title', '<w:color w:val="FFFFFF"/>'))));
    expect([inkOn(style), inkOn(style, '#1f3864')]).toEqual(['#000000', '#ffffff']);
  });

  test.each([
    [
      'a web page',
      strToU8('<html><head><title>No</title></head><p>Caf&eacute;<br>open<script>no()</script></html>'),
    ],
    [
      'a web archive',
      strToU8(
        'MIME-Version: 1.0\nContent-Type: multipart/related; boundary="b"\n\n--b\nContent-Type: text/html\nContent-Transfer-Encoding: quoted-printable\n\n<p>Caf=C3=A9</p>op=\nen\n--b--',
      ),
    ],
    ['another DOCX', docx(paragraph('Café') + paragraph('open'))],
  ])('shows the text of %s that was left for Word to import', async (_, aFChunk) => {
    expect(await linesOf(docx('<w:altChunk r:id="aFChunk"/>', { aFChunk }))).toEqual(['Café', 'open']);
  });

  test('hands over its start early, reports progress, and loses nothing between pieces', async () => {
    const events = [];
    const work = { pacer: new Pacer(), onProgress: (fraction) => events.push(fraction) };
    const whole = wordPlainText(
      await readWord(longDocx(100), 'docx', work, (start) => events.push(wordPlainText(start))),
    );
    const start = events.find((event) => typeof event === 'string');
    expect(events[events.indexOf(start) + 1]).toBeLessThan(0.2);
    expect(start).toContain('Chapter 3');
    expect(whole.startsWith(start)).toBe(true);
    expect(events.at(-1)).toBeGreaterThan(0.95);
    expect(whole.match(/^Chapter \d+$/gm)).toHaveLength(100);
    expect(whole).toMatch(/\n250\. [^\n]+\nThe end$/);
    expect(whole).not.toContain('\ufffd');
  });

  test('stops when cancelled', async () => {
    const signal = { aborted: false };
    const reading = readWord(
      longDocx(100),
      'docx',
      { pacer: new Pacer(signal) },
      () => (signal.aborted = true),
    );
    await expect(reading).rejects.toMatchObject({ kind: 'cancelled' });
  });

  test.each([300, 20_000])('is refused when nested %d deep', async (depth) => {
    const body = paragraph(`${'<w:ins>'.repeat(depth)}${run('x')}${'</w:ins>'.repeat(depth)}`);
    await expect(read(docx(body))).rejects.toThrow('nested too deeply');
  });

  test('is refused when its text stops in the middle', async () => {
    const entries = docxEntries(paragraph('One') + paragraph('Two'));
    entries['word/document.xml'] = entries['word/document.xml'].split('Two')[0];
    await expect(read(zipped(entries))).rejects.toThrow('damaged');
  });
});
