import { useEffect, useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import type { IndexedDocument } from '@/lib/catalog/document';
import { library, useLibrary } from '@/stores/library';

import { FileMenu, type FileMenuProps } from './file-menu';

function useIndexedDocument(path: string): IndexedDocument | undefined {
  const catalog = useLibrary((state) => state.catalog);
  const [document, setDocument] = useState<IndexedDocument>();
  useEffect(() => {
    void library().then(({ index }) => setDocument(index.byPath.get(path)));
  }, [path, catalog]);
  return document?.path === path ? document : undefined;
}

type FileMenuButtonProps = { path: string } & Pick<FileMenuProps, 'onRenamed' | 'onDeleted'>;

/** A row's menu, for a header. Nothing is shown for a file that is not in the index. */
export function FileMenuButton({ path, ...events }: FileMenuButtonProps) {
  const document = useIndexedDocument(path);
  // A rename takes the document out of the index before its dialog closes.
  const [menuFor, setMenuFor] = useState<IndexedDocument>();
  return (
    <>
      {document && <IconButton icon="more-vert" label="More actions" onPress={() => setMenuFor(document)} />}
      {menuFor && <FileMenu document={menuFor} {...events} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}
