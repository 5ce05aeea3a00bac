import type { Convolution, ConvolutionShape } from '../program/signal'
import { createRefusal } from '../refusal'

type ConvolutionOptions = Partial<
  Pick<ConvolutionShape, 'kernelSize' | 'dilation' | 'groupCount'>
> & { hasBias?: boolean }

/** Hands out a model's flat list of weights in order. */
export class WeightReader {
  private readonly weights: Float32Array
  private offset = 0

  constructor(values: unknown[]) {
    const invalidIndex = values.findIndex(
      (value) => typeof value !== 'number' || !Number.isFinite(Math.fround(value))
    )
    if (invalidIndex >= 0) throw createRefusal(`Weight ${invalidIndex + 1} is not a usable number.`)
    this.weights = new Float32Array(values as number[])
  }

  readValues(count: number): Float32Array {
    if (this.offset + count > this.weights.length) {
      throw createRefusal(`It has ${this.weights.length} weights, but its layers need more.`)
    }
    this.offset += count
    return this.weights.subarray(this.offset - count, this.offset)
  }

  readConvolution(
    inputCount: number,
    outputCount: number,
    options: ConvolutionOptions = {}
  ): Convolution {
    const { kernelSize = 1, dilation = 1, groupCount = 1, hasBias = true } = options
    if (inputCount % groupCount !== 0 || outputCount % groupCount !== 0) {
      throw createRefusal(
        `A layer's ${inputCount} inputs and ${outputCount} outputs don't divide into ${groupCount} groups.`
      )
    }
    const weights = this.readValues((inputCount / groupCount) * outputCount * kernelSize)
    const biases = hasBias ? this.readValues(outputCount) : new Float32Array(outputCount)
    return { inputCount, outputCount, kernelSize, dilation, groupCount, weights, biases }
  }

  requireEnd(): void {
    if (this.offset === this.weights.length) return
    throw createRefusal(
      `It has ${this.weights.length} weights, but its layers need ${this.offset}.`
    )
  }
}
