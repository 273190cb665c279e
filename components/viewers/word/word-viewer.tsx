import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Label } from '@/components/ui/text';
import { useDocumentModel } from '@/components/viewers/use-document-model';
import { border, palette, space } from '@/constants/theme';
import { WORD_ZOOM_STEPS } from '@/constants/word-limits';
import { readWord } from '@/lib/formats/word/read-word';
import { type ScreenItem, screenItems } from '@/lib/formats/word/screen-items';

import { Opening } from '../opening';
import { PinchArea } from '../pinch-area';
import { useReadingPosition } from '../reading-position';
import type { ViewerProps } from '../viewer-props';
import { ZoomButtons } from '../zoom-buttons';
import { DocumentList } from './document-list';

/** Makes Word's usual 11 points about the size of a phone's body text. */
const UNITS_PER_POINT = 1.4;

export default function WordViewer({ path, format, onFailure }: ViewerProps) {
  const [preview, setPreview] = useState<ScreenItem[]>();
  const { start } = useReadingPosition('block');
  const opensAtTop = !start || (start.block === 0 && !start.row && !start.fraction);
  const { model, progress } = useDocumentModel(
    path,
    async (bytes, work) =>
      screenItems(
        await readWord(
          bytes,
          format,
          work,
          opensAtTop ? (opening) => setPreview(screenItems(opening)) : undefined,
        ),
      ),
    onFailure,
  );
  const items = model ?? preview;
  if (model?.length === 0)
    return <EmptyState icon="notes" title="No text" message="This document is empty." />;
  if (!items?.length) return <Opening fraction={progress} />;

  return (
    <View style={styles.filling}>
      <Reflowed items={items} isWhole={model !== undefined} />
      {!model && (
        <View style={styles.progress}>
          <ProgressBar label="Reading the rest" fraction={progress} height={4} />
        </View>
      )}
    </View>
  );
}

function Reflowed({ items, isWhole }: { items: ScreenItem[]; isWhole: boolean }) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [zoom, setZoom] = useState(1);
  // The system's text size is part of the scale, so that columns and pictures grow with the words.
  const frame = { width: width - 2 * space.md, scale: UNITS_PER_POINT * fontScale * zoom, zoom };

  return (
    <View
      style={styles.filling}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || windowWidth)}
    >
      <PinchArea origin="top" steps={WORD_ZOOM_STEPS} zoom={zoom} onZoom={setZoom}>
        <DocumentList items={items} isWhole={isWhole} frame={frame} />
      </PinchArea>
      <View style={styles.zoomBar}>
        <ZoomButtons steps={WORD_ZOOM_STEPS} zoom={zoom} onZoom={setZoom}>
          <Label size="md" aria-live="polite" style={styles.percent}>
            {Math.round(zoom * 100)}%
          </Label>
        </ZoomButtons>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  progress: { position: 'absolute', top: 0, left: 0, right: 0 },
  zoomBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderTopWidth: border.thick,
    borderColor: palette.blue,
  },
  percent: { minWidth: 56, textAlign: 'center' },
});
