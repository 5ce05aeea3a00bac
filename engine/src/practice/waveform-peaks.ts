import type { FrameSource } from '../streaming/paged-audio'

/** Of a longer bin, only this much is read. */
const MAX_BIN_FRAMES = 16_384
/** Shorter bins share a read of this length, since each read of a file has a fixed cost. */
const BATCH_FRAMES = 524_288
/** A drawing needs few of the samples, and Hermes would take a minute over all of a long track. */
const SAMPLE_STRIDE = 13

/** Estimates the peak of each of `binCount` equal parts. `onProgress` may pause or abort the work. */
export async function measureWaveformPeaks(
  audio: FrameSource,
  binCount: number,
  onProgress?: (fraction: number) => Promise<void> | void
): Promise<Float32Array> {
  const source = audio.original ?? audio
  const peaks = new Float32Array(binCount)
  const binFrames = source.frameCount / binCount
  const readFrameCount = binFrames > MAX_BIN_FRAMES ? MAX_BIN_FRAMES : BATCH_FRAMES
  const binsPerRead = Math.max(1, Math.floor(readFrameCount / binFrames))
  for (let firstBin = 0; firstBin < binCount; firstBin += binsPerRead) {
    await onProgress?.(firstBin / binCount)
    const channels = await source.readFrames(Math.floor(firstBin * binFrames), readFrameCount)
    for (let bin = 0; bin < Math.min(binsPerRead, binCount - firstBin); bin++) {
      peaks[firstBin + bin] = measureRangePeak(
        channels,
        Math.floor(bin * binFrames),
        (bin + 1) * binFrames
      )
    }
  }
  return peaks
}

function measureRangePeak(channels: Float32Array[], startFrame: number, endFrame: number): number {
  let peak = 0
  for (const samples of channels) {
    const limit = Math.min(endFrame, samples.length)
    for (let frame = startFrame; frame < limit; frame += SAMPLE_STRIDE) {
      const magnitude = Math.abs(samples[frame])
      if (magnitude > peak) peak = magnitude
    }
  }
  return peak
}
