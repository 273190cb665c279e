import { Image } from 'expo-image';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, PixelRatio, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption } from '@/components/ui/text';
import { MAX_ZOOM, MIN_ZOOM } from '@/constants/pdf-view-limits';
import { palette, space } from '@/constants/theme';
import type { RenderablePdf } from '@/lib/pdf/engine/engine';
import { clamp } from '@/lib/utils/clamp';
import type { PdfReaderProps } from '@/platform/pdf-reader/types';
import { type EngineDocument, useEngineDocument } from '@/platform/pdf-reader/use-engine-document';
import { usePagePicture } from '@/platform/pdf-reader/use-page-picture';

import { PinchArea } from '../pinch-area';

const ZOOM_LIMITS = [MIN_ZOOM, MAX_ZOOM];

/** Shows, as pictures drawn by pdf.js, a PDF that the native view rejects. */
export function EngineReader(props: PdfReaderProps) {
  const document = useEngineDocument(props);
  return document && <Pages {...props} {...document} />;
}

function Pages({ ref, pdf, usualShape, start, onPosition }: PdfReaderProps & EngineDocument) {
  const [zoom, setZoom] = useState(1);
  const width = useWindowDimensions().width * zoom;
  const height = Math.round(width / usualShape);
  const pitch = height + space.sm;
  const list = useRef<FlatList<number>>(null);
  const inDocument = (page: number) => clamp(page, 1, pdf.pageCount);
  const [firstPage] = useState(inDocument(start.page));
  const current = useRef(firstPage);
  const isDragged = useRef(false);

  function arriveAt(page: number) {
    current.current = inDocument(page);
    onPosition({ page: current.current });
  }

  function goToPage(page: number) {
    isDragged.current = false;
    arriveAt(page);
    list.current?.scrollToOffset({ offset: (current.current - 1) * pitch, animated: false });
  }

  useImperativeHandle(ref, () => ({ goToPage }));
  useEffect(() => void (isDragged.current = false), [pitch]);

  return (
    <PinchArea origin="top" steps={ZOOM_LIMITS} zoom={zoom} onZoom={setZoom}>
      <ScrollView horizontal contentContainerStyle={styles.across}>
        <View style={{ width }}>
          <FlatList
            ref={list}
            nestedScrollEnabled
            data={Array.from({ length: pdf.pageCount }, (_, index) => index + 1)}
            keyExtractor={String}
            getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
            initialScrollIndex={firstPage - 1}
            initialNumToRender={2}
            windowSize={3}
            renderItem={({ item }) => <Page pdf={pdf} page={item} width={width} height={height} />}
            // Zoom and rotation change every page's height.
            onContentSizeChange={() => isDragged.current || goToPage(current.current)}
            onScrollBeginDrag={() => (isDragged.current = true)}
            onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
              const line = contentOffset.y + Math.min(layoutMeasurement.height, pitch) / 2;
              if (isDragged.current) arriveAt(Math.floor(line / pitch) + 1);
            }}
          />
        </View>
      </ScrollView>
    </PinchArea>
  );
}

function Page({
  pdf,
  page,
  width,
  height,
}: {
  pdf: RenderablePdf;
  page: number;
  width: number;
  height: number;
}) {
  const { picture, hasFailed } = usePagePicture(pdf, page, width * PixelRatio.get());
  return (
    <View style={[styles.page, { height }]}>
      {picture ? (
        <Image
          source={picture}
          accessible
          accessibilityLabel={`Page ${page}`}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        hasFailed && <Caption size="md">{`Page ${page} can't be shown.`}</Caption>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  across: { flexGrow: 1, justifyContent: 'center' },
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    backgroundColor: palette.ground,
  },
});
