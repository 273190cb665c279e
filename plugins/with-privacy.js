// @ts-check
const { withPlugins } = require('expo/config-plugins');

const { withApplication, withSourceFile } = require('./mods');

/** @typedef {import('expo/config-plugins').ConfigPlugin} Plugin */

/** Libraries ask for these. A development build needs some, to reach Metro and to draw its menu. */
const REMOVED_FROM_RELEASE = [
  'INTERNET',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'VIBRATE',
  'WAKE_LOCK',
  'SYSTEM_ALERT_WINDOW',
];

/** These would reach the network through Google Play's process, which needs no permission of this app's. */
const SILENCED = [
  { 'android:name': 'android.webkit.WebView.MetricsOptOut', 'android:value': 'true' },
  { 'android:name': 'android.webkit.WebView.EnableSafeBrowsing', 'android:value': 'false' },
  // expo-camera asks for the barcode scanner to be downloaded at install.
  { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
];

const APP_DATA_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

// Gradle merges this manifest into release builds alone, above the app's and every library's.
/** @type {Plugin} */
const withOfflineRelease = (config) =>
  withSourceFile(config, {
    file: 'release/AndroidManifest.xml',
    xml: {
      manifest: {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': REMOVED_FROM_RELEASE.map((name) => ({
          $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
        })),
        application: { 'meta-data': SILENCED.map(($) => ({ $ })) },
      },
    },
  });

// From Android 12, allowBackup stops cloud backups only. Transfers to a new phone follow these rules.
/** @type {Plugin} */
const withNoBackup = (config) => {
  const nothing = { exclude: APP_DATA_DOMAINS.map((domain) => ({ $: { domain, path: '.' } })) };
  const withRules = withSourceFile(config, {
    file: 'main/res/xml/data_extraction_rules.xml',
    xml: { 'data-extraction-rules': { 'cloud-backup': nothing, 'device-transfer': nothing } },
  });
  return withApplication(
    { ...withRules, android: { ...withRules.android, allowBackup: false } },
    { 'android:dataExtractionRules': '@xml/data_extraction_rules' },
  );
};

/**
 * Leaves the index, the signatures and the documents no way off the phone but the share sheet.
 * @type {Plugin}
 */
const withPrivacy = (config) => withPlugins(config, [withOfflineRelease, withNoBackup]);

module.exports = withPrivacy;
