import {
  hasGain,
  MAX_EQ_FREQUENCY,
  MAX_EQ_GAIN_DB,
  MIN_EQ_FREQUENCY,
  type EqBand,
} from '@tonekiln/rig/eq/bands'
import { computeEqResponseDb } from '@tonekiln/rig/eq/response'
import { clamp } from '@tonekiln/rig/numbers'
import type { Size } from '@/lib/use-layout'

/** Keeps a handle at the end of its range inside the graph. */
const PLOT_INSET = 16
const FREQUENCY_RATIO = MAX_EQ_FREQUENCY / MIN_EQ_FREQUENCY
const CURVE_POINT_SPACING = 4
const SPECTRUM_RANGE_DB = 96

export function convertFrequencyToX(frequency: number, { width }: Size): number {
  const position = Math.log(frequency / MIN_EQ_FREQUENCY) / Math.log(FREQUENCY_RATIO)
  return PLOT_INSET + position * (width - 2 * PLOT_INSET)
}

export function convertXToFrequency(x: number, { width }: Size): number {
  return MIN_EQ_FREQUENCY * FREQUENCY_RATIO ** ((x - PLOT_INSET) / (width - 2 * PLOT_INSET))
}

export function convertGainToY(gainDb: number, { height }: Size): number {
  return height / 2 - (gainDb / MAX_EQ_GAIN_DB) * (height / 2 - PLOT_INSET)
}

export function convertYToGain(y: number, { height }: Size): number {
  return ((height / 2 - y) / (height / 2 - PLOT_INSET)) * MAX_EQ_GAIN_DB
}

export function createResponsePath(bands: readonly EqBand[], size: Size): string {
  const pointCount = Math.ceil(size.width / CURVE_POINT_SPACING) + 1
  const gridFrequencies = Array.from({ length: pointCount }, (_, index) =>
    convertXToFrequency(index * CURVE_POINT_SPACING, size)
  )
  // Each band's own frequency is sampled too, or a narrow peak would be drawn too low.
  const frequencies = [...gridFrequencies, ...bands.map(({ frequency }) => frequency)].sort(
    (left, right) => left - right
  )
  const audibleBands = bands.filter(({ shape, gain }) => gain !== 0 || !hasGain(shape))
  const points = frequencies.map((frequency) => {
    const y = convertGainToY(computeEqResponseDb(audibleBands, frequency), size)
    return formatPoint(
      convertFrequencyToX(frequency, size),
      clamp(y, -size.height, 2 * size.height)
    )
  })
  return `M${points.join('L')}`
}

/** `levelsDb` are in dBFS, at logarithmically spaced frequencies across the EQ's range. */
export function createSpectrumPath(levelsDb: ArrayLike<number>, { width, height }: Size): string {
  const bandWidth = (width - 2 * PLOT_INSET) / (levelsDb.length - 1)
  const points = Array.from(levelsDb, (levelDb, index) =>
    formatPoint(PLOT_INSET + index * bandWidth, clamp(-levelDb / SPECTRUM_RANGE_DB, 0, 1) * height)
  )
  return `M0 ${height}L${points.join('L')}L${width} ${height}Z`
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
}
