import { cancelled } from './errors';

/** React Native fires a timer on the next frame, so a stretch that fits within one wastes the least. */
const STRETCH_MS = 12;
const ITEMS_PER_CLOCK_READ = 64;

/** Shares the JavaScript thread between long work and the screen, and carries the work's cancellation. */
export class Pacer {
  private stretchStart = Date.now();
  private readonly signal: Pick<AbortSignal, 'aborted'> | undefined;

  constructor(signal?: Pick<AbortSignal, 'aborted'>) {
    this.signal = signal;
  }

  /** For tight loops, where awaiting on every turn costs too much: `if (pacer.due) await pacer.yieldIfDue()`. */
  get due(): boolean {
    return this.signal?.aborted || Date.now() - this.stretchStart >= STRETCH_MS;
  }

  /** Lets the screen draw if the work has run long enough. Throws `cancelled` once the signal has fired. */
  async yieldIfDue(): Promise<void> {
    if (!this.due) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (this.signal?.aborted) throw cancelled();
    this.stretchStart = Date.now();
  }

  /** For work that has just waited on storage: the thread was free meanwhile, so a new stretch begins. */
  resetTimer(): void {
    if (this.signal?.aborted) throw cancelled();
    this.stretchStart = Date.now();
  }

  /** Visits each item, pausing when due. The clock is read once for many items, since that costs too. */
  async each<T>(items: Iterable<T>, visit: (item: T) => void): Promise<void> {
    let visited = 0;
    for (const item of items) {
      visit(item);
      if (++visited % ITEMS_PER_CLOCK_READ === 0 && this.due) await this.yieldIfDue();
    }
  }
}

/** What long work is handed by its caller. */
export interface Work {
  pacer: Pacer;
  /** From 0 to 1. */
  onProgress?: (fraction: number) => void;
}
