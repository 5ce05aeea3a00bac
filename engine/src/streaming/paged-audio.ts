import { PAGE_FRAMES } from '../../protocol/paged-audio'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'

/** Audio of any length at the engine's rate, read in pieces. */
export interface FrameSource {
  /** 1 or 2 */
  readonly channelCount: number
  readonly frameCount: number
  /** Present if each read resamples: the same audio at its own rate, which is cheaper to read. */
  readonly original?: FrameSource
  /** One array per channel, shorter than `frameCount` only at the end of the audio. */
  readFrames(startFrame: number, frameCount: number): Promise<Float32Array[]>
}

/** The codes that one `PagedAudio` of the DSP core answers to. */
export interface PagedAudioCodes {
  openCommand: number
  writeCommand: number
  requestEvent: number
}

export function createFrameSource(channels: Float32Array[]): FrameSource {
  return {
    channelCount: channels.length,
    frameCount: channels[0].length,
    readFrames: async (startFrame, frameCount) =>
      channels.map((samples) => samples.subarray(startFrame, startFrame + frameCount)),
  }
}

/**
 * Opens `source` in the engine and answers its page requests, until the returned function closes
 * it. A page that fails to load stays silent and is reported to `onError`.
 */
export function servePages(
  connection: EngineConnection,
  codes: PagedAudioCodes,
  source: FrameSource,
  onError: (error: unknown) => void
): () => void {
  const streamId = connection.allocateId()
  const unsubscribe = answerPageRequests(connection, codes, streamId, source, onError)
  const { channelCount, frameCount } = source
  connection.send([encodeCommand(codes.openCommand, streamId, channelCount, frameCount)])

  return () => {
    unsubscribe()
    connection.send([encodeCommand(codes.openCommand, streamId, channelCount, 0)])
  }
}

/** Serves a stream that the caller opens itself, until the returned function is called. */
export function answerPageRequests(
  connection: EngineConnection,
  codes: Omit<PagedAudioCodes, 'openCommand'>,
  streamId: number,
  source: Pick<FrameSource, 'readFrames'>,
  onError: (error: unknown) => void
): () => void {
  async function sendPage(pageIndex: number): Promise<void> {
    const channels = await source.readFrames(pageIndex * PAGE_FRAMES, PAGE_FRAMES)
    connection.send([
      encodeCommand(codes.writeCommand, streamId, pageIndex, ...channels.map(getBytes)),
    ])
  }

  return connection.subscribe(codes.requestEvent, (reader) => {
    if (reader.readI32() === streamId) sendPage(reader.readI32()).catch(onError)
  })
}

export function getBytes({ buffer, byteOffset, byteLength }: Float32Array): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength)
}
