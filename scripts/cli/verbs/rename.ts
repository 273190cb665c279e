import { parseArgs } from 'node:util';

import { renameFile } from '@/stores/library';

import { indexedPath } from '../state';
import { usageError } from '../verb';

export const usage = 'rename PATH NAME --state DIR';

export async function run(args: string[]): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    options: { state: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.state || positionals.length !== 2) throw usageError(usage);
  return renameFile(await indexedPath(values.state, positionals[0]!), positionals[1]!);
}
