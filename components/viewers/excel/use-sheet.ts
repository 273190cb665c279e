import { useEffect, useState } from 'react';

import { type Grid, layOut } from '@/lib/formats/excel/grid/grid';
import type { Sheet, SheetTab } from '@/lib/formats/excel/model';
import { regionOf } from '@/lib/formats/excel/region';
import { Pacer } from '@/lib/utils/pacer';

interface SheetState {
  /** Until `isComplete`, only the top of the sheet. */
  grid?: Grid;
  isComplete?: boolean;
  progress?: number;
  failure?: unknown;
}

/** Reads one sheet and lays it out. Unmounting cancels the work, so give each sheet's view its own key. */
export function useSheet(tab: SheetTab): SheetState {
  const [state, setState] = useState<SheetState>({});

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const pacer = new Pacer(signal);
    // A preview that is laid out late must not replace the whole sheet.
    const update = (change: SheetState) =>
      signal.aborted || setState((now) => (now.isComplete ? now : { ...now, ...change }));
    const fail = (failure: unknown) => update({ failure });
    const show = async (sheet: Sheet, isComplete: boolean) =>
      update({ grid: await layOut(sheet, pacer, regionOf()), isComplete });
    // Whole percents, so that most reports change nothing on screen.
    let percent = 0;
    const onProgress = (progress: number) => {
      if (Math.floor(progress * 100) === percent) return;
      percent = Math.floor(progress * 100);
      update({ progress });
    };
    tab
      .read({ pacer, onProgress }, (top) => show(top, false).catch(fail))
      .then((sheet) => show(sheet, true))
      .catch(fail);
    return () => controller.abort();
  }, [tab]);

  return state;
}
