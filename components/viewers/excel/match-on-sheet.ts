import { createContext } from 'react';

import type { SheetPassage } from '@/lib/extract/excel';
import type { Match } from '@/lib/find/search-document';
import { cellName } from '@/lib/formats/excel/cell-address';
import { frameOf } from '@/lib/formats/excel/grid/boxes';
import { type Grid, rangeOf } from '@/lib/formats/excel/grid/grid';
import { locateMatch, type MatchedCell } from '@/lib/formats/excel/grid/locate-match';

export interface SheetMatch extends MatchedCell {
  match: Match<SheetPassage>;
  column: number;
  /** Says where the match is. */
  label: string;
}

/** For the cells, which tell the current match from the others. */
export const SheetMatchContext = createContext<SheetMatch | undefined>(undefined);

export function matchOnSheet(
  grid: Grid,
  match: Match<SheetPassage>,
  room: { width: number; height: number },
): SheetMatch {
  const { place, passage, line } = match;
  const { floating } = passage;
  const column = floating ? place.column : match.tabsBefore;
  const name = cellName(place.row, column);
  if (floating) {
    const label = floating === 'note' ? `Note on ${name}` : `At ${name}`;
    return { match, column, label, frame: frameOf(grid, rangeOf(place.row, column)) };
  }
  const ownLine = {
    ...line,
    before: line.before.replace(/^[^]*\t/, ''),
    after: line.after.split('\t', 1)[0]!,
  };
  return {
    match: { ...match, line: ownLine },
    column,
    label: name,
    ...locateMatch(grid, place.row, column, room),
  };
}
