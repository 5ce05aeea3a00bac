// Operations on chunk buffers. They may write past `frameCount` up to the next multiple of 4.

import { averageLanes, interpolateLanes, loadLanes, storeLanes } from './lane-math'

/** +120 dBFS. Only a diverging filter gets here, and it would overflow soon after. */
const MAX_USABLE_PEAK: f32 = 1e6
const MAGNITUDE_MASK = 0x7fffffff
/** V8 checks for interrupts in every iteration, which costs more than one vector operation. */
const UNROLLED_FRAMES = 16

export function clearSamples(samples: StaticArray<f32>, frameCount: i32): void {
  let frame = 0
  for (; frame + UNROLLED_FRAMES <= frameCount; frame += UNROLLED_FRAMES) {
    const address = getFrameAddress(samples, frame)
    v128.store(address, f32x4.splat(0))
    v128.store(address, f32x4.splat(0), 16)
    v128.store(address, f32x4.splat(0), 32)
    v128.store(address, f32x4.splat(0), 48)
  }
  for (; frame < frameCount; frame += 4) storeLanes(samples, frame, f32x4.splat(0))
}

export function copySamples(
  target: StaticArray<f32>,
  source: StaticArray<f32>,
  frameCount: i32
): void {
  copySpan(changetype<usize>(target), changetype<usize>(source), (frameCount + 3) & ~3)
}

/**
 * Copies exactly `frameCount` samples between spans that do not overlap. `memory.copy` is a call
 * out of WebAssembly that costs more than the copy, so only unusual chunk sizes reach it.
 */
export function copySpan(target: usize, source: usize, frameCount: i32): void {
  for (; frameCount >= UNROLLED_FRAMES; frameCount -= UNROLLED_FRAMES) {
    v128.store(target, v128.load(source))
    v128.store(target, v128.load(source, 16), 16)
    v128.store(target, v128.load(source, 32), 32)
    v128.store(target, v128.load(source, 48), 48)
    target += UNROLLED_FRAMES << 2
    source += UNROLLED_FRAMES << 2
  }
  if (frameCount > 0) memory.copy(target, source, usize(frameCount) << 2)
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
  for (; frame + UNROLLED_FRAMES <= frameCount; frame += UNROLLED_FRAMES) {
    const address = getFrameAddress(samples, frame)
    const firstHalf = getLargerMagnitudes(v128.load(address), v128.load(address, 16))
    const secondHalf = getLargerMagnitudes(v128.load(address, 32), v128.load(address, 48))
    lanes = i32x4.max_s(lanes, i32x4.max_s(firstHalf, secondHalf))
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

function getLargerMagnitudes(first: v128, second: v128): v128 {
  const mask = i32x4.splat(MAGNITUDE_MASK)
  return i32x4.max_s(v128.and(first, mask), v128.and(second, mask))
}

function getFrameAddress(samples: StaticArray<f32>, frame: i32): usize {
  return changetype<usize>(samples) + (usize(frame) << 2)
}
