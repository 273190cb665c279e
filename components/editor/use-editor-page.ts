import { useEffect, useState } from 'react';

import { PageFrame } from '@/lib/editor-state/page-frame';
import type { EditablePage } from '@/lib/pdf/edit/edit-op';
import type { PageGeometry } from '@/lib/pdf/engine/protocol';
import { showError } from '@/stores/notices';

import type { EditSession } from './use-edit-session';

export interface EditorPage {
  number: number;
  frame: PageFrame;
  /** Null while it is being read. */
  content: EditablePage | null;
}

const BLANK_PAGE: PageGeometry = { width: 595, height: 842, box: [0, 0, 595, 842], rotation: 0 };
export const BLANK_FRAME = new PageFrame(BLANK_PAGE);
export const NO_CONTENT: EditablePage = { runs: [], notes: [], strokes: [], fields: [], otherMarkup: [] };

/** The page before stays until this one's size is known. */
export function useEditorPage({ original, editable }: EditSession, number: number) {
  const [page, setPage] = useState<EditorPage>();

  useEffect(() => {
    let isWanted = true;
    async function load() {
      // A page that can't be drawn shows blank, with its error, so that the user can go past it.
      const frame = new PageFrame(await original.geometry(number).catch(() => BLANK_PAGE));
      if (!isWanted) return;
      setPage({ number, frame, content: null });
      // A page whose text can't be read can still be drawn on and signed.
      const content = await editable
        .readPage(number)
        .catch((error: unknown) => (showError(error), NO_CONTENT));
      if (isWanted) setPage({ number, frame, content });
    }
    void load();
    return () => void (isWanted = false);
  }, [original, editable, number]);

  return page;
}
