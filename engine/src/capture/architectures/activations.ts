import { z } from 'zod'
import { OperationKind, TANH_INPUT_SCALE } from '../../../protocol/capture'
import type { ProgramBuilder } from '../program/program-builder'
import { addSignals, scaleSignal, type Signal } from '../program/signal'
import { createListSchema } from './config-fields'

const ACTIVATION_NAMES = [
  'Tanh',
  'Fasttanh',
  'Hardtanh',
  'LeakyHardtanh',
  'LeakyHardTanh',
  'ReLU',
  'LeakyReLU',
  'PReLU',
  'Sigmoid',
  'SiLU',
  'Hardswish',
  'Softsign',
] as const
const DEFAULT_SLOPE = 0.01

export const activationSchema = z.preprocess(
  (value) => (typeof value === 'string' ? { type: value } : value),
  z.object({
    type: z.enum(ACTIVATION_NAMES, 'Unknown activation'),
    negative_slope: z.number().optional(),
    negative_slopes: createListSchema(z.number()).optional(),
    min_val: z.number().default(-1),
    max_val: z.number().default(1),
    min_slope: z.number().default(DEFAULT_SLOPE),
    max_slope: z.number().default(DEFAULT_SLOPE),
  })
)

export type Activation = z.infer<typeof activationSchema>

export function activateSignal(
  builder: ProgramBuilder,
  signal: Signal,
  activation: Activation
): Signal {
  switch (activation.type) {
    case 'Tanh':
      return applyTanh(builder, signal)
    case 'Sigmoid':
      return applySigmoid(builder, signal)
    case 'Fasttanh':
      return mapChannels(builder, signal, OperationKind.FastTanh)
    case 'Softsign':
      return mapChannels(builder, signal, OperationKind.Softsign)
    case 'Hardtanh':
      return clampSignal(builder, signal, 1)
    case 'LeakyHardtanh':
    case 'LeakyHardTanh': {
      const weights = [
        activation.min_val,
        activation.max_val,
        activation.min_slope,
        activation.max_slope,
      ]
      return mapChannels(builder, signal, OperationKind.PiecewiseLinear, () => weights)
    }
    case 'ReLU':
    case 'LeakyReLU':
    case 'PReLU': {
      const getWeights = (index: number) => [0, 0, getNegativeSlope(activation, index), 1]
      return mapChannels(builder, signal, OperationKind.PiecewiseLinear, getWeights)
    }
    case 'SiLU': {
      const input = builder.store(signal)
      return multiplySignals(builder, input, applySigmoid(builder, input))
    }
    case 'Hardswish': {
      const input = builder.store(signal)
      return multiplySignals(
        builder,
        input,
        scaleSignal(clampSignal(builder, input, 3), 1 / 6, 0.5)
      )
    }
  }
}

/** Activates `signal` and adds the result to `skip`, in one operation for the common activations. */
export function activateAndAccumulate(
  builder: ProgramBuilder,
  signal: Signal,
  activation: Activation,
  skip: Signal
) {
  if (activation.type === 'Tanh') {
    return builder.addFusedActivation(
      OperationKind.ConvolveTanh,
      scaleSignal(signal, TANH_INPUT_SCALE),
      skip
    )
  }
  if (activation.type.endsWith('ReLU')) {
    const factors = signal.map((_, index) => getNegativeSlope(activation, index) - 1)
    return builder.addFusedActivation(OperationKind.ConvolveRectifier, signal, skip, factors)
  }
  const activated = activateSignal(builder, signal, activation)
  return { activated, skip: addSignals(skip, activated) }
}

export function multiplySignals(builder: ProgramBuilder, first: Signal, second: Signal): Signal {
  const firstTaps = builder.evaluate(first)
  const secondTaps = builder.evaluate(second)
  return firstTaps.map((tap, index) =>
    builder.addElementwise(OperationKind.Multiply, [tap, secondTaps[index]])
  )
}

function getNegativeSlope(
  { type, negative_slope, negative_slopes }: Activation,
  channelIndex: number
): number {
  if (type === 'ReLU') return 0
  return negative_slope ?? negative_slopes?.[channelIndex % negative_slopes.length] ?? DEFAULT_SLOPE
}

function applyTanh(builder: ProgramBuilder, signal: Signal): Signal {
  return mapChannels(builder, scaleSignal(signal, TANH_INPUT_SCALE), OperationKind.Tanh)
}

function applySigmoid(builder: ProgramBuilder, signal: Signal): Signal {
  return scaleSignal(applyTanh(builder, scaleSignal(signal, 0.5)), 0.5, 0.5)
}

function clampSignal(builder: ProgramBuilder, signal: Signal, limit: number): Signal {
  return mapChannels(builder, signal, OperationKind.PiecewiseLinear, () => [-limit, limit, 0, 0])
}

function mapChannels(
  builder: ProgramBuilder,
  signal: Signal,
  kind: OperationKind,
  getWeights?: (channelIndex: number) => number[]
): Signal {
  return builder
    .evaluate(signal)
    .map((tap, index) => builder.addElementwise(kind, [tap], getWeights?.(index)))
}
