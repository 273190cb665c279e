import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type NativeScrollEvent, Platform, StyleSheet, View } from 'react-native';

import { useFind } from '@/components/viewers/find/use-find';
import { useReadingPosition } from '@/components/viewers/reading-position';
import { space } from '@/constants/theme';
import type { Match } from '@/lib/find/search-document';
import type { ScreenItem } from '@/lib/formats/word/screen-items';
import {
  type ListPoint,
  pointAt,
  positionAt,
  type ScreenPassage,
  screenPassages,
} from '@/lib/formats/word/screen-places';

import type { Frame } from './frame';
import { ItemView } from './item-view';
import { ListNavigator } from './list-navigator';
import { OfferAnchor } from './use-marks';

/** A browser's scroll bar takes up to this much of the list's width. */
const SCROLL_BAR = 24;

interface DocumentListProps {
  items: ScreenItem[];
  /** False while only the start of the document has been read. Its places are not final then. */
  isWhole: boolean;
  frame: Frame;
}

/** Opens where the document was left or at a match, and keeps that place when the text is laid out anew. */
export function DocumentList({ items, isWhole, frame }: DocumentListProps) {
  const { start, report } = useReadingPosition('block');
  const [firstPoint] = useState(() => (start && isWhole ? pointAt(items, start) : { index: 0, depth: 0 }));
  const [navigator] = useState(() => new ListNavigator());
  const [isLoaded, setLoaded] = useState(false);
  /** What the reader is looking at: the last match shown, until they scroll away from it. */
  const focus = useRef<{ point: ListPoint; match?: Match<ScreenPassage>; offset?: number }>({
    point: firstPoint,
  });

  async function showMatch(match: Match<ScreenPassage>) {
    const point = { index: match.passage.itemIndex, depth: 0 };
    focus.current = { point, match };
    report({ ...positionAt(items, point), ...match.place });
    const offset = await navigator.showMatch(match);
    if (focus.current.match === match) focus.current.offset = offset;
  }

  useFind(isWhole && isLoaded ? items : undefined, screenPassages, (match) => void showMatch(match));

  const showFocus = useEffectEvent(() => {
    const { point, match } = focus.current;
    void (match ? showMatch(match) : navigator.showPoint(point));
  });
  useEffect(() => {
    if (isLoaded) showFocus();
    return navigator.stop;
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [isLoaded, frame.width, frame.scale, navigator]);

  function followScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    // A rotation scrolls the list before the new width arrives here.
    const isResizing = Math.abs(layoutMeasurement.width - frame.width - 2 * space.md) > SCROLL_BAR;
    const isStill = Math.abs(contentOffset.y - (focus.current.offset ?? -Infinity)) <= 1;
    const point =
      isLoaded && !navigator.isMoving && !isResizing && !isStill && navigator.pointAt(contentOffset.y);
    if (!point || point.index >= items.length) return;
    focus.current = { point: { ...point, depth: Math.max(point.depth, 0) } };
    if (isWhole) report(positionAt(items, point));
  }

  return (
    <OfferAnchor value={navigator.offerAnchor}>
      <View ref={navigator.attachWindow} collapsable={false} style={styles.window}>
        <FlashList
          ref={navigator.attachList}
          testID="word-document"
          tabIndex={0}
          data={items}
          // With keys, the list holds its place while it learns the heights of the items above.
          keyExtractor={(_, index) => `${index}`}
          getItemType={(item) => item.content.kind}
          initialScrollIndex={firstPoint.index || undefined}
          renderItem={({ item }) => <ItemView content={item.content} frame={frame} />}
          onLoad={() => setLoaded(true)}
          onScroll={({ nativeEvent }) => followScroll(nativeEvent)}
          onScrollBeginDrag={navigator.stop}
          // The browser's list takes every scroll, also one to a match, for a drag.
          keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
          contentContainerStyle={styles.page}
        />
      </View>
    </OfferAnchor>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  page: { padding: space.md },
});
