import { clamp } from '../primitives/math'

export class ParameterSpec {
  constructor(
    public minimum: f32,
    public maximum: f32,
    public defaultValue: f32
  ) {}

  clampValue(value: f32): f32 {
    return clamp(value, this.minimum, this.maximum)
  }
}

/** What the graph knows of a catalogue entry. The build generates one for each block type. */
export class BlockSpec {
  constructor(
    public blockType: i32,
    public voicingCount: i32,
    /** The index of the `mix` parameter of a block with a tail; otherwise -1. */
    public mixIndex: i32,
    /** Whether the block keeps running on earlier blocks' tails after its preset was left. */
    public processesTails: bool,
    public parameters: StaticArray<ParameterSpec>
  ) {}

  get hasTail(): bool {
    return this.mixIndex >= 0
  }
}
