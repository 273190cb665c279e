import { getDocumentAsync } from 'expo-document-picker';

import { safeOfferedName } from '@/lib/files/names';
import { mimeTypeOf, type Format } from '@/lib/formats/format';

import { fileSystem } from './file-system';
import { answerOf } from './system-screen';
import { temporaryFolder } from './temporary-files';

/** The system picker. Gives the paths of temporary copies, under the files' own names; none if cancelled. */
export async function pickDocuments(
  formats: readonly Format[],
  { multiple = false } = {},
): Promise<string[]> {
  // The picker's own copying blocks the screen and loses the name.
  const options = { type: formats.map(mimeTypeOf), multiple, copyToCacheDirectory: false, base64: false };
  const picked = await answerOf(getDocumentAsync(options));
  const paths: string[] = [];
  for (const { uri, name } of picked?.assets ?? []) {
    const path = `${await temporaryFolder()}/${safeOfferedName(name)}`;
    await fileSystem.copy(uri, path);
    paths.push(path);
  }
  return paths;
}
