import type { ByteSource } from '@/lib/files/file-system';

const BLOCK_BYTES = 4096;
const ENTRY_BYTES = 128;
const FAT_SECTORS_IN_HEADER = 109;
/** Sector and entry numbers from here up mean "none". */
const FIRST_RESERVED = 0xfffffffa;
/** Real files need a few dozen steps. A damaged one could go in circles. */
const MAX_STEPS = 4096;

/**
 * The names in a compound file's root storage, read in small ranges. An embedded document has the same
 * streams one level down, so the names anywhere else say nothing. Throws a RangeError if the file is damaged.
 */
export async function compoundRootNames(source: ByteSource, head: Uint8Array): Promise<string[]> {
  const blocks = new Map([[0, head]]);
  let steps = 0;

  async function viewAt(offset: number, length: number): Promise<DataView> {
    if (++steps > MAX_STEPS || offset + length > source.sizeBytes) throw new RangeError('Broken chain');
    const start = offset - (offset % BLOCK_BYTES);
    const block = blocks.get(start) ?? (await source.read(start, BLOCK_BYTES));
    blocks.set(start, block);
    return new DataView(block.buffer, block.byteOffset + offset - start, length);
  }
  const numberAt = async (offset: number) => (await viewAt(offset, 4)).getUint32(0, true);

  const sectorBytes = (await viewAt(30, 2)).getUint16(0, true) === 12 ? 4096 : 512;
  const numbersPerSector = sectorBytes / 4;
  const numberIn = (sector: number, slot: number) => numberAt((sector + 1) * sectorBytes + slot * 4);

  async function fatSector(index: number): Promise<number> {
    if (index < FAT_SECTORS_IN_HEADER) return numberAt(76 + index * 4);
    const lastSlot = numbersPerSector - 1;
    let table = await numberAt(68);
    let slot = index - FAT_SECTORS_IN_HEADER;
    for (; slot >= lastSlot; slot -= lastSlot) table = await numberIn(table, lastSlot);
    return numberIn(table, slot);
  }

  const directory = [await numberAt(48)];

  async function entry(id: number): Promise<DataView> {
    const wanted = Math.floor((id * ENTRY_BYTES) / sectorBytes);
    while (directory.length <= wanted) {
      const last = directory[directory.length - 1]!;
      const fat = await fatSector(Math.floor(last / numbersPerSector));
      directory.push(await numberIn(fat, last % numbersPerSector));
    }
    return viewAt((directory[wanted]! + 1) * sectorBytes + ((id * ENTRY_BYTES) % sectorBytes), ENTRY_BYTES);
  }

  const names: string[] = [];
  const waiting = new Set([(await entry(0)).getUint32(76, true)]);
  for (const id of waiting) {
    if (id >= FIRST_RESERVED) continue;
    const found = await entry(id);
    const length = Math.min(31, found.getUint16(64, true) / 2 - 1);
    names.push(String.fromCharCode(...Array.from({ length }, (_, at) => found.getUint16(at * 2, true))));
    waiting.add(found.getUint32(68, true)).add(found.getUint32(72, true));
  }
  return names;
}
