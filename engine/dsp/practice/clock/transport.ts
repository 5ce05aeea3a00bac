import { sampleRate } from '../../context'

/** The time of an event that is not scheduled. */
export const NEVER: f64 = Infinity

/**
 * The musical time that metronome, drums and loops share. Each chunk covers a half-open range of
 * beats that starts exactly where the last one ended, so every event falls in one chunk.
 */
export class Transport {
  /** The start of the current chunk. Between chunks, that of the next one. */
  beat: f64 = 0
  tempoBpm: f64 = 0
  framesPerBeat: f64 = Infinity
  pulsesPerBar: i32 = 4
  barBeats: f64 = 4
  /** The start of bar 0. */
  barOriginBeat: f64 = 0
  /** `beat` is computed from the frames since the last tempo change, so no error accumulates. */
  private anchorBeat: f64 = 0
  private framesSinceAnchor: i64 = 0

  setTempo(tempoBpm: f64): void {
    if (tempoBpm === this.tempoBpm) return
    this.tempoBpm = tempoBpm
    this.framesPerBeat = (f64(sampleRate) * 60) / tempoBpm
    this.setAnchor(this.beat)
  }

  /** The current bar keeps its start. */
  setMeter(pulsesPerBar: i32, pulsesPerBeat: i32): void {
    const barBeats = f64(pulsesPerBar) / f64(pulsesPerBeat)
    if (barBeats !== this.barBeats) {
      this.barOriginBeat = this.getBarStart(this.getBarIndex(this.getBeatAt(0)))
    }
    this.pulsesPerBar = pulsesPerBar
    this.barBeats = barBeats
  }

  /** Puts beat 0, which starts a bar, `frameOffset` frames from now. */
  restart(frameOffset: i32): void {
    this.barOriginBeat = 0
    this.setAnchor(-(f64(frameOffset) + 0.5) / this.framesPerBeat)
  }

  advance(frameCount: i32): void {
    this.beat = this.getEndBeat(frameCount)
    this.framesSinceAnchor += frameCount
  }

  getEndBeat(frameCount: i32): f64 {
    return this.anchorBeat + f64(this.framesSinceAnchor + frameCount) / this.framesPerBeat
  }

  /** The centre of the frame `frameOffset` frames from now. */
  getBeatAt(frameOffset: i32): f64 {
    return this.beat + (f64(frameOffset) + 0.5) / this.framesPerBeat
  }

  /** The offset of the frame that holds `beat`: negative for the past, and 2^30 for `NEVER`. */
  countFramesUntil(beat: f64): i32 {
    return i32(Math.floor(Math.min((beat - this.beat) * this.framesPerBeat, f64(1 << 30))))
  }

  getBarIndex(beat: f64): i32 {
    return i32(Math.floor((beat - this.barOriginBeat) / this.barBeats))
  }

  getBarStart(barIndex: i32): f64 {
    return this.barOriginBeat + f64(barIndex) * this.barBeats
  }

  getPulseIndex(): i32 {
    const bars = (this.getBeatAt(0) - this.barOriginBeat) / this.barBeats
    return i32((bars - Math.floor(bars)) * this.pulsesPerBar)
  }

  private setAnchor(beat: f64): void {
    this.beat = beat
    this.anchorBeat = beat
    this.framesSinceAnchor = 0
  }
}

export const transport = new Transport()
