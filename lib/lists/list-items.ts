// The headings and rows of a list, in screen order.
import type { IndexedDocument } from '@/lib/catalog/document';
import type { SortKey } from '@/lib/catalog/order';
import type { UserDataByPath } from '@/lib/catalog/user-data';
import { formatMonth, startOfDay } from '@/lib/utils/format';

export interface HeadingItem {
  kind: 'heading';
  key: string;
  /** Called for the headings in sight only, since formatting a date is slow on Android. */
  label: () => string;
}

export interface DocumentItem<Match = never> {
  kind: 'document';
  key: string;
  document: IndexedDocument;
  /** Given for a document that was found by its text. */
  match?: Match;
}

export type ListItem<Match = never> = HeadingItem | DocumentItem<Match>;

export const headingItem = (key: string, label: string): HeadingItem => ({
  kind: 'heading',
  key,
  label: () => label,
});

export const documentItem = (document: IndexedDocument): DocumentItem => ({
  kind: 'document',
  key: document.path,
  document,
});

interface Period {
  label: () => string;
  from: number;
  to: number;
}

/** Today, yesterday, or the part of a month that lies before or after them. */
function periodOf(time: number, now: Date): Period {
  const yesterday = startOfDay(now, -1);
  const today = startOfDay(now, 0);
  const tomorrow = startOfDay(now, 1);
  if (time >= today && time < tomorrow) return { label: () => 'Today', from: today, to: tomorrow };
  if (time >= yesterday && time < today) return { label: () => 'Yesterday', from: yesterday, to: today };
  const date = new Date(time);
  const from = new Date(date.getFullYear(), date.getMonth()).getTime();
  const to = new Date(date.getFullYear(), date.getMonth() + 1).getTime();
  const label = () => formatMonth(time);
  return time < today
    ? { label, from, to: Math.min(to, yesterday) }
    : { label, from: Math.max(from, tomorrow), to };
}

const periodHeading = ({ from, label }: Period, prefix: string): HeadingItem => ({
  kind: 'heading',
  key: `from ${from}`,
  label: () => prefix + label(),
});

const NEVER = -1;
const NEVER_OPENED: Period = { label: () => 'Never opened', from: NEVER, to: NEVER + 1 };

export const isTimeSort = (key: SortKey) => key === 'modified' || key === 'accessed';

/** The rows of sorted documents. A sort by time puts them under date headings. */
export function datedItems(
  documents: readonly IndexedDocument[],
  key: SortKey,
  userData: UserDataByPath,
  now = new Date(),
): ListItem[] {
  if (!isTimeSort(key)) return documents.map(documentItem);
  const items: ListItem[] = [];
  let period: Period | undefined;
  for (const document of documents) {
    const time =
      key === 'modified' ? document.modifiedAt : (userData.get(document.path)?.accessedAt ?? NEVER);
    if (!period || time < period.from || time >= period.to) {
      period = time === NEVER ? NEVER_OPENED : periodOf(time, now);
      items.push(periodHeading(period, key === 'accessed' && time !== NEVER ? 'Opened ' : ''));
    }
    items.push(documentItem(document));
  }
  return items;
}
