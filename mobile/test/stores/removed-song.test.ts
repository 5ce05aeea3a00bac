import { createPreset, DEFAULT_BANK_ID } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { describe, expect, onTestFinished, test } from 'vitest'
import { getOpenPreset } from '@/stores/chain-actions'
import { useTrackSelection } from '@/stores/practice/backing-tracks'
import { addPreset } from '@/stores/presets'
import { setAccountUnlock } from '@/stores/pro'
import { followSongTracks, playSong, stepSong } from '@/stores/setlists/playback'
import { addSetlist, removeSong } from '@/stores/setlists/setlists'
import { startTestStorage } from '../support/test-storage'

describe('after the playing song is removed from its setlist', () => {
  test.each([
    [0, 1, 'Second'],
    [1, 1, 'Third'],
    [1, -1, 'First'],
    [2, -1, 'Second'],
  ])('from index %i, a step of %i reaches %s', async (index, direction, expectedName) => {
    await playAndRemoveSong(index)
    await stepSong(direction)
    expect(getOpenPreset().name).toBe(expectedName)
  })

  test('its backing track stays selected', async () => {
    const { backingTrackId } = await playAndRemoveSong(1)
    expect(useTrackSelection.getState().selectedId).toBe(backingTrackId)
  })
})

async function playAndRemoveSong(index) {
  await startTestStorage()
  await setAccountUnlock(true)
  onTestFinished(followSongTracks())
  const items = []
  for (const name of ['First', 'Second', 'Third']) {
    const preset = await addPreset(createPreset({ name }), DEFAULT_BANK_ID)
    items.push({ id: createId(), presetId: preset.id, backingTrackId: createId() })
  }
  const setlist = await addSetlist('Friday', items)
  await playSong(setlist, items[index])
  await removeSong(setlist.id, items[index].id)
  return items[index]
}
