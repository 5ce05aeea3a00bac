import type { ProgramBuilder } from '../program/program-builder'
import { convolveSignal, createConstant, type Convolution, type Signal } from '../program/signal'
import { createRefusal, requireCount } from '../refusal'
import type { LayerArrayConfig } from './wavenet-config'
import { lowerLayer, readLayer, type Layer, type LayerSignals } from './wavenet-layer'
import type { WeightReader } from './weight-reader'

export interface LayerArray {
  config: LayerArrayConfig
  /** The channel counts that it can run with, in ascending order. */
  channelChoices: number[]
  rechannel: Convolution
  layers: Layer[]
  head: Convolution
}

const PER_LAYER_FIELDS = [
  'kernel_sizes',
  'activation',
  'gating_mode',
  'secondary_activation',
] as const

export function readLayerArray(weights: WeightReader, config: LayerArrayConfig): LayerArray {
  const { channels, bottleneck, dilations, head } = config
  for (const field of PER_LAYER_FIELDS) {
    requireCount(`the length of ${field}`, config[field].length, dilations.length)
  }
  if (!config.layer1x1.active) requireCount('bottleneck', bottleneck, channels)
  return {
    config,
    channelChoices: listChannelChoices(config),
    rechannel: weights.readConvolution(config.input_size, channels, { hasBias: false }),
    layers: dilations.map((_, index) => readLayer(weights, config, index)),
    head: weights.readConvolution(countSkipChannels(config, bottleneck), head.out_channels, {
      kernelSize: head.kernel_size,
      dilation: head.head_dilation,
      hasBias: head.bias,
    }),
  }
}

/** Slimming keeps the leading channels of every convolution. */
export function lowerLayerArray(
  builder: ProgramBuilder,
  { config, channelChoices, rechannel, layers, head }: LayerArray,
  input: LayerSignals,
  condition: Signal,
  size: number
): LayerSignals {
  const choiceIndex = Math.min(Math.floor(size * channelChoices.length), channelChoices.length - 1)
  const channelCount = channelChoices[choiceIndex]
  const bottleneck = Math.max(1, Math.floor((config.bottleneck * channelCount) / config.channels))
  const skipCount = countSkipChannels(config, bottleneck)
  let signals: LayerSignals = {
    residual: convolveSignal(input.residual, rechannel, channelCount),
    skip: Array.from({ length: skipCount }, (_, index) => input.skip[index] ?? createConstant(0)),
  }
  for (const layer of layers)
    signals = lowerLayer({ builder, condition, bottleneck }, layer, signals)
  // A head without history reads each tap once, so the sum folds into its weights.
  const skip = head.kernelSize === 1 ? signals.skip : builder.simplify(signals.skip)
  return { residual: signals.residual, skip: convolveSignal(skip, head) }
}

function countSkipChannels({ head1x1 }: LayerArrayConfig, bottleneck: number): number {
  return head1x1.active ? head1x1.out_channels : bottleneck
}

function listChannelChoices({ channels, slimmable }: LayerArrayConfig): number[] {
  if (!slimmable?.method) return [channels]
  const choices =
    slimmable.kwargs?.allowed_channels ?? Array.from({ length: channels }, (_, index) => index + 1)
  if (choices.some((choice, index) => index > 0 && choice <= choices[index - 1])) {
    throw createRefusal('Its sizes (allowed_channels) are not in ascending order.')
  }
  requireCount('the last of allowed_channels', choices[choices.length - 1], channels)
  return choices
}
