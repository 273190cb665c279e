import fc from 'fast-check';
import { PngEmbedder } from 'pdf-lib';

import { dib, i32 } from '@/testing/fixtures/metafiles';

import { bmpToPng, dibPicture } from './bitmap';
import { readDib } from './dib';

const bmpOf = ({ info, bits }) =>
  new Uint8Array(Buffer.concat([Buffer.from('BM'), i32(0, 0, 14 + info.length), info, bits]));

/** Decoded by pdf-lib's PNG reader: each pixel as hex, from the top left, with its alpha if any has one. */
async function pixelsOf({ bytes }) {
  const { rgbChannel, alphaChannel } = (await PngEmbedder.for(bytes.slice())).image;
  return Buffer.from(rgbChannel)
    .toString('hex')
    .match(/.{6}/g)
    .map((color, index) => (alphaChannel ? `${color} ${alphaChannel[index]}` : color));
}

function withField(bitmap, at, value) {
  bitmap.info.writeInt32LE(value, at);
  return bitmap;
}

const PALETTE = [0xff0000, 0x0000ff];
const [WIDTH, HEIGHT, COMPRESSION] = [4, 8, 16];

test.each([
  ['1 bit', dib(2, 1, [[0xc0], [0x40]], PALETTE)],
  ['4 bits', dib(2, 4, [[0x11], [0x01]], PALETTE)],
  [
    '8 bits',
    dib(
      2,
      8,
      [
        [1, 1],
        [0, 1],
      ],
      PALETTE,
    ),
  ],
  [
    '16 bits',
    dib(2, 16, [
      [31, 0, 31, 0],
      [0, 0x7c, 31, 0],
    ]),
  ],
  [
    '24 bits',
    dib(2, 24, [
      [255, 0, 0, 255, 0, 0],
      [0, 0, 255, 255, 0, 0],
    ]),
  ],
  [
    '32 bits, whose fourth byte is not alpha',
    dib(2, 32, [
      [255, 0, 0, 0, 255, 0, 0, 0],
      [0, 0, 255, 0, 255, 0, 0, 0],
    ]),
  ],
  [
    'rows from the top',
    withField(
      dib(
        2,
        8,
        [
          [0, 1],
          [1, 1],
        ],
        PALETTE,
      ),
      HEIGHT,
      -2,
    ),
  ],
  [
    'runs of bytes',
    withField(
      dib(
        2,
        8,
        [
          [2, 1, 0, 0],
          [1, 0, 1, 1],
        ],
        PALETTE,
      ),
      COMPRESSION,
      1,
    ),
  ],
  [
    'runs of half bytes',
    withField(
      dib(
        2,
        4,
        [
          [2, 0x11, 0, 0],
          [2, 0x01, 0, 1],
        ],
        PALETTE,
      ),
      COMPRESSION,
      2,
    ),
  ],
])('reads a BMP with %s', async (_, bitmap) => {
  expect(await pixelsOf(bmpToPng(bmpOf(bitmap)))).toEqual(['ff0000', '0000ff', '0000ff', '0000ff']);
});

test('makes a key colour transparent, and divides premultiplied alpha out', async () => {
  const decode = ({ info, bits }, options) => pixelsOf(dibPicture(readDib(info, bits), options));
  expect(await decode(dib(2, 8, [[0, 1]], PALETTE), { colorKey: [255, 0, 0] })).toEqual([
    'ff0000 0',
    '0000ff 255',
  ]);
  expect(await decode(dib(1, 32, [[0, 0, 128, 128]]), { isPremultiplied: true })).toEqual(['ff0000 128']);
});

test('refuses a bitmap that is cut short or too large', () => {
  expect(bmpToPng(bmpOf(dib(4, 24, [Array(12).fill(9)])).slice(0, -6))).toBeNull();
  expect(
    bmpToPng(bmpOf(withField(withField(dib(1, 8, [[0]], PALETTE), COMPRESSION, 1), WIDTH, 2e9))),
  ).toBeNull();
});

test('any full-colour pixels come out as they went in', async () => {
  const rows = fc
    .integer({ min: 1, max: 9 })
    .chain((width) =>
      fc.array(fc.uint8Array({ minLength: width * 3, maxLength: width * 3 }), { minLength: 1 }),
    );
  await fc.assert(
    fc.asyncProperty(rows, async (stored) => {
      const expected = stored
        .flatMap((row) => Buffer.from(row).reverse().toString('hex').match(/.{6}/g))
        .reverse();
      const pixels = await pixelsOf(bmpToPng(bmpOf(dib(stored[0].length / 3, 24, stored))));
      expect(pixels).toEqual(expected);
    }),
    { seed: 15, numRuns: 50 },
  );
});
