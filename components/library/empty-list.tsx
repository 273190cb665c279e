import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { CATEGORY_NAMES } from '@/lib/formats/format';
import { refreshLibrary } from '@/services/launch';
import { pickAndOpenFile } from '@/services/open-file';
import { useLibrary } from '@/stores/library';
import { useScan } from '@/stores/scan';
import { useSettings } from '@/stores/settings';

import type { DocumentFilter } from './use-documents';

interface EmptyListProps extends Pick<ComponentProps<typeof EmptyState>, 'refreshControl'> {
  filter: DocumentFilter;
  query: string;
}

export function NoMatches({ query }: { query: string }) {
  const message = `No name in this list has “${query.trim()}”. Try fewer letters.`;
  return <EmptyState icon="search-off" title="No matches" message={message} />;
}

/** Says why a list has no rows, and what to do about it. */
export function EmptyList({ filter, query, refreshControl }: EmptyListProps) {
  const isLoaded = useLibrary((library) => library.isLoaded);
  const isScanning = useScan((scan) => scan.status === 'scanning');
  const scanError = useScan((scan) => scan.error);
  const isLimited = useSettings((settings) => settings.permission !== 'granted');
  const title = filter.category ? `No ${CATEGORY_NAMES[filter.category]} files` : 'No documents';

  if (!isLoaded) return null;
  if (query.trim() !== '') return <NoMatches query={query} />;
  if (filter.favoritesOnly) {
    const message = 'Tap the star beside a file to keep it here.';
    return (
      <EmptyState icon="star-border" title="No favorites" message={message} refreshControl={refreshControl} />
    );
  }
  if (isLimited) {
    return (
      <EmptyState
        icon="folder-open"
        title={title}
        message="Files that you pick, or open from another app, are listed here."
      >
        <Button label="Pick a file" onPress={pickAndOpenFile} />
      </EmptyState>
    );
  }
  if (isScanning)
    return (
      <EmptyState icon="manage-search" title="Looking" message="Documents appear here as they are found." />
    );
  return (
    <EmptyState
      icon={scanError ? 'error-outline' : 'folder-open'}
      title={scanError ? 'The scan failed' : title}
      message={scanError ?? 'Files that you download or save appear here by themselves.'}
      refreshControl={refreshControl}
    >
      <Button variant="outlined" label="Scan again" onPress={refreshLibrary} />
    </EmptyState>
  );
}
