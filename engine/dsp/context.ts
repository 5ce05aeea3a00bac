import { MAX_CHUNK_FRAMES } from '../protocol/limits'

/** Not yet set while module-level initializers run. */
export let sampleRate: f32 = 0
/** Whether a device drives this instance, so that every call has a deadline. */
export let isRealTime: bool = false

/** The current chunk of the unprocessed mono input of the path that is being processed. */
export const dryInput = new StaticArray<f32>(MAX_CHUNK_FRAMES)

export function initializeContext(rate: f32, hasDeadline: bool): void {
  sampleRate = rate
  isRealTime = hasDeadline
}
