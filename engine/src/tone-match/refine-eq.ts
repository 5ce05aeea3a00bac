import { hasGain, hasQ, MAX_EQ_GAIN_DB, type EqBand } from '@tonekiln/rig/eq/bands'
import { computeBandResponseDb, computeEqResponseDb } from '@tonekiln/rig/eq/response'
import { clamp } from '@tonekiln/rig/numbers'
import {
  computeDotProduct,
  computeMean,
  computeSum,
  subtractValues,
} from '@tonekiln/rig/statistics'
import {
  BAND_FREQUENCIES,
  combineSubBands,
  FIRST_TONE_BAND,
  groupSubBands,
  LAST_TONE_BAND,
  SUB_BAND_FREQUENCIES,
  type FrequencyRange,
} from '../analysis/bands'
import { convertDecibelsToPower } from '../analysis/levels'
import { solveLinearSystem } from '../analysis/linear-system'

export interface EqProblem {
  /** The fine spectrum that enters the EQ. It tells where in each band the energy lies. */
  inputDb: number[]
  /** The third-octave spectrum that should leave it, at any overall level. */
  targetDb: number[]
}

type EqField = 'gain' | 'frequency' | 'q'

interface FitState {
  bands: EqBand[]
  cost: number
  damping: number
}

/** One field of one band. `descent` is positive if raising the field lowers the cost. */
interface Variable {
  bandIndex: number
  field: EqField
  gradient: number[]
  descent: number
}

const FREQUENCY_RANGE: FrequencyRange = [40, 14_000]
const MIN_Q = 0.4
/** A narrower band would ring, and would fit single notes rather than the tone. */
const MAX_Q = 5
const MAX_CUT_Q = 2
/** Stops neighbouring bands from cancelling each other with large gains. */
const GAIN_PENALTY = 0.04
/** Outside `TONE_RANGE`, this is enough to keep the fit from adding rumble or fizz. */
const OUTER_BAND_WEIGHT = 0.2
const BAND_WEIGHTS = BAND_FREQUENCIES.map((_, band) =>
  band >= FIRST_TONE_BAND && band <= LAST_TONE_BAND ? 1 : OUTER_BAND_WEIGHT
)
const DERIVATIVE_STEP = 0.001
/** A step of 1 moves a gain by 1 dB, and a frequency or a Q by this much. */
const OCTAVES_PER_STEP = 0.15
const INITIAL_DAMPING = 0.3
const MAX_DAMPING = 1000
const DAMPING_FACTOR = 3
/** An iteration that lowers the cost by a smaller fraction is the last. */
const MIN_IMPROVEMENT = 0.001

/** The weighted level that each band still lacks after `bands`. */
export function computeBandErrorsDb(bands: EqBand[], problem: EqProblem): number[] {
  const outputDb = combineSubBands(applyEq(bands, problem.inputDb))
  return weighBands(subtractValues(problem.targetDb, outputDb))
}

export function computeEqCost(bands: EqBand[], problem: EqProblem): number {
  return Math.hypot(...computeResiduals(bands, problem))
}

export function applyEq(bands: EqBand[], fineSpectrumDb: number[]): number[] {
  return SUB_BAND_FREQUENCIES.map(
    (hertz, index) => fineSpectrumDb[index] + computeEqResponseDb(bands, hertz)
  )
}

/** Levenberg-Marquardt over the gain, frequency and Q of all of `initialBands`. */
export function refineEq(initialBands: EqBand[], problem: EqProblem, maxIterationCount: number) {
  const bands = initialBands.map(constrainBand)
  let state = { bands, cost: computeEqCost(bands, problem), damping: INITIAL_DAMPING }
  for (let iteration = 0; iteration < maxIterationCount; iteration++) {
    const previousCost = state.cost
    state = findImprovement(state, problem) ?? state
    if (state.cost >= previousCost * (1 - MIN_IMPROVEMENT)) break
  }
  return state.bands
}

/** Raises the damping until a step lowers the cost. */
function findImprovement(state: FitState, problem: EqProblem): FitState | undefined {
  const variables = listVariables(state.bands, problem)
  for (let damping = state.damping; damping < MAX_DAMPING; damping *= DAMPING_FACTOR) {
    const bands = takeStep(state.bands, variables, damping)
    const cost = computeEqCost(bands, problem)
    if (cost < state.cost) return { bands, cost, damping: damping / DAMPING_FACTOR }
  }
  return undefined
}

function computeResiduals(bands: EqBand[], problem: EqProblem): number[] {
  return [...computeBandErrorsDb(bands, problem), ...bands.map(({ gain }) => -gain * GAIN_PENALTY)]
}

function listVariables(bands: EqBand[], problem: EqProblem): Variable[] {
  const residuals = computeResiduals(bands, problem)
  const shares = computePowerShares(applyEq(bands, problem.inputDb))
  const variables = bands.flatMap((band, bandIndex) =>
    listFields(band).map((field) => {
      const gradient = [
        ...computeGradient(band, field, shares),
        ...bands.map((_, index) => (index === bandIndex && field === 'gain' ? GAIN_PENALTY : 0)),
      ]
      return { bandIndex, field, gradient, descent: computeDotProduct(gradient, residuals) }
    })
  )
  return variables.filter(({ bandIndex, field, descent }) =>
    canMove(bands[bandIndex], field, descent)
  )
}

function takeStep(bands: EqBand[], variables: Variable[], damping: number): EqBand[] {
  const gradients = variables.map(({ gradient }) => gradient)
  const steps = solveLinearSystem(
    gradients.map((row) =>
      gradients.map((column) => computeDotProduct(row, column) + (row === column ? damping : 0))
    ),
    variables.map(({ descent }) => descent)
  )
  const movedBands = [...bands]
  for (const [index, { bandIndex, field }] of variables.entries()) {
    movedBands[bandIndex] = moveBand(movedBands[bandIndex], field, steps[index])
  }
  return movedBands.map(constrainBand)
}

/**
 * A field at its limit is left out of the step. Otherwise the other fields would move as if it
 * went past the limit, and the step would be rejected.
 */
function canMove(band: EqBand, field: EqField, direction: number): boolean {
  const moved = moveBand(band, field, Math.sign(direction) * DERIVATIVE_STEP)
  return constrainBand(moved)[field] !== band[field]
}

/** For each band, the fraction of its power that each of its sub-bands holds. */
function computePowerShares(fineSpectrumDb: number[]): number[][] {
  return groupSubBands(fineSpectrumDb.map(convertDecibelsToPower)).map((powers) =>
    powers.map((power) => power / computeSum(powers))
  )
}

function computeGradient(band: EqBand, field: EqField, shares: number[][]): number[] {
  const moved = moveBand(band, field, DERIVATIVE_STEP)
  const slopes = SUB_BAND_FREQUENCIES.map(
    (hertz) =>
      (computeBandResponseDb(moved, hertz) - computeBandResponseDb(band, hertz)) / DERIVATIVE_STEP
  )
  return weighBands(
    groupSubBands(slopes).map((bandSlopes, index) => computeDotProduct(bandSlopes, shares[index]))
  )
}

function weighBands(valuesDb: number[]): number[] {
  const meanDb = computeMean(valuesDb.slice(FIRST_TONE_BAND, LAST_TONE_BAND + 1))
  return valuesDb.map((valueDb, band) => (valueDb - meanDb) * BAND_WEIGHTS[band])
}

function listFields({ shape }: EqBand): EqField[] {
  if (!hasGain(shape)) return ['frequency', 'q']
  return hasQ(shape) ? ['gain', 'frequency', 'q'] : ['gain', 'frequency']
}

function moveBand(band: EqBand, field: EqField, step: number): EqBand {
  const value = field === 'gain' ? band.gain + step : band[field] * 2 ** (step * OCTAVES_PER_STEP)
  return { ...band, [field]: value }
}

function constrainBand(band: EqBand): EqBand {
  return {
    ...band,
    gain: clamp(band.gain, -MAX_EQ_GAIN_DB, MAX_EQ_GAIN_DB),
    frequency: clamp(band.frequency, ...FREQUENCY_RANGE),
    q: clamp(band.q, MIN_Q, hasGain(band.shape) ? MAX_Q : MAX_CUT_Q),
  }
}
