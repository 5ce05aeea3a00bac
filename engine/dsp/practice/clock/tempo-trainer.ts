import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../../generated/blocks'
import { PayloadReader } from '../../runtime/payload-reader'
import { transport } from './transport'

const MAX_BAR_INTERVAL = 64

/** Raises the tempo by a step every few bars, until it reaches a target. */
export class TempoTrainer {
  private stepBpm: f64 = 0
  private barInterval: i32 = 1
  private targetBpm: f64 = 0
  private startBpm: f64 = 0
  private tempoBpm: f64 = 0
  private barStartBeat: f64 = 0
  private playedBarCount: i32 = 0

  configure(payload: PayloadReader): void {
    const stepBpm = payload.readF32InRange(0, MAX_TEMPO_BPM)
    const barInterval = payload.readI32InRange(1, MAX_BAR_INTERVAL)
    const targetBpm = payload.readF32InRange(MIN_TEMPO_BPM, MAX_TEMPO_BPM)
    if (!payload.isValid) return
    this.stepBpm = stepBpm
    this.barInterval = barInterval
    this.targetBpm = targetBpm
  }

  isEnabled(): bool {
    return this.stepBpm > 0
  }

  reset(): void {
    this.startBpm = 0
  }

  /** Called for each chunk. It starts over when `startBpm` changes. */
  updateTempo(startBpm: f64): f64 {
    const barStartBeat = transport.getBarStart(transport.getBarIndex(transport.getBeatAt(0)))
    if (startBpm !== this.startBpm) {
      this.startBpm = startBpm
      this.tempoBpm = startBpm
      this.playedBarCount = 0
    } else if (barStartBeat > this.barStartBeat && ++this.playedBarCount >= this.barInterval) {
      this.tempoBpm += this.stepBpm
      this.playedBarCount = 0
    }
    this.barStartBeat = barStartBeat
    this.tempoBpm = Math.max(Math.min(this.tempoBpm, this.targetBpm), startBpm)
    return this.tempoBpm
  }
}
