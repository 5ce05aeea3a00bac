import { decodeWav } from '@tonekiln/engine/audio-file/decode-wav'
import { LoopState, PracticeAction } from '@tonekiln/engine/protocol/practice'
import { createFrameSource } from '@tonekiln/engine/streaming/paged-audio'
import { getLoopId } from '@tonekiln/rig/model/practice'
import { ProRequiredError } from '@tonekiln/rig/pro'
import { expect, onTestFinished, test, vi } from 'vitest'
import { getMediaPath, listMediaHashes, readMedia, storeMedia } from '@/db/media'
import { useAudioStore } from '@/stores/audio'
import { SAMPLE_RATE } from '@/stores/audio-settings'
import { useEditorStore } from '@/stores/editor'
import { useBackingAudio } from '@/stores/practice/backing-audio'
import { importTracks, useTrackImport } from '@/stores/practice/backing-import'
import {
  deleteBackingTrack,
  getPlayableTrack,
  selectBackingTrack,
} from '@/stores/practice/backing-tracks'
import { performAction, tapTempo, usePracticeStatus } from '@/stores/practice/engine-status'
import { exportStems, getLoopSummary, setLoopMix, storedLoops } from '@/stores/practice/loops'
import { setAccountUnlock } from '@/stores/pro'
import { deleteRecord, getRecord, listRecords, saveRecord } from '@/stores/records'
import { followSongTracks, startSetlist, stepSong } from '@/stores/setlists/playback'
import { addSetlist, addSong, updateSong } from '@/stores/setlists/setlists'
import { saveSetting } from '@/stores/settings'
import { measurePeak } from '../../../engine/test/support/measurements'
import { createSine } from '../../../engine/test/support/signals'
import { SONG_FILE, startPractice, TONE, WAIT_OPTIONS } from '../support/test-practice'
import { createPickedFile } from '../support/test-storage'

test('a loop whose record arrives from sync or a restore plays from its media', async () => {
  const app = await startPractice()
  await app.record(0)
  const record = getRecord('loop', getLoopId(1))
  await deleteRecord('loop', record.id)
  await app.waitForState(0, LoopState.Empty)

  await saveRecord('loop', record)
  await app.waitForState(0, LoopState.Stopped)
  performAction(PracticeAction.PlayLoop)
  expect(await app.waitUntil((peak) => peak > 0.19 && peak)).toBeCloseTo(0.2)
})

test('a recording in progress survives a change that sync makes to its track', async () => {
  const app = await startPractice()
  await app.record(0)
  performAction(PracticeAction.RecordLoop, 0)
  await app.hardware.render(TONE)
  await deleteRecord('loop', getLoopId(1))
  await storedLoops[0].load(48_000)

  performAction(PracticeAction.RecordLoop, 0)
  await app.hardware.render(new Float32Array(TONE.length))
  await storedLoops[0].save()
  expect(listRecords('loop')).toMatchObject([{ frameCount: TONE.length }])
})

test('an overdub replaces the saved file, and undo saves the earlier one again', async () => {
  const app = await startPractice()
  await app.record(0, createSine(123, { amplitude: 0.2 }))
  const [firstHash] = await listMediaHashes()
  await app.record(0)
  expect(await listMediaHashes()).toEqual([expect.not.stringMatching(firstHash)])

  performAction(PracticeAction.UndoLoop)
  await app.waitUntil(() => listRecords('loop')[0].contentHash === firstHash)
  await storedLoops[0].save()
})

test('a loop that cannot be saved plays on, says so, and is saved on a retry', async () => {
  const app = await startPractice()
  vi.spyOn(console, 'warn').mockImplementation(() => {})
  const write = vi.spyOn(app.services.files, 'write').mockRejectedValue(new Error('disk full'))
  await app.record(0)
  expect(getLoopSummary(0).saveError).toContain('disk full')
  await app.waitUntil((peak) => peak > 0.19)

  write.mockRestore()
  await storedLoops[0].save()
  expect(listRecords('loop')).toMatchObject([{ frameCount: TONE.length }])
})

test('a loop keeps its duration at another sample rate, and its file stays as recorded', async () => {
  async function decodeAudio(file) {
    const bytes = await file.read(0, file.size)
    const repeatFrames = (samples) =>
      Float32Array.from({ length: samples.length * 2 }, (_, frame) => samples[frame >> 1])
    return { ...createFrameSource(decodeWav(bytes).channels.map(repeatFrames)), dispose() {} }
  }
  const app = await startPractice({ audioDecoder: { decodeAudio } })
  await app.record(0)
  await saveSetting(SAMPLE_RATE, 96_000)
  await vi.waitUntil(() => useAudioStore.getState().format?.sampleRate === 96_000, WAIT_OPTIONS)
  await app.waitForState(0, LoopState.Playing)
  expect(usePracticeStatus.getState().loops[0].lengthSeconds).toBe(1)
  expect(listRecords('loop')).toMatchObject([{ sampleRate: 48_000 }])
})

test('without Pro, a stored second track is silent and stays stored', async () => {
  const app = await startPractice({ isPro: true })
  await app.record(1)
  await setAccountUnlock(false)
  performAction(PracticeAction.ToggleAllLoops)
  await app.waitUntil((peak) => peak === 0)
  expect(listRecords('loop')).toMatchObject([{ trackIndex: 2 }])
})

test('losing Pro stops a backing track, which stays stored', async () => {
  const app = await startPractice({ isPro: true })
  await app.playSong()
  await setAccountUnlock(false)
  const [output] = await app.hardware.render(new Float32Array(4800))
  expect(measurePeak(output.subarray(600))).toBe(0)
  expect(listRecords('backingTrack')).toMatchObject([{ name: 'Song' }])
})

test('a track that is started while it still loads plays once it has', async () => {
  const app = await startPractice({ isPro: true })
  await importTracks([SONG_FILE])
  await selectBackingTrack(undefined)
  void selectBackingTrack(listRecords('backingTrack')[0].id)
  performAction(PracticeAction.ToggleBackingTrack)
  expect(await app.waitUntil((peak) => peak > 0.09 && peak)).toBeCloseTo(0.1)
})

test('a selected track whose media arrives later can play', async () => {
  const app = await startPractice({ isPro: true })
  await importTracks([SONG_FILE])
  const [{ id, contentHash }] = listRecords('backingTrack')
  const bytes = await readMedia(contentHash)
  await selectBackingTrack(undefined)
  await app.services.files.remove(getMediaPath(contentHash))
  await selectBackingTrack(id)
  await app.waitUntil(() => useBackingAudio.getState().errorMessage)

  await storeMedia([bytes])
  performAction(PracticeAction.ToggleBackingTrack)
  expect(await app.waitUntil((peak) => peak > 0.09 && peak)).toBeCloseTo(0.1)
})

test('the next song rewinds a track that it shares with this one', async () => {
  const app = await startPractice({ isPro: true })
  await importTracks([SONG_FILE])
  const { id } = await addSetlist('Friday')
  for (const index of [0, 1]) {
    await addSong(id, useEditorStore.getState().preset.id)
    const song = getRecord('setlist', id).items[index]
    await updateSong(id, song.id, { backingTrackId: getPlayableTrack().id })
  }
  onTestFinished(followSongTracks())
  await startSetlist(getRecord('setlist', id))
  performAction(PracticeAction.ToggleBackingTrack)
  await app.waitUntil(() => usePracticeStatus.getState().backingFrame > 0)

  await stepSong(1)
  await app.hardware.render(new Float32Array(2400))
  expect(usePracticeStatus.getState()).toMatchObject({ isBackingPlaying: false, backingFrame: 0 })
})

test.each([
  ['recording a second track', async () => performAction(PracticeAction.RecordLoop, 1)],
  ['mixing a second track', () => setLoopMix(1, { pan: 50 })],
  ['exporting stems', exportStems],
  ['importing a backing track', () => importTracks([SONG_FILE])],
  ['selecting a backing track', () => selectBackingTrack(getLoopId(1))],
  ['playing a backing track', async () => performAction(PracticeAction.ToggleBackingTrack)],
])('%s needs Pro', async (_, action) => {
  await startPractice()
  await expect(action()).rejects.toThrow(ProRequiredError)
})

test('a refused file leaves nothing behind, and the next one is still imported', async () => {
  await startPractice({ isPro: true })
  await importTracks([createPickedFile('Lyrics.wav', Uint8Array.of(1, 2, 3)), SONG_FILE])
  expect(useTrackImport.getState().refusals).toMatchObject([{ fileName: 'Lyrics.wav' }])
  expect(await listMediaHashes()).toEqual(
    listRecords('backingTrack').map(({ contentHash }) => contentHash)
  )
})

test('importing several tracks selects the first and stays on it', async () => {
  await startPractice({ isPro: true })
  await importTracks([SONG_FILE, { ...SONG_FILE, name: 'Encore.wav' }])
  expect(getPlayableTrack().name).toBe('Song')
})

test('tracks from files of one name get different names', async () => {
  await startPractice({ isPro: true })
  await importTracks([SONG_FILE, SONG_FILE])
  expect(listRecords('backingTrack')).toMatchObject([{ name: 'Song' }, { name: 'Song 2' }])
})

test('deleting a track frees its file and its decoded audio', async () => {
  const app = await startPractice({ isPro: true })
  await importTracks([SONG_FILE])
  const audio = await app.waitUntil(() => useBackingAudio.getState().audio)
  await deleteBackingTrack(listRecords('backingTrack')[0])
  expect(await listMediaHashes()).toEqual([])
  expect(audio.dispose).toHaveBeenCalledOnce()
})

test("a tapped tempo becomes the preset's tempo", async () => {
  const app = await startPractice()
  tapTempo()
  await app.hardware.render(new Float32Array(32_000))
  tapTempo()
  expect(useEditorStore.getState().preset.tempoBpm).toBe(90)
})
