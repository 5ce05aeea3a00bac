import { collectChunks, createByteSource } from '@tonekiln/rig/archive/byte-source'
import Database from 'better-sqlite3'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'
import { onTestFinished } from 'vitest'
import { provideServices, type Services } from '@/services/services'
import type { PickedFile, StorageServices } from '@/services/storage/storage-services'
import { loadStorage } from '@/stores/load-storage'
import { computeSha256 } from '../../../rig/test/support/backup-fixtures'
import { createNodeDatabase, createNodeFileStore } from './node-storage-services'

/** Loads the stores from a fresh install that lasts for the current test. */
export async function startTestStorage(otherServices: Partial<Services> = {}) {
  const directory = mkdtempSync(join(tmpdir(), 'tonekiln-'))
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }))
  const connection = new Database(':memory:')
  /** The next `pickFiles` call returns what a test has pushed here. */
  const pickedFiles: PickedFile[] = []
  const exportedFiles: { name: string; bytes: Uint8Array }[] = []
  const services: StorageServices = {
    openDatabase: async () => createNodeDatabase(connection),
    files: createNodeFileStore(directory),
    fileExchange: {
      pickFiles: async () => pickedFiles.splice(0),
      async exportFile(name, _mimeType, chunks) {
        exportedFiles.push({ name, bytes: await collectChunks(chunks) })
      },
    },
    computeSha256,
  }

  /** Reloads the stores from this install, as an app start does. */
  async function restart() {
    // Queued database writes are microtasks, so one turn of the event loop completes them.
    await setImmediate()
    provideServices({ ...services, ...otherServices } as Services)
    await loadStorage()
  }

  await restart()
  return { services, connection, directory, pickedFiles, exportedFiles, restart }
}

export function createPickedFile(name: string, bytes: Uint8Array): PickedFile {
  return { name, ...createByteSource(bytes) }
}
