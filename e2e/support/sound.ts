import { measureToneDecibels } from '../../engine/test/support/measurements'
import type { Recording } from './app'

type Signal = Pick<Recording, 'samples' | 'sampleRate'>

/** Chromium's fake microphone drops buffers on a busy machine. A median of windows ignores that. */
const WINDOW_SECONDS = 0.05

/** The amplitude at `hertz`, in dBFS. */
export function measureSteadyTone({ samples, sampleRate }: Signal, hertz: number): number {
  const windowFrames = Math.round(WINDOW_SECONDS * sampleRate)
  const levels = []
  for (let start = 0; start + windowFrames <= samples.length; start += windowFrames) {
    levels.push(
      measureToneDecibels(samples.subarray(start, start + windowFrames), hertz, sampleRate)
    )
  }
  return Float64Array.from(levels).sort()[Math.floor(levels.length / 2)]
}
