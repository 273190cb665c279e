import { bootPhone } from '@/testing/phone';

import { fileSystem } from './file-system';

test('writes and reads back', async () => {
  const phone = bootPhone();
  await fileSystem.write(phone.at('a: b#.pdf'), Uint8Array.of(1, 2, 3));
  expect([...(await fileSystem.readRange(phone.at('a: b#.pdf'), 1, 9))]).toEqual([2, 3]);
  expect([...(await fileSystem.readAll(phone.at('a: b#.pdf')))]).toEqual([1, 2, 3]);
});
