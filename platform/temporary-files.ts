import { uniqueToken } from '@/lib/files/names';
import { folderOf, isInside } from '@/lib/files/paths';

import { fileSystem } from './file-system';
import { folders } from './folders';

const THIS_RUN = uniqueToken();
const STARTED_AT = Date.now();
/** Libraries put pictures here, and a failure or a kill can come before the app has taken them over. */
const PICTURE_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

const root = () => `${folders.cache()}/temporary`;

/** A new, empty, private folder. If its user does not remove it, the next launch does. */
export async function temporaryFolder(): Promise<string> {
  const folder = `${root()}/${THIS_RUN}/${uniqueToken()}`;
  await fileSystem.makeFolder(folder);
  return folder;
}

/** Removes each file that lies in a temporary folder, with that folder. Other paths are passed over. */
export async function removeIfTemporary(paths: Iterable<string>): Promise<void> {
  for (const folder of [...paths].map(folderOf)) {
    if (isInside(folder, `${root()}/${THIS_RUN}`)) await fileSystem.removeFolder(folder);
  }
}

export async function removeEarlierTemporaryFiles(): Promise<void> {
  const runs = await fileSystem.listNames(root()).catch(() => null);
  for (const run of runs ?? []) if (run !== THIS_RUN) await fileSystem.removeFolder(`${root()}/${run}`);

  for (const folder of PICTURE_FOLDERS.map((name) => `${folders.cache()}/${name}`)) {
    for (const { name, modifiedAt } of await fileSystem.listEntries(folder).catch(() => [])) {
      if (modifiedAt < STARTED_AT) await fileSystem.removeFile(`${folder}/${name}`);
    }
  }
}
