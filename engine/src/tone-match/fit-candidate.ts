import { findParameter } from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID, type ChoiceParameter } from '@tonekiln/rig/catalog/definition'
import { writeEqBands, type EqBand } from '@tonekiln/rig/eq/bands'
import { createBlock } from '@tonekiln/rig/model/defaults'
import type { Block } from '@tonekiln/rig/model/preset'
import { computeMedian, subtractValues } from '@tonekiln/rig/statistics'
import type { MatchedTone } from '@tonekiln/rig/tone/apply-match'
import { createSerialPreset } from '@tonekiln/rig/tone/instrument-chain'
import { computeSpectrumErrorDb, selectBands } from '../analysis/bands'
import type { ToneAnalyzer } from '../analysis/tone-analyzer'
import type { JobContext } from '../jobs/job-context'
import { computeCurveDb, fitEq, refineEq } from './fit-eq'
import { analyzeCapture, type CaptureRequest } from './profile-capture'

export interface FitRequest extends CaptureRequest {
  inputDb: number
  targetDb: number[]
  isSameTake: boolean
}

export interface FittedTone extends MatchedTone {
  cabinetLabel?: string
  /** Measured on a render of the capture, the cabinet and the EQ. */
  spectrumDb: number[]
  spectrumErrorDb: number
}

const CABINET_OPTIONS = (findParameter('cab', VOICING_PARAMETER_ID) as ChoiceParameter).options
/** Late enough to pass the fade-in of `measureSpectrum`. */
const IMPULSE = new Float32Array(2048).fill(1, -1)
const IMPULSE_RESPONSE_FRAMES = 8192
/** For another take, more could be filling in notes that the riff lacks, and boom on them later. */
const MAX_BOOST_DB = 15

/** Picks the cabinet that leaves the least to equalize, and fits the EQ to the rest. */
export function fitCandidate(request: FitRequest, context: JobContext): Promise<FittedTone> {
  const { file, inputDb, targetDb } = request
  return analyzeCapture(request, context, async (analyzer, renderCapture) => {
    const ampOutput = await renderCapture(inputDb)
    context.reportProgress(0.5)
    const cabinetVoicing = await chooseCabinet(
      analyzer,
      subtractValues(targetDb, await analyzer.measureSpectrum([ampOutput]))
    )
    const cabinetOutput = await renderBlocks(analyzer, listCabinetBlocks(cabinetVoicing), ampOutput)
    const measureWithEq = async (bands: EqBand[]) =>
      analyzer.measureSpectrum([
        await renderBlocks(analyzer, [createBlock('eq', writeEqBands(bands))], cabinetOutput),
      ])

    const firstBands = fitEq(
      computeNeededCurveDb([], request, await analyzer.measureSpectrum([cabinetOutput]))
    )
    // A band's energy is not all at its centre, so a render shows an error that the fit could not.
    const eqBands = refineEq(
      firstBands,
      computeNeededCurveDb(firstBands, request, await measureWithEq(firstBands))
    )
    const spectrumDb = await measureWithEq(eqBands)
    const cabinetLabel =
      cabinetVoicing === undefined ? undefined : CABINET_OPTIONS[cabinetVoicing].label
    const spectrumErrorDb = computeSpectrumErrorDb(targetDb, spectrumDb)
    return { file, inputDb, cabinetVoicing, cabinetLabel, eqBands, spectrumDb, spectrumErrorDb }
  })
}

function computeNeededCurveDb(
  bands: EqBand[],
  { targetDb, isSameTake }: FitRequest,
  measuredDb: number[]
): number[] {
  const curveDb = subtractValues(
    computeCurveDb(bands),
    selectBands(subtractValues(measuredDb, targetDb))
  )
  if (isSameTake) return curveDb
  const ceilingDb = computeMedian(curveDb) + MAX_BOOST_DB
  return curveDb.map((levelDb) => Math.min(levelDb, ceilingDb))
}

async function chooseCabinet(analyzer: ToneAnalyzer, neededResponseDb: number[]) {
  // Voicing 0 plays a file, so its index stands for no cabinet here.
  const voicings = CABINET_OPTIONS.map((_, index) => (index === 0 ? undefined : index))
  const spectraDb: number[][] = []
  for (const voicing of voicings) {
    const response = await renderBlocks(
      analyzer,
      listCabinetBlocks(voicing),
      IMPULSE,
      IMPULSE_RESPONSE_FRAMES
    )
    spectraDb.push(await analyzer.measureSpectrum([response]))
  }
  const errorsDb = spectraDb.map((spectrumDb) =>
    computeSpectrumErrorDb(neededResponseDb, subtractValues(spectrumDb, spectraDb[0]))
  )
  return voicings[errorsDb.indexOf(Math.min(...errorsDb))]
}

function listCabinetBlocks(voicing: number | undefined): Block[] {
  return voicing === undefined ? [] : [createBlock('cab', { voicing })]
}

async function renderBlocks(
  analyzer: ToneAnalyzer,
  blocks: Block[],
  input: Float32Array,
  frameCount?: number
) {
  const [samples] = await analyzer.renderPreset(createSerialPreset(blocks), input, frameCount)
  return samples
}
