import type { FileDetails } from '@tonekiln/rig/model/library'
import type { CreateOfflineTransport } from '../transport'
import { FULL_SIZE, measureLoudness } from './capture-tasks'
import { getCaptureDetails } from './describe-capture'
import { readCapture } from './read-capture'

/** Validates a .nam file and measures its loudness at full size. */
export async function inspectCapture(
  bytes: Uint8Array,
  createTransport: CreateOfflineTransport
): Promise<FileDetails> {
  const capture = readCapture(bytes)
  const loudnessDb = await measureLoudness(capture, FULL_SIZE, createTransport)
  return { ...getCaptureDetails(capture), loudnessDb }
}
