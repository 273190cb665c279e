import { useState } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { useDocuments, type DocumentFilter } from '@/hooks/use-documents';
import type { FoundFile, IndexedDocument } from '@/lib/catalog/document';
import { nameOf } from '@/lib/files/paths';
import { shareFile } from '@/platform/share';
import { showError } from '@/stores/notices';

import { EmptyList } from './empty-list';
import { FileMenu } from './file-menu';
import { FileRow } from './file-row';
import { Row } from './row';
import { Rows } from './rows';
import { usePullToRefresh } from './use-pull-to-refresh';

interface FileListProps {
  filter: DocumentFilter;
  typed: string;
  /** Listed after the documents. The app has no viewer for them, so they can only be shared. */
  pictures?: readonly FoundFile[];
}

function PictureRow({ picture, typed }: { picture: FoundFile; typed: string }) {
  const share = () => shareFile(picture.path).catch(showError);
  return (
    <Row file={picture} type="picture" typed={typed} onPress={share}>
      <IconButton icon="share" label={`Share ${nameOf(picture.path)}`} onPress={share} />
    </Row>
  );
}

export function FileList({ filter, typed, pictures }: FileListProps) {
  const { documents, showMore } = useDocuments(filter, typed);
  const [menuFor, setMenuFor] = useState<IndexedDocument | null>(null);
  const refreshControl = usePullToRefresh();
  const files: readonly (IndexedDocument | FoundFile)[] = pictures ? [...documents, ...pictures] : documents;

  return (
    <>
      {files.length === 0 ? (
        <EmptyList filter={filter} typed={typed} refreshControl={refreshControl} />
      ) : (
        <Rows
          data={files}
          onEndReached={showMore}
          typed={typed}
          refreshControl={refreshControl}
          renderItem={({ item }) =>
            'category' in item ? (
              <FileRow document={item} typed={typed} onMenu={setMenuFor} />
            ) : (
              <PictureRow picture={item} typed={typed} />
            )
          }
        />
      )}
      {menuFor && <FileMenu document={menuFor} onClose={() => setMenuFor(null)} />}
    </>
  );
}
