import { Unzlib } from 'fflate';

import { MAX_EMBEDDED_CHART_BYTES } from '@/constants/graphics-limits';
import { chartProgramOf, type ChartProgram } from '@/lib/formats/embedded-charts/kinds';
import { openCompoundFile } from '@/lib/formats/ole/compound-file';
import {
  eachRecordIn,
  endedText,
  type OfficeRecord,
  ofType,
  recordsIn,
  uint32At,
} from '@/lib/formats/ole/records';
import { concatBytes } from '@/lib/utils/bytes';
import { damagedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { TYPE } from './records';

const PROGRAM_ID = 2;
const IS_COMPRESSED = 1;
const OBJECT_ATOM_BYTES = 20;
const PACKED_PIECE_BYTES = 4096;

/** Gives the titles and data of the object with this id. Undefined for an object that is not a chart. */
export type ChartReader = (objectId: number, pacer: Pacer) => Promise<string[]> | undefined;

async function openObject(stored: OfficeRecord | undefined, pacer: Pacer) {
  if (stored?.type !== TYPE.objectStorage) return undefined;
  if (stored.instance !== IS_COMPRESSED) return openCompoundFile(stored.body);
  const statedBytes = uint32At(stored, 0);
  if (statedBytes > MAX_EMBEDDED_CHART_BYTES) return undefined;
  const pieces: Uint8Array[] = [];
  let sizeBytes = 0;
  const stream = new Unzlib((piece) => {
    pieces.push(piece);
    sizeBytes += piece.length;
  });
  // PowerPoint leaves out the stream's last block, so no piece is marked final.
  for (let at = 4; at < stored.body.length; at += PACKED_PIECE_BYTES) {
    stream.push(stored.body.subarray(at, at + PACKED_PIECE_BYTES));
    if (sizeBytes > statedBytes) throw damagedFile();
    await pacer.yieldIfDue();
  }
  return openCompoundFile(concatBytes(pieces));
}

/** `recordWithId` finds what the file's directory lists under an id. */
export async function chartReader(
  objectList: OfficeRecord | undefined,
  recordWithId: (id: number) => OfficeRecord | undefined,
  openingPacer: Pacer,
): Promise<ChartReader> {
  const charts = new Map<number, { program: ChartProgram; storageId: number }>();
  await openingPacer.each(eachRecordIn(objectList), (object) => {
    const records = object.type === TYPE.embeddedObject ? recordsIn(object) : [];
    const atom = ofType(records, TYPE.objectAtom);
    const program = chartProgramOf(endedText(ofType(records, TYPE.cString, PROGRAM_ID)?.body));
    if (program && atom && atom.body.length >= OBJECT_ATOM_BYTES)
      charts.set(uint32At(atom, 8), { program, storageId: uint32At(atom, 16) });
  });

  return (objectId, pacer) => {
    const chart = charts.get(objectId);
    if (!chart) return undefined;
    const open = () => openObject(recordWithId(chart.storageId), pacer);
    return import('@/lib/formats/embedded-charts/read-embedded-chart').then(({ embeddedChartLines }) =>
      embeddedChartLines(chart.program, open, pacer),
    );
  };
}
