import {
  DEFAULT_ARENA_BYTES,
  MAX_BLOCK_FRAMES,
  MAX_CHANNELS,
  MAX_PACKET_BYTES,
} from '../protocol/limits'

/** The module's interface, as `dsp/exports.ts` declares it. */
interface EngineExports {
  memory: WebAssembly.Memory
  initialize(sampleRate: number, arenaBytes: number, isRealTime: boolean): number
  getInputPointer(channel: number): number
  getOutputPointer(channel: number): number
  getCommandPointer(): number
  getEventPointer(): number
  applyCommands(byteLength: number): void
  process(
    frameCount: number,
    inputCount: number,
    outputCount: number,
    auxiliaryCount: number
  ): number
  recordProcessTime(milliseconds: number): void
  takeEvents(): number
  /** Added by `scripts/add-precompile-export.ts`. */
  precompile?(): void
}

export interface EngineInstanceOptions {
  sampleRate: number
  arenaBytes?: number
  /** A real-time instance touches its arena and compiles up front, starts muted and refuses tasks. */
  isRealTime: boolean
}

/** One instance of the DSP core. Its memory never grows after construction, so views stay valid. */
export class EngineInstance {
  /** `MAX_BLOCK_FRAMES` samples for each channel. */
  readonly inputs: Float32Array[]
  readonly outputs: Float32Array[]
  readonly eventBytes: Uint8Array
  private readonly exports: EngineExports
  private readonly commandBytes: Uint8Array

  constructor(module: WebAssembly.Module, options: EngineInstanceOptions) {
    const { sampleRate, arenaBytes = DEFAULT_ARENA_BYTES, isRealTime } = options
    const exports = new WebAssembly.Instance(module).exports as unknown as EngineExports
    if (!exports.initialize(sampleRate, arenaBytes, isRealTime)) {
      throw new Error(`The engine refused sampleRate ${sampleRate} with arenaBytes ${arenaBytes}`)
    }
    if (isRealTime) exports.precompile?.()
    const { buffer } = exports.memory
    const createViews = (getPointer: (channel: number) => number) =>
      Array.from(
        { length: MAX_CHANNELS },
        (_, channel) => new Float32Array(buffer, getPointer(channel), MAX_BLOCK_FRAMES)
      )
    // A plain copy has one shape for all instances, which keeps lookups monomorphic.
    this.exports = { ...exports }
    this.inputs = createViews(exports.getInputPointer)
    this.outputs = createViews(exports.getOutputPointer)
    this.commandBytes = new Uint8Array(buffer, exports.getCommandPointer(), MAX_PACKET_BYTES)
    this.eventBytes = new Uint8Array(buffer, exports.getEventPointer(), MAX_PACKET_BYTES)
  }

  applyCommands(packet: Uint8Array): void {
    this.commandBytes.set(packet)
    this.exports.applyCommands(packet.byteLength)
  }

  process(frameCount: number, inputCount: number, outputCount: number, auxiliaryCount = 0): void {
    if (this.exports.process(frameCount, inputCount, outputCount, auxiliaryCount)) return
    throw new RangeError(
      `The engine refused frameCount ${frameCount} with inputCount ${inputCount}, ` +
        `outputCount ${outputCount} and auxiliaryCount ${auxiliaryCount}`
    )
  }

  /** Adds to the time from which the meters compute the DSP load. */
  recordProcessTime(milliseconds: number): void {
    this.exports.recordProcessTime(milliseconds)
  }

  /** Calls `listener` for each pending packet, which lies in `eventBytes` during that call only. */
  drainEvents(listener: (byteLength: number) => void): void {
    let byteLength = this.exports.takeEvents()
    while (byteLength > 0) {
      listener(byteLength)
      byteLength = this.exports.takeEvents()
    }
  }
}
