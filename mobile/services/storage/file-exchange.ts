import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { sanitizeFileName } from './file-paths'
import {
  createFileSource,
  createScratchDirectory,
  removeDirectory,
  writeChunks,
} from './native-files'
import { convertWriteError } from './storage-errors'
import type { FileExchange, PickedFile } from './storage-services'

export const fileExchange: FileExchange = {
  async pickFiles({ multiple }) {
    const { assets } = await getDocumentAsync({ multiple })
    return Promise.all((assets ?? []).map(openPickedFile))
  },

  async exportFile(name, mimeType, chunks) {
    // The receiving app may read after `shareAsync` resolves, so a file stays until the next export.
    const directory = new Directory(Paths.cache, 'exports')
    removeDirectory(directory)
    const file = new File(directory, sanitizeFileName(name))
    try {
      await writeChunks(file, chunks)
    } catch (error) {
      throw convertWriteError(error)
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name })
  },
}

/** The picker copies each file into the cache, and never removes the copy. */
async function openPickedFile({ name, uri }: DocumentPickerAsset): Promise<PickedFile> {
  const file = new File(createScratchDirectory(), 'picked')
  await new File(uri).move(file)
  return { name, ...createFileSource(file) }
}
