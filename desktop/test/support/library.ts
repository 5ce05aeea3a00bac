import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { encodeWav } from '@tonekiln/engine/audio-file/encode-wav'
import { inspectLibraryFile } from '@tonekiln/engine/library-file'
import { createOfflineTransport } from '@tonekiln/engine/node/offline-transport'
import { computeContentHash } from '@tonekiln/rig/content-hash'
import { createDefaultBank } from '@tonekiln/rig/model/defaults'
import { createId } from '@tonekiln/rig/model/fields'
import { OPEN_PRESET_ID, PRO_UNLOCK } from '@tonekiln/rig/model/install-settings'
import { createFileReference, type ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import Database from 'better-sqlite3'
import { generateCapture, type CaptureShape } from '../../../engine/test/support/captures'
import { createChainPreset, createTestBlock } from '../../../engine/test/support/presets'
import { createNoise } from '../../../engine/test/support/signals'
import { writeInstallSetting } from '../../../mobile/db/install-settings'
import { applyMigrations } from '../../../mobile/db/migrations'
import { writeRecords } from '../../../mobile/db/records'
import {
  computeSha256,
  createNodeDatabase,
} from '../../../mobile/test/support/node-storage-services'
import type { Sandbox } from './sandbox'

export interface LibraryFile {
  record: ModelFile
  bytes: Uint8Array
}

export interface LibraryContents {
  /** In the order of their bank. The first is the open one. */
  presets?: Preset[]
  files?: LibraryFile[]
  isPro?: boolean
}

export function getLibraryDirectory({ home }: Sandbox): string {
  return join(home, '.local/share/tonekiln')
}

/** Adds to the sandbox's library, as another process of the app would. */
export async function writeLibrary(
  sandbox: Sandbox,
  { presets = [], files = [], isPro = true }: LibraryContents
) {
  const directory = getLibraryDirectory(sandbox)
  mkdirSync(join(directory, 'files/media'), { recursive: true })
  for (const { record, bytes } of files)
    writeFileSync(join(directory, 'files/media', record.contentHash), bytes)
  const connection = new Database(join(directory, 'tonekiln.db'))
  const database = createNodeDatabase(connection)
  const createWrite = (kind, record) => ({ kind, id: record.id, record })
  await database.execute('PRAGMA journal_mode = WAL')
  await applyMigrations(database)
  await writeRecords(database, [
    createWrite('bank', createDefaultBank()),
    ...presets.map((preset, position) => createWrite('preset', { ...preset, position })),
    ...files.map(({ record }) => createWrite('modelFile', record)),
  ])
  await writeInstallSetting(database, PRO_UNLOCK.key, {
    ...PRO_UNLOCK.defaultValue,
    isPurchased: isPro,
  })
  if (presets.length > 0) await writeInstallSetting(database, OPEN_PRESET_ID.key, presets[0].id)
  connection.close()
}

export function queryLibrary(sandbox: Sandbox, sql: string) {
  const connection = new Database(join(getLibraryDirectory(sandbox), 'tonekiln.db'))
  const values = connection.prepare(sql).pluck().all()
  connection.close()
  return values
}

/** A drive into a capture, an IR and a delay. */
export async function createAmpRig(shape: CaptureShape = 'a1-feather') {
  const taps = createNoise({ seconds: 0.2 }).map((sample, frame) => sample * Math.exp(-frame / 400))
  const capture = await createLibraryFile('Plexi 68', generateCapture(shape))
  const cabinet = await createLibraryFile(
    'Greenback 4x12',
    encodeWav({ sampleRate: 48_000, channels: [taps] })
  )
  const blocks = [
    createTestBlock('drive'),
    createTestBlock('amp', { voicing: 0 }, { file: createFileReference(capture.record) }),
    createTestBlock('cab', { voicing: 0 }, { file: createFileReference(cabinet.record) }),
    createTestBlock('delay', { voicing: 'digital', sync: 'off' }),
  ]
  return { presets: [createChainPreset(blocks, { name: 'Stack' })], files: [capture, cabinet] }
}

async function createLibraryFile(name: string, bytes: Uint8Array): Promise<LibraryFile> {
  const details = await inspectLibraryFile(bytes, createOfflineTransport)
  const contentHash = await computeContentHash([bytes], computeSha256)
  const fields = { id: createId(), name, contentHash, sizeBytes: bytes.length }
  return { record: { ...details, ...fields, source: 'import', createdAt: 0, updatedAt: 0 }, bytes }
}
