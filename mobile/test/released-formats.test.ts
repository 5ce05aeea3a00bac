// The release that introduced each format wrote these fixtures. They are never regenerated.

import { createByteSource } from '@tonekiln/rig/archive/byte-source'
import { BACKUP_ITEMS } from '@tonekiln/rig/backup/items'
import { DEFAULT_BANK_ID, DEFAULT_PRESET_ID } from '@tonekiln/rig/model/defaults'
import { listBlocks, listContentHashes } from '@tonekiln/rig/model/preset-queries'
import * as rigSettings from '@tonekiln/rig/model/settings'
import { PRACTICE_SETTINGS } from '@tonekiln/rig/practice/practice-settings'
import Database from 'better-sqlite3'
import { unzipSync } from 'fflate'
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import { describe, expect, onTestFinished, test } from 'vitest'
import { listMediaHashes } from '@/db/media'
import { fetchBackups } from '@/stores/cloud/backups'
import { pickBackupFile, restoreBackup } from '@/stores/cloud/restore'
import { useEditorStore } from '@/stores/editor'
import { importPreset } from '@/stores/preset-files'
import { getEntitlement } from '@/stores/pro'
import { listRecords } from '@/stores/records'
import { getSetting } from '@/stores/settings'
import { createDevContext } from '../../server/dev/dev-app'
import { createTestDirectory, startTestServer } from '../../server/test/support/test-server'
import releasedRecords from './fixtures/version-1/records.json'
import { startTestLibrary } from './support/library-fixtures'
import { createNodeDatabase, createNodeFileStore } from './support/node-storage-services'
import { EMAIL, startTestDevice } from './support/test-device'
import { createPickedFile } from './support/test-storage'

const NO_SERVER = {}
const SETTING_DEFINITIONS = Object.values({ ...rigSettings, ...PRACTICE_SETTINGS })

describe.each([
  ['app database', openInstall],
  ['backup file', restoreBackupFile],
  ['server database, through its backup', restoreCloudBackup],
  ['server database, through sync', syncWithoutBackup],
])('a version 1 %s', (_, openFixture) => {
  test('gives every record', async () => {
    await openFixture()
    for (const [kind, expected] of Object.entries(releasedRecords)) {
      expect(describeRecords(listRecords(kind))).toMatchObject(describeRecords(expected))
    }
  })

  test('gives every setting its stored value', async () => {
    await openFixture()
    for (const { id, value } of releasedRecords.setting) {
      expect(getSetting(SETTING_DEFINITIONS.find(({ key }) => key === id))).toEqual(value)
    }
  })

  test('gives every media file', async () => {
    await openFixture()
    const records = Object.values(releasedRecords).flat()
    const expected = records.flatMap(({ contentHash }) => contentHash ?? [])
    expect(await listMediaHashes()).toEqual(expected.sort())
  })
})

describe('a version 1 app database', () => {
  test('reopens its preset with the unsaved edit', async () => {
    await openInstall()
    expect(useEditorStore.getState().preset).toMatchObject({ name: 'Lead', tempoBpm: 133 })
  })

  test('keeps its install settings', async () => {
    await openInstall()
    expect(getSetting(rigSettings.FX_LOOP)).toEqual({ sendCh: 5, returnCh: 3 })
  })

  test('keeps Pro unlocked', async () => {
    await openInstall()
    expect(getEntitlement().isPro).toBe(true)
  })
})

describe('a version 1 preset file', () => {
  const expected = releasedRecords.preset.find(({ name }) => name === 'Lead')

  test('gives its blocks, scenes and mappings', async () => {
    expect(describePreset(await importPresetFile())).toMatchObject(describePreset(expected))
  })

  test('gives its media', async () => {
    await importPresetFile()
    expect(await listMediaHashes()).toEqual(listContentHashes(expected).sort())
  })
})

test('a version 1 server database keeps its tone catalogue searchable', async () => {
  const user = await (await startReleasedServer()).signIn(EMAIL)
  await user.put('/me/tone-library')
  expect((await user.get('/tones?q=noise')).data.tones).toMatchObject([{ name: 'Noise Cabinet' }])
})

function openInstall() {
  const directory = extractFixture('install.zip')
  const connection = new Database(readFileSync(join(directory, 'tonekiln.sqlite')))
  return startTestDevice(NO_SERVER, {
    openDatabase: async () => createNodeDatabase(connection),
    files: createNodeFileStore(directory),
  })
}

async function restoreBackupFile() {
  const device = await startTestDevice(NO_SERVER)
  device.pickedFiles.push(createPickedFile('backup.zip', readFixture('backup.zip')))
  await restoreBackup(await pickBackupFile(), BACKUP_ITEMS)
}

/** Without a purchase the device does not sync, so its records can only come from the backup. */
async function restoreCloudBackup() {
  const server = await startReleasedServer()
  server.storage.database.runStatement('DELETE FROM purchases')
  await (await startTestDevice(server)).signIn()
  await restoreBackup((await fetchBackups())[0], BACKUP_ITEMS)
}

async function syncWithoutBackup() {
  const server = await startReleasedServer()
  server.storage.database.runStatement('DELETE FROM backups')
  await (await startTestDevice(server)).signIn()
}

async function importPresetFile() {
  await startTestLibrary()
  return importPreset(createByteSource(readFixture('preset.tonekiln')), DEFAULT_BANK_ID)
}

async function startReleasedServer() {
  const { storage, authenticator } = createDevContext(extractFixture('server-data.zip'))
  onTestFinished(() => storage.database.close())
  return { ...(await startTestServer({ storage, authenticator })), storage }
}

function readFixture(fileName) {
  return readFileSync(join(import.meta.dirname, 'fixtures/version-1', fileName))
}

function extractFixture(fileName) {
  const directory = createTestDirectory()
  for (const [entryName, bytes] of Object.entries(unzipSync(readFixture(fileName)))) {
    mkdirSync(dirname(join(directory, entryName)), { recursive: true })
    writeFileSync(join(directory, entryName), bytes)
  }
  return directory
}

/** An import gives library files new ids, so a block's file is compared by its hash. */
function describePreset(preset) {
  const blocks = listBlocks(preset).map((block) => ({ ...block, file: block.file?.contentHash }))
  return { blocks, scenes: preset.scenes, mappings: preset.mappings, tempoBpm: preset.tempoBpm }
}

/** A restore stamps its records as new edits, and each install makes its own default preset. */
function describeRecords(records) {
  return records
    .filter(({ id }) => id !== DEFAULT_PRESET_ID)
    .map((record) => ({ ...record, updatedAt: 0 }))
    .sort((left, right) => left.id.localeCompare(right.id))
}
