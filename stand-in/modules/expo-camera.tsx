// After ExpoCameraView.kt and ResolveTakenPicture.kt of expo-camera 55.
import { Component } from 'react';

import { nativeCall } from '../bridge';
import { cameraAndGallery, cachedImage } from '../pictures';

export const Camera = {
  requestCameraPermissionsAsync: () => nativeCall(() => ({ granted: cameraAndGallery().allowsCamera })),
};

export class CameraView extends Component<{ onCameraReady?: () => void }> {
  private isReady = false;

  componentDidMount() {
    void nativeCall(() => {
      this.isReady = true;
      this.props.onCameraReady?.();
    });
  }

  /** Before the camera is ready, the promise never settles. */
  takePictureAsync() {
    if (!this.isReady) return new Promise(() => undefined);
    return nativeCall(() => cachedImage('Camera', cameraAndGallery().inView));
  }

  render() {
    return null;
  }
}
