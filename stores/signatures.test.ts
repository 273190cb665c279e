import fs from 'node:fs';

import { bootPhone } from '@/testing/phone';

import { clearSignatures, keepSignature, loadSignatures, removeSignature, useSignatures } from './signatures';

const PNG = Buffer.from('picture');
let device;
const privateFiles = () =>
  fs.readdirSync(device.filesDir, { recursive: true }).filter((name) => name.endsWith('.png'));

beforeEach(() => void ({ device } = bootPhone()));

test('keeps three signatures in private storage, and no fourth', async () => {
  const results = await Promise.allSettled(
    [1, 2, 3, 4].map((x) => keepSignature(`M${x} 0L9 9`, async () => PNG)),
  );
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled', 'rejected']);
  useSignatures.setState({ signatures: [] });
  expect((await loadSignatures()).map(({ strokesSvg }) => strokesSvg)).toEqual([
    'M1 0L9 9',
    'M2 0L9 9',
    'M3 0L9 9',
  ]);
  expect(privateFiles()).toHaveLength(3);
});

test('deleting one, or all, takes the files too', async () => {
  for (const x of [1, 2]) await keepSignature(`M${x} 0L9 9`, async () => PNG);
  const [first, second] = await loadSignatures();
  await removeSignature(first);
  expect(await loadSignatures()).toEqual([second]);
  expect(privateFiles()).toEqual([`signatures/${second.id}.png`]);
  await clearSignatures();
  expect(await loadSignatures()).toEqual([]);
  expect(privateFiles()).toEqual([]);
});

test('leaves no file when the list cannot be stored', async () => {
  await loadSignatures();
  device.beforeCall = (call) => {
    if (call === 'database' && privateFiles().length > 0) throw new Error('database or disk is full');
  };
  await expect(keepSignature('M0 0L9 9', async () => PNG)).rejects.toThrow('Not enough space');
  expect(privateFiles()).toEqual([]);
});
