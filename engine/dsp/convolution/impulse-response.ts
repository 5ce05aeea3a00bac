import { MAX_SAMPLE_RATE } from '../../protocol/limits'
import { getKernelBytes } from './kernel-layout'

/** The header's fields are followed by the share of the energy that has arrived after each step. */
const ENERGY_SHARES_OFFSET = 16
export const ENERGY_STEP_MILLISECONDS: f32 = 10
export const ENERGY_STEP_COUNT = 200
const HEADER_BYTES = ENERGY_SHARES_OFFSET + ENERGY_STEP_COUNT * 4
/** Two seconds and their padding, at the highest rate. */
export const MAX_IMPULSE_RESPONSE_FRAMES = MAX_SAMPLE_RATE * 4
export const MAX_PRE_RING_FRAMES = 2048

/** A convolver's windows, twiddle factors and FFT buffers. */
const CONVOLVER_OVERHEAD_BYTES = 384 * 1024

/** The start of a prepared impulse response. One kernel for each channel follows it. */
export class ImpulseResponseHeader {
  channelCount: i32 = 0
  frameCount: i32 = 0
  /** The resampler's ringing before the file's first frame; 0 at the file's own rate. */
  preRingFrames: i32 = 0

  getEnergyShare(step: i32): f32 {
    return load<f32>(changetype<usize>(this) + step * 4, ENERGY_SHARES_OFFSET)
  }

  setEnergyShare(step: i32, share: f32): void {
    store<f32>(changetype<usize>(this) + step * 4, share, ENERGY_SHARES_OFFSET)
  }
}

/** `channel` may be `channelCount`, which gives the end of the resource. */
export function getKernelOffset(channel: i32, frameCount: i32): i32 {
  return HEADER_BYTES + channel * getKernelBytes(frameCount)
}

/** Returns an upper bound of the bytes that two convolvers allocate, or -1 if it is malformed. */
export function measureImpulseResponse(resource: usize, byteLength: i32): i32 {
  if (byteLength < HEADER_BYTES) return -1
  const header = changetype<ImpulseResponseHeader>(resource)
  if (header.channelCount < 1 || header.channelCount > 2) return -1
  if (header.frameCount < 1 || header.frameCount > MAX_IMPULSE_RESPONSE_FRAMES) return -1
  if (header.preRingFrames < 0 || header.preRingFrames > MAX_PRE_RING_FRAMES) return -1
  if (byteLength !== getKernelOffset(header.channelCount, header.frameCount)) return -1
  for (let step = 0; step < ENERGY_STEP_COUNT; step++) {
    const share = header.getEnergyShare(step)
    if (!(share >= 0 && share <= 1)) return -1
  }
  return 2 * (getKernelBytes(header.frameCount) + CONVOLVER_OVERHEAD_BYTES)
}
