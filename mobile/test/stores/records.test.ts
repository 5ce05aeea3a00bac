import { createPreset, DEFAULT_BANK_ID, DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest'
import { applyEdit, savePreset, useEditorStore } from '@/stores/editor'
import { renamePreset, setPresetFavorite } from '@/stores/presets'
import {
  deleteRecord,
  getRecord,
  getRecords,
  listRecords,
  reloadRecords,
  saveRecord,
  subscribeToRecords,
  updateRecords,
} from '@/stores/records'
import { startTestStorage } from '../support/test-storage'

let storage
beforeEach(async () => {
  storage = await startTestStorage()
})

const getDefaultPreset = () => getRecord('preset', DEFAULT_PRESET_ID)
const readRow = (id) =>
  storage.connection
    .prepare('SELECT * FROM records LEFT JOIN outbox USING (kind, id) WHERE id = ?')
    .get(id)

test('a fresh install has one bank and one preset, stamped zero and not pending', () => {
  expect(listRecords('bank')).toMatchObject([{ id: DEFAULT_BANK_ID, updatedAt: 0 }])
  expect(listRecords('preset')).toMatchObject([{ id: DEFAULT_PRESET_ID, updatedAt: 0 }])
  expect(readRow(DEFAULT_PRESET_ID).pending_version).toBeNull()
})

test('a stamp exceeds the previous one after the clock is set back', async () => {
  await renamePreset(DEFAULT_PRESET_ID, 'First')
  const firstStamp = getDefaultPreset().updatedAt
  const clock = vi.spyOn(Date, 'now').mockReturnValue(1000)
  onTestFinished(() => clock.mockRestore())
  await renamePreset(DEFAULT_PRESET_ID, 'Second')
  expect(getDefaultPreset().updatedAt).toBe(firstStamp + 1)
})

test('a deletion leaves a pending tombstone', async () => {
  await deleteRecord('preset', DEFAULT_PRESET_ID)
  expect(readRow(DEFAULT_PRESET_ID)).toMatchObject({ body: null, pending_version: 1 })
})

test('overlapping changes to one record both take effect', async () => {
  await Promise.all([
    renamePreset(DEFAULT_PRESET_ID, 'Lead'),
    setPresetFavorite(DEFAULT_PRESET_ID, true),
  ])
  expect(getDefaultPreset()).toMatchObject({ name: 'Lead', favorite: true })
})

test('the last write of a record in a batch wins', async () => {
  const preset = { ...getDefaultPreset(), name: 'Restored' }
  await updateRecords((batch) => {
    batch.remove('preset', preset.id)
    batch.put('preset', preset)
  })
  expect(getDefaultPreset().name).toBe('Restored')
})

test('a batch with an invalid record stores none of its records', async () => {
  const update = updateRecords((batch) => {
    batch.put('preset', createPreset())
    batch.put('preset', createPreset({ tempoBpm: 5 }))
  })
  await expect(update).rejects.toThrow('tempoBpm')
  await storage.restart()
  expect(listRecords('preset')).toHaveLength(1)
})

test('a name with SQL and non-ASCII characters is stored as text', async () => {
  const name = `Größe'); DROP TABLE records; -- 🎸`
  await renamePreset(DEFAULT_PRESET_ID, name)
  await storage.restart()
  expect(getDefaultPreset().name).toBe(name)
})

test('a reload notifies nobody about unchanged records', async () => {
  const listener = vi.fn()
  onTestFinished(subscribeToRecords('preset', listener))
  await reloadRecords()
  expect(listener).not.toHaveBeenCalled()
})

test('a database from a newer version is refused', async () => {
  storage.connection.pragma('user_version = 99')
  await expect(storage.restart()).rejects.toThrow('newer Tonekiln')
})

test.each([
  ['truncated JSON', '{"id":'],
  ['an invalid record', '{"name":7}'],
])('a row with %s is kept, and the app starts without it', async (_, body) => {
  await saveRecord('preset', createPreset({ name: 'Intact' }))
  storage.connection
    .prepare('UPDATE records SET body = ? WHERE id = ?')
    .run(body, DEFAULT_PRESET_ID)
  await storage.restart()
  expect(useEditorStore.getState().preset.name).toBe('Intact')
  expect(getRecords('preset').unreadableCount).toBe(1)
  expect(readRow(DEFAULT_PRESET_ID).body).toBe(body)
})

test('a full disk gives a clear error and leaves the old records whole', async () => {
  const pageCount = storage.connection.pragma('page_count', { simple: true })
  // Room for the batch's first statement, so that the failure comes part-way.
  storage.connection.pragma(`max_page_count = ${pageCount + 50}`)
  const update = updateRecords((batch) => {
    batch.remove('preset', DEFAULT_PRESET_ID)
    for (let index = 0; index < 2000; index++) batch.put('preset', createPreset())
  })
  await expect(update).rejects.toThrow("this device's storage is full")
  await storage.restart()
  expect(listRecords('preset')).toMatchObject([{ id: DEFAULT_PRESET_ID }])
})

describe('while writes fail', () => {
  beforeEach(() => {
    storage.connection.pragma('query_only = ON')
    applyEdit('Tempo', (preset) => ({ ...preset, tempoBpm: 90 }))
  })

  test('a save is refused and the edits stay', async () => {
    await expect(savePreset()).rejects.toThrow("Couldn't save")
    expect(useEditorStore.getState()).toMatchObject({ preset: { tempoBpm: 90 }, isDirty: true })
    expect(getDefaultPreset().tempoBpm).toBe(120)
  })

  test('the editor reports its unprotected draft until a write succeeds', async () => {
    await expect.poll(() => useEditorStore.getState().draftError).toContain("Couldn't save")
    storage.connection.pragma('query_only = OFF')
    await savePreset()
    expect(useEditorStore.getState().draftError).toBeUndefined()
  })
})
