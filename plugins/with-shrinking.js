// @ts-check
const { withBuildProperties } = require('expo-build-properties');

// React Native, Expo's modules, Reanimated and react-native-svg bring their own rules.
const KEEP_RULES = `
# PDFium's native code finds these classes by name, and react-native-pdf hands its bookmarks to Gson.
-keep class io.legere.pdfiumandroid.** { *; }
-keep class com.github.barteksc.pdfviewer.** { *; }

# expo-camera is built without its barcode scanner, and checks for these classes before it uses them.
-dontwarn com.google.mlkit.**
-dontwarn com.google.android.gms.**
-dontwarn androidx.camera.mlkit.**
`;

/**
 * Drops unused code and resources from release builds.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withShrinking = (config) =>
  withBuildProperties(config, {
    android: {
      enableMinifyInReleaseBuilds: true,
      enableShrinkResourcesInReleaseBuilds: true,
      extraProguardRules: KEEP_RULES,
    },
  });

module.exports = withShrinking;
