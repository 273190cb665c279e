import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

import { deferBackgroundWork } from '@/stores/background';

/** Rows are made this far beyond the screen's edges, so that a fling finds them ready. */
const DRAW_DISTANCE = 800;

/** A new row belongs at its place in the order, in sight, and must not push the view down. */
const STAY_PUT = { disabled: true };

export const pathOf = ({ path }: { path: string }) => path;

/** A recycling list that goes back to its top when `listKey` changes: another search, chip or order. */
export function Rows<T>({ listKey, ...list }: FlashListProps<T> & { listKey: string }) {
  const ref = useRef<FlashListRef<T>>(null);
  useEffect(() => ref.current?.scrollToOffset({ offset: 0, animated: false }), [listKey]);
  return (
    <FlashList
      ref={ref}
      onScroll={deferBackgroundWork}
      onEndReachedThreshold={4}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...list}
    />
  );
}
