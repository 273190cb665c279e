import { CONCURRENT_FILE_CALLS } from '@/constants/scan-limits';
import type { IndexedDocument } from '@/lib/catalog/document';
import { readContent } from '@/lib/catalog/file-actions';
import type { Content } from '@/lib/formats/content';

import type { TaskContext } from './queue';

const SHOW_EVERY_MS = 1000;
/** So that a long check which the system ends does not start again from nothing. */
const SAVE_EVERY_MS = 20_000;

/** Reads the first bytes of each listed document that has not been checked, newest first. */
export async function checkContent({ index, files, pacer, isOutdated }: TaskContext): Promise<void> {
  const unchecked = index.catalog.orders.modified.filter(({ content }) => content === null).reverse();
  if (unchecked.length === 0) return;
  const checked: [IndexedDocument, Content][] = [];
  // What is not saved is checked again after a restart, and the next scan reports a full disk.
  const save = () => index.save().catch(() => undefined);

  async function check(document: IndexedDocument): Promise<void> {
    // A file that can't be read stays unchecked, and is tried again after the next scan.
    const content = await readContent(files, document);
    if (content) checked.push([document, content]);
  }

  let shownAt = Date.now();
  let savedAt = Date.now();
  for (let start = 0; start < unchecked.length && !isOutdated(); start += CONCURRENT_FILE_CALLS) {
    pacer.resetTimer();
    await pacer.yieldIfDue();
    await Promise.all(unchecked.slice(start, start + CONCURRENT_FILE_CALLS).map(check));
    if (Date.now() - shownAt < SHOW_EVERY_MS) continue;
    await index.setContents(checked.splice(0));
    shownAt = Date.now();
    if (shownAt - savedAt < SAVE_EVERY_MS) continue;
    await save();
    savedAt = Date.now();
  }
  pacer.resetTimer();
  await index.setContents(checked);
  await save();
}
