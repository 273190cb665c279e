import { parseArgs } from 'node:util';

import { parseOptions, type JobKind } from '@/lib/jobs/job';
import { JobQueue } from '@/lib/jobs/queue';
import { runJob } from '@/lib/jobs/run';
import { refused } from '@/lib/utils/errors';
import { jobTools } from '@/platform/job-tools';

import { absolutePath, usageError } from '../verb';

/** The others need a phone's pictures or its WebView. */
const KINDS: JobKind[] = ['create', 'merge', 'split', 'word2pdf'];
const TEXT = { type: 'string' } as const;

export const usage = `job ${KINDS.join('|')} FILE... --out DIR [--options JSON] [--password P]`;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw refused('The options must be JSON, like {"ranges":"2-4"}.');
  }
}

export async function run(words: string[]): Promise<string> {
  const { positionals, values } = parseArgs({
    args: words,
    allowPositionals: true,
    options: { out: TEXT, options: TEXT, password: TEXT },
  });
  const [name, ...files] = positionals;
  const { out, password } = values;
  const kind = KINDS.find((each) => each === name);
  if (!kind || !out) throw usageError(usage);

  const inputs = files.map((file) => ({ path: absolutePath(file), password }));
  const request = { kind, inputs, options: parseOptions(kind, parseJson(values.options ?? '{}')) };
  const queue = new JobQueue();
  const { id, finished } = queue.add(request, (work) => runJob(request, absolutePath(out), jobTools, work));
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => queue.cancel(id));

  const job = await finished;
  if (job.status !== 'done') throw refused(job.error ?? 'Cancelled');
  return JSON.stringify(job, null, 2);
}
