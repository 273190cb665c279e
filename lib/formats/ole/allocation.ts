import type { RangeReader } from '@/lib/formats/ranges';
import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';

// The layout is that of Microsoft's [MS-CFB]. A negative sector or entry number means "none".
const HEADER = { sectorShift: 30, directory: 48, difat: 68, fatSectors: 76, bytes: 512 };
const FAT_SECTORS_IN_HEADER = 109;
const ENTRY_BYTES = 128;
/** Sectors are read in aligned blocks of this size, which often hold the next one wanted too. */
export const BLOCK_BYTES = 4096;

export interface DirectoryEntry {
  /** In lower case. */
  name: string;
  kind: number;
  siblings: [left: number, right: number];
  firstChild: number;
  firstSector: number;
  sizeBytes: number;
}

/** A compound file's FAT and directory, which say where everything is. It reads only the sectors that it needs. */
export class Allocation {
  readonly sectorBytes: number;
  readonly firstDirectorySector: number;
  private readonly blocks: Map<number, Uint8Array>;
  private readonly fatSectors: number[];
  private readonly fat: (DataView | undefined)[] = [];
  private readonly directorySectors: number[];
  private readonly sectorCount: number;
  private nextDifatSector: number;

  /** `head` is the file's first block. */
  constructor(head: Uint8Array, fileBytes: number) {
    if (head.length < HEADER.bytes) throw damagedFile();
    const header = dataViewOf(head);
    this.sectorBytes = header.getUint16(HEADER.sectorShift, true) === 12 ? 4096 : 512;
    this.sectorCount = Math.ceil(fileBytes / this.sectorBytes) - 1;
    this.blocks = new Map([[0, head]]);
    this.fatSectors = Array.from({ length: FAT_SECTORS_IN_HEADER }, (_, slot) =>
      header.getInt32(HEADER.fatSectors + slot * 4, true),
    );
    this.nextDifatSector = header.getInt32(HEADER.difat, true);
    this.firstDirectorySector = header.getInt32(HEADER.directory, true);
    this.directorySectors = [this.firstDirectorySector];
  }

  /** The sectors of a chain, in order: all of them, or the first `count`. */
  *chain(first: number, count = Infinity): RangeReader<number[]> {
    const perSector = this.sectorBytes / 4;
    const chain: number[] = [];
    for (let sector = first; sector >= 0;) {
      // A chain longer than the file goes in a circle.
      if (sector >= this.sectorCount || chain.length >= this.sectorCount) throw damagedFile();
      if (chain.push(sector) >= count) break;
      const index = Math.floor(sector / perSector);
      const table = this.fat[index] ?? (yield* this.loadFatSector(index));
      sector = table.getInt32((sector % perSector) * 4, true);
    }
    return chain;
  }

  /** Entry 0 is the root storage. */
  *entry(id: number): RangeReader<DirectoryEntry> {
    const sectors = this.directorySectors;
    const index = Math.floor((id * ENTRY_BYTES) / this.sectorBytes);
    if (index >= sectors.length) {
      for (const sector of yield* this.chain(sectors.pop()!, index - sectors.length + 1))
        sectors.push(sector);
    }
    const view = yield* this.sector(sectors[index] ?? -1);
    const at = (id * ENTRY_BYTES) % this.sectorBytes;
    const length = Math.min(view.getUint16(at + 64, true) / 2 - 1, 31);
    const units = Array.from({ length }, (_, unit) => view.getUint16(at + unit * 2, true));
    return {
      name: String.fromCharCode(...units).toLowerCase(),
      kind: view.getUint8(at + 66),
      siblings: [view.getInt32(at + 68, true), view.getInt32(at + 72, true)],
      firstChild: view.getInt32(at + 76, true),
      firstSector: view.getInt32(at + 116, true),
      sizeBytes: view.getUint32(at + 120, true),
    };
  }

  /** The streams and storages directly in a storage. */
  *entriesIn(storage: DirectoryEntry): RangeReader<DirectoryEntry[]> {
    const entries: DirectoryEntry[] = [];
    const ids = new Set([storage.firstChild]);
    for (const id of ids) {
      if (id < 0) continue;
      const entry = yield* this.entry(id);
      entries.push(entry);
      for (const sibling of entry.siblings) ids.add(sibling);
    }
    return entries;
  }

  private *loadFatSector(index: number): RangeReader<DataView> {
    while (index >= this.fatSectors.length) {
      const difat = yield* this.sector(this.nextDifatSector);
      for (let at = 0; at < this.sectorBytes; at += 4) this.fatSectors.push(difat.getInt32(at, true));
      this.nextDifatSector = this.fatSectors.pop()!;
    }
    return (this.fat[index] = yield* this.sector(this.fatSectors[index]!));
  }

  private *sector(number: number): RangeReader<DataView> {
    if (number < 0 || number >= this.sectorCount) throw damagedFile();
    const offset = (number + 1) * this.sectorBytes;
    const start = offset - (offset % BLOCK_BYTES);
    const block = this.blocks.get(start) ?? (yield [start, BLOCK_BYTES]);
    this.blocks.set(start, block);
    // Some writers leave out the padding of the last sector.
    const sector = new Uint8Array(this.sectorBytes);
    sector.set(block.subarray(offset - start, offset - start + this.sectorBytes));
    return dataViewOf(sector);
  }
}
