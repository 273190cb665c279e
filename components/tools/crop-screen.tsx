import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button, ButtonRow } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { border, palette, space, TOUCH_TARGET } from '@/constants/theme';
import { movedCorner, turned, type Corner } from '@/lib/pdf/images/crop';
import { NO_EDIT, type ImageEdit } from '@/lib/pdf/images/redraw';
import type { Photo } from '@/platform/images';

import { fitted, TurnedPhoto, type Size } from './photo-views';

const CORNERS = (['top', 'bottom'] as const).flatMap((down) =>
  (['left', 'right'] as const).map((across) => ({ down, across })),
);
/** How far a screen reader's swipe moves a corner, as a fraction of the photo. */
const STEP = 0.05;
const STEPS = [{ name: 'increment' }, { name: 'decrement' }];
/** Room around the photo for the half of each handle that sticks out. Android sends it no touches otherwise. */
const RIM = TOUCH_TARGET / 2;

interface HandleProps {
  corner: Corner;
  at: { left: number; top: number };
  size: Size;
  onMove: (x: number, y: number) => void;
}

function Handle({ corner, at, size, onMove }: HandleProps) {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => onMove(changeX / size.width, changeY / size.height));
  const step = (inwards: number) =>
    onMove(corner.across === 'left' ? inwards : -inwards, corner.down === 'top' ? inwards : -inwards);
  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={`Crop from the ${corner.down} ${corner.across}`}
        aria-valuenow={Math.round((at.left / size.width) * 100)}
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          step(nativeEvent.actionName === 'increment' ? STEP : -STEP)
        }
        style={[styles.handle, at]}
      >
        <View style={styles.knob} />
      </View>
    </GestureDetector>
  );
}

interface CropScreenProps {
  photo: Photo;
  edit: ImageEdit;
  onChange: (change: (edit: ImageEdit) => ImageEdit) => void;
  onClose: () => void;
}

export function CropScreen({ photo, edit: { crop, quarterTurns }, onChange, onClose }: CropScreenProps) {
  const [room, setRoom] = useState<Size | null>(null);
  const size =
    room && fitted(photo, quarterTurns, { width: room.width - 2 * RIM, height: room.height - 2 * RIM });
  return (
    <Screen
      title="Crop and rotate"
      onBack={onClose}
      actions={<IconButton icon="restart-alt" label="Reset" onPress={() => onChange(() => NO_EDIT)} />}
      footer={
        <ButtonRow>
          <Button variant="outlined" label="Rotate" onPress={() => onChange(turned)} />
          <Button label="Done" onPress={onClose} />
        </ButtonRow>
      }
    >
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.stage}>
        {size && (
          <View style={styles.rim}>
            <View style={styles.clip}>
              <TurnedPhoto uri={photo.uri} quarterTurns={quarterTurns} size={size} />
              <View
                style={[
                  styles.shade,
                  {
                    borderLeftWidth: crop.left * size.width,
                    borderTopWidth: crop.top * size.height,
                    borderRightWidth: (1 - crop.right) * size.width,
                    borderBottomWidth: (1 - crop.bottom) * size.height,
                  },
                ]}
              >
                <View style={styles.frame} />
              </View>
            </View>
            {CORNERS.map((corner) => (
              <Handle
                key={corner.down + corner.across}
                corner={corner}
                size={size}
                at={{ left: crop[corner.across] * size.width, top: crop[corner.down] * size.height }}
                onMove={(x, y) =>
                  onChange((edit) => ({ ...edit, crop: movedCorner(edit.crop, corner, x, y) }))
                }
              />
            ))}
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps the handles away from the system's back gesture.
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: space.sm },
  rim: { padding: RIM },
  clip: { overflow: 'hidden' },
  shade: { ...StyleSheet.absoluteFillObject, borderColor: palette.scrim },
  frame: { flex: 1, borderWidth: border.thin, borderColor: palette.blue },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: space.lg,
    height: space.lg,
    borderWidth: border.thick,
    borderColor: palette.blue,
    backgroundColor: palette.ground,
  },
});
