import { z } from 'zod'
import { convolveSignal, scaleChannel, sumLookbackFrames, type Signal } from '../program/signal'
import { parseCaptureData } from '../refusal'
import { activateSignal, activationSchema } from './activations'
import {
  channelCountSchema,
  createListSchema,
  optionalCountSchema,
  positiveIntegerSchema,
} from './config-fields'
import type { Model, ModelSource } from './model'
import type { WeightReader } from './weight-reader'

type BatchNorm = ReturnType<typeof readBatchNorm>

const KERNEL_SIZE = 2

const configSchema = z.object({
  channels: channelCountSchema,
  dilations: createListSchema(positiveIntegerSchema),
  batchnorm: z.boolean(),
  activation: activationSchema,
  groups: optionalCountSchema,
  in_channels: optionalCountSchema,
  out_channels: optionalCountSchema,
})

export function readConvNet({ config: data, weights }: ModelSource): Model {
  const config = parseCaptureData(configSchema, data)
  const { channels, batchnorm } = config
  const blocks = config.dilations.map((dilation, index) => ({
    convolution: weights.readConvolution(index === 0 ? config.in_channels : channels, channels, {
      kernelSize: KERNEL_SIZE,
      dilation,
      groupCount: config.groups,
      hasBias: !batchnorm,
    }),
    batchNorm: batchnorm ? readBatchNorm(weights, channels) : undefined,
  }))
  const head = weights.readConvolution(channels, config.out_channels)
  return {
    label: 'ConvNet',
    inputCount: config.in_channels,
    outputCount: config.out_channels,
    lookbackFrames: sumLookbackFrames(blocks.map((block) => block.convolution)),
    lower(builder, input) {
      let signal = input
      for (const { convolution, batchNorm } of blocks) {
        signal = convolveSignal(signal, convolution)
        if (batchNorm) signal = normalizeSignal(signal, batchNorm)
        signal = activateSignal(builder, signal, config.activation)
      }
      return convolveSignal(signal, head)
    },
  }
}

function readBatchNorm(weights: WeightReader, channelCount: number) {
  return {
    means: weights.readValues(channelCount),
    variances: weights.readValues(channelCount),
    gains: weights.readValues(channelCount),
    offsets: weights.readValues(channelCount),
    epsilon: weights.readValues(1)[0],
  }
}

function normalizeSignal(signal: Signal, { means, variances, gains, offsets, epsilon }: BatchNorm) {
  return signal.map((channel, index) => {
    const gain = gains[index] / Math.sqrt(variances[index] + epsilon)
    return scaleChannel(channel, gain, offsets[index] - gain * means[index])
  })
}
