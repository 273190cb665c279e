import { Image } from 'expo-image';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/text';
import { palette, space } from '@/constants/theme';
import { uncropped } from '@/lib/formats/pictures/crop';
import { pictureUri } from '@/lib/formats/pictures/picture';
import type { Figure } from '@/lib/formats/word/model';

import { type Frame, LINE_COLOR } from './frame';

const SIDES = { left: 'flex-start', justify: 'flex-start', center: 'center', right: 'flex-end' } as const;
/** An empty frame need not be as tall as the picture that it stands for. */
const TALLEST_PLACEHOLDER = 96;

function uriOf(load: Figure['load']): string | null {
  const picture = load();
  return picture && pictureUri(picture);
}

export function PictureView({ figure, width }: { figure: Figure; width: number }) {
  const { load, label, crop } = figure;
  const uri = uriOf(load);
  const [failed, setFailed] = useState<Figure['load']>();
  const height = (width * figure.heightPt) / figure.widthPt;

  if (!uri || failed === load) {
    return (
      <View style={[styles.placeholder, { width, minHeight: Math.min(height, TALLEST_PLACEHOLDER) }]}>
        <Caption numberOfLines={height < TALLEST_PLACEHOLDER / 2 ? 1 : 3} style={styles.label}>
          {label}
        </Caption>
      </View>
    );
  }
  return (
    <View style={[styles.window, { width, height }]}>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="fill"
        cachePolicy="none"
        onError={() => setFailed(() => load)}
        style={[styles.picture, uncropped(crop, width, height)]}
      />
    </View>
  );
}

/** A picture fits the screen until it is zoomed, and then scrolls sideways. */
export function FigureView({ figure, frame }: { figure: Figure; frame: Frame }) {
  const width = Math.min(figure.widthPt * frame.scale, frame.width * Math.max(frame.zoom, 1));
  const picture = <PictureView figure={figure} width={width} />;
  if (width > frame.width) {
    return (
      <ScrollView horizontal style={styles.figure}>
        {picture}
      </ScrollView>
    );
  }
  return <View style={[styles.figure, { alignItems: SIDES[figure.align ?? 'left'] }]}>{picture}</View>;
}

const styles = StyleSheet.create({
  figure: { flexGrow: 0, marginVertical: space.xs },
  window: { overflow: 'hidden' },
  picture: { position: 'absolute' },
  placeholder: {
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: LINE_COLOR,
    backgroundColor: palette.surface,
  },
  label: { textAlign: 'center' },
});
