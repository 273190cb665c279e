import { useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

import type { Touch } from '@/lib/editor-state/touches';
import type { Point } from '@/lib/pdf/edit/edit-op';

function oneFinger(held: { touch?: Touch }, testId: string, begin: (point: Point) => Touch): PanGesture {
  return Gesture.Pan()
    .withTestId(testId)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => void (held.touch = begin({ x, y })))
    .onStart(({ x, y }) => held.touch?.move({ x, y }))
    .onUpdate(({ x, y }) => held.touch?.move({ x, y }))
    .onFinalize(({ state, numberOfPointers }) => {
      // On Android a finger that never moved ends as a failure, and so does one that a second finger joins.
      if (state === State.END || (state === State.FAILED && numberOfPointers <= 1)) held.touch?.lift();
      else held.touch?.cancel();
      held.touch = undefined;
    });
}

/** Follows one finger from the moment it touches, taps included. */
export function useOneFinger(testId: string, begin: (point: Point) => Touch): PanGesture {
  const [held] = useState({});
  return oneFinger(held, testId, begin);
}

export const twoFingers = (onPan: (by: Point) => void, onZoom: (factor: number, around: Point) => void) => [
  Gesture.Pan()
    .runOnJS(true)
    .minPointers(2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onPan({ x: changeX, y: changeY })),
  Gesture.Pinch()
    .withTestId('pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => onZoom(scaleChange, { x: focalX, y: focalY })),
];
