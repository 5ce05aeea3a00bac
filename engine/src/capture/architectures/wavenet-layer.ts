import type { ProgramBuilder } from '../program/program-builder'
import {
  addSignals,
  convolveSignal,
  scaleSignal,
  type Convolution,
  type Signal,
} from '../program/signal'
import { activateAndAccumulate, activateSignal, multiplySignals } from './activations'
import type { FilmConfig, LayerArrayConfig } from './wavenet-config'
import type { WeightReader } from './weight-reader'

/** Feature-wise linear modulation: a scale, and optionally a shift, computed from the condition. */
interface Film {
  convolution: Convolution
  hasShift: boolean
}

export type Layer = ReturnType<typeof readLayer>

/** What one layer passes to the next. */
export interface LayerSignals {
  residual: Signal
  skip: Signal
}

export interface LayerContext {
  builder: ProgramBuilder
  condition: Signal
  /** The channel count after the activation. */
  bottleneck: number
}

/** The properties are in the order of their weights in the file. */
export function readLayer(weights: WeightReader, config: LayerArrayConfig, index: number) {
  const { channels, bottleneck, condition_size: conditionCount, layer1x1, head1x1 } = config
  const gating = config.gating_mode[index]
  const width = gating === 'none' ? bottleneck : 2 * bottleneck

  function readFilm({ active, shift, groups }: FilmConfig, channelCount: number): Film | undefined {
    if (!active) return undefined
    const outputCount = shift ? 2 * channelCount : channelCount
    const convolution = weights.readConvolution(conditionCount, outputCount, { groupCount: groups })
    return { convolution, hasShift: shift }
  }

  function readProjection({ active, groups }: typeof layer1x1, outputCount: number) {
    return active
      ? weights.readConvolution(bottleneck, outputCount, { groupCount: groups })
      : undefined
  }

  return {
    gating,
    activation: config.activation[index],
    gateActivation: config.secondary_activation[index],
    convolution: weights.readConvolution(channels, width, {
      kernelSize: config.kernel_sizes[index],
      dilation: config.dilations[index],
      groupCount: config.groups_input,
    }),
    mixin: weights.readConvolution(conditionCount, width, {
      groupCount: config.groups_input_mixin,
      hasBias: false,
    }),
    residualProjection: readProjection(layer1x1, channels),
    skipProjection: readProjection(head1x1, head1x1.out_channels),
    preConvolutionFilm: readFilm(config.conv_pre_film, channels),
    postConvolutionFilm: readFilm(config.conv_post_film, width),
    preMixinFilm: readFilm(config.input_mixin_pre_film, conditionCount),
    postMixinFilm: readFilm(config.input_mixin_post_film, width),
    preActivationFilm: readFilm(config.activation_pre_film, width),
    postActivationFilm: readFilm(config.activation_post_film, bottleneck),
    residualFilm: layer1x1.active ? readFilm(config.layer1x1_post_film, channels) : undefined,
    skipFilm: head1x1.active ? readFilm(config.head1x1_post_film, head1x1.out_channels) : undefined,
  }
}

export function lowerLayer(
  context: LayerContext,
  layer: Layer,
  signals: LayerSignals
): LayerSignals {
  const input = context.builder.simplify(signals.residual)
  const preactivation = lowerPreactivation(context, layer, input)
  const { activated, skip } = lowerActivation(context, layer, preactivation, signals.skip)
  if (!layer.residualProjection) return { residual: input, skip }
  const update = convolveSignal(activated, layer.residualProjection, input.length)
  // NeuralAmpModelerCore 0.5, whose output we match, applies this FiLM in blended layers only.
  const film = layer.gating === 'blended' ? layer.residualFilm : undefined
  return { residual: addSignals(input, modulateSignal(context, update, film)), skip }
}

function lowerPreactivation(context: LayerContext, layer: Layer, input: Signal): Signal {
  const { builder, condition, bottleneck } = context
  const width = layer.gating === 'none' ? bottleneck : 2 * bottleneck
  const convolutionInput = builder.simplify(
    modulateSignal(context, input, layer.preConvolutionFilm)
  )
  const convolved = convolveSignal(convolutionInput, layer.convolution, width)
  const mixed = convolveSignal(
    modulateSignal(context, condition, layer.preMixinFilm),
    layer.mixin,
    width
  )
  const sum = addSignals(
    modulateSignal(context, convolved, layer.postConvolutionFilm),
    modulateSignal(context, mixed, layer.postMixinFilm)
  )
  return modulateSignal(context, sum, layer.preActivationFilm)
}

function lowerActivation(context: LayerContext, layer: Layer, preactivation: Signal, skip: Signal) {
  const { builder } = context
  const { gating, activation, postActivationFilm, skipProjection } = layer
  if (gating === 'none' && !postActivationFilm && !skipProjection) {
    return activateAndAccumulate(builder, preactivation, activation, skip)
  }
  const gated = lowerGate(context, layer, preactivation)
  const activated = builder.simplify(modulateSignal(context, gated, postActivationFilm))
  const projected = skipProjection ? convolveSignal(activated, skipProjection) : activated
  return { activated, skip: addSignals(skip, modulateSignal(context, projected, layer.skipFilm)) }
}

function lowerGate(
  { builder, bottleneck }: LayerContext,
  layer: Layer,
  preactivation: Signal
): Signal {
  const input = preactivation.slice(0, bottleneck)
  if (layer.gating === 'none') return activateSignal(builder, input, layer.activation)
  const gate = activateSignal(builder, preactivation.slice(bottleneck), layer.gateActivation)
  if (layer.gating === 'gated') {
    return multiplySignals(builder, activateSignal(builder, input, layer.activation), gate)
  }
  const dry = builder.store(input)
  const difference = addSignals(
    activateSignal(builder, dry, layer.activation),
    scaleSignal(dry, -1)
  )
  return addSignals(dry, multiplySignals(builder, difference, gate))
}

function modulateSignal({ builder, condition }: LayerContext, signal: Signal, film?: Film): Signal {
  if (!film) return signal
  const { length } = signal
  const controls = convolveSignal(condition, film.convolution, film.hasShift ? 2 * length : length)
  const scaled = multiplySignals(builder, signal, controls.slice(0, length))
  return film.hasShift ? addSignals(scaled, controls.slice(length)) : scaled
}
