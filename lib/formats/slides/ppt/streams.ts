import { obsoleteFile } from '@/lib/formats/content';
import { openCompoundFile } from '@/lib/formats/ole/compound-file';
import { uint32At } from '@/lib/formats/ole/records';
import { dataViewOf } from '@/lib/utils/bytes';
import { damagedFile, protectedFile } from '@/lib/utils/errors';
import type { Pacer } from '@/lib/utils/pacer';

import { expectRecord, TYPE } from './records';

const ENCRYPTED_TOKEN = 0xf3d1c4df;
const PLAIN_EDIT_BYTES = 28;

/** A quick save appends to the file, so the latest edit that mentions an object says where it is. */
function locateObjects(stream: Uint8Array, lastEdit: number) {
  const offsets = new Map<number, number>();
  const visited = new Set<number>();
  const latest = expectRecord(stream, lastEdit, TYPE.userEditAtom);
  if (latest.body.length > PLAIN_EDIT_BYTES) throw protectedFile();

  for (let at = lastEdit; at !== 0 && !visited.has(at);) {
    visited.add(at);
    const edit = expectRecord(stream, at, TYPE.userEditAtom);
    const directory = expectRecord(stream, uint32At(edit, 12), TYPE.persistDirectoryAtom);
    for (let entry = 0; entry + 4 <= directory.body.length; entry += 4) {
      const head = uint32At(directory, entry);
      for (let id = head & 0xfffff, left = head >>> 20; left > 0; id++, left--) {
        entry += 4;
        if (!offsets.has(id)) offsets.set(id, uint32At(directory, entry));
      }
    }
    at = uint32At(edit, 8);
  }
  return { offsets, documentId: uint32At(latest, 16) };
}

/** The main stream, and where the document, its slides and its masters are in it. */
export async function openStreams(bytes: Uint8Array, pacer: Pacer) {
  const root = openCompoundFile(bytes);
  // A file saved for PowerPoint 95 as well has the older copy at its top, and the newer one a level down.
  const file = root.storage('PP97_DUALSTORAGE') ?? root;
  if (file.has('EncryptedPackage') || file.has('EncryptedSummary')) throw protectedFile();
  if (file.has('PP40') || file.has('PersistentStorage Directory')) {
    throw obsoleteFile();
  }
  const [stream, user] = [await file.loadStream('PowerPoint Document', pacer), file.stream('Current User')];
  if (!stream || !user) throw damagedFile();
  if (dataViewOf(user).getUint32(12, true) === ENCRYPTED_TOKEN) throw protectedFile();

  return { file, stream, ...locateObjects(stream, dataViewOf(user).getUint32(16, true)) };
}
