// Operations on chunk buffers. They may write past `frameCount` up to the next multiple of 4.

/** +120 dBFS. Only a diverging filter gets here, and it would overflow soon after. */
const MAX_USABLE_PEAK: f32 = 1e6
const MAGNITUDE_MASK = 0x7fffffff

export function clearSamples(samples: StaticArray<f32>, frameCount: i32): void {
  for (let frame = 0; frame < frameCount; frame += 4) storeFrames(samples, frame, f32x4.splat(0))
}

export function copySamples(
  target: StaticArray<f32>,
  source: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeFrames(target, frame, loadFrames(source, frame))
  }
}

export function addSamples(
  target: StaticArray<f32>,
  source: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeFrames(target, frame, f32x4.add(loadFrames(target, frame), loadFrames(source, frame)))
  }
}

export function multiplySamples(
  target: StaticArray<f32>,
  gains: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    storeFrames(target, frame, f32x4.mul(loadFrames(target, frame), loadFrames(gains, frame)))
  }
}

export function averageSamples(
  target: StaticArray<f32>,
  first: StaticArray<f32>,
  second: StaticArray<f32>,
  frameCount: i32
): void {
  for (let frame = 0; frame < frameCount; frame += 4) {
    const sum = f32x4.add(loadFrames(first, frame), loadFrames(second, frame))
    storeFrames(target, frame, f32x4.mul(sum, f32x4.splat(0.5)))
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
    const start = loadFrames(other, frame)
    const distance = f32x4.sub(loadFrames(target, frame), start)
    storeFrames(target, frame, f32x4.add(start, f32x4.mul(distance, loadFrames(weights, frame))))
  }
}

/** The largest magnitude, or NaN if any sample is NaN: as integers, NaNs sort above all numbers. */
export function measurePeak(samples: StaticArray<f32>, frameCount: i32): f32 {
  let lanes = i32x4.splat(0)
  let frame = 0
  for (; frame + 4 <= frameCount; frame += 4) {
    lanes = i32x4.max_s(lanes, v128.and(loadFrames(samples, frame), i32x4.splat(MAGNITUDE_MASK)))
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

export function loadFrames(samples: StaticArray<f32>, frame: i32): v128 {
  return v128.load(changetype<usize>(samples) + (usize(frame) << 2))
}

export function storeFrames(samples: StaticArray<f32>, frame: i32, lanes: v128): void {
  v128.store(changetype<usize>(samples) + (usize(frame) << 2), lanes)
}
