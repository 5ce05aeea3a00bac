import { PracticeEvent } from '../../../protocol/practice'
import { sampleRate } from '../../context'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../generated/blocks'
import { setActiveTempo } from '../../graph/graph'
import { clamp } from '../../primitives/math'
import { beginEvent, writeF32 } from '../../runtime/events'
import { frameIndex } from '../../runtime/stream-clock'

/** Anything shorter is a bouncing switch. */
const MIN_INTERVAL_SECONDS: f32 = 0.12
const MAX_INTERVAL_SECONDS: f32 = 2.2
const MAX_AVERAGED_INTERVALS = 6
/** An interval that differs from the mean by more than this share starts a new tempo. */
const NEW_TEMPO_DEVIATION: f32 = 0.3

export class TapTempo {
  private lastTapFrame: i64 = i32.MIN_VALUE
  private intervalCount: i32 = 0
  private meanSeconds: f32 = 0

  receiveTap(): void {
    const seconds = f32(frameIndex - this.lastTapFrame) / sampleRate
    if (seconds < MIN_INTERVAL_SECONDS) return
    this.lastTapFrame = frameIndex
    const isNewTempo =
      Mathf.abs(seconds - this.meanSeconds) > this.meanSeconds * NEW_TEMPO_DEVIATION
    if (isNewTempo) this.intervalCount = 0
    if (seconds > MAX_INTERVAL_SECONDS) return
    this.intervalCount = min(this.intervalCount + 1, MAX_AVERAGED_INTERVALS)
    this.meanSeconds += (seconds - this.meanSeconds) / f32(this.intervalCount)
    const roundedBpm = Mathf.round(f32(600) / this.meanSeconds) / 10
    const tempoBpm = clamp(roundedBpm, MIN_TEMPO_BPM, MAX_TEMPO_BPM)
    setActiveTempo(tempoBpm)
    beginEvent(PracticeEvent.TempoTapped, 4)
    writeF32(tempoBpm)
  }
}
