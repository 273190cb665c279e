import path from 'node:path';

import { refused } from '@/lib/utils/errors';

/** What each file in verbs/ exports. `run` gets the words after the verb and returns what to print. */
export interface Verb {
  usage: string;
  run(words: string[]): Promise<string | void>;
}

export const usageError = (usage: string) => refused(`Usage: npm run -s cli -- ${usage}`);

/** npm runs scripts in the project's root, and a relative path means the folder where it was typed. */
export const absolutePath = (argument: string) => path.resolve(process.env.INIT_CWD ?? '.', argument);
