import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { inBatches } from '@/lib/utils/batches';
import { fileSystem } from '@/platform/file-system';

/** By path, null for a file that is gone. Read again on each return, since a viewer can edit or delete a file. */
export function useFileSizes(paths: string[]): ReadonlyMap<string, number | null> {
  const [sizes, setSizes] = useState(new Map<string, number | null>());
  useFocusEffect(
    useCallback(() => {
      let isCurrent = true;
      const found = new Map<string, number | null>();
      void inBatches(paths, async (path) => {
        if (isCurrent) found.set(path, (await fileSystem.stat(path))?.sizeBytes ?? null);
      }).then(() => isCurrent && setSizes(found));
      return () => void (isCurrent = false);
    }, [paths]),
  );
  return sizes;
}
