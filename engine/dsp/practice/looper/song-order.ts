import { LOOP_TRACK_COUNT, MAX_SONG_STEPS } from '../../../protocol/practice'
import { NEVER } from '../clock/transport'
import { LoopGroup } from './loop-group'

/** Plays one track after another, and starts again after the last step. Empty tracks are skipped. */
export class SongOrder {
  /** -1 while the song is not running. */
  stepIndex: i32 = -1
  nextStepBeat: f64 = NEVER
  private steps: StaticArray<u8> = new StaticArray<u8>(MAX_SONG_STEPS)
  private stepCount: i32 = 0

  constructor(private group: LoopGroup) {}

  setSteps(steps: usize, stepCount: i32): void {
    this.stepCount = stepCount
    memory.copy(changetype<usize>(this.steps), steps, stepCount)
  }

  stop(): void {
    this.stepIndex = -1
    this.nextStepBeat = NEVER
  }

  playNextStep(startBeat: f64): void {
    for (let attempt = 0; attempt < this.stepCount; attempt++) {
      this.stepIndex = (this.stepIndex + 1) % this.stepCount
      const track = this.group.tracks[i32(this.steps[this.stepIndex]) % LOOP_TRACK_COUNT]
      if (!track.hasLoop()) continue
      this.group.switchToTrack(track, startBeat)
      this.nextStepBeat = startBeat + this.group.getCycleBeats(track)
      return
    }
    this.stop()
  }
}
