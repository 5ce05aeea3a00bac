/** The linear response of a cabinet: a file or a set of filters. */
export abstract class Speaker {
  latencyFrames: i32 = 0

  abstract process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void

  abstract reset(): void
}
