import { useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Caption } from '@/components/ui/text';
import { Highlighted } from '@/components/viewers/find/highlighted';
import { ChartView, PictureView } from '@/components/viewers/graphics';
import { palette, space } from '@/constants/theme';
import { uncropped } from '@/lib/formats/pictures/crop';
import type { Figure } from '@/lib/formats/word/model';
import { textOfBlock } from '@/lib/formats/word/reading-order';

import { type Frame, LINE_COLOR } from './frame';
import { useMarks } from './use-marks';

const SIDES = { left: 'flex-start', justify: 'flex-start', center: 'center', right: 'flex-end' } as const;
/** An empty frame need not be as tall as the picture that it stands for. */
const TALLEST_PLACEHOLDER = 96;

/** A chart that is narrowed to fit keeps its text at least this many screen units for each point. */
const LEAST_CHART_SCALE = 0.9;

export function FigureContent({ figure, width }: { figure: Figure; width: number }) {
  const { load, label, crop, chart, transform } = figure;
  const picture = useMemo(() => load(), [load]);
  const height = (width * figure.heightPt) / figure.widthPt;
  if (chart) {
    const scale = Math.max(width / figure.widthPt, LEAST_CHART_SCALE);
    return <ChartView chart={chart} width={width} height={height} scale={scale} />;
  }
  if (!picture) {
    return (
      <View style={[styles.placeholder, { width, minHeight: Math.min(height, TALLEST_PLACEHOLDER) }]}>
        <Caption numberOfLines={height < TALLEST_PLACEHOLDER / 2 ? 1 : 3} style={styles.label}>
          {label}
        </Caption>
      </View>
    );
  }
  const upright = {
    width: width * (transform?.widthRatio ?? 1),
    height: height * (transform?.heightRatio ?? 1),
  };
  const whole = uncropped(crop, upright.width, upright.height);
  const turned = transform && {
    transform: [
      { rotate: `${transform.rotation}deg` },
      { scaleX: transform.flipH ? -1 : 1 },
      { scaleY: transform.flipV ? -1 : 1 },
    ],
  };
  return (
    <View style={[styles.centered, { width, height }]}>
      <View style={[styles.window, upright, turned]}>
        <View style={[styles.picture, whole]}>
          <PictureView picture={picture} label={label} width={whole.width} height={whole.height} />
        </View>
      </View>
    </View>
  );
}

/** A chart's words can't be marked in its drawing, so the line of its data that has the match is shown above it. */
function ChartMatch({ figure }: { figure: Figure }) {
  const text = textOfBlock(figure, false);
  const { marks, view } = useMarks(figure, text, 0, () => 0);
  const mark = marks.find(({ isCurrent }) => isCurrent) ?? marks[0];
  if (!mark) return null;
  const from = text.lastIndexOf('\n', mark.start) + 1;
  const line = text.slice(from, `${text}\n`.indexOf('\n', mark.end));
  return (
    <View ref={view} collapsable={false}>
      <Caption size="md">
        <Highlighted text={line.replace(/[\t\n]/g, '\u2003')} marks={marks} from={from} />
      </Caption>
    </View>
  );
}

/** A picture fits the screen until it is zoomed, and then scrolls sideways. */
export function FigureView({ figure, frame }: { figure: Figure; frame: Frame }) {
  const width = Math.min(figure.widthPt * frame.scale, frame.width * Math.max(frame.zoom, 1));
  const content = <FigureContent figure={figure} width={width} />;
  return (
    <>
      {(figure.chart ?? figure.chartLines) && <ChartMatch figure={figure} />}
      {width > frame.width ? (
        <ScrollView horizontal style={styles.figure}>
          {content}
        </ScrollView>
      ) : (
        <View style={[styles.figure, { alignItems: SIDES[figure.align ?? 'left'] }]}>{content}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 0, marginVertical: space.xs },
  centered: { alignItems: 'center', justifyContent: 'center' },
  window: { overflow: 'hidden', flexShrink: 0 },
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
