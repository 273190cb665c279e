import { StyleSheet } from 'react-native';

import { Caption } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { countOf } from '@/lib/catalog/catalog';
import { formatCount } from '@/lib/utils/format';
import { useLibrary } from '@/stores/library';
import { useSettings } from '@/stores/settings';
import { useTextIndex, type TextIndexState } from '@/stores/text-index';

const OBSTACLES: Record<NonNullable<TextIndexState['obstacle']>, string> = {
  'no-space': 'Reading is paused until the phone has more space',
  'index-full': 'The search index is full',
  'no-pdf-engine': 'Update Android System WebView to search inside PDFs',
};

/** What to say while some documents can't be searched yet, else null. */
export function useIndexingStatus(): string | null {
  const isOn = useSettings((state) => state.searchInside);
  const total = useLibrary((state) => countOf(state.catalog));
  const unread = useTextIndex((state) => state.unread);
  const obstacle = useTextIndex((state) => state.obstacle);
  if (!isOn || (!unread && obstacle !== 'no-space')) return null;
  const counts = `${formatCount(Math.max(0, total - (unread ?? total)))} of ${formatCount(total)} documents`;
  return obstacle ? `${OBSTACLES[obstacle]}. Read so far: ${counts}.` : `Still reading: ${counts}.`;
}

export function IndexingProgress() {
  const status = useIndexingStatus();
  return (
    status && (
      <Caption maxFontSizeMultiplier={1.5} style={styles.line}>
        {status}
      </Caption>
    )
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
