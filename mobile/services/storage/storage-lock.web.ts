import { StorageLockedError } from './storage-errors'

const LOCK_NAME = 'tonekiln-storage'
/** Long enough for the previous page of a reload to release the lock. */
const LOCK_TIMEOUT_MS = 2000

let hasLock = false

/** Holds a Web Lock until the page closes: SQLite's files allow one tab at a time. */
export function acquireStorageLock(): Promise<void> {
  if (hasLock) return Promise.resolve()
  return new Promise((resolve, reject) => {
    const signal = AbortSignal.timeout(LOCK_TIMEOUT_MS)
    const holdLock = () => {
      hasLock = true
      resolve()
      return new Promise<never>(() => undefined)
    }
    const waitForLock = () => navigator.locks.request(LOCK_NAME, { signal }, holdLock)
    navigator.locks
      .request(LOCK_NAME, { ifAvailable: true }, (lock) => (lock ? holdLock() : waitForLock()))
      .catch((error) => reject(signal.aborted ? new StorageLockedError() : error))
  })
}
