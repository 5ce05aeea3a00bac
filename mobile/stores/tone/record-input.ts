import { subscribeToInput } from '@tonekiln/engine/input/input-tap'
import { UserError } from '@tonekiln/rig/user-error'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getInstrumentChannel } from '../audio'
import { getStreamSampleRate } from '../audio-files'
import { bindToEngine, requireEngineClient } from '../engine'
import type { TaskOptions } from './analysis-task'

/** -40 dBFS */
const FIRST_NOTE_AMPLITUDE = 0.01

/** Records the dry input from the first note on. If none comes within `seconds`, it returns silence. */
export async function recordInput(seconds: number, { signal, onProgress }: TaskOptions) {
  requireEngineClient()
  const sampleRate = getStreamSampleRate()
  const recording = new Float32Array(seconds * sampleRate)
  let recordedFrames = 0
  let waitedFrames = 0
  let unbind: (() => void) | undefined

  function appendSamples(samples: Float32Array) {
    if (
      recordedFrames === 0 &&
      samples.every((sample) => Math.abs(sample) < FIRST_NOTE_AMPLITUDE)
    ) {
      waitedFrames += samples.length
      return
    }
    const part = samples.subarray(0, recording.length - recordedFrames)
    recording.set(part, recordedFrames)
    recordedFrames += part.length
    onProgress(recordedFrames / recording.length)
  }

  await new Promise<void>((resolve, reject) => {
    const interrupt = () =>
      reject(new UserError('The audio device stopped. Record your riff again.'))
    signal.addEventListener('abort', interrupt)
    unbind = bindToEngine(({ connection }) => {
      const unsubscribe = subscribeToInput(connection, getInstrumentChannel(), (samples) => {
        appendSamples(samples)
        if (Math.max(recordedFrames, waitedFrames) >= recording.length) resolve()
      })
      return combineCleanups(unsubscribe, interrupt)
    })
  }).finally(() => unbind?.())
  return { channels: [recording], sampleRate }
}
