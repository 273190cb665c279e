import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Label } from '@/components/ui/text';
import { palette, space } from '@/constants/theme';
import { MAX_IMAGES } from '@/constants/tool-limits';
import type { ToolInput } from '@/hooks/use-tool-inputs';
import { pageCountText } from '@/lib/pdf/ranges';
import { askForCamera, Viewfinder, type Shutter } from '@/platform/camera';
import type { Photo } from '@/platform/images';
import { showError } from '@/stores/notices';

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
      <Screen title={TOOLS.scan.title} onBack={onClose}>
        <EmptyState icon="no-photography" title="No camera" message={WITHOUT_CAMERA[state]}>
          <Button icon="add-photo-alternate" label="Pick images" onPress={onPickInstead} />
        </EmptyState>
      </Screen>
    );
  }
  const footer = (
    <>
      <View style={styles.row}>
        {last?.photo && <Thumbnail photo={last.photo} edit={last.edit} />}
        <Label size="md" aria-live="polite" style={styles.fill}>
          {pageCountText(pages.length)}
        </Label>
        <Button compact look="outlined" label="Done" onPress={onClose} />
      </View>
      <Button
        icon="photo-camera"
        label="Take photo"
        disabled={state !== 'ready' || pages.length >= MAX_IMAGES}
        onPress={takePhoto}
      />
    </>
  );
  return (
    <Screen title={TOOLS.scan.title} onBack={onClose} footer={footer}>
      <View style={[styles.fill, styles.dark]}>
        {state !== 'asking' && (
          <Viewfinder
            ref={shutter}
            onReady={() => setState((now) => (now === 'busy' ? 'ready' : now))}
            onUnavailable={() => setState('unavailable')}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  dark: { backgroundColor: palette.text },
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
