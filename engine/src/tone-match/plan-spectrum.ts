import { clamp } from '@tonekiln/rig/numbers'
import { subtractValues } from '@tonekiln/rig/statistics'
import { computeSpectrumErrorDb, FIRST_TONE_BAND, LAST_TONE_BAND } from '../analysis/bands'
import { solveLinearSystem } from '../analysis/linear-system'

/** Third-octave spectra. */
export interface SpectrumPlanRequest {
  recordingDb: number[]
  /** The riff through the capture and the cabinet. */
  renderDb: number[]
  dryRiffDb: number[]
  isSameTake: boolean
}

/** How far the correction outside `TONE_RANGE`, which is mostly noise, may differ from its edge. */
const MAX_OUTER_STEP_DB = 9
/** The weight of a step between neighbouring bands, relative to that of the 80 Hz band. */
const SMOOTHNESS_WEIGHT = 3
/** A higher band averages more harmonics, and so depends less on the notes. */
const BANDS_PER_WEIGHT_DOUBLING = 3
/** Bands further below the dry riff's strongest hold none of its notes. */
const PLAYED_RANGE_DB = 20
/** More would fill in low notes that the riff lacks, and boom when they are played. */
const MAX_UNPLAYED_BOOST_DB = 6

/**
 * The spectrum that the EQ should give the render. For another take, narrow differences in the lows
 * come from the notes more than from the rig, so up to `noteToleranceDb` RMS of them are left.
 */
export function planSpectrumDb(request: SpectrumPlanRequest, noteToleranceDb: number): number[] {
  const { recordingDb, renderDb, dryRiffDb, isSameTake } = request
  const exactDb = limitOuterBands(subtractValues(recordingDb, renderDb))
  const correctionDb = isSameTake
    ? exactDb
    : limitUnplayedBands(softenDetail(exactDb, noteToleranceDb), dryRiffDb)
  return renderDb.map((levelDb, band) => levelDb + correctionDb[band])
}

function limitOuterBands(correctionDb: number[]): number[] {
  return correctionDb.map((levelDb, band) => {
    const edgeDb = correctionDb[clamp(band, FIRST_TONE_BAND, LAST_TONE_BAND)]
    return clamp(levelDb, edgeDb - MAX_OUTER_STEP_DB, edgeDb + MAX_OUTER_STEP_DB)
  })
}

function softenDetail(correctionDb: number[], maxChangeDb: number): number[] {
  const smoothDb = smoothCorrection(correctionDb)
  const share = Math.min(1, maxChangeDb / computeSpectrumErrorDb(smoothDb, correctionDb))
  return correctionDb.map((levelDb, band) => levelDb + share * (smoothDb[band] - levelDb))
}

/** A Whittaker smoother: weighted least squares with a penalty on first differences. */
function smoothCorrection(correctionDb: number[]): number[] {
  const bands = [...correctionDb.keys()]
  const weights = bands.map((band) => 2 ** ((band - FIRST_TONE_BAND) / BANDS_PER_WEIGHT_DOUBLING))
  const matrix = bands.map((row) => bands.map((column) => (column === row ? weights[row] : 0)))
  for (const band of bands.slice(1)) {
    matrix[band][band] += SMOOTHNESS_WEIGHT
    matrix[band - 1][band - 1] += SMOOTHNESS_WEIGHT
    matrix[band][band - 1] = matrix[band - 1][band] = -SMOOTHNESS_WEIGHT
  }
  return solveLinearSystem(
    matrix,
    bands.map((band) => weights[band] * correctionDb[band])
  )
}

function limitUnplayedBands(correctionDb: number[], dryRiffDb: number[]): number[] {
  const thresholdDb = Math.max(...dryRiffDb) - PLAYED_RANGE_DB
  const lowestBand = dryRiffDb.findIndex((levelDb) => levelDb > thresholdDb)
  const ceilingDb = correctionDb[lowestBand] + MAX_UNPLAYED_BOOST_DB
  return correctionDb.map((levelDb, band) =>
    band < lowestBand ? Math.min(levelDb, ceilingDb) : levelDb
  )
}
