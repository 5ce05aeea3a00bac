import { convertDecibelsToGain } from '../numbers'
import type { EqBand } from './bands'

/** The analog response, which the engine follows at every sample rate. */
export function computeEqResponseDb(bands: readonly EqBand[], frequency: number): number {
  return bands.reduce((sum, band) => sum + computeBandResponseDb(band, frequency), 0)
}

export function computeBandResponseDb(band: EqBand, frequency: number): number {
  return band.isEnabled ? 10 * Math.log10(computePowerGain(band, frequency)) : 0
}

function computePowerGain(band: EqBand, frequency: number): number {
  const gain = convertDecibelsToGain(band.gain)
  const ratioSquared = (frequency / band.frequency) ** 2
  const ratioFourth = ratioSquared ** 2
  const detuning = (1 - ratioSquared) ** 2
  const damping = ratioSquared / band.q ** 2
  switch (band.shape) {
    case 'bell':
      return (detuning + damping * gain) / (detuning + damping / gain)
    case 'lowShelf':
      return (ratioFourth + gain) / (ratioFourth + 1 / gain)
    case 'highShelf':
      return (1 + ratioFourth * gain) / (1 + ratioFourth / gain)
    case 'lowCut':
      return ratioFourth / (detuning + damping)
    case 'highCut':
      return 1 / (detuning + damping)
  }
}
