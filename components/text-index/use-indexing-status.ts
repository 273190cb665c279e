import { countOf } from '@/lib/catalog/catalog';
import { formatCount } from '@/lib/utils/format';
import { useLibrary } from '@/stores/library';
import { useSettings } from '@/stores/settings';
import { useTextIndex, type TextIndexState } from '@/stores/text-index';

const OBSTACLES: Record<NonNullable<TextIndexState['obstacle']>, string> = {
  'no-space': "Some documents can't be searched until the phone has more space",
  'index-full': "Some documents can't be searched: the index is full",
  'no-pdf-engine': 'Update Android System WebView to search inside PDFs',
};

/** What to say while some documents can't be searched yet, else null. */
export function useIndexingStatus(isSearching = false): string | null {
  const isOn = useSettings((state) => state.searchInside);
  const total = useLibrary((state) => countOf(state.catalog));
  const readCount = useTextIndex((state) => state.readCount);
  const obstacle = useTextIndex((state) => state.obstacle);
  if (!isOn || total === 0) return null;
  if (obstacle) return `${OBSTACLES[obstacle]}.`;
  // Most launches have nothing to read, so only a search is told before the count is known.
  if (readCount === null) return isSearching ? 'Still reading documents.' : null;
  return readCount < total
    ? `Still reading: ${formatCount(readCount)} of ${formatCount(total)} documents.`
    : null;
}
