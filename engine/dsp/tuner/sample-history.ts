/** Exceeds five periods of the lowest pitch at the highest analysis rate. */
const CAPACITY = 8192

/** The latest samples, newest first and stored twice, so that any span of them is contiguous. */
export class SampleHistory {
  readonly samples: StaticArray<f32> = new StaticArray<f32>(CAPACITY * 2)
  newestIndex: i32 = 0

  addSample(sample: f32): void {
    const index = (this.newestIndex - 1) & (CAPACITY - 1)
    this.samples[index] = sample
    this.samples[index + CAPACITY] = sample
    this.newestIndex = index
  }

  getSample(age: i32): f32 {
    return this.samples[this.newestIndex + age]
  }

  clear(): void {
    this.samples.fill(0)
  }
}
