import { PayloadReader } from './payload-reader'

/**
 * A feature that lives as long as the engine instance. The build registers every file in
 * `dsp/subsystems/`. For each chunk the hooks run in the order in which they are declared here, on
 * the buffers of `channels.ts`.
 */
export abstract class Subsystem {
  /** Returns whether `code` belongs to this subsystem. An invalid `payload` is reported for it. */
  abstract handleCommand(code: i32, payload: PayloadReader): bool

  /** May replace input channels. */
  writeInput(_frameCount: i32): void {}

  /** Sees the input as the meters and the rig will. */
  readInput(_frameCount: i32): void {}

  /** May read and add to the rig's output, before the Global EQ and the mute. */
  mixOutput(_frameCount: i32): void {}

  /** May replace output channels after the mute. Only the limiter follows. */
  writeOutput(_frameCount: i32): void {}
}
