import { computeStandardDeviation, subtractValues } from '@tonekiln/rig/statistics'
import { BAND_COUNT, getBandHertz } from '../../protocol/analysis'

export type FrequencyRange = readonly [lowHertz: number, highHertz: number]

export const BAND_FREQUENCIES = Array.from({ length: BAND_COUNT }, (_, band) => getBandHertz(band))
/** Where spectra are compared. */
export const TONE_RANGE: FrequencyRange = [80, 8000]

/** The entries of a per-band list, from the band nearest `lowHertz` to the one nearest `highHertz`. */
export function selectBands(
  values: readonly number[],
  [lowHertz, highHertz] = TONE_RANGE
): number[] {
  return values.slice(findNearestBand(lowHertz), findNearestBand(highHertz) + 1)
}

/** The RMS difference of two spectra over `TONE_RANGE`, at equal level. */
export function computeSpectrumErrorDb(
  firstDb: readonly number[],
  secondDb: readonly number[]
): number {
  return computeStandardDeviation(selectBands(subtractValues(firstDb, secondDb)))
}

function findNearestBand(hertz: number): number {
  const distances = BAND_FREQUENCIES.map((centre) => Math.abs(Math.log(centre / hertz)))
  return distances.indexOf(Math.min(...distances))
}
