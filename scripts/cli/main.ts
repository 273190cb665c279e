// Runs the Android adapters and lib/ over the stand-in for the native modules.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { messageOf, rawMessage } from '@/lib/utils/errors';
import { bootDevice } from '@/stand-in/device';

import { usageError, type Verb } from './verb';

const VERBS = new Map<string, () => Promise<Verb>>([
  ['scan', () => import('./verbs/scan')],
  ['list', () => import('./verbs/list')],
  ['index', () => import('./verbs/index')],
  ['find', () => import('./verbs/find')],
  ['duplicates', () => import('./verbs/duplicates')],
  ['star', () => import('./verbs/star')],
  ['rename', () => import('./verbs/rename')],
  ['read', () => import('./verbs/read')],
  ['job', () => import('./verbs/job')],
  ['replace-text', () => import('./verbs/replace-text')],
]);

/** A phone whose private storage lasts as long as the command. A verb with `--state` boots its own. */
function bootThrowawayDevice(): void {
  const appData = fs.mkdtempSync(path.join(os.tmpdir(), 'viewer-cli-'));
  process.on('exit', () => fs.rmSync(appData, { recursive: true, force: true }));
  bootDevice({ appData, volumes: [] });
}

async function main([name = '', ...words]: string[]): Promise<void> {
  const verb = await VERBS.get(name)?.();
  if (!verb) throw usageError(`${[...VERBS.keys()].join('|')} ...`);
  bootThrowawayDevice();
  const output = await verb.run(words).catch((error: NodeJS.ErrnoException) => {
    throw error.code?.startsWith('ERR_PARSE_ARGS')
      ? usageError(`${verb.usage}\n${rawMessage(error)}`)
      : error;
  });
  if (typeof output === 'string') process.stdout.write(`${output}\n`);
}

// A reader such as `head` may close the pipe early.
process.stdout.on('error', () => process.exit());

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
