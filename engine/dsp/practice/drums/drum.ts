import { StereoBuffer } from '../../graph/stereo-buffer'
import { createChunkBuffer } from '../../primitives/lane-math'
import {
  computeDecayFactor,
  convertMillisecondsToWholeFrames,
  getMaximum,
} from '../../primitives/math'
import { Random } from '../../primitives/random'
import { Mode, ModeBank } from './mode-bank'
import { NoiseBurst, NoiseDesign } from './noise-burst'

/** The pitch glide moves in steps of this many frames. */
const CONTROL_FRAMES = 32
/** A drum is silent after this many of its longest time constant: -78 dB. */
const AUDIBLE_TIME_CONSTANTS: f32 = 9
const CHOKE_MILLISECONDS: f32 = 6
const NEGLIGIBLE_GLIDE: f32 = 1e-4

const samples = createChunkBuffer()

export class DrumDesign {
  modes: StaticArray<Mode> = []
  noises: StaticArray<NoiseDesign> = []
  /** A hard hit stretches the head, so the pitch starts this share higher and falls back. */
  glideDepth: f32 = 0
  glideMilliseconds: f32 = 1
  /** How far each mode's level differs from hit to hit, as the stick never lands twice alike. */
  variation: f32 = 0
  /** From -1 to 1 */
  pan: f32 = 0
}

/** One instrument, synthesized as it plays from ringing modes and bursts of noise. */
export class Drum {
  private design: DrumDesign
  private modes: ModeBank
  private noises: StaticArray<NoiseBurst>
  private random: Random = new Random()
  private lifetimeFrames: i32
  private glideFactor: f32
  private remainingFrames: i32 = 0
  private glide: f32 = 0
  private dampingFactor: f32 = 1

  constructor(design: DrumDesign) {
    const noises = new StaticArray<NoiseBurst>(design.noises.length)
    for (let index = 0; index < noises.length; index++) {
      noises[index] = new NoiseBurst(design.noises[index])
    }
    this.design = design
    this.modes = new ModeBank(design.modes)
    this.noises = noises
    this.lifetimeFrames = countAudibleFrames(findLongestDecay(design))
    this.glideFactor = computeDecayFactor(design.glideMilliseconds / f32(CONTROL_FRAMES))
  }

  isSounding(): bool {
    return this.remainingFrames > 0
  }

  /** `velocity` runs from 0 to 1. */
  strike(velocity: f32, outputGain: f32): void {
    const gain = velocity * velocity * outputGain
    if (gain === 0) return
    if (!this.isSounding()) this.modes.reset()
    this.remainingFrames = this.lifetimeFrames
    this.glide = this.design.glideDepth * velocity
    this.setDamping(1)
    this.modes.exciteModes(gain, this.design.variation, this.random)
    for (let index = 0; index < this.noises.length; index++) {
      this.noises[index].trigger(gain, velocity)
    }
  }

  choke(): void {
    this.remainingFrames = min(this.remainingFrames, countAudibleFrames(CHOKE_MILLISECONDS))
    this.setDamping(computeDecayFactor(CHOKE_MILLISECONDS))
  }

  mixInto(output: StereoBuffer, startFrame: i32, endFrame: i32): void {
    for (let frame = startFrame; frame < endFrame && this.isSounding();) {
      const spanFrames = min(endFrame - frame, ((this.remainingFrames - 1) % CONTROL_FRAMES) + 1)
      this.mixSpan(output, frame, frame + spanFrames)
      frame += spanFrames
      this.remainingFrames -= spanFrames
      if (this.remainingFrames % CONTROL_FRAMES === 0) this.updateModes()
    }
  }

  private mixSpan(output: StereoBuffer, startFrame: i32, endFrame: i32): void {
    this.modes.render(samples, startFrame, endFrame)
    for (let index = 0; index < this.noises.length; index++) {
      this.noises[index].addTo(samples, startFrame, endFrame, this.dampingFactor)
    }
    const leftGain = Mathf.sqrt(f32(1) - this.design.pan)
    const rightGain = Mathf.sqrt(f32(1) + this.design.pan)
    for (let frame = startFrame; frame < endFrame; frame++) {
      output.left[frame] += samples[frame] * leftGain
      output.right[frame] += samples[frame] * rightGain
    }
  }

  private updateModes(): void {
    this.modes.flushSilentModes()
    if (this.glide < NEGLIGIBLE_GLIDE) return
    this.glide *= this.glideFactor
    this.modes.setTuning(this.glide + 1, this.dampingFactor)
  }

  private setDamping(dampingFactor: f32): void {
    this.dampingFactor = dampingFactor
    this.modes.setTuning(this.glide + 1, dampingFactor)
  }
}

function countAudibleFrames(decayMilliseconds: f32): i32 {
  return convertMillisecondsToWholeFrames(decayMilliseconds * AUDIBLE_TIME_CONSTANTS)
}

function findLongestDecay(design: DrumDesign): f32 {
  let milliseconds: f32 = 0
  for (let index = 0; index < design.modes.length; index++) {
    milliseconds = getMaximum(milliseconds, design.modes[index].decayMilliseconds)
  }
  for (let index = 0; index < design.noises.length; index++) {
    milliseconds = getMaximum(milliseconds, design.noises[index].decayMilliseconds)
  }
  return milliseconds
}
