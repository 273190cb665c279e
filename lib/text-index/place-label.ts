import type { Place } from '@/lib/extract/passage';
import { cellName } from '@/lib/formats/excel/cell-address';
import { formatCount } from '@/lib/utils/format';

/** A search result's place in words: "Page 7", "Yearly, B14". A Word file has no pages until it is laid out. */
export function placeLabel(place: Place | null): string {
  switch (place?.kind) {
    case 'page':
      return `Page ${place.page}`;
    case 'slide':
      return `Slide ${place.slide}`;
    case 'cell':
      return `${place.sheetName}, ${cellName(place.row, place.column)}`;
    case 'block':
      return place.row === undefined
        ? `Paragraph ${formatCount(place.block + 1)}`
        : `Table, row ${formatCount(place.row + 1)}`;
    case 'offset':
      return `Line ${formatCount(place.line ?? 1)}`;
    case undefined:
      return 'Title or folder';
  }
}
