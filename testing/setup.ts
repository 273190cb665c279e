import { getRandomValues } from 'node:crypto';

import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';

import { MISSING_GLOBALS, MISSING_METHODS, MISSING_STATICS } from './hermes-gaps';
import './reported-bugs';
import { removeScratchFolders } from './scratch';

afterAll(removeScratchFolders);

// Tests run with what the phone has. A test that needs more imports it from a Node built-in.
// AbortSignal is shared with Node itself, so it is swapped for React Native's and not stripped.
Object.assign(globalThis, { AbortController, AbortSignal });
// The app supplies this much of Web Crypto itself, in platform/secure-random.ts.
Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, writable: true });

for (const name of MISSING_GLOBALS) delete globalThis[name];
for (const [owner, names] of Object.entries(MISSING_STATICS)) {
  for (const name of names) delete globalThis[owner]?.[name];
}
for (const [owner, names] of Object.entries(MISSING_METHODS)) {
  for (const name of names) delete globalThis[owner].prototype[name];
}

globalThis.TextDecoder = class extends TextDecoder {
  constructor(label, options) {
    super(label, options);
    if (this.encoding !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
  }
};
// Under Node, @exodus/bytes takes any TextDecoder for a full one. On the phone it sees that Expo's is not.
jest.mock('../node_modules/@exodus/bytes/fallback/platform.native.js', () => ({
  ...jest.requireActual('../node_modules/@exodus/bytes/fallback/platform.native.js'),
  nativeBuffer: null,
  nativeDecoder: null,
}));
