import { createId } from '@tonekiln/rig/model/fields'
import { ProRequiredError } from '@tonekiln/rig/pro'
import { describe, expect, onTestFinished, test } from 'vitest'
import { CONTROL_CHANGE } from '../../../engine/test/support/midi-engine'
import { createChainPreset, createFileBlock } from '../../../engine/test/support/presets'
import { MICROPHONE } from '../support/fake-hardware'
import { startTestStage, waitUntilPreloaded } from '../support/test-stage'
import { getOpenPreset } from '@/stores/chain-actions'
import { useTrackSelection } from '@/stores/practice/backing-tracks'
import { deletePreset } from '@/stores/presets'
import { setAccountUnlock } from '@/stores/pro'
import { getRecord, saveRecord } from '@/stores/records'
import { runGigCheck } from '@/stores/setlists/gig-check'
import {
  followSongTracks,
  getPlayingSetlist,
  startSetlist,
  stepSong,
} from '@/stores/setlists/playback'
import {
  addSetlist,
  addSong,
  insertSong,
  moveSong,
  removeSong,
  updateSong,
} from '@/stores/setlists/setlists'

const NEXT_SONG = [CONTROL_CHANGE, 111, 127]

/** Its songs are the presets 0, 12 and 5. */
async function startGig() {
  const stage = await startTestStage({ presetCount: 14, actions: { 'next-song': 111 } })
  await setAccountUnlock(true)
  const { id } = await addSetlist('Friday')
  for (const index of [0, 12, 5]) await addSong(id, stage.presets[index].id)
  const setlist = getRecord('setlist', id)
  await startSetlist(setlist)
  return { ...stage, setlist }
}

describe('a setlist', () => {
  test('preloads its next song, and steps to it by foot', async () => {
    const { pedal, presets, measureGainDb } = await startGig()
    await waitUntilPreloaded(presets[12])
    pedal.sendBytes(NEXT_SONG)
    expect([await measureGainDb(), getPlayingSetlist().index]).toEqual([-12, 1])
  })

  test('stays on its last song', async () => {
    const { pedal, measureGainDb } = await startGig()
    for (let press = 0; press < 4; press++) pedal.sendBytes(NEXT_SONG)
    expect([await measureGainDb(), getPlayingSetlist().index]).toEqual([-5, 2])
  })

  test('skips a song whose preset was deleted', async () => {
    const { presets } = await startGig()
    await deletePreset(presets[12].id)
    await stepSong(1)
    expect(getOpenPreset().name).toBe('Preset 5')
  })

  test('keeps its song when the order changes', async () => {
    const { setlist } = await startGig()
    await moveSong(setlist.id, 0, 2)
    expect(getPlayingSetlist().index).toBe(2)
  })

  test("selects each song's backing track, and none for a song without one", async () => {
    const { setlist } = await startGig()
    const backingTrackId = createId()
    onTestFinished(followSongTracks())
    await updateSong(setlist.id, setlist.items[1].id, { backingTrackId })
    await stepSong(1)
    expect(useTrackSelection.getState().selectedId).toBe(backingTrackId)
    await stepSong(1)
    expect(useTrackSelection.getState().selectedId).toBeUndefined()
  })

  test('gets a removed song back at its index', async () => {
    const { setlist } = await startGig()
    await removeSong(setlist.id, setlist.items[1].id)
    await insertSong(setlist.id, setlist.items[1], 1)
    expect(getRecord('setlist', setlist.id).items).toEqual(setlist.items)
  })

  test('goes on after a restart', async () => {
    const { restart } = await startGig()
    await stepSong(1)
    await restart()
    await stepSong(1)
    expect(getOpenPreset().name).toBe('Preset 5')
  })
})

describe('without Pro', () => {
  test.each([
    ['created', () => addSetlist('Saturday')],
    ['edited', ({ id }) => moveSong(id, 0, 1)],
    ['started', async (setlist) => startSetlist(setlist)],
    ['checked', runGigCheck],
  ])('no setlist can be %s', async (_, action) => {
    const { setlist } = await startGig()
    await setAccountUnlock(false)
    await expect(action(setlist)).rejects.toThrow(ProRequiredError)
  })

  test('a stored setlist does not steer the footswitch', async () => {
    const { pedal, measureGainDb } = await startGig()
    await setAccountUnlock(false)
    await measureGainDb()
    pedal.sendBytes(NEXT_SONG)
    expect(await measureGainDb()).toBe(-1)
  })
})

describe('the gig check', () => {
  test('passes a rig that is ready, with a measured load', async () => {
    const findings = await runGigCheck((await startGig()).setlist)
    expect(findings.map(({ severity }) => severity)).toEqual(['ok', 'ok', 'ok', 'ok'])
    expect(findings[1].title).toMatch(/at [1-9]\d*% load/)
  })

  test.each([
    [
      '"Preset 5" needs "File 0"',
      ({ presets }) =>
        saveRecord('preset', {
          ...presets[5],
          mappings: [],
          paths: createChainPreset([createFileBlock('amp')]).paths,
        }),
    ],
    ['Song 3 has lost its preset', ({ presets }) => deletePreset(presets[5].id)],
    [
      'USB Interface is not connected',
      ({ hardware }) => hardware.applyChange({ inputs: [MICROPHONE] }),
    ],
    ['No foot controller is connected', ({ pedal }) => pedal.setConnected(false)],
  ])('reports with a remedy that %s', async (title, breakRig) => {
    const gig = await startGig()
    await breakRig(gig)
    const issues = (await runGigCheck(gig.setlist)).filter(({ severity }) => severity !== 'ok')
    expect(issues).toMatchObject([{ title, remedy: expect.any(String) }])
  })
})
