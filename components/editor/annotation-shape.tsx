import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { palette } from '@/constants/theme';
import type { Annotation } from '@/lib/editor-state/changes';
import type { PageFrame } from '@/lib/editor-state/page-frame';
import { pathOf } from '@/lib/editor-state/strokes';
import { HIGHLIGHTER_OPACITY } from '@/lib/pdf/edit/edit-op';

import { AddedText } from './added-text';

export const PEN = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** One annotation, in shown coordinates. */
export const AnnotationShape = memo(function AnnotationShape({
  annotation,
  frame,
}: {
  annotation: Annotation;
  frame: PageFrame;
}) {
  const { x, y, width, height } = frame.regionOf(annotation);
  switch (annotation.type) {
    case 'ink': {
      const { points, tool } = annotation.payload;
      const path = pathOf([points.map((point) => frame.toShown(point))]);
      const opacity = tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1;
      return (
        <Path
          {...PEN}
          d={path}
          stroke={annotation.color}
          strokeWidth={annotation.payload.width}
          strokeOpacity={opacity}
        />
      );
    }
    case 'signature': {
      const strokes = annotation.payload.strokes.map((points) =>
        points.map((point) => ({ x: x + point.x * width, y: y + point.y * height })),
      );
      return (
        <Path
          {...PEN}
          d={pathOf(strokes)}
          stroke={annotation.color}
          strokeWidth={annotation.payload.width * width}
        />
      );
    }
    case 'note': {
      const ruling = [0.3, 0.5, 0.7].map((down) =>
        [0.2, 0.8].map((across) => ({ x: x + across * width, y: y + down * height })),
      );
      return (
        <G stroke={palette.text} strokeWidth={width / 24}>
          <Rect x={x} y={y} width={width} height={height} fill={annotation.color} />
          <Path d={pathOf(ruling)} />
        </G>
      );
    }
    case 'textAdd':
      return <AddedText annotation={annotation} corner={{ x, y }} />;
  }
});
