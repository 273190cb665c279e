import { create } from 'zustand';

import type { IndexChange } from '@/lib/catalog/change-feed';
import { isActive, type Job, type JobRequest } from '@/lib/jobs/job';
import { removeUnfinishedOutputs } from '@/lib/jobs/outputs';
import { JobQueue } from '@/lib/jobs/queue';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';
import { saveAs } from '@/platform/save-as';
import { removeIfTemporary, temporaryFolder } from '@/platform/temporary-files';

import { pauseBackgroundWork } from './background';
import { library, recordWritten } from './library';
import { showError } from './notices';
import { refreshAccess } from './settings';

export interface TrackedJob extends Job {
  /** Given in Limited mode: the outputs that are only temporary, until they go through "save as". */
  unsaved?: string[];
}

/** The jobs since launch, by id, oldest first. */
export const useJobs = create<Record<string, TrackedJob>>(() => ({}));

const track = (id: string, change: Partial<TrackedJob>) =>
  useJobs.setState((jobs) => ({ [id]: { ...jobs[id], ...change } as TrackedJob }));

const queue = new JobQueue((job) => track(job.id, job));

/** Keeps the outputs of finished jobs true after renames and moves. `newPaths` is by old path. */
export function followOutputs(newPaths: ReadonlyMap<string, string>): void {
  const follow = (paths: string[]) => paths.map((path) => newPaths.get(path) ?? path);
  for (const { id, outputs, unsaved } of Object.values(useJobs.getState())) {
    if (outputs.some((path) => newPaths.has(path)))
      track(id, { outputs: follow(outputs), unsaved: unsaved && follow(unsaved) });
  }
}

const followIndex = ({ moved }: IndexChange) =>
  followOutputs(new Map(moved.map(({ from, to }) => [from.path, to.path])));

export function startJob(request: JobRequest): { id: string; finished: Promise<Job> } {
  const started = queue.add(request, async (work) => {
    const [{ runJob }, { jobTools }] = await Promise.all([
      import('@/lib/jobs/run'),
      import('@/platform/job-tools'),
    ]);
    const hasAccess = await refreshAccess();
    const outputs = await runJob(
      request,
      hasAccess ? folders.output() : await temporaryFolder(),
      jobTools,
      work,
    );

    if (hasAccess) {
      await recordWritten(outputs).catch(showError);
      (await library()).index.subscribe(followIndex);
    } else track(started.id, { unsaved: outputs });
    return outputs;
  });
  void started.finished.finally(pauseBackgroundWork());
  return started;
}

export const cancelJob = (id: string) => queue.cancel(id);

/** For a job that has ended: the hub no longer lists it. */
export const forgetJob = (id: string) => useJobs.setState(({ [id]: _, ...others }) => others, true);

export function saveOutput(id: string, path: string): void {
  saveAs(path).then((isSaved) => {
    if (isSaved) track(id, { unsaved: useJobs.getState()[id]?.unsaved?.filter((other) => other !== path) });
  }, showError);
}

/**
 * For a tool that was left: its picked copies and photos go, once the jobs that may need them have ended.
 * Those of a job that then does not succeed stay, for another try.
 */
export function discardInputs(paths: Iterable<string>): void {
  const underWay = Object.values(useJobs.getState()).filter(isActive);
  const discard = () => {
    const kept = underWay.flatMap(({ id, inputs }) =>
      useJobs.getState()[id]?.status === 'done' ? [] : inputs,
    );
    return removeIfTemporary([...paths].filter((path) => !kept.includes(path)));
  };
  queue.inTurn(discard).catch(() => undefined);
}

/** For launch. If it fails, the next job does it. */
export const tidyAfterKilledJob = () =>
  queue.inTurn(() => removeUnfinishedOutputs(fileSystem, folders.output())).catch(() => undefined);
