import { isKind, messageOf } from '@/lib/utils/errors';
import type { Work } from '@/lib/utils/pacer';
import { progressStep } from '@/lib/utils/progress';

export interface BulkResult {
  /** The paths as they were given. */
  done: string[];
  failures: { path: string; message: string }[];
  /** The files that are in neither list were not touched. */
  wasCancelled: boolean;
}

/** Acts on one file at a time. A file that fails does not stop the rest. */
export async function runBulk(
  paths: readonly string[],
  work: Work,
  act: (path: string, work: Work) => Promise<void>,
): Promise<BulkResult> {
  const result: BulkResult = { done: [], failures: [], wasCancelled: false };
  for (const [index, path] of paths.entries()) {
    try {
      await work.pacer.yieldIfDue();
      await act(path, progressStep(work, index, paths.length));
      result.done.push(path);
    } catch (error) {
      if (isKind(error, 'cancelled')) return { ...result, wasCancelled: true };
      result.failures.push({ path, message: messageOf(error) });
    }
    work.onProgress?.((index + 1) / paths.length);
  }
  return result;
}
