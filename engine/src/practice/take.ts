import { sliceByteSource, type ByteSource } from '@tonekiln/rig/archive/byte-source'
import type { Loop } from '@tonekiln/rig/model/practice'
import { UserError } from '@tonekiln/rig/user-error'
import { encodeWavHeader, WAV_HEADER_BYTES } from '../audio-file/encode-wav'
import { getBytes, type FrameSource } from '../streaming/paged-audio'
import {
  BLOCK_FRAMES,
  FRAME_BYTES,
  LOOP_CHANNEL_COUNT,
  readInterleaved,
  releaseBlocks,
  retainBlocks,
  SampleBlock,
  type BlockList,
  type StoreBlock,
} from './sample-block'

export type TakeFormat = Pick<Loop, 'sampleRate' | 'frameCount' | 'tempoBpm' | 'lengthBeats'>

/** A loop as it was after one recording or overdub. */
export interface Take extends TakeFormat {
  blocks: BlockList
}

export function createTakeSource({
  blocks,
  frameCount,
}: Pick<Take, 'blocks' | 'frameCount'>): FrameSource {
  return {
    channelCount: LOOP_CHANNEL_COUNT,
    frameCount,
    readFrames: async (startFrame, count) =>
      splitChannels(
        await readInterleaved(blocks, startFrame, Math.min(count, frameCount - startFrame))
      ),
  }
}

/** Keeps the blocks of `take` while `read` runs, even if the take leaves the history meanwhile. */
export async function readRetainedTake<Result>(
  take: Pick<Take, 'blocks'>,
  read: () => Promise<Result>
): Promise<Result> {
  retainBlocks(take.blocks)
  try {
    return await read()
  } finally {
    releaseBlocks(take.blocks)
  }
}

/** A 32-bit float WAV file. The blocks are its data as they are, so no sample is converted. */
export async function* encodeTake({
  sampleRate,
  frameCount,
  blocks,
}: Take): AsyncGenerator<Uint8Array> {
  yield encodeWavHeader({ sampleRate, frameCount, channelCount: LOOP_CHANNEL_COUNT }, 'float32')
  for (const { startFrame, blockFrames } of listBlockRanges(frameCount)) {
    yield getBytes(await readInterleaved(blocks, startFrame, blockFrames))
  }
}

/** Reads a file that `encodeTake` wrote, on demand. */
export function openTake(file: ByteSource, format: TakeFormat): Take {
  const { sampleRate, frameCount, tempoBpm, lengthBeats } = format
  if (file.size !== WAV_HEADER_BYTES + frameCount * FRAME_BYTES) {
    throw new UserError("A saved loop is damaged and can't be played.")
  }
  const blocks = listBlockRanges(frameCount).map(({ startFrame, blockFrames }) => {
    const offset = WAV_HEADER_BYTES + startFrame * FRAME_BYTES
    return new SampleBlock(
      Promise.resolve(sliceByteSource(file, offset, blockFrames * FRAME_BYTES))
    )
  })
  return { sampleRate, frameCount, tempoBpm, lengthBeats, blocks }
}

export async function storeFrames(source: FrameSource, storeBlock: StoreBlock): Promise<BlockList> {
  const blocks: SampleBlock[] = []
  for (const { startFrame, blockFrames } of listBlockRanges(source.frameCount)) {
    const samples = interleaveChannels(await source.readFrames(startFrame, blockFrames))
    blocks.push(new SampleBlock(Promise.resolve(await storeBlock(getBytes(samples)))))
  }
  return blocks
}

function listBlockRanges(frameCount: number) {
  return Array.from({ length: Math.ceil(frameCount / BLOCK_FRAMES) }, (_, index) => ({
    startFrame: index * BLOCK_FRAMES,
    blockFrames: Math.min(BLOCK_FRAMES, frameCount - index * BLOCK_FRAMES),
  }))
}

function splitChannels(samples: Float32Array): Float32Array[] {
  const frameCount = samples.length / LOOP_CHANNEL_COUNT
  const left = new Float32Array(frameCount)
  const right = new Float32Array(frameCount)
  for (let frame = 0; frame < frameCount; frame++) {
    left[frame] = samples[frame * 2]
    right[frame] = samples[frame * 2 + 1]
  }
  return [left, right]
}

function interleaveChannels([left, right = left]: Float32Array[]): Float32Array {
  const samples = new Float32Array(left.length * LOOP_CHANNEL_COUNT)
  for (let frame = 0; frame < left.length; frame++) {
    samples[frame * 2] = left[frame]
    samples[frame * 2 + 1] = right[frame]
  }
  return samples
}
