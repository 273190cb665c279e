import { execFileSync } from 'node:child_process';

import { Pacer } from '@/lib/utils/pacer';
import { onePage, revisedPdf, zeroed } from '@/testing/fixtures/damaged-pdfs';
import { withExif } from '@/testing/fixtures/pictures';
import { showing } from '@/testing/fixtures/tool-pdfs';

import { checkImage } from './check-image';

const page = revisedPdf(
  onePage(
    Array(12)
      .fill(`1 0 0 1 0 11 cm ${showing('Some words on a page')}`)
      .join('\n'),
  ),
);
const drawn = (...options) => execFileSync('pdftoppm', [...options, '-r', '144', '-'], { input: page });

function check(bytes, width = 600, redraw = () => Promise.reject(new Error('Could not load the image'))) {
  return checkImage({ path: 'a', width }, { read: async () => bytes, redraw }, new Pacer());
}

describe.each([
  ['JPEG', ['-jpeg']],
  ['optimised JPEG', ['-jpeg', '-jpegopt', 'optimize=y,quality=20']],
  ['progressive JPEG', ['-jpeg', '-jpegopt', 'progressive=y']],
  ['PNG', ['-png']],
])('a %s', (_, options) => {
  const whole = drawn(...options);

  test('is taken while it is whole, also with bytes after its end', async () => {
    for (const bytes of [whole, Buffer.concat([whole, Buffer.alloc(999)])])
      await expect(check(bytes)).resolves.toBeUndefined();
  });

  test('is turned down when it is cut short or partly zeroed', async () => {
    const cuts = [0, 30, 300, whole.length >> 1, -40].map((end) => whole.subarray(0, end));
    for (const bytes of [...cuts, zeroed(whole, whole.length >> 1, 512)])
      await expect(check(bytes)).rejects.toThrow('It is damaged or incomplete.');
  });
});

test('a picture that lacks only its end mark is taken, and so is one with Exif', async () => {
  for (const bytes of [
    drawn('-jpeg').subarray(0, -2),
    drawn('-png').subarray(0, -12),
    withExif(drawn('-jpeg'), 6),
  ])
    await expect(check(bytes)).resolves.toBeUndefined();
});

test('a picture that the picker could not measure is taken only if the phone can draw it', async () => {
  const unknown = Buffer.from('....ftypavif');
  await expect(check(unknown, -1)).rejects.toThrow("of a kind that this phone can't read");
  await expect(check(unknown, -1, async () => drawn('-jpeg'))).resolves.toBeUndefined();
});
