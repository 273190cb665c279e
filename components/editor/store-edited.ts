import { memorySource, type ByteSource, type FileInfo } from '@/lib/files/file-system';
import { isInside } from '@/lib/files/paths';
import { saveNewFile } from '@/lib/files/save-new';
import { editedStem, overwrite, saveCopy } from '@/lib/pdf/edit/save-edited';
import { cancelled, isKind, refused } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';
import { openSourceForRendering } from '@/platform/pdf-engine';
import { saveAs } from '@/platform/save-as';
import { temporaryFolder } from '@/platform/temporary-files';
import { recordWritten } from '@/stores/library';
import { useSettings } from '@/stores/settings';

export type SaveWay = 'copy' | 'overwrite' | 'save-as';

export interface Original {
  path: string;
  file: FileInfo;
  password: string | undefined;
  pageCount: number;
}

/** Otherwise the app has no access, or holds only a private copy of a file that was picked or handed in. */
export const canSaveInPlace = (path: string) =>
  useSettings.getState().permission === 'granted' &&
  !isInside(path, folders.private()) &&
  !isInside(path, folders.cache());

/** By pdf.js, which shares no code with what wrote the file. */
async function checkOpens(source: ByteSource, { password, pageCount }: Original): Promise<void> {
  const unsound = (cause?: unknown) =>
    refused('The result could not be read back, so nothing was changed.', cause);
  const pdf = await openSourceForRendering(source, password).catch((error: unknown) => {
    throw isKind(error, 'cannot-open') ? unsound(error) : error;
  });
  pdf.close();
  if (pdf.pageCount !== pageCount) throw unsound();
}

/** Gives a path at which the result can be read. */
export async function storeEdited(way: SaveWay, original: Original, bytes: Uint8Array): Promise<string> {
  const { path, file } = original;
  const check = (source: ByteSource) => checkOpens(source, original);
  if (way === 'overwrite') {
    await overwrite(fileSystem, { path, opened: file, bytes, check });
    await recordWritten([path]);
    return path;
  }

  await check(memorySource(bytes));
  if (way === 'copy') {
    const copy = await saveCopy(fileSystem, path, bytes, folders.output());
    await recordWritten([copy]);
    return copy;
  }

  const folder = await temporaryFolder();
  try {
    const offered = await saveNewFile(
      fileSystem,
      { folder, stem: editedStem(file.name), extension: 'pdf' },
      bytes,
    );
    if (!(await saveAs(offered))) throw cancelled();
    return offered;
  } catch (error) {
    await fileSystem.removeFolder(folder);
    throw error;
  }
}
