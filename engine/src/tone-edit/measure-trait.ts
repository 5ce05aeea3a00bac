import type { BlockType } from '@tonekiln/rig/catalog/catalog'
import type { Preset } from '@tonekiln/rig/model/preset'
import { convertDecibelsToGain, convertGainToDecibels } from '@tonekiln/rig/numbers'
import { computeMean, computeSum } from '@tonekiln/rig/statistics'
import { bypassBlocks, listActiveBlocks } from '@tonekiln/rig/tone/instrument-chain'
import {
  ANALYSIS_SAMPLE_RATE,
  LEVEL_STEP_FRAMES,
  SPECTROGRAM_BIN_COUNT,
  WINDOW_FRAMES,
} from '../../protocol/analysis'
import { selectBands } from '../analysis/bands'
import { computeRmsDb, convertPowerToDecibels } from '../analysis/levels'
import { computeSpectrogramDistanceDb } from '../analysis/spectrogram'
import type { ToneAnalyzer } from '../analysis/tone-analyzer'
import {
  MODULATION_TYPES,
  ZONES,
  type MeasureName,
  type TraitDefinition,
  type Zone,
} from './qualities'

/** An analyzer, and the playing that it renders presets with. */
export interface EditContext {
  analyzer: ToneAnalyzer
  riff: Float32Array
  /** Renders each preset at most once. */
  renderRiff(preset: Preset): Promise<Float32Array[]>
}

type Measure = (preset: Preset, context: EditContext, types: BlockType[]) => Promise<number>

const AMBIENCE_TYPES: BlockType[] = ['delay', 'reverb']
/** Anything lower counts as absent. */
export const FLOOR_DB = -60
const MASKING_DB = 4
const PROBE_FRAMES = 2 * ANALYSIS_SAMPLE_RATE
const PROBE_AMPLITUDE = 0.07
const TAIL_FRAMES = 4 * ANALYSIS_SAMPLE_RATE
/** The burst, and one more step for the cabinet to ring out. */
const HEAD_STEPS = 2
const SETTLING_WINDOWS = 10
const MIN_MOVEMENT_DB = 0.02
/** Up to 650 Hz. Higher up, even a slow chorus makes consecutive windows unrelated. */
const MOVEMENT_BIN_COUNT = 24
/** In multiples of the sample rate. The probe's sweep aliases into white noise. */
const BURST_SWEEP_RANGE = 1 / 8
const PROBE_SWEEP_RANGE = 37

const MEASURES: Record<MeasureName, Measure> = {
  saturation: (preset, context) =>
    measureGainLossDb(bypassBlocks(preset, ['compressor', 'de-esser']), -60, context),
  compression: (preset, context) => measureGainLossDb(preset, -30, context),

  async noiseReduction(preset, { analyzer }) {
    const risingNoise = createProbe().map(
      (sample, frame) => sample * convertDecibelsToGain(FLOOR_DB * (1 - frame / PROBE_FRAMES))
    )
    const { powers } = await analyzer.measurePresetLevels(preset, risingNoise)
    return -computeMean(powers.map(convertPowerToDecibels))
  },

  async sibilanceReduction(preset, { analyzer }) {
    const spectrumDb = await analyzer.measurePresetSpectrum(preset, createProbe())
    return -computeBalanceDb(spectrumDb, 'top')
  },

  async width(preset, { analyzer, renderRiff }) {
    const { powers, sidePowers } = await analyzer.measureLevels(await renderRiff(preset))
    return Math.max(FLOOR_DB, computeRmsDb(sidePowers) - computeRmsDb(powers))
  },

  /** The probe repeats with every window, so only modulation makes two windows differ. */
  async movement(preset, { analyzer }, types) {
    const isolated = bypassOthers(preset, [...MODULATION_TYPES, ...AMBIENCE_TYPES, 'pitch'], types)
    const [samples] = await analyzer.renderPreset(isolated, createProbe())
    const levels = await analyzer.computeSpectrogram(
      samples.subarray(SETTLING_WINDOWS * WINDOW_FRAMES)
    )
    const lowLevels = levels.filter(
      (_, index) => index % SPECTROGRAM_BIN_COUNT < MOVEMENT_BIN_COUNT
    )
    const changeDb = computeSpectrogramDistanceDb(lowLevels, lowLevels.subarray(MOVEMENT_BIN_COUNT))
    return convertGainToDecibels(changeDb + MIN_MOVEMENT_DB)
  },

  async tailLevel(preset, context, types) {
    const { powers } = await context.analyzer.measureLevels(
      await renderBurst(preset, context, types)
    )
    const ratio = computeSum(powers.slice(HEAD_STEPS)) / computeSum(powers.slice(0, HEAD_STEPS))
    return Math.max(FLOOR_DB, convertPowerToDecibels(ratio))
  },

  /** The centre of gravity of the tail's envelope, on a decibel scale. */
  async tailLength(preset, context, types) {
    const { powers } = await context.analyzer.measureLevels(
      await renderBurst(preset, context, types)
    )
    const amplitudes = powers.slice(1).map(Math.sqrt)
    const moments = amplitudes.map((amplitude, step) => amplitude * (step + 1))
    return convertGainToDecibels(computeSum(moments) / computeSum(amplitudes) || 1)
  },

  tailBrightness: async (preset, context, types) =>
    computeBalanceDb(await measureTailSpectrum(preset, context, types), 'highs'),
  tailLows: async (preset, context, types) =>
    computeBalanceDb(await measureTailSpectrum(preset, context, types), 'lows'),

  async effectDepth(preset, { analyzer, renderRiff }, types) {
    const [wet] = await renderRiff(preset)
    const [dry] = await renderRiff(bypassBlocks(preset, types))
    const distanceDb = computeSpectrogramDistanceDb(
      await analyzer.computeSpectrogram(wet),
      await analyzer.computeSpectrogram(dry)
    )
    return convertGainToDecibels(distanceDb + MIN_MOVEMENT_DB)
  },
}

/** How much of `trait` the preset has, in decibels from an arbitrary zero. */
export function measureTrait(
  preset: Preset,
  { measure, types }: TraitDefinition,
  context: EditContext
): Promise<number> {
  return MEASURES[measure](preset, context, types)
}

/** Whether the other kind of ambience is so much louder that it covers a change to this one. */
export async function isTailMasked(
  preset: Preset,
  { measure, types }: TraitDefinition,
  context: EditContext
): Promise<boolean> {
  const otherTypes = AMBIENCE_TYPES.filter((type) => !types.includes(type))
  const hasBothKinds = [types, otherTypes].every(
    (kind) => listActiveBlocks(preset, kind).length > 0
  )
  if (!hasBothKinds || (measure !== 'tailLevel' && measure !== 'tailLength')) return false
  const ownDb = await MEASURES.tailLevel(preset, context, types)
  return (await MEASURES.tailLevel(preset, context, otherTypes)) - ownDb > MASKING_DB
}

/** How much less gain the riff gets than a quiet copy of it. A linear chain scores 0. */
async function measureGainLossDb(preset: Preset, quietDb: number, { analyzer, riff }: EditContext) {
  const isolated = bypassBlocks(preset, ['gate', 'wah', ...AMBIENCE_TYPES])
  const quietGain = convertDecibelsToGain(quietDb)
  const loud = await analyzer.measurePresetLevels(isolated, riff)
  const quiet = await analyzer.measurePresetLevels(
    isolated,
    riff.map((sample) => sample * quietGain)
  )
  return computeRmsDb(quiet.powers) - quietDb - computeRmsDb(loud.powers)
}

async function measureTailSpectrum(preset: Preset, context: EditContext, types: BlockType[]) {
  const channels = await renderBurst(preset, context, types)
  return context.analyzer.measureSpectrum(
    channels.map((samples) => samples.subarray(HEAD_STEPS * LEVEL_STEP_FRAMES))
  )
}

/** The level of `zone` relative to the mids. */
function computeBalanceDb(spectrumDb: number[], zone: Zone): number {
  return (
    computeMean(selectBands(spectrumDb, ZONES[zone].range)) -
    computeMean(selectBands(spectrumDb, ZONES.mids.range))
  )
}

/** Amps are bypassed, since they add no tail and would take most of the render time. */
function renderBurst(preset: Preset, { analyzer }: EditContext, types: BlockType[]) {
  const isolated = bypassOthers(preset, [...AMBIENCE_TYPES, 'pitch', 'amp'], types)
  return analyzer.renderPreset(isolated, createSweep(BURST_SWEEP_RANGE), TAIL_FRAMES)
}

function bypassOthers(preset: Preset, group: BlockType[], keptTypes: BlockType[]): Preset {
  return bypassBlocks(
    preset,
    group.filter((type) => !keptTypes.includes(type))
  )
}

function createProbe(): Float32Array {
  const sweep = createSweep(PROBE_SWEEP_RANGE)
  return new Float32Array(PROBE_FRAMES).map((_, frame) => sweep[frame % WINDOW_FRAMES])
}

/** One window that sweeps from 0 Hz to `range` times the sample rate. */
function createSweep(range: number): Float32Array {
  return new Float32Array(WINDOW_FRAMES).map(
    (_, frame) => PROBE_AMPLITUDE * Math.sin((Math.PI * range * frame ** 2) / WINDOW_FRAMES)
  )
}
