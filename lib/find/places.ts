import type { Place } from '@/lib/extract/passage';

/** A sheet is searched by rows, so a cell's column does not count. */
function orderOf(place: Place): [number, number] {
  switch (place.kind) {
    case 'page':
      return [place.page, 0];
    case 'block':
      return [place.block, place.row ?? 0];
    case 'cell':
      return [place.sheet, place.row];
    case 'slide':
      return [place.slide, 0];
    case 'offset':
      return [place.offset, 0];
  }
}

/** Negative if `a` comes before `b` in reading order, and zero if they are one place. */
export function comparePlaces(a: Place, b: Place): number {
  const [first, second] = [orderOf(a), orderOf(b)];
  return first[0] - second[0] || first[1] - second[1];
}
