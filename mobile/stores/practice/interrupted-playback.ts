import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import type { PracticeStatus } from '@tonekiln/engine/practice/practice-status'
import { encodeResumption } from '@tonekiln/engine/practice/resume-commands'
import { getStreamSampleRate } from '../audio-files'
import { findEngineClient } from '../engine'
import { waitForBackingAudio } from './backing-audio'
import { getPlayableTrack, getPlayheadSeconds } from './backing-tracks'
import { usePracticeStatus } from './engine-status'
import { storedLoops } from './loops'

interface InterruptedPlayback {
  status: PracticeStatus
  trackId: string | undefined
  playheadSeconds: number
}

let interrupted: InterruptedPlayback | undefined

/** Call before the engine is replaced. An engine that has not resumed yet changes nothing. */
export function rememberPlayback(): void {
  interrupted ??= {
    status: usePracticeStatus.getState(),
    trackId: getPlayableTrack()?.id,
    playheadSeconds: getPlayheadSeconds(),
  }
}

export function forgetPlayback(): void {
  interrupted = undefined
}

/** Starts what was remembered, once the loops and the track have reached `client`'s engine. */
export async function resumePlayback(client: EngineClient): Promise<void> {
  if (!interrupted) return
  const { status, trackId, playheadSeconds } = interrupted
  const sampleRate = getStreamSampleRate()
  const loops = storedLoops.filter((_, index) => status.loops[index].lengthSeconds > 0)
  await Promise.all([...loops.map((loop) => loop.load(sampleRate)), waitForBackingAudio()])
  if (findEngineClient() !== client) return
  forgetPlayback()
  const trackStatus =
    getPlayableTrack()?.id === trackId
      ? { backingFrame: playheadSeconds * sampleRate }
      : { backingFrame: 0, isBackingPlaying: false }
  client.connection.send(
    encodeResumption({ ...status, ...trackStatus }, usePracticeStatus.getState())
  )
}
