import { bytesToHex } from '@noble/hashes/utils';

import type { TaskContext } from '@/lib/background/queue';
import type { IndexedDocument } from '@/lib/catalog/document';
import { md5 } from '@/lib/crypto/md5';
import { contentHash } from '@/lib/files/content-hash';
import { isLink } from '@/lib/files/links';
import { nameKey } from '@/lib/files/names';
import { isInside } from '@/lib/files/paths';
import { isKind, UserError } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import type { DuplicateGroup } from './group';
import type { HashCache } from './hash-cache';

/** Most files of one size already differ here, and are then not read whole. */
const HEAD_BYTES = 4096;
const SHOW_EVERY_MS = 1000;
const SAVE_EVERY_MS = 10_000;

export interface FindOptions {
  cache: HashCache;
  /** Holds the app's own copies, which are neither duplicates nor safe to keep in place of an original. */
  recentFolder: string;
  /** Gives the groups found so far. `progress` is 1 when every file has been compared. */
  onFound: (groups: DuplicateGroup[], progress: number) => void;
}

/** The sets of two or more files that share a key. */
function collisions(files: readonly IndexedDocument[], keyOf: (file: IndexedDocument) => string | null) {
  const byKey = new Map<string, IndexedDocument[]>();
  for (const file of files) {
    const key = keyOf(file);
    if (key !== null && !byKey.get(key)?.push(file)) byKey.set(key, [file]);
  }
  return [...byKey].filter(([, set]) => set.length > 1);
}

/** The sets of two or more non-empty files of one size, the largest files first. */
async function sameSizeSets(bySize: readonly IndexedDocument[], recentFolder: string, pacer: Pacer) {
  const sets: IndexedDocument[][] = [];
  let previous: IndexedDocument | undefined;
  await pacer.each(bySize, (file) => {
    if (file.sizeBytes === 0 || isInside(file.path, recentFolder)) return;
    const last = sets[sets.length - 1];
    if (last?.[0]!.sizeBytes === file.sizeBytes) last.push(file);
    else if (previous?.sizeBytes === file.sizeBytes) sets.push([previous, file]);
    previous = file;
  });
  return sets.reverse();
}

/** Storage ignores letter case, so a file that another app just renamed can be listed in both spellings. */
function withoutRespellings(files: IndexedDocument[]): IndexedDocument[] {
  const sameTime = collisions(files, ({ modifiedAt, folded }) => `${modifiedAt} ${folded}`);
  const respelled = sameTime.flatMap(([, set]) => collisions(set, ({ path }) => nameKey(path)));
  const extra = new Set(respelled.flatMap(([, set]) => set.slice(1)));
  return files.filter((file) => !extra.has(file));
}

function identicalIn(set: readonly IndexedDocument[], cache: HashCache): DuplicateGroup[] {
  return collisions(set, (file) => (cache.get(file).isLink ? null : cache.get(file).whole))
    .map(([hash, files]) => ({ hash, sizeBytes: files[0]!.sizeBytes, files: withoutRespellings(files) }))
    .filter(({ files }) => files.length > 1);
}

/** A file that can't be read now is tried again on the next run. */
function skipUnreadable(error: unknown): void {
  if (!(error instanceof UserError) || isKind(error, 'cancelled')) throw error;
}

/** Compares the listed documents by size, then by their first bytes, then by SHA-256. No file is read twice. */
export async function findDuplicates(context: TaskContext, options: FindOptions): Promise<void> {
  const { index, files, pacer, changes, isOutdated } = context;
  const { cache, recentFolder, onFound } = options;
  const sets = await sameSizeSets(index.catalog.orders.size, recentFolder, pacer);
  if (sets.length === 0) return onFound([], 1);
  await cache.load();
  for (const { moved } of changes) moved.forEach((move) => cache.follow(move));
  cache.keepOnly(index.byPath);

  const groupsBySet: DuplicateGroup[][] = [];
  await pacer.each(sets, (set) => groupsBySet.push(identicalIn(set, cache)));

  async function hashHead(file: IndexedDocument): Promise<void> {
    cache.set(file, { head: bytesToHex(md5(await files.readRange(file.path, 0, HEAD_BYTES))) });
  }

  async function hashWhole(file: IndexedDocument): Promise<void> {
    const whole = await contentHash(files, file.path, context);
    cache.set(file, { whole, isLink: (await isLink(files, file.path)) ? 1 : 0 });
  }

  let setsDone = 0;
  let shownAt = 0;
  let savedAt = Date.now();
  /** Gives whether there was any file to hash. */
  async function hashEach(unhashed: IndexedDocument[], hash: typeof hashHead): Promise<boolean> {
    for (const file of unhashed) {
      if (isOutdated()) break;
      if (Date.now() - shownAt >= SHOW_EVERY_MS) {
        onFound(groupsBySet.flat(), setsDone / sets.length);
        shownAt = Date.now();
      }
      if (Date.now() - savedAt >= SAVE_EVERY_MS) {
        await cache.save();
        savedAt = Date.now();
      }
      await pacer.yieldIfDue();
      await hash(file).catch(skipUnreadable);
      pacer.resetTimer();
    }
    return unhashed.length > 0;
  }

  const lacking = (kind: 'head' | 'whole', set: IndexedDocument[]) =>
    set.filter((file) => cache.get(file)[kind] === null);
  const sharingHead = (set: IndexedDocument[]) =>
    collisions(set, (file) => cache.get(file).head).flatMap(([, alike]) => alike);

  try {
    for (; setsDone < sets.length; setsDone += 1) {
      const set = sets[setsDone]!;
      const isSmall = set[0]!.sizeBytes <= HEAD_BYTES;
      if (!isSmall) await hashEach(lacking('head', set), hashHead);
      if (await hashEach(lacking('whole', isSmall ? set : sharingHead(set)), hashWhole))
        groupsBySet[setsDone] = identicalIn(set, cache);
      if (isOutdated()) return;
      if (pacer.due) await pacer.yieldIfDue();
    }
    onFound(groupsBySet.flat(), 1);
  } finally {
    await cache.save();
  }
}
