import { convolveSignal, scaleSignal, sumLookbackFrames } from '../program/signal'
import { parseCaptureData, requireCount } from '../refusal'
import { activateSignal } from './activations'
import type { Model, ModelSource } from './model'
import { waveNetConfigSchema, type LayerArrayConfig, type WaveNetConfig } from './wavenet-config'
import type { LayerSignals } from './wavenet-layer'
import { lowerLayerArray, readLayerArray, type LayerArray } from './wavenet-layer-array'
import type { WeightReader } from './weight-reader'

/** The trainer's presets, by the channel and layer count of each layer array. */
const STANDARD_LABELS = new Map([
  ['16×10 + 8×10', 'A1 Standard'],
  ['12×7 + 6×13', 'A1 Lite'],
  ['8×7 + 4×13', 'A1 Feather'],
  ['4×7 + 2×13', 'A1 Nano'],
  ['8×23', 'A2 Full'],
  ['3×23', 'A2 Lite'],
])

export function readWaveNet({ config: data, weights, readSubmodel }: ModelSource): Model {
  const config = parseCaptureData(waveNetConfigSchema, data)
  const conditionModel = config.condition_dsp ? readSubmodel(config.condition_dsp) : undefined
  const arrays = config.layers.map((arrayConfig) => readLayerArray(weights, arrayConfig))
  requireConnections(arrays, config.in_channels, conditionModel)
  const headStages = readHeadStages(
    weights,
    config.head,
    arrays[arrays.length - 1].head.outputCount
  )
  // The config states head_scale too, but the last weight is the one that counts.
  const [headScale] = weights.readValues(1)
  const convolutions = [
    ...arrays.flatMap(({ layers, head }) => [...layers.map((layer) => layer.convolution), head]),
    ...headStages.map((stage) => stage.convolution),
  ]
  const isSlimmable = arrays.some(({ channelChoices }) => channelChoices.length > 1)
  const isA2 = isSlimmable || conditionModel !== undefined || config.layers.some(usesA2Features)

  return {
    label: createLabel(config.layers, isA2),
    isA2,
    isSlimmable,
    inputCount: config.in_channels,
    outputCount: convolutions[convolutions.length - 1].outputCount,
    lookbackFrames: sumLookbackFrames(convolutions) + (conditionModel?.lookbackFrames ?? 0),
    lower(builder, input, size) {
      const condition = builder.simplify(conditionModel?.lower(builder, input, 1) ?? input)
      let signals: LayerSignals = { residual: input, skip: [] }
      for (const array of arrays)
        signals = lowerLayerArray(builder, array, signals, condition, size)
      let output = scaleSignal(signals.skip, headScale)
      for (const { activation, convolution } of headStages) {
        output = convolveSignal(activateSignal(builder, output, activation), convolution)
      }
      return output
    },
  }
}

function requireConnections(
  arrays: LayerArray[],
  inputCount: number,
  conditionModel?: Model
): void {
  if (conditionModel)
    requireCount('in_channels of condition_dsp', conditionModel.inputCount, inputCount)
  arrays.forEach(({ config, head }, index) => {
    const previous = index > 0 ? arrays[index - 1] : undefined
    requireCount('condition_size', config.condition_size, conditionModel?.outputCount ?? inputCount)
    requireCount('input_size', config.input_size, previous?.config.channels ?? inputCount)
    if (previous) requireCount('head_size', previous.head.outputCount, head.inputCount)
  })
}

function readHeadStages(weights: WeightReader, head: WaveNetConfig['head'], inputCount: number) {
  if (!head) return []
  return head.kernel_sizes.map((kernelSize, index, { length }) => ({
    activation: head.activation,
    convolution: weights.readConvolution(
      index === 0 ? inputCount : head.channels,
      index === length - 1 ? head.out_channels : head.channels,
      { kernelSize }
    ),
  }))
}

function usesA2Features(config: LayerArrayConfig): boolean {
  return (
    config.head.kernel_size > 1 ||
    config.head1x1.active ||
    config.bottleneck !== config.channels ||
    new Set(config.kernel_sizes).size > 1
  )
}

function createLabel(arrays: LayerArrayConfig[], isA2: boolean): string {
  const generation = isA2 ? 'A2' : 'A1'
  const shape = arrays
    .map(({ channels, dilations }) => `${channels}×${dilations.length}`)
    .join(' + ')
  const standardLabel = STANDARD_LABELS.get(shape)
  return standardLabel?.startsWith(generation) ? standardLabel : `${generation} Custom`
}
