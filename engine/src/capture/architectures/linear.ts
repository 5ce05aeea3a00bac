import { z } from 'zod'
import { convolveSignal } from '../program/signal'
import { parseCaptureData } from '../refusal'
import { optionalCountSchema, positiveIntegerSchema } from './config-fields'
import type { Model, ModelSource } from './model'

const configSchema = z.object({
  receptive_field: positiveIntegerSchema,
  bias: z.boolean(),
  in_channels: optionalCountSchema,
  out_channels: optionalCountSchema,
})

export function readLinear({ config: data, weights }: ModelSource): Model {
  const config = parseCaptureData(configSchema, data)
  const { receptive_field: kernelSize, in_channels: inputCount, out_channels: outputCount } = config
  const options = { kernelSize, hasBias: config.bias }
  // With as many outputs as inputs, all channels share one response.
  const isShared = inputCount === outputCount
  const convolution = isShared
    ? weights.readConvolution(1, 1, options)
    : weights.readConvolution(inputCount, outputCount, options)
  // Unlike the other architectures, this one stores the newest tap first.
  for (let start = 0; start < convolution.weights.length; start += kernelSize) {
    convolution.weights.subarray(start, start + kernelSize).reverse()
  }
  return {
    label: 'Linear',
    inputCount,
    outputCount,
    lookbackFrames: kernelSize - 1,
    lower: (_, input) =>
      isShared
        ? input.flatMap((channel) => convolveSignal([channel], convolution))
        : convolveSignal(input, convolution),
  }
}
