import { activateChannels, ACTIVATIONS, createConvolution, mapSamples } from './layers'
import { runWaveNet } from './wavenet'

/** Generated LSTMs forget within far fewer frames than this. */
const LSTM_SETTLING_FRAMES = 500
const LSTM_INPUT_SPREAD = 12

/** The output of a settled model, computed directly in double precision. */
export function renderReference(model, samples: Float32Array): Float32Array {
  const [output] = runModel(model, [Float64Array.from([0, ...samples])])
  return Float32Array.from(output.subarray(1))
}

export function runModel(model, input, takeWeights = createWeightSource(model.weights)) {
  const { architecture, config } = model
  switch (architecture) {
    case 'WaveNet': {
      const condition = config.condition_dsp ? runModel(config.condition_dsp, input) : input
      return runWaveNet(takeWeights, config, input, condition)
    }
    case 'LSTM':
      return runLstm(takeWeights, config, input)
    case 'ConvNet':
      return runConvNet(takeWeights, config, input)
    case 'Linear':
      return runLinear(takeWeights, config, input)
    case 'Sequential':
      return config.models.reduce((signal, submodel) => runModel(submodel, signal), input)
    default:
      return runModel(config.submodels.at(-1).model, input)
  }
}

function createWeightSource(weights) {
  let offset = 0
  return (count) => weights.slice(offset, (offset += count))
}

function runLstm(takeWeights, config, input) {
  let signal = input
  for (let layer = 0; layer < config.num_layers; layer++) {
    signal = runLstmLayer(takeWeights, config.hidden_size, signal)
  }
  return createConvolution(takeWeights, signal.length, config.out_channels ?? 1)(signal)
}

function runLstmLayer(takeWeights, unitCount, input) {
  const matrix = Array.from({ length: 4 * unitCount }, () => [
    ...takeWeights(input.length, LSTM_INPUT_SPREAD / input.length),
    ...takeWeights(unitCount, Math.sqrt(1 / unitCount)),
  ])
  const biases = takeWeights(4 * unitCount, 0.2)
  const hidden = [...takeWeights(unitCount, 0.5)]
  const cells = [...takeWeights(unitCount, 0.5)]
  const output = hidden.map(() => new Float64Array(input[0].length))
  for (let time = -LSTM_SETTLING_FRAMES; time < input[0].length; time++) {
    const frame = Math.max(0, time)
    const operands = [...input.map((samples) => samples[frame]), ...hidden]
    const sums = matrix.map((row, index) =>
      row.reduce((sum, weight, column) => sum + weight * operands[column], biases[index])
    )
    for (let unit = 0; unit < unitCount; unit++) {
      const getGate = (gate) => ACTIVATIONS.Sigmoid(sums[gate * unitCount + unit])
      cells[unit] = getGate(1) * cells[unit] + getGate(0) * Math.tanh(sums[2 * unitCount + unit])
      hidden[unit] = getGate(3) * Math.tanh(cells[unit])
      output[unit][frame] = hidden[unit]
    }
  }
  return output
}

function runConvNet(takeWeights, { channels, dilations, batchnorm, activation }, input) {
  let signal = input
  for (const dilation of dilations) {
    const options = { kernelSize: 2, dilation, hasBias: !batchnorm }
    signal = createConvolution(takeWeights, signal.length, channels, options)(signal)
    signal = activateChannels(batchnorm ? runBatchNorm(takeWeights, signal) : signal, activation)
  }
  return createConvolution(takeWeights, channels, 1)(signal)
}

function runBatchNorm(takeWeights, signal) {
  const [means, variances, gains, offsets] = [0, 1, 1, 0].map((center) =>
    takeWeights(signal.length, 0.3, center)
  )
  const [epsilon] = takeWeights(1, 0, 0.01)
  return mapSamples(signal, (value, channel) => {
    const deviation = Math.sqrt(variances[channel] + epsilon)
    return ((value - means[channel]) / deviation) * gains[channel] + offsets[channel]
  })
}

function runLinear(takeWeights, config, input) {
  const response = takeWeights(config.receptive_field, Math.sqrt(3 / config.receptive_field))
  const [bias] = config.bias ? takeWeights(1, 0.01) : [0]
  return mapSamples(input, (_, channel, frame) =>
    response.reduce(
      (sum, weight, delay) => sum + weight * input[channel][Math.max(0, frame - delay)],
      bias
    )
  )
}
