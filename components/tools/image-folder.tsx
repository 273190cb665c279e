import { useEffect, useState } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { OUTPUT_FOLDER } from '@/constants/library-limits';
import { extensionOf } from '@/lib/files/paths';
import { fileSystem } from '@/platform/file-system';
import { folders } from '@/platform/folders';

import { OutputList } from './output-list';

async function newestImages(): Promise<string[]> {
  const entries = await fileSystem.listEntries(folders.output()).catch(() => []);
  return entries
    .filter(({ name, isFolder }) => !isFolder && ['jpg', 'png'].includes(extensionOf(name)))
    .sort((a, b) => b.modifiedAt - a.modifiedAt)
    .map(({ name }) => `${folders.output()}/${name}`);
}

/** The images in the output folder. The app's other folder view shows the index, which holds none. */
export default function ImageFolder() {
  const [paths, setPaths] = useState<string[] | null>(null);
  useEffect(() => void newestImages().then(setPaths), []);
  return (
    <Screen title={OUTPUT_FOLDER} titleIsName>
      {paths?.length === 0 ? (
        <EmptyState icon="photo-library" title="No images" message="PDF to images saves its files here." />
      ) : (
        <OutputList paths={paths ?? []} />
      )}
    </Screen>
  );
}
