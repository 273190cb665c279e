import { damagedFile, parsing } from '@/lib/utils/errors';

import type { SheetTab, Workbook } from './model';

export const CANNOT_OPEN_SHEET = "This sheet can't be opened";

export interface StoredSheet extends SheetTab {
  hidden: boolean;
}

/** Leaves out hidden sheets, unless that would leave none. `active` counts among all of them. */
export function workbookOf(stored: StoredSheet[], active: number): Workbook {
  if (stored.length === 0) throw damagedFile();
  const shown = stored.every((sheet) => sheet.hidden) ? stored : stored.filter((sheet) => !sheet.hidden);
  return {
    sheets: shown.map(({ name, read }) => ({
      name,
      read: (work, onPreview) => parsing(() => read(work, onPreview)),
    })),
    activeSheet: Math.max(0, shown.indexOf(stored[active]!)),
  };
}
