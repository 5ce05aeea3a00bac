import {
  computeMean,
  computeMedian,
  computePercentile,
  computeStandardDeviation,
  removeMean,
  subtractValues,
} from '@tonekiln/rig/statistics'
import { OCTAVE_COUNT, SPAN_COUNT, WindowField } from '../../protocol/analysis'
import { selectBands } from './bands'
import { computeRmsDb, convertDecibelsToPower } from './levels'
import type { ToneAnalyzer } from './tone-analyzer'

/** Windows further below the loud ones are pauses. */
const ACTIVE_RANGE_DB = 25
/** Keeps the logarithm of a level range finite for a steady tone. */
const MIN_RANGE_DB = 0.3
const MIN_ASYMMETRY = 0.001

export async function measureCharacter(
  analyzer: ToneAnalyzer,
  samples: Float32Array
): Promise<number[]> {
  return describeCharacter(
    await analyzer.analyzeWindows(samples),
    await analyzer.measureSpectrum([samples])
  )
}

/**
 * Statistics of a sound's compression, harmonic density and saturation, followed by its spectrum.
 * `npm run evaluate -- CORPUS_DIR fit` must be run again after any change to the list.
 */
function describeCharacter(allWindows: number[][], spectrumDb: number[]): number[] {
  const windows = removePauses(allWindows)
  const octaveLevelsDb = getOctaves(windows, WindowField.LevelDb)
  const levelsDb = combineOctaveLevels(windows)
  return [
    measureLogRange(levelsDb, 0.5, 0.95),
    measureLogRange(levelsDb, 0.25, 0.75),
    ...octaveLevelsDb.map((values) => measureLogRange(values, 0.5, 0.9)),
    ...octaveLevelsDb.map(measureLogStep),
    ...getOctaves(windows, WindowField.FlatnessDb).map(computeMean),
    ...getOctaves(windows, WindowField.FluxDb).map(computeMedian),
    ...getOctaves(windows, WindowField.KurtosisDb).map(computeMedian),
    computeMedian(windows[WindowField.BroadbandKurtosisDb]),
    Math.abs(computeMean(windows[WindowField.Skewness])),
    computeStandardDeviation(windows[WindowField.Skewness]),
    computeMean(windows[WindowField.MaxAutocorrelation]),
    computeMean(windows[WindowField.MinAutocorrelation]),
    ...octaveLevelsDb.map((values) => computeMean(subtractValues(values, levelsDb))),
    ...Array.from({ length: SPAN_COUNT }, (_, span) => describeSpan(windows, span)).flat(),
    ...removeMean(selectBands(spectrumDb)),
  ]
}

/** How uneven the clipping is, how steadily it leans one way, and how peaky the envelope is. */
function describeSpan(windows: number[][], span: number): number[] {
  const reals = windows[WindowField.AsymmetryReal + span]
  const imaginaries = windows[WindowField.AsymmetryImaginary + span]
  const magnitudes = reals.map(
    (real, index) => Math.hypot(real, imaginaries[index]) + MIN_ASYMMETRY
  )
  return [
    computeMean(magnitudes.map(Math.log)),
    Math.hypot(computeMean(reals), computeMean(imaginaries)) / computeMean(magnitudes),
    computeMedian(windows[WindowField.EnvelopeKurtosisDb + span]),
  ]
}

function removePauses(windows: number[][]): number[][] {
  const levelsDb = combineOctaveLevels(windows)
  const thresholdDb = computePercentile(levelsDb, 0.9) - ACTIVE_RANGE_DB
  return windows.map((values) => values.filter((_, index) => levelsDb[index] > thresholdDb))
}

function getOctaves(windows: number[][], field: WindowField): number[][] {
  return windows.slice(field, field + OCTAVE_COUNT)
}

function combineOctaveLevels(windows: number[][]): number[] {
  const octaves = getOctaves(windows, WindowField.LevelDb)
  return octaves[0].map((_, index) =>
    computeRmsDb(octaves.map((levelsDb) => convertDecibelsToPower(levelsDb[index])))
  )
}

function measureLogRange(levelsDb: number[], lowFraction: number, highFraction: number): number {
  return Math.log(
    computePercentile(levelsDb, highFraction) -
      computePercentile(levelsDb, lowFraction) +
      MIN_RANGE_DB
  )
}

function measureLogStep(levelsDb: number[]): number {
  const stepsDb = subtractValues(levelsDb.slice(1), levelsDb).map(Math.abs)
  return Math.log(computeMedian(stepsDb) + MIN_RANGE_DB)
}
