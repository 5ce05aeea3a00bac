import { createId } from '@tonekiln/rig/model/fields'
import type { Database } from './database'

/** Counted from the last refresh. */
export const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000

export interface Session {
  id: string
  userId: string
}

export function insertSession(database: Database, userId: string, tokenHash: string): Session {
  const id = createId()
  database.runTransaction(() => {
    database.runStatement('DELETE FROM sessions WHERE expires_at <= ?', Date.now())
    database.runStatement(
      'INSERT INTO sessions (id, user_id, refresh_token_hash, expires_at) VALUES (?, ?, ?, ?)',
      id,
      userId,
      tokenHash,
      Date.now() + SESSION_LIFETIME_MS
    )
  })
  return { id, userId }
}

export function rotateSession(
  database: Database,
  currentTokenHash: string,
  nextTokenHash: string
): Session | undefined {
  return database.getRow<Session>(
    `UPDATE sessions SET refresh_token_hash = ?, expires_at = ?
     WHERE refresh_token_hash = ? AND expires_at > ?
     RETURNING id, user_id AS userId`,
    nextTokenHash,
    Date.now() + SESSION_LIFETIME_MS,
    currentTokenHash,
    Date.now()
  )
}

export function deleteSession(
  database: Database,
  { id, tokenHash }: { id?: string; tokenHash?: string }
): void {
  database.runStatement(
    'DELETE FROM sessions WHERE id = ? OR refresh_token_hash = ?',
    id,
    tokenHash
  )
}
