// A signal is an array of channels. Its first frame stands for all earlier time, so an input that
// starts with a zero gives the output of a settled model.

const computeSigmoid = (value) => 1 / (1 + Math.exp(-value))

function computeLeakyHardtanh(value, options) {
  const { min_val = -1, max_val = 1, min_slope = 0.01, max_slope = 0.01 } = options
  if (value < min_val) return min_val + (value - min_val) * min_slope
  return value > max_val ? max_val + (value - max_val) * max_slope : value
}

function computeFastTanh(value) {
  const size = Math.abs(value)
  const numerator =
    2.45550750702956 * (1 + size) + 0.893229853513558 * size ** 2 + 0.821226666969744 * size ** 3
  const denominator =
    2.44506634652299 + (2.44506634652299 + size ** 2) * (size + 0.814642734961073 * size ** 2)
  return (value * numerator) / denominator
}

function computeLeakyRelu(value, { negative_slope = 0.01, negative_slopes }, channel) {
  return value > 0 ? value : value * (negative_slopes?.[channel] ?? negative_slope)
}

export const ACTIVATIONS = {
  Tanh: Math.tanh,
  Fasttanh: computeFastTanh,
  Hardtanh: (value) => Math.min(1, Math.max(-1, value)),
  LeakyHardtanh: computeLeakyHardtanh,
  ReLU: (value) => Math.max(0, value),
  LeakyReLU: computeLeakyRelu,
  PReLU: computeLeakyRelu,
  Sigmoid: computeSigmoid,
  SiLU: (value) => value * computeSigmoid(value),
  Hardswish: (value) => (value * Math.min(6, Math.max(0, value + 3))) / 6,
  Softsign: (value) => value / (1 + Math.abs(value)),
}

export function activateChannels(signal, activation) {
  const options = typeof activation === 'string' ? { type: activation } : activation
  const activate = ACTIVATIONS[options.type]
  return mapSamples(signal, (value, channel) => activate(value, options, channel))
}

export function mapSamples(signal, transform) {
  return signal.map((samples, channel) =>
    samples.map((value, frame) => transform(value, channel, frame))
  )
}

export function addChannels(first, second) {
  return mapSamples(first, (value, channel, frame) => value + second[channel][frame])
}

export function multiplyChannels(first, second) {
  return mapSamples(first, (value, channel, frame) => value * second[channel][frame])
}

/**
 * Returns a function of a signal. `takeWeights(count, spread, center)` gives the next weights of a
 * file; only the generator uses the range.
 */
export function createConvolution(takeWeights, inputCount, outputCount, options = {}) {
  const {
    kernelSize = 1,
    dilation = 1,
    groups = 1,
    hasBias = true,
    gain = 1,
    meanBias = 0,
  } = options
  const groupInputs = inputCount / groups
  const fanIn = groupInputs * kernelSize
  const weights = takeWeights(outputCount * fanIn, gain * Math.sqrt(3 / fanIn))
  const biases = hasBias ? takeWeights(outputCount, 0.2, meanBias) : Array(outputCount).fill(0)
  return (signal) =>
    biases.map((bias, output) => {
      const samples = new Float64Array(signal[0].length).fill(bias)
      const firstInput = Math.floor((output * groups) / outputCount) * groupInputs
      for (let index = 0; index < fanIn; index++) {
        const input = signal[firstInput + Math.floor(index / kernelSize)]
        const delay = (kernelSize - 1 - (index % kernelSize)) * dilation
        for (let frame = 0; frame < samples.length; frame++) {
          samples[frame] += weights[output * fanIn + index] * input[Math.max(0, frame - delay)]
        }
      }
      return samples
    })
}
