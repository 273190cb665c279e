import type { ComponentProps } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { nameOf } from '@/lib/files/paths';
import { CATEGORY_NAMES } from '@/lib/formats/format';
import type { Source } from '@/lib/sources/sources';
import { refreshLibrary } from '@/services/launch';
import { folderLabel } from '@/services/locations';
import { pickAndOpenFile } from '@/services/open-file';
import { useLibrary } from '@/stores/library';
import { excludedAncestorOf, useScan } from '@/stores/scan';
import { useSettings } from '@/stores/settings';

import { includeFolder } from './exclusion';
import { NoMatches } from './no-matches';
import type { DocumentFilter } from './use-documents';

interface EmptyListProps extends Pick<ComponentProps<typeof EmptyState>, 'refreshControl'> {
  filter: DocumentFilter;
  query: string;
  /** The chosen chip. */
  source?: Source;
}

function ExcludedFolder({ excluded }: { excluded: string }) {
  return (
    <EmptyState
      icon="folder-off"
      title="Folder excluded"
      message={`Files here are not listed, because you excluded ${folderLabel(excluded)}.`}
    >
      <Button label="Include it again" onPress={() => includeFolder(excluded)} />
    </EmptyState>
  );
}

function searchedPart(
  { category, folder, favoritesOnly }: DocumentFilter,
  source?: Source,
): string | undefined {
  if (favoritesOnly) return 'Favorites';
  if (folder) return nameOf(folder);
  if (category) return `${CATEGORY_NAMES[category]} files${source ? ` from ${source.label}` : ''}`;
  return source?.label;
}

/** Says why a list has no rows, and what to do about it. */
export function EmptyList({ filter, query, source, refreshControl }: EmptyListProps) {
  const isLoaded = useLibrary((library) => library.isLoaded);
  const isScanning = useScan((scan) => scan.status === 'scanning' && !(scan.isQuick && scan.lastScanAt));
  const isPartial = useScan((scan) => scan.isPartial);
  const excluded = useSettings((settings) => filter.folder && excludedAncestorOf(filter.folder, settings));
  const scanError = useScan((scan) => scan.error);
  const isLimited = useSettings((settings) => settings.permission !== 'granted');
  const title = filter.category ? `No ${CATEGORY_NAMES[filter.category]} files` : 'No documents';

  if (!isLoaded) return null;
  if (excluded) return <ExcludedFolder excluded={excluded} />;
  if (query.trim() !== '') {
    const isAboveHome = !!(filter.category ?? filter.folder);
    return <NoMatches query={query} within={searchedPart(filter, source)} isAboveHome={isAboveHome} />;
  }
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
  if (isPartial && !scanError)
    return (
      <EmptyState
        icon="manage-search"
        title="None found yet"
        message="The scan has not been through all storage."
      />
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
