import { parseArgs } from 'node:util';

import { EngineUnavailableError } from '@/lib/pdf/engine/connection';
import { noSpace, refused } from '@/lib/utils/errors';
import { updateTextIndex } from '@/services/text-indexing';
import { hostPdfEngine } from '@/stand-in/headless/pdf-engine-host';
import { registerBackgroundTask, runBackgroundTask } from '@/stores/background';
import { textDatabase, useTextIndex } from '@/stores/text-index';

import { startApp } from '../state';
import { usageError } from '../verb';

export const usage = 'index --state DIR';

const OBSTACLES = {
  'no-space': noSpace,
  'index-full': () => refused('The search index is full.'),
  'no-pdf-engine': () => new EngineUnavailableError(),
};

export async function run(args: string[]): Promise<string> {
  const { values } = parseArgs({ args, options: { state: { type: 'string' } } });
  if (!values.state) throw usageError(usage);
  await startApp(values.state);
  hostPdfEngine();

  const total = { read: 0, skipped: 0 };
  registerBackgroundTask('text', async (context) => {
    const { read, skipped } = await updateTextIndex(context);
    total.read += read;
    total.skipped += skipped;
  });
  await runBackgroundTask('text').finally(textDatabase.close);
  const { obstacle } = useTextIndex.getState();
  if (obstacle) throw OBSTACLES[obstacle]();
  return JSON.stringify(total);
}
