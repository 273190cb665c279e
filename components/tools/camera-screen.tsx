import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { goBack, Screen } from '@/components/ui/screen';
import { Label } from '@/components/ui/text';
import { border, corner, palette, space } from '@/constants/theme';
import { MAX_IMAGES } from '@/constants/tool-limits';
import { pageCountText } from '@/lib/pdf/ranges';
import { askForCamera, Viewfinder, type Shutter } from '@/platform/camera';
import type { Photo } from '@/platform/images';
import { showError } from '@/stores/notices';

import type { ToolInput } from './admit-input';
import { Thumbnail } from './photo-views';
import { TOOLS } from './tools';

const WITHOUT_CAMERA = {
  refused:
    "The app may not use the camera. You can allow it in the phone's settings, or pick images instead.",
  unavailable: "The camera can't be started. You can pick images instead.",
};

interface CameraScreenProps {
  pages: ToolInput[];
  onPhoto: (photo: Photo) => void;
  onPickInstead: () => void;
  onClose: () => void;
}

export function CameraScreen({ pages, onPhoto, onPickInstead, onClose }: CameraScreenProps) {
  const [state, setState] = useState<'asking' | 'busy' | 'ready' | keyof typeof WITHOUT_CAMERA>('asking');
  const shutter = useRef<Shutter>(null);
  const last = pages.at(-1);
  const back = last ? onClose : goBack;

  useEffect(() => {
    void askForCamera().then((isAllowed) => setState(isAllowed ? 'busy' : 'refused'));
  }, []);

  function takePhoto() {
    setState('busy');
    void shutter.current
      ?.takePhoto(`Page ${pages.length + 1}.jpg`)
      .then(onPhoto, showError)
      .then(() => setState('ready'));
  }

  if (state === 'refused' || state === 'unavailable') {
    return (
      <Screen title={TOOLS.scan.title} onBack={back}>
        <EmptyState icon="no-photography" title="No camera" message={WITHOUT_CAMERA[state]}>
          <Button icon="add-photo-alternate" label="Pick images" onPress={onPickInstead} />
        </EmptyState>
      </Screen>
    );
  }
  const isFull = pages.length >= MAX_IMAGES;
  return (
    <Screen
      title={TOOLS.scan.title}
      onBack={back}
      footer={
        <ButtonRow>
          <Button variant={isFull ? 'filled' : 'outlined'} label="Done" disabled={!last} onPress={onClose} />
          <Button label="Take photo" disabled={state !== 'ready' || isFull} onPress={takePhoto} />
        </ButtonRow>
      }
    >
      <View style={styles.stage}>
        {state !== 'asking' && (
          <Viewfinder
            ref={shutter}
            onReady={() => setState((now) => (now === 'busy' ? 'ready' : now))}
            onUnavailable={() => setState('unavailable')}
          />
        )}
        {last?.photo && (
          <View style={styles.taken}>
            <Thumbnail photo={last.photo} edit={last.edit} />
            <Label aria-live="polite" maxFontSizeMultiplier={1.5}>
              {isFull ? `${pageCountText(pages.length)}, the most` : pageCountText(pages.length)}
            </Label>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, backgroundColor: palette.text },
  taken: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.sm,
    borderWidth: border.thin,
    borderColor: palette.blue,
    borderRadius: corner.control,
    backgroundColor: palette.ground,
  },
});
