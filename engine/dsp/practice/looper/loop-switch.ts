import { HistoryStep, LoopState } from '../../../protocol/practice'
import { sampleRate } from '../../context'
import { frameIndex } from '../../runtime/stream-clock'
import { LoopScheduler } from './loop-scheduler'
import { LoopTrack } from './loop-track'

const DOUBLE_PRESS_SECONDS: f32 = 0.35
const HOLD_SECONDS: f32 = 1

/**
 * A whole looper on one switch. A press acts at once, for timing, and a second press or a long hold
 * takes back what it started.
 */
export class LoopSwitch {
  private track: LoopTrack | null = null
  private pressFrame: i64 = 0
  private stateAtPress: LoopState = LoopState.Empty
  private isDown: bool = false

  constructor(private scheduler: LoopScheduler) {}

  press(track: LoopTrack): void {
    const isDoublePress = track === this.track && this.getSecondsSincePress() < DOUBLE_PRESS_SECONDS
    if (isDoublePress) {
      this.discardStartedTake(track)
      this.scheduler.stop(track)
    }
    this.track = track
    this.pressFrame = frameIndex
    this.stateAtPress = track.getState()
    this.isDown = true
    if (isDoublePress) return
    if (this.stateAtPress === LoopState.Stopped) this.scheduler.play(track)
    else this.scheduler.toggleTake(track)
  }

  /** A hold counts on release, so that a switch which sends no release never seems held. */
  release(): void {
    const track = this.track
    const wasHeld = this.isDown && this.getSecondsSincePress() >= HOLD_SECONDS
    this.isDown = false
    if (!track || !wasHeld) return
    const state = this.stateAtPress
    if (state === LoopState.Stopped) track.clear()
    if (state !== LoopState.Playing && state !== LoopState.Overdubbing) return
    this.discardStartedTake(track)
    this.scheduler.stepHistory(track, HistoryStep.Toggle)
  }

  private discardStartedTake(track: LoopTrack): void {
    const state = this.stateAtPress
    if (state === LoopState.Empty || state === LoopState.Playing) track.discardTake()
  }

  private getSecondsSincePress(): f32 {
    return f32(frameIndex - this.pressFrame) / sampleRate
  }
}
