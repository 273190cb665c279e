import type { FileSystem } from './file-system';
import { folderOf } from './paths';

/** Whether the path's own last name is a symbolic link. */
export async function isLink(files: Pick<FileSystem, 'countLinks'>, path: string): Promise<boolean> {
  const links = await files.countLinks(path);
  return links > 0 && links > (await files.countLinks(folderOf(path)));
}
