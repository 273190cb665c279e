import { type ReactNode, useRef } from 'react';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import type { Deck } from '@/lib/formats/slides/model';
import { CannotOpenError, messageOf } from '@/lib/utils/errors';

import { SlideView } from './slide-view';
import { useInTurn } from './use-in-turn';

interface SlidePageProps {
  deck: Deck;
  index: number;
  width: number;
  height: number;
  zoom: number;
}

/** One slide, fitted to the page and then zoomed. */
export function SlidePage({ deck, index, width, height, zoom }: SlidePageProps) {
  const outcome = useInTurn(deck.slide, index);

  if (!outcome) return null;
  const { value: slide, error } = outcome;
  if (!slide) {
    const message = error instanceof CannotOpenError ? error.reason : messageOf(error);
    return <EmptyState icon="broken-image" title="This slide can't be shown" message={message} />;
  }
  const slideWidth = Math.min(width, (height * deck.width) / deck.height) * zoom;
  const drawn = <SlideView slide={slide} deck={deck} width={slideWidth} />;
  if (zoom === 1) return <View style={[styles.filling, styles.centred]}>{drawn}</View>;
  return (
    <Panned width={width} height={height}>
      {drawn}
    </Panned>
  );
}

/** Keeps what is in the middle of the view there when the content changes size. */
function useKeptMiddle(axis: 'x' | 'y', room: number) {
  const ref = useRef<ScrollView>(null);
  const place = useRef({ length: 0, middle: 0.5 });
  return {
    ref,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset, contentSize } }: NativeSyntheticEvent<NativeScrollEvent>) {
      const length = axis === 'x' ? contentSize.width : contentSize.height;
      // Content that shrinks moves the view before its new size is reported.
      if (Math.abs(length - place.current.length) < 1)
        place.current.middle = (contentOffset[axis] + room / 2) / length;
    },
    onContentSizeChange(width: number, height: number) {
      const length = (place.current.length = axis === 'x' ? width : height);
      ref.current?.scrollTo({
        [axis]: Math.max(0, place.current.middle * length - room / 2),
        animated: false,
      });
    },
  };
}

function Panned({ width, height, children }: { width: number; height: number; children: ReactNode }) {
  const across = useKeptMiddle('x', width);
  const down = useKeptMiddle('y', height);
  return (
    <ScrollView {...down} contentContainerStyle={styles.filling}>
      <ScrollView
        {...across}
        horizontal
        nestedScrollEnabled
        tabIndex={0}
        contentContainerStyle={[styles.filling, styles.centred]}
      >
        {children}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
