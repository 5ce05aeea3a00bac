import { sampleRate } from '../context'
import { Filter, FilterShape } from '../primitives/filter'
import { DifferenceFunction } from './difference-function'
import { FrequencyRefiner } from './frequency-refiner'
import { NoteTracker } from './note-tracker'
import { PeriodFinder } from './period-finder'
import { SampleHistory } from './sample-history'

const ANALYSIS_RATE: f32 = 16000
const READINGS_PER_SECOND: f32 = 60
const HIGH_PASS_HERTZ: f32 = 22
const LOW_PASS_HERTZ: f32 = 2000

/** Finds the note by its period, and its exact frequency by the phase of its lowest partials. */
export class PitchDetector {
  /** The last reading; 0 if there was no pitch. */
  hertz: f32 = 0
  private highPass: Filter = new Filter()
  private firstLowPass: Filter = new Filter()
  private secondLowPass: Filter = new Filter()
  private history: SampleHistory = new SampleHistory()
  private tracker: NoteTracker = new NoteTracker()
  private differences: DifferenceFunction
  private finder: PeriodFinder
  private refiner: FrequencyRefiner
  private decimationFactor: i32
  private skippedFrames: i32 = 0
  private readingLength: i32
  private readingPosition: i32 = 0
  private hasNote: bool = false

  constructor() {
    const decimationFactor = max(1, i32(Mathf.round(sampleRate / ANALYSIS_RATE)))
    const rate = sampleRate / f32(decimationFactor)
    this.decimationFactor = decimationFactor
    this.readingLength = i32(rate / READINGS_PER_SECOND)
    this.differences = new DifferenceFunction(rate)
    this.finder = new PeriodFinder(rate)
    this.refiner = new FrequencyRefiner(rate)
    this.highPass.configure(FilterShape.HighPass, HIGH_PASS_HERTZ)
    this.firstLowPass.configure(FilterShape.LowPass, LOW_PASS_HERTZ)
    this.secondLowPass.copyCoefficients(this.firstLowPass)
  }

  reset(): void {
    this.history.clear()
    this.differences.reset()
    this.tracker.reset()
    this.hasNote = false
  }

  /** Returns whether `hertz` holds a new reading. */
  process(samples: StaticArray<f32>, frameCount: i32): bool {
    for (let frame = 0; frame < frameCount; frame++) {
      const withoutOffset = this.highPass.process(samples[frame])
      const sample = this.secondLowPass.process(this.firstLowPass.process(withoutOffset))
      if (++this.skippedFrames < this.decimationFactor) continue
      this.skippedFrames = 0
      this.history.addSample(sample)
      this.differences.addNewestSample(this.history)
      this.readingPosition++
    }
    const fraction = f32(min(this.readingPosition, this.readingLength)) / f32(this.readingLength)
    if (this.hasNote) this.refiner.advance(this.history, this.readingPosition, fraction)
    if (fraction < 1) return false
    this.hertz = this.hasNote ? this.refiner.computeHertz() : 0
    this.startReading()
    return true
  }

  private startReading(): void {
    this.differences.updateAperiodicities()
    this.finder.collectDips(this.differences.aperiodicities)
    const period = this.tracker.trackPeriod(this.finder, this.differences.power)
    this.hasNote = period > 0
    this.readingPosition = 0
    if (this.hasNote) this.refiner.start(period)
  }
}
