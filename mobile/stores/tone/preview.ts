import { openPreview } from '@tonekiln/engine/analysis/preview'
import type { EngineConnection } from '@tonekiln/engine/client/connection'
import { ANALYSIS_SAMPLE_RATE } from '@tonekiln/engine/protocol/analysis'
import type { FrameSource } from '@tonekiln/engine/streaming/paged-audio'
import { create } from 'zustand'
import type { TimeRange } from '@/components/waveform/waveform-geometry'
import { reportError } from '@/lib/run-action'
import { INPUT_SOURCE } from '../audio-settings'
import { bindToEngine, requireEngineClient } from '../engine'
import { getSetting } from '../settings'

export type PreviewName = 'region' | 'recording' | 'match'

export interface PreviewClip {
  name: PreviewName
  /** At `ANALYSIS_SAMPLE_RATE`. */
  source: FrameSource
  gain: number
  /** The part that repeats. By default, all of `source`. */
  loop?: TimeRange
}

interface PreviewState {
  playingName?: PreviewName
  positionSeconds: number
}

let unbindPreview: (() => void) | undefined

/** The one clip that Tone Match plays to the output at a time. */
export const usePreviewStore = create<PreviewState>(() => ({ positionSeconds: 0 }))

export function playPreview(clip: PreviewClip, startSeconds = clip.loop?.start ?? 0): void {
  requireEngineClient()
  unbindPreview?.()
  usePreviewStore.setState({ playingName: clip.name, positionSeconds: startSeconds })
  unbindPreview = bindToEngine(({ connection }) => loopClip(connection, clip))
}

export function stopPreview(): void {
  unbindPreview?.()
  usePreviewStore.setState({ playingName: undefined })
}

function loopClip(connection: EngineConnection, { source, gain, loop }: PreviewClip): () => void {
  const preview = openPreview(connection, source, {
    onPositionChanged: (frame) =>
      usePreviewStore.setState({ positionSeconds: frame / ANALYSIS_SAMPLE_RATE }),
    onEnded: () => playFrom(loop?.start ?? 0),
    onError: reportError,
  })

  function playFrom(seconds: number) {
    preview.playRange({
      startFrame: convertToFrame(seconds),
      endFrame: loop && seconds < loop.end ? convertToFrame(loop.end) : source.frameCount,
      gain,
      // A player can play along or keep quiet, but a riff or file as the input never pauses.
      isSolo: getSetting(INPUT_SOURCE) !== 'device',
    })
  }

  playFrom(usePreviewStore.getState().positionSeconds)
  return preview.close
}

function convertToFrame(seconds: number): number {
  return Math.max(0, Math.round(seconds * ANALYSIS_SAMPLE_RATE))
}
