import { isConfirmedGone, type Library } from '@/lib/catalog/file-actions';
import type { FileInfo } from '@/lib/files/file-system';
import { missingFile, refused } from '@/lib/utils/errors';
import { memoize } from '@/lib/utils/memoize';

/** Collects the files that a bulk action finds gone, so that the index drops them in one batch. */
export class MissingFiles {
  private readonly paths = new Set<string>();
  private readonly library: Library;

  constructor({ index, files }: Library) {
    // A thousand files missing from one folder would otherwise list it a thousand times.
    this.library = { index, files: { ...files, listNames: memoize(files.listNames) } };
  }

  /** Throws, with the reason, if the file is not there. */
  async statOrThrow(path: string): Promise<FileInfo> {
    const found = await this.library.files.stat(path);
    if (found) return found;
    if (!(await isConfirmedGone(this.library, path)))
      throw refused("This file can't be reached. Its storage may be ejected.");
    this.paths.add(path);
    throw missingFile();
  }

  get count(): number {
    return this.paths.size;
  }

  /** Their user data stays, for the next scan to follow. */
  removeFromIndex = () => this.library.index.apply({ missing: [...this.paths] });
}
