import { computeSpectrum, measureBandDecibels } from './measurements'
import { renderBlock, type RenderBlockOptions } from './render-block'
import { DEFAULT_SAMPLE_RATE, createSine, sliceSeconds } from './signals'

/** No sample rate is near a multiple of this frequency, so aliases fall between the harmonics. */
const TONE_HERTZ = 1237
const HARMONIC_HALF_WIDTH_HERTZ = 30
const SETTLING_SECONDS = 0.4

/** Plays a -12 dBFS tone. Both levels are summed up to Nyquist and relative to the fundamental. */
export async function measureDistortion(type: 'amp' | 'drive', options: RenderBlockOptions) {
  const { sampleRate = DEFAULT_SAMPLE_RATE } = options
  const { left } = await renderBlock(
    type,
    createSine(TONE_HERTZ, { seconds: 0.7, sampleRate }),
    options
  )
  const spectrum = computeSpectrum(
    sliceSeconds(left, SETTLING_SECONDS, Infinity, sampleRate),
    sampleRate
  )
  let harmonicPower = 0
  let aliasPower = 0
  spectrum.powers.forEach((power, bin) => {
    const hertz = bin * spectrum.binHertz
    const harmonic = Math.round(hertz / TONE_HERTZ)
    if (Math.abs(hertz - harmonic * TONE_HERTZ) > HARMONIC_HALF_WIDTH_HERTZ) aliasPower += power
    else if (harmonic > 1) harmonicPower += power
  })
  const fundamentalDb = measureBandDecibels(spectrum, TONE_HERTZ / 2, TONE_HERTZ * 1.5)
  return {
    harmonicsDb: 10 * Math.log10(harmonicPower) - fundamentalDb,
    aliasingDb: 10 * Math.log10(aliasPower) - fundamentalDb,
  }
}
