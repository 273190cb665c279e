module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    // Imports single Paper components, which leaves the rest out of a release bundle.
    env: {
      production: { plugins: ['react-native-paper/babel'] },
      test: { plugins: ['./testing/import-as-require'] },
    },
  };
};
