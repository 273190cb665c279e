const { builtinModules } = require('node:module');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

const { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS } = require('./testing/hermes-gaps');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'stores', 'platform', 'lib', 'constants'];
const TOOLING = ['bench', 'e2e', 'plugins', 'scripts', 'stand-in', 'testing'];

const TESTS = '**/*.test.{ts,tsx}';
const RUNS_IN_A_BROWSER = ['**/*.web.{ts,tsx}', 'platform/pdf-engine/webview/**'];
const sourceOf = (layers) => layers.map((layer) => `${layer}/**/*.{ts,tsx}`);

/** Packages that reach the device, or draw nothing in a browser. */
const DEVICE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  '@sqlite.org/sqlite-wasm',
  'expo-asset',
  'expo-camera',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-intent-launcher',
  'expo-linking',
  'expo-sharing',
  'expo-sqlite',
  'idb-keyval',
  'react-native-blob-util',
  'react-native-file-access',
  'react-native-pdf',
  'react-native-share',
  'react-native-webview',
];

const packages = (names) => `^(${names.join('|')})($|/)`;
const IMPORT_BANS = {
  everywhere: [
    { regex: `^node:|^(${builtinModules.join('|')})$`, message: 'A phone has no Node built-ins.' },
    {
      regex: '^fflate$',
      importNamePattern: '^(Async|((un)?zip|(in|de)flate|g(un)?zip|(un)?zlib|(de)?compress)$)',
      message: 'These need Worker, which Hermes lacks. Use the synchronous ones.',
    },
  ],
  outsidePlatform: [
    { regex: packages(DEVICE_PACKAGES), message: 'Reach the device through platform/.' },
    {
      regex: '^react-native$',
      importNames: ['Alert', 'Linking', 'NativeModules', 'PermissionsAndroid', 'Share'],
      message: 'Reach the device through platform/.',
    },
  ],
  outsideKit: [
    {
      regex: '^react-native$',
      importNames: ['Pressable'],
      message: "The kit's Pressable ignores a stray second tap.",
    },
  ],
  inLib: [{ regex: '^(@?react|@?expo|@shopify|zustand)', message: 'lib/ is plain TypeScript.' }],
};
const banImports = (layers, ...bans) => ({
  files: sourceOf(layers),
  ignores: [TESTS],
  rules: { 'no-restricted-imports': ['error', { patterns: bans.flat() }] },
});

const message = 'Hermes, the engine on the phone, lacks this.';

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', '.expo/', 'public/', 'assets/generated/', 'expo-env.d.ts'] },
  expoConfig,
  {
    files: ['*.js', ...TOOLING.map((folder) => `${folder}/**/*.{js,mjs}`)],
    languageOptions: { globals: globals.node },
  },

  // The rule's version in eslint-config-expo does not know useEffectEvent.
  { files: ['components/viewers/use-document-model.ts'], rules: { 'react-hooks/exhaustive-deps': 'off' } },

  // A factory for jest.mock cannot use an import.
  { files: [TESTS, 'testing/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: [TESTS], ...jest.configs['flat/recommended'] },
  {
    files: [TESTS],
    rules: {
      // `fc.property` is how fast-check is meant to be used.
      'import/no-named-as-default-member': 'off',
      'jest/no-standalone-expect': ['error', { additionalTestBlockFunctions: ['testOnHermes'] }],
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },

  {
    files: sourceOf(LAYERS),
    ignores: [TESTS],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: LAYERS.map((layer, depth) => ({
            target: layer,
            from: [...LAYERS.slice(0, depth), ...TOOLING],
            message: `Imports point down: ${LAYERS.join(' > ')}.`,
          })),
        },
      ],
    },
  },
  banImports(LAYERS, IMPORT_BANS.everywhere, IMPORT_BANS.outsidePlatform, IMPORT_BANS.outsideKit),
  banImports(['components/ui'], IMPORT_BANS.everywhere, IMPORT_BANS.outsidePlatform),
  banImports(['platform'], IMPORT_BANS.everywhere),
  banImports(['lib'], Object.values(IMPORT_BANS).flat()),

  {
    files: sourceOf(LAYERS),
    ignores: [TESTS, ...RUNS_IN_A_BROWSER],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...MISSING_GLOBALS, 'Buffer'].map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(MISSING_STATICS).flatMap(([object, names]) =>
          names.map((property) => ({ object, property, message })),
        ),
        ...[...new Set(Object.values(MISSING_METHODS).flat())].map((property) => ({ property, message })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "Program:not(:has(ImportSpecifier[local.name='TextDecoder'])) " +
            "NewExpression[callee.name='TextDecoder'] > .arguments:first-child:not([value=/^utf-?8$/i])",
          message: "The phone's TextDecoder reads UTF-8 only. Use @exodus/bytes.",
        },
      ],
    },
  },
]);
