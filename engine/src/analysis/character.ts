import {
  computeMean,
  computeMedian,
  computePercentile,
  computeStandardDeviation,
  removeMean,
  subtractValues,
} from '@tonekiln/rig/statistics'
import { OCTAVE_COUNT, WindowField } from '../../protocol/analysis'
import { selectBands } from './bands'
import { computeRmsDb } from './levels'
import type { ToneAnalyzer } from './tone-analyzer'

/** Windows further below the loud ones are pauses. */
const ACTIVE_RANGE_DB = 25
/** Keeps the logarithm of a level range finite for a steady tone. */
const MIN_RANGE_DB = 0.3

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
export function describeCharacter(allWindows: number[][], spectrumDb: number[]): number[] {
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
    ...removeMean(selectBands(spectrumDb)),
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
    computeRmsDb(octaves.map((levelsDb) => 10 ** (levelsDb[index] / 10)))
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
