import type { ByteSource } from '@/lib/files/file-system';
import { readFromBytes, readFromSource } from '@/lib/formats/ranges';
import { startsWith, dataViewOf } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { Allocation, BLOCK_BYTES, type DirectoryEntry } from './allocation';

/** The container of DOC, XLS and PPT files, and of encrypted DOCX, XLSX and PPTX files. */
export interface CompoundFile {
  has(name: string): boolean;
  /** A top-level stream, named in any case. Those of embedded documents are never returned. */
  stream(name: string): Uint8Array | undefined;
  /** As `stream`, but it yields to the screen while it copies a long one. */
  loadStream(name: string, pacer: Pacer): Promise<Uint8Array | undefined>;
  /** A folder within the file. */
  storage(name: string): CompoundFile | undefined;
}

const SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
const MINI_FAT_OFFSET = 60;
const STORAGE = 1;
const STREAM = 2;
/** Streams shorter than this are packed, in mini sectors, into the root entry's stream. */
const MINI_STREAM_CUTOFF = 4096;
const MINI_SECTOR_BYTES = 64;
const SECTORS_PER_TURN = 2048;

export const isCompoundFile = (bytes: Uint8Array) => startsWith(bytes, SIGNATURE);

/**
 * The lower-case names in the root storage, from a few small reads. An embedded document has the same streams
 * one level down, so the names anywhere else say nothing. `head` is the file's first 4 KB.
 */
export async function compoundRootNames(source: ByteSource, head: Uint8Array): Promise<string[]> {
  const allocation = new Allocation(head, source.sizeBytes);
  const root = await readFromSource(allocation.entry(0), source);
  return (await readFromSource(allocation.entriesIn(root), source)).map(({ name }) => name);
}

function joinSectors(
  bytes: Uint8Array,
  size: number,
  chain: number[],
  length = chain.length * size,
): Uint8Array {
  if (new Set(chain).size * size < length) throw damagedFile();
  const content = new Uint8Array(chain.length * size);
  // Sectors mostly lie in order, and are copied a run at a time.
  for (let first = 0, end = 1; first < chain.length; first = end++) {
    while (chain[end] === chain[end - 1]! + 1) end++;
    content.set(bytes.subarray(chain[first]! * size, (chain[end - 1]! + 1) * size), first * size);
  }
  return content.subarray(0, length);
}

/**
 * Reads only the streams that are asked for. The cfb package copies every byte of a file into plain arrays
 * where there is no Buffer, as on a phone, and never returns from a chain that loops.
 */
export function openCompoundFile(bytes: Uint8Array): CompoundFile {
  if (!isCompoundFile(bytes)) throw damagedFile();
  const allocation = new Allocation(bytes.subarray(0, BLOCK_BYTES), bytes.length);
  const { sectorBytes } = allocation;
  // Entries are read on demand, which would not notice a directory that loops.
  readFromBytes(allocation.chain(allocation.firstDirectorySector), bytes);
  const root = readFromBytes(allocation.entry(0), bytes);

  function readChain(first: number, length?: number): Uint8Array {
    const chain = readFromBytes(allocation.chain(first, length && length / sectorBytes), bytes);
    return joinSectors(bytes.subarray(sectorBytes), sectorBytes, chain, length);
  }

  function readMiniChain(first: number, length: number): Uint8Array {
    const miniFat = new Int32Array(readChain(dataViewOf(bytes).getInt32(MINI_FAT_OFFSET, true)).buffer);
    const miniStream = readChain(root.firstSector);
    const chain: number[] = [];
    for (let sector = first; chain.length * MINI_SECTOR_BYTES < length; sector = miniFat[sector] ?? -1) {
      if (sector < 0 || sector * MINI_SECTOR_BYTES >= miniStream.length) throw damagedFile();
      chain.push(sector);
    }
    return joinSectors(miniStream, MINI_SECTOR_BYTES, chain, length);
  }

  function readStream({ firstSector, sizeBytes }: DirectoryEntry): Uint8Array {
    if (sizeBytes === 0) return new Uint8Array();
    return (sizeBytes < MINI_STREAM_CUTOFF ? readMiniChain : readChain)(firstSector, sizeBytes);
  }

  async function loadStream(entry: DirectoryEntry, pacer: Pacer): Promise<Uint8Array> {
    const turnBytes = SECTORS_PER_TURN * sectorBytes;
    if (entry.sizeBytes <= turnBytes) return readStream(entry);
    if (entry.sizeBytes > bytes.length) throw damagedFile();
    const content = new Uint8Array(entry.sizeBytes);
    const isUsed = new Uint8Array(Math.ceil(bytes.length / sectorBytes));
    for (let at = 0, next = entry.firstSector; at < content.length; at += turnBytes) {
      await pacer.yieldIfDue();
      const length = Math.min(turnBytes, content.length - at);
      const goesOn = at + length < content.length;
      const chain = readFromBytes(allocation.chain(next, length / sectorBytes + Number(goesOn)), bytes);
      if (goesOn) next = chain.pop() ?? -1;
      if (chain.some((sector) => isUsed[sector]!++)) throw damagedFile();
      content.set(joinSectors(bytes.subarray(sectorBytes), sectorBytes, chain, length), at);
    }
    return content;
  }

  function openStorage(storage: DirectoryEntry): CompoundFile {
    const entries = readFromBytes(allocation.entriesIn(storage), bytes);
    const find = (kind: number, name: string) =>
      entries.findLast((entry) => entry.kind === kind && entry.name === name.toLowerCase());
    return {
      has: (name) => find(STREAM, name) !== undefined,
      stream(name) {
        const entry = find(STREAM, name);
        return entry && readStream(entry);
      },
      async loadStream(name, pacer) {
        const entry = find(STREAM, name);
        return entry && loadStream(entry, pacer);
      },
      storage(name) {
        const entry = find(STORAGE, name);
        return entry && openStorage(entry);
      },
    };
  }

  return openStorage(root);
}
