import { createMapping } from '@tonekiln/rig/midi/mapping-edits'
import { beforeEach, describe, expect, test } from 'vitest'
import { getOpenPreset } from '@/stores/chain-actions'
import { undoEdit } from '@/stores/editor'
import { saveMapping } from '@/stores/midi/mappings'
import { listRecords } from '@/stores/records'
import { startTestStorage } from '../support/test-storage'

describe("a preset's mapping that is made global", () => {
  beforeEach(async () => {
    await startTestStorage()
    const mapping = createMapping({ target: 'tuner', cc: 20 })
    await saveMapping(mapping, 'preset')
    await saveMapping(mapping, 'global')
  })

  test('leaves the preset', () => {
    expect([getOpenPreset().mappings, listRecords('midiMapping')]).toMatchObject([[], [{ cc: 20 }]])
  })

  test('is edited apart from a copy that a preset still holds', async () => {
    undoEdit()
    await saveMapping({ ...listRecords('midiMapping')[0], cc: 21 }, 'global')
    expect(getOpenPreset().mappings).toMatchObject([{ cc: 20 }])
  })
})
