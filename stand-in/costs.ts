// What storage costs on Android 11 and later. Its daemon looks up every entry of every listing, even of names
// alone, and the kernel then caches the attributes, so that a later stat is cheap.

export interface Prices {
  /** Also the price of a stat that is not cached yet. */
  entryMs: number;
  nativeCallMs: number;
  cachedStatMs: number;
}

/** Estimates from the system's source and from reports. None was measured on a phone. */
export const ANDROID_PRICES: Prices = { entryMs: 0.1, nativeCallMs: 0.1, cachedStatMs: 0.002 };

/** Counts what Android charges for. With `prices` set, it also takes that long. */
export class CostMeter {
  entriesListed = 0;
  nativeCalls = 0;
  prices: Prices | null = null;
  private readonly cached = new Set<string>();

  chargeNativeCall(): void {
    this.nativeCalls += 1;
    if (this.prices) busyWait(this.prices.nativeCallMs);
  }

  chargeListing(folder: string, names: readonly string[]): void {
    this.entriesListed += names.length;
    if (!this.prices) return;
    for (const name of names) this.cached.add(`${folder}/${name}`);
    busyWait(names.length * this.prices.entryMs);
  }

  chargeStat(path: string): void {
    if (!this.prices) return;
    busyWait(this.cached.has(path) ? this.prices.cachedStatMs : this.prices.entryMs);
    this.cached.add(path);
  }
}

function busyWait(ms: number): void {
  const until = performance.now() + ms;
  while (performance.now() < until);
}
