import { presetSchema, type Preset } from '@tonekiln/rig/model/preset'
import type { SqlDatabase } from '@/services/storage/storage-services'
import { queryRows } from './client'
import { parseStoredJson } from './stored-json'

export async function readDrafts(): Promise<Preset[]> {
  const rows = await queryRows<{ body: string }>('SELECT body FROM drafts')
  return rows.flatMap(({ body }) => presetSchema.safeParse(parseStoredJson(body)).data ?? [])
}

export function writeDraft(database: SqlDatabase, draft: Preset): Promise<void> {
  return database.run(
    'INSERT OR REPLACE INTO drafts (preset_id, updated_at, body) VALUES (?, ?, ?)',
    [draft.id, Date.now(), JSON.stringify(draft)]
  )
}

export function deleteDraft(database: SqlDatabase, presetId: string): Promise<void> {
  return database.run('DELETE FROM drafts WHERE preset_id = ?', [presetId])
}

export async function replaceAllDrafts(database: SqlDatabase, drafts: Preset[]): Promise<void> {
  await database.run('DELETE FROM drafts')
  for (const draft of drafts) await writeDraft(database, draft)
}
