import {
  activateChannels,
  addChannels,
  createConvolution,
  mapSamples,
  multiplyChannels,
} from './layers'

/** Generated weights amplify the input by this much, so that a guitar's level distorts. */
const INPUT_GAIN = 6

export function runWaveNet(takeWeights, config, input, condition) {
  let signals = { residual: input, skip: undefined }
  for (const array of config.layers) signals = runLayerArray(takeWeights, array, signals, condition)
  const { head } = config
  const stages = (head?.kernel_sizes ?? []).map((kernelSize, index, { length }) => {
    const inputCount = index === 0 ? signals.skip.length : head.channels
    const outputCount = index === length - 1 ? head.out_channels : head.channels
    return createConvolution(takeWeights, inputCount, outputCount, { kernelSize })
  })
  const [scale] = takeWeights(1, 0, config.head_scale)
  return stages.reduce(
    (signal, convolve) => convolve(activateChannels(signal, head.activation)),
    mapSamples(signals.skip, (value) => value * scale)
  )
}

function runLayerArray(takeWeights, array, { residual, skip }, condition) {
  const rechannelOptions = { hasBias: false, gain: skip ? 1 : INPUT_GAIN }
  residual = createConvolution(
    takeWeights,
    residual.length,
    array.channels,
    rechannelOptions
  )(residual)
  for (let index = 0; index < array.dilations.length; index++) {
    const output = runLayer(takeWeights, array, index, residual, condition)
    residual = output.residual
    skip = skip ? addChannels(skip, output.skip) : output.skip
  }
  const head = array.head ?? { out_channels: array.head_size, bias: array.head_bias }
  const convolveHead = createConvolution(takeWeights, skip.length, head.out_channels, {
    kernelSize: head.kernel_size,
    dilation: head.head_dilation,
    hasBias: head.bias,
  })
  return { residual, skip: convolveHead(skip) }
}

function runLayer(takeWeights, array, index, input, condition) {
  const { channels, bottleneck = channels, layer1x1 = { active: true }, head1x1 = {} } = array
  const selectValue = (value) => (Array.isArray(value) ? value[index] : value)
  const gating = selectValue(array.gating_mode) ?? (array.gated ? 'gated' : 'none')
  const width = gating === 'none' ? bottleneck : 2 * bottleneck
  const createProjection = ({ active, groups }, outputCount) =>
    active && createConvolution(takeWeights, bottleneck, outputCount, { groups, gain: 0.3 })
  const createModulator = (name, channelCount) =>
    createFilm(takeWeights, array[`${name}_film`], condition, channelCount)

  const convolve = createConvolution(takeWeights, channels, width, {
    kernelSize: selectValue(array.kernel_sizes ?? array.kernel_size),
    dilation: array.dilations[index],
    groups: array.groups_input,
  })
  const mixCondition = createConvolution(takeWeights, condition.length, width, {
    groups: array.groups_input_mixin,
    hasBias: false,
  })
  const projectResidual = createProjection(layer1x1, channels)
  const projectSkip = createProjection(head1x1, head1x1.out_channels)
  const modulateInput = createModulator('conv_pre', channels)
  const modulateConvolved = createModulator('conv_post', width)
  const modulateCondition = createModulator('input_mixin_pre', condition.length)
  const modulateMixed = createModulator('input_mixin_post', width)
  const modulateSum = createModulator('activation_pre', width)
  const modulateActivated = createModulator('activation_post', bottleneck)
  const modulateBlended = createModulator('layer1x1_post', channels)
  const modulateResidual = (signal) => (gating === 'blended' ? modulateBlended(signal) : signal)
  const modulateSkip = createModulator('head1x1_post', head1x1.out_channels)

  const convolved = modulateConvolved(convolve(modulateInput(input)))
  const mixed = modulateMixed(mixCondition(modulateCondition(condition)))
  const sum = modulateSum(addChannels(convolved, mixed))
  const gateActivation = selectValue(array.secondary_activation) ?? 'Sigmoid'
  const activated = modulateActivated(
    applyGating(sum, gating, selectValue(array.activation), gateActivation)
  )
  return {
    residual: projectResidual
      ? addChannels(input, modulateResidual(projectResidual(activated)))
      : input,
    skip: projectSkip ? modulateSkip(projectSkip(activated)) : activated,
  }
}

function applyGating(signal, gating, activation, gateActivation) {
  if (gating === 'none') return activateChannels(signal, activation)
  const activated = activateChannels(signal.slice(0, signal.length / 2), activation)
  const gate = activateChannels(signal.slice(signal.length / 2), gateActivation)
  if (gating === 'gated') return multiplyChannels(activated, gate)
  return mapSamples(
    gate,
    (share, channel, frame) =>
      share * activated[channel][frame] + (1 - share) * signal[channel][frame]
  )
}

function createFilm(takeWeights, film, condition, channelCount) {
  if (!film?.active) return (signal) => signal
  const outputCount = film.shift ? 2 * channelCount : channelCount
  const options = { groups: film.groups, meanBias: 0.7 }
  const controls = createConvolution(takeWeights, condition.length, outputCount, options)(condition)
  return (signal) => {
    const scaled = multiplyChannels(signal, controls)
    return film.shift ? addChannels(scaled, controls.slice(channelCount)) : scaled
  }
}
