import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, type TextStyle, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { palette, space } from '@/constants/theme';
import { type Row, rowRuler } from '@/lib/formats/text/rows';
import { useTextStyle } from '@/stores/text-style';

import { Highlighted } from '../find/highlighted';
import { useHighlights } from '../find/use-find';
import { SelectableText } from '../selectable-text';
import type { LoadedText, TextTarget } from './use-rows';

const LINE_SPACING = 1.4;
/** The usual width of a character over the font size, with the room that wrapping wastes. */
const CHARACTER_WIDTH = { proportional: 0.52, monospaced: 0.63 };

interface TextListProps {
  loaded: LoadedText;
  onEndReached: () => void;
  onEarlier: () => void;
  /** With the point at the top of the screen, when the user scrolls. */
  onScroll: (top: TextTarget) => void;
}

function locate(rows: readonly Row[], { offset, fraction }: TextTarget) {
  const characterOf = ({ section }: Row) =>
    section.offset === offset ? Math.round(fraction * section.text.length) : section.text.length;
  const index = rows.findLastIndex((row) => row.section.offset <= offset && row.start <= characterOf(row));
  return index < 0
    ? { index: 0, character: 0 }
    : { index, character: characterOf(rows[index]!) - rows[index]!.start };
}

/** Shows the target, and holds the place when the text is laid out anew. Give it `loaded.id` as its key. */
export function TextList({
  loaded: { rows, start, target },
  onEndReached,
  onEarlier,
  onScroll,
}: TextListProps) {
  const { fontSize, isMonospaced } = useTextStyle();
  const { width, fontScale } = useWindowDimensions();
  const characterWidth = fontSize * fontScale * CHARACTER_WIDTH[isMonospaced ? 'monospaced' : 'proportional'];
  const columns = Math.max(1, Math.floor((width - 2 * space.md) / characterWidth));

  const list = useRef<FlashListRef<Row>>(null);
  const [firstIndex] = useState(() => locate(rows, target).index);
  const [isReady, setReady] = useState(false);
  const anchor = useRef(target);
  /** The scroll offset that shows the anchor. Null on the way there, when scroll events are not the user's. */
  const anchoredAt = useRef<number>(null);

  const showAnchor = useEffectEvent(async (signal: AbortSignal) => {
    const { screenDepth } = anchor.current;
    const { index, character } = locate(rows, anchor.current);
    const depth = rowRuler(rows[index]?.text ?? '', columns).depthOf(character);
    const viewOffset = (view: FlashListRef<Row>) =>
      depth * (view.getLayout(index)?.height ?? 0) - screenDepth * view.getWindowSize().height;
    const offsetIn = (view: FlashListRef<Row>) =>
      Math.max(0, view.getFirstItemOffset() + (view.getLayout(index)?.y ?? 0) + viewOffset(view));

    anchoredAt.current = null;
    // The first line of the file keeps its margin.
    const isTop = start === 0 && index === 0 && depth === 0;
    if (!isTop && list.current)
      await list.current.scrollToIndex({ index, viewOffset: viewOffset(list.current), animated: false });
    if (signal.aborted || !list.current) return;
    // The row's true height is known only now that it has been drawn.
    anchoredAt.current = isTop ? 0 : offsetIn(list.current);
    list.current.scrollToOffset({ offset: anchoredAt.current, animated: false });
  });

  useLayoutEffect(() => void (anchor.current = target), [target]);
  useLayoutEffect(() => {
    if (!isReady) return;
    const controller = new AbortController();
    void showAnchor(controller.signal);
    return () => controller.abort();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- this version of the rule does not know effect events
  }, [isReady, target, characterWidth, width]);

  function followScroll(scrolledTo: number) {
    const view = list.current;
    if (!view || anchoredAt.current === null || Math.abs(scrolledTo - anchoredAt.current) <= 1) return;
    const index = view.getFirstVisibleIndex();
    const [row, layout] = [rows[index], view.getLayout(index)];
    if (!row || !layout) return;
    const depth = (scrolledTo - view.getFirstItemOffset() - layout.y) / layout.height;
    const character = row.start + rowRuler(row.text, columns).characterAt(depth);
    anchoredAt.current = scrolledTo;
    anchor.current = {
      offset: row.section.offset,
      fraction: character / row.section.text.length,
      screenDepth: 0,
    };
    onScroll(anchor.current);
  }

  const lineHeight = Math.round(fontSize * LINE_SPACING);
  const style = {
    fontSize,
    lineHeight,
    minHeight: lineHeight,
    fontFamily: isMonospaced ? 'monospace' : 'sans-serif',
  };
  return (
    <FlashList
      ref={list}
      testID="text-passages"
      tabIndex={0}
      data={rows}
      keyExtractor={(row) => `${row.section.offset} ${row.start}`}
      initialScrollIndex={firstIndex || undefined}
      renderItem={({ item }) => <RowView row={item} style={style} />}
      ListHeaderComponent={
        start > 0 ? (
          <Button compact variant="plain" icon="expand-less" label="Earlier text" onPress={onEarlier} />
        ) : null
      }
      onLoad={() => setReady(true)}
      onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.y)}
      onEndReached={onEndReached}
      onEndReachedThreshold={3}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.page}
    />
  );
}

function RowView({ row: { text, section, start }, style }: { row: Row; style: TextStyle }) {
  const marks = useHighlights().marksIn(text, { kind: 'offset', offset: section.offset }, start);
  return (
    <SelectableText plainText={text} textBreakStrategy="simple" style={[styles.text, style]}>
      {/* A text view does not count an empty last line, so one gets a space. */}
      <Highlighted text={text.replace(/\n$/, '\n ')} marks={marks} />
    </SelectableText>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.md },
  text: { color: palette.text, includeFontPadding: false },
});
