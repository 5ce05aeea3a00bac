import { SIGN_IN_CODE_MINUTES } from '@tonekiln/rig/api/accounts'
import type { Database } from './database'

const MAX_FAILURES = 5

/** Replaces any earlier code for `email`. */
export function saveSignInCode(database: Database, email: string, codeHash: string): void {
  database.runTransaction(() => {
    database.runStatement('DELETE FROM sign_in_codes WHERE expires_at <= ?', Date.now())
    database.runStatement(
      'INSERT OR REPLACE INTO sign_in_codes (email, code_hash, expires_at) VALUES (?, ?, ?)',
      email,
      codeHash,
      Date.now() + SIGN_IN_CODE_MINUTES * 60_000
    )
  })
}

/** Deletes a valid code and returns true; otherwise counts a failure. */
export function consumeSignInCode(database: Database, email: string, codeHash: string): boolean {
  const deletedCount = database.runStatement(
    `DELETE FROM sign_in_codes
     WHERE email = ? AND code_hash = ? AND expires_at > ? AND failure_count < ?`,
    email,
    codeHash,
    Date.now(),
    MAX_FAILURES
  )
  if (deletedCount === 1) return true
  database.runStatement(
    'UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE email = ?',
    email
  )
  return false
}
