import type { EngineClient } from '@tonekiln/engine/client/engine-client'
import { PracticeEvent } from '@tonekiln/engine/protocol/practice'
import { MAX_LOOP_SECONDS } from '@tonekiln/rig/limits'
import { getLoopId } from '@tonekiln/rig/model/practice'
import { countLoopTracks } from '@tonekiln/rig/practice/loop-rules'
import { subscribeToStoredMedia } from '@/db/media'
import { combineCleanups } from '@/lib/combine-cleanups'
import { getStreamSampleRate } from '../audio-files'
import { LOOP_TRACK_INDICES, storedLoops } from '../practice/loops'
import { getEntitlement, useProStore } from '../pro'
import { getRecord, subscribeToRecords } from '../records'
import { showToast } from '../toasts'

export function bindLoops(client: EngineClient): () => void {
  return combineCleanups(
    ...LOOP_TRACK_INDICES.map((trackIndex) => bindTrack(client, trackIndex)),
    client.connection.subscribe(PracticeEvent.LoopLimitReached, () =>
      showToast(
        `The loop reached its limit of ${MAX_LOOP_SECONDS / 60} minutes. It is closed and kept.`
      )
    )
  )
}

/** Without Pro, the engine never gets the stored loops of tracks 2 to 4. */
function bindTrack({ connection }: EngineClient, trackIndex: number): () => void {
  const loop = storedLoops[trackIndex]
  const sampleRate = getStreamSampleRate()
  let isBound = true
  let disconnect: (() => void) | undefined
  const isEnabled = () => isBound && trackIndex < countLoopTracks(getEntitlement())

  async function updateConnection() {
    if (isEnabled()) await loop.load(sampleRate)
    if (isEnabled()) {
      disconnect ??= loop.client.connect(connection, sampleRate)
    } else {
      disconnect?.()
      disconnect = undefined
    }
  }

  void updateConnection()
  return combineCleanups(
    subscribeToRecords('loop', updateConnection),
    subscribeToStoredMedia((contentHash) => {
      const record = getRecord('loop', getLoopId(trackIndex + 1))
      if (record?.contentHash === contentHash) void updateConnection()
    }),
    useProStore.subscribe(updateConnection),
    () => {
      isBound = false
      void updateConnection()
    }
  )
}
