import type { IndexChange } from '@/lib/catalog/change-feed';
import type { Library } from '@/lib/catalog/file-actions';
import { reportUnexpectedError } from '@/lib/utils/errors';
import { Pacer, type Work } from '@/lib/utils/pacer';

/** In order of priority. A task waits, even midway, while an earlier one has work. */
const TASK_NAMES = ['content-check', 'user-data-hashes', 'duplicates', 'text'] as const;
export type TaskName = (typeof TASK_NAMES)[number];

/** Longer than the gap between two keystrokes or two scroll events. */
const DEFER_MS = 600;

export interface TaskContext extends Library, Work {
  /** The index's batches since the task was last called. */
  changes: readonly IndexChange[];
  /** The task will be called again, so it may return early to work from the newer state. */
  isOutdated(): boolean;
  /** The next `pacer.yieldIfDue()` will wait, perhaps for long. */
  mustGiveWay(): boolean;
}

/**
 * Does all that is left to do, and stores its own progress, so that it can resume after a kill.
 * `pacer.yieldIfDue()` waits while the task has to give way, and throws `cancelled` when the queue stops.
 */
export type BackgroundTask = (context: TaskContext) => Promise<void>;

interface Slot {
  task?: BackgroundTask;
  changes: IndexChange[];
  isRequested: boolean;
  /** Callers who wait for the task, which therefore does not give way. */
  urgentCallers: number;
  running?: Promise<void>;
}

/** A pacer that also waits for its turn. */
class QueuePacer extends Pacer {
  private readonly mayRun: () => boolean;
  private readonly waitForTurn: () => Promise<void>;

  constructor(signal: AbortSignal, mayRun: () => boolean, waitForTurn: () => Promise<void>) {
    super(signal);
    this.mayRun = mayRun;
    this.waitForTurn = waitForTurn;
  }

  override get due(): boolean {
    return super.due || !this.mayRun();
  }

  override yieldIfDue(): Promise<void> {
    return super.yieldIfDue().then(async () => {
      if (this.mayRun()) return;
      await this.waitForTurn();
      this.resetTimer();
    });
  }
}

/** Runs the work that follows from changes to the index, whenever the user is not waiting for something else. */
export class BackgroundQueue {
  private readonly slots = TASK_NAMES.map((): Slot => ({
    changes: [],
    isRequested: false,
    urgentCallers: 0,
  }));
  private session: { library: Library; controller: AbortController; unsubscribe: () => void } | null = null;
  private pauses = 0;
  private deferredUntil: number | null = null;
  private waiters: (() => void)[] = [];

  register(name: TaskName, task: BackgroundTask): void {
    this.slotOf(name).task = task;
  }

  /** Follows this library's changes. No task runs until the first change or request. */
  attach(library: Library): void {
    void this.stop();
    const unsubscribe = library.index.subscribe((change) => {
      for (const slot of this.slots) if (slot.task) slot.changes.push(change);
      this.request();
    });
    this.session = { library, controller: new AbortController(), unsubscribe };
  }

  /** Cancels all work, and resolves when the tasks have returned. */
  async stop(): Promise<void> {
    this.session?.unsubscribe();
    this.session?.controller.abort();
    this.session = null;
    for (const slot of this.slots) Object.assign(slot, { changes: [], isRequested: false });
    this.wake();
    await Promise.allSettled(this.slots.map(({ running }) => running));
  }

  /** Asks for another call of one task, or of all. */
  request(name?: TaskName): void {
    for (const slot of name ? [this.slotOf(name)] : this.slots)
      slot.isRequested = slot.task !== undefined && this.session !== null;
    this.wake();
  }

  /** Runs one task to its end without giving way. Rejects with the task's error. */
  async runNow(name: TaskName): Promise<void> {
    const slot = this.slotOf(name);
    slot.urgentCallers += 1;
    try {
      this.request(name);
      while (slot.running) await slot.running;
    } finally {
      slot.urgentCallers -= 1;
    }
  }

  /** Gives the function that ends this pause. */
  pause(): () => void {
    let isReleased = false;
    this.pauses += 1;
    this.wake();
    return () => {
      if (isReleased) return;
      isReleased = true;
      this.pauses -= 1;
      this.wake();
    };
  }

  /** Pauses for a moment from now. It sets no timer for each call, since scrolling calls it on every frame. */
  defer(): void {
    const isDeferred = this.deferredUntil !== null;
    this.deferredUntil = Date.now() + DEFER_MS;
    if (isDeferred) return;
    const resumeAt = (time: number) =>
      setTimeout(
        () => {
          if (this.deferredUntil !== time) return resumeAt(this.deferredUntil!);
          this.deferredUntil = null;
          this.wake();
        },
        Math.min(DEFER_MS, Math.max(0, time - Date.now())),
      );
    resumeAt(this.deferredUntil);
  }

  /** Resolves when the tasks up to `last` have no work left, or the queue is paused. */
  settled(last: TaskName = 'text'): Promise<void> {
    const slots = this.slots.slice(0, TASK_NAMES.indexOf(last) + 1);
    return this.until(() => this.pauses > 0 || !slots.some(hasWork));
  }

  private slotOf = (name: TaskName) => this.slots[TASK_NAMES.indexOf(name)]!;

  private mayRun(slot: Slot): boolean {
    if (slot.urgentCallers > 0) return true;
    return this.pauses === 0 && this.deferredUntil === null && this.slots.find(hasWork) === slot;
  }

  private async until(condition: () => boolean): Promise<void> {
    while (!condition()) await new Promise<void>((resolve) => this.waiters.push(resolve));
  }

  /** Call after every change of state. */
  private wake(): void {
    for (const slot of this.slots)
      if (slot.isRequested && !slot.running && this.mayRun(slot)) this.start(slot);
    for (const resolve of this.waiters.splice(0)) resolve();
  }

  private start(slot: Slot): void {
    const { library, controller } = this.session!;
    const mayRun = () => controller.signal.aborted || slot.running !== running || this.mayRun(slot);
    const context: TaskContext = {
      ...library,
      pacer: new QueuePacer(controller.signal, mayRun, () => this.until(mayRun)),
      changes: slot.changes.splice(0),
      isOutdated: () => slot.isRequested,
      mustGiveWay: () => !mayRun(),
    };
    const running: Promise<void> = Promise.resolve(context)
      .then(slot.task)
      .finally(() => {
        slot.running = undefined;
        this.wake();
      });
    running.catch(reportUnexpectedError);
    Object.assign(slot, { isRequested: false, running });
  }
}

const hasWork = (slot: Slot) => slot.isRequested || slot.running !== undefined;
