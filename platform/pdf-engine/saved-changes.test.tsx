// Changes go through the editor's own screen-to-page code, are saved, and are drawn by pdf.js and poppler.
import { act } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { create } from 'react-test-renderer';

import { runsOn } from '@/lib/editor-state/changes';
import { noteAnnotation, signatureAnnotation, textAnnotation } from '@/lib/editor-state/new-annotations';
import { PageFrame } from '@/lib/editor-state/page-frame';
import { beginTouch } from '@/lib/editor-state/touches';
import { memorySource } from '@/lib/files/file-system';
import { textEditOf } from '@/lib/pdf/edit/edit-op';
import { imageBytes } from '@/lib/pdf/engine/engine';
import { formOf, opened, pagePdf } from '@/testing/fixtures/edited-pdfs';
import { boxDistance, pdfOfPng } from '@/testing/ink';
import { complaints, pageTexts, qpdf } from '@/testing/pdf-checks';
import { boxOfColor, changedBox, pictureOf } from '@/testing/pdf-words';
import { bootPhone } from '@/testing/phone';

import { openSourceForRendering } from '.';
import { PdfEngineHost } from './host';
import { usePageRequest } from './page-request';

const [RED, GREEN, BLUE, PINK, CYAN] = ['#ff0000', '#00ff00', '#0000ff', '#ff00ff', '#00ffff'];
const VIEW = { x: -40, y: 25, scale: 2.5 };
const PEN_STROKE = { left: 18, top: 18, right: 62, bottom: 32 };
const CORNER = [0, 0, 0, 60, 120, 60];

let host, keptOpen;
beforeAll(async () => {
  bootPhone({});
  await act(async () => void (host = create(<PdfEngineHost />)));
  let opening;
  await act(async () => {
    opening = openSourceForRendering(memorySource(pagePdf('')));
    await new Promise((resolve) => usePageRequest.subscribe(resolve));
  });
  keptOpen = await opening;
});
afterAll(() => act(async () => (keptOpen.close(), host.unmount())));

async function withEngine(bytes, ask) {
  const pdf = await openSourceForRendering(memorySource(bytes));
  return ask(pdf).finally(pdf.close);
}

async function picturesOf(bytes) {
  const image = await withEngine(bytes, (pdf) => pdf.render(1, { scale: 1, format: 'png' }));
  return [pictureOf(bytes), pictureOf(await pdfOfPng(imageBytes(image)))];
}

/** A zoomed editor. `touch` takes shown points, and gives what the finger put or tapped. */
async function editorOf(bytes) {
  const pdf = await opened(bytes);
  const frame = new PageFrame(await withEngine(bytes, (drawn) => drawn.geometry(1)));
  const runs = runsOn(1, await pdf.readPage(1), []);
  const pens = { pen: { color: RED, width: 4 }, highlighter: { color: '#ffff00', width: 10 } };
  function touch(tool, annotations, ...way) {
    let result;
    const keep = (given) => (result = given);
    const [start, ...rest] = way.map(([x, y]) => ({
      x: VIEW.x + x * VIEW.scale,
      y: VIEW.y + y * VIEW.scale,
    }));
    const scene = { tool, pens, page: 1, frame, view: VIEW, annotations, runs, fields: [], otherMarkup: [] };
    const finger = beginTouch(scene, start, { draft() {}, put: keep, tapRun: keep, tapPage: keep });
    rest.forEach(finger.move);
    finger.lift();
    return result;
  }
  const spotAt = (x, y) => ({ page: 1, frame, at: touch('note', [], [x, y]) });
  const strokes = [[0, 2, 4].map((at) => ({ x: CORNER[at], y: CORNER[at + 1] }))];
  const signature = signatureAnnotation(spotAt(100, 100), strokes);
  signature.payload.width = 0.06;
  const annotations = [
    touch('pen', [], [20, 20], [60, 30]),
    touch('highlighter', [], [20, 50], [60, 50]),
    noteAnnotation(spotAt(110, 30), 'Noted', BLUE),
    await textAnnotation(pdf, spotAt(18, 135), { text: 'HH', size: 30, color: GREEN }),
    { ...touch('sign', [signature], [100, 100], [120, 135]), color: PINK },
  ];
  return { pdf, frame, touch, annotations };
}

function expectAnnotations(picture, { frame, annotations }) {
  const { x, y, width, height } = frame.regionOf(annotations[4]);
  const places = {
    [RED]: PEN_STROKE,
    '#ffff99': { left: 15, top: 45, right: 65, bottom: 55 },
    [BLUE]: { left: 100, top: 20, right: 120, bottom: 40 },
    [GREEN]: { left: 20.5, top: 125, right: 59, bottom: 145.5 },
    [PINK]: { left: x, top: y, right: x + width, bottom: y + height },
  };
  expect([x + width / 2, y + height / 2].map(Math.round)).toEqual([120, 135]);
  const misplaced = Object.entries(places).filter(
    ([color, place]) => !(boxDistance(boxOfColor(picture, color), place) <= 2),
  );
  expect(misplaced.map(([color]) => [color, boxOfColor(picture, color)])).toEqual([]);
}

test.each([0, 90, 180, 270])(
  'every change lands where it was put, cropped and turned by %i',
  async (turn) => {
    const page = `/CropBox[30 20 270 180]/Rotate ${turn}`;
    const editor = await editorOf(pagePdf('BT /F 16 Tf 135 95 Td (old) Tj ET', { page }));
    const run = editor.touch('text', [], [editor.frame.width / 2, editor.frame.height / 2]);
    const edit = textEditOf(1, run, { text: 'new', color: CYAN });
    const saved = await editor.pdf.save([edit, ...editor.annotations]);

    const expected = await picturesOf(pagePdf('BT 0 1 1 rg /F 16 Tf 135 95 Td (new) Tj ET', { page }));
    for (const [index, picture] of (await picturesOf(saved)).entries()) {
      expectAnnotations(picture, editor);
      expect(boxOfColor(picture, CYAN)).toEqual(boxOfColor(expected[index], CYAN));
    }
  },
);

describe('annotations show above', () => {
  const FIELD = '/Subtype/Widget/F 4/T(name)/Rect[0 0 300 200]/DA(/F 9 Tf 0 g)';
  const PAPER = formOf('1 g 0 0 300 200 re B');
  const formPdf = (entries, objects = [], form = '') =>
    pagePdf('0 1 1 rg 200 20 50 50 re f', {
      page: '/Annots[4 0 R]',
      catalog: `/AcroForm<</Fields[4 0 R]${form}>>`,
      objects: [`<<${FIELD}${entries}>>`, ...objects],
    });
  const fieldsOf = (bytes) =>
    JSON.parse(qpdf(bytes, '--json')).acroform.fields.map(({ fullname, value }) => [fullname, value]);

  test.each([
    ['a field with an opaque appearance', formPdf('/FT/Tx/AP<</N 5 0 R>>', [PAPER])],
    ['a field that readers draw anew', formPdf('/FT/Tx/V(Ann)/MK<</BG[1]>>', [], '/NeedAppearances true')],
    [
      'a signature field with layers',
      formPdf('/FT/Sig/AP<</N 5 0 R>>', [formOf('/n0 Do', '/Resources<</XObject<</n0 6 0 R>>>>'), PAPER]),
    ],
    [
      'a ticked box',
      formPdf('/FT/Btn/V/On/AS/On/AP<</N<</On 5 0 R/Off 6 0 R>>>>', [
        formOf('1 g 0 0 300 200 re f 0 g 250 150 20 20 re f'),
        PAPER,
      ]),
    ],
    [
      "another app's white box",
      pagePdf('', {
        page: '/Annots[<</Subtype/Square/Rect[0 0 300 200]/AP<</N 4 0 R>>>>]',
        objects: [PAPER],
      }),
    ],
  ])('%s, which is otherwise as it was', async (_, before) => {
    const editor = await editorOf(before);
    const saved = await editor.pdf.save(editor.annotations);
    const old = await picturesOf(before);
    for (const [index, picture] of (await picturesOf(saved)).entries()) {
      expectAnnotations(picture, editor);
      expect(changedBox(old[index], picture).right).toBeLessThan(150);
    }
    expect(fieldsOf(saved)).toEqual(fieldsOf(before));
    expect(pageTexts(saved)[0]).toContain('HH');
    expect(complaints(saved)).toEqual([]);
  });

  const DARK = formOf('0.2 g 0 0 300 200 re f');

  test('a dark fill that a field does not call its background', async () => {
    const editor = await editorOf(formPdf('/FT/Tx/AP<</N 5 0 R>>', [DARK]));
    for (const picture of await picturesOf(await editor.pdf.save([editor.annotations[0]]))) {
      expect(boxDistance(boxOfColor(picture, RED), PEN_STROKE)).toBeLessThan(2);
      expect(boxOfColor(picture, '#333333')).toMatchObject({ left: 0, top: 0 });
    }
  });

  test('the background of a box, whose dark tick still goes when it is cleared', async () => {
    const editor = await editorOf(
      formPdf('/FT/Btn/V/On/AS/On/AP<</N<</On 5 0 R/Off 6 0 R>>>>', [DARK, PAPER]),
    );
    const saved = await editor.pdf.save([editor.annotations[0]]);
    const cleared = await PDFDocument.load(saved);
    cleared.getForm().getCheckBox('name').uncheck();
    const darkOf = (bytes) => boxOfColor(pictureOf(bytes), '#333333');
    expect(darkOf(saved)).toMatchObject({ left: 0, top: 0 });
    const unticked = await cleared.save({ updateFieldAppearances: false });
    expect(() => darkOf(unticked)).toThrow('Nothing is #333333');
  });
});

test('a note that brings no icon is given one', async () => {
  const note = '/Rotate 90/Annots[<</Subtype/Text/Rect[50 50 72 72]/C[0 0 1]>>]';
  const [, picture] = await picturesOf(pagePdf('', { page: note }));
  expect(boxDistance(boxOfColor(picture, BLUE), { left: 72, top: 50, right: 94, bottom: 72 })).toBeLessThan(
    2,
  );
});

test('on a turned page with a note, a read-only field turns with the page', async () => {
  const field = '<</Subtype/Widget/FT/Tx/Ff 1/T(a)/Rect[100 100 250 150]/AP<</N 4 0 R>>>>';
  const page = `/Rotate 270/Annots[<</Subtype/Text/Rect[50 50 72 72]>>${field}]`;
  const pictures = await picturesOf(pagePdf('', { page, objects: [formOf('1 0 0 rg 0 0 100 80 re f')] }));
  expect(boxDistance(...pictures.map((picture) => boxOfColor(picture, RED)))).toBeLessThan(2);
});
