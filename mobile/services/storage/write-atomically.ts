import { createTemporaryPath } from './file-paths'
import { convertWriteError } from './storage-errors'
import type { FileStore } from './storage-services'

/** Has `writeFile` fill a temporary file, then moves that to `path`. A failure leaves no file. */
export async function writeAtomically(
  files: Pick<FileStore, 'move' | 'remove'>,
  path: string,
  writeFile: (temporaryPath: string) => Promise<void>
): Promise<void> {
  const temporaryPath = createTemporaryPath()
  try {
    await writeFile(temporaryPath)
    await files.move(temporaryPath, path)
  } catch (error) {
    await files.remove(temporaryPath)
    throw convertWriteError(error)
  }
}
