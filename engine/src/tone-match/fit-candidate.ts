import { writeEqBands, type EqBand } from '@tonekiln/rig/eq/bands'
import { createBlock } from '@tonekiln/rig/model/defaults'
import type { Block } from '@tonekiln/rig/model/preset'
import { subtractValues } from '@tonekiln/rig/statistics'
import type { MatchedCabinet } from '@tonekiln/rig/tone/apply-match'
import { createSerialPreset } from '@tonekiln/rig/tone/instrument-chain'
import { combineSubBands, computeSpectrumErrorDb } from '../analysis/bands'
import { computePlayingLevelDb } from '../analysis/levels'
import { runAnalysis } from '../analysis/tone-analyzer'
import type { JobContext } from '../jobs/job-context'
import type { SourceFile } from '../prepare-resource'
import { chooseCabinet, type CabinetOption } from './cabinets'
import { fitEq, fitEqPair } from './fit-eq'
import { planSpectrumDb } from './plan-spectrum'
import { analyzeCapture, prepareResources, type CaptureRequest } from './profile-capture'

export interface CabinetFitRequest extends CaptureRequest {
  inputDb: number
  targetFineDb: number[]
  cabinets: CabinetOption[]
}

export interface EqualizerFitRequest {
  dryRiff: Float32Array
  ampOutput: Float32Array
  cabinet?: MatchedCabinet
  /** The data of a cabinet's file. */
  cabinetSource?: SourceFile
  targetDb: number[]
  isSameTake: boolean
}

export interface EqualizerFit {
  equalizers: EqBand[][]
  /** Makes up for the change of level through the cabinet and the EQs. */
  outputDb: number
  /** The riff through the capture, the cabinet and the EQs. The next fields are measured on it. */
  channels: Float32Array[]
  levelDb: number
  spectrumDb: number[]
  spectrumErrorDb: number
}

/** A larger RMS error after one EQ is worth a second block in the player's chain. */
const MAX_SINGLE_EQ_ERROR_DB = 1.25
const MIN_SECOND_EQ_IMPROVEMENT_DB = 0.2
/** For one EQ, and for two. See `planSpectrumDb`. */
const NOTE_TOLERANCES_DB = [1, 0.6]

/** Plays the request's input through its capture, and picks the cabinet to follow it. */
export function fitCabinet(request: CabinetFitRequest, context: JobContext) {
  return analyzeCapture(request, context, async (analyzer, renderCapture) => {
    const ampOutput = await renderCapture(request.inputDb)
    const neededDb = subtractValues(
      request.targetFineDb,
      await analyzer.measureFineSpectrum([ampOutput])
    )
    const { cabinet, cabinetLabel } = chooseCabinet(request.cabinets, neededDb)
    return { ampOutput, cabinet, cabinetLabel }
  })
}

/** Fits one EQ, or two if a render with one is still too far from the target. */
export async function fitEqualizers(
  { dryRiff, ampOutput, cabinet, cabinetSource, targetDb, isSameTake }: EqualizerFitRequest,
  context: JobContext
): Promise<EqualizerFit> {
  const cabinetBlocks = cabinet ? [createCabinetBlock(cabinet)] : []
  const file = cabinetBlocks.at(0)?.file
  const resources =
    file && cabinetSource
      ? await prepareResources('impulse-response', file, cabinetSource, context)
      : {}

  return runAnalysis({ resources }, context, async (analyzer) => {
    async function renderWith(equalizers: EqBand[][]) {
      const eqBlocks = equalizers.map((bands) => createBlock('eq', writeEqBands(bands)))
      const preset = createSerialPreset([...cabinetBlocks, ...eqBlocks])
      const channels = await analyzer.renderPreset(preset, ampOutput)
      const fineDb = await analyzer.measureFineSpectrum(channels)
      const spectrumDb = combineSubBands(fineDb)
      const spectrumErrorDb = computeSpectrumErrorDb(targetDb, spectrumDb)
      return { equalizers, channels, fineDb, spectrumDb, spectrumErrorDb }
    }

    const bare = await renderWith([])
    const dryRiffDb = await analyzer.measureSpectrum([dryRiff])
    const plan = { recordingDb: targetDb, renderDb: bare.spectrumDb, dryRiffDb, isSameTake }
    const [singleProblem, pairProblem] = NOTE_TOLERANCES_DB.map((toleranceDb) => ({
      inputDb: bare.fineDb,
      targetDb: planSpectrumDb(plan, toleranceDb),
    }))
    const firstBands = fitEq(singleProblem)
    let fit = await renderWith([firstBands])
    if (fit.spectrumErrorDb > MAX_SINGLE_EQ_ERROR_DB) {
      const pairFit = await renderWith(fitEqPair(firstBands, pairProblem))
      if (fit.spectrumErrorDb - pairFit.spectrumErrorDb >= MIN_SECOND_EQ_IMPROVEMENT_DB)
        fit = pairFit
    }
    const levelDb = computePlayingLevelDb(await analyzer.measureLevels(fit.channels))
    const ampLevelDb = computePlayingLevelDb(await analyzer.measureLevels([ampOutput]))
    return { ...fit, levelDb, outputDb: Math.round(ampLevelDb) - Math.round(levelDb) }
  })
}

function createCabinetBlock(cabinet: MatchedCabinet): Block {
  return 'file' in cabinet
    ? { ...createBlock('cab', { voicing: 0 }), file: cabinet.file }
    : createBlock('cab', { voicing: cabinet.voicing })
}
