import { sampleRate } from '../../context'
import { StereoBuffer } from '../../graph/stereo-buffer'
import { Resampler } from '../../primitives/resampler'
import { HOPS_PER_WINDOW, PhaseVocoder } from './phase-vocoder'
import { LOOKAHEAD_WINDOWS, TimeMap } from './time-map'
import { Timeline } from './timeline'

/** The window is the next power of 2, which separates the partials of a bass line. */
const MIN_WINDOW_SECONDS: f32 = 0.08
const ZERO_CROSSINGS = 16
/** The resamplers' output rate. The pitch ratio is a multiple of its inverse. */
const RATIO_DENOMINATOR = 1 << 20

/** Changes key and tempo: a vocoder stretches the source, and a resampler then shifts its pitch. */
export class Stretcher {
  /** Source frames per output frame. */
  speed: f64 = 1
  private pitchRatio: f64 = 1
  private windowFrames: i32
  private hopFrames: i32
  private vocoder: PhaseVocoder
  private timeMap: TimeMap
  private left: Resampler
  private right: Resampler
  private hopCount: i32 = 0

  constructor(timeline: Timeline) {
    const windowFrames = 1 << (32 - clz(i32(sampleRate * MIN_WINDOW_SECONDS)))
    const hopFrames = windowFrames / HOPS_PER_WINDOW
    this.windowFrames = windowFrames
    this.hopFrames = hopFrames
    this.vocoder = new PhaseVocoder(timeline, windowFrames)
    this.timeMap = new TimeMap(timeline, windowFrames, hopFrames)
    this.left = new Resampler(RATIO_DENOMINATOR, RATIO_DENOMINATOR, ZERO_CROSSINGS, 0, hopFrames)
    this.right = new Resampler(RATIO_DENOMINATOR, RATIO_DENOMINATOR, ZERO_CROSSINGS, 0, hopFrames)
  }

  setSemitones(semitones: i32): void {
    const numerator = i32(Math.round(Math.pow(2, f64(semitones) / 12) * RATIO_DENOMINATOR))
    this.pitchRatio = f64(numerator) / RATIO_DENOMINATOR
    this.left.inputRate = numerator
    this.right.inputRate = numerator
  }

  isNeutral(): bool {
    return this.speed === 1 && this.pitchRatio === 1
  }

  /** How far to either side of the playing position the source is read. */
  getReachFrames(): i32 {
    return i32(Math.max(this.getVocoderSpeed(), 1) * (LOOKAHEAD_WINDOWS + 1) * this.windowFrames)
  }

  /** The next output starts afresh. */
  reset(): void {
    this.hopCount = 0
  }

  /** Whether enough windows overlap for the full level. */
  isWarm(): bool {
    return this.hopCount >= HOPS_PER_WINDOW
  }

  /** Adds one of the windows that precede `position`, so that a start spreads over chunks. */
  warmUp(position: f64): void {
    const earlyFrames = (HOPS_PER_WINDOW - this.hopCount) * this.hopFrames
    this.addWindow(position - this.getVocoderSpeed() * earlyFrames)
  }

  /** `position` is the timeline frame of the first output frame. */
  render(position: f64, signal: StereoBuffer, frameCount: i32): void {
    let frame = this.hopCount > 0 ? this.readResampled(signal, 0, frameCount) : 0
    while (frame < frameCount) {
      this.addWindow(position + this.speed * frame + this.getVocoderSpeed() * ZERO_CROSSINGS)
      this.left.write(changetype<usize>(this.vocoder.output.left), this.hopFrames)
      this.right.write(changetype<usize>(this.vocoder.output.right), this.hopFrames)
      frame += this.readResampled(signal, frame, frameCount - frame)
    }
  }

  private getVocoderSpeed(): f64 {
    return this.speed / this.pitchRatio
  }

  private readResampled(signal: StereoBuffer, offset: i32, maxFrames: i32): i32 {
    this.left.read(changetype<usize>(signal.left) + offset * sizeof<f32>(), maxFrames)
    return this.right.read(changetype<usize>(signal.right) + offset * sizeof<f32>(), maxFrames)
  }

  /** Completes the hop that starts at the timeline frame `position`. */
  private addWindow(position: f64): void {
    const timeMap = this.timeMap
    const speed = this.getVocoderSpeed()
    const evenCenter = position + (speed * this.windowFrames) / 2
    if (this.hopCount === 0) {
      timeMap.reset(evenCenter, speed)
      this.vocoder.reset()
      this.left.reset(0)
      this.right.reset(0)
    }
    timeMap.advance(evenCenter, speed)
    this.vocoder.moveWindow(timeMap.center)
    if (timeMap.isLockStart) this.vocoder.prepareForAttack(timeMap.lockedOnset)
    // The resamplers' kernels are fixed, so the vocoder removes what a shift upwards would alias.
    this.vocoder.addWindow(Math.min(1 / this.pitchRatio, 1))
    this.hopCount = min(this.hopCount + 1, HOPS_PER_WINDOW)
  }
}
