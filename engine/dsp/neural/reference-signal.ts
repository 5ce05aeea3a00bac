import { Filter, FilterShape } from '../primitives/filter'
import { computeDecayFactor, convertMillisecondsToWholeFrames } from '../primitives/math'
import { Oscillator } from '../primitives/oscillator'

/** The open E, A, D and G strings. */
const ROOT_HERTZ: StaticArray<f32> = [82.41, 110, 146.83, 196]
const FIFTH_RATIO: f32 = 1.4983
const CHORD_MILLISECONDS: f32 = 200
const DECAY_MILLISECONDS: f32 = 300
const PICKUP_RESONANCE_HERTZ: f32 = 2000
/** A plucked string's velocity is a pulse wave whose width is the plucking position. */
const PULSE_WIDTH: f32 = 0.2
const PLUCK_LEVEL: f32 = 0.138

/** Four power chords at the level of a guitar's direct signal, about -26 dBFS RMS. */
export class ReferenceSignal {
  readonly frameCount: i32 =
    convertMillisecondsToWholeFrames(CHORD_MILLISECONDS) * ROOT_HERTZ.length
  private readonly decayFactor: f32 = computeDecayFactor(DECAY_MILLISECONDS)
  private readonly root: Oscillator = new Oscillator()
  private readonly fifth: Oscillator = new Oscillator()
  private readonly pickup: Filter = new Filter()
  private frame: i32 = 0
  private level: f32 = 0

  constructor() {
    this.pickup.configure(FilterShape.LowPass, PICKUP_RESONANCE_HERTZ)
  }

  /** May be called `frameCount` times. */
  getNextSample(): f32 {
    const chordFrames = this.frameCount / ROOT_HERTZ.length
    if (this.frame % chordFrames === 0) this.startChord(ROOT_HERTZ[this.frame / chordFrames])
    this.frame++
    this.level *= this.decayFactor
    return this.pickup.process(this.level * (getNextPulse(this.root) + getNextPulse(this.fifth)))
  }

  private startChord(rootHertz: f32): void {
    this.root.setFrequency(rootHertz)
    this.fifth.setFrequency(rootHertz * FIFTH_RATIO)
    this.level = PLUCK_LEVEL
  }
}

function getNextPulse(oscillator: Oscillator): f32 {
  return f32(oscillator.getNextPhase() + 0.5 < PULSE_WIDTH) - PULSE_WIDTH
}
