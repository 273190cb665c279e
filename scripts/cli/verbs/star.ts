import { parseArgs } from 'node:util';

import { setFavorite } from '@/stores/library';

import { indexedPath } from '../state';
import { usageError } from '../verb';

export const usage = 'star PATH --state DIR';

export async function run(args: string[]): Promise<void> {
  const { values, positionals } = parseArgs({
    args,
    options: { state: { type: 'string' } },
    allowPositionals: true,
  });
  if (!values.state || positionals.length !== 1) throw usageError(usage);
  await setFavorite(await indexedPath(values.state, positionals[0]!), true);
}
