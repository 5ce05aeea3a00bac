import { setParameters } from '@tonekiln/rig/edits/block-edits'
import { describe, expect, test } from 'vitest'
import { CONTROL_CHANGE } from '../../../engine/test/support/midi-engine'
import { startTestStage } from '../support/test-stage'
import { getOpenPreset } from '@/stores/chain-actions'
import { applyEdit, revertPreset } from '@/stores/editor'
import { getRecord, saveRecord } from '@/stores/records'

const HEEL_DOWN = [CONTROL_CHANGE, 11, 0]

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

test('a revert reverses a position that was set on screen', async () => {
  const { measureGainDb } = await startTestStage()
  const [{ id }] = getOpenPreset().paths[0].blocks
  applyEdit('Position', (preset) => setParameters(preset, id, { position: 0 }))
  revertPreset()
  expect(await measureGainDb()).toBeCloseTo(0)
})

function editAndRevert() {
  applyEdit('Tempo', setTempo)
  revertPreset()
}

function storeNewerVersion() {
  return saveRecord('preset', setTempo(getRecord('preset', getOpenPreset().id)))
}
