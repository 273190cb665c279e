import fs from 'node:fs';

import { damagedFile } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { bootPhone } from '@/testing/phone';

import { overwrite, saveCopy } from './save-edited';

const EDITED = Buffer.from('the edited file');
let phone, path;

beforeEach(() => {
  phone = bootPhone({ 'card/Forms/Lease.PDF': 'the original' });
  path = phone.at('card/Forms/Lease.PDF');
});

const folder = () =>
  Object.fromEntries(
    fs
      .readdirSync(phone.at('card/Forms'))
      .map((name) => [name, fs.readFileSync(phone.at(`card/Forms/${name}`), 'utf8')]),
  );
const UNTOUCHED = { 'Lease.PDF': 'the original' };
const overwriting = async ({ files = fileSystem, ...options } = {}) =>
  overwrite(files, {
    path,
    opened: await fileSystem.stat(path),
    bytes: EDITED,
    check: async () => {},
    ...options,
  });

describe('a copy', () => {
  const copy = () => saveCopy(fileSystem, path, EDITED, phone.at('Converted'));

  test('goes beside the original and never over another file', async () => {
    await copy();
    await copy();
    expect(folder()).toEqual({
      ...UNTOUCHED,
      'Lease_edited.pdf': `${EDITED}`,
      'Lease_edited (1).pdf': `${EDITED}`,
    });
  });

  test('goes to the spare folder from a read-only card', async () => {
    phone.device.readOnly.add(phone.card);
    expect(await copy()).toBe(phone.at('Converted/Lease_edited.pdf'));
  });
});

describe('overwriting', () => {
  test('checks what was written before it replaces the original', async () => {
    let seen;
    await overwriting({
      check: async (source) => void (seen = [await source.read(0, source.sizeBytes), folder()]),
    });
    expect(Buffer.from(seen[0])).toEqual(EDITED);
    expect(seen[1]).toMatchObject(UNTOUCHED);
    expect(folder()).toEqual({ 'Lease.PDF': `${EDITED}` });
  });

  test('keeps the original when the result does not open', async () => {
    await expect(overwriting({ check: () => Promise.reject(damagedFile()) })).rejects.toThrow('damaged');
    expect(folder()).toEqual(UNTOUCHED);
  });

  test('keeps the original when the storage is full', async () => {
    phone.device.freeBytes = 5;
    await expect(overwriting()).rejects.toThrow('Not enough space');
    expect(folder()).toEqual(UNTOUCHED);
  });

  test('keeps an original that another app changed meanwhile', async () => {
    await expect(overwriting({ check: async () => fs.writeFileSync(path, 'newer') })).rejects.toThrow(
      'was changed',
    );
    expect(folder()).toEqual({ 'Lease.PDF': 'newer' });
  });

  test('keeps the original when replacing is refused', async () => {
    const files = { ...fileSystem, replace: () => Promise.reject(new Error('refused')) };
    await expect(overwriting({ files })).rejects.toThrow('refused');
    expect(folder()).toEqual(UNTOUCHED);
  });

  test('ends with the whole result when replacing stops halfway', async () => {
    const replace = async () => {
      fs.writeFileSync(path, 'the ed');
      throw new Error('stopped');
    };
    await overwriting({ files: { ...fileSystem, replace } });
    expect(folder()).toEqual({ 'Lease.PDF': `${EDITED}` });
  });
});
