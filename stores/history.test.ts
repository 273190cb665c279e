// Whatever happens, one clean scan equals a scan from nothing, and no star is lost or misplaced.
import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { bootDevice } from '@/stand-in/device';
import { database } from '@/stand-in/modules/@react-native-async-storage/async-storage';
import { entries, restart, scannedPhone } from '@/testing/library';
import { scratchFolder } from '@/testing/scratch';

import { deleteFile, renameFile, setFavorite } from './library';
import { changeScope, quickScan, rescan, setFolderExcluded, stopScan } from './scan';

const FOLDERS = ['Download', 'Work', 'Work/Old', 'DCIM', 'card/Books'];
const LEAST_SIZE = 10;

/** What is really on the phone. Each file has content of its own, so it can be told wherever it goes. */
class World {
  files = [];
  made = 0;
  /** After the index is lost a move can't be told from a look-alike, so moves wait for a scan. */
  mayMove = true;
  hasUnscannedMove = false;

  constructor(phone) {
    this.phone = phone;
  }

  freshPath(folder) {
    const target = this.phone.at(`${folder}/file ${(this.made += 1)}.txt`);
    fs.mkdirSync(path.dirname(target), { recursive: true });
    return target;
  }

  freshContent = () => 'y'.repeat(LEAST_SIZE + (this.made += 1));
  freshTime = (target) => fs.utimesSync(target, 1.6e9 + (this.made += 1), 1.6e9 + this.made);

  /** A free path with the file's own name, in another folder. */
  elsewhere(file, folder) {
    const target = this.phone.at(`${folder}/${(this.made += 1)}/${path.basename(file.path)}`);
    fs.mkdirSync(path.dirname(target), { recursive: true });
    return target;
  }

  /** Runs a step that starts from an index that is up to date. */
  async withScanned(number, step) {
    const file = this.pick(number);
    if (!file) return;
    await this.cleanScan();
    await step(file, FOLDERS[(number >> 3) % FOLDERS.length]);
  }

  async copyThenDelete(file, folder, between) {
    const copy = this.elsewhere(file, folder);
    fs.copyFileSync(file.path, copy);
    this.freshTime(copy);
    await between?.();
    fs.rmSync(file.path);
    file.path = copy;
    this.hasUnscannedMove = true;
  }

  pick = (number) => this.files[number % this.files.length];
  /** In-app actions need a row. */
  pickListed = (number) =>
    [this.pick(number)].find((file) => entries().some((entry) => entry.path === file?.path));

  async cleanScan() {
    await changeScope({ showHidden: false, excludedFolders: [] });
    Object.assign(this, { mayMove: true, hasUnscannedMove: false });
  }

  async scanWith(trouble, mend = () => undefined) {
    const { device } = this.phone;
    trouble(device);
    await rescan().catch(() => undefined);
    Object.assign(device, {
      beforeCall: null,
      storageGranted: true,
      freeBytes: Infinity,
      unreadable: new Set(),
    });
    await mend();
    // The next scan can't tell what is new in a place that this one did not see.
    this.mayMove = false;
  }
}

const afterCalls = (count, act) => (device) => (device.beforeCall = () => (count -= 1) === 0 && act(device));

const STEPS = {
  create(world, n) {
    const file = { path: world.freshPath(FOLDERS[n % FOLDERS.length]), isStarred: false };
    fs.writeFileSync(file.path, 'x'.repeat(LEAST_SIZE + world.made));
    world.files.push(file);
  },
  edit(world, n) {
    // An edit and a move between two scans leave nothing to know a file by.
    if (!world.pick(n) || world.hasUnscannedMove) return;
    fs.writeFileSync(world.pick(n).path, world.freshContent());
    world.mayMove = false;
  },
  removeOutside(world, n) {
    if (world.pick(n)) fs.rmSync(world.files.splice(n % world.files.length, 1)[0].path);
  },
  moveOutside(world, n) {
    const file = world.pick(n);
    if (!file || !world.mayMove) return;
    const target = world.freshPath(FOLDERS[(n >> 3) % FOLDERS.length]);
    fs.renameSync(file.path, target);
    file.path = target;
    world.hasUnscannedMove = true;
  },
  copyAndDelete: (world, n) => world.withScanned(n, (file, folder) => world.copyThenDelete(file, folder)),
  copyScanAndDelete: (world, n) =>
    world.withScanned(n, (file, folder) => world.copyThenDelete(file, folder, rescan)),
  moveDuringScan: (world, n) =>
    world.withScanned(n, async (file, folder) => {
      const target = world.elsewhere(file, folder);
      const { device } = world.phone;
      let listingsLeft = n % 12;
      const move = () => {
        device.beforeCall = null;
        fs.renameSync(file.path, target);
        file.path = target;
      };
      device.beforeCall = (call) => call === 'list' && (listingsLeft -= 1) < 0 && move();
      await rescan();
      if (device.beforeCall) move();
      world.hasUnscannedMove = true;
    }),
  vanishAndReturnEdited: (world, n) =>
    world.withScanned(n, async (file) => {
      fs.rmSync(file.path);
      await rescan();
      fs.writeFileSync(file.path, world.freshContent());
      world.mayMove = false;
    }),
  moveOverNamesake: (world, n) =>
    world.withScanned(n, async (file, folder) => {
      const older = world.elsewhere(file, folder);
      fs.writeFileSync(older, world.freshContent());
      world.freshTime(older);
      await rescan();
      fs.renameSync(file.path, older);
      file.path = older;
      world.hasUnscannedMove = true;
    }),
  /** Another file of the same name and size, and at times the same date, appears as this one is deleted. */
  lookAlikeOnCard: (world, n) =>
    world.withScanned(n, async (file) => {
      const { size, mtimeMs } = fs.statSync(file.path);
      const other = world.elsewhere(file, 'card/Books');
      fs.writeFileSync(other, String(world.made).padEnd(size, 'z'));
      if (n % 2) fs.utimesSync(other, mtimeMs / 1000, mtimeMs / 1000);
      fs.rmSync(file.path);
      Object.assign(file, { path: other, isStarred: false });
      world.hasUnscannedMove = true;
    }),
  async star(world, n) {
    const file = world.pickListed(n);
    if (!file || world.hasUnscannedMove) return;
    file.isStarred = !file.isStarred;
    await setFavorite(file.path, file.isStarred);
  },
  async rename(world, n) {
    const file = world.pickListed(n);
    if (!file || world.hasUnscannedMove) return;
    file.path = await renameFile(
      file.path,
      n % 2 ? `renamed ${(world.made += 1)}` : path.parse(file.path).name.toUpperCase(),
    );
  },
  async delete(world, n) {
    const file = world.pickListed(n);
    if (!file) return;
    await deleteFile(file.path);
    world.files = world.files.filter((each) => each !== file);
  },
  scan: (world) => world.cleanScan(),
  quickScan: () => quickScan(),
  restart,
  stoppedScan: (world, n) => world.scanWith(afterCalls(1 + (n % 90), stopScan)),
  revokedScan: (world, n) =>
    world.scanWith(
      afterCalls(1 + (n % 90), (device) => (device.storageGranted = false)),
      restart,
    ),
  fullDiskScan: (world) => world.scanWith((device) => (device.freeBytes = 0), restart),
  killedScan: (world, n) =>
    world.scanWith((device) => {
      let writesLeft = n % 3;
      device.beforeCall = (call) => {
        if (call === 'database' && (writesLeft -= 1) < 0) throw new Error('killed');
      };
    }, restart),
  unreadableScan: (world, n) =>
    world.hasUnscannedMove ||
    world.scanWith((device) => device.unreadable.add(world.phone.at(FOLDERS[n % FOLDERS.length]))),
  ejectedScan(world) {
    const { card } = world.phone;
    return world.scanWith(
      () => fs.renameSync(card, `${card}.out`),
      () => fs.renameSync(`${card}.out`, card),
    );
  },
  showHidden: (world) =>
    changeScope({ showHidden: true }).then(() => (world.hasUnscannedMove &&= !world.mayMove)),
  async exclude(world, n) {
    if (world.hasUnscannedMove) return;
    await setFolderExcluded(world.phone.at(FOLDERS[n % FOLDERS.length]), true);
    world.mayMove = false;
  },
  async loseIndex(world, n) {
    if (world.hasUnscannedMove) return;
    database().rows.set(['index', 'index/0', 'scan'][n % 3], '{broken');
    await restart();
    world.mayMove = false;
  },
};

const COMMON = ['create', 'create', 'star', 'star', 'star', 'moveOutside', 'moveOutside', 'scan', 'scan'];
const step = fc.tuple(fc.constantFrom(...COMMON, ...Object.keys(STEPS)), fc.noBias(fc.nat(1000)));
const withoutMarks = () => entries().map((entry) => ({ ...entry, isFavorite: false }));

test('after any history', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      const world = new World(await scannedPhone([]));
      FOLDERS.forEach((_, number) => STEPS.create(world, number));
      await world.cleanScan();
      for (const number of [0, 2, 4]) await STEPS.star(world, number);
      for (const [name, number] of steps) await STEPS[name](world, number);

      await world.cleanScan();
      await restart();
      const starsOf = (files, isStarred) =>
        Object.fromEntries(files.map((file) => [file.path, file[isStarred]]));
      expect(starsOf(entries(), 'isFavorite')).toEqual(starsOf(world.files, 'isStarred'));

      const afterHistory = withoutMarks();
      bootDevice({ appData: scratchFolder(), volumes: world.phone.device.volumes });
      await restart();
      await rescan();
      expect(afterHistory).toEqual(withoutMarks());
    }),
    { seed: 1, numRuns: 150 },
  );
});
