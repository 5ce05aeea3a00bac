import { EQ_BAND_NUMBERS, type EqBand, type EqShape } from '@tonekiln/rig/eq/bands'
import { computeStandardDeviation } from '@tonekiln/rig/statistics'
import { BAND_FREQUENCIES } from '../analysis/bands'
import { findMinimum } from '../analysis/find-minimum'
import { applyEq, computeBandErrorsDb, computeEqCost, refineEq, type EqProblem } from './refine-eq'

/** No further band is spent on a smaller RMS error. */
const TOLERANCE_DB = 0.3
const TRIAL_ITERATION_COUNT = 4
const FINAL_ITERATION_COUNT = 30
const EDGE_BANDS = [
  createBand('lowShelf', 130),
  createBand('highShelf', 5000),
  createBand('lowCut', 70),
  createBand('highCut', 8000),
]

/** Up to eight bells, shelves and cuts, each the one that helps most, sorted by frequency. */
export function fitEq(problem: EqProblem): EqBand[] {
  let bands: EqBand[] = []
  while (bands.length < EQ_BAND_NUMBERS.length) {
    if (computeStandardDeviation(computeBandErrorsDb(bands, problem)) < TOLERANCE_DB) break
    const nextBand = fitBand({ ...problem, inputDb: applyEq(bands, problem.inputDb) })
    bands = refineEq([...bands, nextBand], problem, TRIAL_ITERATION_COUNT)
  }
  return finishBands(refineEq(bands, problem, FINAL_ITERATION_COUNT))
}

/** Fits a second EQ to what `firstBands` leave, and then both together. */
export function fitEqPair(firstBands: EqBand[], problem: EqProblem): EqBand[][] {
  const secondBands = fitEq({ ...problem, inputDb: applyEq(firstBands, problem.inputDb) })
  const bands = finishBands(
    refineEq([...firstBands, ...secondBands], problem, FINAL_ITERATION_COUNT)
  )
  return [bands.slice(0, EQ_BAND_NUMBERS.length), bands.slice(EQ_BAND_NUMBERS.length)]
}

function fitBand(problem: EqProblem): EqBand {
  const errorsDb = computeBandErrorsDb([], problem)
  const bells = [Math.max(...errorsDb), Math.min(...errorsDb)].map((gain) => ({
    ...createBand('bell', BAND_FREQUENCIES[errorsDb.indexOf(gain)]),
    gain,
    q: 2,
  }))
  return findMinimum(
    [...bells, ...EDGE_BANDS].flatMap((band) => refineEq([band], problem, TRIAL_ITERATION_COUNT)),
    (band) => computeEqCost([band], problem)
  )
}

function finishBands(bands: EqBand[]): EqBand[] {
  return bands.map(roundBand).sort((first, second) => first.frequency - second.frequency)
}

function roundBand({ gain, frequency, q, ...band }: EqBand): EqBand {
  return {
    ...band,
    gain: Math.round(gain * 10) / 10 + 0,
    frequency: Math.round(frequency),
    q: Math.round(q * 100) / 100,
  }
}

function createBand(shape: EqShape, frequency: number): EqBand {
  return { isEnabled: true, shape, frequency, gain: 0, q: Math.SQRT1_2 }
}
