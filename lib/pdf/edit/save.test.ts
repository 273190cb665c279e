import { PDFDocument } from 'pdf-lib';

import { Pacer } from '@/lib/utils/pacer';
import { opened, pagePdf } from '@/testing/fixtures/edited-pdfs';
import { numberedPdf, showing, streamOf } from '@/testing/fixtures/tool-pdfs';
import { boxDistance, inkBox } from '@/testing/ink';
import { complaints, encrypted, expanded, pageTexts, permissionsOf, qpdf } from '@/testing/pdf-checks';
import { changedBox, pictureOf, wordsOf } from '@/testing/pdf-words';

import { textEditOf } from './edit-op';

const op = (type, payload, box = { x: 100, y: 80, w: 24, h: 24 }, color = '#0000ff') => ({
  type,
  page: 1,
  ...box,
  payload,
  color,
});
const LINE = [
  { x: 80, y: 60 },
  { x: 140, y: 60 },
  { x: 140, y: 90.5 },
];
const pen = (points = LINE) => op('ink', { tool: 'pen', points, width: 4 });

// The page is cropped to x 30..270 and y 20..180. Each entry maps a shown point back onto the page.
const ONTO_PAGE = {
  0: (left, top) => ({ x: 30 + left, y: 180 - top }),
  90: (left, top) => ({ x: 30 + top, y: 20 + left }),
  180: (left, top) => ({ x: 270 - left, y: 20 + top }),
  270: (left, top) => ({ x: 270 - top, y: 180 - left }),
};

describe.each([0, 90, 180, 270])('on a cropped page turned by %i degrees, poppler shows', (rotation) => {
  const page = `/CropBox[30 20 270 180]/Rotate ${rotation}`;
  // A page may end with its state changed, unbalanced or inside text.
  const blank = pagePdf('Q 2 0 0 2 9 9 cm 1 g q 0 0 1 1 re W n BT 3 Tr 9 Tc', { page });
  const at = ONTO_PAGE[rotation];
  function boxOf({ left, top, right, bottom }) {
    const [a, b] = [at(left, top), at(right, bottom)];
    return { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y), w: Math.abs(a.x - b.x), h: Math.abs(a.y - b.y) };
  }
  const savedWith = async (op) =>
    (await opened(/ink|note/.test(op.type) ? pagePdf('', { page }) : blank)).save([op]);

  test('added text upright in its box', async () => {
    const { width, height, lines } = await (await opened(blank)).measureText('HHHH I', 20, 60);
    const box = boxOf({ left: 40, top: 30, right: 40 + width, bottom: 30 + height });
    const saved = await savedWith(op('textAdd', { text: 'HHHH I', size: 20 }, box));
    expect(lines).toEqual(['HHHH', 'I']);
    expect(boxDistance(inkBox(saved), { left: 41.5, top: 35, right: 96, bottom: 73 })).toBeLessThan(1.6);
    // The short second line leaves the bottom right empty.
    expect([pictureOf(saved).colorAt(42, 66), pictureOf(saved).colorAt(95, 66)]).toEqual([
      '#0000ff',
      '#ffffff',
    ]);
  });

  test('a signature upright in its box', async () => {
    const shown = { left: 20, top: 50, right: 120, bottom: 90 };
    const strokes = [
      [
        { x: 0, y: 0 },
        { x: 0, y: 1 },
        { x: 1, y: 1 },
      ],
    ];
    const saved = await savedWith(op('signature', { strokes, width: 0.04 }, boxOf(shown)));
    const { colorAt } = pictureOf(saved);
    expect(boxDistance(inkBox(saved), shown)).toBeLessThanOrEqual(3);
    expect([colorAt(20, 55), colorAt(110, 89), colorAt(119, 55)]).toEqual(['#0000ff', '#0000ff', '#ffffff']);
  });

  test('a stroke, a dot and a note where they were put', async () => {
    const line = inkBox(await savedWith(pen([at(20, 30), at(90, 60)])));
    expect(boxDistance(line, { left: 18, top: 28, right: 92, bottom: 62 })).toBeLessThanOrEqual(1);
    const dot = inkBox(await savedWith(pen([at(50, 70)])));
    expect(boxDistance(dot, { left: 48, top: 68, right: 52, bottom: 72 })).toBeLessThanOrEqual(1);
    const shown = { left: 100, top: 10, right: 124, bottom: 34 };
    const noted = await savedWith(op('note', { text: 'Hi' }, boxOf(shown)));
    const reopened = await opened(noted);
    expect((await reopened.readPage(1)).notes).toMatchObject([boxOf(shown)]);

    for (const pdf of [noted, await reopened.previewPage(1, [])]) {
      const { colorAt } = pictureOf(pdf);
      expect(boxDistance(inkBox(pdf), shown)).toBeLessThanOrEqual(1);
      // The folded corner is at the bottom right.
      expect([colorAt(121, 12), colorAt(122, 32)]).toEqual(['#0000ff', '#ffffff']);
    }
  });

  test('edited text where the old text was', async () => {
    const pdf = await opened(pagePdf('BT /F 20 Tf 90 90 Td (old) Tj ET', { page }));
    const saved = await pdf.save([textEditOf(1, (await pdf.readPage(1)).runs[0], { text: 'newer' })]);
    const expected = pagePdf('BT /F 20 Tf 90 90 Td (newer) Tj ET', { page });
    expect(changedBox(pictureOf(saved), pictureOf(expected))).toBeNull();
  });
});

describe('annotations', () => {
  test('a highlight is translucent as on screen, so it shows on white and on black', async () => {
    const stroke = op('ink', { tool: 'highlighter', points: LINE, width: 12 }, undefined, '#ffff00');
    const { colorAt } = pictureOf(await (await opened(pagePdf('100 0 10 200 re f'))).save([stroke]));
    expect([colorAt(90, 140), colorAt(105, 140)]).toEqual(['#ffff99', '#666600']);
  });

  test('are standard, and after reopening can be read, changed and erased', async () => {
    const theirs = '/Annots[<</Subtype/Ink/Rect[0 0 9 9]/InkList[[1 1 8 8]]/T(Their pen)>>]';
    const text = 'Привет 漢字 😀\n(a) \\ b';
    const first = await (
      await opened(pagePdf('', { page: theirs }))
    ).save([pen(), op('note', { text }), op('note', { text: 'secret' })]);
    expect(expanded(first).match(/\/Subtype \/(Ink|Text)|\/AP/g)).toHaveLength(7);

    const pdf = await opened(first);
    const { notes, strokes } = await pdf.readPage(1);
    expect(strokes).toMatchObject([{ tool: 'pen', points: LINE, width: 4, color: '#0000ff' }]);
    expect(notes).toMatchObject([{ text, x: 100, y: 80 }, { text: 'secret' }]);

    const second = await pdf.save([
      op('erase', { annotationId: strokes[0].id }),
      op('erase', { annotationId: notes[1].id }),
      op('note', { text: 'New', replaces: notes[0].id }, { x: 9, y: 9, w: 24, h: 24 }, '#ff0000'),
    ]);
    expect(await (await opened(second)).readPage(1)).toMatchObject({
      strokes: [],
      notes: [{ text: 'New', x: 9, color: '#ff0000' }],
    });
    expect(expanded(second)).toContain('Their pen');
    expect(expanded(second)).not.toContain('secret');
    expect(complaints(second)).toEqual([]);
  });

  test("another app's note keeps its author when changed, and loses its pop-up when erased", async () => {
    const objects = [
      '<</Subtype/Text/Rect[9 9 29 29]/Contents(secret)/RC(secret)/T(Author)/Popup 5 0 R>>',
      '<</Subtype/Popup/Rect[0 0 9 9]/Parent 4 0 R>>',
    ];
    const pdf = await opened(pagePdf('', { page: '/Annots[4 0 R 5 0 R]', objects }));
    const [{ id }] = (await pdf.readPage(1)).notes;
    const changed = expanded(await pdf.save([op('note', { text: 'New', replaces: id })]));
    expect(changed).toContain('Author');
    expect(changed).not.toContain('secret');
    expect(expanded(await pdf.save([op('erase', { annotationId: id })]))).not.toMatch(/secret|Popup/);
  });
});

describe('the saved file', () => {
  const everyKind = async (pdf, page = 1) =>
    [
      textEditOf(page, (await pdf.readPage(page)).runs[0], { text: 'Changed' }),
      op('textAdd', { text: 'Added', size: 12 }, { x: 20, y: 10, w: 99, h: 15 }),
      op('signature', {
        strokes: [
          [
            { x: 0, y: 0 },
            { x: 1, y: 1 },
          ],
        ],
        width: 0.1,
      }),
      op('note', { text: 'Noted' }),
      pen(),
    ].map((one) => ({ ...one, page }));

  test('keeps bookmarks, form values, links and other annotations', async () => {
    const before = pagePdf(showing('old'), {
      catalog: '/Outlines 4 0 R/AcroForm<</Fields[6 0 R]>>',
      page: '/Annots[6 0 R<</Subtype/Link/Rect[0 0 9 9]/A<</S/URI/URI(https://example.org/)>>>><</Subtype/Highlight/Rect[0 0 9 9]/Contents(Theirs)>>]',
      objects: [
        '<</First 5 0 R/Last 5 0 R/Count 1>>',
        '<</Title(Chapter)/Parent 4 0 R/Dest[3 0 R/Fit]>>',
        '<</Subtype/Widget/FT/Tx/T(city)/V(Lyon)/Rect[200 9 290 29]/P 3 0 R>>',
      ],
    });
    const pdf = await opened(before);
    const saved = await pdf.save(await everyKind(pdf));
    const { outlines, acroform } = JSON.parse(qpdf(saved, '--json'));
    expect(outlines).toMatchObject([{ title: 'Chapter', destpageposfrom1: 1 }]);
    expect(acroform.fields).toMatchObject([
      { fullname: 'city', pageposfrom1: 1, value: expect.stringContaining('Lyon') },
    ]);
    expect(expanded(saved)).toMatch(/example\.org[^]*Theirs/);
    expect(complaints(saved)).toEqual([]);
  });

  test('is protected by the same password, and needs it to be edited', async () => {
    const locked = encrypted(await numberedPdf('Page', 1), 'sésame', '128', '--use-aes=y');
    await expect(opened(locked)).rejects.toMatchObject({ problem: 'needed' });
    const pdf = await opened(locked, 'sésame');
    const saved = await pdf.save(await everyKind(pdf));
    await expect(opened(saved, 'other')).rejects.toMatchObject({ problem: 'wrong' });
    expect(expanded(saved, 'sésame')).toContain('/InkList');
    expect((await (await opened(saved, 'sésame')).readPage(1)).notes).toMatchObject([{ text: 'Noted' }]);
  });

  test("keeps its owner's restrictions", async () => {
    const pdf = await opened(encrypted(await numberedPdf('Page', 1), '', '256', '--print=none'));
    const saved = await pdf.save(await everyKind(pdf));
    expect(permissionsOf(saved)).toMatchObject({ printlow: false, extract: true });
    expect(pageTexts(saved)).toEqual(['ChangedAdded']);
  });

  test('looks like the preview, which holds one page and changes nothing', async () => {
    const original = await numberedPdf('Page', 3);
    const pdf = await opened(original);
    const ops = [...(await everyKind(pdf, 2)), pen()];
    const [preview, saved] = await Promise.all([pdf.previewPage(2, ops), pdf.save(ops)]);
    expect((await PDFDocument.load(preview)).getPageCount()).toBe(1);
    expect(wordsOf(preview).map(({ text }) => text)).toEqual(['Changed', 'Added']);
    expect(changedBox(pictureOf(preview), pictureOf(saved, { page: 2 }))).toBeNull();
    expect(pageTexts(await pdf.save([]))).toEqual(pageTexts(original));
  });

  test('is not made once the work is cancelled', async () => {
    const pdf = await opened(pagePdf(''));
    await expect(pdf.save([pen()], { pacer: new Pacer({ aborted: true }) })).rejects.toMatchObject({
      kind: 'cancelled',
    });
  });
});

test('a page whose content is unreadable can be annotated, and refuses the rest', async () => {
  const pdf = await opened(
    pagePdf([], { page: '/Contents 4 0 R', objects: [streamOf('junk', '/Filter/Unknown')] }),
  );
  expect((await pdf.readPage(1)).runs).toEqual([]);
  expect((await (await opened(await pdf.save([pen()]))).readPage(1)).strokes).toHaveLength(1);
  await expect(pdf.save([op('textAdd', { text: 'a', size: 9 })])).rejects.toThrow('Page 1 is damaged');
});

test('a filled signature field makes a file signed, and an empty one does not', async () => {
  const withField = (value) =>
    opened(pagePdf('', { catalog: `/AcroForm<</Fields[<</Kids[<</FT/Sig${value}>>]>>]>>` }));
  expect((await withField('/V<</ByteRange[0 1 2 3]/Contents<00>>>')).isSigned).toBe(true);
  expect((await withField('')).isSigned).toBe(false);
});

test('added text breaks at line ends, at spaces, and inside a word that is too long', async () => {
  const pdf = await opened(pagePdf(''));
  expect((await pdf.measureText('ii ii\r\n\nmmmmm', 10, 26)).lines).toEqual(['ii ii', '', 'mmm', 'mm']);
  await expect(pdf.measureText('\ue123', 10, 99)).rejects.toThrow('No font on this phone has "\ue123".');
});
