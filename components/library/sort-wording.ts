import type { SortKey, SortPref } from '@/lib/catalog/order';

type Directions = Record<SortPref['direction'], string>;

const ALPHABET = { asc: 'A to Z', desc: 'Z to A' };
const TIME = { desc: 'Newest first', asc: 'Oldest first' };

export const BEST_MATCH = 'Best match';

/** The first direction of each key is the one that people mostly want. `short` is for a direction that says too little alone. */
export const SORTS: Record<SortKey, { label: string; directions: Directions; short?: Directions }> = {
  name: { label: 'Name', directions: ALPHABET },
  size: { label: 'Size', directions: { desc: 'Largest first', asc: 'Smallest first' } },
  modified: { label: 'Modified', directions: TIME },
  accessed: { label: 'Last opened', directions: TIME, short: { desc: 'Last opened', asc: 'Least recent' } },
  type: { label: 'Type', directions: ALPHABET, short: { asc: 'Type, A to Z', desc: 'Type, Z to A' } },
};

export const sortText = ({ key, direction }: SortPref) =>
  `${SORTS[key].label}: ${SORTS[key].directions[direction]}`;

export const shortSortText = ({ key, direction }: SortPref) =>
  (SORTS[key].short ?? SORTS[key].directions)[direction];
