import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import * as RNFS from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import { toFileUri } from '@/lib/files/paths';
import { Pacer } from '@/lib/utils/pacer';
import { garbageCollector } from '@/stand-in/shared-objects';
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

  test('a whole read survives a garbage collection, which an unheld File does not', async () => {
    const { at } = bootPhone({ 'a.txt': 'A' });
    garbageCollector().runsDuringCalls = true;
    const readUnheld = () => new File(toFileUri(at('a.txt'))).bytes();
    await expect(readUnheld()).rejects.toThrow('already released');
    expect([...(await fileSystem.readAll(at('a.txt')))]).toEqual([65]);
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

describe('large reads', () => {
  const content = randomBytes(9_000_000);
  afterEach(() => jest.restoreAllMocks());

  test('use no base64, and report progress', async () => {
    const path = bootPhone().put('large.pdf', content);
    const base64Read = jest.spyOn(RNFS, 'read');
    const onProgress = jest.fn();
    expect(content.equals(await fileSystem.readAll(path, { pacer: new Pacer(), onProgress }))).toBe(true);
    expect(content.subarray(7_000_001).equals(await fileSystem.readRange(path, 7_000_001, 3e6))).toBe(true);
    expect(base64Read).not.toHaveBeenCalled();
    expect(onProgress.mock.calls.length).toBeGreaterThan(10);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('work on a read-only card, where no file handle opens', async () => {
    const { device, card, put } = bootPhone();
    const path = put('card/large.pdf', content);
    device.readOnly.add(card);
    expect(content.subarray(5, 1e6 + 5).equals(await fileSystem.readRange(path, 5, 1e6))).toBe(true);
    expect(content.equals(await fileSystem.readAll(path))).toBe(true);
  });

  test('stop at the next chunk when cancelled', async () => {
    const { device, put } = bootPhone();
    const controller = new AbortController();
    const work = { pacer: new Pacer(controller.signal), onProgress: () => controller.abort() };
    await expect(fileSystem.readAll(put('large.pdf', content), work)).rejects.toThrow('Cancelled');
    expect(device.calls.read).toBe(1);
  });

  test('fail if the file shrinks meanwhile', async () => {
    const path = bootPhone().put('large.pdf', content);
    const work = { pacer: new Pacer(), onProgress: () => fs.truncateSync(path, 1e6) };
    await expect(fileSystem.readAll(path, work)).rejects.toThrow('changed while it was being read');
  });

  test('do not create a missing file', async () => {
    const { at, internal } = bootPhone();
    await expect(fileSystem.readRange(at('gone.pdf'), 0, 1e6)).rejects.toThrow('no longer there');
    expect(fs.readdirSync(internal)).toEqual([]);
  });
});
