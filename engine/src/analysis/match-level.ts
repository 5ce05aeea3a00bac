import type { Preset } from '@tonekiln/rig/model/preset'
import { setTrim } from '@tonekiln/rig/tone/trim'
import { UserError } from '@tonekiln/rig/user-error'
import type { JobContext } from '../jobs/job-context'
import { computeRmsDb } from './levels'
import { runAnalysis, type RenderEnvironment, type ToneAnalyzer } from './tone-analyzer'

export interface LevelComparisonRequest extends RenderEnvironment {
  presets: [Preset, Preset]
  input: Float32Array
  sampleRate: number
  /** The RMS level of `input` under which nothing is compared. */
  minInputDb?: number
}

const SILENT_OUTPUT_DB = -80

/** Rejects with a `UserError` if the preset's output, `channels`, is silent. */
export async function measureRenderedRmsDb(
  analyzer: ToneAnalyzer,
  channels: Float32Array[]
): Promise<number> {
  const rmsDb = computeRmsDb((await analyzer.measureLevels(channels)).powers)
  if (rmsDb < SILENT_OUTPUT_DB) {
    throw new UserError('This preset makes no sound. Check its Volume pedal, gate and paths.')
  }
  return rmsDb
}

/** Trims `preset` from `rmsDb` to `targetRmsDb`, or as near as the trim's range allows. */
export function trimToLevel(preset: Preset, rmsDb: number, targetRmsDb: number) {
  const trimmed = setTrim(preset, preset.trimDb + targetRmsDb - rmsDb)
  return { preset: trimmed, rmsDb: rmsDb + trimmed.trimDb - preset.trimDb }
}

/** How much louder the second preset is on `input`, by RMS. Undefined if there is too little sound. */
export function compareLevels(
  request: LevelComparisonRequest,
  context: JobContext
): Promise<number | undefined> {
  return runAnalysis(request, context, async (analyzer) => {
    const input = await analyzer.resampleSignal(request.input, request.sampleRate)
    const inputDb = computeRmsDb((await analyzer.measureLevels([input])).powers)
    if (inputDb < (request.minInputDb ?? -Infinity)) return undefined
    const firstDb = await measureRmsDb(analyzer, request.presets[0], input)
    const secondDb = await measureRmsDb(analyzer, request.presets[1], input)
    return Math.min(firstDb, secondDb) < SILENT_OUTPUT_DB ? undefined : secondDb - firstDb
  })
}

async function measureRmsDb(analyzer: ToneAnalyzer, preset: Preset, input: Float32Array) {
  return computeRmsDb((await analyzer.measurePresetLevels(preset, input)).powers)
}
