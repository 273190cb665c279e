import { useEffect, useState } from 'react';

import { fileSystem } from '@/platform/file-system';
import { canReadInPlace } from '@/platform/pdf-reader/reader';
import { temporaryFolder } from '@/platform/temporary-files';

/** The path itself or, once it is made, that of a private copy which the PDF reader can open. */
export function useReadablePath(path: string, onFailure: (error: unknown) => void): string | undefined {
  const [copy, setCopy] = useState<string>();
  const [fail] = useState(() => onFailure);

  useEffect(() => {
    if (canReadInPlace(path)) return;
    const copying = temporaryFolder().then(async (folder) => {
      await fileSystem.copy(path, `${folder}/document.pdf`);
      setCopy(`${folder}/document.pdf`);
      return folder;
    });
    copying.catch(fail);
    return () => void copying.then(fileSystem.removeFolder).catch(() => undefined);
  }, [path, fail]);

  return canReadInPlace(path) ? path : copy;
}
