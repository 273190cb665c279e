// Compares the text index with the file index. It trusts no record of changes, which a kill would lose.
import type { TaskContext } from '@/lib/background/queue';
import { isSameVersion, type FoundFile, type IndexedDocument } from '@/lib/catalog/document';
import type { DocumentIndex } from '@/lib/catalog/document-index';
import { listingOf, volumeOf } from '@/lib/catalog/scope';
import type { FileSystem } from '@/lib/files/file-system';

import { searchablePath } from './searchable-path';
import type { Entry, NewEntry, StoredEntry, TextRecord, TextStore } from './store';

type KnownText = Pick<TextRecord, 'id' | 'title'>;

export const encodingOf = (index: DocumentIndex, { path }: FoundFile) =>
  index.userData.get(path)?.encoding ?? null;

/** A larger file is mostly pictures or video, and no other has both its size and its time. */
const LARGEST_HASHED_BYTES = 16_000_000;

/** Equal for files that read as the same text. */
export async function contentKey(files: FileSystem, document: IndexedDocument, encoding: string | null) {
  const { path, sizeBytes, modifiedAt, ext } = document;
  const content = sizeBytes > LARGEST_HASHED_BYTES ? `${sizeBytes} ${modifiedAt}` : await files.digest(path);
  return `${content} ${ext} ${encoding ?? ''}`;
}

export const toEntry = (
  index: DocumentIndex,
  { path, sizeBytes, modifiedAt }: FoundFile,
  { id: textId, title }: KnownText,
  encoding: string | null,
): NewEntry => ({
  path,
  sizeBytes,
  modifiedAt,
  encoding,
  textId,
  title,
  searchablePath: searchablePath(index.scope.volumes, path),
});

/** The entry of each file that the feed says was moved within its volume, by its new path. */
function followMoves(stale: readonly Entry[], { changes, index }: TaskContext): Map<string, Entry> {
  const byPath = new Map(stale.map((entry) => [entry.path, entry]));
  const { volumes } = index.scope;
  for (const { from, to } of changes.flatMap(({ moved }) => moved)) {
    const entry = byPath.get(from.path);
    if (entry && volumeOf(volumes, from.path) === volumeOf(volumes, to.path)) byPath.set(to.path, entry);
  }
  return byPath;
}

const ENTRIES_PER_WRITE = 200;

/**
 * Removes the entries of files that are gone, changed or excluded, and gives moved files their texts.
 * Gives the listed documents that are left to read, newest first.
 */
export async function reconcile(
  store: TextStore,
  context: TaskContext,
  onChange: () => void,
): Promise<IndexedDocument[]> {
  const { index, files, pacer } = context;
  const isCurrent = (entry: Entry, document: IndexedDocument) =>
    isSameVersion(entry, document) && entry.encoding === encodingOf(index, document);

  const { scope } = index;
  const read = new Set<string>();
  const stale: StoredEntry[] = [];
  for await (const entries of store.entries()) {
    await pacer.each(entries, (entry) => {
      const document = index.byPath.get(entry.path);
      if (document && isCurrent(entry, document) && listingOf(scope, entry.path) !== 'excluded')
        read.add(document.path);
      else stale.push(entry);
    });
  }
  const unread = index.catalog.orders.modified.filter(({ path }) => !read.has(path)).reverse();
  if (stale.length === 0) return unread;

  await store.removeEntries(stale);
  const movedByPath = followMoves(stale, context);
  const vacated = stale.filter(({ path }) => !index.byPath.has(path));
  const vacatedSizes = new Set(vacated.map(({ sizeBytes }) => sizeBytes));
  const vacatedTexts = new Set(vacated.map(({ textId }) => textId));

  async function earlierText(document: IndexedDocument): Promise<KnownText | undefined> {
    const moved = movedByPath.get(document.path);
    if (moved && isCurrent(moved, document)) return { id: moved.textId, title: moved.title };
    // A move between volumes is a copy and a deletion, and a kill loses the feed. The content then decides.
    if (!vacatedSizes.has(document.sizeBytes)) return undefined;
    const key = await contentKey(files, document, encodingOf(index, document)).catch(() => null);
    const text = key === null ? undefined : await store.textWithKey(key);
    return text && vacatedTexts.has(text.id) ? text : undefined;
  }

  const left: IndexedDocument[] = [];
  for (let start = 0; start < unread.length; start += ENTRIES_PER_WRITE) {
    const entries: NewEntry[] = [];
    for (const document of unread.slice(start, start + ENTRIES_PER_WRITE)) {
      if (pacer.due) await pacer.yieldIfDue();
      const encoding = encodingOf(index, document);
      const text = await earlierText(document);
      if (!text) left.push(document);
      else entries.push(toEntry(index, document, text, encoding));
    }
    if (entries.length > 0) await store.write({ texts: [], chunks: [], entries });
  }
  onChange();
  return left;
}
