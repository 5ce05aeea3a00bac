import type { FileDetails } from '@tonekiln/rig/model/library'
import { inspectCapture } from './capture/inspect-capture'
import { detectFileKind } from './file-kind'
import { inspectImpulseResponse } from './impulse-response/inspect-impulse-response'
import type { CreateOfflineTransport } from './transport'

/** Validates a capture or an impulse response, and returns what the library shows about it. */
export async function inspectLibraryFile(
  bytes: Uint8Array,
  createTransport: CreateOfflineTransport
): Promise<FileDetails> {
  if (detectFileKind(bytes) === 'capture') return inspectCapture(bytes, createTransport)
  return inspectImpulseResponse(bytes)
}
