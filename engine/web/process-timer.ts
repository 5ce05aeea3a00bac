/** A prime, so that readings fall on every phase of the engine's periodic work. */
const SPARSE_INTERVAL_QUANTA = 61
const BURST_READING_COUNT = 512
const SMOOTHING = 1 / 128

/**
 * Estimates the time that a quantum takes. A worklet's only clock counts whole milliseconds, so it
 * takes many readings, and each is a heap number for the audio thread to collect. Quanta are
 * therefore timed only now and then, except for a burst when the load may have changed.
 */
export class ProcessTimer {
  meanMilliseconds = 0
  private burstReadingCount = BURST_READING_COUNT
  private untimedQuantumCount = 0

  constructor(private readonly deadlineMilliseconds: number) {}

  startBurst(): void {
    this.burstReadingCount = BURST_READING_COUNT
  }

  runQuantum(processQuantum: () => void): void {
    if (this.burstReadingCount > 0) this.burstReadingCount--
    else if (++this.untimedQuantumCount < SPARSE_INTERVAL_QUANTA) return processQuantum()
    this.untimedQuantumCount = 0
    const startTime = Date.now()
    processQuantum()
    const milliseconds = Date.now() - startTime
    this.meanMilliseconds += (milliseconds - this.meanMilliseconds) * SMOOTHING
    if (milliseconds > this.deadlineMilliseconds) this.startBurst()
  }
}
