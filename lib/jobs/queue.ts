import { uniqueToken } from '@/lib/files/names';
import { MissingCharactersError } from '@/lib/pdf/text/missing-characters';
import { cancelled, isKind, messageOf } from '@/lib/utils/errors';
import { createMutex } from '@/lib/utils/mutex';
import { Pacer } from '@/lib/utils/pacer';

import type { Job, JobRequest, JobWork } from './job';

/** The screen is told of progress in steps no finer than this. */
const PROGRESS_STEP = 0.01;

/** Runs jobs one at a time, in the order in which they came. */
export class JobQueue {
  /** Runs other work between jobs. */
  readonly inTurn = createMutex();
  private readonly cancellers = new Map<string, () => void>();

  constructor(private readonly onChange: (job: Job) => void = () => undefined) {}

  /** `run` gives the paths that it wrote. `finished` never rejects: a failure is in the job. */
  add(
    request: JobRequest,
    run: (work: JobWork) => Promise<string[]>,
  ): { id: string; finished: Promise<Job> } {
    const id = uniqueToken();
    const { kind, options } = request;
    const inputs = request.inputs.map(({ path }) => path);
    let job: Job = {
      id,
      kind,
      inputs,
      options,
      status: 'queued',
      progress: 0,
      outputs: [],
      notes: [],
      error: null,
    };
    const update = (change: Partial<Job>) => this.onChange((job = { ...job, ...change }));
    const onProgress = (progress: number) => {
      if (progress >= job.progress + PROGRESS_STEP) update({ progress: Math.min(1, progress) });
    };

    const signal = { aborted: false };
    this.cancellers.set(id, () => {
      signal.aborted = true;
      if (job.status === 'queued') update({ status: 'cancelled' });
    });
    update({});

    const finished = this.inTurn(async () => {
      try {
        if (signal.aborted) throw cancelled();
        update({ status: 'running' });
        const notes: string[] = [];
        const outputs = await run({
          pacer: new Pacer(signal),
          onProgress,
          onNote: (note) => notes.push(note),
        });
        update({ status: 'done', progress: 1, outputs, notes });
      } catch (error) {
        const wasCancelled = signal.aborted || isKind(error, 'cancelled');
        if (wasCancelled) update({ status: 'cancelled' });
        else if (error instanceof MissingCharactersError)
          update({ status: 'failed', error: error.message, canConvertAnyway: true });
        else update({ status: 'failed', error: messageOf(error) });
      }
      this.cancellers.delete(id);
      return job;
    });
    return { id, finished };
  }

  cancel(id: string): void {
    this.cancellers.get(id)?.();
  }
}
