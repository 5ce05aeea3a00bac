import { collectChunks } from '@tonekiln/rig/archive/byte-source'
import {
  BLOCK_FRAMES,
  FRAME_BYTES,
  releaseBlocks,
  retainBlocks,
  SampleBlock,
  type BlockList,
  type StoreBlock,
} from './sample-block'
import { createTakeSource, type Take } from './take'

/** Consecutive frames within one block that have not been added to it yet. */
interface Run {
  startFrame: number
  endFrame: number
  pieces: Uint8Array[]
}

/** Adds what the engine records to a copy of a take. It holds one block in memory at a time. */
export class TakeWriter {
  /** Grows with a first take. */
  frameCount: number
  private readonly blocks: (SampleBlock | undefined)[]
  private run?: Run

  constructor(
    base: Take | undefined,
    private readonly storeBlock: StoreBlock
  ) {
    this.frameCount = base?.frameCount ?? 0
    this.blocks = [...(base?.blocks ?? [])]
    retainBlocks(this.blocks)
  }

  addFrames(startFrame: number, bytes: Uint8Array): void {
    if (bytes.length === 0) return
    if (this.run?.endFrame !== startFrame || startFrame % BLOCK_FRAMES === 0) this.flushRun()
    const piece = bytes.subarray(0, (BLOCK_FRAMES - (startFrame % BLOCK_FRAMES)) * FRAME_BYTES)
    this.run ??= { startFrame, endFrame: startFrame, pieces: [] }
    this.run.pieces.push(piece)
    this.run.endFrame += piece.length / FRAME_BYTES
    this.frameCount = Math.max(this.frameCount, this.run.endFrame)
    this.addFrames(this.run.endFrame, bytes.subarray(piece.length))
  }

  /** The result holds all frames added before the call, and none added after it. */
  readFrames(startFrame: number, count: number): Promise<Float32Array[]> {
    const { run, blocks, frameCount } = this
    if (run && run.startFrame < startFrame + count && run.endFrame > startFrame) this.flushRun()
    return createTakeSource({ blocks, frameCount }).readFrames(startFrame, count)
  }

  /** The caller takes over the references to the blocks. */
  finish(): BlockList {
    this.flushRun()
    return this.blocks
  }

  discard(): void {
    releaseBlocks(this.blocks)
  }

  private flushRun(): void {
    if (!this.run) return
    const index = Math.floor(this.run.startFrame / BLOCK_FRAMES)
    const base = this.blocks[index]
    this.blocks[index] = new SampleBlock(mixRun(base, this.run).then(this.storeBlock))
    base?.release()
    this.run = undefined
  }
}

/** Makes the same f32 additions as the engine does on its cached pages, so both stay identical. */
async function mixRun(base: SampleBlock | undefined, run: Run): Promise<Uint8Array> {
  const baseBytes = (await base?.readBytes(0, BLOCK_FRAMES)) ?? new Uint8Array()
  const added = new Float32Array((await collectChunks(run.pieces)).buffer)
  const byteOffset = (run.startFrame % BLOCK_FRAMES) * FRAME_BYTES
  const bytes = new Uint8Array(Math.max(baseBytes.length, byteOffset + added.byteLength))
  const samples = new Float32Array(bytes.buffer, byteOffset, added.length)
  bytes.set(baseBytes)
  if (baseBytes.length <= byteOffset) samples.set(added)
  else for (let index = 0; index < added.length; index++) samples[index] += added[index]
  return bytes
}
