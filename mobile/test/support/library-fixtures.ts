import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { createInlineJobRunner } from '@/services/audio/inline-job-runner'
import { generateCapture } from '../../../engine/test/support/captures'
import { createNoise, DEFAULT_SAMPLE_RATE } from '../../../engine/test/support/signals'
import { startTestStorage } from './test-storage'

export const CAPTURE = generateCapture('lstm-1x16', {
  metadata: { modeled_by: 'Ada', gear_make: 'Kiln', gear_model: 'Fifty' },
})
export const IMPULSE_RESPONSE = generateImpulseResponse(0.05)

export function generateImpulseResponse(seconds: number) {
  return encodeWav({ sampleRate: DEFAULT_SAMPLE_RATE, channels: [createNoise({ seconds })] })
}

/** A fresh install whose imports are inspected by the real engine. */
export function startTestLibrary() {
  return startTestStorage({ jobs: createInlineJobRunner(createOfflineTransport) })
}
