import { RealFft } from '../../primitives/fft'
import { loadLanes, storeLanes } from '../../primitives/lane-math'
import { flushDenormal } from '../../primitives/math'
import { FrameLayout, computeHannHalf } from './frame-layout'
import { PartialAnalyzer } from './partial-analyzer'
import { ShiftedVoice } from './shifted-voice'
import { Spectrum } from './spectrum'

/** A mono, polyphonic pitch shifter whose voices share one pair of transforms. */
export class SpectralShifter {
  readonly voices: StaticArray<ShiftedVoice>
  private layout: FrameLayout
  private fft: RealFft
  private analyzer: PartialAnalyzer
  private shifted: Spectrum
  private packedSpectrum: StaticArray<f32>
  private history: StaticArray<f32>
  private analysisWindow: StaticArray<f32>
  private windowedInput: StaticArray<f32>
  private synthesized: StaticArray<f32>
  /** Spans a hop on each side of the analysis window's peak. */
  private synthesisWindow: StaticArray<f32>
  private overlap: StaticArray<f32>
  private output: StaticArray<f32>
  private hopIndex: i32 = 0

  constructor(voiceCount: i32) {
    const layout = new FrameLayout()
    const fft = new RealFft(layout.fftSize)
    this.voices = new StaticArray<ShiftedVoice>(voiceCount)
    this.layout = layout
    this.fft = fft
    this.analyzer = new PartialAnalyzer(layout)
    this.shifted = new Spectrum(layout.fftSize / 2)
    this.packedSpectrum = fft.createSpectrum()
    this.history = new StaticArray<f32>(layout.riseFrames + layout.fallFrames)
    this.analysisWindow = createAnalysisWindow(layout)
    this.windowedInput = new StaticArray<f32>(layout.fftSize)
    this.synthesized = new StaticArray<f32>(layout.fftSize)
    this.synthesisWindow = createSynthesisWindow(layout)
    this.overlap = new StaticArray<f32>(layout.hopFrames)
    this.output = new StaticArray<f32>(layout.hopFrames)
    for (let voice = 0; voice < voiceCount; voice++) {
      this.voices[voice] = new ShiftedVoice(layout.fftSize / 2)
    }
  }

  getDelayFrames(): i32 {
    return this.layout.fallFrames + this.layout.hopFrames
  }

  reset(): void {
    for (let voice = 0; voice < this.voices.length; voice++) this.voices[voice].reset()
    this.analyzer.reset()
    this.history.fill(0)
    this.overlap.fill(0)
    this.output.fill(0)
    this.hopIndex = 0
  }

  shiftChunk(
    left: StaticArray<f32>,
    right: StaticArray<f32>,
    wet: StaticArray<f32>,
    frameCount: i32
  ): void {
    const hopFrames = this.layout.hopFrames
    const hopStart = this.history.length - hopFrames
    for (let frame = 0; frame < frameCount; frame++) {
      this.history[hopStart + this.hopIndex] = flushDenormal((left[frame] + right[frame]) * 0.5)
      wet[frame] = this.output[this.hopIndex]
      if (++this.hopIndex < hopFrames) continue
      this.hopIndex = 0
      this.analyzeHistory()
      this.synthesizeHop()
    }
  }

  private analyzeHistory(): void {
    const history = this.history
    const indexMask = this.layout.fftSize - 1
    const riseFrames = this.layout.riseFrames
    for (let index = 0, length = history.length; index < length; index += 4) {
      const windowed = f32x4.mul(loadLanes(history, index), loadLanes(this.analysisWindow, index))
      storeLanes(this.windowedInput, (index - riseFrames) & indexMask, windowed)
    }
    history.copyWithin(0, this.layout.hopFrames)
    this.fft.forward(this.windowedInput, this.packedSpectrum)
    this.analyzer.analyzeFrame(this.packedSpectrum)
  }

  private synthesizeHop(): void {
    this.shifted.clearBins()
    for (let voice = 0; voice < this.voices.length; voice++) {
      this.voices[voice].addFrame(this.analyzer, this.shifted)
    }
    this.shifted.foldNegativeBins()
    this.shifted.packBins(this.packedSpectrum)
    this.fft.inverse(this.packedSpectrum, this.synthesized)

    const hopFrames = this.layout.hopFrames
    for (let index = 0; index < hopFrames; index++) {
      const beforePeak = this.synthesized[this.layout.fftSize - hopFrames + index]
      this.output[index] = this.overlap[index] + beforePeak * this.synthesisWindow[index]
      this.overlap[index] = this.synthesized[index] * this.synthesisWindow[hopFrames + index]
    }
  }
}

function createAnalysisWindow(layout: FrameLayout): StaticArray<f32> {
  const values = new StaticArray<f32>(layout.riseFrames + layout.fallFrames)
  for (let index = 0; index < values.length; index++) {
    values[index] = layout.getWindowValue(index - layout.riseFrames)
  }
  return values
}

/** A Hann window that also undoes the analysis window. */
function createSynthesisWindow(layout: FrameLayout): StaticArray<f32> {
  const values = new StaticArray<f32>(2 * layout.hopFrames)
  for (let index = 0; index < values.length; index++) {
    const time = index - layout.hopFrames
    values[index] = computeHannHalf(time, layout.hopFrames) / layout.getWindowValue(time)
  }
  return values
}
