// After a scan, finds where each missing file with user data has gone.
import { nameOf } from '@/lib/files/paths';

import type { FoundFile, IndexedDocument } from './document';
import { fingerprintOf, type Move } from './moves';
import { moveUserData, type UserData } from './user-data';

/** An editor or a sync app takes a file away for a moment while it replaces it. */
const MISSED_SCANS_UNTIL_GONE = 3;

/** Null if the file can't be read. */
export type HashFile = (path: string) => Promise<string | null>;

interface ScanEvidence {
  present: readonly IndexedDocument[];
  moves: readonly Move<IndexedDocument>[];
  /** Documents that vanished and are not among the moves. */
  removed: readonly IndexedDocument[];
  generation: number;
}

/** The file's new place, or else the generation after which it may still turn up. */
export type Whereabouts = { movedTo: IndexedDocument } | { followsAfter: number | null };

const hasNameOf = (record: FoundFile) => (file: FoundFile) => nameOf(file.path) === nameOf(record.path);
const hasFingerprintOf = (record: FoundFile) => (file: FoundFile) =>
  file.sizeBytes === record.sizeBytes && fingerprintOf(file) === fingerprintOf(record);

/** Of several identical copies: the newest with the file's name, or else the only one with its time. */
function chooseCopy(record: UserData, copies: IndexedDocument[]): IndexedDocument | undefined {
  if (copies.length === 1) return copies[0];
  const [named] = copies.filter(hasNameOf(record)).sort((a, b) => b.foundIn - a.foundIn);
  const sameTime = copies.filter(hasFingerprintOf(record));
  return named ?? (sameTime.length === 1 ? sameTime[0] : undefined);
}

export async function locateMissing(
  missing: readonly UserData[],
  { present, moves, removed, generation }: ScanEvidence,
  hashFile: HashFile,
): Promise<Map<string, Whereabouts>> {
  const found = new Map<string, Whereabouts>();
  if (missing.length === 0) return found;
  const targets = new Map(moves.map(({ from, to }) => [from.path, to]));
  const bySize = new Map(missing.map(({ sizeBytes }) => [sizeBytes, [] as IndexedDocument[]]));
  present.forEach((document) => bySize.get(document.sizeBytes)?.push(document));

  /** Null if that can't be told now. */
  async function hasContentOf(record: UserData, file: FoundFile): Promise<boolean | null> {
    // All empty files have one hash.
    if (!record.contentHash || record.sizeBytes === 0) return hasFingerprintOf(record)(file);
    const hash = await hashFile(file.path);
    return hash === null ? null : hash === record.contentHash;
  }

  async function locate(record: UserData): Promise<Whereabouts> {
    const { path, followsAfter } = record;
    const target = targets.get(path);
    if (target && (await hasContentOf(record, target)) !== false) return { movedTo: target };

    const isRival = (other: FoundFile) => other.path !== path && hasFingerprintOf(record)(other);
    if (followsAfter === null || (!record.contentHash && removed.some(isRival)))
      return { followsAfter: null };

    const candidates = bySize
      .get(record.sizeBytes)!
      .filter((document) => document.foundIn > followsAfter || document.path === path);
    const answers: (boolean | null)[] = [];
    for (const candidate of candidates) answers.push(await hasContentOf(record, candidate));
    const copies = candidates.filter((_, at) => answers[at]);
    const movedTo = copies.find((copy) => copy.path === path) ?? chooseCopy(record, copies);
    if (movedTo) return { movedTo };
    if (copies.length > 0) return { followsAfter: null };
    // Files that proved different are not read again by the next scan.
    return { followsAfter: answers.length > 0 && !answers.includes(null) ? generation : followsAfter };
  }

  for (const record of missing) found.set(record.path, await locate(record));
  return found;
}

/** Moves the user data of the files that were located, and counts a missed scan for the others. */
export function followMoves(
  userData: Map<string, UserData>,
  located: ReadonlyMap<string, Whereabouts>,
  generation: number,
): void {
  located.forEach((whereabouts, path) => {
    const record = userData.get(path);
    if (!record) return;
    if ('movedTo' in whereabouts) return moveUserData(userData, record, whereabouts.movedTo, generation);
    if (record.isGone && record.followsAfter === whereabouts.followsAfter) return;
    const missedScans = (record.missedScans ?? 0) + 1;
    const isGone = record.isGone || missedScans >= MISSED_SCANS_UNTIL_GONE;
    userData.set(path, { ...record, ...whereabouts, isGone, missedScans: isGone ? undefined : missedScans });
  });
}
