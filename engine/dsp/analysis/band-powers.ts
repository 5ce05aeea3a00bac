import {
  ANALYSIS_SAMPLE_RATE,
  BAND_COUNT,
  SUB_BANDS_PER_BAND,
  getBandHertz,
} from '../../protocol/analysis'
import { WindowedTransform, getBinPower } from './windowed-transform'

/** Gives the 80 Hz band six bins. */
const TRANSFORM_FRAMES = 16384
/** Squared Hann windows add up to a constant at this hop, so every frame counts equally. */
const HOP_FRAMES = TRANSFORM_FRAMES / 4

/** The mean square of `samples` in each sub-band. */
export function measureBandPowers(samples: StaticArray<f32>): StaticArray<f32> {
  const binPowers = measureBinPowers(samples)
  const bandPowers = new StaticArray<f32>(BAND_COUNT * SUB_BANDS_PER_BAND)
  for (let band = 0; band < bandPowers.length; band++) {
    const lowEdge = getLowEdge(f64(band) / SUB_BANDS_PER_BAND)
    const highEdge = getLowEdge(f64(band + 1) / SUB_BANDS_PER_BAND)
    for (let bin = i32(lowEdge); bin <= i32(highEdge); bin++) {
      const overlap = min(f32(bin + 1), highEdge) - max(f32(bin), lowEdge)
      bandPowers[band] += binPowers[bin] * overlap
    }
  }
  return bandPowers
}

function measureBinPowers(samples: StaticArray<f32>): StaticArray<f32> {
  const transform = new WindowedTransform(TRANSFORM_FRAMES)
  const powers = new StaticArray<f32>(i32(getLowEdge(BAND_COUNT)) + 1)
  const weight = f32(HOP_FRAMES) / f32(samples.length)
  for (let start = HOP_FRAMES - TRANSFORM_FRAMES; start < samples.length; start += HOP_FRAMES) {
    transform.transformWindow(samples, start)
    for (let bin = 0; bin < powers.length; bin++) {
      powers[bin] += weight * getBinPower(transform.spectrum, bin)
    }
  }
  return powers
}

/** On a scale where bin n spans n to n + 1. */
function getLowEdge(band: f64): f32 {
  return f32((getBandHertz(band - 0.5) * TRANSFORM_FRAMES) / ANALYSIS_SAMPLE_RATE + 0.5)
}
