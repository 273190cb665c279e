import { useCallback, useEffect, useState } from 'react';

import { fileSource } from '@/lib/files/file-system';
import { nameOf } from '@/lib/files/paths';
import { formatToOpen } from '@/lib/formats/detect';
import type { Format } from '@/lib/formats/format';
import { PasswordError } from '@/lib/pdf/password-error';
import { isKind, missingFile } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { holdFile, releaseFile } from '@/services/recent';
import { forgetIfGone, library, recordOpenFailure, useLibrary } from '@/stores/library';

interface OpenedFile {
  format: Format;
  sizeBytes: number;
  modifiedAt: number;
}

async function inspect(path: string): Promise<OpenedFile> {
  await holdFile(path);
  const found = await fileSystem.stat(path);
  if (!found || found.isFolder) throw missingFile();
  const format = await formatToOpen(fileSource(fileSystem, path, found.sizeBytes), nameOf(path));
  // A viewer starts from the stored reading position.
  await library();
  return { format, sizeBytes: found.sizeBytes, modifiedAt: found.modifiedAt };
}

/** Finds out what a file really is, and records a failure to open it. It looks again if the file is replaced meanwhile. */
export function useOpenedFile(path: string) {
  const [state, setState] = useState<{ file?: OpenedFile; failure?: unknown }>({});
  const indexedAt = useLibrary((library) => library.userData.get(path)?.modifiedAt);
  // A file that leaves the index is being renamed or deleted, and the screen is about to follow.
  const [version, setVersion] = useState(indexedAt);
  if (indexedAt !== undefined && indexedAt !== version) setVersion(indexedAt);

  useEffect(() => {
    let isCurrent = true;
    inspect(path).then(
      (file) => isCurrent && setState((now) => (now.file?.modifiedAt === file.modifiedAt ? now : { file })),
      (failure: unknown) => isCurrent && setState({ failure }),
    );
    return () => void (isCurrent = false);
  }, [path, version]);

  useEffect(() => () => releaseFile(path), [path]);

  useEffect(() => {
    const { failure } = state;
    if (isKind(failure, 'missing')) void forgetIfGone(path).then(() => recordOpenFailure(path, failure));
    // A mistyped password is no fault of the file's.
    else if (failure && !((failure as Error).cause instanceof PasswordError))
      void recordOpenFailure(path, failure);
  }, [path, state]);

  const fail = useCallback((failure: unknown) => setState((now) => ({ file: now.file, failure })), []);
  return { ...state, fail };
}
