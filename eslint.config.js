const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const globals = require('globals');

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', '.expo/', 'public/', 'assets/generated/', 'expo-env.d.ts'] },
  expoConfig,
  { files: ['*.js', 'scripts/**', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.{ts,tsx}'], ...jest.configs['flat/recommended'] },
  {
    files: ['**/*.test.{ts,tsx}'],
    rules: { 'jest/no-standalone-expect': ['error', { additionalTestBlockFunctions: ['testOnHermes'] }] },
  },
]);
