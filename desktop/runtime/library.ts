// Reads the library that the app and the editors write (docs/storage.md). An instance keeps no copy
// of it, because a project can have many instances and a library thousands of presets.

import { createDefaultPreset } from '@tonekiln/rig/model/defaults'
import type { ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import { RECORD_SCHEMAS, type RecordKind, type RecordOf } from '@tonekiln/rig/model/records'
import type { SettingDefinition } from '@tonekiln/rig/model/settings'
import { groupPresetsByBank, type BankContents } from '@tonekiln/rig/presets/preset-order'
import { callNative } from './native'

let isOpen = false

/** Changes whenever another process commits. Undefined until the library has been created. */
export function readLibraryVersion(): number | undefined {
  return queryRows<{ data_version: number }>('PRAGMA data_version').at(0)?.data_version
}

export function readRecords<Kind extends RecordKind>(kind: Kind): RecordOf<Kind>[] {
  return selectRecords(kind, 'true')
}

export function readRecord<Kind extends RecordKind>(kind: Kind, id: string) {
  return selectRecords(kind, 'id = ?', id).at(0)
}

export function readSetting<Value>({
  key,
  scope,
  schema,
  defaultValue,
}: SettingDefinition<Value>): Value {
  const result = schema.safeParse(
    scope === 'install' ? readInstallValue(key) : readRecord('setting', key)?.value
  )
  return result.success ? result.data : defaultValue
}

export function readLibraryFile(
  contentHash: string
): { record: ModelFile; bytes: Uint8Array } | undefined {
  const record = selectRecords('modelFile', "body ->> 'contentHash' = ?", contentHash).at(0)
  const path = `media/${contentHash}`
  const { size } = callNative('files.getSize', { path })
  if (!record || size === null) return undefined
  return { record, bytes: callNative('files.read', { path, offset: 0, length: size }).bytes }
}

/** The order of banks and presets. Of each preset, only `id`, `bankId` and `position` are read. */
export function readPresetOrder(): BankContents[] {
  const rows = queryRows<Pick<Preset, 'id' | 'bankId' | 'position'>>(
    `SELECT id, body ->> 'bankId' AS bankId, body ->> 'position' AS position
     FROM records WHERE kind = 'preset' AND json_valid(body)`
  )
  const emptyPreset = createDefaultPreset()
  return groupPresetsByBank(
    readRecords('bank'),
    rows.map((row) => ({ ...emptyPreset, ...row }))
  )
}

function readInstallValue(key: string): unknown {
  return queryBodies(
    'SELECT body FROM install_settings WHERE key = ? AND json_valid(body)',
    key
  ).at(0)
}

function selectRecords<Kind extends RecordKind>(
  kind: Kind,
  condition: string,
  ...parameters: string[]
) {
  const sql = `SELECT body FROM records WHERE kind = ? AND json_valid(body) AND ${condition}`
  return queryBodies(sql, kind, ...parameters).flatMap(
    (body) => (RECORD_SCHEMAS[kind].safeParse(body).data as RecordOf<Kind> | undefined) ?? []
  )
}

function queryBodies(sql: string, ...parameters: string[]): unknown[] {
  return queryRows<{ body: string }>(sql, parameters).map(({ body }) => JSON.parse(body))
}

function queryRows<Row>(sql: string, parameters: string[] = []): Row[] {
  isOpen ||= openLibrary()
  return isOpen ? (callNative('sql.query', { sql, parameters }).rows as Row[]) : []
}

/** Returns false until the app or an editor has created the database and its tables. */
function openLibrary(): boolean {
  try {
    callNative('sql.open', {})
    callNative('sql.query', { sql: 'SELECT 1 FROM records LIMIT 1', parameters: [] })
    return true
  } catch {
    return false
  }
}
