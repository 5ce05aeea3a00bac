import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { createBackingTrack } from '@tonekiln/rig/practice/backing-track-edits'
import { UserError } from '@tonekiln/rig/user-error'
import { expect, onTestFinished, test, vi } from 'vitest'
import { storeMedia } from '@/db/media'
import { getServices } from '@/services/services'
import { useEditorStore } from '@/stores/editor'
import { waitForBackingAudio } from '@/stores/practice/backing-audio'
import { importTracks } from '@/stores/practice/backing-import'
import { selectBackingTrack } from '@/stores/practice/backing-tracks'
import { performAction } from '@/stores/practice/engine-status'
import { getRecord, listRecords, saveRecord } from '@/stores/records'
import { runGigCheck } from '@/stores/setlists/gig-check'
import { followSongTracks, startSetlist } from '@/stores/setlists/playback'
import { addSetlist, addSong, updateSong } from '@/stores/setlists/setlists'
import { useToastStore } from '@/stores/toasts'
import { SONG_FILE, startPractice } from '../support/test-practice'

const REASON = "This device can't play Ogg files."

/** Stores a track as sync or a restore does, without decoding it. */
async function receiveUnplayableTrack() {
  await startPractice({ isPro: true })
  vi.spyOn(getServices().audioDecoder, 'decodeAudio').mockRejectedValue(new UserError(REASON))
  const { contentHash } = await storeMedia([Buffer.from('OggS')])
  const track = createBackingTrack('Song.ogg', contentHash, 60)
  await saveRecord('backingTrack', track)
  return track
}

async function addSetlistWithTrack(track) {
  const { id } = await addSetlist('Friday')
  await addSong(id, useEditorStore.getState().preset.id)
  await updateSong(id, getRecord('setlist', id).items[0].id, { backingTrackId: track.id })
  return getRecord('setlist', id)
}

test('playing a track that this device cannot decode is refused with the reason', async () => {
  const track = await receiveUnplayableTrack()
  await selectBackingTrack(track.id)
  await waitForBackingAudio()

  expect(() => performAction(PracticeAction.ToggleBackingTrack)).toThrow(REASON)
})

test('a song whose track this device cannot decode shows the reason when it comes up', async () => {
  const setlist = await addSetlistWithTrack(await receiveUnplayableTrack())
  onTestFinished(followSongTracks())

  await startSetlist(setlist)
  await waitForBackingAudio()

  expect(useToastStore.getState().toasts).toContainEqual(
    expect.objectContaining({ message: REASON })
  )
})

test('the gig check names a track that this device cannot decode, with the reason', async () => {
  const setlist = await addSetlistWithTrack(await receiveUnplayableTrack())

  expect(await runGigCheck(setlist)).toContainEqual({
    severity: 'problem',
    title: expect.stringContaining(`can't play its backing track "Song"`),
    remedy: REASON,
    destination: 'backing-tracks',
  })
})

test('the gig check passes a track that decodes and is not loaded', async () => {
  await startPractice({ isPro: true })
  await importTracks([SONG_FILE])
  await selectBackingTrack(undefined)
  const setlist = await addSetlistWithTrack(listRecords('backingTrack')[0])

  const [filesFinding] = await runGigCheck(setlist)

  expect(filesFinding).toEqual({ severity: 'ok', title: 'Every file is on this device' })
})
