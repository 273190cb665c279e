import { useEffect, useState } from 'react';

import type { FoundFile } from '@/lib/catalog/document';
import { inPageOrder } from '@/lib/jobs/page-order';
import { fileSystem } from '@/platform/file-system';
import { useScan } from '@/stores/scan';

const PICTURE_NAME = /^[^.].*\.(jpe?g|png)$/i;

async function picturesIn(folder: string): Promise<FoundFile[]> {
  const entries = await fileSystem.listEntries(folder).catch(() => []);
  const pictures = entries
    .filter(({ name, isFolder }) => !isFolder && PICTURE_NAME.test(name))
    .map(({ name, sizeBytes, modifiedAt }) => ({ path: `${folder}/${name}`, sizeBytes, modifiedAt }));
  return inPageOrder(pictures);
}

/** A folder's pictures, which the index does not hold. They are read again after each scan. */
export function usePictures(folder: string | undefined): FoundFile[] | undefined {
  const lastScanAt = useScan((scan) => scan.lastScanAt);
  const [pictures, setPictures] = useState<FoundFile[]>();
  useEffect(() => {
    if (folder) void picturesIn(folder).then(setPictures);
  }, [folder, lastScanAt]);
  return pictures;
}
