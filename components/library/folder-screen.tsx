import { useEffect, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import type { FoundFile } from '@/lib/catalog/document';
import { nameMatches } from '@/lib/catalog/search';
import { nameOf } from '@/lib/files/paths';
import { CATEGORY_NAMES, type Category } from '@/lib/formats/format';
import { fileSystem } from '@/platform/file-system';

import { FileList } from './file-list';
import { ScanStrip } from './scan-strip';
import { SearchBar } from './search-bar';

const PICTURE_NAME = /^[^.].*\.(jpe?g|png)$/i;

/** Exported pages are pictures, which the index does not hold. Newest first. */
function usePictures(folder: string | undefined): FoundFile[] | undefined {
  const [pictures, setPictures] = useState<FoundFile[]>();
  useEffect(() => {
    if (!folder) return;
    void fileSystem
      .listEntries(folder)
      .catch(() => [])
      .then((entries) => {
        const found = entries.filter(({ name, isFolder }) => !isFolder && PICTURE_NAME.test(name));
        found.sort((a, b) => b.modifiedAt - a.modifiedAt);
        setPictures(found.map((entry) => ({ ...entry, path: `${folder}/${entry.name}` })));
      });
  }, [folder]);
  return pictures;
}

/** The files of one type, or of one folder on storage. */
export function FolderScreen({ category, folder }: { category?: Category; folder?: string }) {
  const [typed, setTyped] = useState('');
  const pictures = usePictures(folder)?.filter(({ path }) => nameMatches(nameOf(path), typed));
  return (
    <Screen title={category ? CATEGORY_NAMES[category] : nameOf(folder ?? '')} titleIsName={!category}>
      <SearchBar typed={typed} onType={setTyped} />
      <FileList filter={{ category, folder }} typed={typed} pictures={pictures} />
      <ScanStrip />
    </Screen>
  );
}
