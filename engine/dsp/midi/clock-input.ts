import { sampleRate } from '../context'
import { midiClock } from '../practice/clock/midi-clock'
import { frameIndex } from '../runtime/stream-clock'

const TIMING_CLOCK = 0xf8
const START = 0xfa
const STOP = 0xfc
const TIMEOUT_SECONDS: f64 = 0.5
/** Lets the driver's clock drift against the audio clock. */
const DRIFT_CORRECTION: f64 = 0.005

/** Follows the clock of one source at a time, and removes the delay of each tick's delivery. */
export class ClockInput {
  private sourceIndex: i32 = 0
  private tickFrame: f64 = -Infinity
  private tickMicroseconds: i32 = 0

  receiveByte(sourceIndex: i32, byte: i32, timeMicroseconds: i32): void {
    const isRunning = f64(frameIndex) - this.tickFrame < TIMEOUT_SECONDS * sampleRate
    if (isRunning && sourceIndex !== this.sourceIndex) return
    if (byte === START) midiClock.receiveStart()
    if (byte === STOP) midiClock.receiveStop()
    if (byte !== TIMING_CLOCK) return
    this.sourceIndex = sourceIndex
    this.tickFrame = isRunning ? this.estimateTickFrame(timeMicroseconds) : f64(frameIndex)
    this.tickMicroseconds = timeMicroseconds
    midiClock.receiveTick(this.tickFrame)
  }

  private estimateTickFrame(timeMicroseconds: i32): f64 {
    const arrivalFrame = f64(frameIndex)
    const elapsedMicroseconds = timeMicroseconds - this.tickMicroseconds
    if (elapsedMicroseconds <= 0) return arrivalFrame
    const frame = this.tickFrame + (f64(elapsedMicroseconds) * sampleRate) / 1e6
    return Math.min(frame + (arrivalFrame - frame) * DRIFT_CORRECTION, arrivalFrame)
  }
}
