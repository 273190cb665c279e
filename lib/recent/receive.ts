import { isDocumentName, type IndexedDocument } from '@/lib/catalog/document';
import { indexFiles, indexMoves, type Library } from '@/lib/catalog/file-actions';
import { covers } from '@/lib/catalog/scope';
import { fileSource } from '@/lib/files/file-system';
import { nameKey, safeName, safeOfferedName, uniqueToken } from '@/lib/files/names';
import { folderOf, isInside, nameOf } from '@/lib/files/paths';
import { detectContent } from '@/lib/formats/detect';
import { isFormat } from '@/lib/formats/format';
import { refused, isKind } from '@/lib/utils/errors';

import { findIdentical } from './identical';
import { sharedPathOf, decodeUriLeniently, type OfferedFile, type SharedStorage } from './offered-file';
import { readOriginalNote, writeOriginalNote, type DescribeOriginal } from './originals';

export interface Receiver extends Library {
  storage: SharedStorage;
  recentFolder: string;
  temporaryFolder: () => Promise<string>;
  describe: DescribeOriginal;
  hasAccess: boolean;
  /** The user chose the file in the picker. Otherwise another app sent it. */
  isPicked: boolean;
}

/** Without a name from the sender, the URI's last part serves if it reads like a file's name. */
function givenName({ uri, name }: OfferedFile): string {
  const lastPart = nameOf(decodeUriLeniently(uri.replace(/[?#].*/, '')));
  return safeOfferedName(name ?? (isDocumentName(lastPart) ? lastPart : ''));
}

/** A listed file with the same bytes, and the same name if the sender gave one. */
async function findListedCopy(
  { index, files }: Receiver,
  { uri }: OfferedFile,
  copy: string,
  sizeBytes: number,
) {
  const name = nameKey(nameOf(copy));
  const isNamed = isDocumentName(name);
  const inUri = ({ path }: IndexedDocument) =>
    Number(decodeUriLeniently(uri).endsWith(`${nameOf(folderOf(path))}/${nameOf(path)}`));
  const candidates = index.catalog.orders.size
    .filter((document) => document.sizeBytes === sizeBytes && (!isNamed || nameKey(document.name) === name))
    .sort((a, b) => inUri(b) - inUri(a));
  return (await findIdentical(files, copy, candidates))?.path;
}

async function earlierCopyOf({ index, files, recentFolder }: Receiver, uri: string) {
  const copies = index.catalog.orders.name.filter(({ path }) => isInside(path, recentFolder));
  for (const { path } of copies) if ((await readOriginalNote(files, path))?.uri === uri) return path;
  return undefined;
}

/** Moves the temporary `copy` into Recent. A file that is not a document stays, and the viewer refuses it. */
async function keepInRecent(
  receiver: Receiver,
  offered: OfferedFile,
  copy: string,
  sizeBytes: number,
): Promise<string> {
  const { files, recentFolder } = receiver;
  let name = nameOf(copy);
  if (!isDocumentName(name)) {
    const content = await detectContent(fileSource(files, copy, sizeBytes), '');
    if (!isFormat(content)) return copy;
    name = safeName(name, `.${content}`);
  }
  const earlier = offered.isLasting ? await earlierCopyOf(receiver, offered.uri) : undefined;
  const folder = earlier ? folderOf(earlier) : `${recentFolder}/${uniqueToken()}`;
  const path = `${folder}/${name}`;
  await files.makeFolder(folder);
  if (earlier && earlier !== path) {
    await files.move(earlier, path);
    await indexMoves(receiver, [{ from: earlier, to: path }]);
  }
  await files.replace(copy, path);
  if (offered.modifiedAt) await files.setModifiedTime(path, offered.modifiedAt);
  await indexFiles(receiver, [path]);
  return path;
}

/** Gives the path at which to open an offered file: its own if it is listed, or else that of a copy in Recent. */
export async function receive(receiver: Receiver, offered: OfferedFile): Promise<string> {
  const { index, files } = receiver;
  const sharedPath = sharedPathOf(offered.uri, receiver.storage);
  if (sharedPath && covers(index.scope, sharedPath)) {
    await indexFiles(receiver, [sharedPath]);
    if (index.byPath.has(sharedPath)) return sharedPath;
  }

  // The sender's grant ends with this screen, so the file is copied at once.
  const folder = await receiver.temporaryFolder();
  const copy = `${folder}/${givenName(offered)}`;
  await files.copy(/^file:/i.test(offered.uri) ? sharedPath! : offered.uri, copy).catch((error: unknown) => {
    throw isKind(error, 'no-space')
      ? error
      : refused("This file can't be opened. The app that holds it did not hand it over.", error);
  });
  const sizeBytes = (await files.stat(copy))?.sizeBytes ?? 0;
  const modifiedAt = offered.modifiedAt ?? (await receiver.describe(offered.uri))?.modifiedAt ?? 0;
  const path =
    (await findListedCopy(receiver, offered, copy, sizeBytes)) ??
    (await keepInRecent(receiver, { ...offered, modifiedAt }, copy, sizeBytes));

  if (path !== copy) await files.removeFolder(folder);
  if (
    isInside(path, receiver.recentFolder) &&
    (offered.isLasting || !(await readOriginalNote(files, path)))
  ) {
    const pickedAt = receiver.isPicked ? Date.now() : null;
    await writeOriginalNote(files, path, {
      uri: offered.isLasting ? offered.uri : undefined,
      sizeBytes,
      modifiedAt,
      withoutAccess: receiver.hasAccess ? undefined : { sharedPath, pickedAt },
    });
  }
  return path;
}
