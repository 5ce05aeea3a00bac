import { sampleRate } from '../../context'
import { scaleLanes } from '../../primitives/lane-math'
import { Random } from '../../primitives/random'
import { QuadDelay } from './quad-delay'

const STAGE_COUNT = 4
/** Each stage spans this fraction of the one before it. */
const STAGE_RATIO: f32 = 0.45

/**
 * Turns each impulse into hundreds of irregular echoes. It has no feedback, so unlike a chain of
 * all-pass filters it cannot ring (Luff, "Let's write a reverb", 2021).
 */
export class Diffuser {
  private stages: StaticArray<QuadDelay> = new StaticArray<QuadDelay>(STAGE_COUNT)

  constructor(longestStageSeconds: f32, random: Random) {
    let spanSeconds = longestStageSeconds
    for (let stage = 0; stage < STAGE_COUNT; stage++) {
      const delaySeconds = scaleLanes(drawStratifiedLanes(random), spanSeconds)
      this.stages[stage] = new QuadDelay(delaySeconds, sampleRate)
      spanSeconds *= STAGE_RATIO
    }
  }

  reset(): void {
    for (let stage = 0; stage < STAGE_COUNT; stage++) this.stages[stage].reset()
  }

  processFrame(input: v128): v128 {
    let signal = input
    for (let stage = 0; stage < STAGE_COUNT; stage++) {
      signal = applyHadamard(this.stages[stage].processFrame(signal))
    }
    return signal
  }
}

/** One random value from each quarter of the range from 0 to 1. */
export function drawStratifiedLanes(random: Random): v128 {
  const jitter = f32x4(
    random.getNextBipolar(),
    random.getNextBipolar(),
    random.getNextBipolar(),
    random.getNextBipolar()
  )
  return f32x4.add(f32x4(0.125, 0.375, 0.875, 0.625), scaleLanes(jitter, 0.1))
}

/** Spreads each lane evenly over all four, and keeps the total energy. */
export function applyHadamard(values: v128): v128 {
  const neighbours = v128.shuffle<f32>(values, values, 1, 0, 3, 2)
  const pairs = f32x4.add(f32x4.mul(values, f32x4(1, -1, 1, -1)), neighbours)
  const opposites = v128.shuffle<f32>(pairs, pairs, 2, 3, 0, 1)
  return scaleLanes(f32x4.add(f32x4.mul(pairs, f32x4(1, 1, -1, -1)), opposites), 0.5)
}
