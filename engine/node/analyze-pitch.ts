import { MAX_DEVICE_CHANNELS } from '@tonekiln/rig/limits'
import { findNearestNote, formatNote } from '@tonekiln/rig/tuner/note'
import { UserError } from '@tonekiln/rig/user-error'
import { decodeWav } from '../src/audio-file/decode-wav'
import { measurePitch } from '../src/tuner/measure-pitch'
import { parseFile } from './command-line'
import { createOfflineTransport } from './offline-transport'

export const PITCH_USAGE = 'Usage: npm run analyze -- pitch A.wav'

const READING_SECONDS = 0.5

/** Both fields are null if the tuner shows nothing. */
export async function analyzePitch(argumentList: string[]) {
  if (argumentList.length !== 1) throw new UserError(PITCH_USAGE)
  const { sampleRate, channels } = await parseFile(argumentList[0], (bytes) =>
    decodeWav(bytes, { maxChannelCount: MAX_DEVICE_CHANNELS, maxSeconds: READING_SECONDS })
  )
  // An interface often records the instrument on one channel of a pair.
  const [loudestChannel] = channels.sort(
    (left, right) => measureEnergy(right) - measureEnergy(left)
  )
  const readings = await measurePitch(await createOfflineTransport(sampleRate), loudestChannel)
  const hertz = readings.at(-1)?.hertz
  if (hertz === undefined) return { note: null, cents: null }
  const { noteNumber, cents } = findNearestNote(hertz)
  return { note: formatNote(noteNumber), cents: Math.round(cents * 10) / 10 }
}

function measureEnergy(samples: Float32Array): number {
  return samples.reduce((energy, sample) => energy + sample * sample, 0)
}
