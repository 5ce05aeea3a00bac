import { MAX_PREVIEW_GAIN, PreviewCommand, PreviewEvent } from '../../protocol/preview'
import type { EngineConnection } from '../client/connection'
import { encodeCommand } from '../packets'
import { servePages, type FrameSource, type PagedAudioCodes } from '../streaming/paged-audio'

export interface PreviewRange {
  startFrame: number
  endFrame: number
  gain: number
  /** Mutes the rig while the preview plays. */
  isSolo: boolean
}

export interface PreviewListeners {
  onPositionChanged(frame: number): void
  onEnded(): void
  onError(error: unknown): void
}

export interface Preview {
  /** Plays `range` once, in place of any that is playing. */
  playRange(range: PreviewRange): void
  close(): void
}

const PREVIEW_CODES: PagedAudioCodes = {
  openCommand: PreviewCommand.Open,
  writeCommand: PreviewCommand.WritePage,
  requestEvent: PreviewEvent.PageRequested,
}

/** Offers `source`, which is at `ANALYSIS_SAMPLE_RATE`, to outputs 1 and 2 of an engine at any rate. */
export function openPreview(
  connection: EngineConnection,
  source: FrameSource,
  { onPositionChanged, onEnded, onError }: PreviewListeners
): Preview {
  const cleanups = [
    servePages(connection, PREVIEW_CODES, source, onError),
    connection.subscribe(PreviewEvent.PositionChanged, (reader) =>
      onPositionChanged(reader.readI32())
    ),
    connection.subscribe(PreviewEvent.Ended, () => onEnded()),
  ]
  return {
    playRange({ startFrame, endFrame, gain, isSolo }) {
      const lastFrame = Math.min(endFrame, source.frameCount)
      connection.send([
        encodeCommand(
          PreviewCommand.Play,
          Math.min(startFrame, lastFrame),
          lastFrame,
          { f32: Math.min(gain, MAX_PREVIEW_GAIN) },
          isSolo
        ),
      ])
    },
    close: () => cleanups.forEach((cleanUp) => cleanUp()),
  }
}
