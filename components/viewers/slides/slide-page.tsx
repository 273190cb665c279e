import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { fontSize, palette } from '@/constants/theme';
import { useInTurn } from '@/hooks/use-in-turn';
import { CannotOpenError, messageOf } from '@/lib/errors';
import type { Deck } from '@/lib/formats/slides/model';

import { DrawnSlideView } from './drawn-slide';
import { ListedSlideView } from './listed-slide';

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
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const slideWidth = Math.min(width, (height * deck.width) / deck.height) * zoom;
  const centre = () => {
    across.current?.scrollTo({ x: Math.max(0, slideWidth - width) / 2, animated: false });
    down.current?.scrollTo({
      y: Math.max(0, (slideWidth * deck.height) / deck.width - height) / 2,
      animated: false,
    });
  };

  if (!outcome) return null;
  const { value: slide, error } = outcome;
  if (!slide) {
    const message = error instanceof CannotOpenError ? error.reason : messageOf(error);
    return <EmptyState icon="broken-image" title="This slide can't be shown" message={message} />;
  }
  if (slide.kind === 'listed') {
    return (
      <ScrollView tabIndex={0} style={styles.paper}>
        <ListedSlideView slide={slide} fontSize={fontSize.lg * Math.sqrt(zoom)} />
      </ScrollView>
    );
  }
  const drawn = <DrawnSlideView slide={slide} deck={deck} width={slideWidth} />;
  if (zoom === 1) return <View style={[styles.filling, styles.centred]}>{drawn}</View>;
  return (
    <ScrollView ref={down} contentContainerStyle={styles.filling}>
      <ScrollView
        ref={across}
        horizontal
        nestedScrollEnabled
        tabIndex={0}
        onContentSizeChange={centre}
        contentContainerStyle={[styles.filling, styles.centred]}
      >
        {drawn}
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  paper: { backgroundColor: palette.ground },
  filling: { flexGrow: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
