import { z } from 'zod'
import { LSTM_GATE_COUNT, LSTM_GROUP_UNITS, OperationKind } from '../../../protocol/capture'
import type { ProgramBuilder } from '../program/program-builder'
import { convolveSignal, createChannel, type Convolution, type Signal } from '../program/signal'
import { parseCaptureData, requireCount } from '../refusal'
import { channelCountSchema, optionalCountSchema } from './config-fields'
import type { Model, ModelSource } from './model'

interface LstmLayer {
  /** From the inputs and then the hidden units, to each gate of each unit. */
  gates: Convolution
  hiddenState: Float32Array
  cellState: Float32Array
}

const MAX_LAYERS = 64

const configSchema = z.object({
  num_layers: z.int().min(1).max(MAX_LAYERS, `Limit: ${MAX_LAYERS} LSTM layers`),
  input_size: channelCountSchema,
  hidden_size: channelCountSchema,
  in_channels: optionalCountSchema,
  out_channels: optionalCountSchema,
})

export function readLstm({ config: data, weights }: ModelSource): Model {
  const config = parseCaptureData(configSchema, data)
  const unitCount = config.hidden_size
  requireCount('input_size', config.input_size, config.in_channels)
  const layers = Array.from({ length: config.num_layers }, (_, index): LstmLayer => {
    const inputCount = index === 0 ? config.input_size : unitCount
    return {
      gates: weights.readConvolution(inputCount + unitCount, LSTM_GATE_COUNT * unitCount),
      hiddenState: weights.readValues(unitCount),
      cellState: weights.readValues(unitCount),
    }
  })
  const head = weights.readConvolution(unitCount, config.out_channels)
  return {
    label: `LSTM ${layers.length}×${unitCount}`,
    inputCount: config.in_channels,
    outputCount: config.out_channels,
    lookbackFrames: 0,
    lower(builder, input) {
      const hidden = layers.reduce((signal, layer) => lowerLayer(builder, layer, signal), input)
      return convolveSignal(hidden, head)
    },
  }
}

/** Pads the inputs to an even count and the units to whole groups, with weights of zero. */
function lowerLayer(builder: ProgramBuilder, layer: LstmLayer, input: Signal): Signal {
  const unitCount = layer.hiddenState.length
  const taps = builder.evaluate(input)
  const inputs = taps.length % 2 === 0 ? taps : [...taps, taps[0]]
  const outputs = builder.createRows(Math.ceil(unitCount / LSTM_GROUP_UNITS) * LSTM_GROUP_UNITS)
  const weights = [
    ...padValues(layer.hiddenState, outputs.length),
    ...padValues(layer.cellState, outputs.length),
  ]
  for (let firstUnit = 0; firstUnit < unitCount; firstUnit += LSTM_GROUP_UNITS) {
    const lanes = Array.from({ length: LSTM_GATE_COUNT * LSTM_GROUP_UNITS }, (_, lane) => {
      const gate = Math.floor(lane / LSTM_GROUP_UNITS)
      const unit = firstUnit + (lane % LSTM_GROUP_UNITS)
      return unit < unitCount ? listGateWeights(layer, gate, unit, inputs.length) : []
    })
    for (let index = 0; index < 1 + inputs.length + outputs.length; index++) {
      weights.push(...lanes.map((laneWeights) => laneWeights[index] ?? 0))
    }
  }
  builder.operations.push({
    kind: OperationKind.Lstm,
    inputs,
    outputs,
    addends: [],
    sums: [],
    weights,
  })
  return outputs.slice(0, unitCount).map((tap) => createChannel(tap))
}

/** The bias, input weights and hidden weights of one gate. */
function listGateWeights(
  { gates, hiddenState }: LstmLayer,
  gate: number,
  unit: number,
  paddedInputCount: number
) {
  const output = gate * hiddenState.length + unit
  const weights = gates.weights.subarray(output * gates.inputCount, (output + 1) * gates.inputCount)
  const inputWeights = padValues(weights.subarray(0, -hiddenState.length), paddedInputCount)
  return [gates.biases[output], ...inputWeights, ...weights.subarray(-hiddenState.length)]
}

function padValues(values: Float32Array, length: number): number[] {
  return Array.from({ length }, (_, index) => values[index] ?? 0)
}
