import { StereoBuffer } from '../../graph/stereo-buffer'
import { getSpectrumLength, RealFft } from '../../primitives/fft'
import { loadLanes, scaleLanes, storeLanes } from '../../primitives/lane-math'
import { multiplyAdd } from '../../primitives/lanes'
import { multiplySamples } from '../../primitives/samples'
import { createHannWindow } from '../../primitives/window'
import { PhaseRotations } from './phase-rotations'
import { createStereoBuffer, Timeline } from './timeline'

export const HOPS_PER_WINDOW = 8

/** The mean of a squared Hann window is 3/8. */
const OVERLAP_GAIN: f32 = f32(8) / f32(HOPS_PER_WINDOW * 3)

/** Overlaps windows from anywhere in the source at a fixed hop, with continuous phases. */
export class PhaseVocoder {
  /** After `addWindow`, its first hop is complete. */
  readonly output: StereoBuffer
  private fft: RealFft
  private window: StaticArray<f32>
  private samples: StereoBuffer
  private rotations: PhaseRotations
  private current: StereoBuffer
  private previous: StereoBuffer
  private reference: StereoBuffer
  private center: i64 = 0
  private hasWindow: bool = false

  constructor(
    private timeline: Timeline,
    private windowFrames: i32
  ) {
    this.output = createStereoBuffer(windowFrames)
    this.fft = new RealFft(windowFrames)
    this.window = createHannWindow(windowFrames)
    this.samples = createStereoBuffer(windowFrames)
    this.rotations = new PhaseRotations(windowFrames)
    this.current = createStereoBuffer(getSpectrumLength(windowFrames))
    this.previous = createStereoBuffer(getSpectrumLength(windowFrames))
    this.reference = createStereoBuffer(getSpectrumLength(windowFrames))
  }

  reset(): void {
    this.output.clear(this.windowFrames)
    this.rotations.reset()
    this.hasWindow = false
  }

  moveWindow(center: i64): void {
    const previous = this.current
    this.current = this.previous
    this.previous = previous
    this.analyzeWindow(center, this.current)
    const referenceCenter = center - this.windowFrames / HOPS_PER_WINDOW
    if (this.hasWindow && referenceCenter !== this.center) {
      this.analyzeWindow(referenceCenter, this.reference)
      this.rotations.advance(previous, this.reference, this.current)
    }
    this.center = center
    this.hasWindow = true
  }

  prepareForAttack(onset: i64): void {
    this.analyzeWindow(onset - this.windowFrames / 2, this.previous)
    this.analyzeWindow(onset, this.reference)
    this.rotations.resetAttackBins(this.previous, this.reference)
  }

  /** `bandwidth` is the share of the spectrum to keep. */
  addWindow(bandwidth: f64): void {
    const endBin = i32((bandwidth * this.windowFrames) / 2) & ~3
    this.addChannel(this.current.left, this.output.left, endBin)
    this.addChannel(this.current.right, this.output.right, endBin)
  }

  private analyzeWindow(center: i64, spectra: StereoBuffer): void {
    const samples = this.samples
    this.timeline.readFrames(center - this.windowFrames / 2, samples, this.windowFrames)
    multiplySamples(samples.left, this.window, this.windowFrames)
    multiplySamples(samples.right, this.window, this.windowFrames)
    this.fft.forward(samples.left, spectra.left)
    this.fft.forward(samples.right, spectra.right)
  }

  private addChannel(spectrum: StaticArray<f32>, output: StaticArray<f32>, endBin: i32): void {
    const hopFrames = this.windowFrames / HOPS_PER_WINDOW
    const rotated = this.reference.left
    const samples = this.samples.left
    this.rotations.rotateSpectrum(spectrum, rotated, endBin)
    this.fft.inverse(rotated, samples)
    output.copyWithin(0, hopFrames)
    output.fill(0, this.windowFrames - hopFrames)
    for (let frame = 0; frame < this.windowFrames; frame += 4) {
      const weights = scaleLanes(loadLanes(this.window, frame), OVERLAP_GAIN)
      storeLanes(
        output,
        frame,
        multiplyAdd(loadLanes(samples, frame), weights, loadLanes(output, frame))
      )
    }
  }
}
