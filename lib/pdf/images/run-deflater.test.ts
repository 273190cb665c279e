import { inflateSync } from 'node:zlib';

import * as fc from 'fast-check';

import { RunDeflater } from './run-deflater';

test.each([1, 3])('zlib reads back any rows of %i channels, and accepts their checksum', (channels) => {
  const run = fc.tuple(fc.integer({ min: 0, max: 256 ** channels - 1 }), fc.integer({ min: 1, max: 600 }));
  fc.assert(
    fc.property(fc.array(fc.array(run, { minLength: 1 }), { minLength: 1 }), (rows) => {
      const deflater = new RunDeflater(channels);
      const expected = [];
      rows.forEach((runs, y) => {
        deflater.startRow(y % 5, 600 * runs.length);
        expected.push(Buffer.of(y % 5));
        for (const [pixel, count] of runs) {
          deflater.add(pixel, count);
          expected.push(
            Buffer.alloc(count * channels, Buffer.of(pixel, pixel >> 8, pixel >> 16).subarray(0, channels)),
          );
        }
      });
      expect(inflateSync(deflater.finish()).equals(Buffer.concat(expected))).toBe(true);
    }),
    { seed: 5 },
  );
});
