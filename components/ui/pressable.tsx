import { useId } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { DOUBLE_TAP_MS, DOUBLE_TAP_SLOP } from '@/constants/double-tap';

interface Tap {
  x: number;
  y: number;
  time: number;
}

/** Null for a press by a keyboard or a screen reader. The time is the event's, so a busy thread can't stretch it. */
function tapOf(event: GestureResponderEvent | undefined): Tap | null {
  if (!event?.nativeEvent?.pageX && !event?.nativeEvent?.pageY) return null;
  const { pageX, pageY, timestamp } = event.nativeEvent;
  return { x: pageX, y: pageY, time: timestamp ?? event.timeStamp };
}

const isDoubleTap = (first: Tap, second: Tap) =>
  Math.abs(second.time - first.time) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_SLOP;

let previous: { tap: Tap; firstTarget: string } | null = null;

/** Records a tap. If it continues a double or triple tap, gives the target of the first one. */
function recordTap(tap: Tap | null, target: string): string | undefined {
  const firstTarget = tap && previous && isDoubleTap(previous.tap, tap) ? previous.firstTarget : undefined;
  previous = tap && { tap, firstTarget: firstTarget ?? target };
  return firstTarget;
}

/** For an area that takes touches without a Pressable. True if the touch continues a double tap on something else. */
export function isStrayTap(tap: Tap, target: string): boolean {
  const firstTarget = recordTap(tap, target);
  return firstTarget !== undefined && firstTarget !== target;
}

export interface DoubleTapProps {
  /** What the control acts on. Its label by default; give this where the label changes with each press. */
  subject?: string;
  /** `always` for a harmless control that is pressed across screens, `never` for one that opens a screen. */
  takesSecondTap?: 'always' | 'never';
}

interface PressableProps extends Omit<NativePressableProps, 'onPress'>, DoubleTapProps {
  onPress: () => void;
}

/**
 * Every control is built on this. It ignores the second tap of a double tap unless it also took the first,
 * so a control that has just appeared or moved under the finger does nothing.
 */
export function Pressable({ onPress, subject, takesSecondTap, ...props }: PressableProps) {
  // A list reuses one instance for many rows, so the instance alone does not identify the target.
  const target = `${useId()} ${subject ?? props['aria-label']}`;
  const press = (event?: GestureResponderEvent) => {
    const firstTarget = recordTap(tapOf(event), target);
    const isRepeat = firstTarget === target && takesSecondTap !== 'never';
    if (firstTarget === undefined || isRepeat || takesSecondTap === 'always') onPress();
  };
  return <NativePressable {...props} onPress={press} />;
}
