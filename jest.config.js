const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

// stand-in/modules/<package>.ts replaces the package of that name.
const standIns = Object.fromEntries(
  fs
    .readdirSync(path.join(__dirname, 'stand-in/modules'), { recursive: true })
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => [`^${file.replace(/\.tsx?$/, '')}$`, `<rootDir>/stand-in/modules/${file}`]),
);
const moduleNameMapper = {
  ...standIns,
  '^@/(.*)$': '<rootDir>/$1',
  // The phone's builds: those for Node use methods that testing/setup.ts takes away.
  '^@exodus/bytes/(utf8|utf16|single-byte|multi-byte)\\.js$': '<rootDir>/node_modules/@exodus/bytes/$1.js',
  // Those of fontkit and its Unicode data for Node read files through import.meta.
  '^fontkit/(.+)$': '<rootDir>/node_modules/fontkit/dist/browser/$1.js',
  '^#binary-trie$': '<rootDir>/node_modules/unicode-properties/binaryTrie.browser.js',
  // Only budoux's build for Node imports this, for HTML, which the app never gives it.
  '^linkedom$': '<rootDir>/node_modules/budoux/dist/dom-browser.js',
};

const ES_MODULE_PACKAGES = [
  '@exodus/bytes',
  'txml',
  'numfmt',
  'jschardet',
  'fontkit',
  'linebreak',
  'restructure',
  'dfa',
  'unicode-trie',
  'unicode-properties',
  'budoux',
  'htmlparser2',
  'entities',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
];
const NATIVE_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  '@shopify',
  'standard-navigation',
];
const compileOnly = (packages) => [
  `/node_modules/(?!${packages.join('|')})`,
  '/node_modules/react-native-reanimated/plugin/',
];
const readAssets = { '(pdf-fonts/.+\\.ttf|pdf-engine\\.html)$': '<rootDir>/stand-in/asset-transform.js' };
const testPathIgnorePatterns = ['/node_modules/', '<rootDir>/e2e/'];

module.exports = {
  testTimeout: 60_000,
  // On two cores Jest would run every file in one process, which grows past 2 GB.
  maxWorkers: Math.max(2, os.availableParallelism() - 1),
  projects: [
    {
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns,
      transform: {
        ...readAssets,
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'android' } }],
      },
      transformIgnorePatterns: compileOnly([...ES_MODULE_PACKAGES, 'expo/virtual']),
      moduleNameMapper: {
        '^react-native$': '<rootDir>/stand-in/headless/react-native.ts',
        ...moduleNameMapper,
      },
      setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    },
    {
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
      transform: readAssets,
      testPathIgnorePatterns,
      transformIgnorePatterns: compileOnly([...ES_MODULE_PACKAGES, ...NATIVE_PACKAGES]),
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/testing/setup.ts', '<rootDir>/testing/setup-android.ts'],
    },
  ],
};
