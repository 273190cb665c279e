import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { border, palette, space } from '@/constants/theme';
import type { Annotation } from '@/lib/editor-state/changes';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import type { PageView } from '@/lib/editor-state/view';
import type { Box, FormField, TextRun } from '@/lib/pdf/edit/edit-op';

import { AnnotationShape } from './annotation-shape';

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

function Selection({ annotation, frame, view }: Placed & { annotation: Annotation }) {
  const { x, y, width, height } = frame.regionOf(annotation);
  const dp = 1 / view.scale;
  return (
    <G stroke={palette.blue} strokeWidth={border.thin * dp}>
      <Rect x={x} y={y} width={width} height={height} fill="none" />
      {annotation.type === 'signature' && (
        <Circle cx={x + width} cy={y + height} r={space.sm * dp} fill={palette.blueDeep} />
      )}
    </G>
  );
}

function outlinesOf(targets: readonly (Box & { problem: string | null })[], frame: PageFrame): string {
  const regions = targets.filter(({ problem }) => !problem).map((target) => frame.regionOf(target));
  return regions.map(({ x, y, width, height }) => `M${x} ${y}h${width}v${height}h${-width}z`).join('');
}

interface AnnotationsLayerProps extends Placed {
  annotations: readonly Annotation[];
  selected: Annotation | undefined;
  /** Outlined, to show what can be tapped. */
  runs: readonly TextRun[];
  /** Tinted, since an empty field may have no border. */
  fields: readonly FormField[];
}

export function AnnotationsLayer({
  annotations,
  selected,
  runs,
  fields,
  frame,
  view,
}: AnnotationsLayerProps) {
  const outlines = outlinesOf([...runs, ...fields], frame);
  const tinted = outlinesOf(fields, frame);
  const shapes = annotations.map((annotation) => (
    <AnnotationShape key={annotation.key} annotation={annotation} frame={frame} />
  ));
  return (
    <Layer view={view}>
      {tinted !== '' && <Path d={tinted} fill={palette.blue} fillOpacity={0.12} />}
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
      {selected && <Selection annotation={selected} frame={frame} view={view} />}
    </Layer>
  );
}

export interface DraftHandle {
  show(annotation: Annotation | null): void;
}

/** Holds the annotation under the finger in a state of its own, so that a moving finger redraws nothing else. */
export function DraftLayer({ ref, frame, view }: Placed & { ref: Ref<DraftHandle> }) {
  const [annotation, show] = useState<Annotation | null>(null);
  useImperativeHandle(ref, () => ({ show }), []);
  if (!annotation) return null;
  return (
    <Layer view={view}>
      <AnnotationShape annotation={annotation} frame={frame} />
      {annotation.type !== 'ink' && <Selection annotation={annotation} frame={frame} view={view} />}
    </Layer>
  );
}

const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' } });
