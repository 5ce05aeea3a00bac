/** A row and a delay in one number, so that it can be a map key. */
export type Tap = number

/** A weighted sum of taps plus a constant. It costs nothing until the builder evaluates it. */
export interface Channel {
  bias: number
  terms: Map<Tap, number>
}

export type Signal = Channel[]

export interface ConvolutionShape {
  inputCount: number
  outputCount: number
  kernelSize: number
  dilation: number
  groupCount: number
}

export interface Convolution extends ConvolutionShape {
  /** Indexed by output, then input within the output's group, then tap from oldest to newest. */
  weights: Float32Array
  biases: Float32Array
}

export const MAX_ROWS = 2 ** 16

export function getTapRow(tap: Tap): number {
  return tap % MAX_ROWS
}

export function getTapDelay(tap: Tap): number {
  return Math.floor(tap / MAX_ROWS)
}

export function createChannel(tap: Tap, bias = 0): Channel {
  return { bias, terms: new Map([[tap, 1]]) }
}

export function createConstant(bias: number): Channel {
  return { bias, terms: new Map() }
}

export function scaleChannel(channel: Channel, gain: number, offset = 0): Channel {
  return accumulateChannel(createConstant(offset), channel, gain)
}

export function scaleSignal(signal: Signal, gain: number, offset = 0): Signal {
  return signal.map((channel) => scaleChannel(channel, gain, offset))
}

/** The terms of `first` stay in front, where the builder looks for a residual. */
export function addSignals(first: Signal, second: Signal): Signal {
  return first.map((channel, index) =>
    accumulateChannel(scaleChannel(channel, 1), second[index], 1)
  )
}

/** A slimmed model passes fewer channels or a lower `outputCount` than `convolution` has. */
export function convolveSignal(
  signal: Signal,
  convolution: Convolution,
  outputCount = convolution.outputCount
): Signal {
  const { kernelSize, dilation, groupCount, weights, biases } = convolution
  const inputsPerGroup = convolution.inputCount / groupCount
  const outputsPerGroup = convolution.outputCount / groupCount
  return Array.from({ length: outputCount }, (_, output) => {
    const sum = createConstant(biases[output])
    const firstInput = Math.floor(output / outputsPerGroup) * inputsPerGroup
    signal.slice(firstInput, firstInput + inputsPerGroup).forEach((channel, input) => {
      const firstWeight = (output * inputsPerGroup + input) * kernelSize
      for (let tap = 0; tap < kernelSize; tap++) {
        const delay = (kernelSize - 1 - tap) * dilation
        accumulateChannel(sum, channel, weights[firstWeight + tap], delay)
      }
    })
    return sum
  })
}

/** The total delay of `convolutions` in series. */
export function sumLookbackFrames(convolutions: ConvolutionShape[]): number {
  return convolutions.reduce(
    (sum, { kernelSize, dilation }) => sum + (kernelSize - 1) * dilation,
    0
  )
}

export function listTaps(signal: Signal): Tap[] {
  const taps = new Set<Tap>()
  for (const { terms } of signal) terms.forEach((_, tap) => taps.add(tap))
  return [...taps]
}

function accumulateChannel(sum: Channel, channel: Channel, gain: number, delay = 0): Channel {
  sum.bias += gain * channel.bias
  channel.terms.forEach((weight, tap) => {
    const delayedTap = tap + delay * MAX_ROWS
    sum.terms.set(delayedTap, (sum.terms.get(delayedTap) ?? 0) + gain * weight)
  })
  return sum
}
