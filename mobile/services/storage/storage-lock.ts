/** A phone runs one instance of the app, so there is nothing to lock. */
export function acquireStorageLock(): Promise<void> {
  return Promise.resolve()
}
