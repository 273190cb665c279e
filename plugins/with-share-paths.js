// @ts-check
const { withSourceFile } = require('./mods');
const SHARE_PATHS = require('./share-paths.json');

/**
 * react-native-share serves only Download and the cache. An app's resource replaces a library's of the same name.
 * Only `root-path` can reach a card. The provider is not exported, so an app reads just the files sent to it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSharePaths = (config) =>
  withSourceFile(config, {
    file: 'main/res/xml/share_download_paths.xml',
    xml: {
      paths: Object.fromEntries(
        Object.entries(SHARE_PATHS).map(([name, path]) => [name, { $: { name, path } }]),
      ),
    },
  });

module.exports = withSharePaths;
