// The web APIs that `rig` and `engine` use and QuickJS lacks.

import { getExactBuffer, logError } from './native'
import { startTimer } from './timers'

/** Defined by plugin/script-runtime.cpp. */
declare function decodeUtf8(buffer: ArrayBufferLike): string

class TextDecoder {
  decode(bytes: Uint8Array = new Uint8Array()): string {
    return decodeUtf8(getExactBuffer(bytes))
  }
}

/** Only for the ids of records, which need to be unique and not secret. */
function getRandomValues(bytes: Uint8Array): Uint8Array {
  bytes.set(bytes.map(() => Math.random() * 256))
  return bytes
}

Object.assign(globalThis, {
  TextDecoder,
  console: { warn: (...values: unknown[]) => logError(values.join(' ')) },
  crypto: { getRandomValues },
  setTimeout: startTimer,
})
