import { useState } from 'react';

import { useDocuments, type DocumentFilter } from '@/hooks/use-documents';
import type { IndexedDocument } from '@/lib/catalog/document';

import { EmptyList } from './empty-list';
import { FileMenu } from './file-menu';
import { FileRow } from './file-row';
import { Rows } from './rows';
import { usePullToRefresh } from './use-pull-to-refresh';

export function FileList({ filter, typed }: { filter: DocumentFilter; typed: string }) {
  const { documents, showMore } = useDocuments(filter, typed);
  const [menuFor, setMenuFor] = useState<IndexedDocument | null>(null);
  const refreshControl = usePullToRefresh();

  return (
    <>
      {documents.length === 0 ? (
        <EmptyList filter={filter} typed={typed} refreshControl={refreshControl} />
      ) : (
        <Rows
          data={documents}
          onEndReached={showMore}
          typed={typed}
          refreshControl={refreshControl}
          renderItem={({ item }) => <FileRow document={item} typed={typed} onMenu={setMenuFor} />}
        />
      )}
      {menuFor && <FileMenu document={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
