import { create } from 'zustand'
import { connectDatabase, runTransaction } from '@/db/client'
import { removeUnreferencedMedia } from '@/db/media'
import { insertDefaultRecords } from '@/db/records'
import { getServices } from '@/services/services'
import { TEMPORARY_DIRECTORY } from '@/services/storage/file-paths'
import { loadEditor, unloadEditor } from './editor'
import { reloadRecords } from './records'
import { loadSettings } from './settings'

/** Keeps the scan of every row out of the time to the first sound. */
const MEDIA_CLEANUP_DELAY_MS = 30_000

let cleanupTimer: ReturnType<typeof setTimeout> | undefined

/** `isPersistent` is false once a browser has declined to protect the data from eviction. */
export const useStorageStatus = create(() => ({ isPersistent: true }))

/** Opens the database and fills the stores. May be called again after a failure. */
export async function loadStorage(): Promise<void> {
  unloadEditor()
  await connectDatabase()
  await Promise.all([runCleanup(removeTemporaryFiles), runTransaction(insertDefaultRecords)])
  await Promise.all([reloadRecords(), loadSettings()])
  await loadEditor()
  // Not awaited: Firefox resolves only after the user has answered its prompt.
  requestPersistence().catch(logError)
  clearTimeout(cleanupTimer)
  cleanupTimer = setTimeout(() => runCleanup(removeUnreferencedMedia), MEDIA_CLEANUP_DELAY_MS)
}

/** Another process may be between writing a file and writing its row. */
async function runCleanup(removeFiles: () => Promise<void>): Promise<void> {
  try {
    if (!(await getServices().hasOtherWriters?.())) await removeFiles()
  } catch (error) {
    logError(error)
  }
}

async function removeTemporaryFiles(): Promise<void> {
  const { files } = getServices()
  const names = await files.list(TEMPORARY_DIRECTORY)
  await Promise.all(names.map((name) => files.remove(`${TEMPORARY_DIRECTORY}/${name}`)))
}

async function requestPersistence(): Promise<void> {
  useStorageStatus.setState({ isPersistent: await getServices().files.requestPersistence() })
}

function logError(error: unknown): void {
  console.warn('Storage maintenance failed', error)
}
