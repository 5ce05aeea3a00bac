import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { sanitizeFileName } from './file-paths'
import { createFileSource, writeChunks } from './native-files'
import { convertWriteError } from './storage-errors'
import type { FileExchange } from './storage-services'

export const fileExchange: FileExchange = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple })
    return (assets ?? []).map(({ name, uri }) => ({ name, ...createFileSource(new File(uri)) }))
  },

  async exportFile(name, mimeType, chunks) {
    // The receiving app may read after `shareAsync` resolves, so a file stays until the next export.
    const directory = new Directory(Paths.cache, 'exports')
    if (directory.exists) directory.delete()
    const file = new File(directory, sanitizeFileName(name))
    try {
      await writeChunks(file, chunks)
    } catch (error) {
      throw convertWriteError(error)
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },
}
