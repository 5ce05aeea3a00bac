import { approximateSine } from './math'

/** The periodic form, whose overlapping copies add up to a constant. */
export function createHannWindow(length: i32, peak: f32 = 1): StaticArray<f32> {
  const window = new StaticArray<f32>(length)
  for (let index = 0; index < length; index++) {
    const sine = approximateSine(f32(index) / f32(length * 2))
    window[index] = sine * sine * peak
  }
  return window
}
