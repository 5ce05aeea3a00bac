import type { ByteSource } from '@tonekiln/rig/archive/byte-source'

export interface BlockFile extends ByteSource {
  /** Absent for a file that the block does not own. */
  remove?: () => void
}

/** Moves `bytes` out of memory. Never rejects. */
export type StoreBlock = (bytes: Uint8Array) => Promise<BlockFile>

/** A missing block is silent, and so is whatever follows the end of a short one. */
export type BlockList = readonly (SampleBlock | undefined)[]

export const LOOP_CHANNEL_COUNT = 2
export const FRAME_BYTES = LOOP_CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT
/** 1 MB. */
export const BLOCK_FRAMES = 131_072

/** Up to `BLOCK_FRAMES` interleaved frames that never change. Takes share it by reference count. */
export class SampleBlock {
  private referenceCount = 1

  constructor(private readonly file: Promise<BlockFile>) {
    // Every read reports the failure.
    file.catch(() => undefined)
  }

  retain(): void {
    this.referenceCount++
  }

  release(): void {
    if (--this.referenceCount > 0) return
    this.file.then(
      (file) => file.remove?.(),
      () => undefined
    )
  }

  /** Shorter than `frameCount` if the block ends before. */
  async readBytes(startFrame: number, frameCount: number): Promise<Uint8Array> {
    this.retain()
    try {
      const file = await this.file
      const offset = startFrame * FRAME_BYTES
      const byteLength = Math.min(frameCount * FRAME_BYTES, file.size - offset)
      return byteLength > 0 ? await file.read(offset, byteLength) : new Uint8Array()
    } finally {
      this.release()
    }
  }
}

export function retainBlocks(blocks: BlockList): void {
  for (const block of blocks) block?.retain()
}

export function releaseBlocks(blocks: BlockList): void {
  for (const block of blocks) block?.release()
}

/** Reads the blocks that are listed at the time of the call. */
export async function readInterleaved(blocks: BlockList, startFrame: number, frameCount: number) {
  const bytes = new Uint8Array(frameCount * FRAME_BYTES)
  const reads = []
  for (let offset = 0; offset < frameCount;) {
    const blockFrame = (startFrame + offset) % BLOCK_FRAMES
    const spanFrames = Math.min(frameCount - offset, BLOCK_FRAMES - blockFrame)
    const block = blocks[Math.floor((startFrame + offset) / BLOCK_FRAMES)]
    const byteOffset = offset * FRAME_BYTES
    reads.push(block?.readBytes(blockFrame, spanFrames).then((span) => bytes.set(span, byteOffset)))
    offset += spanFrames
  }
  await Promise.all(reads)
  return new Float32Array(bytes.buffer)
}
