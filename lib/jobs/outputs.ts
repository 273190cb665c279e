import { CONCURRENT_FILE_CALLS } from '@/constants/scan-limits';
import type { FileSystem } from '@/lib/files/file-system';
import { freeName, nameKey, safeName, uniqueToken } from '@/lib/files/names';
import { inBatches } from '@/lib/utils/batches';
import { concatBytes } from '@/lib/utils/bytes';
import type { Work } from '@/lib/utils/pacer';

/** Hidden, and of no type that a scan or a gallery would list. The editor's drafts are named otherwise. */
const UNFINISHED = /^\.job-\w+\.partial$/;
/** Room in a name for a page range, a copy's number and the extension. */
const ENDING_ROOM = ' '.repeat(75);
/** Bytes wait in memory until there are this many, since small writes are faster together. */
const MAX_WAITING_BYTES = 16 * 2 ** 20;

/** Removes what a job left behind when the app was killed. No job may be running. */
export async function removeUnfinishedOutputs(files: FileSystem, folder: string): Promise<void> {
  const names = (await files.stat(folder)) ? await files.listNames(folder) : null;
  for (const name of names ?? []) if (UNFINISHED.test(name)) await files.removeFolder(`${folder}/${name}`);
}

interface Draft {
  path: string;
  stem: string;
  extension: string;
  isCreated: boolean;
  waiting: Uint8Array[];
}

/** A job's files. They lie in a hidden folder, which one call removes, until all of them are whole. */
export class Outputs {
  private readonly drafts: Draft[] = [];
  private readonly unwritten = new Set<Draft>();
  private waitingBytes = 0;
  private readonly published: string[] = [];
  private readonly draftFolder: string;

  constructor(
    private readonly files: FileSystem,
    private readonly folder: string,
  ) {
    this.draftFolder = `${folder}/.job-${uniqueToken()}.partial`;
  }

  /** A long `stem` is cut, and `suffix` never is. */
  async add(name: { stem: string; suffix?: string; extension: string }, bytes: Uint8Array): Promise<void> {
    if (this.drafts.length === 0) {
      await removeUnfinishedOutputs(this.files, this.folder);
      await this.files.makeFolder(this.draftFolder);
    }
    const path = `${this.draftFolder}/${this.drafts.length}.partial`;
    const stem = safeName(name.stem, ENDING_ROOM).trimEnd() + (name.suffix ?? '');
    this.drafts.push({ path, stem, extension: name.extension, isCreated: false, waiting: [] });
    await this.append(bytes);
  }

  /** Continues the file that was added last. */
  async append(bytes: Uint8Array): Promise<void> {
    const draft = this.drafts.at(-1)!;
    draft.waiting.push(bytes);
    this.unwritten.add(draft);
    this.waitingBytes += bytes.length;
    if (this.waitingBytes >= MAX_WAITING_BYTES || this.unwritten.size >= CONCURRENT_FILE_CALLS)
      await this.flush();
  }

  private async flush(): Promise<void> {
    const { files, unwritten } = this;
    await inBatches([...unwritten], async (draft) => {
      const pieces = draft.waiting.splice(0);
      const bytes = pieces.length === 1 ? pieces[0]! : concatBytes(pieces);
      await (draft.isCreated ? files.append(draft.path, bytes) : files.write(draft.path, bytes));
      draft.isCreated = true;
    });
    unwritten.clear();
    this.waitingBytes = 0;
  }

  /** Gives each file a name that is free, and returns the paths. */
  async publish({ pacer, onProgress }: Work): Promise<string[]> {
    const { files, folder, published } = this;
    await pacer.yieldIfDue();
    await this.flush();
    const taken = new Set((await files.listNames(folder))?.map(nameKey));
    const moves = this.drafts.map(({ path, stem, extension }) => {
      const name = freeName(stem, extension, taken);
      taken.add(nameKey(name));
      return { from: path, to: `${folder}/${name}` };
    });
    await inBatches(moves, async ({ from, to }) => {
      await files.move(from, to);
      onProgress?.(published.push(to) / moves.length);
      pacer.resetTimer();
    });
    await this.removeDrafts();
    return moves.map(({ to }) => to);
  }

  /** If this fails, the next job sweeps up. */
  private async removeDrafts(): Promise<void> {
    if (this.drafts.length > 0) await this.files.removeFolder(this.draftFolder).catch(() => undefined);
  }

  /** Also removes those already named, since half of a split is a partial output too. */
  async discard(): Promise<void> {
    // The failure that led here is the one to report.
    await Promise.allSettled(this.published.map((path) => this.files.removeFile(path)));
    await this.removeDrafts();
  }
}
