import type { Tone, TonePage, ToneQuery } from '@tonekiln/rig/api/tones'
import type { Database } from './database'

export const TONE_PAGE_SIZE = 30

const TONE_COLUMNS = `id, tones.name, kind, tones.architecture, sample_rate AS sampleRate,
  tones.maker, tones.gear, licence, size_bytes AS sizeBytes, content_hash AS contentHash`

const BROWSE_SQL = `SELECT ${TONE_COLUMNS} FROM tones WHERE kind GLOB @kindPattern
  ORDER BY name, row_id LIMIT @limit OFFSET @offset`

/** The bm25 weights favour a match in the name over one in maker, gear or architecture. */
const SEARCH_SQL = `SELECT ${TONE_COLUMNS} FROM tone_search JOIN tones ON row_id = tone_search.rowid
  WHERE tone_search MATCH @match AND kind GLOB @kindPattern
  ORDER BY bm25(tone_search, 4, 1, 2, 1), row_id LIMIT @limit OFFSET @offset`

export function searchTones(database: Database, { q, kind, page }: ToneQuery): TonePage {
  const match = buildMatchExpression(q)
  const rows = database.listRows<Tone>(match ? SEARCH_SQL : BROWSE_SQL, {
    match,
    kindPattern: `${kind}*`,
    limit: TONE_PAGE_SIZE + 1,
    offset: (page - 1) * TONE_PAGE_SIZE,
  })
  const nextPage = rows.length > TONE_PAGE_SIZE ? page + 1 : null
  return { tones: rows.slice(0, TONE_PAGE_SIZE), nextPage }
}

export function findTone(database: Database, id: string): Tone | undefined {
  return database.getRow<Tone>(`SELECT ${TONE_COLUMNS} FROM tones WHERE id = ?`, id)
}

export function listTonesByNameOrId(database: Database, nameOrId: string): Tone[] {
  return database.listRows<Tone>(
    `SELECT ${TONE_COLUMNS} FROM tones WHERE name = @nameOrId OR id = @nameOrId`,
    { nameOrId }
  )
}

export function deleteTone(database: Database, id: string): void {
  database.runStatement('DELETE FROM tones WHERE id = ?', id)
}

export function hasToneContent(database: Database, contentHash: string): boolean {
  return database.getRow('SELECT 1 FROM tones WHERE content_hash = ?', contentHash) !== undefined
}

export function insertTone(database: Database, tone: Tone): void {
  database.runStatement(
    `INSERT INTO tones
       (id, name, kind, architecture, sample_rate, maker, gear, licence, size_bytes, content_hash)
     VALUES (@id, @name, @kind, @architecture, @sampleRate, @maker, @gear, @licence, @sizeBytes,
       @contentHash)`,
    tone
  )
}

/** Makes each word a quoted prefix, so that nothing in `text` is read as FTS5 syntax. */
function buildMatchExpression(text: string): string {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  return words.map((word) => `"${word}"*`).join(' ')
}
