import { type ReactNode, type RefObject, useRef } from 'react';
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

import { SlideMatches } from './slide-find';
import { SlideView } from './slide-view';
import { useInTurn } from './use-in-turn';

/** The point of a zoomed slide that is in the middle of the view, in fractions. It outlasts a rotation. */
export type MiddleRef = RefObject<{ x: number; y: number }>;

interface SlidePageProps {
  deck: Deck;
  index: number;
  width: number;
  height: number;
  zoom: number;
  middleRef: MiddleRef;
}

/** One slide, fitted to the page and then zoomed. */
export function SlidePage({ deck, index, width, height, zoom, middleRef }: SlidePageProps) {
  const outcome = useInTurn(deck.slide, index);

  if (!outcome) return null;
  const { value: slide, error } = outcome;
  if (!slide) {
    const message = error instanceof CannotOpenError ? error.reason : messageOf(error);
    return <EmptyState icon="broken-image" title="This slide can't be shown" message={message} />;
  }
  const slideWidth = Math.min(width, (height * deck.width) / deck.height) * zoom;
  const drawn = <SlideView slide={slide} deck={deck} width={slideWidth} />;
  return (
    <SlideMatches deck={deck} slide={slide} index={index}>
      {zoom === 1 ? (
        <View style={[styles.filling, styles.centred]}>{drawn}</View>
      ) : (
        <Panned width={width} height={height} middleRef={middleRef}>
          {drawn}
        </Panned>
      )}
    </SlideMatches>
  );
}

/** Keeps what is in the middle of the view there when the content changes size. */
function useKeptMiddle(axis: 'x' | 'y', room: number, middleRef: MiddleRef) {
  const ref = useRef<ScrollView>(null);
  const knownLength = useRef(0);
  return {
    ref,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset, contentSize } }: NativeSyntheticEvent<NativeScrollEvent>) {
      const length = axis === 'x' ? contentSize.width : contentSize.height;
      // Content that shrinks moves the view before its new size is reported.
      if (Math.abs(length - knownLength.current) < 1)
        middleRef.current[axis] = (contentOffset[axis] + room / 2) / length;
    },
    onContentSizeChange(width: number, height: number) {
      const length = (knownLength.current = axis === 'x' ? width : height);
      ref.current?.scrollTo({
        [axis]: Math.max(0, middleRef.current[axis] * length - room / 2),
        animated: false,
      });
    },
  };
}

type PannedProps = Pick<SlidePageProps, 'width' | 'height' | 'middleRef'> & { children: ReactNode };

function Panned({ width, height, middleRef, children }: PannedProps) {
  const across = useKeptMiddle('x', width, middleRef);
  const down = useKeptMiddle('y', height, middleRef);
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
