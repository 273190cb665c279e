// @ts-check
const { withApplication } = require('./mods');

/**
 * On a phone set to Arabic or Hebrew, right-to-left support swaps every `left` and `right`. That would mirror
 * slides and sheets, and put marks on the wrong side of a page. Text keeps its own direction without it.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLeftToRight = (config) =>
  withApplication(config, {
    'android:supportsRtl': 'false',
    // Gradle refuses to merge a library that says otherwise, unless told which to keep.
    'tools:replace': 'android:supportsRtl',
  });

module.exports = withLeftToRight;
