import { createPreset, DEFAULT_BANK_ID, DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { beforeEach, describe, expect, test } from 'vitest'
import {
  applyEdit,
  applyLiveChange,
  hasUnsavedEdits,
  openPreset,
  redoEdit,
  savePreset,
  savePresetAs,
  undoEdit,
  useEditorStore,
} from '@/stores/editor'
import { findWorkingPreset } from '@/stores/preset-queries'
import { addPreset } from '@/stores/presets'
import { startTestStorage } from '../support/test-storage'

const getEditor = () => useEditorStore.getState()
const setTempo = (tempoBpm) => (preset) => ({ ...preset, tempoBpm })

let otherPreset
beforeEach(async () => {
  await startTestStorage()
  otherPreset = await addPreset(createPreset(), DEFAULT_BANK_ID)
  applyEdit('Tempo', setTempo(90))
})

describe('while a save waits for the database', () => {
  test('an undo stays in force, as an unsaved edit', async () => {
    await runDuringSave(undoEdit)
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 120 }, isDirty: true })
  })

  test('an undo can be redone to the saved version', async () => {
    await runDuringSave(undoEdit)
    redoEdit()
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 90 }, isDirty: false })
  })

  test('a live change to a preset without edits keeps the undo history', async () => {
    await savePreset()
    applyLiveChange(setTempo(91))
    await runDuringSave(() => applyLiveChange(setTempo(92)))
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 92 }, undoStack: [{ label: 'Tempo' }] })
  })

  test.each([
    ['Save', savePreset],
    ['Save as', () => savePresetAs('Copy')],
  ])('a later edit survives a preset change: %s', async (_, save) => {
    await runDuringSave(() => {
      applyEdit('Tempo', setTempo(80))
      openPreset(otherPreset.id)
    }, save)
    expect(findWorkingPreset(DEFAULT_PRESET_ID).tempoBpm).toBe(80)
  })

  test('a preset change leaves no draft of what was saved', async () => {
    await runDuringSave(() => openPreset(otherPreset.id))
    expect(hasUnsavedEdits()).toBe(false)
  })

  test('reopening the preset leaves it without unsaved edits', async () => {
    await runDuringSave(reopenPreset)
    expect(getEditor().isDirty).toBe(false)
  })

  test('an edit after reopening the preset does not count as saved', async () => {
    await runDuringSave(() => {
      reopenPreset()
      applyEdit('Tempo', setTempo(80))
    })
    expect(getEditor().isDirty).toBe(true)
  })
})

async function runDuringSave(action, save = savePreset) {
  const pendingSave = save()
  action()
  await pendingSave
}

function reopenPreset() {
  openPreset(otherPreset.id)
  openPreset(DEFAULT_PRESET_ID)
}
