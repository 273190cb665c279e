import { useLayoutEffect, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';

import { SCROLL_STEP } from '@/lib/formats/excel/grid/window';

/** Follows one scroll direction, and keeps the same cells at its start when the zoom changes. */
export function useScrollAxis(axis: 'x' | 'y', zoom: number) {
  const [step, setStep] = useState(0);
  const view = useRef<ScrollView>(null);
  /** Where the view is, and the zoom that its content was last laid out at. */
  const last = useRef({ position: 0, zoom });
  const isZooming = useRef(false);
  useLayoutEffect(() => void (isZooming.current = last.current.zoom !== zoom), [zoom]);

  // Made once: React Native attaches a new event or node afresh, which would happen in the middle of a scroll.
  const [{ shift, onScroll }] = useState(() => {
    const offset = new Animated.Value(0);
    const listener = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const position = nativeEvent.contentOffset[axis];
      if (!isZooming.current) last.current.position = position;
      setStep(Math.floor(position / SCROLL_STEP));
    };
    const mapping = [{ nativeEvent: { contentOffset: { [axis]: offset } } }];
    return {
      shift: Animated.multiply(offset, -1),
      onScroll: Animated.event(mapping, { useNativeDriver: Platform.OS !== 'web', listener }),
    };
  });
  const onContentSizeChange = () => {
    if (!isZooming.current) return;
    isZooming.current = false;
    last.current = { position: (last.current.position * zoom) / last.current.zoom, zoom };
    view.current?.scrollTo({ [axis]: last.current.position, animated: false });
  };
  const props = {
    ref: view,
    onScroll,
    onContentSizeChange,
    scrollEventThrottle: 16,
    tabIndex: 0 as const,
    // Android's stretch at the ends would pull the cells away from their headers.
    overScrollMode: 'never' as const,
  };
  return { shift, step, props };
}
