import { STALL_MS } from '@/constants/text-index-limits';
import { Pacer } from '@/lib/utils/pacer';
import { cancelled, UserError } from '@/lib/utils/errors';

/** A longer gap between two looks at the clock means that the work was paused, or the phone asleep. */
const LONGEST_COUNTED_GAP_MS = 1000;

export class StalledError extends UserError {
  constructor() {
    super('cancelled', 'Reading it took too long.');
  }
}

/** Paces the reading of one document as `shared` does, and ends it if it stalls or `isCancelled` says so. */
export class Watchdog extends Pacer {
  private stalledMs = 0;
  private lookedAt = Date.now();
  private readonly shared: Pacer;
  private readonly isPaused: () => boolean;
  private readonly isCancelled: () => boolean;

  constructor(shared: Pacer, isPaused: () => boolean, isCancelled: () => boolean) {
    super();
    this.shared = shared;
    this.isPaused = isPaused;
    this.isCancelled = isCancelled;
  }

  sawProgress = () => void (this.stalledMs = 0);

  override get due(): boolean {
    return this.shared.due;
  }

  override resetTimer(): void {
    this.shared.resetTimer();
  }

  override async yieldIfDue(): Promise<void> {
    const now = Date.now();
    if (!this.isPaused()) this.stalledMs += Math.min(now - this.lookedAt, LONGEST_COUNTED_GAP_MS);
    this.lookedAt = now;
    if (this.stalledMs > STALL_MS) throw new StalledError();
    await this.shared.yieldIfDue();
    if (this.isCancelled()) throw cancelled();
  }
}
