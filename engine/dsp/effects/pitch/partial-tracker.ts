import { sampleRate } from '../../context'
import { FrameLayout } from './frame-layout'
import { createSinusoids, Sinusoid } from './sinusoid'

/** Partials that are closer than this disturb each other's peaks. */
const OVERLAP_HERTZ: f32 = 53
/** Of two partials that are closer than this, the weaker is dropped. */
const MIN_SPACING_HERTZ: f32 = 12
/** A partial 20 dB under an overlapping one is probably its side lobe. */
const SIDE_LOBE_POWER_RATIO: f32 = 100
/** A lower partial overlaps its own negative frequency. */
const MIN_FREQUENCY_BINS: f32 = 2

/**
 * The peaks of two close notes, such as the G and B of an open G chord, merge for a part of each
 * beat. Once both have been seen, they are predicted from frame to frame and need no peaks.
 */
export class PartialTracker {
  /** What the next frame is expected to hold, from the lowest up. */
  readonly predictions: StaticArray<Sinusoid>
  count: i32 = 0
  private binHertz: f32
  private hopCycles: f32

  constructor(layout: FrameLayout, capacity: i32, hopCycles: f32) {
    this.predictions = createSinusoids(capacity)
    this.binHertz = sampleRate / f32(layout.fftSize)
    this.hopCycles = hopCycles
  }

  /** `partialCount` is at most the capacity. */
  predictNextFrame(partials: StaticArray<Sinusoid>, partialCount: i32): void {
    this.count = 0
    for (let index = 0; index < partialCount; index++) {
      if (!this.needsTracking(partials, partialCount, index)) continue
      const prediction = this.predictions[this.count++]
      prediction.copyFrom(partials[index])
      prediction.advancePhase(prediction.frequency * this.hopCycles)
      prediction.bin = prediction.getNearestBin()
      prediction.isTracked = true
    }
  }

  private needsTracking(partials: StaticArray<Sinusoid>, partialCount: i32, index: i32): bool {
    const partial = partials[index]
    if (!partial.isSteady || partial.frequency < MIN_FREQUENCY_BINS) return false
    let isOverlapped = false
    for (let neighbour = index - 1; neighbour <= index + 1; neighbour += 2) {
      if (neighbour < 0 || neighbour >= partialCount) continue
      const hertz = Mathf.abs(partials[neighbour].frequency - partial.frequency) * this.binHertz
      if (hertz > OVERLAP_HERTZ) continue
      const powerRatio = partials[neighbour].getPower() / partial.getPower()
      if (powerRatio > (hertz < MIN_SPACING_HERTZ ? 1 : SIDE_LOBE_POWER_RATIO)) return false
      if (powerRatio * SIDE_LOBE_POWER_RATIO > 1) isOverlapped = true
    }
    return isOverlapped
  }
}
