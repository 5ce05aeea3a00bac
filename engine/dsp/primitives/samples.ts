// Operations on chunk buffers. They may write past `frameCount` up to the next multiple of 4.

import { averageLanes, interpolateLanes, loadLanes, storeLanes } from './lane-math'

/** +120 dBFS. Only a diverging filter gets here, and it would overflow soon after. */
const MAX_USABLE_PEAK: f32 = 1e6
const MAGNITUDE_MASK = 0x7fffffff

export function clearSamples(samples: StaticArray<f32>, frameCount: i32): void {
  for (let frame = 0; frame < frameCount; frame += 4) storeLanes(samples, frame, f32x4.splat(0))
}

export function copySamples(
  target: StaticArray<f32>,
  source: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeLanes(target, frame, loadLanes(source, frame))
  }
}

export function addSamples(
  target: StaticArray<f32>,
  source: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeLanes(target, frame, f32x4.add(loadLanes(target, frame), loadLanes(source, frame)))
  }
}

export function multiplySamples(
  target: StaticArray<f32>,
  gains: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeLanes(target, frame, f32x4.mul(loadLanes(target, frame), loadLanes(gains, frame)))
  }
}

export function averageSamples(
  target: StaticArray<f32>,
  first: StaticArray<f32>,
  second: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeLanes(target, frame, averageLanes(loadLanes(first, frame), loadLanes(second, frame)))
  }
}

/** Keeps the share of `target` that `weights` gives, and takes the rest from `other`. */
export function blendSamples(
  target: StaticArray<f32>,
  other: StaticArray<f32>,
  weights: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    const start = loadLanes(other, frame)
    const end = loadLanes(target, frame)
    storeLanes(target, frame, interpolateLanes(start, end, loadLanes(weights, frame)))
  }
}

/** The largest magnitude, or NaN if any sample is NaN: as integers, NaNs sort above all numbers. */
export function measurePeak(samples: StaticArray<f32>, frameCount: i32): f32 {
  let lanes = i32x4.splat(0)
  let frame = 0
  for (; frame + 4 <= frameCount; frame += 4) {
    lanes = i32x4.max_s(lanes, v128.and(loadLanes(samples, frame), i32x4.splat(MAGNITUDE_MASK)))
  }
  let peak = max(
    max(i32x4.extract_lane(lanes, 0), i32x4.extract_lane(lanes, 1)),
    max(i32x4.extract_lane(lanes, 2), i32x4.extract_lane(lanes, 3))
  )
  for (; frame < frameCount; frame++) {
    peak = max(peak, reinterpret<i32>(samples[frame]) & MAGNITUDE_MASK)
  }
  return reinterpret<f32>(peak)
}

export function isUsableSignal(samples: StaticArray<f32>, frameCount: i32): bool {
  return measurePeak(samples, frameCount) <= MAX_USABLE_PEAK
}

export { loadLanes as loadFrames, storeLanes as storeFrames } from './lane-math'
