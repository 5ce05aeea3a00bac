import { Directory, File, Paths } from 'expo-file-system'
import { createFileSource, writeChunks } from './native-files'
import type { FileStore } from './storage-services'
import { writeAtomically } from './write-atomically'

export const fileStore: FileStore = {
  write: (path, chunks) =>
    writeAtomically(fileStore, path, (temporaryPath) =>
      writeChunks(getFile(temporaryPath), chunks)
    ),

  async open(path) {
    const file = getFile(path)
    return file.exists ? createFileSource(file) : undefined
  },

  async move(sourcePath, destinationPath) {
    const destination = getFile(destinationPath)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await getFile(sourcePath).move(destination, { overwrite: true })
  },

  async remove(path) {
    const file = getFile(path)
    if (file.exists) file.delete()
  },

  async list(directoryName) {
    const directory = new Directory(Paths.document, directoryName)
    return directory.exists ? directory.list().map(({ name }) => name) : []
  },

  async getUploadBody(path) {
    const { uri, name } = getFile(path)
    return { uri, name, type: 'application/octet-stream' }
  },

  // The system never evicts the document directory.
  requestPersistence: async () => true,
}

function getFile(path: string): File {
  return new File(Paths.document, path)
}
