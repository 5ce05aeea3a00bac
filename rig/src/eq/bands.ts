export const EQ_BAND_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8] as const
export const EQ_SHAPES = ['bell', 'lowShelf', 'highShelf', 'lowCut', 'highCut'] as const

export const MIN_EQ_FREQUENCY = 20
export const MAX_EQ_FREQUENCY = 20_000
export const MAX_EQ_GAIN_DB = 18
export const MIN_EQ_Q = 0.2
export const MAX_EQ_Q = 16

export type EqShape = (typeof EQ_SHAPES)[number]
export type EqBandField = 'Enabled' | 'Shape' | 'Frequency' | 'Gain' | 'Q'

export interface EqBand {
  isEnabled: boolean
  shape: EqShape
  /** In hertz. A shelf has half of its gain here. */
  frequency: number
  /** In decibels. */
  gain: number
  q: number
}

export function getEqParameterId(bandNumber: number, field: EqBandField): string {
  return `band${bandNumber}${field}`
}

/** `values` holds every parameter of an EQ block. */
export function readEqBands(values: Record<string, number>): EqBand[] {
  return EQ_BAND_NUMBERS.map((bandNumber) => {
    const readField = (field: EqBandField) => values[getEqParameterId(bandNumber, field)]
    return {
      isEnabled: readField('Enabled') === 1,
      shape: EQ_SHAPES[readField('Shape')],
      frequency: readField('Frequency'),
      gain: readField('Gain'),
      q: readField('Q'),
    }
  })
}

export function writeEqBand(bandNumber: number, band: EqBand): Record<string, number> {
  return {
    [getEqParameterId(bandNumber, 'Enabled')]: Number(band.isEnabled),
    [getEqParameterId(bandNumber, 'Shape')]: EQ_SHAPES.indexOf(band.shape),
    [getEqParameterId(bandNumber, 'Frequency')]: band.frequency,
    [getEqParameterId(bandNumber, 'Gain')]: band.gain,
    [getEqParameterId(bandNumber, 'Q')]: band.q,
  }
}

export function writeEqBands(bands: readonly EqBand[]): Record<string, number> {
  return Object.assign({}, ...bands.map((band, index) => writeEqBand(EQ_BAND_NUMBERS[index], band)))
}

export function hasGain(shape: EqShape): boolean {
  return shape !== 'lowCut' && shape !== 'highCut'
}

/** Shelves have the steepest slope that does not overshoot. */
export function hasQ(shape: EqShape): boolean {
  return shape !== 'lowShelf' && shape !== 'highShelf'
}
