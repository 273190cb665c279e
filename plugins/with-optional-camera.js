// @ts-check
const { withAndroidManifest } = require('expo/config-plugins');

const CAMERA_FEATURES = ['android.hardware.camera', 'android.hardware.camera.autofocus'];

/**
 * Stores take the camera permission to mean that the app needs a camera. Only Scan to PDF uses one.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOptionalCamera = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = CAMERA_FEATURES.map((name) => ({
      $: { 'android:name': name, 'android:required': 'false' },
    }));
    return mod;
  });

module.exports = withOptionalCamera;
