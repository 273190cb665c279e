// @ts-check
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  XML,
} = require('expo/config-plugins');

/**
 * Sets attributes of the manifest's <application>.
 * @type {import('expo/config-plugins').ConfigPlugin<Record<string, string>>}
 */
const withApplication = (config, attributes) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, attributes);
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin<{ name: string, value: string }>} */
const withGradleProperty = (config, { name, value }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, name, value);
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin<{ file: string, xml: XML.XMLObject }>} */
const withSourceFile = (config, { file, xml }) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({ path: path.join(mod.modRequest.platformProjectRoot, 'app/src', file), xml });
      return mod;
    },
  ]);

module.exports = { withApplication, withGradleProperty, withSourceFile };
