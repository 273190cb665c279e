import { startsWith, dataViewOf } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';

/** The container of DOC, XLS and PPT files, and of encrypted DOCX, XLSX and PPTX files. */
export interface CompoundFile {
  has(name: string): boolean;
  /** A top-level stream, named in any case. Those of embedded documents are never returned. */
  stream(name: string): Uint8Array | undefined;
  /** A folder within the file. */
  storage(name: string): CompoundFile | undefined;
}

const SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];
const TABLES_IN_HEADER = 109;
const ENTRY_BYTES = 128;
const STORAGE = 1;
const STREAM = 2;
/** Streams shorter than this are packed, in small sectors, into the root entry's stream. */
const SMALL_STREAM_BYTES = 4096;
const SMALL_SECTOR_BYTES = 64;

export const isCompoundFile = (bytes: Uint8Array) => startsWith(bytes, SIGNATURE);

const int = (view: DataView, at: number) => view.getInt32(at, true);

/** Bytes cut into sectors, with a way to find the sector that follows each. */
interface Sectors {
  bytes: Uint8Array;
  size: number;
  after(sector: number): number;
}

/** Without `length`, the whole chain. */
function readChain({ bytes, size, after }: Sectors, first: number, length?: number): Uint8Array {
  const chain = new Set<number>();
  for (let sector = first; sector >= 0; sector = after(sector)) {
    if (chain.has(sector) || sector * size >= bytes.length) throw damagedFile();
    if (chain.add(sector).size * size >= (length ?? Infinity)) break;
  }
  if (length !== undefined && chain.size * size < length) throw damagedFile();
  const content = new Uint8Array(chain.size * size);
  let filled = 0;
  for (const sector of chain) {
    content.set(bytes.subarray(sector * size, (sector + 1) * size), filled);
    filled += size;
  }
  return content.subarray(0, length);
}

function sectorsOf(file: Uint8Array): Sectors {
  const view = dataViewOf(file);
  const size = view.getUint16(30, true) === 12 ? 4096 : 512;
  const perSector = size / 4;
  const numberIn = (sector: number, slot: number) => int(view, (sector + 1) * size + slot * 4);
  const tables = Array.from({ length: TABLES_IN_HEADER }, (_, slot) => int(view, 76 + slot * 4));
  const needed = file.length / size / perSector;
  for (let more = int(view, 68); more >= 0 && tables.length < needed; more = numberIn(more, perSector - 1)) {
    for (let slot = 0; slot < perSector - 1; slot++) tables.push(numberIn(more, slot));
  }
  const after = (sector: number) => numberIn(tables[Math.floor(sector / perSector)]!, sector % perSector);
  return { bytes: file.subarray(size), size, after };
}

/** Where the entries of one kind in a storage are, by their names in lower case. */
function entriesIn(directory: DataView, storage: number, kind: number): Map<string, number> {
  const entries = new Map<string, number>();
  const siblings = new Set([int(directory, storage + 76)]);
  for (const id of siblings) {
    if (id < 0) continue;
    const entry = id * ENTRY_BYTES;
    const length = Math.min(directory.getUint16(entry + 64, true) / 2 - 1, 31);
    const units = Array.from({ length }, (_, index) => directory.getUint16(entry + index * 2, true));
    if (directory.getUint8(entry + 66) === kind)
      entries.set(String.fromCharCode(...units).toLowerCase(), entry);
    siblings.add(int(directory, entry + 68)).add(int(directory, entry + 72));
  }
  return entries;
}

/**
 * Reads only the streams that are asked for. The cfb package copies every byte of a file into plain arrays
 * where there is no Buffer, as on a phone, and never returns from a chain that loops. Use it inside `parsing`.
 */
export function openCompoundFile(bytes: Uint8Array): CompoundFile {
  if (!isCompoundFile(bytes)) throw damagedFile();
  const header = dataViewOf(bytes);
  const sectors = sectorsOf(bytes);
  const directory = dataViewOf(readChain(sectors, int(header, 48)));

  function smallSectors(): Sectors {
    const table = dataViewOf(readChain(sectors, int(header, 60)));
    const after = (sector: number) => int(table, sector * 4);
    return { bytes: readChain(sectors, int(directory, 116)), size: SMALL_SECTOR_BYTES, after };
  }

  function readStream(entry: number): Uint8Array {
    const length = directory.getUint32(entry + 120, true);
    if (length === 0) return new Uint8Array();
    return readChain(
      length < SMALL_STREAM_BYTES ? smallSectors() : sectors,
      int(directory, entry + 116),
      length,
    );
  }

  function openStorage(storage: number): CompoundFile {
    const streams = entriesIn(directory, storage, STREAM);
    return {
      has: (name) => streams.has(name.toLowerCase()),
      stream(name) {
        const entry = streams.get(name.toLowerCase());
        return entry === undefined ? undefined : readStream(entry);
      },
      storage(name) {
        const entry = entriesIn(directory, storage, STORAGE).get(name.toLowerCase());
        return entry === undefined ? undefined : openStorage(entry);
      },
    };
  }

  return openStorage(0);
}
