// In Jest, an asset whose bytes the app reads stands for its own path. See modules/expo-asset.ts.
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };
