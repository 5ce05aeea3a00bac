import { createOfflineTransport } from '../../node/offline-transport'
import { prepareImpulseResponse } from '../../src/impulse-response/prepare-impulse-response'
import { measureErrorToSignalDecibels } from './measurements'
import { renderBlock, type RenderBlockOptions } from './render-block'
import { DEFAULT_SAMPLE_RATE } from './signals'

/** The direct form of a 2 s response is too slow to evaluate at every frame. */
const COMPARED_FRAME_COUNT = 300

export async function renderImpulseResponse(
  fileBytes: Uint8Array,
  input: Float32Array | Float32Array[],
  { isRaw, params, ...options }: RenderBlockOptions & { isRaw?: boolean } = {}
) {
  const { sampleRate = DEFAULT_SAMPLE_RATE } = options
  const resource = await prepareImpulseResponse(
    fileBytes,
    { sampleRate, isRaw },
    createOfflineTransport
  )
  return renderBlock('cab', input, { ...options, resource, params: { voicing: 'file', ...params } })
}

/** Compares `output` with the direct-form convolution at evenly spaced frames. */
export function measureConvolutionErrorDecibels(
  output: Float32Array,
  input: Float32Array,
  taps: Float32Array
) {
  // An odd stride visits every position within a partition.
  const stride = Math.floor(output.length / COMPARED_FRAME_COUNT) | 1
  const actual = output.filter((_, frame) => frame % stride === 0)
  const expected = actual.map((_, index) => convolveFrame(input, taps, index * stride))
  return measureErrorToSignalDecibels(actual, expected)
}

function convolveFrame(input: Float32Array, taps: Float32Array, frame: number): number {
  const tapCount = Math.min(taps.length, frame + 1)
  let sum = 0
  for (let tap = 0; tap < tapCount; tap++) sum += taps[tap] * input[frame - tap]
  return sum
}
