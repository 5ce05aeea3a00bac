import Database from 'better-sqlite3'
import { existsSync, openAsBlob } from 'node:fs'
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { createBlobSource } from '@/services/storage/blob-source'
import type { FileStore, SqlDatabase } from '@/services/storage/storage-services'
import { writeAtomically } from '@/services/storage/write-atomically'

export function createNodeDatabase(connection = new Database(':memory:')): SqlDatabase {
  return {
    async execute(script) {
      connection.exec(script)
    },
    async run(sql, parameters = []) {
      connection.prepare(sql).run(parameters)
    },
    query: async (sql, parameters = []) => connection.prepare(sql).all(parameters),
  }
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (path: string) => join(rootDirectory, path)
  const createParent = (path: string) => mkdir(dirname(resolvePath(path)), { recursive: true })
  const files: FileStore = {
    write: (path, chunks) =>
      writeAtomically(files, path, async (temporaryPath) => {
        await createParent(temporaryPath)
        await writeFile(resolvePath(temporaryPath), chunks)
      }),
    async open(path) {
      if (!existsSync(resolvePath(path))) return undefined
      return createBlobSource(await openAsBlob(resolvePath(path)))
    },
    async move(sourcePath, destinationPath) {
      await createParent(destinationPath)
      await rename(resolvePath(sourcePath), resolvePath(destinationPath))
    },
    remove: (path) => rm(resolvePath(path), { force: true }),
    list: async (directory) =>
      existsSync(resolvePath(directory)) ? readdir(resolvePath(directory)) : [],
    getUploadBody: (path) => openAsBlob(resolvePath(path)),
    requestPersistence: async () => true,
  }
  return files
}
