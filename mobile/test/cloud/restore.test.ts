import { BACKUP_ITEMS } from '@tonekiln/rig/backup/items'
import { DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { FX_LOOP, GLOBAL_BPM } from '@tonekiln/rig/model/settings'
import { describe, expect, test } from 'vitest'
import { listMediaHashes, readMedia, releaseMedia } from '@/db/media'
import { exportBackupFile } from '@/stores/cloud/backups'
import { pickBackupFile, restoreBackup, undoRestore } from '@/stores/cloud/restore'
import { LAST_RESTORE } from '@/stores/cloud/restore-snapshot'
import { getEntitlement } from '@/stores/pro'
import { getRecords } from '@/stores/records'
import { getSetting, saveSetting } from '@/stores/settings'
import { createArchive, createInvalidArchives } from '../../../rig/test/support/backup-fixtures'
import {
  listNames,
  readAllRecords,
  saveFileNamed,
  savePresetNamed,
  startTestDevice,
} from '../support/test-device'
import { createPickedFile } from '../support/test-storage'

const NO_SERVER = {}

/** Exports "Backed up" data from one install, then starts another that holds "Local" data. */
async function startWithBackupFile() {
  const origin = await startTestDevice(NO_SERVER)
  await savePresetNamed('Backed up')
  const backedUpFile = await saveFileNamed('Backed up')
  await saveSetting(GLOBAL_BPM, 99)
  await saveSetting(FX_LOOP, { sendCh: 5, returnCh: 5 })
  await exportBackupFile()

  const device = await startTestDevice(NO_SERVER)
  await savePresetNamed('Local')
  const localFile = await saveFileNamed('Local')
  async function restoreFile(items = BACKUP_ITEMS, archive = origin.exportedFiles[0].bytes) {
    device.pickedFiles.push(createPickedFile('backup.zip', archive))
    await restoreBackup(await pickBackupFile(), items)
  }
  return { device, backedUpFile, localFile, restoreFile }
}

describe('a restore', () => {
  test('replaces only the checked items', async () => {
    await (await startWithBackupFile()).restoreFile(['preset'])
    expect([listNames('preset'), listNames('modelFile')]).toEqual([
      ['Backed up', 'Default'],
      ['Local'],
    ])
  })

  test('brings back media', async () => {
    const { restoreFile, backedUpFile } = await startWithBackupFile()
    await restoreFile()
    expect(Buffer.from(await readMedia(backedUpFile.contentHash)).toString()).toBe('Backed up')
  })

  test('brings shared settings and not those of the install', async () => {
    await (await startWithBackupFile()).restoreFile()
    expect([getSetting(GLOBAL_BPM), getSetting(FX_LOOP)]).toEqual([99, FX_LOOP.defaultValue])
  })

  test('cannot unlock Pro', async () => {
    const { device, restoreFile } = await startWithBackupFile()
    const value = { isPurchased: true, isUnlockedByAccount: true, proof: null }
    await restoreFile(
      BACKUP_ITEMS,
      await createArchive({ setting: [{ id: 'proUnlock', updatedAt: 1, value }] })
    )
    await device.restart()
    expect(getEntitlement().isPro).toBe(false)
  })

  test('that fails at its last write changes nothing', async () => {
    const { device, restoreFile } = await startWithBackupFile()
    const expected = readAllRecords()
    device.connection
      .exec(`CREATE TRIGGER fail_delete BEFORE UPDATE ON records WHEN new.body IS NULL
      BEGIN SELECT raise(FAIL, 'write failed'); END`)
    await expect(restoreFile()).rejects.toThrow()
    await device.restart()
    expect([readAllRecords(), getSetting(LAST_RESTORE)]).toEqual([expected, null])
  })
})

test.each(await createInvalidArchives())(
  'an archive with %s changes nothing',
  async (_, archive, reason) => {
    const { restoreFile } = await startWithBackupFile()
    const expected = [readAllRecords(), await listMediaHashes()]
    await expect(restoreFile(BACKUP_ITEMS, archive)).rejects.toThrow(reason)
    expect([readAllRecords(), await listMediaHashes()]).toEqual(expected)
  }
)

describe('undoing a restore', () => {
  test('works after a restart', async () => {
    const { device, restoreFile } = await startWithBackupFile()
    await restoreFile()
    await device.restart()
    await undoRestore()
    expect([listNames('preset'), listNames('modelFile')]).toEqual([['Default', 'Local'], ['Local']])
  })

  test('still has the replaced media after a cleanup', async () => {
    const { localFile, restoreFile } = await startWithBackupFile()
    await restoreFile()
    await releaseMedia(localFile.contentHash)
    await undoRestore()
    expect(await readMedia(localFile.contentHash)).toBeDefined()
  })

  test('brings back a record that only a newer version reads', async () => {
    const { device, restoreFile } = await startWithBackupFile()
    const body = JSON.stringify({ id: DEFAULT_PRESET_ID, futureField: true })
    device.connection
      .prepare('UPDATE records SET body = ? WHERE id = ?')
      .run(body, DEFAULT_PRESET_ID)
    await device.restart()
    await restoreFile()
    await undoRestore()
    expect(getRecords('preset').getBody(DEFAULT_PRESET_ID)).toBe(body)
  })

  test('keeps presets made since the restore', async () => {
    await (await startWithBackupFile()).restoreFile()
    await savePresetNamed('Newer')
    await undoRestore()
    expect(listNames('preset')).toEqual(['Default', 'Local', 'Newer'])
  })
})
