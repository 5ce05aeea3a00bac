import { flushDenormalLanes } from '../primitives/math'
import { VECTOR_BYTES, multiplyAdd } from '../primitives/lanes'
import { CircuitStage } from './circuit-stage'
import { RcFilter } from './rc-filter'

/** A time constant of 40 ms for the rectifier and its reservoir capacitor. */
const RESERVOIR_HERTZ: f32 = 4

/** The supply voltage of a power amp drops under load, which compresses after the pick attack. */
export class SupplySag extends CircuitStage {
  private reservoir: RcFilter
  private depth: f32

  /** At full power the output is divided by 1 + `depth`. */
  constructor(depth: f32, rate: f32) {
    super()
    this.reservoir = new RcFilter(RESERVOIR_HERTZ, rate)
    this.depth = depth
  }

  process(start: usize, end: usize): void {
    const reservoir = this.reservoir
    const depth = f32x4.splat(this.depth)
    for (let address = start; address < end; address += VECTOR_BYTES) {
      const input = flushDenormalLanes(v128.load(address))
      const power = reservoir.process(f32x4.mul(input, input))
      v128.store(address, f32x4.div(input, multiplyAdd(power, depth, f32x4.splat(1))))
    }
    reservoir.flushDenormals()
  }

  reset(): void {
    this.reservoir.reset()
  }
}
