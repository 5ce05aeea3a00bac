/** The linear response of a cabinet: a file or a set of filters. */
export abstract class Speaker {
  latencyFrames: i32 = 0
  /** The length of a response that reverberates; 0 for that of a plain cabinet. */
  tailFrames: i32 = 0

  abstract process(left: StaticArray<f32>, right: StaticArray<f32>, frameCount: i32): void

  abstract reset(): void

  /** The share of the response's energy in its first `frameCount` frames. */
  getEnergyShare(_frameCount: i32): f32 {
    return 1
  }
}
