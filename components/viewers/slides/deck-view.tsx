import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/text';
import { MAX_SLIDE_ZOOM } from '@/constants/slides-limits';
import { border, palette, space } from '@/constants/theme';
import type { Deck } from '@/lib/formats/slides/model';

import { SlidePager } from './slide-pager';
import { ThumbnailStrip } from './thumbnail-strip';

const SIDE_PANEL_WIDTH = 200;

function limitZoom(zoom: number): number {
  'worklet';
  return Math.min(MAX_SLIDE_ZOOM, Math.max(1, zoom));
}

export function DeckView({ deck }: { deck: Deck }) {
  const [current, setCurrent] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [page, setPage] = useState<LayoutRectangle | null>(null);
  const screen = useWindowDimensions();
  const isWide = screen.width > screen.height;

  // The slide is stretched while the fingers move, and drawn afresh when they lift.
  const stretch = useSharedValue(1);
  const stretched = useAnimatedStyle(() => ({ transform: [{ scale: stretch.get() }] }));
  const pinch = Gesture.Pinch()
    // Otherwise the pager takes the touch as soon as either finger moves sideways.
    .onTouchesDown(({ numberOfTouches }, gesture) => {
      'worklet';
      if (numberOfTouches === 2) gesture.activate();
    })
    .onUpdate(({ scale }) => {
      'worklet';
      stretch.set(limitZoom(zoom * scale) / zoom);
    })
    .onEnd(({ scale }) => {
      'worklet';
      scheduleOnRN(setZoom, limitZoom(zoom * scale));
    })
    .onFinalize(() => {
      'worklet';
      stretch.set(1);
    });

  const show = (index: number) => {
    setCurrent(index);
    // A listed slide's text grows with the zoom and still fits the page, so that zoom is kept.
    if (deck.hasLayout) setZoom(1);
  };

  return (
    <View style={[styles.filling, isWide && styles.beside]}>
      <View
        testID="slide-stage"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setPage(nativeEvent.layout)}
      >
        <GestureDetector gesture={pinch}>
          <Animated.View style={[styles.filling, stretched]}>
            {page && page.width > 0 && (
              <SlidePager
                key={page.width}
                deck={deck}
                current={current}
                onTurn={show}
                width={page.width}
                height={page.height}
                zoom={zoom}
                swipes={zoom === 1 || !deck.hasLayout}
              />
            )}
          </Animated.View>
        </GestureDetector>
      </View>
      <View style={isWide ? styles.sidePanel : styles.bottomPanel}>
        <View style={styles.controls}>
          <View style={styles.group}>
            <IconButton
              icon="chevron-left"
              label="Previous slide"
              disabled={current === 0}
              onPress={() => show(current - 1)}
            />
            <Label
              size="md"
              aria-live="polite"
              maxFontSizeMultiplier={1.3}
            >{`${current + 1} / ${deck.slideCount}`}</Label>
            <IconButton
              icon="chevron-right"
              label="Next slide"
              disabled={current === deck.slideCount - 1}
              onPress={() => show(current + 1)}
            />
          </View>
          <View style={styles.group}>
            <IconButton
              icon="zoom-out"
              label="Zoom out"
              disabled={zoom === 1}
              onPress={() => setZoom(limitZoom(Math.ceil(zoom) - 1))}
            />
            <IconButton
              icon="zoom-in"
              label="Zoom in"
              disabled={zoom === MAX_SLIDE_ZOOM}
              onPress={() => setZoom(limitZoom(Math.floor(zoom) + 1))}
            />
          </View>
        </View>
        <ThumbnailStrip
          key={String(isWide)}
          deck={deck}
          current={current}
          onChoose={show}
          horizontal={!isWide}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  beside: { flexDirection: 'row' },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palette.hairline },
  bottomPanel: { paddingBottom: space.xs, borderTopWidth: border.thick, borderColor: palette.blue },
  sidePanel: { width: SIDE_PANEL_WIDTH, borderLeftWidth: border.thick, borderColor: palette.blue },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
  group: { flexDirection: 'row', alignItems: 'center' },
});
