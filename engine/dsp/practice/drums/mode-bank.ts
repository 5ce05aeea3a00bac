import { sampleRate } from '../../context'
import {
  approximateSineLanes,
  loadLanes,
  offsetLanes,
  scaleLanes,
  storeLanes,
} from '../../primitives/lane-math'
import { multiplyAdd, sumLanes } from '../../primitives/lanes'
import { computeDecayFactor, flushDenormalLanes } from '../../primitives/math'
import { Random } from '../../primitives/random'

/** Modes above this share of the sample rate stay silent. */
const MAX_NORMALIZED_FREQUENCY: f32 = 0.45

export class Mode {
  hertz: f32 = 0
  amplitude: f32 = 0
  /** The time constant. */
  decayMilliseconds: f32 = 1
}

/** The modes of a struck body, each a decaying phasor, four to a vector. */
export class ModeBank {
  private frequencies: StaticArray<f32>
  private amplitudes: StaticArray<f32>
  private decayFactors: StaticArray<f32>
  private stepReals: StaticArray<f32>
  private stepImaginaries: StaticArray<f32>
  private reals: StaticArray<f32>
  private imaginaries: StaticArray<f32>

  constructor(modes: StaticArray<Mode>) {
    const length = (modes.length + 3) & ~3
    this.frequencies = new StaticArray<f32>(length)
    this.amplitudes = new StaticArray<f32>(length)
    this.decayFactors = new StaticArray<f32>(length)
    this.stepReals = new StaticArray<f32>(length)
    this.stepImaginaries = new StaticArray<f32>(length)
    this.reals = new StaticArray<f32>(length)
    this.imaginaries = new StaticArray<f32>(length)
    for (let index = 0; index < modes.length; index++) {
      const frequency = modes[index].hertz / sampleRate
      this.frequencies[index] = frequency
      this.amplitudes[index] = frequency < MAX_NORMALIZED_FREQUENCY ? modes[index].amplitude : 0
      this.decayFactors[index] = computeDecayFactor(modes[index].decayMilliseconds)
    }
  }

  /** Scales every frequency by `pitchRatio`, and every decay factor by `dampingFactor`. */
  setTuning(pitchRatio: f32, dampingFactor: f32): void {
    for (let index = 0; index < this.reals.length; index += 4) {
      const phases = scaleLanes(loadLanes(this.frequencies, index), pitchRatio)
      const sines = approximateSineLanes(phases)
      const cosines = approximateSineLanes(offsetLanes(phases, 0.25))
      // The approximation's error would otherwise change the longest decays.
      const radii = f32x4.sqrt(multiplyAdd(sines, sines, f32x4.mul(cosines, cosines)))
      const scales = f32x4.div(
        scaleLanes(loadLanes(this.decayFactors, index), dampingFactor),
        radii
      )
      storeLanes(this.stepReals, index, f32x4.mul(cosines, scales))
      storeLanes(this.stepImaginaries, index, f32x4.mul(sines, scales))
    }
  }

  /** Adds to what still rings. Each mode's share varies by up to `variation`. */
  exciteModes(gain: f32, variation: f32, random: Random): void {
    for (let index = 0; index < this.reals.length; index++) {
      this.reals[index] += this.amplitudes[index] * gain * (random.getNextBipolar() * variation + 1)
    }
  }

  reset(): void {
    this.reals.fill(0)
    this.imaginaries.fill(0)
  }

  /** Stops the modes that have died away, before they turn denormal. */
  flushSilentModes(): void {
    for (let index = 0; index < this.reals.length; index += 4) {
      storeLanes(this.reals, index, flushDenormalLanes(loadLanes(this.reals, index)))
      storeLanes(this.imaginaries, index, flushDenormalLanes(loadLanes(this.imaginaries, index)))
    }
  }

  render(samples: StaticArray<f32>, startFrame: i32, endFrame: i32): void {
    const reals = this.reals
    const imaginaries = this.imaginaries
    const stepReals = this.stepReals
    const stepImaginaries = this.stepImaginaries
    const length = reals.length
    for (let frame = startFrame; frame < endFrame; frame++) {
      let sums = f32x4.splat(0)
      for (let index = 0; index < length; index += 4) {
        const real = loadLanes(reals, index)
        const imaginary = loadLanes(imaginaries, index)
        const stepReal = loadLanes(stepReals, index)
        const stepImaginary = loadLanes(stepImaginaries, index)
        const nextReal = f32x4.sub(f32x4.mul(real, stepReal), f32x4.mul(imaginary, stepImaginary))
        const nextImaginary = multiplyAdd(real, stepImaginary, f32x4.mul(imaginary, stepReal))
        storeLanes(reals, index, nextReal)
        storeLanes(imaginaries, index, nextImaginary)
        sums = f32x4.add(sums, nextImaginary)
      }
      samples[frame] = sumLanes(sums)
    }
  }
}
