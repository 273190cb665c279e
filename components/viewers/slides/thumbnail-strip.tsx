import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Label } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import type { Deck } from '@/lib/formats/slides/model';

import { SlideView } from './slide-view';
import { useInTurn } from './use-in-turn';

const PICTURE_WIDTH = 96;
const PICTURE_HEIGHT = 60;
const SURROUND = 2 * (border.thick + space.xs);

function Miniature({ deck, index }: { deck: Deck; index: number }) {
  const slide = useInTurn(deck.slide, index)?.value;
  const width = Math.min(PICTURE_WIDTH, (PICTURE_HEIGHT * deck.width) / deck.height);
  return slide ? <SlideView slide={slide} deck={deck} width={width} /> : null;
}

interface ThumbnailStripProps {
  deck: Deck;
  current: number;
  onChoose: (index: number) => void;
  horizontal: boolean;
}

export function ThumbnailStrip({ deck, current, onChoose, horizontal }: ThumbnailStripProps) {
  const list = useRef<FlatList>(null);
  const length = (horizontal ? PICTURE_WIDTH : PICTURE_HEIGHT) + SURROUND;
  const { width, height } = useWindowDimensions();
  // A list draws nothing before its first item until it has scrolled, so start only where it can scroll to.
  const lastStart = deck.slideCount - Math.ceil((horizontal ? width : height) / length);
  const [first] = useState(Math.max(0, Math.min(current - 1, lastStart)));

  useEffect(() => {
    // The slide before stays in sight.
    list.current?.scrollToOffset({ offset: Math.max(0, current - 1) * length });
  }, [current, length]);

  return (
    <FlatList
      ref={list}
      horizontal={horizontal}
      style={horizontal && styles.row}
      data={Array.from({ length: deck.slideCount })}
      initialScrollIndex={first}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={2}
      getItemLayout={(_slides, index) => ({ index, length, offset: index * length })}
      renderItem={({ index }) => (
        <Pressable
          role="button"
          aria-label={`Slide ${index + 1}${index === current ? ', shown' : ''}`}
          onPress={() => onChoose(index)}
          style={({ pressed }) => [
            styles.thumbnail,
            index === current && styles.current,
            pressed && styles.pressed,
          ]}
        >
          <View aria-hidden style={styles.picture}>
            <Miniature deck={deck} index={index} />
            <Label size="xs" color={palette.ground} allowFontScaling={false} style={styles.number}>
              {index + 1}
            </Label>
          </View>
        </Pressable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, height: PICTURE_HEIGHT + SURROUND },
  thumbnail: {
    alignSelf: 'center',
    margin: space.xs,
    borderWidth: border.thick,
    borderColor: palette.hairline,
  },
  current: { borderColor: palette.blue },
  pressed: { opacity: 0.6 },
  picture: {
    width: PICTURE_WIDTH,
    height: PICTURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.hairline,
  },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    backgroundColor: palette.blueDeep,
  },
});
