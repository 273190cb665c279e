import { useState } from 'react';

import type { IndexedDocument } from '@/lib/catalog/document';

import { EmptyList } from './empty-list';
import { FileMenu } from './file-menu';
import { FileRow } from './file-row';
import { Rows } from './rows';
import { useDocuments, type DocumentFilter } from './use-documents';
import { usePullToRefresh } from './use-pull-to-refresh';

export function FileList({ filter, query }: { filter: DocumentFilter; query: string }) {
  const { documents, showMore } = useDocuments(filter, query);
  const [menuFor, setMenuFor] = useState<IndexedDocument | null>(null);
  const refreshControl = usePullToRefresh();

  return (
    <>
      {documents.length === 0 ? (
        <EmptyList filter={filter} query={query} refreshControl={refreshControl} />
      ) : (
        <Rows
          data={documents}
          onEndReached={showMore}
          query={query}
          refreshControl={refreshControl}
          renderItem={({ item }) => <FileRow document={item} query={query} onMenu={setMenuFor} />}
        />
      )}
      {menuFor && <FileMenu document={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
