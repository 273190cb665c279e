// Runs the Android adapters and lib/ over the stand-in for the native modules.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { messageOf, rawMessage } from '@/lib/errors';
import { stemOf } from '@/lib/files/paths';

import { usageError, type Verb } from './verb';

const load = createRequire(__filename);
const VERBS = fs.readdirSync(path.join(__dirname, 'verbs')).map(stemOf);

async function main([name = '', ...words]: string[]): Promise<void> {
  if (!VERBS.includes(name)) throw usageError(`${VERBS.join('|')} ...`);
  const verb = load(`./verbs/${name}`) as Verb;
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
