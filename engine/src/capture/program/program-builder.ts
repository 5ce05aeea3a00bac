import {
  MAX_CONVOLUTION_OUTPUTS,
  MAX_NARROW_OUTPUTS,
  OperationKind,
} from '../../../protocol/capture'
import { createRefusal } from '../refusal'
import {
  addSignals,
  createChannel,
  createConstant,
  listTaps,
  MAX_ROWS,
  type Channel,
  type Signal,
  type Tap,
} from './signal'

/** Every row is written by exactly one operation; the layout decides which rows share memory. */
export interface Operation {
  kind: OperationKind
  inputs: Tap[]
  outputs: Tap[]
  addends: Tap[]
  sums: Tap[]
  weights: number[]
}

export const INPUT_ROW: Tap = 0

/** Turns signals into the operations that compute them. */
export class ProgramBuilder {
  readonly operations: Operation[] = []
  rowCount = 1

  createRows(count: number): Tap[] {
    if (this.rowCount + count > MAX_ROWS) {
      throw createRefusal(`Its layers have too many channels. Limit: ${MAX_ROWS} in all`)
    }
    return Array.from({ length: count }, () => this.rowCount++)
  }

  /**
   * Returns an equal signal with no more taps than channels. One that has few taps already, such
   * as a first layer's input, stays a sum and so folds into the weights of whatever reads it.
   */
  simplify(signal: Signal): Signal {
    if (listTaps(signal).length <= signal.length) return signal
    return signal.every(hasLeadingUnitTerm) ? this.evaluateResidual(signal) : this.store(signal)
  }

  /** Returns, for each channel, a tap that holds its value. */
  evaluate(signal: Signal): Tap[] {
    const isEvaluated = signal.every((channel) => isOffsetTap(channel) && channel.bias === 0)
    return isEvaluated
      ? signal.map(getLeadingTap)
      : this.addConvolution(OperationKind.Convolve, signal)
  }

  /** Returns an equal signal whose channels are single taps. */
  store(signal: Signal): Signal {
    return this.evaluate(signal).map((tap) => createChannel(tap))
  }

  addElementwise(kind: OperationKind, inputs: Tap[], weights: number[] = []): Channel {
    const outputs = this.createRows(1)
    this.operations.push({ kind, inputs, outputs, addends: [], sums: [], weights })
    return createChannel(outputs[0])
  }

  /** Activates `signal` and adds it to the leading tap of `skip`, whose other terms stay a sum. */
  addFusedActivation(kind: OperationKind, signal: Signal, skip: Signal, factors: number[] = []) {
    const accumulator = skip.every(hasLeadingUnitTerm)
      ? skip
      : addSignals(this.store(skip.map(() => createConstant(0))), skip)
    const addends = accumulator.map(getLeadingTap)
    const sums = this.createRows(signal.length)
    const outputs = this.addConvolution(kind, signal, { addends, sums, factors })
    return {
      activated: outputs.map((tap) => createChannel(tap)),
      skip: sums.map((tap, index) => replaceLeadingTap(accumulator[index], tap)),
    }
  }

  /** The kernel starts from the leading tap instead of the bias, so the bias stays in the sum. */
  private evaluateResidual(signal: Signal): Signal {
    const addends = signal.map(getLeadingTap)
    const updates = signal.map(({ terms }) => ({ bias: 0, terms: new Map([...terms].slice(1)) }))
    const outputs = this.addConvolution(OperationKind.ConvolveResidual, updates, { addends })
    return outputs.map((tap, index) => createChannel(tap, signal[index].bias))
  }

  private addConvolution(
    kind: OperationKind,
    signal: Signal,
    {
      addends = [],
      sums = [],
      factors = [],
    }: { addends?: Tap[]; sums?: Tap[]; factors?: number[] } = {}
  ): Tap[] {
    const outputs = this.createRows(signal.length)
    for (let start = 0, end = 0; start < signal.length; start = end) {
      end = start + chooseTileWidth(signal.length - start)
      const tile = signal.slice(start, end)
      const taps = listTaps(tile)
      const inputs = taps.length > 0 ? taps : [INPUT_ROW]
      const slots = tile.length <= MAX_NARROW_OUTPUTS ? [...tile, ...[...tile].reverse()] : tile
      this.operations.push({
        kind,
        inputs,
        outputs: outputs.slice(start, end),
        addends: addends.slice(start, end),
        sums: sums.slice(start, end),
        weights: [
          ...tile.map(({ bias }) => bias),
          ...tile.map((_, index) => factors[start + index] ?? 0),
          ...inputs.flatMap((tap) => slots.map(({ terms }) => terms.get(tap) ?? 0)),
        ],
      })
    }
    return outputs
  }
}

/** Splits evenly, because a tile of one or two outputs wastes most of its loads. */
function chooseTileWidth(remainingOutputs: number): number {
  return Math.ceil(remainingOutputs / Math.ceil(remainingOutputs / MAX_CONVOLUTION_OUTPUTS))
}

function getLeadingTap({ terms }: Channel): Tap {
  const [tap] = terms.keys()
  return tap
}

function replaceLeadingTap({ bias, terms }: Channel, tap: Tap): Channel {
  return { bias, terms: new Map([[tap, 1], ...[...terms].slice(1)]) }
}

function hasLeadingUnitTerm(channel: Channel): boolean {
  return channel.terms.get(getLeadingTap(channel)) === 1
}

function isOffsetTap(channel: Channel): boolean {
  return channel.terms.size === 1 && hasLeadingUnitTerm(channel)
}
