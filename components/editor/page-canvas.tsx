import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { palette } from '@/constants/theme';
import type { Change, Mark } from '@/lib/editor-state/changes';
import { beginTouch, type Effects, type Scene } from '@/lib/editor-state/touches';

import { Backdrop } from './backdrop';
import { DraftLayer, MarksLayer, type DraftHandle } from './overlay';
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
  const { page, frame, marks, runs, selected, tool } = scene;
  const { view, canvas } = control;
  const draftLayer = useRef<DraftHandle>(null);
  const [concealed, conceal] = useState<readonly Mark[]>(NOTHING);
  const [lifted, setLifted] = useState<string>();

  function draft(mark: Mark | null) {
    draftLayer.current?.show(mark);
    if (mark?.type !== 'ink') setLifted(mark?.key);
  }
  const finger = useOneFinger('page', (start) =>
    beginTouch({ ...scene, view }, start, { ...actions, setView: control.setView, draft, conceal }),
  );

  // The backdrop shows the file's own marks, unless they were changed.
  const changed = new Set<Change>(changes);
  const drawn = marks.filter((mark) => changed.has(mark) && mark.key !== lifted && !concealed.includes(mark));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(finger, ...twoFingers(control.pan, control.zoom))}>
      <View
        testID="page-canvas"
        collapsable={false}
        onLayout={control.onLayout}
        // A browser would follow a tap with a click on the dialog that the tap opened.
        onTouchEnd={(event) => event.cancelable && event.preventDefault()}
        style={styles.canvas}
      >
        {canvas.width > 0 && (
          <>
            <Backdrop key={page} {...{ session, page, changes, frame, view, canvas }} />
            <MarksLayer
              marks={drawn}
              selected={lifted ? undefined : selected}
              runs={tool === 'text' ? runs : NOTHING}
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
