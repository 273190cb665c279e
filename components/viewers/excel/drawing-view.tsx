import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Caption } from '@/components/ui/text';
import { Highlighted } from '@/components/viewers/find/highlighted';
import { useHighlights } from '@/components/viewers/find/use-find';
import { ChartView, PictureView } from '@/components/viewers/graphics';
import { palette, space } from '@/constants/theme';
import type { Grid } from '@/lib/formats/excel/grid/grid';
import { TEXT_DP_PER_POINT } from '@/lib/formats/excel/grid/metrics';
import type { Drawing } from '@/lib/formats/excel/model';
import { isMetafile, pictureUri } from '@/lib/formats/pictures/picture';

import { mirrorOf } from './cells';
import { sheetColors } from './sheet-colors';

export const DrawingView = memo(function DrawingView({ grid, drawing }: { grid: Grid; drawing: Drawing }) {
  const { content } = drawing;
  const { marksIn } = useHighlights();
  const [left, top] = [grid.columns.at(drawing.left), grid.rows.at(drawing.top)];
  const [width, height] = [grid.columns.at(drawing.right) - left, grid.rows.at(drawing.bottom) - top];
  if (width <= 0 || height <= 0) return null;
  const place = [styles.floating, { left, top, width }, mirrorOf(grid)];

  if (content.kind === 'chart') {
    return (
      <View style={place}>
        <ChartView chart={content.chart} width={width} height={height} scale={TEXT_DP_PER_POINT} />
      </View>
    );
  }
  if (content.kind === 'picture' && isMetafile(content.picture)) {
    return (
      <View style={place}>
        <PictureView picture={content.picture} width={width} height={height} label="Picture" />
      </View>
    );
  }
  if (content.kind === 'picture') {
    return (
      <View style={[place, { height }]}>
        <Image
          accessibilityLabel="Picture"
          source={{ uri: pictureUri(content.picture) }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </View>
    );
  }
  if (content.kind === 'text') {
    return (
      <View style={place}>
        <Text allowFontScaling={false} style={styles.textBox}>
          <Highlighted text={content.text} marks={marksIn(content.text)} />
        </Text>
      </View>
    );
  }
  return (
    <View style={[place, styles.placeholder, { height }]}>
      <View style={styles.label}>
        <Icon name="hide-image" size={16} color={palette.textSoft} />
        <Caption allowFontScaling={false} style={styles.labelText}>
          {content.label}
        </Caption>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  floating: { position: 'absolute', pointerEvents: 'none' },
  textBox: {
    padding: space.xs,
    borderWidth: 1,
    borderColor: sheetColors.headerLine,
    fontSize: 13,
    color: sheetColors.ink,
    backgroundColor: sheetColors.paper,
  },
  // Charts often lie over cells with nothing behind them, so the cells show through.
  placeholder: {
    alignItems: 'flex-start',
    overflow: 'hidden',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.textSoft,
    backgroundColor: 'rgba(241, 243, 244, 0.6)',
  },
  label: {
    flexDirection: 'row',
    gap: space.xs,
    maxWidth: '100%',
    padding: space.xs,
    backgroundColor: palette.surfaceDeep,
  },
  labelText: { flexShrink: 1 },
});
