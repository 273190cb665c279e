import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/ui/button';
import { ChoiceGroup } from '@/components/ui/choice-group';
import { FormDialog } from '@/components/ui/form-dialog';
import { Caption } from '@/components/ui/text';
import { INK_COLORS } from '@/constants/ink';
import { MAX_SAVED_SIGNATURES } from '@/constants/pdf-editor-limits';
import { border, corner, palette, space } from '@/constants/theme';
import { pathOf, SIGNATURE_PEN_WIDTH } from '@/lib/editor-state/strokes';
import type { Point } from '@/lib/pdf/edit/edit-op';
import { clamp } from '@/lib/utils/clamp';
import { showError } from '@/stores/notices';
import { keepSignature, useSignatures } from '@/stores/signatures';

import { PEN } from './annotation-shape';
import { signaturePicture } from './signature-picture';
import { useOneFinger } from './use-gestures';

const PAD_HEIGHT = 180;
const KEEPING = [
  { value: true, label: 'Save it' },
  { value: false, label: 'Use once' },
];

interface SignaturePadProps {
  onDone: (strokes: Point[][]) => void;
  onClose: () => void;
}

export function SignaturePad({ onDone, onClose }: SignaturePadProps) {
  const hasRoom = useSignatures((state) => state.signatures.length < MAX_SAVED_SIGNATURES);
  const [keeps, setKeeps] = useState(true);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  const [live, setLive] = useState<Point[]>([]);
  const [width, setWidth] = useState(Infinity);

  const finger = useOneFinger('signature', (start) => {
    const points = [start];
    function finish() {
      setLive([]);
      setStrokes((before) => [...before, points]);
    }
    return {
      move({ x, y }) {
        points.push({ x: clamp(x, 0, width), y: clamp(y, 0, PAD_HEIGHT) });
        setLive([...points]);
      },
      lift: finish,
      // A palm that brushes the pad must not cost the stroke.
      cancel: finish,
    };
  });

  function done() {
    if (keeps && hasRoom) keepSignature(pathOf(strokes), () => signaturePicture(strokes)).catch(showError);
    onDone(strokes);
  }

  const ink = { ...PEN, stroke: INK_COLORS.Black, strokeWidth: SIGNATURE_PEN_WIDTH };
  const isDrawn = strokes.length > 0;
  return (
    <FormDialog
      title="Draw your signature"
      hasInput={isDrawn}
      canSubmit={isDrawn}
      submitLabel="Place"
      onSubmit={done}
      onClose={onClose}
    >
      <View style={styles.frame}>
        <GestureDetector gesture={finger}>
          <View
            accessible
            role="img"
            aria-label="Signature pad"
            collapsable={false}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.pad}
          >
            <View style={styles.line} />
            <Svg width="100%" height="100%" style={styles.ink}>
              {isDrawn && <Path {...ink} d={pathOf(strokes)} />}
              {live.length > 0 && <Path {...ink} d={pathOf([live])} />}
            </Svg>
          </View>
        </GestureDetector>
      </View>
      <Button
        compact
        variant="plain"
        label="Start again"
        disabled={!isDrawn}
        onPress={() => setStrokes([])}
      />
      {hasRoom ? (
        <ChoiceGroup label="For next time" choices={KEEPING} value={keeps} onChange={setKeeps} />
      ) : (
        <Caption>{`You have ${MAX_SAVED_SIGNATURES} saved signatures, so this one is used once. Delete one to make room.`}</Caption>
      )}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: border.thick,
    borderColor: palette.blue,
    borderRadius: corner.control,
    backgroundColor: palette.ground,
  },
  pad: { height: PAD_HEIGHT, overflow: 'hidden' },
  ink: { position: 'absolute', pointerEvents: 'none' },
  line: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.xxl,
    height: border.thin,
    backgroundColor: palette.hairline,
  },
});
