import { createHash } from 'node:crypto'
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
import { applyMigrations } from '../../../mobile/db/migrations'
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
  connection.pragma('journal_mode = WAL')
  await applyMigrations({
    execute: async (script) => void connection.exec(script),
    query: async (sql) => connection.prepare(sql).all(),
  })
  const insertRecord = connection.prepare(
    'INSERT OR REPLACE INTO records (kind, id, updated_at, body) VALUES (?, ?, ?, ?)'
  )
  const insertSetting = connection.prepare('INSERT OR REPLACE INTO install_settings VALUES (?, ?)')
  const putRecord = (kind, record) =>
    insertRecord.run(kind, record.id, Date.now(), JSON.stringify(record))
  const putSetting = ({ key }, value) => insertSetting.run(key, JSON.stringify(value))
  putRecord('bank', createDefaultBank())
  presets.forEach((preset, position) => putRecord('preset', { ...preset, position }))
  files.forEach(({ record }) => putRecord('modelFile', record))
  putSetting(PRO_UNLOCK, { ...PRO_UNLOCK.defaultValue, isPurchased: isPro })
  if (presets.length > 0) putSetting(OPEN_PRESET_ID, presets[0].id)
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
  const contentHash = await computeContentHash([bytes], async (block) =>
    createHash('sha256').update(block).digest()
  )
  const fields = { id: createId(), name, contentHash, sizeBytes: bytes.length }
  return { record: { ...details, ...fields, source: 'import', createdAt: 0, updatedAt: 0 }, bytes }
}
