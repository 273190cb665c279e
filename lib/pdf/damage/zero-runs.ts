// A broken download or a failing card leaves blocks of zeros in a file of the right size.

export interface ZeroRun {
  start: number;
  end: number;
}

/** Shorter runs are ordinary padding. */
export const MIN_ZERO_RUN = 32;

export function zeroRunsIn(bytes: Uint8Array, from = 0, to = bytes.length): ZeroRun[] {
  const runs: ZeroRun[] = [];
  const stride = MIN_ZERO_RUN;
  for (let at = from; at < to; at += stride) {
    if (bytes[at] !== 0) continue;
    let [start, end] = [at, at];
    while (start > from && bytes[start - 1] === 0) start -= 1;
    while (end < to && bytes[end] === 0) end += 1;
    if (end - start >= stride) runs.push({ start, end });
    at = end;
  }
  return runs;
}

export const hasZeroRun = (bytes: Uint8Array, from?: number, to?: number) =>
  zeroRunsIn(bytes, from, to).length > 0;

/** Whether zeros cover any of the keyword or object header that should be at `offset`. */
export const isZeroedAt = (bytes: Uint8Array, offset: number) =>
  hasZeroRun(bytes, offset - MIN_ZERO_RUN, offset + 2 * MIN_ZERO_RUN);
