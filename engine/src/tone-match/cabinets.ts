import { findParameter } from '@tonekiln/rig/catalog/catalog'
import { VOICING_PARAMETER_ID, type ChoiceParameter } from '@tonekiln/rig/catalog/definition'
import { createBlock } from '@tonekiln/rig/model/defaults'
import {
  computeMean,
  computeStandardDeviation,
  computeSum,
  subtractValues,
} from '@tonekiln/rig/statistics'
import type { MatchedCabinet } from '@tonekiln/rig/tone/apply-match'
import { createSerialPreset } from '@tonekiln/rig/tone/instrument-chain'
import { groupSubBands, selectBands, SUB_BAND_FREQUENCIES } from '../analysis/bands'
import { findMinimum } from '../analysis/find-minimum'
import { convertPowerToDecibels } from '../analysis/levels'
import { runAnalysis, type ToneAnalyzer } from '../analysis/tone-analyzer'
import { readImpulseResponse } from '../impulse-response/read-impulse-response'
import type { JobContext } from '../jobs/job-context'
import type { SourceFile } from '../prepare-resource'

export interface CabinetOption {
  /** Both are absent for no cabinet. */
  cabinet?: MatchedCabinet
  cabinetLabel?: string
  /** The gain in each sub-band, at any overall level. */
  responseDb: number[]
}

/** The `responseDb` of an IR file, or null if it is not that of a cabinet. */
export type CabinetResponse = number[] | null

const VOICINGS = (findParameter('cab', VOICING_PARAMETER_ID) as ChoiceParameter).options
/** Keeps a response clear of the fades of `measureFineSpectrum`. */
const PADDING_FRAMES = 1024
const IMPULSE = new Float32Array(PADDING_FRAMES).fill(1, -1)
const BUILT_IN_RESPONSE_FRAMES = 8192
/** A cabinet has this share of its energy in 100 ms. A room or a reverb spreads it further. */
const MIN_EARLY_ENERGY_FRACTION = 0.99
/** One octave */
const SMOOTHING_RADIUS_SUB_BANDS = 4
/** An EQ removes a broad difference, so it counts less than a narrow one. */
const BROAD_DIFFERENCE_WEIGHT = 0.3

/** No cabinet, and each built-in one. */
export function measureBuiltInCabinets(_request: object, context: JobContext) {
  return runAnalysis({}, context, async (analyzer) => {
    const options: CabinetOption[] = [{ responseDb: SUB_BAND_FREQUENCIES.map(() => 0) }]
    // Voicing 0 plays a file.
    for (let voicing = 1; voicing < VOICINGS.length; voicing++) {
      const preset = createSerialPreset([createBlock('cab', { voicing })])
      const [response] = await analyzer.renderPreset(preset, IMPULSE, BUILT_IN_RESPONSE_FRAMES)
      const responseDb = await measureResponseDb(analyzer, [response])
      options.push({ cabinet: { voicing }, cabinetLabel: VOICINGS[voicing].label, responseDb })
    }
    return options
  })
}

export async function measureImpulseResponse(
  { bytes }: SourceFile,
  context: JobContext
): Promise<CabinetResponse> {
  const { channels, sampleRate } = readImpulseResponse(bytes)
  return runAnalysis({}, context, async (analyzer) => {
    const resampled: Float32Array[] = []
    for (const samples of channels)
      resampled.push(await analyzer.resampleSignal(samples, sampleRate))
    const { powers } = await analyzer.measureLevels(resampled)
    const earlyPower = Math.max(0, ...powers.map((power, step) => power + (powers[step + 1] ?? 0)))
    if (earlyPower < MIN_EARLY_ENERGY_FRACTION * computeSum(powers)) return null
    return measureResponseDb(analyzer, resampled)
  })
}

/** The option that leaves the least of `neededResponseDb` that an EQ could not supply. */
export function chooseCabinet(options: CabinetOption[], neededResponseDb: number[]): CabinetOption {
  return findMinimum(options, ({ responseDb }) => {
    const differenceDb = selectBands(
      groupSubBands(subtractValues(neededResponseDb, responseDb))
    ).flat()
    return Math.hypot(
      computeStandardDeviation(subtractValues(differenceDb, computeMovingAverage(differenceDb))),
      computeStandardDeviation(differenceDb) * BROAD_DIFFERENCE_WEIGHT
    )
  })
}

async function measureResponseDb(analyzer: ToneAnalyzer, channels: Float32Array[]) {
  const padded = channels.map((samples) => {
    const result = new Float32Array(samples.length + 2 * PADDING_FRAMES)
    result.set(samples, PADDING_FRAMES)
    return result
  })
  // The width of a sub-band, and so its share of an impulse, is proportional to its frequency.
  const impulseDb = SUB_BAND_FREQUENCIES.map(convertPowerToDecibels)
  return subtractValues(await analyzer.measureFineSpectrum(padded), impulseDb)
}

function computeMovingAverage(values: number[]): number[] {
  const radius = SMOOTHING_RADIUS_SUB_BANDS
  return values.map((_, index) =>
    computeMean(values.slice(Math.max(0, index - radius), index + radius + 1))
  )
}
