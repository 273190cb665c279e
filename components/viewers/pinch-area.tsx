import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A pinch ends on a multiple of 5%. */
const STEPS_PER_WHOLE = 20;

interface PinchAreaProps {
  zoom: number;
  /** The first and the last are the limits. */
  steps: readonly number[];
  onZoom: (zoom: number) => void;
  /** The point that stays still, which should be the one that the content keeps when it is drawn afresh. */
  origin: 'top' | 'center';
  children: ReactNode;
}

/** Layout is too slow to follow fingers, so a pinch magnifies what is there and reports the zoom when it ends. */
export function PinchArea({ zoom, steps, onZoom, origin, children }: PinchAreaProps) {
  const [least, most] = [Math.min(...steps), Math.max(...steps)];
  const stretch = useSharedValue(1);
  const magnified = useAnimatedStyle(() => ({ transform: [{ scale: stretch.get() }] }));
  // The magnified content stays until its replacement is there.
  useLayoutEffect(() => stretch.set(1), [stretch, zoom]);

  const zoomAt = (scale: number) => {
    'worklet';
    return Math.min(Math.max(zoom * scale, least), most);
  };
  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    // On Android a scroll view cancels every gesture once a finger has moved one touch slop, and a pinch
    // waits for three. This worklet runs before the scroll view sees the second finger.
    .onTouchesDown(({ numberOfTouches }, gesture) => {
      'worklet';
      if (numberOfTouches === 2) gesture.activate();
    })
    .onUpdate(({ scale }) => {
      'worklet';
      stretch.set(zoomAt(scale) / zoom);
    })
    .onEnd(({ scale }, isFinished) => {
      'worklet';
      const next = isFinished ? Math.round(zoomAt(scale) * STEPS_PER_WHOLE) / STEPS_PER_WHOLE : zoom;
      stretch.set(next / zoom);
      if (next !== zoom) scheduleOnRN(onZoom, next);
    });

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y" userSelect="text">
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[styles.content, { transformOrigin: origin }, magnified]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
