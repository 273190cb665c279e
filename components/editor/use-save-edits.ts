import { useState } from 'react';

import { rememberPassword } from '@/components/pdf/passwords';
import { folderOf, nameOf } from '@/lib/files/paths';
import type { EditOp } from '@/lib/pdf/edit/edit-op';
import { isKind, messageOf } from '@/lib/utils/errors';
import { Pacer } from '@/lib/utils/pacer';
import { showNotice } from '@/stores/notices';

import { storeEdited, type SaveWay } from './store-edited';
import type { EditSession } from './use-edit-session';

type SaveState =
  | { stage: 'choosing'; problem?: string }
  | { stage: 'building'; fraction: number; cancel(): void }
  | { stage: 'writing' };

const savedMessage = (way: SaveWay, path: string, original: string) =>
  way !== 'copy'
    ? 'Saved'
    : `Saved as "${nameOf(path)}"${folderOf(path) === folderOf(original) ? '' : ` in ${nameOf(folderOf(path))}`}`;

/** A save that fails or is cancelled goes back to the choice, with every change still there. */
export function useSaveEdits(session: EditSession, ops: readonly EditOp[], onSaved: (path: string) => void) {
  const [state, setState] = useState<SaveState>({ stage: 'choosing' });

  async function run(way: SaveWay) {
    const cancelling = new AbortController();
    const onProgress = (fraction: number) =>
      setState({ stage: 'building', fraction, cancel: () => cancelling.abort() });
    onProgress(0);
    const pacer = new Pacer(cancelling.signal);
    const bytes = await session.editable.save(ops, { pacer, onProgress });
    await pacer.yieldIfDue();
    setState({ stage: 'writing' });
    const path = await storeEdited(way, { ...session, pageCount: session.editable.pageCount }, bytes);
    rememberPassword(path, session.password);
    showNotice(savedMessage(way, path, session.path));
    onSaved(path);
  }

  const save = (way: SaveWay) =>
    void run(way).catch((error: unknown) =>
      setState({ stage: 'choosing', problem: isKind(error, 'cancelled') ? undefined : messageOf(error) }),
    );
  return { state, save };
}
