import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { mkdirSync, writeFileSync } from 'node:fs'
import { dirname } from 'node:path'
import { createSine } from '../../engine/test/support/signals'

export const MICROPHONE_HERTZ = 220
export const MICROPHONE_DECIBELS = -18

/** Chromium's fake device runs at this rate, and reads only 16-bit files. */
const SAMPLE_RATE = 44_100

/** Writes a whole number of cycles, because Chromium loops the file. */
export function writeMicrophoneFile(path: string): void {
  const amplitude = convertDecibelsToGain(MICROPHONE_DECIBELS)
  const options = { seconds: 10, amplitude, sampleRate: SAMPLE_RATE }
  const audio = { sampleRate: SAMPLE_RATE, channels: [createSine(MICROPHONE_HERTZ, options)] }
  mkdirSync(dirname(path), { recursive: true })
  writeFileSync(path, encodeWav(audio, 'int16'))
}
