/** The index of the current chunk's first frame. Between chunks, that of the next chunk. */
export let frameIndex: i64 = 0
/** True until the first chunk has been processed. Nothing sounds yet, so nothing needs a fade. */
export let isStreamStart: bool = true

export function advanceStream(frameCount: i32): void {
  frameIndex += frameCount
  isStreamStart = false
}

export function restartStream(): void {
  // Skipping a frame interrupts every `Continuity`.
  frameIndex++
  isStreamStart = true
}

/** Tells a processor that is skipped while idle when its signal state has gone stale. */
export class Continuity {
  private nextFrameIndex: i64 = -1

  /** Whether the processor ran in the last chunk. */
  isRunning(): bool {
    return this.nextFrameIndex >= frameIndex
  }

  /** Records a run of `frameCount` frames. Returns true if it is the first after a pause. */
  recordRun(frameCount: i32): bool {
    const isResuming = !this.isRunning()
    this.nextFrameIndex = frameIndex + frameCount
    return isResuming
  }
}
