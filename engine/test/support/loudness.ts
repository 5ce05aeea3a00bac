import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { measureRmsDecibels } from './measurements'
import { renderBlock } from './render-block'
import { createPluckedNote, mixSignals, scaleSignal } from './signals'

const DIRECT_GUITAR_RMS_DB = -27
/** The K-weighting of ITU-R BS.1770, by which captures are levelled. */
const K_WEIGHTING = {
  band1Shape: 'lowCut',
  band1Frequency: 38,
  band1Q: 0.5,
  band8Frequency: 1500,
  band8Gain: 4,
}

/** A power chord as a pickup gives it: the strings' velocity, at a direct signal's level. */
export function createPowerChord(): Float32Array {
  const displacement = mixSignals(
    ...[110, 164.8].map((hertz) => createPluckedNote(hertz, { seconds: 0.3 }))
  )
  const velocity = displacement.subarray(1).map((sample, frame) => sample - displacement[frame])
  return scaleSignal(
    velocity,
    convertDecibelsToGain(DIRECT_GUITAR_RMS_DB - measureRmsDecibels(velocity))
  )
}

export async function measureLoudnessDecibels(samples: Float32Array): Promise<number> {
  const { left } = await renderBlock('eq', samples, { params: K_WEIGHTING })
  return measureRmsDecibels(left)
}
