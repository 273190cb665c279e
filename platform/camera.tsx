import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import { refused } from '@/lib/utils/errors';

import { keepPhoto, type Photo } from './images';

const QUALITY = 0.9;
const FIRST_FRAME_WAIT = { tries: 50, ms: 100 };

/** In a browser the camera is reported ready before its first frame has come. */
async function takePicture(camera: CameraView | null) {
  for (let tried = 1; ; tried += 1) {
    try {
      return await camera?.takePictureAsync({ quality: QUALITY, imageType: 'jpg' });
    } catch (error) {
      const isEarly = (error as { code?: string }).code === 'ERR_CAMERA_NOT_READY';
      if (!isEarly || tried === FIRST_FRAME_WAIT.tries) throw error;
      await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME_WAIT.ms));
    }
  }
}

export const askForCamera = () =>
  Camera.requestCameraPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );

export interface Shutter {
  takePhoto(name: string): Promise<Photo>;
}

interface ViewfinderProps {
  ref: Ref<Shutter>;
  /** A photo taken before this would never come. */
  onReady: () => void;
  onUnavailable: () => void;
}

/** The back camera. It needs the permission. */
export function Viewfinder({ ref, onReady, onUnavailable }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto(name) {
      const taken = await takePicture(camera.current);
      if (!taken) throw refused('The camera took no picture. Try again.');
      return keepPhoto(taken, name);
    },
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      // With a ratio the preview shows all that the photo will hold, instead of filling the view.
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onUnavailable}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
