import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { PageFrame } from '@/lib/editor-state/page-frame';
import {
  canvasToShown,
  constrained,
  fullWidth,
  WHOLE_PAGE,
  zoomed,
  type PageView,
} from '@/lib/editor-state/view';
import type { Point } from '@/lib/pdf/edit/edit-op';

export type PageViewControl = ReturnType<typeof usePageView>;

/** The zoom and position of the editor's page. Each new page starts whole or, in landscape, at full width. */
export function usePageView(frame: PageFrame, isLandscape: boolean) {
  const [canvas, setCanvas] = useState({ width: 0, height: 0 });
  const [wanted, setWanted] = useState<{ frame: PageFrame; isLandscape: boolean; view: PageView }>();
  const initial = isLandscape ? fullWidth(frame, canvas) : WHOLE_PAGE;
  const viewOf = (state: typeof wanted) =>
    constrained(
      state?.frame === frame && state.isLandscape === isLandscape ? state.view : initial,
      frame,
      canvas,
    );
  const update = (next: (view: PageView) => PageView) =>
    setWanted((state) => ({ frame, isLandscape, view: next(viewOf(state)) }));

  const view = viewOf(wanted);
  const middle = { x: canvas.width / 2, y: canvas.height / 2 };
  return {
    view,
    canvas,
    /** The shown point in the middle of the canvas. */
    focus: canvasToShown(view, middle),
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
      if (layout.width > 0) setCanvas({ width: layout.width, height: layout.height });
    },
    setView: (next: PageView) => update(() => next),
    pan: (by: Point) => update((old) => ({ ...old, x: old.x + by.x, y: old.y + by.y })),
    zoom: (factor: number, around?: Point) =>
      update((old) => zoomed(old, factor, around ?? middle, frame, canvas)),
  };
}
