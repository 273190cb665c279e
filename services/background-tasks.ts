import { registerBackgroundTask } from '@/stores/background';

import { registerDuplicatesTask } from './duplicates';

/** Adds the tasks that only the app runs after a scan. Each loads its code when it is first called. */
export function registerBackgroundTasks(): void {
  registerDuplicatesTask();
  registerBackgroundTask('text', async (context) => {
    await (await import('./text-indexing')).updateTextIndex(context);
  });
}
