import fc from 'fast-check';
import { gzipSync, zlibSync } from 'fflate';

import { drawAll } from '@/bench/suites/graphics.hermes';
import { MAX_VECTOR_ITEMS } from '@/constants/graphics-limits';
import { isMetafile, pictureFrom } from '@/lib/formats/pictures/picture';
import { textsIn } from '@/lib/formats/vector/text';
import { faultsOf, figuresOf, filledWith, leavesOf } from '@/testing/drawings';
import {
  BLUE,
  buildEmf,
  buildWmf,
  dib,
  emf,
  emfRecord,
  f32,
  i16,
  i32,
  mapEmf,
  mapWmf,
  NO_BOUNDS,
  RED,
  screenshotEmf,
  wmfRecord,
} from '@/testing/fixtures/metafiles';
import { runOnHermes, testOnHermes } from '@/testing/hermes';

import { readMetafile } from './read-metafile';

const readEmf = (...records) => readMetafile(buildEmf(records));
const box = (x, y, width, height) => ({ x, y, width, height });
const wmfBrush = (color) => wmfRecord(0x2fc, i16(0), i32(color), i16(0));
const wmfSelect = (index) => wmfRecord(0x12d, i16(index));
const wmfRectangle = (...edges) => wmfRecord(0x41b, i16(...edges.reverse()));

describe('EMF', () => {
  test('maps through the world, window and viewport, and restores them', () => {
    const drawing = readEmf(
      emf.brush(RED),
      emfRecord(33),
      emfRecord(17, i32(8)),
      emfRecord(9, i32(1000, -1000)),
      emfRecord(11, i32(100, 100)),
      emfRecord(12, i32(0, 70)),
      emfRecord(35, f32(2, 0, 0, 1, 100, 0)),
      emf.rectangle(0, 0, 100, 300),
      emfRecord(34, i32(-1)),
      emf.rectangle(1, 2, 4, 8),
    );
    expect([drawing.width, drawing.height]).toEqual([expect.closeTo(144), expect.closeTo(72)]);
    expect(filledWith(drawing, '#ff0000')).toEqual([box(10, 40, 20, 30), box(1, 2, 3, 6)]);
  });

  test('fills a recorded path, and clips to one', () => {
    const triangle = [
      emfRecord(59),
      emfRecord(27, i32(0, 0)),
      emfRecord(89, NO_BOUNDS, i32(2), i16(9, 0, 9, 9)),
      emfRecord(61),
      emfRecord(60),
    ];
    const drawing = readEmf(
      emf.brush(BLUE),
      ...triangle,
      emfRecord(62),
      ...triangle,
      emfRecord(67, i32(5)),
      emf.rectangle(0, 0, 50, 50),
    );
    expect(drawing.items).toMatchObject([
      { data: 'M0 0L9 0L9 9Z', fill: '#0000ff', stroke: null },
      { kind: 'clip', data: 'M0 0L9 0L9 9Z', items: [{ fill: '#0000ff' }] },
    ]);
  });

  test('draws a pie anticlockwise', () => {
    const [quarter] = filledWith(
      readEmf(emf.brush(RED), emfRecord(47, i32(0, 0, 40, 40, 40, 20, 20, 0))),
      '#ff0000',
    );
    expect(quarter).toEqual(box(20, 0, 20, 20));
  });

  test('places text by its advances, in Unicode, and turns it', () => {
    const drawing = readEmf(
      emfRecord(22, i32(24)),
      emf.font('Times New Roman', -10),
      emf.text('12ab', 10, 30, [5, 40, 5, 5]),
      emf.font('Symbol', -10, 900),
      emf.text('p', 5, 60),
    );
    expect(textsIn(drawing.items)).toMatchObject([
      { text: '12', x: 10, y: 30, size: 10, family: 'serif' },
      { text: 'ab', x: 55, width: 10 },
      { text: 'π', rotation: -90 },
    ]);
  });

  test('places a bitmap, and mirrors one whose width is negative', () => {
    const pixels = dib(2, 24, [[0, 0, 255, 255, 0, 0]]);
    const [plain, mirrored] = readEmf(
      emf.bitmap(pixels, [10, 10, 40, 20]),
      emf.bitmap(pixels, [50, 0, -40, 20]),
    ).items;
    expect(plain).toMatchObject({
      x: 10,
      y: 10,
      width: expect.closeTo(40),
      picture: { mimeType: 'image/png' },
    });
    expect(mirrored).toMatchObject({ ...box(0, 0, 2, 1), matrix: [-20, 0, 0, 20, 50, 0] });
  });

  test("gives a shape the colour of Office's XOR passes, and not their black mask", () => {
    const pass = [emfRecord(20, i32(7)), emf.brush(RED), emf.rectangle(0, 0, 50, 50), emfRecord(20, i32(13))];
    const drawing = readEmf(
      emf.noPen,
      ...pass,
      emf.brush(0),
      emf.polygon(0, 0, 9, 0, 9, 9),
      ...pass,
      emf.brush(0),
      emf.rectangle(0, 0, 2, 2),
    );
    expect(drawing.items.map(({ fill }) => fill)).toEqual(['#ff0000', '#000000']);
  });

  test('joins the lines of a grid into one path', () => {
    const lines = [1, 2, 3].flatMap((y) => [emfRecord(27, i32(0, y)), emfRecord(54, i32(99, y))]);
    expect(readEmf(...lines).items.map(({ data }) => figuresOf(data).length)).toEqual([3]);
  });

  test('is blank if it has no content, and refused if all of it is EMF+', () => {
    expect(readEmf().items).toEqual([]);
    expect(readEmf(emfRecord(70, i32(4), Buffer.from('EMF+')))).toBeNull();
  });
});

describe('WMF', () => {
  test('gives a new object the lowest free place', () => {
    const records = [
      wmfBrush(BLUE),
      wmfRecord(0xf7),
      wmfRecord(0x1f0, i16(0)),
      wmfBrush(RED),
      wmfSelect(0),
      wmfRectangle(1, 2, 11, 22),
    ];
    expect(filledWith(readMetafile(buildWmf(records)), '#ff0000')).toEqual([box(1, 2, 10, 20)]);
  });

  test('takes its shape from the window when it has no placeable header', () => {
    const records = [
      wmfRecord(0x20b, i16(0, 100)),
      wmfRecord(0x20c, i16(50, 200)),
      wmfRectangle(100, 0, 200, 50),
    ];
    const drawing = readMetafile(buildWmf(records, false));
    expect(filledWith(drawing, '#ffffff')).toEqual([box(0, 0, drawing.width / 2, drawing.height)]);
  });

  test("reads text in its font's character set", () => {
    const font = wmfRecord(
      0x2fb,
      i16(-12, 0, 0, 0, 700),
      Uint8Array.of(0, 0, 0, 204, 0, 0, 0, 0),
      Buffer.from('Arial\0'),
    );
    const drawing = readMetafile(
      buildWmf([font, wmfSelect(0), wmfRecord(0x521, i16(3), Uint8Array.of(0xc0, 0xea, 0xf2, 0), i16(5, 9))]),
    );
    expect(drawing.items).toMatchObject([{ text: 'Акт', x: 9, bold: true, size: 12 }]);
  });

  test('reads text of the default character set in the code page of its system font', () => {
    const font = wmfRecord(0x2fb, i16(-12, 0, 0, 0, 400), i32(1 << 24, 0), Buffer.from('Microsoft YaHei UI'));
    const text = wmfRecord(0x521, i16(4), Uint8Array.of(0xce, 0xc4, 0xb5, 0xb5), i16(5, 9));
    expect(readMetafile(buildWmf([font, wmfSelect(0), text])).items[0].text).toBe('文档');
  });

  test('paints a monochrome pattern in the colours of the text and background', () => {
    const { info, bits } = dib(8, 1, Array(8).fill([0xaa]), [0, 0xffffff]);
    const records = [
      wmfRecord(0x142, i16(3, 0), info, bits),
      wmfSelect(0),
      wmfRecord(0x209, i32(RED)),
      wmfRectangle(0, 0, 9, 9),
    ];
    expect(readMetafile(buildWmf(records)).items[0].fill).toBe('#ff8080');
  });
});

test('compressed files give the same drawing', () => {
  for (const file of [mapEmf(3), mapWmf(3)]) {
    expect(leavesOf(readMetafile(file).items).length).toBeGreaterThanOrEqual(3);
    expect([gzipSync(file), zlibSync(file)].map(readMetafile)).toEqual([
      readMetafile(file),
      readMetafile(file),
    ]);
    expect([file, gzipSync(file)].map((bytes) => isMetafile(pictureFrom(bytes)))).toEqual([true, true]);
  }
});

test('a file that is cut short or too detailed is refused', () => {
  expect(readMetafile(mapEmf(3).slice(0, -30))).toBeNull();
  expect(readMetafile(mapWmf(3).slice(0, -30))).toBeNull();
  const dots = Buffer.concat([emfRecord(15, i32(0, 0, RED)), emfRecord(15, i32(1, 0, BLUE))]);
  expect(readEmf(Buffer.concat(Array(MAX_VECTOR_ITEMS / 2).fill(dots)))).not.toBeNull();
  expect(readEmf(Buffer.concat(Array(MAX_VECTOR_ITEMS / 2 + 1).fill(dots)))).toBeNull();
});

test('any records give a drawing that can be painted, or none', () => {
  const WMF_TYPES = [
    0x1e, 0x127, 0x12d, 0x12e, 0x142, 0x20b, 0x20c, 0x213, 0x2fa, 0x2fb, 0x324, 0x410, 0x415, 0x416, 0x418,
    0x521, 0x538, 0x61c, 0x61d, 0x81a, 0x940, 0xa32, 0xf43,
  ];
  const fields = fc.array(fc.oneof(fc.integer({ min: -2, max: 9 }), fc.nat(120), fc.integer()), {
    maxLength: 28,
    size: 'max',
  });
  const many = (record) => fc.array(record, { maxLength: 40, size: 'max' });
  const emfs = many(
    fc
      .tuple(fc.integer({ min: 2, max: 118 }), fields)
      .map(([type, values]) => emfRecord(type, i32(...values))),
  ).map(buildEmf);
  const wmfs = many(
    fc.tuple(fc.constantFrom(...WMF_TYPES), fields).map(([type, values]) => wmfRecord(type, i16(...values))),
  ).map(buildWmf);
  const sound = [mapEmf(2), mapWmf(2), screenshotEmf(4, 4)];
  const changed = fc
    .tuple(fc.constantFrom(...sound), fc.nat(), fc.nat(255))
    .map(([file, at, byte]) => file.map((own, index) => (index === at % file.length ? byte : own)));
  fc.assert(
    fc.property(
      fc.oneof(emfs, wmfs, changed),
      (file) => void expect(faultsOf(readMetafile(file))).toEqual([]),
    ),
    { seed: 15, numRuns: 600 },
  );
});

testOnHermes('Hermes draws the same pictures', async () => {
  const input = { charts: [], metafiles: [mapEmf(11), zlibSync(mapWmf(11)), screenshotEmf(8, 8)] };
  expect(await runOnHermes('bench/suites/graphics.hermes.ts', input, 'drawAll')).toEqual(
    await drawAll(input),
  );
});
