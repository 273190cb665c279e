import { problemOf, type IndexedDocument } from '@/lib/catalog/document';
import type { Library } from '@/lib/catalog/file-actions';
import { fileSource } from '@/lib/files/file-system';
import { detectContent } from '@/lib/formats/detect';
import type { Work } from '@/lib/utils/pacer';

import { CALLS_AT_ONCE } from './walk';

const SHOW_EVERY_MS = 1000;
/** So that a long check which the system ends does not start again from nothing. */
const SAVE_EVERY_MS = 20_000;

/** Reads the first bytes of each listed document that has not been checked, newest first. */
export async function checkContent({ index, files }: Library, { pacer, onProgress }: Work): Promise<void> {
  const unchecked = index.catalog.orders.modified.filter(({ content }) => content === null).reverse();
  const mismatched: [IndexedDocument, IndexedDocument][] = [];

  async function check(document: IndexedDocument): Promise<void> {
    const source = fileSource(files, document.path, document.sizeBytes);
    // A file that can't be read stays unchecked, and is tried again by the next scan.
    const content = await detectContent(source, document.ext).catch(() => null);
    if (content === null) return;
    if (problemOf({ ext: document.ext, content })) {
      mismatched.push([document, { ...document, content }]);
    } else {
      // Its row looks the same, so the lists need not be rebuilt.
      document.content = content;
      index.noteUnsaved();
    }
  }

  const showMismatched = () =>
    index.exclusively(() => {
      const current = mismatched.splice(0).filter(([before]) => index.byPath.get(before.path) === before);
      return index.change(current.map(([, after]) => after));
    });

  let shownAt = Date.now();
  let savedAt = Date.now();
  try {
    for (let start = 0; start < unchecked.length; start += CALLS_AT_ONCE) {
      onProgress?.(start / unchecked.length);
      await Promise.all(unchecked.slice(start, start + CALLS_AT_ONCE).map(check));
      pacer.resetTimer();
      if (Date.now() - shownAt < SHOW_EVERY_MS) continue;
      await showMismatched();
      shownAt = Date.now();
      if (shownAt - savedAt < SAVE_EVERY_MS) continue;
      // The save that ends the scan reports a failure.
      await index.save().catch(() => undefined);
      savedAt = Date.now();
    }
  } finally {
    await showMismatched();
  }
}
