import fs from 'node:fs';
import path from 'node:path';

import { refused } from '@/lib/utils/errors';
import { bootDevice } from '@/stand-in/device';
import { openLibrary } from '@/stores/library';
import { useNotices } from '@/stores/notices';
import { loadSettings } from '@/stores/settings';

import { absolutePath } from './verb';

/** On Android 10 the grant is a plain permission, so testing it writes nothing into the scanned folders. */
const API_LEVEL = 29;

/** Starts the app on a phone whose app data is `state`. Without `volumes`, it has those of the last scan. */
export async function startApp(state: string, volumes?: string[]) {
  const appData = absolutePath(state);
  const record = path.join(appData, 'volumes.json');
  const lastVolumes = () =>
    fs.existsSync(record) ? (JSON.parse(fs.readFileSync(record, 'utf8')) as string[]) : [];
  bootDevice({ appData, volumes: volumes ?? lastVolumes(), apiLevel: API_LEVEL });
  if (volumes) fs.writeFileSync(record, JSON.stringify(volumes));

  // What the app would show as an error and carry on from.
  useNotices.subscribe(({ notice }) => {
    if (!notice?.isError) return;
    console.error(notice.message);
    process.exitCode = 1;
  });
  await loadSettings();
  return openLibrary();
}

/** The indexed path that the user means. */
export async function indexedPath(state: string, argument: string): Promise<string> {
  const { index } = await startApp(state);
  const file = absolutePath(argument);
  if (!index.byPath.has(file)) throw refused(`"${file}" is not in the index. Scan its volume first.`);
  return file;
}
