import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import type { FoundFile } from '@/lib/catalog/document';
import { useSettings } from '@/stores/settings';

/** Rows are made this far beyond the screen's edges, so that a fling finds them ready. */
const DRAW_DISTANCE = 800;

/** A new row belongs at its place in the order, in sight, and must not push the view down. */
const STAY_PUT = { disabled: true };

const keyOf = ({ path }: FoundFile) => path;

/** A list of files that goes back to its top when the search or the order changes. */
export function Rows<T extends FoundFile>({ query, ...list }: FlashListProps<T> & { query: string }) {
  const ref = useRef<FlashListRef<T>>(null);
  const sort = useSettings((settings) => settings.sort);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [query, sort]);
  return (
    <FlashList
      ref={ref}
      keyExtractor={keyOf}
      onEndReachedThreshold={4}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...list}
    />
  );
}
