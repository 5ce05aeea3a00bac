import type { FileDetails } from '@tonekiln/rig/model/library'
import { readImpulseResponse } from './read-impulse-response'

/** Throws a `UserError` with the reason if `bytes` is not a playable impulse response. */
export function inspectImpulseResponse(bytes: Uint8Array): FileDetails {
  const { sampleRate, channels, durationSeconds } = readImpulseResponse(bytes)
  const architecture = channels.length === 1 ? 'Mono IR' : 'Stereo IR'
  return { kind: 'ir', architecture, sampleRate, durationSeconds }
}
