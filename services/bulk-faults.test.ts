// Whatever interrupts a bulk action, no content that the user did not give up is lost, and no star.
import fs from 'node:fs';

import fc from 'fast-check';

import { refused } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { setFavorites } from '@/stores/library';
import { rescan } from '@/stores/scan';
import { suggestedDeletions } from '@/testing/duplicates';
import { entries, paths, restart, scannedPhone } from '@/testing/library';
import { storedFiles } from '@/testing/stored-files';

import { deleteFiles, moveFiles } from './bulk-actions';
import { deleteCopies } from './duplicates';

const FOLDERS = ['Download', 'Tax', 'card/Books'];

const file = fc.record({
  folder: fc.constantFrom(...FOLDERS),
  name: fc.constantFrom('a', 'b', 'a (1)'),
  content: fc.constantFrom('One', 'Two', 'Three'),
  seconds: fc.constantFrom(1.7e9, 1.7e9 + 10, 1.7e9 + 20),
  isStarred: fc.boolean(),
  isChosen: fc.boolean(),
});
const files = fc.uniqueArray(file, { minLength: 3, maxLength: 7, selector: (f) => `${f.folder}/${f.name}` });

const CHANGES = ['create', 'write', 'rename', 'delete', 'database'];

/** Each is called before every system call from the fault's moment on. */
const FAULTS = {
  // Nothing that a dead process tries reaches the disk.
  kill(_, call) {
    if (CHANGES.includes(call)) throw refused('Killed');
  },
  fullDisk: ({ device }) => (device.freeBytes = 0),
  cancel: ({ controller }) => controller.abort(),
  readOnlyCard: ({ device, card }) => device.readOnly.add(card),
  ejectedCard: ({ card }) => fs.existsSync(card) && fs.renameSync(card, `${card}.out`),
};
const fault = fc.record({ kind: fc.constantFrom(...Object.keys(FAULTS)), moment: fc.noBias(fc.nat(24)) });

async function phoneWith(specs) {
  const phone = await scannedPhone({});
  const placed = specs.map((spec) => ({
    ...spec,
    path: phone.put(`${spec.folder}/${spec.name}.txt`, spec.content),
  }));
  for (const { path, seconds } of placed) fs.utimesSync(path, seconds, seconds);
  await rescan();
  const pathsOf = (flag) => placed.filter((each) => each[flag]).map(({ path }) => path);
  await setFavorites(pathsOf('isStarred'), true);
  return { ...phone, placed, chosen: pathsOf('isChosen') };
}

/** Runs the action under the fault, mends the phone, and starts the app again. */
async function interrupted(phone, { kind, moment }, action) {
  const { device, card } = phone;
  const controller = new AbortController();
  let stepsLeft = moment;
  device.beforeCall = (call) => {
    if (call !== 'metadata') stepsLeft -= 1;
    if (stepsLeft < 0) FAULTS[kind]({ ...phone, controller }, call);
  };
  await action({ pacer: new Pacer(controller.signal) }).catch(() => undefined);
  await restart();
  Object.assign(device, { beforeCall: null, freeBytes: Infinity, readOnly: new Set() });
  if (fs.existsSync(`${card}.out`)) {
    fs.rmSync(card, { recursive: true, force: true });
    fs.renameSync(`${card}.out`, card);
  }
  await restart();
  await rescan();
  const listed = Object.keys(storedFiles(phone)).filter((name) => name.endsWith('.txt'));
  expect(paths().sort()).toEqual(listed.map(phone.at).sort());
  return entries().map(({ path, isFavorite }) => ({
    path,
    content: fs.readFileSync(path, 'utf8'),
    isStarred: isFavorite,
  }));
}

const contentsOf = (list) => new Set(list.map(({ content }) => content));
const starredOf = (list) => list.filter(({ isStarred }) => isStarred);
const countOf = (list, content) => list.filter((each) => each.content === content).length;

const check = (arbitraries, body) =>
  fc.assert(fc.asyncProperty(...arbitraries, body), { seed: 1, numRuns: 80 });

test('Move loses no file and no star', () =>
  check([files, fault, fc.constantFrom(...FOLDERS, 'card/New')], async (specs, fault, folder) => {
    const phone = await phoneWith(specs);
    const after = await interrupted(phone, fault, (work) => moveFiles(phone.chosen, phone.at(folder), work));
    for (const content of contentsOf(specs)) {
      expect(countOf(after, content)).toBeGreaterThanOrEqual(countOf(specs, content));
      expect(countOf(starredOf(after), content)).toBe(countOf(starredOf(specs), content));
    }
  }));

test('Delete touches only the chosen files, and one that survives keeps its star', () =>
  check([files, fault], async (specs, fault) => {
    const phone = await phoneWith(specs);
    const after = await interrupted(phone, fault, (work) => deleteFiles(phone.chosen, work));
    const expected = phone.placed.filter(({ path, isChosen }) => !isChosen || fs.existsSync(path));
    const byPath = (list) =>
      new Map(list.map(({ path, content, isStarred }) => [path, { content, isStarred }]));
    expect(byPath(after)).toEqual(byPath(expected));
  }));

test('deleting duplicates loses no last copy and no star, even if the user ticks favorites', () =>
  check([files, fault], async (specs, fault) => {
    const phone = await phoneWith(specs.map((spec) => ({ ...spec, isStarred: false })));
    const deletions = await suggestedDeletions();
    await setFavorites(
      phone.placed.filter((_, at) => specs[at].isStarred).map(({ path }) => path),
      true,
    );
    const after = await interrupted(phone, fault, (work) => deleteCopies(deletions, work));
    expect(contentsOf(after)).toEqual(contentsOf(specs));
    expect(contentsOf(starredOf(after))).toEqual(contentsOf(starredOf(specs)));
  }));
