// The folders that files can be moved to.
import { nameKey, nameProblem } from '@/lib/files/names';
import { refused } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';

const listVolumes = async () => (await folders.volumes()) ?? [folders.primaryVolume()];

/** Android deletes what is in an app's folder there when that app is uninstalled. */
const APPS_FOLDER = 'android';

const isVolume = async (folder: string) => (await listVolumes()).includes(folder);

/** Paths, by name. Hidden folders and a volume's Android folder are left out. */
export async function listSubfolders(folder: string): Promise<string[]> {
  const reserved = (await isVolume(folder)) ? APPS_FOLDER : null;
  return (await fileSystem.listEntries(folder))
    .filter(({ name, isFolder }) => isFolder && !name.startsWith('.'))
    .map(({ name }) => ({ name, key: nameKey(name) }))
    .filter(({ key }) => key !== reserved)
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ name }) => `${folder}/${name}`);
}

/** Gives the folder's path. One that is already there is used, in the letter case that it has. */
export async function createFolder(parent: string, input: string): Promise<string> {
  // A card drops the dots that end a name.
  const name = input.trim().replace(/(?<=[^.\s])[.\s]+$/, '');
  const problem = nameProblem(name, '');
  if (problem) throw refused(problem);
  const existing = (await fileSystem.listNames(parent))?.find((each) => nameKey(each) === nameKey(name));
  const path = `${parent}/${existing ?? name}`;
  if (existing && !(await fileSystem.stat(path))?.isFolder)
    throw refused(`A file here is named "${existing}". Choose another name.`);
  await fileSystem.makeFolder(path);
  return path;
}
