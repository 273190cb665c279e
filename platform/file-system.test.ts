import fs from 'node:fs';

import { FILE_SYSTEM_CONTRACT } from '@/testing/file-system-contract';
import { bootPhone } from '@/testing/phone';

import { fileSystem } from './file-system';

describe.each(['internal', 'card', 'private'])('the file-system contract on %s storage', (place) => {
  test.each(Object.entries(FILE_SYSTEM_CONTRACT))('%s', async (_, { act, expected }) => {
    const phone = bootPhone();
    const root = phone[place] ?? phone.device.filesDir;
    expect(await act(fileSystem, (name) => `${root}/${name}`)).toEqual(expected);
  });
});

describe("the native libraries' quirks", () => {
  test('a write that stops short on a full disk fails and leaves no file', async () => {
    const { device, at, internal } = bootPhone();
    device.freeBytes = 10;
    await expect(fileSystem.write(at('a.pdf'), new Uint8Array(100))).rejects.toThrow('Not enough space');
    expect(fs.readdirSync(internal)).toEqual([]);
  });

  test("a file too large for Java's heap is read in pieces", async () => {
    const { device, put } = bootPhone();
    device.javaHeapBytes = 128 * 1024 * 1024;
    const path = put('large.pdf', 'start');
    fs.truncateSync(path, device.javaHeapBytes / 2);
    fs.appendFileSync(path, 'end');
    expect(Buffer.compare(await fileSystem.readAll(path), fs.readFileSync(path))).toBe(0);
  });

  test('a refused delete is reported', async () => {
    const { device, at, card } = bootPhone({ 'card/a.pdf': 'A' });
    device.readOnly.add(card);
    await expect(fileSystem.removeFile(at('card/a.pdf'))).rejects.toThrow("can't be deleted");
  });

  test('a move whose source cannot be removed fails and leaves no second file', async () => {
    const { device, at, internal } = bootPhone({ 'a.pdf': 'A' });
    device.beforeCall = (call, target) => {
      if (call === 'rename' || (call === 'delete' && target === at('a.pdf'))) throw new Error('EPERM');
    };
    await expect(fileSystem.move(at('a.pdf'), at('b.pdf'))).rejects.toThrow("can't be changed");
    expect(fs.readdirSync(internal)).toEqual(['a.pdf']);
  });

  test('a move onto the same name in another case is refused', async () => {
    const { at } = bootPhone({ 'a.txt': 'A', 'b.txt': 'B' });
    await expect(fileSystem.move(at('b.txt'), at('A.TXT'))).rejects.toThrow('already there');
    expect(fs.readFileSync(at('a.txt'), 'utf8')).toBe('A');
  });
});
