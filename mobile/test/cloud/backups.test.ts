import { describe, expect, test, vi } from 'vitest'
import { getMediaPath, listMediaHashes } from '@/db/media'
import {
  createCloudBackup,
  deleteCloudBackup,
  exportBackupFile,
  fetchBackups,
} from '@/stores/cloud/backups'
import { checkDailyBackup } from '@/stores/cloud/scheduler'
import { applyEdit } from '@/stores/editor'
import { deleteLibraryFile } from '@/stores/library'
import { listOrderedPresets } from '@/stores/preset-queries'
import { useToastStore } from '@/stores/toasts'
import { advanceClock, startTestServer } from '../../../server/test/support/test-server'
import {
  createBackup,
  saveFileNamed,
  savePresetNamed,
  startTestDevice,
  syncNow,
} from '../support/test-device'

const DAY_MS = 24 * 3600_000

async function startWithBackups(backupCount) {
  const server = await startTestServer()
  const device = await startTestDevice(server)
  await device.signIn()
  for (let index = 0; index < backupCount; index++) await createBackup()
  return { server, device, backups: await fetchBackups() }
}

async function editAndCheckAfter(milliseconds) {
  advanceClock(milliseconds)
  await savePresetNamed('Edit')
  await checkDailyBackup()
  return fetchBackups()
}

function editWithoutSaving(tempoBpm) {
  applyEdit('Tempo', (preset) => ({ ...preset, tempoBpm }))
}

test('a confirmed fourth backup replaces the oldest', async () => {
  const { backups } = await startWithBackups(3)
  const newest = await createBackup()
  expect(await fetchBackups()).toEqual([newest, backups[0], backups[1]])
})

test('a declined fourth backup changes nothing', async () => {
  const { backups } = await startWithBackups(3)
  await createCloudBackup(async () => false)
  expect(await fetchBackups()).toEqual(backups)
})

test('a delete made offline is refused and not queued', async () => {
  const { device, backups } = await startWithBackups(1)
  device.connectivity.isOnline = false
  await expect(deleteCloudBackup(backups[0].id)).rejects.toThrow('Offline, try later')
  device.connectivity.isOnline = true
  await syncNow()
  expect(await fetchBackups()).toEqual(backups)
})

test('a backup leaves no temporary file', async () => {
  const { device } = await startWithBackups(1)
  expect(await device.services.files.list('temporary')).toEqual([])
})

test('unsaved edits come back on a new device, beside the saved preset', async () => {
  const { server } = await startWithBackups(0)
  editWithoutSaving(90)
  await createBackup()
  await (await startTestDevice(server)).signIn()
  expect(listOrderedPresets()).toMatchObject([
    { name: 'Default', tempoBpm: 120 },
    { name: 'Default (edited)', tempoBpm: 90 },
  ])
})

describe('a file that is damaged on the device', () => {
  async function saveDamagedFile(device) {
    const { contentHash } = await saveFileNamed('Cabinet')
    await device.services.files.write(getMediaPath(contentHash), [Buffer.from('Cab')])
  }

  test('leaves the rest of a backup restorable', async () => {
    const { server, device } = await startWithBackups(0)
    await saveDamagedFile(device)
    const { contentHash } = await saveFileNamed('Intact')
    await createBackup()
    await (await startTestDevice(server)).signIn()
    expect(await listMediaHashes()).toEqual([contentHash])
  })

  test('is named when a backup file is exported', async () => {
    await saveDamagedFile((await startWithBackups(0)).device)
    useToastStore.setState({ toasts: [] })
    await exportBackupFile()
    expect(useToastStore.getState().toasts[0].message).toMatch('"Cabinet" is damaged')
  })

  test('stops the daily backup from replacing its predecessor', async () => {
    const { device } = await startWithBackups(0)
    await editAndCheckAfter(DAY_MS)
    const expected = await fetchBackups()
    await saveDamagedFile(device)
    await editAndCheckAfter(DAY_MS)
    expect(await fetchBackups()).toEqual([expected[0]])
  })
})

describe('a file that is deleted while a backup reads it', () => {
  async function deleteDuringBackup() {
    const { server, device } = await startWithBackups(0)
    const { contentHash } = await saveFileNamed('Cabinet')
    const { files } = device.services
    vi.spyOn(files, 'open').mockImplementationOnce(async (path) => {
      await deleteLibraryFile(contentHash)
      return files.open(path)
    })
    await createBackup()
    return { server, contentHash }
  }

  test('is in that backup', async () => {
    const { server, contentHash } = await deleteDuringBackup()
    await (await startTestDevice(server)).signIn()
    expect(await listMediaHashes()).toEqual([contentHash])
  })

  test('is freed afterwards', async () => {
    await deleteDuringBackup()
    expect(await listMediaHashes()).toEqual([])
  })
})

describe('the daily backup', () => {
  test('counts an unsaved edit as a change', async () => {
    await startWithBackups(0)
    editWithoutSaving(90)
    await createBackup()
    advanceClock(DAY_MS)
    editWithoutSaving(80)
    await checkDailyBackup()
    expect(await fetchBackups()).toHaveLength(2)
  })

  test('takes a free slot', async () => {
    const { backups } = await startWithBackups(2)
    expect(await editAndCheckAfter(DAY_MS)).toMatchObject([
      { automaticInstallId: expect.any(String) },
      ...backups,
    ])
  })

  test('replaces its own predecessor', async () => {
    await startWithBackups(0)
    await editAndCheckAfter(DAY_MS)
    expect(await editAndCheckAfter(DAY_MS)).toMatchObject([{ itemCounts: { preset: 3 } }])
  })

  test('never replaces a manual backup', async () => {
    const { backups } = await startWithBackups(3)
    expect(await editAndCheckAfter(DAY_MS)).toEqual(backups)
  })

  test('waits a day after the last backup', async () => {
    const { backups } = await startWithBackups(1)
    expect(await editAndCheckAfter(DAY_MS / 2)).toEqual(backups)
  })

  test.each([0, 1])('skips an unchanged install that has %d backups', async (backupCount) => {
    const { backups } = await startWithBackups(backupCount)
    advanceClock(2 * DAY_MS)
    await checkDailyBackup()
    expect(await fetchBackups()).toEqual(backups)
  })
})
