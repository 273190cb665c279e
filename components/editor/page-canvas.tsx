import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { palette } from '@/constants/theme';
import type { Change, Annotation } from '@/lib/editor-state/changes';
import { beginTouch, fillsFields, type Effects, type Scene } from '@/lib/editor-state/touches';

import { Backdrop } from './backdrop';
import { DraftLayer, AnnotationsLayer, type DraftHandle } from './overlay';
import { useDoubleTapGuard } from './use-double-tap-guard';
import type { EditSession } from './use-edit-session';
import { twoFingers, useOneFinger } from './use-gestures';
import type { PageViewControl } from './use-page-view';

export type PageActions = Omit<Effects, 'setView' | 'draft' | 'conceal'>;

interface PageCanvasProps {
  session: EditSession;
  changes: readonly Change[];
  scene: Omit<Scene, 'view'>;
  control: PageViewControl;
  actions: PageActions;
}

const NOTHING: readonly never[] = [];

export function PageCanvas({ session, changes, scene, control, actions }: PageCanvasProps) {
  const { page, frame, annotations, runs, fields, selected, tool } = scene;
  const { view, canvas } = control;
  const draftLayer = useRef<DraftHandle>(null);
  const [concealed, conceal] = useState<readonly Annotation[]>(NOTHING);
  const [lifted, setLifted] = useState<string>();

  function draft(annotation: Annotation | null) {
    draftLayer.current?.show(annotation);
    if (annotation?.type !== 'ink') setLifted(annotation?.key);
  }
  const guard = useDoubleTapGuard();
  const finger = useOneFinger('page', (start) => {
    const touch = beginTouch({ ...scene, view }, start, {
      ...actions,
      setView: control.setView,
      draft,
      conceal,
    });
    return guard.guarded(touch, start);
  });

  // The backdrop shows the file's own annotations, unless they were changed.
  const changed = new Set<Change>(changes);
  const drawn = annotations.filter(
    (annotation) => changed.has(annotation) && annotation.key !== lifted && !concealed.includes(annotation),
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(finger, ...twoFingers(control.pan, control.zoom))}>
      <View
        testID="page-canvas"
        collapsable={false}
        onLayout={control.onLayout}
        onTouchStart={guard.onTouchStart}
        // A browser would follow a tap with a click on the dialog that the tap opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        style={styles.canvas}
      >
        {canvas.width > 0 && (
          <>
            <Backdrop key={page} {...{ session, page, changes, frame, view, canvas }} />
            <AnnotationsLayer
              annotations={drawn}
              selected={lifted ? undefined : selected}
              runs={tool === 'text' ? runs : NOTHING}
              fields={fillsFields(tool) ? fields : NOTHING}
              frame={frame}
              view={view}
            />
            <DraftLayer ref={draftLayer} frame={frame} view={view} />
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: palette.hairline },
});
