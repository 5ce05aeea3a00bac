import { setParameters } from '@tonekiln/rig/edits/block-edits'
import { addBlock } from '@tonekiln/rig/edits/chain-edits'
import { addScene, selectScene } from '@tonekiln/rig/edits/scene-edits'
import {
  createBlock,
  createPreset,
  DEFAULT_BANK_ID,
  DEFAULT_PRESET_ID,
} from '@tonekiln/rig/model/defaults'
import { getBlock } from '@tonekiln/rig/model/preset-queries'
import { beforeEach, describe, expect, test } from 'vitest'
import { runTransaction } from '@/db/client'
import { writeDraft } from '@/db/drafts'
import {
  applyContinuousEdit,
  applyEdit,
  applyLiveChange,
  finishContinuousEdit,
  hasUnsavedEdits,
  openAdjacentPreset,
  openPreset,
  redoEdit,
  revertPreset,
  savePreset,
  savePresetAs,
  undoEdit,
  useEditorStore,
} from '@/stores/editor'
import { listOrderedPresets } from '@/stores/preset-queries'
import { addPreset, deletePreset, renamePreset } from '@/stores/presets'
import { deleteRecord, getRecord, saveRecord } from '@/stores/records'
import { startTestStorage } from '../support/test-storage'

const getEditor = () => useEditorStore.getState()
const getSavedPreset = () => getRecord('preset', DEFAULT_PRESET_ID)
const setTempo = (tempoBpm) => (preset) => ({ ...preset, tempoBpm })
const addNamedPreset = (name) => addPreset(createPreset({ name }), DEFAULT_BANK_ID)

let storage
beforeEach(async () => {
  storage = await startTestStorage()
})

function addVolumeBlock() {
  const block = createBlock('volume')
  const location = { path: 'A', section: 'before', index: 0 }
  applyEdit('Add Volume', (preset) => addBlock(preset, block, location, { isPro: false }))
  return block.id
}

describe('undo', () => {
  test('returns to the prior value, and redo to the new one', () => {
    applyEdit('Tempo', setTempo(90))
    undoEdit()
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 120 }, isDirty: false })
    redoEdit()
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 90 }, isDirty: true })
  })

  test('keeps the last 100 steps with their labels', () => {
    for (let tempo = 130; tempo < 250; tempo++) applyEdit(`Tempo ${tempo}`, setTempo(tempo))
    expect(getEditor().undoStack).toHaveLength(100)
    expect(getEditor().undoStack[0].label).toBe('Tempo 150')
  })

  test('makes one step of each drag', () => {
    for (const tempo of [100, 90, 80]) applyContinuousEdit('Tempo', setTempo(tempo))
    finishContinuousEdit()
    for (const tempo of [70, 60]) applyContinuousEdit('Tempo', setTempo(tempo))
    undoEdit()
    expect(getEditor().preset.tempoBpm).toBe(80)
    expect(getEditor().undoStack).toHaveLength(1)
  })

  test('ignores an edit that changes nothing', () => {
    applyEdit('Tempo', setTempo(120))
    expect(getEditor()).toMatchObject({ undoStack: [], isDirty: false })
  })

  test('does not record scene selection', async () => {
    applyEdit('Add scene', addScene)
    await savePreset()
    applyLiveChange((preset) => selectScene(preset, 1))
    expect(getEditor()).toMatchObject({ undoStack: [{ label: 'Add scene' }], isDirty: false })
  })

  test('leaves a volume pedal closed', () => {
    const blockId = addVolumeBlock()
    applyEdit('Tempo', setTempo(90))
    applyLiveChange((preset) => setParameters(preset, blockId, { position: 0 }))
    undoEdit()
    expect(getBlock(getEditor().preset, blockId).params.position).toBe(0)
  })

  test('keeps a name that was given after the step', async () => {
    applyEdit('Tempo', setTempo(90))
    await renamePreset(DEFAULT_PRESET_ID, 'Lead')
    undoEdit()
    expect(getEditor()).toMatchObject({ preset: { name: 'Lead', tempoBpm: 120 }, isDirty: false })
  })
})

describe('unsaved edits', () => {
  test('survive a restart, in the preset that was open', async () => {
    const { id } = await addNamedPreset('Lead')
    openPreset(id)
    applyEdit('Tempo', setTempo(90))
    await storage.restart()
    expect(getEditor()).toMatchObject({ preset: { id, tempoBpm: 90 }, isDirty: true })
  })

  test('are written during a drag that never ends', async () => {
    applyContinuousEdit('Tempo', setTempo(90))
    const countDrafts = storage.connection.prepare('SELECT count(*) FROM drafts').pluck()
    await expect.poll(() => countDrafts.get(), { timeout: 10_000 }).toBe(1)
  })

  test('survive a preset change', async () => {
    applyEdit('Tempo', setTempo(90))
    openPreset((await addNamedPreset('Lead')).id)
    openPreset(DEFAULT_PRESET_ID)
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 90 }, isDirty: true })
  })

  test('are not saved by a rename', async () => {
    applyEdit('Tempo', setTempo(90))
    await renamePreset(DEFAULT_PRESET_ID, 'Lead')
    expect(getSavedPreset()).toMatchObject({ name: 'Lead', tempoBpm: 120 })
  })

  test('made during a save stay unsaved', async () => {
    applyEdit('Tempo', setTempo(90))
    const save = savePreset()
    applyEdit('Tempo', setTempo(80))
    await save
    expect(getSavedPreset().tempoBpm).toBe(90)
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 80 }, isDirty: true })
  })

  test('come back when a revert is undone', () => {
    applyEdit('Tempo', setTempo(90))
    revertPreset()
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 120 }, isDirty: false })
    undoEdit()
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 90 }, isDirty: true })
  })
})

describe('saving', () => {
  test('stores the preset and drops its draft', async () => {
    applyEdit('Tempo', setTempo(90))
    await savePreset()
    await storage.restart()
    expect(getSavedPreset().tempoBpm).toBe(90)
    expect(hasUnsavedEdits()).toBe(false)
  })

  test('leaves no unsaved edits when the app closes before the draft is deleted', async () => {
    applyEdit('Tempo', setTempo(90))
    await savePreset()
    await runTransaction((database) => writeDraft(database, getEditor().preset))
    await storage.restart()
    expect(hasUnsavedEdits()).toBe(false)
  })

  test('under a new name leaves the original as it was saved', async () => {
    applyEdit('Tempo', setTempo(90))
    await savePresetAs('Slow')
    await storage.restart()
    expect(getEditor().preset).toMatchObject({ name: 'Slow', tempoBpm: 90 })
    expect(getSavedPreset().tempoBpm).toBe(120)
    expect(hasUnsavedEdits()).toBe(false)
  })
})

describe('opening', () => {
  test('maps an unmapped Volume block without making the preset dirty', async () => {
    addVolumeBlock()
    const { id } = await addPreset({ ...getEditor().preset, mappings: [] }, DEFAULT_BANK_ID)
    openPreset(id)
    expect(getEditor()).toMatchObject({ preset: { mappings: [{ cc: 11 }] }, isDirty: false })
  })

  test('the previous preset wraps from the first to the last', async () => {
    await addNamedPreset('Middle')
    await addNamedPreset('Last')
    openAdjacentPreset(-1)
    expect(getEditor().preset.name).toBe('Last')
  })

  test('another preset follows the deletion of the open one', async () => {
    await addNamedPreset('Lead')
    applyEdit('Tempo', setTempo(90))
    await deletePreset(DEFAULT_PRESET_ID)
    expect(getEditor().preset.name).toBe('Lead')
    expect(hasUnsavedEdits()).toBe(false)
  })

  test('does not bring back a deleted default preset', async () => {
    await deletePreset(DEFAULT_PRESET_ID)
    await storage.restart()
    expect(listOrderedPresets()).toEqual([])
  })
})

describe('a change from sync or restore', () => {
  test('replaces a preset without unsaved edits', async () => {
    await saveRecord('preset', { ...getSavedPreset(), tempoBpm: 200 })
    expect(getEditor()).toMatchObject({ preset: { tempoBpm: 200 }, isDirty: false })
  })

  test('leaves unsaved edits, and revert then goes to the new version', async () => {
    applyEdit('Tempo', setTempo(90))
    await saveRecord('preset', { ...getSavedPreset(), tempoBpm: 200 })
    expect(getEditor().preset.tempoBpm).toBe(90)
    revertPreset()
    expect(getEditor().preset.tempoBpm).toBe(200)
  })

  test('that deletes a preset leaves its unsaved edits listed', async () => {
    applyEdit('Tempo', setTempo(90))
    await deleteRecord('preset', DEFAULT_PRESET_ID)
    await storage.restart()
    expect(listOrderedPresets()).toMatchObject([{ id: DEFAULT_PRESET_ID, tempoBpm: 90 }])
  })
})
