import { useEffect, useState } from 'react';

import { Grid } from '@/lib/formats/excel/grid/grid';
import type { Sheet, SheetTab } from '@/lib/formats/excel/model';
import { shortDateFormat } from '@/lib/formats/excel/number-formats';
import { Pacer } from '@/lib/pacer';

interface SheetState {
  /** Until `isComplete`, only the top of the sheet. */
  grid?: Grid;
  isComplete?: boolean;
  progress?: number;
}

/** Reads one sheet and lays it out. Unmounting cancels the work, so give each sheet's view its own key. */
export function useSheet(tab: SheetTab, onFailure: (error: unknown) => void): SheetState {
  const [state, setState] = useState<SheetState>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const update = (change: SheetState) => signal.aborted || setState((now) => ({ ...now, ...change }));
    const layOut = (sheet: Sheet) => new Grid(sheet, shortDateFormat());
    // Whole percents, so that most reports change nothing on screen.
    let percent = 0;
    const onProgress = (progress: number) => {
      if (Math.floor(progress * 100) === percent) return;
      percent = Math.floor(progress * 100);
      update({ progress });
    };
    tab
      .read({ pacer: new Pacer(signal), onProgress }, (top) => update({ grid: layOut(top) }))
      .then((sheet) => update({ grid: layOut(sheet), isComplete: true }))
      .catch((error: unknown) => signal.aborted || onFailure(error));
    return () => controller.abort();
  }, [tab, onFailure]);

  return state;
}
