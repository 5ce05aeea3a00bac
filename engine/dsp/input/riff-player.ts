import { RIFF_SECONDS } from '../../protocol/input'
import { sampleRate } from '../context'
import { Filter, FilterShape } from '../primitives/filter'
import { Random } from '../primitives/random'
import { PluckedString } from './plucked-string'
import { NOT_PLAYED, Stroke, Technique, Timbre } from './score'

/** Notes start, bend and end on multiples of this many frames. */
const CONTROL_FRAMES = 64
/** The time that the pick takes from one string to the next. */
const PICK_TRAVEL_SECONDS: f32 = 0.004
const STRUM_TRAVEL_SECONDS: f32 = 0.028
const PICKUP_Q: f32 = 1.5

/** Plays a score on a loop. Every pass, and every render at one rate, is the same. */
export class RiffPlayer {
  private strokes: StaticArray<Stroke>
  private strings: StaticArray<PluckedString>
  private nextStrokeIndices: StaticArray<i32>
  private pickup: Filter = new Filter()
  private random: Random = new Random()
  private position: i32 = 0

  /** `openNotes` are MIDI note numbers, from the lowest string up. */
  constructor(timbre: Timbre, openNotes: StaticArray<i32>, strokes: StaticArray<Stroke>) {
    this.strokes = strokes
    this.strings = new StaticArray<PluckedString>(openNotes.length)
    this.nextStrokeIndices = new StaticArray<i32>(openNotes.length)
    for (let index = 0; index < openNotes.length; index++) {
      this.strings[index] = new PluckedString(timbre, openNotes[index])
    }
    this.pickup.configure(FilterShape.LowPass, timbre.resonanceHertz, PICKUP_Q)
  }

  reset(): void {
    this.position = 0
    this.random.reset()
    this.pickup.reset()
    for (let index = 0; index < this.strings.length; index++) {
      this.strings[index].reset()
      this.nextStrokeIndices[index] = 0
    }
  }

  render(samples: StaticArray<f32>, frameCount: i32): void {
    const strings = this.strings
    const loopFrames = i32(sampleRate) * RIFF_SECONDS
    for (let frame = 0; frame < frameCount; frame++) {
      if (this.position % CONTROL_FRAMES === 0) this.advanceScore()
      let sum: f32 = 0
      for (let index = 0; index < strings.length; index++) sum += strings[index].getNextSample()
      samples[frame] = this.pickup.process(sum)
      // Each score ends with a rest, so nothing rings at this point.
      if (++this.position === loopFrames) this.reset()
    }
  }

  private advanceScore(): void {
    const seconds = f32(this.position) / sampleRate
    for (let index = 0; index < this.strings.length; index++) {
      this.startDueStroke(index, seconds)
      this.strings[index].advanceNote(f32(CONTROL_FRAMES) / sampleRate)
    }
  }

  private startDueStroke(stringIndex: i32, seconds: f32): void {
    const strokeIndex = this.nextStrokeIndices[stringIndex]
    if (strokeIndex === this.strokes.length) return
    const stroke = this.strokes[strokeIndex]
    const travel = stroke.technique === Technique.Strum ? STRUM_TRAVEL_SECONDS : PICK_TRAVEL_SECONDS
    const delaySeconds = travel * f32(stringIndex)
    if (seconds < stroke.startSeconds + delaySeconds) return
    this.nextStrokeIndices[stringIndex] = strokeIndex + 1
    const fret = stroke.getFret(stringIndex)
    if (fret === NOT_PLAYED) return
    this.strings[stringIndex].pluck(stroke, fret, delaySeconds, this.random.getNextBipolar())
  }
}
