import { parseArgs } from 'node:util';

import { SNIPPETS_PER_PAGE } from '@/constants/text-index-limits';
import { placeLabel } from '@/lib/text-index/place-label';
import { describeMatches, findInside } from '@/services/text-search';
import { textDatabase } from '@/stores/text-index';

import { startApp } from '../state';
import { usageError } from '../verb';

export const usage = 'find TEXT --state DIR';

export async function run(args: string[]): Promise<string> {
  // Not strict, and by token, since typed text may start with a dash.
  const { values, tokens } = parseArgs({
    args,
    options: { state: { type: 'string' } },
    strict: false,
    tokens: true,
  });
  const queryIndexes = new Set(
    tokens
      .filter((token) => token.kind === 'positional' || (token.kind === 'option' && token.name !== 'state'))
      .map(({ index }) => index),
  );
  if (typeof values.state !== 'string' || queryIndexes.size === 0) throw usageError(usage);
  const query = [...queryIndexes].map((at) => args[at]).join(' ');
  await startApp(values.state);

  const hits = await findInside(query);
  const found = [];
  for (let start = 0; start < hits.length; start += SNIPPETS_PER_PAGE) {
    for (const { document, place, snippet } of await describeMatches(
      query,
      hits.slice(start, start + SNIPPETS_PER_PAGE),
    ))
      found.push({ path: document.path, place: placeLabel(place), snippet: snippet.text });
  }
  await textDatabase.close();
  return JSON.stringify(found);
}
