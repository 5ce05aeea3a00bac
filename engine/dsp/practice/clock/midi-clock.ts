import { sampleRate } from '../../context'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../generated/blocks'
import { externalTempo, setExternalTempo } from '../../graph/graph'
import { frameIndex } from '../../runtime/stream-clock'
import { transport } from './transport'

const TICKS_PER_BEAT = 24
/** The line is fitted to about this many of the latest ticks. */
const MAX_FITTED_TICKS = 8 * TICKS_PER_BEAT
const TIMEOUT_SECONDS: f64 = 1
/** A tick further than this from its predicted time is ignored. */
const OUTLIER_SECONDS: f64 = 0.015
/** This many evenly spaced outliers in a row mean that the tempo has changed. */
const MAX_OUTLIER_COUNT = 6
/** The transport makes up its distance from the clock over about this many beats. */
const CORRECTION_BEATS: f64 = 2
const MAX_CORRECTION: f64 = 0.1
/** Synced effects follow only larger changes, since each one bends a delay's pitch. */
const EFFECT_HYSTERESIS_BPM: f64 = 0.15

/** Smooths the ticks of a MIDI clock with a recursive least-squares line fit. */
export class MidiClock {
  isLocked: bool = false
  /** Between Start and Stop. The sender's bars then count while nothing plays. */
  isStarted: bool = false
  private isStartPending: bool = false
  private fittedCount: i32 = 0
  private outlierCount: i32 = 0
  private lastArrivalFrame: f64 = 0
  /** The fitted time of the latest tick, and its position on the transport. */
  private tickFrame: f64 = 0
  private tickBeat: f64 = 0
  private periodFrames: f64 = 1

  /** Timing Clock, 0xF8. `frame` is the time of the tick, if the driver's timestamp gives one. */
  receiveTick(frame: f64 = f64(frameIndex)): void {
    this.fitTick(frame)
    this.tickBeat += 1.0 / f64(TICKS_PER_BEAT)
    if (this.isStartPending) this.startBar()
    if (this.fittedCount < TICKS_PER_BEAT) return
    if (!this.isLocked && !this.isStarted) this.adoptTransportPosition()
    this.isLocked = true
    const tempoBpm = this.getTempo()
    if (Math.abs(tempoBpm - externalTempo) > EFFECT_HYSTERESIS_BPM) setExternalTempo(f32(tempoBpm))
  }

  /** Start, 0xFA. The next tick starts a bar. */
  receiveStart(): void {
    this.isStartPending = true
  }

  /** Stop, 0xFC */
  receiveStop(): void {
    this.isStarted = false
  }

  /** Lets go of a clock that has fallen silent. */
  checkTimeout(): void {
    if (this.fittedCount === 0) return
    if (f64(frameIndex) - this.lastArrivalFrame < TIMEOUT_SECONDS * sampleRate) return
    this.fittedCount = 0
    this.isLocked = false
    this.isStarted = false
    setExternalTempo(0)
  }

  /** Makes the transport's present position the one to hold. */
  adoptTransportPosition(): void {
    this.tickBeat = transport.getBeatAt(0) - this.getBeatsSinceTick()
  }

  /** The clock's tempo, nudged so that the transport converges on the clock's position. */
  getCorrectedTempo(): f64 {
    const lagBeats = this.tickBeat + this.getBeatsSinceTick() - transport.getBeatAt(0)
    const correction = Math.max(-MAX_CORRECTION, lagBeats / CORRECTION_BEATS)
    return this.getTempo() * (1 + Math.min(correction, MAX_CORRECTION))
  }

  private getTempo(): f64 {
    const tempoBpm = (f64(sampleRate) * 60) / (this.periodFrames * TICKS_PER_BEAT)
    return Math.min(Math.max(tempoBpm, MIN_TEMPO_BPM), MAX_TEMPO_BPM)
  }

  private getBeatsSinceTick(): f64 {
    return ((f64(frameIndex) - this.tickFrame) * this.getTempo()) / (f64(sampleRate) * 60)
  }

  private startBar(): void {
    this.isStartPending = false
    this.isStarted = true
    this.adoptTransportPosition()
    transport.barOriginBeat = this.tickBeat
  }

  private fitTick(frame: f64): void {
    // Ticks that a busy thread held back arrive together, and say nothing about the tempo.
    const isInBurst = frame - this.lastArrivalFrame < this.periodFrames / 8
    this.lastArrivalFrame = frame
    this.tickFrame += this.periodFrames
    const error = frame - this.tickFrame
    if (this.fittedCount >= TICKS_PER_BEAT / 2 && Math.abs(error) > OUTLIER_SECONDS * sampleRate) {
      if (isInBurst || ++this.outlierCount < MAX_OUTLIER_COUNT) return
      this.fittedCount = 0
    }
    this.outlierCount = 0
    this.fittedCount = min(this.fittedCount + 1, MAX_FITTED_TICKS)
    const count = f64(this.fittedCount)
    const weightedError = error / (count * (count + 1))
    this.tickFrame += weightedError * (4 * count - 2)
    if (count > 1) this.periodFrames = Math.max(this.periodFrames + weightedError * 6, 1)
  }
}

export const midiClock = new MidiClock()

/** Starts a bar `frameOffset` frames from now, which a MIDI clock then keeps in time. */
export function restartTransport(frameOffset: i32): void {
  transport.restart(frameOffset)
  midiClock.adoptTransportPosition()
}
