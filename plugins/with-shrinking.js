// @ts-check
const { withBuildProperties } = require('expo-build-properties');

const { withGradleProperty } = require('./mods');

/** Twice the template's, which is not sized for R8 and lint over this many native modules. */
const GRADLE_MEMORY = { name: 'org.gradle.jvmargs', value: '-Xmx4096m -XX:MaxMetaspaceSize=1024m' };

// React Native, Expo's modules, Reanimated and react-native-svg bring their own rules.
const KEEP_RULES = `
# PDFium's native code finds these classes by name, and react-native-pdf hands its bookmarks to Gson.
-keep class io.legere.pdfiumandroid.** { *; }
-keep class com.github.barteksc.pdfviewer.** { *; }

# Expo makes an error's code from the name of its class.
-keepnames class * extends expo.modules.kotlin.exception.CodedException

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
  withBuildProperties(withGradleProperty(config, GRADLE_MEMORY), {
    android: {
      enableMinifyInReleaseBuilds: true,
      enableShrinkResourcesInReleaseBuilds: true,
      extraProguardRules: KEEP_RULES,
    },
  });

module.exports = withShrinking;
