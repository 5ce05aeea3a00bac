import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { listChangedCommands } from '@tonekiln/engine/packets'
import {
  BACKING_TRACK_CODES,
  encodeBackingTrack,
  encodeLoading,
} from '@tonekiln/engine/practice/practice-commands'
import { servePages } from '@tonekiln/engine/streaming/paged-audio'
import { subscribeToStoredMedia } from '@/db/media'
import { combineCleanups } from '@/lib/combine-cleanups'
import { reportError } from '@/lib/run-action'
import { getStreamSampleRate } from '../audio-files'
import { useEditorStore } from '../editor'
import {
  isBackingAudioLoading,
  requestBackingAudio,
  retryBackingAudio,
  useBackingAudio,
} from '../practice/backing-audio'
import { getPlayableTrack, useTrackSelection } from '../practice/backing-tracks'
import { useProStore } from '../pro'
import { subscribeToRecords } from '../records'

/** Streams the selected track to the engine, with its key, tempo, loop region and cues. */
export function bindBackingTrack({ connection }: EngineClient): () => void {
  const sampleRate = getStreamSampleRate()
  let stream: { close(): void; sentCommands?: Uint8Array[] } | undefined

  function followTrack() {
    const track = getPlayableTrack()
    requestBackingAudio(track && { trackId: track.id, contentHash: track.contentHash, sampleRate })
    sendChanges()
  }

  function serveAudio() {
    const { audio } = useBackingAudio.getState()
    stream?.close()
    if (!audio) connection.send([encodeLoading(isBackingAudioLoading())])
    stream = audio && { close: servePages(connection, BACKING_TRACK_CODES, audio, reportError) }
    sendChanges()
  }

  function sendChanges() {
    const track = getPlayableTrack()
    if (!track || !stream) return
    const commands = encodeBackingTrack(
      track,
      sampleRate,
      useEditorStore.getState().preset.scenes.length
    )
    connection.send(listChangedCommands(stream.sentCommands, commands))
    stream.sentCommands = commands
  }

  followTrack()
  serveAudio()
  return combineCleanups(
    useTrackSelection.subscribe(followTrack),
    subscribeToRecords('backingTrack', followTrack),
    useProStore.subscribe(followTrack),
    subscribeToStoredMedia(retryBackingAudio),
    useBackingAudio.subscribe(({ audio }, previous) => {
      if (!audio || audio !== previous.audio) serveAudio()
    }),
    useEditorStore.subscribe(({ preset }, previous) => {
      if (preset.scenes.length !== previous.preset.scenes.length) sendChanges()
    }),
    () => stream?.close()
  )
}
