import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, Platform, StyleSheet, View } from 'react-native';

import { useFind } from '@/components/viewers/find/use-find';
import { useReadingPosition } from '@/components/viewers/reading-position';
import { space } from '@/constants/theme';
import type { ScreenItem } from '@/lib/formats/word/screen-items';
import { pointAt, positionAt, screenPassages } from '@/lib/formats/word/screen-places';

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
  const [navigator] = useState(
    () => new ListNavigator(start && isWhole ? pointAt(items, start) : { index: 0, depth: 0 }),
  );

  useFind(isWhole ? items : undefined, screenPassages, (match) => {
    navigator.goTo(match);
    report({ ...positionAt(items, navigator.point), ...match.place });
  });

  function followScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    // A rotation scrolls the list before the new width arrives here.
    const isResizing = Math.abs(layoutMeasurement.width - frame.width - 2 * space.md) > SCROLL_BAR;
    if (!isResizing && navigator.follow(contentOffset.y) && isWhole)
      report(positionAt(items, navigator.point));
  }

  return (
    <OfferAnchor value={navigator.offerAnchor}>
      <View ref={(view) => navigator.attachWindow(view)} collapsable={false} style={styles.window}>
        {/* The list's remembered heights are wrong for another width, so it starts afresh. */}
        <ItemList
          key={frame.width}
          items={items}
          frame={frame}
          navigator={navigator}
          onScroll={followScroll}
        />
      </View>
    </OfferAnchor>
  );
}

interface ItemListProps extends Omit<DocumentListProps, 'isWhole'> {
  navigator: ListNavigator;
  onScroll: (event: NativeScrollEvent) => void;
}

function ItemList({ items, frame, navigator, onScroll }: ItemListProps) {
  const list = useRef<FlashListRef<ScreenItem>>(null);
  const [firstIndex] = useState(navigator.point.index);
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    if (isLoaded && list.current) return navigator.drive(list.current);
  }, [isLoaded, frame.scale, navigator]);

  return (
    <FlashList
      ref={list}
      testID="word-document"
      tabIndex={0}
      data={items}
      // With keys, the list holds its place while it learns the heights of the items above.
      keyExtractor={(_, index) => `${index}`}
      getItemType={(item) => item.content.kind}
      initialScrollIndex={firstIndex || undefined}
      renderItem={({ item }) => <ItemView content={item.content} frame={frame} />}
      onLoad={() => setLoaded(true)}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      onScrollBeginDrag={() => navigator.stop()}
      // The browser's list takes every scroll, also one to a match, for a drag.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.page}
    />
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  page: { padding: space.md },
});
