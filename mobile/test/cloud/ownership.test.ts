import { MEGABYTE } from '@tonekiln/rig/limits'
import { createDefaultPreset } from '@tonekiln/rig/model/defaults'
import { randomBytes } from 'node:crypto'
import { describe, expect, onTestFinished, test, vi } from 'vitest'
import { readMedia } from '@/db/media'
import { signOut } from '@/stores/cloud/account'
import { keepLocalData, replaceLocalData, useOwnershipStore } from '@/stores/cloud/ownership'
import { undoRestore } from '@/stores/cloud/restore'
import { checkDailyBackup, startCloudScheduler } from '@/stores/cloud/scheduler'
import { enqueueCloudTask } from '@/stores/cloud/session'
import { applyEdit, openPreset, useEditorStore } from '@/stores/editor'
import { findWorkingPreset, listOrderedPresets } from '@/stores/preset-queries'
import { deleteRecord, saveRecord } from '@/stores/records'
import { startTestServer } from '../../../server/test/support/test-server'
import {
  createBackup,
  EMAIL,
  listNames,
  readAllRecords,
  saveFileNamed,
  savePresetNamed,
  startTestDevice,
  syncNow,
} from '../support/test-device'

const OTHER_EMAIL = 'bob@example.com'

const isAsking = () => useOwnershipStore.getState().undecidedAccountId !== undefined

async function startWithBackup({ isPro = false } = {}) {
  const server = await startTestServer()
  if (isPro) await server.signInAsPro(EMAIL)
  const device = await startTestDevice(server)
  await device.signIn()
  const preset = await savePresetNamed('Cloud')
  await createBackup()
  return { server, device, preset }
}

describe('sign-in on an untouched install', () => {
  test('restores the newest backup with its media', async () => {
    const { server } = await startWithBackup()
    const bytes = randomBytes(5 * MEGABYTE)
    const { contentHash } = await saveFileNamed('Long', bytes)
    await createBackup()
    const expected = readAllRecords()
    await (await startTestDevice(server)).signIn()
    expect(readAllRecords()).toEqual(expected)
    expect(bytes.equals(await readMedia(contentHash))).toBe(true)
  })

  test('does not download a backup again at each poll after it was refused', async () => {
    const { server } = await startWithBackup()
    const device = await startTestDevice(server)
    const write = vi.spyOn(device.services.files, 'write').mockRejectedValue(new Error('Disk full'))
    await expect(device.signIn()).rejects.toThrow('Disk full')
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    onTestFinished(() => void vi.useRealTimers())
    onTestFinished(startCloudScheduler())
    await enqueueCloudTask(async () => write.mockClear())
    vi.advanceTimersByTime(5 * 60_000)
    await enqueueCloudTask(async () => expect(write).not.toHaveBeenCalled())
  })

  test('does not revert edits and deletes synced after the backup', async () => {
    const { server, preset } = await startWithBackup({ isPro: true })
    const deleted = await savePresetNamed('Deleted')
    await createBackup()
    await saveRecord('preset', { ...preset, name: 'Renamed' })
    await deleteRecord('preset', deleted.id)
    await syncNow()
    await (await startTestDevice(server)).signIn()
    expect(listNames('preset')).toEqual(['Default', 'Renamed'])
  })
})

describe('sign-in with local work', () => {
  test.each([
    ['a saved preset', () => savePresetNamed('Local')],
    ['an unsaved edit', () => applyEdit('Tempo', (preset) => ({ ...preset, tempoBpm: 90 }))],
  ])('asks before restoring over %s', async (_, makeLocalWork) => {
    const device = await startTestDevice((await startWithBackup()).server)
    await makeLocalWork()
    await device.signIn()
    expect([isAsking(), listNames('preset').includes('Cloud')]).toEqual([true, false])
  })

  test('does not ask when the account is empty', async () => {
    const device = await startTestDevice(await startTestServer())
    await savePresetNamed('Local')
    await device.signIn()
    expect(isAsking()).toBe(false)
  })

  test('does not ask when the same account returns', async () => {
    const { device } = await startWithBackup()
    await signOut()
    await device.signIn()
    expect(isAsking()).toBe(false)
  })
})

describe('sign-in to another account', () => {
  async function switchAccount() {
    const { server, device, preset } = await startWithBackup({ isPro: true })
    openPreset(preset.id)
    applyEdit('Tempo', (openedPreset) => ({ ...openedPreset, tempoBpm: 90 }))
    await syncNow()
    const otherUser = await server.signInAsPro(OTHER_EMAIL)
    await signOut()
    await device.signIn(OTHER_EMAIL)
    const listSyncedNames = async () =>
      (await otherUser.get('/sync')).data.changes.map(({ data }) => data?.name)
    return { otherUser, listSyncedNames, preset }
  }

  test('neither syncs nor backs up until the player has chosen', async () => {
    const { otherUser, listSyncedNames } = await switchAccount()
    await savePresetNamed('Edit')
    await checkDailyBackup()
    expect([isAsking(), await listSyncedNames(), (await otherUser.get('/backups')).data]).toEqual([
      true,
      [],
      [],
    ])
  })

  test('adds the local data to it when the player keeps it', async () => {
    const { listSyncedNames } = await switchAccount()
    await keepLocalData()
    await syncNow()
    expect(await listSyncedNames()).toEqual(['Cloud'])
  })

  test("carries nothing over when the player takes the account's data", async () => {
    const { listSyncedNames } = await switchAccount()
    await replaceLocalData()
    await syncNow()
    expect([listNames('preset'), await listSyncedNames()]).toEqual([['Default'], []])
  })

  test("leaves no unsaved edits behind when the player takes the account's data", async () => {
    await switchAccount()
    await replaceLocalData()
    expect(listOrderedPresets()).toMatchObject([{ name: 'Default' }])
    expect(useEditorStore.getState().preset.name).toBe('Default')
  })

  test('brings unsaved edits back when that replacement is undone', async () => {
    const { preset } = await switchAccount()
    await replaceLocalData()
    await undoRestore()
    expect(findWorkingPreset(preset.id).tempoBpm).toBe(90)
  })

  test('keeps the work done since that replacement for a second undo', async () => {
    await switchAccount()
    await replaceLocalData()
    await savePresetNamed('Newer')
    await undoRestore()
    await undoRestore()
    expect(listNames('preset')).toEqual(['Default', 'Newer'])
  })

  test("keeps a default preset from the first account's sync beside the second's", async () => {
    const server = await startTestServer()
    for (const email of [EMAIL, OTHER_EMAIL]) {
      await server.signInAsPro(email)
      const origin = await startTestDevice(server)
      await saveRecord('preset', {
        ...createDefaultPreset(),
        name: email,
        tempoBpm: email === EMAIL ? 80 : 90,
      })
      await origin.signIn(email)
    }
    const device = await startTestDevice(server)
    await device.signIn(EMAIL)
    await signOut()
    await device.signIn(OTHER_EMAIL)
    await keepLocalData()
    await syncNow()
    expect(listNames('preset')).toEqual([EMAIL, OTHER_EMAIL])
  })

  test('can undo that replacement without touching the account', async () => {
    const { listSyncedNames } = await switchAccount()
    await replaceLocalData()
    await undoRestore()
    await syncNow()
    expect([listNames('preset'), await listSyncedNames(), isAsking()]).toEqual([
      ['Cloud', 'Default'],
      [],
      true,
    ])
  })
})
