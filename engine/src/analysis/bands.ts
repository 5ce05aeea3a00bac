import { computeStandardDeviation, computeSum, subtractValues } from '@tonekiln/rig/statistics'
import { BAND_COUNT, getBandHertz, SUB_BANDS_PER_BAND } from '../../protocol/analysis'
import { convertDecibelsToPower, convertPowerToDecibels } from './levels'

export type FrequencyRange = readonly [lowHertz: number, highHertz: number]

export const BAND_FREQUENCIES = Array.from({ length: BAND_COUNT }, (_, band) => getBandHertz(band))
export const SUB_BAND_FREQUENCIES = Array.from(
  { length: BAND_COUNT * SUB_BANDS_PER_BAND },
  (_, subBand) => getBandHertz((subBand + 0.5) / SUB_BANDS_PER_BAND - 0.5)
)
/** Where spectra are compared. */
const TONE_RANGE: FrequencyRange = [80, 8000]
export const [FIRST_TONE_BAND, LAST_TONE_BAND] = TONE_RANGE.map(findNearestBand)

/** The entries of a per-band list, from the band nearest `lowHertz` to the one nearest `highHertz`. */
export function selectBands<Value>(
  values: readonly Value[],
  [lowHertz, highHertz] = TONE_RANGE
): Value[] {
  return values.slice(findNearestBand(lowHertz), findNearestBand(highHertz) + 1)
}

/** For each band, its entries of a per-sub-band list. */
export function groupSubBands(values: readonly number[]): number[][] {
  return BAND_FREQUENCIES.map((_, band) =>
    values.slice(band * SUB_BANDS_PER_BAND, (band + 1) * SUB_BANDS_PER_BAND)
  )
}

/** The third-octave levels of a fine spectrum. */
export function combineSubBands(fineSpectrumDb: readonly number[]): number[] {
  return groupSubBands(fineSpectrumDb.map(convertDecibelsToPower)).map((powers) =>
    convertPowerToDecibels(computeSum(powers))
  )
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
