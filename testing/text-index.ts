// Drives the text index on the stand-in phone.
import fs from 'node:fs';

import { placeLabel } from '@/lib/text-index/place-label';
import { describeMatches, findInside } from '@/services/text-search';
import { device } from '@/stand-in/device';
import { registerBackgroundTask, runBackgroundTask } from '@/stores/background';
import { textDatabase, useTextIndex } from '@/stores/text-index';

/** The feed's batches between two calls of `indexText`. */
const heldChanges = [];

/** What the end of the app's process does. */
export async function forgetTextIndex() {
  heldChanges.length = 0;
  await textDatabase.close();
  useTextIndex.setState(useTextIndex.getInitialState());
}

/** Runs the indexing to its end, and gives its counts. It does not run again until the next call. */
export async function indexText() {
  const { updateTextIndex } = require('@/services/text-indexing');
  const total = { read: 0, skipped: 0 };
  let isWanted = true;
  registerBackgroundTask('text', async (context) => {
    if (!isWanted) return void heldChanges.push(...context.changes);
    const changes = [...heldChanges.splice(0), ...context.changes];
    const { read, skipped } = await updateTextIndex({ ...context, changes });
    total.read += read;
    total.skipped += skipped;
  });
  await runBackgroundTask('text').finally(() => (isWanted = false));
  return total;
}

/** The bytes of the database and its log. */
export function indexBytes() {
  const folder = `${device().filesDir}/databases`;
  const names = fs.existsSync(folder) ? fs.readdirSync(folder) : [];
  const files = names.filter((name) => /^text-index\.db(-wal|-journal)?$/.test(name));
  return Buffer.concat(files.map((name) => fs.readFileSync(`${folder}/${name}`)));
}

export const matchesOf = async (query) => describeMatches(query, await findInside(query));

export const namesFound = async (query) => (await findInside(query)).map(({ document }) => document.name);

/** Each match as its name, its place and its snippet with the marked words in brackets. */
export const found = async (query) =>
  (await matchesOf(query)).map(({ document, place, snippet: { text, spans } }) => [
    document.name,
    placeLabel(place),
    spans.reduceRight(
      (line, { start, end }) => `${line.slice(0, start)}[${line.slice(start, end)}]${line.slice(end)}`,
      text,
    ),
  ]);
