import { computeMean } from '@tonekiln/rig/statistics'
import { ANALYSIS_SAMPLE_RATE, LEVEL_STEP_FRAMES } from '../../protocol/analysis'

/** A value for each step of `LEVEL_STEP_SECONDS`. Powers are means over both channels. */
export interface Levels {
  peaks: number[]
  powers: number[]
  kWeightedPowers: number[]
  sidePowers: number[]
}

export const LEVEL_STEP_SECONDS = LEVEL_STEP_FRAMES / ANALYSIS_SAMPLE_RATE

const MIN_POWER = 1e-18
/** A step with less than this share of the loudest step's power is a pause. */
const MIN_PLAYING_POWER_RATIO = 0.001

// The constants of ITU-R BS.1770.
const BLOCK_STEPS = Math.round(0.4 / LEVEL_STEP_SECONDS)
const BLOCK_HOP_STEPS = BLOCK_STEPS / 4
const LOUDNESS_OFFSET_DB = -0.691
const ABSOLUTE_GATE_LUFS = -70
const RELATIVE_GATE_LU = -10
const CHANNEL_COUNT = 2

/** Finite for silence too. */
export function convertPowerToDecibels(power: number): number {
  return 10 * Math.log10(power + MIN_POWER)
}

export function convertDecibelsToPower(decibels: number): number {
  return 10 ** (decibels / 10)
}

export function computeRmsDb(powers: readonly number[]): number {
  return convertPowerToDecibels(computeMean(powers))
}

/** The RMS level without the pauses. */
export function computePlayingLevelDb({ powers }: Levels): number {
  const minPower = Math.max(...powers) * MIN_PLAYING_POWER_RATIO
  return computeRmsDb(powers.filter((power) => power >= minPower))
}

/** The gated, integrated loudness of ITU-R BS.1770, or undefined for silence. */
export function computeLoudnessLufs({ kWeightedPowers }: Levels): number | undefined {
  const blockPowers: number[] = []
  for (let start = 0; start + BLOCK_STEPS <= kWeightedPowers.length; start += BLOCK_HOP_STEPS) {
    blockPowers.push(computeMean(kWeightedPowers.slice(start, start + BLOCK_STEPS)))
  }
  const audiblePowers = blockPowers.filter(
    (power) => convertPowerToLufs(power) > ABSOLUTE_GATE_LUFS
  )
  if (audiblePowers.length === 0) return undefined
  const gateLufs = convertPowerToLufs(computeMean(audiblePowers)) + RELATIVE_GATE_LU
  const gatedPowers = audiblePowers.filter((power) => convertPowerToLufs(power) > gateLufs)
  return convertPowerToLufs(computeMean(gatedPowers))
}

function convertPowerToLufs(power: number): number {
  return LOUDNESS_OFFSET_DB + convertPowerToDecibels(CHANNEL_COUNT * power)
}
