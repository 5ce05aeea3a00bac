import { z } from 'zod'
import {
  LSTM_GATE_COUNT,
  LSTM_GROUP_UNITS,
  MIN_LSTM_UNITS,
  OperationKind,
} from '../../../protocol/capture'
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

/** Pads the units to whole groups, with weights of zero. */
function lowerLayer(builder: ProgramBuilder, layer: LstmLayer, input: Signal): Signal {
  const unitCount = layer.hiddenState.length
  const inputs = builder.evaluate(input)
  const groupCount = Math.ceil(Math.max(unitCount, MIN_LSTM_UNITS) / LSTM_GROUP_UNITS)
  const outputs = builder.createRows(groupCount * LSTM_GROUP_UNITS)
  const weights = [
    ...padValues(layer.hiddenState, outputs.length),
    ...padValues(layer.cellState, outputs.length),
    ...listTiles(groupCount).flatMap((groups) =>
      listTileWeights(layer, groups, inputs.length + outputs.length)
    ),
  ]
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

/** The group indices of each tile. */
function listTiles(groupCount: number): number[][] {
  const tiles = groupCount % 2 === 0 ? [] : [[0, 1, 2]]
  for (let group = tiles.flat().length; group < groupCount; group += 2)
    tiles.push([group, group + 1])
  return tiles
}

function listTileWeights(layer: LstmLayer, groups: number[], operandCount: number): number[] {
  const lanes = groups.flatMap((group) =>
    Array.from({ length: LSTM_GATE_COUNT * LSTM_GROUP_UNITS }, (_, lane) => {
      const gate = Math.floor(lane / LSTM_GROUP_UNITS)
      const unit = group * LSTM_GROUP_UNITS + (lane % LSTM_GROUP_UNITS)
      return unit < layer.hiddenState.length ? listGateWeights(layer, gate, unit) : []
    })
  )
  return Array.from({ length: 1 + operandCount }, (_, index) =>
    lanes.map((laneWeights) => laneWeights[index] ?? 0)
  ).flat()
}

/** The bias, input weights and hidden weights of one gate. */
function listGateWeights({ gates, hiddenState }: LstmLayer, gate: number, unit: number) {
  const output = gate * hiddenState.length + unit
  const weights = gates.weights.subarray(output * gates.inputCount, (output + 1) * gates.inputCount)
  return [gates.biases[output], ...weights]
}

function padValues(values: Float32Array, length: number): number[] {
  return Array.from({ length }, (_, index) => values[index] ?? 0)
}
