import { useRef, useState } from 'react';
import { type LayoutRectangle, StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { BottomBar } from '@/components/ui/notice-area';
import { Label } from '@/components/ui/text';
import { SLIDE_ZOOM_STEPS } from '@/constants/slides-limits';
import { border, palette, space } from '@/constants/theme';
import type { Deck } from '@/lib/formats/slides/model';
import { clamp } from '@/lib/utils/clamp';

import { useFind } from '../find/use-find';
import { PinchArea } from '../pinch-area';
import { useReadingPosition } from '../reading-position';
import { ZoomButtons } from '../zoom-buttons';
import { deckPassages } from './slide-find';
import { SlidePager } from './slide-pager';
import { ThumbnailStrip } from './thumbnail-strip';

const SIDE_PANEL_WIDTH = 200;
const SLIDE_MIDDLE = { x: 0.5, y: 0.5 };

export function DeckView({ deck }: { deck: Deck }) {
  const { start, report } = useReadingPosition('slide');
  const [current, setCurrent] = useState(clamp((start?.slide ?? 1) - 1, 0, deck.slideCount - 1));
  const middleRef = useRef({ ...SLIDE_MIDDLE });
  const [jumps, setJumps] = useState(0);
  const [zoom, setZoom] = useState(1);
  const [page, setPage] = useState<LayoutRectangle | null>(null);
  const screen = useWindowDimensions();
  const isWide = screen.width > screen.height;
  const Panel = isWide ? View : BottomBar;

  const zoomTo = (next: number) => {
    setZoom(next);
    if (next === 1) middleRef.current = { ...SLIDE_MIDDLE };
  };
  const show = (index: number) => {
    setCurrent(index);
    report({ kind: 'slide', slide: index + 1 });
    zoomTo(1);
  };
  // A browser snaps a pager back to the slides that it has laid out, so a far jump starts a new one.
  const jumpTo = (index: number) => {
    if (Math.abs(index - current) > 1) setJumps(jumps + 1);
    show(index);
  };
  useFind(deck, deckPassages, ({ place }) => jumpTo(place.slide - 1));

  return (
    <View style={[styles.filling, isWide && styles.beside]}>
      <View
        testID="slide-stage"
        style={styles.stage}
        onLayout={({ nativeEvent }) => setPage(nativeEvent.layout)}
      >
        <PinchArea origin="center" steps={SLIDE_ZOOM_STEPS} zoom={zoom} onZoom={zoomTo}>
          {page && page.width > 0 && (
            <SlidePager
              key={`${page.width} ${jumps}`}
              deck={deck}
              current={current}
              onTurn={show}
              width={page.width}
              height={page.height}
              zoom={zoom}
              middleRef={middleRef}
            />
          )}
        </PinchArea>
      </View>
      <Panel style={isWide ? styles.sidePanel : styles.bottomPanel}>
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
            <ZoomButtons steps={SLIDE_ZOOM_STEPS} zoom={zoom} onZoom={zoomTo} />
          </View>
        </View>
        <ThumbnailStrip deck={deck} current={current} onChoose={jumpTo} horizontal={!isWide} />
      </Panel>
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
