import { TextDecoder as LiteTextDecoder } from '@exodus/bytes/encoding-lite.js';

// fontkit constructs a TextDecoder as it loads, and Hermes has none.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder: LiteTextDecoder });
}
