import { pictureFrom, pictureUri } from './picture';

test('a JPEG is shown without the rotation in its EXIF data, as in Office', () => {
  const [start, exif, rest] = ['ffd8ffe000044a46', 'ffe1000a4578696600004d4d', 'ffdb0003ffffd9'];
  const uri = pictureUri(pictureFrom(new Uint8Array(Buffer.from(start + exif + rest, 'hex'))));
  expect(Buffer.from(uri.split(',')[1], 'base64').toString('hex')).toBe(start + rest);
});
