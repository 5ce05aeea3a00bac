import { FIRST_AUXILIARY_CHANNEL } from '../../protocol/limits'
import { Effect, EffectOptions } from '../effects/effect'
import { createEffect } from '../effects/eq'
import { BLOCK_SPECS, BlockType } from '../generated/blocks'
import { StereoBuffer } from '../graph/stereo-buffer'
import { PayloadReader } from '../runtime/payload-reader'
import { isStreamStart } from '../runtime/stream-clock'

const PARAMETERS = BLOCK_SPECS[BlockType.Eq].parameters

/** One EQ block for each output pair. At its default values it is flat and costs nothing. */
export class GlobalEq {
  private effects: StaticArray<Effect> = new StaticArray<Effect>(FIRST_AUXILIARY_CHANNEL / 2)
  private values: StaticArray<f32> = new StaticArray<f32>(PARAMETERS.length).fill(NaN)
  private newValues: StaticArray<f32> = new StaticArray<f32>(PARAMETERS.length)

  constructor() {
    for (let pair = 0; pair < this.effects.length; pair++)
      this.effects[pair] = createEffect(new EffectOptions())
    for (let index = 0; index < PARAMETERS.length; index++)
      this.setParameter(index, PARAMETERS[index].defaultValue)
  }

  readValues(payload: PayloadReader): void {
    for (let index = 0; index < PARAMETERS.length; index++) {
      this.newValues[index] = PARAMETERS[index].clampValue(payload.readF32())
    }
    if (!payload.isValid) return
    for (let index = 0; index < PARAMETERS.length; index++)
      this.setParameter(index, this.newValues[index])
  }

  process(pair: i32, signal: StereoBuffer, frameCount: i32): void {
    const effect = this.effects[pair]
    if (isStreamStart) effect.reset()
    effect.process(signal.left, signal.right, frameCount)
    if (signal.isUsable(frameCount)) return
    signal.clear(frameCount)
    effect.reset()
  }

  private setParameter(index: i32, value: f32): void {
    if (value === this.values[index]) return
    this.values[index] = value
    for (let pair = 0; pair < this.effects.length; pair++)
      this.effects[pair].setParameter(index, value)
  }
}
