// What Node or a browser has, and the phone (Hermes with React Native's and Expo's additions) does not.
// ESLint bans these in the app's code, and Jest runs without them, which catches libraries too.

const MISSING_GLOBALS = ['CompressionStream', 'DecompressionStream', 'WebAssembly', 'Worker'];

const MISSING_STATICS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Iterator: ['from'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  crypto: ['randomUUID', 'subtle'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const MISSING_METHODS = {
  AbortSignal: ['throwIfAborted'],
  Array: ['toSorted'],
  Set: ['isDisjointFrom', 'isSubsetOf', 'isSupersetOf', 'symmetricDifference'],
  String: ['isWellFormed', 'toWellFormed'],
};

module.exports = { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS };
