import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { refused } from '@/lib/errors';
import { bootDevice } from '@/stand-in/device';

/** What each file in verbs/ exports. `run` gets the words after the verb and returns what to print. */
export interface Verb {
  usage: string;
  run(words: string[]): Promise<string | void>;
}

export const usageError = (usage: string) => refused(`Usage: npm run -s cli -- ${usage}`);

/** npm runs scripts in the project's root, and a relative path means the folder where it was typed. */
export const absolutePath = (typed: string) => path.resolve(process.env.INIT_CWD ?? '.', typed);

/** Boots a phone whose private storage lasts as long as the command, for verbs that keep no state. */
export function bootThrowawayDevice(volumes: string[] = []): void {
  const appData = fs.mkdtempSync(path.join(os.tmpdir(), 'viewer-cli-'));
  process.on('exit', () => fs.rmSync(appData, { recursive: true, force: true }));
  bootDevice({ appData, volumes });
}
