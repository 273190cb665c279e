import type { Work } from './pacer';

/** The part of some work that takes its progress from `from` to `to`. */
export const progressRange = ({ pacer, onProgress }: Work, from: number, to: number): Work => ({
  pacer,
  onProgress: (fraction) => onProgress?.(from + (to - from) * fraction),
});

/** The turn of one item in a row of equal ones. */
export const progressStep = (work: Work, index: number, count: number) =>
  progressRange(work, index / count, (index + 1) / count);

const CANCEL_CHECK_MS = 200;

/** Waits for work that runs elsewhere, but no longer than until it is cancelled. */
export function raceCancellation<T>(running: Promise<T>, { pacer }: Work): Promise<T> {
  let timer: ReturnType<typeof setInterval>;
  return new Promise<T>((resolve, reject) => {
    timer = setInterval(() => pacer.yieldIfDue().catch(reject), CANCEL_CHECK_MS);
    running.then(resolve, reject);
  }).finally(() => clearInterval(timer));
}
