import { sampleRate } from '../context'
import { loadLanes, storeLanes } from '../primitives/lane-math'
import { sumLanes } from '../primitives/lanes'
import { approximateSine, clamp, getMinimum } from '../primitives/math'
import { Stroke, Technique, Timbre } from './score'

const MAX_MODES = 64
const MAX_MODE_HERTZ: f32 = 9000
/** The fretting hand lifts this long before the note's written end. */
const RELEASE_LEAD_SECONDS: f32 = 0.02
/** By now a released note has fallen by more than 80 dB. */
const RELEASE_SECONDS: f32 = 0.14
const BEND_SEMITONES: f32 = 2
const BEND_SECONDS: f32 = 0.2
const VIBRATO_SEMITONES: f32 = 0.45
const VIBRATO_HERTZ: f32 = 5.5
/** A hard stroke stretches the string, so a note starts sharp and settles. */
const TENSION_SEMITONES: f32 = 0.12
const TENSION_SECONDS: f32 = 0.12

/**
 * A stiff string as a sum of decaying modes, each a rotating phasor. The output is the string's
 * velocity over the pickup, which is what a magnetic pickup senses.
 */
export class PluckedString {
  private timbre: Timbre
  private openNote: i32
  private stroke: Stroke | null = null
  private strokeSeconds: f32 = 0
  private isReleased: bool = false
  /** A multiple of 4. */
  private modeCount: i32 = 0
  private frequencies: StaticArray<f32> = new StaticArray<f32>(MAX_MODES)
  private decayFactors: StaticArray<f32> = new StaticArray<f32>(MAX_MODES)
  private cosines: StaticArray<f32> = new StaticArray<f32>(MAX_MODES)
  private sines: StaticArray<f32> = new StaticArray<f32>(MAX_MODES)
  private displacements: StaticArray<f32> = new StaticArray<f32>(MAX_MODES)
  private velocities: StaticArray<f32> = new StaticArray<f32>(MAX_MODES)

  constructor(timbre: Timbre, openNote: i32) {
    this.timbre = timbre
    this.openNote = openNote
  }

  reset(): void {
    this.stroke = null
    this.modeCount = 0
    this.velocities.fill(0)
  }

  /** `variation`, from -1 to 1, shifts the tuning and the pick, as no two real strokes are equal. */
  pluck(stroke: Stroke, fret: i32, strokeSeconds: f32, variation: f32): void {
    this.stroke = stroke
    this.strokeSeconds = strokeSeconds
    this.isReleased = false
    this.tuneModes(computeRatio(f32(this.openNote + fret - 69) + variation * 0.03) * 440)
    this.exciteModes(stroke, computeRatio(f32(fret)), variation)
    if (stroke.technique === Technique.PalmMute) this.dampModes(6, 0.035)
    else this.dampModes(0.55, 0.0018)
  }

  advanceNote(elapsedSeconds: f32): void {
    const stroke = this.stroke
    if (stroke === null) return
    this.strokeSeconds += elapsedSeconds
    const releasedSeconds = this.strokeSeconds - stroke.durationSeconds + RELEASE_LEAD_SECONDS
    if (releasedSeconds >= 0 && !this.isReleased) {
      this.isReleased = true
      this.dampModes(70, 0.03)
    }
    if (releasedSeconds > RELEASE_SECONDS) this.reset()
    else this.bendModes(computeRatio(computeBendSemitones(stroke, this.strokeSeconds)))
  }

  getNextSample(): f32 {
    let sum = f32x4.splat(0)
    for (let mode = 0; mode < this.modeCount; mode += 4) {
      const cosine = loadLanes(this.cosines, mode)
      const sine = loadLanes(this.sines, mode)
      const displacement = loadLanes(this.displacements, mode)
      const velocity = loadLanes(this.velocities, mode)
      const nextDisplacement = f32x4.sub(f32x4.mul(displacement, cosine), f32x4.mul(velocity, sine))
      const nextVelocity = f32x4.add(f32x4.mul(displacement, sine), f32x4.mul(velocity, cosine))
      storeLanes(this.displacements, mode, nextDisplacement)
      storeLanes(this.velocities, mode, nextVelocity)
      sum = f32x4.add(sum, velocity)
    }
    return sumLanes(sum)
  }

  private tuneModes(fundamentalHertz: f32): void {
    const highestHertz = getMinimum(MAX_MODE_HERTZ, sampleRate * 0.35)
    this.modeCount = min(MAX_MODES, i32(highestHertz / fundamentalHertz) & ~3)
    this.velocities.fill(0, this.modeCount)
    for (let mode = 0; mode < this.modeCount; mode++) {
      const harmonic = f32(mode + 1)
      const stretch = Mathf.sqrt(this.timbre.inharmonicity * harmonic * harmonic + 1)
      this.frequencies[mode] = fundamentalHertz * harmonic * stretch
    }
  }

  /** Leaves the velocities as they are, so that plucking a moving string does not click. */
  private exciteModes(stroke: Stroke, fretRatio: f32, variation: f32): void {
    const timbre = this.timbre
    const pluckPosition = timbre.pluckPosition * fretRatio * (variation * 0.12 + 1)
    const pickupPosition = timbre.pickupPosition * fretRatio
    const gain = (timbre.gain * stroke.velocity) / Mathf.sqrt(fretRatio)
    for (let mode = 0; mode < this.modeCount; mode++) {
      const harmonic = f32(mode + 1)
      const pluckWeight = approximateSine(harmonic * pluckPosition * 0.5) / harmonic
      const pickupWeight = approximateSine(harmonic * pickupPosition * 0.5)
      const softness = this.frequencies[mode] / (timbre.attackHertz * stroke.velocity)
      this.displacements[mode] =
        (gain * pluckWeight * pickupWeight) / Mathf.sqrt(softness * softness + 1)
    }
  }

  /** Each mode decays at `baseRate` plus `ratePerHertz` times its frequency, in nepers a second. */
  private dampModes(baseRate: f32, ratePerHertz: f32): void {
    for (let mode = 0; mode < this.modeCount; mode++) {
      const rate = baseRate + ratePerHertz * this.frequencies[mode]
      this.decayFactors[mode] = Mathf.exp(-rate / sampleRate)
    }
  }

  private bendModes(pitchRatio: f32): void {
    for (let mode = 0; mode < this.modeCount; mode++) {
      const cyclesPerFrame = (this.frequencies[mode] * pitchRatio) / sampleRate
      // The half-angle form keeps the precision that a cosine near 1 would lose.
      const halfSine = approximateSine(cyclesPerFrame * 0.5)
      this.cosines[mode] = this.decayFactors[mode] * (f32(1) - halfSine * halfSine * 2)
      this.sines[mode] = this.decayFactors[mode] * approximateSine(cyclesPerFrame)
    }
  }
}

function computeBendSemitones(stroke: Stroke, seconds: f32): f32 {
  const tension = TENSION_SEMITONES * stroke.velocity * Mathf.exp(-seconds / TENSION_SECONDS)
  const progress = clamp(seconds / BEND_SECONDS, 0, 1)
  const depth = progress * progress * (f32(3) - progress * 2)
  if (stroke.technique === Technique.Bend) return tension + depth * BEND_SEMITONES
  if (stroke.technique !== Technique.Vibrato) return tension
  // A finger can only raise the pitch.
  return tension + depth * VIBRATO_SEMITONES * (approximateSine(seconds * VIBRATO_HERTZ) + 1) * 0.5
}

function computeRatio(semitones: f32): f32 {
  return Mathf.pow(2, semitones / 12)
}
