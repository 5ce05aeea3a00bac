import type { SqlDatabase } from '@/services/storage/storage-services'
import { queryRows } from './client'
import { parseStoredJson } from './stored-json'

export async function readInstallSettings(): Promise<Map<string, unknown>> {
  const rows = await queryRows<{ key: string; body: string }>(
    'SELECT key, body FROM install_settings'
  )
  return new Map(rows.map(({ key, body }) => [key, parseStoredJson(body)]))
}

export function writeInstallSetting(database: SqlDatabase, key: string, value: unknown) {
  return database.run('INSERT OR REPLACE INTO install_settings (key, body) VALUES (?, ?)', [
    key,
    JSON.stringify(value ?? null),
  ])
}
