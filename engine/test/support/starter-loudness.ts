import { convertDecibelsToGain } from '@tonekiln/rig/numbers'
import { createOfflineTransport } from '../../node/offline-transport'
import { renderPreset } from '../../src/render-preset'
import { measureRms, measureRmsDecibels } from './measurements'
import { concatenateSignals, scaleSignal } from './signals'

/** 3 dB under a bare amp, which leaves the clean starters room for their peaks. */
export const STARTER_LOUDNESS_DECIBELS = -21

/** A typical playing level, which is also the level at which captures are matched. */
const INPUT_RMS_DECIBELS = -26
const SAMPLE_RATE = 48_000
/** The K-weighting of ITU-R BS.1770 at 48 kHz, as b0, b1, b2, a1, a2. */
const K_WEIGHTING_STAGES = [
  [1.53512485958697, -2.69169618940638, 1.19839281085285, -1.69065929318241, 0.73248077421585],
  [1, -2, 1, -1.99004745483398, 0.99007225036621],
]

/** Renders without the limiter, so that a level which is too high shows. */
export function renderAtPlayingLevel(preset, input: Float32Array) {
  const inputs = [scaleSignal(input, convertDecibelsToGain(INPUT_RMS_DECIBELS) / measureRms(input))]
  const options = { inputs, sampleRate: SAMPLE_RATE, isLimiterEnabled: false }
  return renderPreset(preset, options, createOfflineTransport)
}

/** The K-weighted mean power of the channels. */
export function measureLoudnessDecibels(channels: Float32Array[]): number {
  return measureRmsDecibels(K_WEIGHTING_STAGES.reduce(applyBiquad, concatenateSignals(...channels)))
}

function applyBiquad(samples: Float32Array, [b0, b1, b2, a1, a2]: number[]) {
  let state1 = 0
  let state2 = 0
  return samples.map((input) => {
    const output = b0 * input + state1
    state1 = b1 * input - a1 * output + state2
    state2 = b2 * input - a2 * output
    return output
  })
}
