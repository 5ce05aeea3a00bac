import { setParameters } from '@tonekiln/rig/edits/block-edits'
import { describe, expect, test } from 'vitest'
import { CONTROL_CHANGE } from '../../../engine/test/support/midi-engine'
import { startTestStage } from '../support/test-stage'
import { getOpenPreset } from '@/stores/chain-actions'
import { applyEdit, openPreset, revertPreset, savePreset } from '@/stores/editor'
import { getRecord, saveRecord } from '@/stores/records'

const HEEL_DOWN = [CONTROL_CHANGE, 11, 0]
const TOE_DOWN = [CONTROL_CHANGE, 11, 127]

const setTempo = (preset) => ({ ...preset, tempoBpm: 90 })

describe('a volume pedal at the heel', () => {
  test.each([
    ['a revert', editAndRevert],
    ['a newer version of the open preset', storeNewerVersion],
  ])('keeps the output silent through %s', async (_, replacePreset) => {
    const { pedal, measureGainDb } = await startTestStage()
    pedal.sendBytes(HEEL_DOWN)
    await measureGainDb()
    await replacePreset()
    expect(await measureGainDb()).toBeLessThan(-60)
  })
})

describe.each([
  ['a preset change', leaveAndReturn],
  ['a restart', ({ restart }) => restart()],
])('a revert of a draft that was reopened after %s', (_, reopenDraft) => {
  test('keeps the output silent for a pedal at the heel', async () => {
    const stage = await startTestStage()
    stage.pedal.sendBytes(HEEL_DOWN)
    await stage.measureGainDb()
    applyEdit('Tempo', setTempo)
    await reopenDraft(stage)
    await stage.measureGainDb()
    revertPreset()
    expect(await stage.measureGainDb()).toBeLessThan(-60)
  })

  test('reverses a position that was set on screen', async () => {
    const stage = await startTestStage()
    setPositionOnScreen(0)
    await reopenDraft(stage)
    revertPreset()
    expect(await stage.measureGainDb()).toBeCloseTo(0)
  })
})

test('a revert reverses a position that was set on screen', async () => {
  const { measureGainDb } = await startTestStage()
  setPositionOnScreen(0)
  revertPreset()
  expect(await measureGainDb()).toBeCloseTo(0)
})

test('a revert follows a pedal that has returned to the toe since a save at the heel', async () => {
  const { pedal, measureGainDb } = await startTestStage()
  pedal.sendBytes(HEEL_DOWN)
  await measureGainDb()
  await savePreset()
  pedal.sendBytes(TOE_DOWN)
  for (let pass = 0; pass < 3; pass++) await measureGainDb()
  editAndRevert()
  expect(await measureGainDb()).toBeCloseTo(0)
})

test('a revert keeps a position that was set on screen and saved after the pedal moved', async () => {
  const { pedal, measureGainDb } = await startTestStage()
  pedal.sendBytes(HEEL_DOWN)
  await measureGainDb()
  setPositionOnScreen(100)
  await savePreset()
  editAndRevert()
  expect(await measureGainDb()).toBeCloseTo(0)
})

function setPositionOnScreen(position) {
  const [{ id }] = getOpenPreset().paths[0].blocks
  applyEdit('Position', (preset) => setParameters(preset, id, { position }))
}

async function leaveAndReturn({ presets, measureGainDb }) {
  openPreset(presets[1].id)
  await measureGainDb()
  openPreset(presets[0].id)
}

function editAndRevert() {
  applyEdit('Tempo', setTempo)
  revertPreset()
}

function storeNewerVersion() {
  return saveRecord('preset', setTempo(getRecord('preset', getOpenPreset().id)))
}
