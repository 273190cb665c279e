// fontkit decodes ASCII and UTF-16 with the global TextDecoder, and the phone's reads UTF-8 only.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

try {
  new globalThis.TextDecoder('ascii');
} catch {
  Object.assign(globalThis, { TextDecoder });
}
