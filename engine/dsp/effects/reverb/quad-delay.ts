import { scaleLanes } from '../../primitives/lane-math'

const SAMPLE_BYTES = 4

/** Four fixed delays, one in each lane. */
export class QuadDelay {
  private samples: StaticArray<f32>
  private startAddresses: v128
  private endAddresses: v128
  private addresses: v128

  constructor(delaySeconds: v128, framesPerSecond: f32) {
    const frames = f32x4.nearest(scaleLanes(delaySeconds, framesPerSecond))
    const lengths = i32x4.max_s(i32x4.trunc_sat_f32x4_s(frames), i32x4.splat(1))
    const ends = accumulateLanes(lengths)
    const samples = new StaticArray<f32>(i32x4.extract_lane(ends, 3))
    const startAddresses = getAddresses(samples, i32x4.sub(ends, lengths))
    this.samples = samples
    this.startAddresses = startAddresses
    this.endAddresses = getAddresses(samples, ends)
    this.addresses = startAddresses
  }

  reset(): void {
    memory.fill(changetype<usize>(this.samples), 0, usize(this.samples.length * SAMPLE_BYTES))
  }

  processFrame(input: v128): v128 {
    const addresses = this.addresses
    const first = usize(i32x4.extract_lane(addresses, 0))
    const second = usize(i32x4.extract_lane(addresses, 1))
    const third = usize(i32x4.extract_lane(addresses, 2))
    const fourth = usize(i32x4.extract_lane(addresses, 3))
    const output = f32x4(load<f32>(first), load<f32>(second), load<f32>(third), load<f32>(fourth))
    v128.store32_lane(first, input, 0)
    v128.store32_lane(second, input, 1)
    v128.store32_lane(third, input, 2)
    v128.store32_lane(fourth, input, 3)
    const next = i32x4.add(addresses, i32x4.splat(SAMPLE_BYTES))
    this.addresses = v128.bitselect(this.startAddresses, next, i32x4.eq(next, this.endAddresses))
    return output
  }
}

/** The running sum across lanes. */
function accumulateLanes(values: v128): v128 {
  const pairs = i32x4.add(values, v128.shuffle<i32>(i32x4.splat(0), values, 0, 4, 5, 6))
  return i32x4.add(pairs, v128.shuffle<i32>(i32x4.splat(0), pairs, 0, 0, 4, 5))
}

function getAddresses(samples: StaticArray<f32>, indices: v128): v128 {
  const offsets = i32x4.mul(indices, i32x4.splat(SAMPLE_BYTES))
  return i32x4.add(i32x4.splat(changetype<i32>(samples)), offsets)
}
