import type { FoundFile } from '@/lib/catalog/document';
import { indexFiles, type Library } from '@/lib/catalog/file-actions';
import { covers } from '@/lib/catalog/scope';
import type { Work } from '@/lib/utils/pacer';

const HASHES_PER_SAVE = 200;

/** Hashes the listed files that have user data and no hash yet, so that a scan can recognise them anywhere. */
export async function hashUserFiles(
  { index, files, pacer }: Library & Work,
  paths: Iterable<string> = index.userData.keys(),
): Promise<void> {
  const { scope } = index;
  const unhashed = [...paths].filter((path) => {
    const record = index.userData.get(path);
    return record && !record.contentHash && index.byPath.has(path) && covers(scope, path);
  });
  for (let start = 0; start < unhashed.length; start += HASHES_PER_SAVE) {
    const batch = unhashed.slice(start, start + HASHES_PER_SAVE);
    // A file may have been edited since the last scan, and its hash must go with its present size and time.
    await indexFiles({ index, files }, batch);
    const hashed: [FoundFile, string][] = [];
    for (const path of batch) {
      await pacer.yieldIfDue();
      const version = index.byPath.get(path);
      const hash = await files.digest(path).catch(() => null);
      pacer.resetTimer();
      if (version && hash) hashed.push([version, hash]);
    }
    await index.recordHashes(hashed);
  }
}
