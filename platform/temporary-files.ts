import { uniqueToken } from '@/lib/files/names';

import { fileSystem } from './file-system';
import { folders } from './folders';

const THIS_RUN = uniqueToken();

const root = () => `${folders.cache()}/temporary`;

/** A new, empty, private folder. If its user does not remove it, the next launch does. */
export async function temporaryFolder(): Promise<string> {
  const folder = `${root()}/${THIS_RUN}/${uniqueToken()}`;
  await fileSystem.makeFolder(folder);
  return folder;
}

export async function removeEarlierTemporaryFiles(): Promise<void> {
  const runs = await fileSystem.listNames(root()).catch(() => null);
  for (const run of runs ?? []) if (run !== THIS_RUN) await fileSystem.removeFolder(`${root()}/${run}`);
}
