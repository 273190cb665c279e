import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from '@/components/ui/icon-button';
import { Label } from '@/components/ui/text';
import { border, palette, space } from '@/constants/theme';
import { WORD_ZOOM_STEPS } from '@/constants/word-limits';

const LEAST = Math.min(...WORD_ZOOM_STEPS);
const MOST = Math.max(...WORD_ZOOM_STEPS);

interface ZoomProps {
  zoom: number;
  onZoom: (zoom: number) => void;
}

/** Reflowing is too slow to follow fingers, so a pinch magnifies what is there and reflows when it ends. */
export function PinchArea({ zoom, onZoom, children }: ZoomProps & { children: ReactNode }) {
  const stretch = useSharedValue(1);
  const pinch = Gesture.Pinch()
    // Otherwise the list takes the touch as soon as either finger moves up or down.
    .onTouchesDown(({ numberOfTouches }, gesture) => {
      'worklet';
      if (numberOfTouches === 2) gesture.activate();
    })
    .onUpdate(({ scale }) => {
      'worklet';
      stretch.set(Math.min(Math.max(zoom * scale, LEAST), MOST) / zoom);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(onZoom, Math.round(zoom * stretch.get() * 20) / 20);
    })
    .onFinalize(() => {
      'worklet';
      stretch.set(1);
    });
  const magnified = useAnimatedStyle(() => ({ transform: [{ scale: stretch.get() }] }));

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y" userSelect="text">
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.content, magnified]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

export function ZoomBar({ zoom, onZoom }: ZoomProps) {
  const smaller = WORD_ZOOM_STEPS.findLast((step) => step < zoom);
  const larger = WORD_ZOOM_STEPS.find((step) => step > zoom);
  return (
    <View style={styles.bar}>
      <IconButton
        icon="zoom-out"
        label="Zoom out"
        disabled={!smaller}
        onPress={() => onZoom(smaller ?? zoom)}
      />
      <Label size="md" aria-live="polite" style={styles.percent}>
        {Math.round(zoom * 100)}%
      </Label>
      <IconButton icon="zoom-in" label="Zoom in" disabled={!larger} onPress={() => onZoom(larger ?? zoom)} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    borderTopWidth: border.thick,
    borderColor: palette.blue,
  },
  percent: { minWidth: 56, textAlign: 'center' },
});
