import * as fc from 'fast-check';

import { deckText } from '@/testing/deck-text';
import { compoundFile, record, u16, u32, wide } from '@/testing/fixtures/office-binary';
import {
  buildPpt,
  crowdedOldSlide,
  lectureSlides,
  pptStreams,
  SCHEME,
  TITLE_BOX,
} from '@/testing/fixtures/old-decks';
import {
  array,
  fromScheme,
  group,
  NO_FILL,
  numberedBox,
  pictureShape,
  rgb,
  shape,
  tableGroup,
  TEXT_TYPE,
  textBox,
  textRecords,
} from '@/testing/fixtures/old-shapes';

import { readSlides } from '../read-slides';

const BOX = [100, 100, 200, 100];
const FIXED = 65_536;

const textOf = async (bytes) => deckText(await readSlides(bytes, 'ppt'));
const slideOf = async (slide, options) => (await readSlides(buildPpt([slide], options), 'ppt')).slide(0);
const itemsOf = async (...shapes) => (await slideOf({ shapes })).items;
const outlineOf = async (options) => (await itemsOf(shape({ box: BOX, ...options })))[0].outlines[0];
const paragraphsOf = async (...text) => (await itemsOf(textBox(textRecords(...text))))[0].body.paragraphs;
const boxOf = ({ frame }) => [frame.x, frame.y, frame.width, frame.height].map(Math.round);

test("a slide has its layout, and its master's colours and type", async () => {
  const deck = await readSlides(buildPpt(lectureSlides(2)), 'ppt');
  expect(deck).toMatchObject({ width: 720, height: 540, slideCount: 2 });
  const { ground, items } = await deck.slide(1);
  const [body, title, table, picture] = items;
  expect(ground).toBe('#eeeeff');
  expect(boxOf(title)).toEqual(TITLE_BOX);
  expect(title.body.paragraphs).toMatchObject([
    { align: 'center', runs: [{ text: 'Lesson 2', size: 40, font: 'Georgia', color: '#203040' }] },
  ]);
  expect(body.body.paragraphs).toMatchObject([
    {
      indent: 27,
      firstIndent: 0,
      marker: { text: '•' },
      runs: [{ size: 28, color: '#111111', font: 'Arial' }],
    },
    { indent: 54, firstIndent: 27, runs: [{ text: 'A detail', size: 24 }] },
    { indent: 27 },
  ]);
  expect(table.rows.map(({ cells }) => cells.map(({ width }) => width))).toEqual([
    [200, 200],
    [200, 200],
  ]);
  expect(boxOf(picture)).toEqual([480, 320, 200, 100]);
  expect(picture.picture.load().uri).toMatch(/^data:image\/png;base64,iVBOR/);
  expect(await deckText(deck)).toContain(
    'Lesson 2\n• First point\n• A detail\n• Last point\nTerm\tWeek\nAutumn\t2',
  );
});

describe('masters', () => {
  const prompt = (text, placeholder, x, field) =>
    textBox(textRecords(TEXT_TYPE.other, text, {}, field), { placeholder, box: [x, 500, 100, 20] });
  const master = [
    prompt('Click to edit', 2, 0),
    textBox('Draft'),
    prompt('*', 9, 300, 4090),
    prompt('Page *', 8, 600),
  ];

  test('their text and the footers that are switched on show, and their prompts do not', async () => {
    const slides = [{ shapes: [textBox('Own')] }, { hidesMaster: true }];
    expect(await textOf(buildPpt(slides, { master, footer: 'Spring term' }))).toBe(
      'Own\nDraft\nSpring term\nPage 1\n\nSpring term\nPage 2',
    );
    expect(await textOf(buildPpt(slides.slice(0, 1), { master }))).toBe('Own\nDraft');
  });

  test("a slide's own footer replaces the master's", async () => {
    const slide = { shapes: [prompt('Mine', 9, 300)], hidesMaster: true };
    expect(await textOf(buildPpt([slide], { master, footer: 'Spring term' }))).toBe('Mine\nPage 1');
  });

  test("a slide's own scheme colours the master's shapes too", async () => {
    const band = shape({ box: BOX, properties: { 0x181: fromScheme(4) } });
    const { ground, items } = await slideOf(
      { scheme: SCHEME.with(0, '000080').with(4, 'ff0000') },
      { master: [band] },
    );
    expect([ground, items[0].outlines[0].fill.color]).toEqual(['#000080', '#ff0000']);
  });

  test("a placeholder takes what it does not set from the master's", async () => {
    const parent = shape({ id: 7, placeholder: 1, properties: { 0x87: 2, 0x181: rgb('00ff00') } });
    const own = textBox('Title', { placeholder: 13, properties: { 0x301: 7 } });
    const { items } = await slideOf({ shapes: [own] }, { master: [parent] });
    expect(items).toMatchObject([
      { outlines: [{ fill: { color: '#00ff00' } }] },
      { body: { anchor: 'bottom' } },
    ]);
  });

  test('a subtitle is body text, centred and without bullets', async () => {
    expect(await paragraphsOf(TEXT_TYPE.centredBody, 'By us')).toMatchObject([
      { align: 'center', marker: null, runs: [{ size: 28 }] },
    ]);
  });
});

describe('fills', () => {
  const gradient = { 0x180: 7, 0x181: rgb('0000ff'), 0x183: rgb('ffffff') };
  const colorsOf = ({ fill }) => fill.stops.map(({ color }) => color);

  test('a background of one colour, shaded to half its light', async () => {
    const background = shape({ properties: { ...gradient, 0x183: 0x108001f0, 0x18c: 100 } });
    const [backdrop] = (await slideOf({ background })).items;
    expect(boxOf(backdrop)).toEqual([0, 0, 720, 540]);
    expect(colorsOf(backdrop.outlines[0])).toEqual(['#0000ff', '#000080']);
    expect(backdrop.outlines[0].fill.angle).toBe(90);
  });

  test("a gradient's focus reverses or mirrors it", async () => {
    expect(colorsOf(await outlineOf({ properties: gradient }))).toEqual(['#ffffff', '#0000ff']);
    expect(colorsOf(await outlineOf({ properties: { ...gradient, 0x18c: 50 } }))).toEqual([
      '#ffffff',
      '#0000ff',
      '#ffffff',
    ]);
  });

  test('a line has its width, dashes and arrow head, and a fill its opacity', async () => {
    const properties = { 0x1c0: fromScheme(5), 0x1cb: 38_100, 0x1ce: 6, 0x1d1: 1 };
    const [{ outlines }] = await itemsOf(shape({ type: 20, box: BOX, properties }));
    expect(outlines).toMatchObject([
      { data: 'M0 0L200 100', fill: null, stroke: { color: '#ed7d31', width: 3, dashes: [4, 3] } },
      { fill: { color: '#ed7d31' } },
    ]);
    expect((await outlineOf({ properties: { 0x182: FIXED / 2 } })).fill.color).toBe('#ffffff80');
  });

  test('a texture repeats, and a washed-out picture fades', async () => {
    expect((await outlineOf({ properties: { 0x180: 2, 0x186: 1 } })).fill).toMatchObject({ tileScale: 0.75 });
    expect((await itemsOf(pictureShape(BOX, { 0x109: 22_938 })))[0].picture.opacity).toBeCloseTo(0.3);
  });

  test("a picture's transparent colour is cleared where it is set, and only there", async () => {
    const items = await itemsOf(pictureShape(BOX, { 0x107: rgb('ff0000') }), pictureShape(BOX));
    const [cleared, plain] = items.map(({ picture }) =>
      Buffer.from(picture.load().uri.split(',')[1], 'base64'),
    );
    expect(cleared.toString('latin1')).toMatch(/tRNS\0\xff\0\0\0\0.{8}IDAT/s);
    expect(plain.includes('tRNS')).toBe(false);
  });

  test('a picture is cropped, and a metafile is kept for drawing', async () => {
    const shapes = [pictureShape(BOX, { 0x102: FIXED / 4 })];
    const picture = record(0xf01b, [Buffer.alloc(16 + 34), Buffer.from('packed')], 0x216);
    const [item] = (await slideOf({ shapes }, { picture })).items;
    expect(item).toMatchObject({ description: 'A red square', picture: { crop: { left: 0.25 } } });
    expect(Buffer.from(item.picture.load().bytes).toString()).toBe('packed');
  });
});

describe('outlines', () => {
  test("an arrow's handles are measured across its box", async () => {
    const { data } = await outlineOf({ type: 13, properties: { 0x147: 10_800, 0x148: 2160 } });
    expect(data).toMatch(/^M0 10L100 10L100 0L200 50/);
  });

  test('an unknown outline keeps its fill and its text', async () => {
    const text = textRecords(TEXT_TYPE.other, 'Still here');
    expect(
      await itemsOf(shape({ type: 999, box: BOX, text, properties: { 0x181: rgb('000080') } })),
    ).toMatchObject([
      { outlines: [{ fill: { color: '#000080' } }] },
      { body: { paragraphs: [{ runs: [{ text: 'Still here' }] }] } },
    ]);
  });

  test('a free form follows its segments, in its own space', async () => {
    const properties = {
      0x140: 10,
      0x142: 30,
      0x143: 10,
      0x145: array(4, u16(10, 0, 30, 0, 30, 5, 20, 10, 10, 10)),
      0x146: array(2, u16(0x4000, 0x0001, 0xad00, 0x2001, 0x6001, 0x8000)),
    };
    expect((await outlineOf({ type: 0, properties })).data).toBe('M0 0L200 0C200 50 100 100 0 100Z');
  });

  test('a free form takes points from its formulas, and draws arcs', async () => {
    const properties = {
      0x145: array(8, u32(0, 0, 21_600, 21_600, 0x80000000, 0, 21_600, 10_800)),
      0x146: array(2, u16(0xa604, 0xaa00, 0x8000)),
      0x147: 5400,
      0x156: array(8, u16(0x2001, 0x147, 2, 1)),
    };
    const { data, fill } = await outlineOf({ type: 0, properties });
    expect(data).toMatch(/^M100 0C[\d. ]+ 200 50$/);
    expect(fill).toBeNull();
  });

  test('a free form that states no space stays inside its box', async () => {
    const properties = { 0x142: 0, 0x143: 0, 0x145: array(8, u32(0, 0, 90_000, 0, 0, 50_000)) };
    expect((await outlineOf({ type: 4095, properties })).data).toBe('M0 0L200 0L0 100Z');
    expect((await outlineOf({ type: 3, properties })).data).toMatch(/^M0 50C/);
  });

  test('an arc, which stores no segments, is an open curve', async () => {
    const [{ outlines }] = await itemsOf(shape({ type: 19, box: BOX }));
    expect(outlines).toMatchObject([{ data: expect.stringMatching(/^M0 0C[\d. ]+ 200 100$/), fill: null }]);
  });

  test('every preset draws finite paths, whatever its size and handles', async () => {
    const length = fc.constantFrom(0, 1, 40, 700);
    const handles = fc.dictionary(
      fc.constantFrom(...['327', '328', '329', '330']),
      fc.integer({ min: -50_000, max: 50_000 }),
    );
    await fc.assert(
      fc.asyncProperty(length, length, handles, async (width, height, properties) => {
        const shapes = Array.from({ length: 203 }, (_, type) =>
          shape({ type, box: [0, 0, width, height], properties }),
        );
        const paths = (await itemsOf(...shapes)).flatMap(({ outlines }) => outlines.map(({ data }) => data));
        expect(paths.length).toBeGreaterThan(160);
        expect(paths.filter((data) => !/^M[-\d. MLCZ]+$/.test(data))).toEqual([]);
      }),
      { seed: 11, numRuns: 15 },
    );
  });

  test('a group scales its members, and one on its side is stored as it is seen', async () => {
    const inner = group({ inGroup: [5, 0, 5, 10] }, [0, 0, 1, 1], [shape({ inGroup: [0, 0, 1, 1] })]);
    const [member, turned, flipped] = await itemsOf(
      group({ box: BOX }, [0, 0, 10, 10], [inner]),
      shape({ box: BOX, properties: { 0x4: 90 * FIXED } }),
      shape({ box: BOX, flags: 0x40, properties: { 0x4: 30 * FIXED } }),
    );
    expect(boxOf(member)).toEqual([200, 100, 100, 100]);
    expect([boxOf(turned), turned.frame.rotation]).toEqual([[150, 50, 100, 200], 90]);
    expect(flipped.frame).toMatchObject({ rotation: -30, flipH: true });
  });

  test('hidden shapes and empty placeholders are left out', async () => {
    const hidden = shape({ box: BOX, properties: { 0x3bf: 0x20002 } });
    expect(await itemsOf(hidden, shape({ box: BOX, placeholder: 14 }))).toEqual([]);
  });
});

test('a table has its merged cells, fills and borders', async () => {
  const cell = (text, inGroup, properties = NO_FILL) => textBox(text, { inGroup, properties });
  const [{ rows }] = await itemsOf(
    tableGroup(BOX, [
      cell('Both', [100, 100, 200, 50], { 0x181: fromScheme(4) }),
      cell('Left', [100, 150, 100, 50]),
      cell('Right', [200, 150, 100, 50]),
      shape({ type: 20, inGroup: [100, 150, 200, 0], properties: { 0x1cb: 25_400 } }),
    ]),
  );
  expect(rows).toMatchObject([
    { minHeight: 50, cells: [{ width: 200, fill: '#4472c4', borders: { top: null, bottom: { width: 2 } } }] },
    { cells: [{ width: 100, fill: null }, { borders: { top: { width: 2 }, left: null } }] },
  ]);
});

describe('text', () => {
  test('of one and two bytes a character, with breaks, numbers and fields', async () => {
    const shapes = [
      textBox('Über\vall'),
      textBox('日本語 😀'),
      numberedBox('three\rfour'),
      textBox('Page *'),
    ];
    expect(await textOf(buildPpt([{ shapes }]))).toBe('Über\nall\n日本語 😀\nIII. three\nIV. four\nPage 1');
  });

  test('runs have their own type, and links the colour of links', async () => {
    const boldRed = Buffer.concat([u32(0x60001), u16(1, 32), u32(0xfe0000ff)]);
    const options = {
      runs: [
        [4, boldRed],
        [11, u32(0)],
      ],
      more: [record(4063, [u32(10, 14)])],
    };
    expect((await paragraphsOf(TEXT_TYPE.other, 'Read this page', options))[0].runs).toMatchObject([
      { text: 'Read', bold: true, size: 32, color: '#ff0000' },
      { text: ' this ', bold: false, size: 20, underline: false },
      { text: 'page', underline: true, color: '#0000ee' },
    ]);
  });

  test("a box's ruler gives its indents and tabs, and a paragraph its spacing", async () => {
    const ruler = record(4006, [u32(0x10c), u16(1, 800, 2, 160, 80)]);
    const paragraph = Buffer.concat([u32(0x3000), u16(150, -48)]);
    expect(await paragraphsOf(TEXT_TYPE.other, 'a\tb', { paragraph, more: [ruler] })).toMatchObject([
      { tabStops: [{ position: 100, lead: 1 }], indent: 20, firstIndent: 10, lineHeight: 36, spaceBefore: 6 },
    ]);
  });

  test.each([
    ['Wingdings', 2, 0xfc, '✓'],
    ['Monotype Sorts', 3, 0x6c, '●'],
  ])('a bullet in %s is its sign, not a letter', async (_name, font, code, sign) => {
    const paragraph = Buffer.concat([u32(0x93), u16(3, code, font)]);
    expect((await paragraphsOf(TEXT_TYPE.other, 'Item', { paragraph }))[0].marker.text).toBe(sign);
  });

  test('WordArt is text in the colour of its fill, within its box', async () => {
    const [{ body }] = await itemsOf(
      shape({ type: 136, box: BOX, properties: { 0xc0: wide('Welcome\0'), 0x181: rgb('ff0000') } }),
    );
    expect(body.paragraphs[0].runs).toMatchObject([
      { text: 'Welcome', color: '#ff0000', size: expect.closeTo(45, -1) },
    ]);
  });

  test("a placeholder's list has its numbers, which are stored away from the slide", async () => {
    const [plain, second] = lectureSlides(2);
    const [first, numbered] = (await textOf(buildPpt([plain, { ...second, numbered: 1 }]))).split('\n\n');
    expect(first).toContain('• First point');
    expect(numbered).toContain('Lesson 2\nIII. First point\nIII. A detail\nIV. Last point');
  });

  test('body text has bullets only where its master says so', async () => {
    const text = await textOf(buildPpt(lectureSlides(1), { bullets: [false, true] }));
    expect(text).toContain('\nFirst point\n• A detail\nLast point\n');
  });

  test("the speaker's notes follow the slide's text", async () => {
    const slides = [
      { shapes: [textBox('Shown')], notes: 'Say this\rThen this' },
      { shapes: [textBox('Bare')] },
    ];
    expect(await textOf(buildPpt(slides))).toBe('Shown\nSay this\nThen this\n\nBare');
  });

  test('that a quick save replaced is not shown', async () => {
    expect(await textOf(buildPpt([{ shapes: [textBox('Old')] }], { resaved: [textBox('New')] }))).toBe('New');
  });
});

describe('a slide past a limit is refused', () => {
  const nested = (depth) => (depth ? group({ box: BOX }, BOX, [nested(depth - 1)]) : shape({}));
  const detailed = shape({ type: 0, box: BOX, properties: { 0x145: array(4, Buffer.alloc(4 * 60_000)) } });
  const staircase = Array.from({ length: 200 }, (_, step) => shape({ inGroup: [step, step, 1, 1] }));
  const blankLines = record(4008, [Buffer.from(`x${'\r'.repeat(60_000)}`)]);

  test.each([
    ['over 20000 shapes', () => crowdedOldSlide(20_001).shapes],
    ['over 50000 pieces of text', () => [textBox(blankLines)]],
    ['over 1000000 points', () => Array(17).fill(detailed)],
    ['over 20000 table cells', () => [tableGroup(BOX, staircase)]],
    ['nested', () => [nested(102)]],
  ])('%s', (reason, shapes) => expect(slideOf({ shapes: shapes() })).rejects.toThrow(reason));
});

describe('other versions', () => {
  const streams = pptStreams([{ shapes: [textBox('Hello')] }]);
  const from95 = { 'PowerPoint Document': Buffer.alloc(64), 'PersistentStorage Directory': Buffer.alloc(8) };

  test('PowerPoint 95 is refused', async () => {
    await expect(textOf(compoundFile(from95))).rejects.toThrow('before 1997');
  });

  test('a file saved for both 95 and 97 shows its newer copy', async () => {
    const newer = Object.entries(streams).map(([name, bytes]) => [`PP97_DUALSTORAGE/${name}`, bytes]);
    expect(await textOf(compoundFile({ ...from95, ...Object.fromEntries(newer) }))).toBe('Hello');
  });

  test('an encrypted file is refused as protected', async () => {
    const user = Buffer.from(streams['Current User']);
    user.writeUInt32LE(0xf3d1c4df, 12);
    await expect(textOf(compoundFile({ ...streams, 'Current User': user }))).rejects.toThrow(
      'password-protected',
    );
  });
});
