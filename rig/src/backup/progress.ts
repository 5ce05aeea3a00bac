import type { Chunks } from '../archive/byte-source'

/** `fraction` runs from 0 to 1. */
export type ReportProgress = (fraction: number) => void

/** Returns a pass-through for streams that together hold `totalBytes`. */
export function createProgressTracker(totalBytes: number, onProgress?: ReportProgress) {
  let byteCount = 0
  return async function* trackProgress(chunks: Chunks): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
      byteCount += chunk.length
      onProgress?.(byteCount / totalBytes)
      yield chunk
    }
  }
}
