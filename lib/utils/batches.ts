import { CONCURRENT_FILE_CALLS } from '@/constants/scan-limits';

/** Runs a batch of storage tasks at a time. After a failure it lets that batch end, starts no other, and throws. */
export async function inBatches<T>(items: readonly T[], task: (item: T) => Promise<void>): Promise<void> {
  for (let start = 0; start < items.length; start += CONCURRENT_FILE_CALLS) {
    const results = await Promise.allSettled(items.slice(start, start + CONCURRENT_FILE_CALLS).map(task));
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }
}
