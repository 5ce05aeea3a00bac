import { MAX_SYNC_PAGE_CHANGES } from '@tonekiln/rig/api/sync'
import { createDefaultPreset, createPreset } from '@tonekiln/rig/model/defaults'
import Database from 'better-sqlite3'
import fastCheck from 'fast-check'
import { randomUUID } from 'node:crypto'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { getMediaPath, listMediaHashes, readMedia } from '@/db/media'
import { keepLocalData } from '@/stores/cloud/ownership'
import { restoreBackup } from '@/stores/cloud/restore'
import { applyEdit, savePreset, useEditorStore } from '@/stores/editor'
import { deleteRecord, getRecord, listRecords, saveRecord, updateRecords } from '@/stores/records'
import { startTestServer } from '../../../server/test/support/test-server'
import { createNodeDatabase } from '../support/node-storage-services'
import {
  createBackup,
  EMAIL,
  listNames,
  saveFileNamed,
  savePresetNamed,
  startTestDevice,
  syncNow,
} from '../support/test-device'

/** Returns two signed-in Pro devices. The second is the active one. */
async function startTwoDevices(server, email = EMAIL) {
  await server.signInAsPro(email)
  const first = await startTestDevice(server)
  await first.signIn(email)
  const second = await startTestDevice(server)
  await second.signIn(email)
  return [first, second]
}

async function syncInTurn(...devices) {
  for (const device of devices) {
    await device.restart()
    await syncNow()
  }
}

test('media follows its record', async () => {
  const [first, second] = await startTwoDevices(await startTestServer())
  const { contentHash } = await saveFileNamed('Cabinet')
  await syncInTurn(second, first)
  expect(Buffer.from(await readMedia(contentHash)).toString()).toBe('Cabinet')
})

test('a damaged file does not stop the other media', async () => {
  const [first, second] = await startTwoDevices(await startTestServer())
  const damagedFile = await saveFileNamed('Damaged')
  const intactFile = await saveFileNamed('Intact')
  await second.services.files.write(getMediaPath(damagedFile.contentHash), [Buffer.from('Dam')])
  await syncInTurn(second, first)
  expect(await listMediaHashes()).toEqual([intactFile.contentHash])
})

test('changes that fill several pages all arrive', async () => {
  const [first, second] = await startTwoDevices(await startTestServer())
  const ids = Array.from({ length: 2 * MAX_SYNC_PAGE_CHANGES + 1 }, () => randomUUID())
  await updateRecords((batch) => {
    for (const id of ids) batch.put('setlist', { id, name: 'Gig', items: [], updatedAt: 0 })
  })
  await syncInTurn(second, first)
  expect(listRecords('setlist')).toHaveLength(ids.length)
})

test('an edit made during a push is sent by the next sync', async () => {
  const server = await startTestServer()
  const [first, second] = await startTwoDevices(server)
  const preset = await savePresetNamed('Before')
  server.httpServer.on('request', function editOnce({ method }) {
    if (method !== 'PUT') return
    server.httpServer.off('request', editOnce)
    void saveRecord('preset', { ...preset, name: 'During' })
  })
  await syncInTurn(second, second, first)
  expect(listNames('preset')).toEqual(['Default', 'During'])
})

test('a copy of an install gets the changes that the original synced afterwards', async () => {
  const server = await startTestServer()
  const [, original] = await startTwoDevices(server)
  const copiedConnection = new Database(original.connection.serialize())
  await savePresetNamed('Original')
  await syncNow()
  const copy = await startTestDevice(server, {
    openDatabase: async () => createNodeDatabase(copiedConnection),
  })
  await savePresetNamed('Copy')
  await copy.signIn()
  expect(listNames('preset')).toEqual(['Copy', 'Default', 'Original'])
})

test.each(['{"name":', '5'])('the damaged row %j does not stop the others', async (body) => {
  const [first, second] = await startTwoDevices(await startTestServer())
  const { id } = await savePresetNamed('Damaged')
  await savePresetNamed('Intact')
  second.connection.prepare('UPDATE records SET body = ? WHERE id = ?').run(body, id)
  await syncInTurn(second, first)
  expect(listNames('preset')).toEqual(['Default', 'Intact'])
})

test('a restore reaches the other device instead of being reverted', async () => {
  const [first, second] = await startTwoDevices(await startTestServer())
  const preset = await savePresetNamed('Old')
  const backup = await createBackup()
  await syncInTurn(second, first)
  await saveRecord('preset', { ...preset, name: 'New' })
  await syncNow()
  await second.restart()
  await restoreBackup(backup, ['preset'])
  await syncInTurn(second, first)
  expect(listNames('preset')).toEqual(['Default', 'Old'])
})

describe('two installs that each built a tone in the default preset', () => {
  /** The other install's tone is at 80 BPM, and this one's at 90. */
  async function joinInstalls(editLocally = () => {}) {
    const server = await startTestServer()
    await server.signInAsPro(EMAIL)
    for (const tempoBpm of [80, 90]) {
      const device = await startTestDevice(server)
      await saveRecord('preset', { ...createDefaultPreset(), tempoBpm })
      await device.signIn()
    }
    await editLocally()
    await keepLocalData()
    await syncNow()
  }

  const listTempos = () => new Set(listRecords('preset').map(({ tempoBpm }) => tempoBpm))

  test('keep both', async () => {
    await joinInstalls()
    expect(listTempos()).toEqual(new Set([80, 90]))
  })

  test('go on playing their own', async () => {
    await joinInstalls()
    expect(useEditorStore.getState().preset.tempoBpm).toBe(90)
  })

  test("do not save their unsaved edits over the other's", async () => {
    await joinInstalls(() => applyEdit('Tempo', (preset) => ({ ...preset, tempoBpm: 95 })))
    await savePreset()
    expect(listTempos()).toEqual(new Set([80, 95]))
  })

  test('keep their own in their setlists', async () => {
    const items = [{ id: randomUUID(), presetId: createDefaultPreset().id }]
    await joinInstalls(() =>
      saveRecord('setlist', { id: randomUUID(), name: 'Gig', items, updatedAt: 0 })
    )
    const [{ presetId }] = listRecords('setlist')[0].items
    expect(getRecord('preset', presetId).tempoBpm).toBe(90)
  })
})

test('a device whose media exceeds the quota still receives changes', async () => {
  const [first, second] = await startTwoDevices(await startTestServer({ syncQuotaBytes: 100_000 }))
  await savePresetNamed('Lead')
  await syncInTurn(second)
  await first.restart()
  await saveFileNamed('Large', Buffer.alloc(100_001))
  await expect(syncNow()).rejects.toThrow('sync storage is full')
  expect(listNames('preset')).toEqual(['Default', 'Lead'])
})

test('two devices converge on the last write of each record', async () => {
  const server = await startTestServer()
  onTestFinished(() => void vi.useRealTimers())
  const presets = [createPreset(), createPreset(), createPreset()]
  const readPresets = () => presets.map(({ id }) => getRecord('preset', id))
  const step = fastCheck.record({
    deviceIndex: fastCheck.nat(1),
    action: fastCheck.constantFrom('edit', 'edit', 'delete', 'sync'),
    preset: fastCheck.constantFrom(...presets),
  })

  const property = fastCheck.asyncProperty(
    fastCheck.array(step, { minLength: 4, maxLength: 16 }),
    async (steps) => {
      const devices = await startTwoDevices(server, `${randomUUID()}@example.com`)
      const expectedNames = new Map()
      for (const [stepIndex, { deviceIndex, action, preset }] of steps.entries()) {
        vi.setSystemTime(Date.now() + 1000)
        await devices[deviceIndex].restart()
        const name = action === 'edit' ? `Edit ${stepIndex}` : undefined
        if (action === 'edit') await saveRecord('preset', { ...preset, name })
        if (action === 'delete') await deleteRecord('preset', preset.id)
        if (action === 'sync') await syncNow()
        else expectedNames.set(preset.id, name)
      }

      await syncInTurn(devices[0], devices[1])
      const secondDeviceRecords = readPresets()
      await syncInTurn(devices[0])
      expect(readPresets()).toEqual(secondDeviceRecords)
      for (const [id, name] of expectedNames) expect(getRecord('preset', id)?.name).toBe(name)
    }
  )
  await fastCheck.assert(property, { numRuns: 15 })
})
