import { PixelRatio, View } from 'react-native';
import Svg from 'react-native-svg';

import type { VectorDrawing } from '@/lib/formats/vector/model';

import { VectorShapes } from './vector-shapes';

/** Android paints an Svg into a bitmap of its own size, and crashes on one over 100 MB. */
const MOST_PIXELS = 4_000_000;

interface Props {
  drawing: VectorDrawing;
  width: number;
  height: number;
  label: string;
  /** What a screen reader says after the label. */
  hint?: string;
}

/** A drawing, stretched to this size. */
export default function VectorView({ drawing, width, height, label, hint }: Props) {
  const scale = Math.max(1, PixelRatio.get() * Math.sqrt((width * height) / MOST_PIXELS));
  const painted = { width: width / scale, height: height / scale };
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={label}
      accessibilityHint={hint || undefined}
      style={{ width, height, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' }}
    >
      <View style={{ ...painted, transform: [{ scale }] }}>
        <Svg {...painted}>
          <VectorShapes drawing={drawing} {...painted} />
        </Svg>
      </View>
    </View>
  );
}
