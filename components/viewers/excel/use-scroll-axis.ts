import { useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';

import type { Axis } from '@/lib/formats/excel/grid/axis';
import { axisWindow, frozenCountOf, SCROLL_STEP } from '@/lib/formats/excel/grid/window';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface ScrollAxisOptions {
  direction: 'x' | 'y';
  axis: Axis;
  frozenInFile: number;
  /** Of the screen, in dp. */
  length: number;
  zoom: number;
  /** The row or column to open at, with its fraction. */
  start: number;
  onMove: (index: number) => void;
}

/** What stays in sight before something that is revealed, in dp on screen. */
const LEAD_IN = 48;

/** Follows one scroll direction. Its place is a row or column, so it holds through zoom and a new layout. */
export function useScrollAxis({
  direction,
  axis,
  frozenInFile,
  length,
  zoom,
  start,
  onMove,
}: ScrollAxisOptions) {
  const view = useRef<ScrollView>(null);
  const place = useRef(start);
  /** Until the content has its new size, the view clamps its offset, and that is not the user's move. */
  const isSettling = useRef(false);
  /** Follows `place` a step at a time, and decides which cells are drawn. */
  const [drawnPlace, setDrawnPlace] = useState(start);

  const frozenLength = axis.start(frozenCountOf(axis, frozenInFile, length, zoom));
  const contentLength = (axis.length - frozenLength) * zoom;
  const offsetOf = (index: number) => Math.max(0, axis.at(index) - frozenLength) * zoom;
  const indexAt = (offset: number) => (offset > 0 ? axis.indexAt(frozenLength + offset / zoom) : 0);
  const stepOf = (index: number) =>
    Math.floor(Math.min(offsetOf(index), Math.max(0, contentLength - length)) / SCROLL_STEP);

  const restore = () => view.current?.scrollTo({ [direction]: offsetOf(place.current), animated: false });
  const moveTo = (index: number) => {
    place.current = index;
    setDrawnPlace((drawn) => (stepOf(drawn) === stepOf(index) ? drawn : index));
    onMove(index);
  };

  const onOffset = useRef((_offset: number) => {});
  useLayoutEffect(() => {
    onOffset.current = (offset) => isSettling.current || moveTo(indexAt(offset));
  });

  const laidOut = useRef<{ axis: Axis; contentLength: number }>(undefined);
  useLayoutEffect(() => {
    const before = laidOut.current;
    laidOut.current = { axis, contentLength };
    const isResized = before?.contentLength !== contentLength;
    if (place.current === 0 || (!isResized && before.axis === axis)) return;
    if (isResized) isSettling.current = true;
    restore();
  });

  // Made once: React Native attaches a new event or node afresh, which would happen in the middle of a scroll.
  const [{ shift, onScroll }] = useState(() => {
    const offset = new Animated.Value(0);
    const listener = ({ nativeEvent }: ScrollEvent) => onOffset.current(nativeEvent.contentOffset[direction]);
    const mapping = [{ nativeEvent: { contentOffset: { [direction]: offset } } }];
    return {
      shift: Animated.multiply(offset, -1),
      onScroll: Animated.event(mapping, { useNativeDriver: Platform.OS !== 'web', listener }),
    };
  });

  /** Scrolls unless a stretch of the axis is frozen, or within `room` of the scrolling part's start. All are at 100%. */
  function reveal(from: number, size: number, room: number): void {
    const inSight = frozenLength + offsetOf(place.current) / zoom;
    if (from < frozenLength || (from >= inSight && from + size <= inSight + room)) return;
    const leadIn = Math.max(0, Math.min(LEAD_IN / zoom, room - size));
    moveTo(from + size <= frozenLength + room ? 0 : indexAt((from - leadIn - frozenLength) * zoom));
    restore();
  }

  const props = {
    ref: view,
    onScroll,
    onContentSizeChange() {
      isSettling.current = false;
      if (place.current > 0) restore();
    },
    onScrollBeginDrag: () => void (isSettling.current = false),
    scrollEventThrottle: 16,
    tabIndex: 0 as const,
    keyboardDismissMode: Platform.OS === 'web' ? undefined : ('on-drag' as const),
    // Android's stretch at the ends would pull the cells away from their headers.
    overScrollMode: 'never' as const,
  };
  return {
    shift,
    window: axisWindow(axis, frozenInFile, { length, step: stepOf(drawnPlace), zoom }),
    reveal,
    props,
  };
}
