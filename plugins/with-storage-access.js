// @ts-check
const { AndroidConfig, withPlugins } = require('expo/config-plugins');

const { withApplication, withGradleProperty } = require('./mods');

/** @typedef {import('expo/config-plugins').ConfigPlugin} Plugin */

/** AsyncStorage's default of 6 MB holds the index of about 20,000 files, and then reports a full disk. */
const { DATABASE_CAP_MB } = require('./database-cap.json');

/** @type {Plugin} */
const withAllFiles = (config) =>
  AndroidConfig.Permissions.withPermissions(config, ['android.permission.MANAGE_EXTERNAL_STORAGE']);

// Android 7 to 10 use the read and write permissions in Expo's template, and 10 also needs this flag.
/** @type {Plugin} */
const withOlderAndroid = (config) =>
  withApplication(config, { 'android:requestLegacyExternalStorage': 'true' });

/** @type {Plugin} */
const withRoomForTheIndex = (config) =>
  withGradleProperty(config, { name: 'AsyncStorage_db_size_in_MB', value: String(DATABASE_CAP_MB) });

/**
 * Lets the app reach every document on shared storage, and keep an index of them all.
 * @type {Plugin}
 */
const withStorageAccess = (config) =>
  withPlugins(config, [withAllFiles, withOlderAndroid, withRoomForTheIndex]);

module.exports = withStorageAccess;
