import { refused } from '@/lib/utils/errors';

/** Pages count from 1, and both ends are included. */
export interface PageRange {
  first: number;
  last: number;
}

const DASHES = /[\p{Pd}\u2212~\uff5e\u30fc]/gu;
const COMMAS = /[,;\u060c\u3001]/;
/** Arabic and Persian digits. Each set starts at a multiple of 16. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

const plain = (input: string) =>
  input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(DASHES, '-')
    .replace(OTHER_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));

export const pageCountText = (count: number) => (count === 1 ? '1 page' : `${count} pages`);

function parseRange(part: string, pageCount: number): PageRange {
  const match = /^(\d+)(?:\s*-\s*(\d+))?$/.exec(part);
  if (!match) throw refused(`"${part}" is not a page or a range. Write pages like 1-3,5.`);
  const first = Number(match[1]);
  const last = Number(match[2] ?? first);
  if (first === 0 || last === 0) throw refused('Pages count from 1.');
  if (Math.max(first, last) > pageCount)
    throw refused(`There is no page ${Math.max(first, last)}. This PDF has ${pageCountText(pageCount)}.`);
  if (first > last) throw refused(`${part} runs backwards. Write ${last}-${first}.`);
  return { first, last };
}

/** Reads ranges like "1-3,5". What it throws says how to mend them. */
export function parseRanges(input: string, pageCount: number): PageRange[] {
  const parts = plain(input)
    .split(COMMAS)
    .map((part) => part.trim())
    .filter(Boolean);
  if (parts.length === 0) throw refused('Type the pages, like 1-3,5.');
  return parts.map((part) => parseRange(part, pageCount));
}

export const rangeText = ({ first, last }: PageRange) => (first === last ? `${first}` : `${first}-${last}`);

const pagesOf = ({ first, last }: PageRange) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** Each page once, in the order in which it was first named. All of them if `input` is absent. */
export const chosenPages = (input: string | undefined, pageCount: number) => [
  ...new Set(parseRanges(input ?? `1-${pageCount}`, pageCount).flatMap(pagesOf)),
];
