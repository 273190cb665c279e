import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { border, palette, space } from '@/constants/theme';
import type { Mark } from '@/lib/editor-state/changes';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import type { PageView } from '@/lib/editor-state/view';
import type { TextRun } from '@/lib/pdf/edit/edit-op';

import { MarkShape } from './mark-shape';

interface Placed {
  frame: PageFrame;
  view: PageView;
}

/** As large as the canvas at any zoom, because Android keeps a bitmap of each Svg's full size. */
function Layer({ view, children }: { view: PageView; children: ReactNode }) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <G transform={`translate(${view.x} ${view.y}) scale(${view.scale})`}>{children}</G>
      </Svg>
    </View>
  );
}

function Selection({ mark, frame, view }: Placed & { mark: Mark }) {
  const { x, y, width, height } = frame.regionOf(mark);
  const dp = 1 / view.scale;
  return (
    <G stroke={palette.blue} strokeWidth={border.thin * dp}>
      <Rect x={x} y={y} width={width} height={height} fill="none" />
      {mark.type === 'signature' && (
        <Circle cx={x + width} cy={y + height} r={space.sm * dp} fill={palette.blueDeep} />
      )}
    </G>
  );
}

function outlinesOf(runs: readonly TextRun[], frame: PageFrame): string {
  const regions = runs.filter((run) => !run.problem).map((run) => frame.regionOf(run));
  return regions.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`).join('');
}

interface MarksLayerProps extends Placed {
  marks: readonly Mark[];
  selected: Mark | undefined;
  /** Outlined, to show what can be tapped. */
  runs: readonly TextRun[];
}

export function MarksLayer({ marks, selected, runs, frame, view }: MarksLayerProps) {
  const outlines = outlinesOf(runs, frame);
  const shapes = marks.map((mark) => <MarkShape key={mark.key} mark={mark} frame={frame} />);
  return (
    <Layer view={view}>
      {outlines !== '' && (
        <Path
          d={outlines}
          fill="none"
          stroke={palette.blue}
          strokeOpacity={0.5}
          strokeWidth={1 / view.scale}
        />
      )}
      {shapes}
      {selected && <Selection mark={selected} frame={frame} view={view} />}
    </Layer>
  );
}

export interface DraftHandle {
  show(mark: Mark | null): void;
}

/** Holds the mark under the finger in a state of its own, so that a moving finger redraws nothing else. */
export function DraftLayer({ ref, frame, view }: Placed & { ref: Ref<DraftHandle> }) {
  const [mark, show] = useState<Mark | null>(null);
  useImperativeHandle(ref, () => ({ show }), []);
  if (!mark) return null;
  return (
    <Layer view={view}>
      <MarkShape mark={mark} frame={frame} />
      {mark.type !== 'ink' && <Selection mark={mark} frame={frame} view={view} />}
    </Layer>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' } });
