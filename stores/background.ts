import { checkContent } from '@/lib/background/check-content';
import { hashUserFiles } from '@/lib/background/hash-user-files';
import { BackgroundQueue, type BackgroundTask, type TaskName } from '@/lib/background/queue';
import type { Library } from '@/lib/catalog/file-actions';

const queue = new BackgroundQueue();
queue.register('content-check', checkContent);
queue.register('user-data-hashes', hashUserFiles);

export const registerBackgroundTask = (name: TaskName, task: BackgroundTask) => queue.register(name, task);

export const attachBackgroundWork = (library: Library) => queue.attach(library);

/** Cancels all tasks until the library is opened again. */
export const stopBackgroundWork = () => queue.stop();

/** Asks for another call of one task, or of all. */
export const requestBackgroundTask = (name?: TaskName) => queue.request(name);

/** Runs one task to its end, even during a pause. The library must be open. */
export const runBackgroundTask = (name: TaskName) => queue.runNow(name);

/** Gives the function that ends this pause. */
export const pauseBackgroundWork = () => queue.pause();

/** For each keystroke and scroll event. */
export const deferBackgroundWork = () => queue.defer();

/** Resolves when the tasks up to `last`, or all tasks, have no work left, or the queue is paused. */
export const backgroundWorkSettled = (last?: TaskName) => queue.settled(last);
