import type { Work } from '../utils/pacer';
import { raceCancellation } from '../utils/progress';
import type { FileSystem } from './file-system';

/**
 * A file's SHA-256, in hexadecimal. The system computes it on another thread, because on Hermes even MD5 takes
 * about 290 ms a megabyte. Cancelling ends the wait, and the system's read then runs out unobserved.
 */
export async function contentHash(files: FileSystem, path: string, work: Work): Promise<string> {
  await work.pacer.yieldIfDue();
  const hash = await raceCancellation(files.digest(path), work);
  work.pacer.resetTimer();
  return hash;
}
