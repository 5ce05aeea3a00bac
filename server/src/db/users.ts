import type { Account } from '@tonekiln/rig/api/accounts'
import { createId } from '@tonekiln/rig/model/fields'
import type { Database } from './database'

interface AccountRow {
  id: string
  email: string
  isPro: number
  isToneLibraryLinked: number
}

/** Returns the id of the user with this address, creating the user at the first sign-in. */
export function ensureUser(database: Database, email: string): string {
  const user = database.getRow<{ id: string }>('SELECT id FROM users WHERE email = ?', email)
  if (user) return user.id
  const id = createId()
  database.runStatement(
    'INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)',
    id,
    email,
    Date.now()
  )
  return id
}

export function findAccountBySession(database: Database, sessionId: string): Account | undefined {
  const row = database.getRow<AccountRow>(
    `SELECT users.id, email, is_tone_library_linked AS isToneLibraryLinked,
       EXISTS (SELECT 1 FROM active_purchases WHERE user_id = users.id) AS isPro
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE sessions.id = ?`,
    sessionId
  )
  return (
    row && { ...row, isPro: row.isPro === 1, isToneLibraryLinked: row.isToneLibraryLinked === 1 }
  )
}

export function setToneLibraryLink(database: Database, userId: string, isLinked: boolean): void {
  database.runStatement(
    'UPDATE users SET is_tone_library_linked = ? WHERE id = ?',
    Number(isLinked),
    userId
  )
}

export function deleteUser(database: Database, userId: string): void {
  database.runStatement('DELETE FROM users WHERE id = ?', userId)
}
