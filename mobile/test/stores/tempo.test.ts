import { beforeEach, expect, test } from 'vitest'
import { savePreset, undoEdit, useEditorStore } from '@/stores/editor'
import { setTempoBpm } from '@/stores/tempo'
import { startTestStorage } from '../support/test-storage'

beforeEach(async () => {
  await startTestStorage()
})

test('a run of tempo changes is one undo step', async () => {
  for (const bpm of [121, 122, 123]) await setTempoBpm(bpm)
  undoEdit()
  expect(useEditorStore.getState().preset.tempoBpm).toBe(120)
})

test('a tempo change after a save is an unsaved edit', async () => {
  await setTempoBpm(121)
  await savePreset()
  await setTempoBpm(122)
  expect(useEditorStore.getState().isDirty).toBe(true)
})
