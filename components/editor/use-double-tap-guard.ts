import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { isStrayTap } from '@/components/ui/pressable';
import { DOUBLE_TAP_SLOP } from '@/constants/double-tap';
import { distance } from '@/lib/editor-state/hit-test';
import type { Touch } from '@/lib/editor-state/touches';
import type { Point } from '@/lib/pdf/edit/edit-op';

class DoubleTapGuard {
  private isStray = false;

  /** Gesture events carry no time, so the guard reads the view's own touch events. */
  readonly onTouchStart = ({ nativeEvent, timeStamp }: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = nativeEvent.changedTouches[0] ?? nativeEvent;
    this.isStray = isStrayTap({ x, y, time: nativeEvent.timestamp ?? timeStamp }, 'page');
  };

  /** Drops a stray tap. A drag always counts. */
  guarded(touch: Touch, start: Point): Touch {
    let isDrag = false;
    return {
      ...touch,
      move(point) {
        isDrag ||= distance(point, start) > DOUBLE_TAP_SLOP;
        touch.move(point);
      },
      lift: () => {
        if (this.isStray && !isDrag) touch.cancel();
        else touch.lift();
        this.isStray = false;
      },
    };
  }
}

/** Gives the page the kit's double-tap rule: a double tap on a dialog's Done must not tick the box beneath it. */
export const useDoubleTapGuard = () => useState(() => new DoubleTapGuard())[0];
