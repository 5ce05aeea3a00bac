import { createId } from '@tonekiln/rig/model/fields'
import type { Database } from './database'

/** Counted from the last refresh. */
export const SESSION_LIFETIME_MS = 180 * 24 * 60 * 60 * 1000

export interface Session {
  id: string
  userId: string
  rotationCount: number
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
  return { id, userId, rotationCount: 0 }
}

/** `presentedHash` stays valid until `confirmRotation`, because the reply may be lost. */
export function rotateSession(
  database: Database,
  presentedHash: string,
  nextHash: string
): Session | undefined {
  const now = Date.now()
  return database.getRow<Session>(
    `UPDATE sessions SET refresh_token_hash = @nextHash, previous_token_hash = @presentedHash,
       rotation_count = rotation_count + 1, expires_at = @expiresAt
     WHERE (refresh_token_hash = @presentedHash OR previous_token_hash = @presentedHash)
       AND expires_at > @now
     RETURNING id, user_id AS userId, rotation_count AS rotationCount`,
    { presentedHash, nextHash, now, expiresAt: now + SESSION_LIFETIME_MS }
  )
}

/** Revokes the previous refresh token, if `rotationCount` is that of the session's newest pair. */
export function confirmRotation(database: Database, id: string, rotationCount: number): void {
  database.runStatement(
    `UPDATE sessions SET previous_token_hash = NULL
     WHERE id = ? AND rotation_count = ? AND previous_token_hash IS NOT NULL`,
    id,
    rotationCount
  )
}

export function deleteSession(
  database: Database,
  { id, tokenHash }: { id?: string; tokenHash?: string }
): void {
  database.runStatement(
    `DELETE FROM sessions
     WHERE id = @id OR refresh_token_hash = @tokenHash OR previous_token_hash = @tokenHash`,
    { id, tokenHash }
  )
}
