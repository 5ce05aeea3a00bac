import { queryRows } from '@/db/client'
import { loadProUnlock } from './pro'
import { reloadRecords } from './records'
import { reloadInstallSettings } from './settings'

const POLL_INTERVAL_MS = 1000

/** Keeps the stores equal to a database that other processes write too. */
export function followOtherWriters(): () => void {
  let knownVersion: number | undefined
  let knownStampSum: string | undefined

  async function reloadChanges() {
    const [{ data_version: version }] = await queryRows<{ data_version: number }>(
      'PRAGMA data_version'
    )
    if (version === knownVersion) return
    knownVersion = version
    await reloadInstallSettings()
    loadProUnlock()
    // Most commits are drafts, and reading every record again is slow in a large library.
    const [{ stampSum }] = await queryRows<{ stampSum: string }>(
      "SELECT count(*) || ':' || sum(updated_at) AS stampSum FROM records"
    )
    if (stampSum === knownStampSum) return
    knownStampSum = stampSum
    await reloadRecords()
  }

  const timer = setInterval(() => reloadChanges().catch(logError), POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

function logError(error: unknown): void {
  console.warn('Reading the changes of other processes failed', error)
}
