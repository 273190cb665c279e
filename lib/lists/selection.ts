import type { IndexedDocument } from '@/lib/catalog/document';

/** Stored as the difference from none or from all, so that no step takes longer in a long list. */
export interface Selection {
  /** All that can be chosen. */
  readonly documents: readonly IndexedDocument[];
  readonly startsFromAll: boolean;
  /** By path, in the order they were tapped. */
  readonly toggled: ReadonlyMap<string, IndexedDocument>;
  readonly count: number;
  readonly sizeBytes: number;
}

export const selectNone = (documents: Selection['documents']): Selection => ({
  documents,
  startsFromAll: false,
  toggled: new Map(),
  count: 0,
  sizeBytes: 0,
});

export function selectAll(documents: Selection['documents']): Selection {
  let sizeBytes = 0;
  for (let at = 0; at < documents.length; at += 1) sizeBytes += documents[at]!.sizeBytes;
  return { documents, startsFromAll: true, toggled: new Map(), count: documents.length, sizeBytes };
}

export const isSelected = ({ startsFromAll, toggled }: Selection, path: string) =>
  startsFromAll !== toggled.has(path);

export function toggleSelected(selection: Selection, document: IndexedDocument): Selection {
  const sign = isSelected(selection, document.path) ? -1 : 1;
  const toggled = new Map(selection.toggled);
  if (!toggled.delete(document.path)) toggled.set(document.path, document);
  return {
    ...selection,
    toggled,
    count: selection.count + sign,
    sizeBytes: selection.sizeBytes + sign * document.sizeBytes,
  };
}

export const selectedPaths = ({ documents, startsFromAll, toggled }: Selection): string[] =>
  startsFromAll
    ? documents.map(({ path }) => path).filter((path) => !toggled.has(path))
    : [...toggled.keys()];

/** Stops at the first document that fails the test. */
export function everySelected(selection: Selection, test: (document: IndexedDocument) => boolean): boolean {
  const { documents, startsFromAll, toggled } = selection;
  if (!startsFromAll) return [...toggled.values()].every(test);
  for (let at = 0; at < documents.length; at += 1)
    if (!test(documents[at]!) && !toggled.has(documents[at]!.path)) return false;
  return true;
}
