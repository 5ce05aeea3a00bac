import { MAX_CHUNK_FRAMES } from '../../protocol/limits'
import {
  NO_SPECTRUM_SOURCE,
  OutputEvent,
  SPECTRUM_BAND_COUNT,
  SPECTRUM_FLOOR_DECIBELS,
  SPECTRUM_MAX_HERTZ,
  SPECTRUM_MIN_HERTZ,
} from '../../protocol/output'
import { sampleRate } from '../context'
import { StereoBuffer } from '../graph/stereo-buffer'
import { DelayLine } from '../primitives/delay-line'
import { RealFft } from '../primitives/fft'
import { convertGainToDecibels, getMaximum, interpolateLinear } from '../primitives/math'
import { addSamples, averageSamples, clearSamples, multiplySamples } from '../primitives/samples'
import { createHannWindow } from '../primitives/window'
import { beginEvent, writeF32 } from '../runtime/events'

const FFT_SIZE = 4096
const BIN_COUNT = FFT_SIZE / 2
const REPORTS_PER_SECOND: f32 = 30

/** Reports the spectrum of one point in the signal path. It costs nothing without a source. */
class Analyzer {
  source: i32 = NO_SPECTRUM_SOURCE
  private fft: RealFft = new RealFft(FFT_SIZE)
  private history: DelayLine = new DelayLine(FFT_SIZE, FFT_SIZE)
  /** Scaled so that a full-scale sine reads 0 dB. */
  private window: StaticArray<f32> = createHannWindow(FFT_SIZE, f32(4) / f32(FFT_SIZE))
  private chunk: StaticArray<f32> = new StaticArray<f32>(MAX_CHUNK_FRAMES)
  private samples: StaticArray<f32> = new StaticArray<f32>(FFT_SIZE)
  private powers: StaticArray<f32> = new StaticArray<f32>(BIN_COUNT)
  private pendingFrames: i32 = 0

  setSource(source: i32): void {
    if (this.source === NO_SPECTRUM_SOURCE) this.history.reset()
    this.source = source
  }

  addChunk(signal: StereoBuffer, frameCount: i32): void {
    averageSamples(this.samples, signal.left, signal.right, frameCount)
    addSamples(this.chunk, this.samples, frameCount)
  }

  finishChunk(frameCount: i32): void {
    if (this.source === NO_SPECTRUM_SOURCE) return
    this.history.writeChunk(this.chunk, frameCount)
    clearSamples(this.chunk, frameCount)
    this.pendingFrames += frameCount
    if (f32(this.pendingFrames) * REPORTS_PER_SECOND < sampleRate) return
    this.pendingFrames = 0
    this.reportSpectrum()
  }

  private reportSpectrum(): void {
    this.history.readChunk(FFT_SIZE, this.samples, FFT_SIZE)
    multiplySamples(this.samples, this.window, FFT_SIZE)
    this.fft.computePowerSpectrum(this.samples, this.powers)
    const range = f32(SPECTRUM_MAX_HERTZ) / f32(SPECTRUM_MIN_HERTZ)
    const halfBandRatio = Mathf.pow(range, 0.5 / f32(SPECTRUM_BAND_COUNT - 1))
    let centreBin = f32(SPECTRUM_MIN_HERTZ * FFT_SIZE) / sampleRate
    beginEvent(OutputEvent.Spectrum, SPECTRUM_BAND_COUNT * 4)
    for (let band = 0; band < SPECTRUM_BAND_COUNT; band++) {
      const decibels = convertGainToDecibels(Mathf.sqrt(this.measureBand(centreBin, halfBandRatio)))
      writeF32(getMaximum(decibels, f32(SPECTRUM_FLOOR_DECIBELS)))
      centreBin *= halfBandRatio * halfBandRatio
    }
  }

  /** The strongest bin of the band. Bands narrower than a bin are interpolated. */
  private measureBand(centreBin: f32, halfBandRatio: f32): f32 {
    const lowerBin = i32(centreBin)
    if (lowerBin + 1 >= BIN_COUNT) return 0
    const powers = this.powers
    let power = interpolateLinear(powers[lowerBin], powers[lowerBin + 1], centreBin - f32(lowerBin))
    const lastBin = min(i32(centreBin * halfBandRatio), BIN_COUNT - 1)
    for (let bin = i32(centreBin / halfBandRatio) + 1; bin <= lastBin; bin++) {
      power = getMaximum(power, powers[bin])
    }
    return power
  }
}

export const analyzer = new Analyzer()
