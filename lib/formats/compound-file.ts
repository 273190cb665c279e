import { parse } from 'cfb';

import { damagedFile } from '@/lib/errors';

import { startsWith, viewOf } from './binary';

/** The container of DOC, XLS and PPT files, and of encrypted DOCX, XLSX and PPTX files. */
export interface CompoundFile {
  has(name: string): boolean;
  /** A top-level stream, named in any case. Those of embedded documents are never returned. */
  stream(name: string): Uint8Array | undefined;
}

const SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
const ENTRY_BYTES = 128;
const STREAM = 2;
const SMALL_STREAM_BYTES = 4096;

export const isCompoundFile = (bytes: Uint8Array) => startsWith(bytes, SIGNATURE);

/** cfb follows sector chains and directory links on trust, and never returns from one that loops. */
function refuseLoops(bytes: Uint8Array): void {
  const view = viewOf(bytes);
  const int = (at: number) => view.getInt32(at, true);
  const sectorBytes = view.getUint16(26, true) === 4 ? 4096 : 512;
  const sectorCount = Math.ceil(bytes.length / sectorBytes) - 1;
  const perSector = sectorBytes / 4;
  const startOf = (sector: number) => (sector + 1) * sectorBytes;

  const tables = Array.from({ length: 109 }, (_, index) => int(76 + index * 4));
  if (int(72) > sectorCount) throw damagedFile();
  for (let sector = int(68), left = int(72); sector >= 0 && left > 0; left--) {
    for (let index = 0; index < perSector - 1; index++) tables.push(int(startOf(sector) + index * 4));
    sector = int(startOf(sector + 1) - 4);
  }

  let unclaimed = sectorCount;
  const chain = (sector: number) => {
    const sectors: number[] = [];
    while (sector >= 0) {
      if (--unclaimed < 0) throw damagedFile();
      sectors.push(sector);
      sector = int(startOf(tables[Math.floor(sector / perSector)] ?? sectorCount) + (sector % perSector) * 4);
    }
    return sectors;
  };

  const entries = chain(int(48)).flatMap((sector) =>
    Array.from({ length: sectorBytes / ENTRY_BYTES }, (_, index) => startOf(sector) + index * ENTRY_BYTES),
  );
  const linked = new Set([0]);
  for (const entry of entries.filter((at) => at + ENTRY_BYTES <= bytes.length)) {
    if (int(entry + 120) >= SMALL_STREAM_BYTES) chain(int(entry + 116));
    for (const link of [int(entry + 68), int(entry + 72), int(entry + 76)]) {
      if (link === -1 || (link === 0 && bytes[entry + 66] === 0)) continue;
      if (linked.has(link)) throw damagedFile();
      linked.add(link);
    }
  }
  // With one link to each entry, a loop is a set of linked entries that the root does not reach.
  const reached = [0];
  for (const index of reached) {
    const entry = entries[index] ?? bytes.length;
    reached.push(...[int(entry + 68), int(entry + 72), int(entry + 76)].filter((link) => link > 0));
  }
  if (reached.length < linked.size) throw damagedFile();
}

/** Use it inside `parsing`. */
export function openCompoundFile(bytes: Uint8Array): CompoundFile {
  if (!isCompoundFile(bytes)) throw damagedFile();
  refuseLoops(bytes);
  const { FileIndex, FullPaths } = parse(bytes);
  const paths = FullPaths.map((path) => path.slice(FullPaths[0]!.length).toLowerCase());
  const find = (name: string) =>
    FileIndex.find((entry, index) => entry.type === STREAM && paths[index] === name.toLowerCase());
  return {
    has: (name) => find(name) !== undefined,
    stream(name) {
      const entry = find(name);
      return entry && new Uint8Array(entry.content ?? []);
    },
  };
}
