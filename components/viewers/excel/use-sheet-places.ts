import { useRef, useState } from 'react';

import { useReadingPosition } from '@/components/viewers/reading-position';
import type { Workbook } from '@/lib/formats/excel/model';

import { placeOf, positionOf, SHEET_START, sheetAt, type SheetPlace } from './sheet-place';

/** Which sheet is shown and where it opens. Each sheet keeps its place, and the shown one's is the file's. */
export function useSheetPlaces(workbook: Workbook) {
  const { start, report } = useReadingPosition('cell');
  const [shown, setShown] = useState(() => {
    const sheet = sheetAt(workbook, start);
    return {
      sheet: sheet ?? workbook.activeSheet,
      start: start && sheet !== undefined ? placeOf(start) : SHEET_START,
    };
  });
  const places = useRef(new Map([[shown.sheet, shown.start]]));

  function keep(sheet: number, move?: Partial<SheetPlace>): SheetPlace {
    const place = { ...(places.current.get(sheet) ?? SHEET_START), ...move };
    places.current.set(sheet, place);
    report(positionOf(sheet, workbook.sheets[sheet]!.name, place));
    return place;
  }

  return {
    shown,
    show: (sheet: number) => void (sheet !== shown.sheet && setShown({ sheet, start: keep(sheet) })),
    onMove: (move: Partial<SheetPlace>) => void keep(shown.sheet, move),
  };
}
