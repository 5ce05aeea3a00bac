import { setImmediate } from 'node:timers/promises'
import { createPreset } from '@tonekiln/rig/model/defaults'
import { describe, expect, onTestFinished, test } from 'vitest'
import { writeRecords } from '@/db/records'
import { applyEdit, openWorkingCopy, useEditorStore } from '@/stores/editor'
import { followOtherWriters } from '@/stores/other-writers'
import { getRecord, saveRecord } from '@/stores/records'
import { createNodeDatabase } from '../support/node-storage-services'
import { startTestStorage } from '../support/test-storage'

test('a start leaves the file that another process is writing', async () => {
  const { services, restart } = await startTestStorage({ hasOtherWriters: async () => true })
  await services.files.write('temporary/import', [new Uint8Array(1)])
  await restart()
  expect(await services.files.list('temporary')).toEqual(['import'])
})

test('the stores take up a record that they did not write', async () => {
  const { connection } = await startTestStorage()
  const preset = createPreset({ name: 'From the DAW' })
  await writeRecords(createNodeDatabase(connection), [
    { kind: 'preset', id: preset.id, record: preset },
  ])
  onTestFinished(followOtherWriters())
  await expect
    .poll(() => getRecord('preset', preset.id)?.name, { timeout: 30_000 })
    .toBe('From the DAW')
})

describe("the plug-in's editor", () => {
  const startEditor = () => startTestStorage({ callPluginInstance: async () => ({}) })

  test("shows a project's copy as unsaved where it differs from the library", async () => {
    await startEditor()
    openWorkingCopy({ ...useEditorStore.getState().preset, trimDb: -6 })
    expect(useEditorStore.getState()).toMatchObject({ isDirty: true, preset: { trimDb: -6 } })
  })

  test("keeps its edits out of the app's drafts", async () => {
    const { connection } = await startEditor()
    applyEdit('Trim', (preset) => ({ ...preset, trimDb: -6 }))
    await setImmediate()
    expect(connection.prepare('SELECT * FROM drafts').all()).toEqual([])
  })

  test("keeps the project's sound when the app saves another version of the preset", async () => {
    await startEditor()
    await saveRecord('preset', { ...useEditorStore.getState().preset, trimDb: -6 })
    expect(useEditorStore.getState()).toMatchObject({ isDirty: true, preset: { trimDb: 0 } })
  })
})
