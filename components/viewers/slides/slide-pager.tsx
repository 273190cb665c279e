import { useEffect, useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import type { Deck } from '@/lib/formats/slides/model';
import { clamp } from '@/lib/utils/clamp';

import { type MiddleRef, SlidePage } from './slide-page';

interface SlidePagerProps {
  deck: Deck;
  current: number;
  onTurn: (index: number) => void;
  width: number;
  height: number;
  zoom: number;
  middleRef: MiddleRef;
}

/** One slide at a time. Give it a new `key` when its width changes. */
export function SlidePager({ deck, current, onTurn, width, height, zoom, middleRef }: SlidePagerProps) {
  const list = useRef<FlatList>(null);
  const inView = useRef(current);
  const [first] = useState(current);

  useEffect(() => {
    if (inView.current === current) return;
    inView.current = current;
    list.current?.scrollToOffset({ offset: current * width, animated: false });
  }, [current, width]);

  const follow = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const index = clamp(Math.round(nativeEvent.contentOffset.x / width), 0, deck.slideCount - 1);
    if (index === inView.current) return;
    // No swipe does this. A browser can snap a new pager back to its start before its slide is laid out.
    if (zoom !== 1 || (index === 0 && inView.current > 1))
      return list.current?.scrollToOffset({ offset: inView.current * width, animated: false });
    inView.current = index;
    onTurn(index);
  };

  return (
    <FlatList
      ref={list}
      testID="slide-pager"
      tabIndex={0}
      horizontal
      pagingEnabled
      // A drag moves a zoomed slide about.
      scrollEnabled={zoom === 1}
      showsHorizontalScrollIndicator={false}
      data={Array.from({ length: deck.slideCount })}
      initialScrollIndex={first}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={3}
      getItemLayout={(_slides, index) => ({ index, length: width, offset: index * width })}
      onScroll={follow}
      renderItem={({ index }) => (
        <View testID={`slide-${index + 1}`} aria-hidden={index !== current} style={{ width, height }}>
          <SlidePage
            deck={deck}
            index={index}
            width={width}
            height={height}
            zoom={index === current ? zoom : 1}
            middleRef={middleRef}
          />
        </View>
      )}
    />
  );
}
