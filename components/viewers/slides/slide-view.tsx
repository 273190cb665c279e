import { Platform, StyleSheet, View } from 'react-native';

import type { Deck, Slide, Item, ShapeItem } from '@/lib/formats/slides/model';

import { Drawing } from './drawing';
import { SlideChart, SlidePicture, SlidePlaceholder } from './figures';
import { SlideTable } from './slide-table';
import { TextBox } from './text-box';

type Layer = Exclude<Item, ShapeItem> | ShapeItem[];

function layersOf(items: Item[]): Layer[] {
  const layers: Layer[] = [];
  for (const item of items) {
    const last = layers.at(-1);
    if (item.kind !== 'shape') layers.push(item);
    else if (Array.isArray(last)) last.push(item);
    else layers.push([item]);
  }
  return layers;
}

function LayerView({ layer, deck, scale }: { layer: Layer; deck: Deck; scale: number }) {
  if (Array.isArray(layer)) return <Drawing shapes={layer} deck={deck} scale={scale} />;
  switch (layer.kind) {
    case 'text':
      return <TextBox item={layer} slideHeight={deck.height} scale={scale} />;
    case 'picture':
      return <SlidePicture item={layer} scale={scale} />;
    case 'table':
      return <SlideTable item={layer} scale={scale} />;
    case 'chart':
      return <SlideChart item={layer} scale={scale} />;
    case 'chart-text':
      return null;
    case 'placeholder':
      return <SlidePlaceholder item={layer} scale={scale} />;
  }
}

/** Drawn afresh for its `width`, so it is sharp at any size. */
export function SlideView({ slide, deck, width }: { slide: Slide; deck: Deck; width: number }) {
  const scale = width / deck.width;
  return (
    <View style={[styles.slide, { width, height: deck.height * scale, backgroundColor: slide.ground }]}>
      {layersOf(slide.items).map((layer, index) => (
        <LayerView key={index} layer={layer} deck={deck} scale={scale} />
      ))}
    </View>
  );
}

/** A phone set to Arabic or Hebrew would otherwise mirror the slide. */
const LEFT_TO_RIGHT = Platform.select({ android: { direction: 'ltr' } as const });

const styles = StyleSheet.create({
  slide: { overflow: 'hidden', pointerEvents: 'none', ...LEFT_TO_RIGHT },
});
