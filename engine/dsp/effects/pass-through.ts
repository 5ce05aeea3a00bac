import { Effect } from './effect'

/** Substitutes for a capture or an impulse response whose file is absent. */
export class PassThrough extends Effect {
  setParameter(_index: i32, _value: f32): void {}

  reset(): void {}

  process(_left: StaticArray<f32>, _right: StaticArray<f32>, _frameCount: i32): void {}
}
