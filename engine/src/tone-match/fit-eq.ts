import { EQ_BAND_NUMBERS, MAX_EQ_GAIN_DB, type EqBand, type EqShape } from '@tonekiln/rig/eq/bands'
import { computeBandResponseDb, computeEqResponseDb } from '@tonekiln/rig/eq/response'
import { clamp } from '@tonekiln/rig/numbers'
import { computeDotProduct, removeMean, subtractValues } from '@tonekiln/rig/statistics'
import { BAND_FREQUENCIES, selectBands, TONE_RANGE } from '../analysis/bands'
import { solveLinearSystem } from '../analysis/linear-system'

const FREQUENCIES = selectBands(BAND_FREQUENCIES)
const MIN_Q = 0.4
/** A narrower band would ring, and would fit single notes rather than the tone. */
const MAX_Q = 4
const ITERATION_COUNT = 50
/** Stops neighbouring bands from cancelling each other with large gains. */
const GAIN_PENALTY = 0.04
const DERIVATIVE_STEP = 0.001
/** A step of 1 in each of a band's gain, frequency and Q. */
const UNIT_STEPS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
]
const OCTAVES_PER_STEP = 0.25

/** The response of `bands` at the centre of each band of `TONE_RANGE`. */
export function computeCurveDb(bands: EqBand[]): number[] {
  return FREQUENCIES.map((frequency) => computeEqResponseDb(bands, frequency))
}

/** Two shelves and six bells that follow `curveDb`, apart from its overall level. */
export function fitEq(curveDb: number[]): EqBand[] {
  let bands = refineEq([createBand('lowShelf', 150), createBand('highShelf', 4500)], curveDb)
  while (bands.length < EQ_BAND_NUMBERS.length) {
    const errorsDb = removeMean(subtractValues(curveDb, computeCurveDb(bands)))
    const magnitudes = errorsDb.map(Math.abs)
    const worstIndex = magnitudes.indexOf(Math.max(...magnitudes))
    const bell = createBand('bell', FREQUENCIES[worstIndex], errorsDb[worstIndex])
    bands = refineEq([...bands, constrainBand(bell)], curveDb, 4)
  }
  return refineEq(bands, curveDb)
}

/** Levenberg-Marquardt from `initialBands`. The result is rounded, and sorted by frequency. */
export function refineEq(
  initialBands: EqBand[],
  curveDb: number[],
  iterationCount = ITERATION_COUNT
): EqBand[] {
  let bands = initialBands
  let residuals = computeResiduals(bands, curveDb)
  let damping = 1
  for (let iteration = 0; iteration < iterationCount; iteration++) {
    const trialBands = takeStep(bands, residuals, damping)
    const trialResiduals = computeResiduals(trialBands, curveDb)
    const isBetter = Math.hypot(...trialResiduals) < Math.hypot(...residuals)
    damping *= isBetter ? 0.4 : 4
    if (!isBetter) continue
    bands = trialBands
    residuals = trialResiduals
  }
  return bands.map(roundBand).sort((first, second) => first.frequency - second.frequency)
}

function computeResiduals(bands: EqBand[], curveDb: number[]): number[] {
  return [
    ...removeMean(subtractValues(curveDb, computeCurveDb(bands))),
    ...bands.map(({ gain }) => -gain * GAIN_PENALTY),
  ]
}

function takeStep(bands: EqBand[], residuals: number[], damping: number): EqBand[] {
  const gradients = bands.flatMap((band) =>
    UNIT_STEPS.map((unitStep) => [
      ...computeGradient(band, unitStep),
      ...bands.map((other) => (other === band ? unitStep[0] * GAIN_PENALTY : 0)),
    ])
  )
  const matrix = gradients.map((row) =>
    gradients.map((column) => computeDotProduct(row, column) + (row === column ? damping : 0))
  )
  const steps = solveLinearSystem(
    matrix,
    gradients.map((gradient) => computeDotProduct(gradient, residuals))
  )
  return bands.map((band, index) =>
    constrainBand(moveBand(band, steps.slice(index * UNIT_STEPS.length)))
  )
}

function computeGradient(band: EqBand, unitStep: number[]): number[] {
  const moved = moveBand(
    band,
    unitStep.map((value) => value * DERIVATIVE_STEP)
  )
  return removeMean(
    FREQUENCIES.map(
      (hertz) =>
        (computeBandResponseDb(moved, hertz) - computeBandResponseDb(band, hertz)) / DERIVATIVE_STEP
    )
  )
}

function moveBand(band: EqBand, [gainStep, frequencyStep, qStep]: number[]): EqBand {
  return {
    ...band,
    gain: band.gain + gainStep,
    frequency: band.frequency * 2 ** (frequencyStep * OCTAVES_PER_STEP),
    q: band.q * 2 ** (qStep * OCTAVES_PER_STEP),
  }
}

function constrainBand(band: EqBand): EqBand {
  return {
    ...band,
    gain: clamp(band.gain, -MAX_EQ_GAIN_DB, MAX_EQ_GAIN_DB),
    frequency: clamp(band.frequency, ...TONE_RANGE),
    q: clamp(band.q, MIN_Q, MAX_Q),
  }
}

function roundBand({ gain, frequency, q, ...band }: EqBand): EqBand {
  return {
    ...band,
    gain: Math.round(gain * 10) / 10 + 0,
    frequency: Math.round(frequency),
    q: Math.round(q * 100) / 100,
  }
}

function createBand(shape: EqShape, frequency: number, gain = 0): EqBand {
  return { isEnabled: true, shape, frequency, gain, q: 1.4 }
}
