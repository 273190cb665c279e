import { useEffect, useState } from 'react';

import { fileSource } from '@/lib/files/file-system';
import { nameOf } from '@/lib/files/paths';
import { formatToOpen } from '@/lib/formats/detect';
import type { Format } from '@/lib/formats/format';
import { isKind, missingFile } from '@/lib/utils/errors';
import { fileSystem } from '@/platform/file-system';
import { holdFile, releaseFile } from '@/services/recent';
import { forgetIfGone, recordOpened, useLibrary } from '@/stores/library';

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
  void recordOpened(path);
  return { format, sizeBytes: found.sizeBytes, modifiedAt: found.modifiedAt };
}

/** Finds out what a file really is and records the access. It looks again if the file is replaced meanwhile. */
export function useOpenedFile(path: string) {
  const [state, setState] = useState<{ file?: OpenedFile; failure?: unknown }>({});
  const indexedAt = useLibrary((library) => library.userData.get(path)?.modifiedAt);

  useEffect(() => {
    let isCurrent = true;
    inspect(path).then(
      (file) => isCurrent && setState((now) => (now.file?.modifiedAt === file.modifiedAt ? now : { file })),
      (failure: unknown) => isCurrent && setState({ failure }),
    );
    return () => void (isCurrent = false);
  }, [path, indexedAt]);

  useEffect(() => () => releaseFile(path), [path]);

  useEffect(() => {
    if (isKind(state.failure, 'missing')) void forgetIfGone(path);
  }, [path, state.failure]);

  return { ...state, fail: (failure: unknown) => setState((now) => ({ file: now.file, failure })) };
}
