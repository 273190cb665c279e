import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { pickAndOpenFile } from '@/hooks/open-file';
import type { DocumentFilter } from '@/hooks/use-documents';
import { CATEGORY_NAMES } from '@/lib/formats/format';
import { refreshLibrary } from '@/stores/launch';
import { useLibrary } from '@/stores/library';
import { useScan } from '@/stores/scan';
import { useSettings } from '@/stores/settings';

interface EmptyListProps extends Pick<ComponentProps<typeof EmptyState>, 'refreshControl'> {
  filter: DocumentFilter;
  typed: string;
}

export function NoMatches({ typed }: { typed: string }) {
  const message = `No name in this list has “${typed.trim()}”. Try fewer letters.`;
  return <EmptyState icon="search-off" title="No matches" message={message} />;
}

/** Says why a list has no rows, and what to do about it. */
export function EmptyList({ filter, typed, refreshControl }: EmptyListProps) {
  const isLoaded = useLibrary((library) => library.isLoaded);
  const isScanning = useScan((scan) => scan.status === 'scanning');
  const scanError = useScan((scan) => scan.error);
  const isLimited = useSettings((settings) => settings.permission !== 'granted');
  const title = filter.category ? `No ${CATEGORY_NAMES[filter.category]} files` : 'No documents';

  if (!isLoaded) return null;
  if (typed.trim() !== '') return <NoMatches typed={typed} />;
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
      <Button look="outlined" label="Scan again" onPress={refreshLibrary} />
    </EmptyState>
  );
}
