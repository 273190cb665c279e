import type { FileSystem } from '@/lib/files/file-system';
import { freeName, nameKey, safeName, uniqueToken } from '@/lib/files/names';
import type { Work } from '@/lib/utils/pacer';

/** Hidden, and of no type that a scan or a gallery would list. The editor's drafts are named otherwise. */
const UNFINISHED = /^\.job-\w+\.partial$/;
/** Room in a name for a page range, a copy's number and the extension. */
const ENDING_ROOM = ' '.repeat(75);

/** Removes what a job left behind when the app was killed. No job may be running. */
export async function removeUnfinishedOutputs(files: FileSystem, folder: string): Promise<void> {
  const names = (await files.stat(folder)) ? await files.listNames(folder) : null;
  for (const name of names ?? []) if (UNFINISHED.test(name)) await files.removeFile(`${folder}/${name}`);
}

/** A job's files. They bear temporary names until all of them are whole. */
export class Outputs {
  private readonly drafts: { path: string; stem: string; extension: string }[] = [];

  constructor(
    private readonly files: FileSystem,
    private readonly folder: string,
  ) {}

  /** A long `stem` is cut, and `suffix` never is. */
  async add(name: { stem: string; suffix?: string; extension: string }, bytes: Uint8Array): Promise<void> {
    if (this.drafts.length === 0) {
      await this.files.makeFolder(this.folder);
      await removeUnfinishedOutputs(this.files, this.folder);
    }
    const path = `${this.folder}/.job-${uniqueToken()}.partial`;
    const stem = safeName(name.stem, ENDING_ROOM).trimEnd() + (name.suffix ?? '');
    this.drafts.push({ path, stem, extension: name.extension });
    await this.files.write(path, bytes);
  }

  /** Continues the file that was added last. */
  append(bytes: Uint8Array): Promise<void> {
    return this.files.append(this.drafts.at(-1)?.path as string, bytes);
  }

  /** Gives each file a name that is free, and returns the paths. */
  async publish({ pacer, onProgress }: Work): Promise<string[]> {
    const taken = new Set((await this.files.listNames(this.folder))?.map(nameKey));
    for (const [index, draft] of this.drafts.entries()) {
      await pacer.yieldIfDue();
      const name = freeName(draft.stem, draft.extension, taken);
      await this.files.move(draft.path, `${this.folder}/${name}`);
      draft.path = `${this.folder}/${name}`;
      taken.add(nameKey(name));
      onProgress?.((index + 1) / this.drafts.length);
    }
    return this.drafts.map(({ path }) => path);
  }

  /** Also removes those already named, since half of a split is a partial output too. */
  async discard(): Promise<void> {
    // The failure that led here is the one to report, and the next job sweeps up.
    await Promise.allSettled(this.drafts.map(({ path }) => this.files.removeFile(path)));
  }
}
