import { createRc4, rc4 } from './rc4';

const hex = (bytes) => Buffer.from(bytes).toString('hex');
const KEY = Uint8Array.of(1, 2, 3, 4, 5);

test('gives the key stream of RFC 6229', () => {
  const stream = rc4(KEY, new Uint8Array(272));
  expect(hex(stream.subarray(0, 16))).toBe('b2396305f03dc027ccc3524a0a1118a8');
  expect(hex(stream.subarray(256))).toBe('1cfcf62b03eddb641d77dfcf7f8d8c93');
});

test('gives the same result in chunks as in one call', () => {
  const message = Uint8Array.from({ length: 700 }, (_, index) => index);
  const next = createRc4(KEY);
  expect(hex(next(message.subarray(0, 301))) + hex(next(message.subarray(301)))).toBe(hex(rc4(KEY, message)));
});
