import { MEGABYTE } from '../limits'
import { runConcurrently } from '../run-concurrently'

interface SizedFile {
  size: number
}

// Each file operation in a browser is a round trip to another process, so small files are handled
// concurrently. The byte limit keeps a batch's memory use at that of one streamed file.
export const MAX_BATCH_FILES = 32
export const MAX_BATCH_BYTES = 4 * MEGABYTE

/** Keeps the order of `files`. A file over `MAX_BATCH_BYTES` is alone in its batch. */
export function* splitIntoBatches<File extends SizedFile>(
  files: Iterable<File>
): Generator<File[]> {
  let batch: File[] = []
  let batchBytes = 0
  for (const file of files) {
    const isFull = batch.length === MAX_BATCH_FILES || batchBytes + file.size > MAX_BATCH_BYTES
    if (isFull && batch.length > 0) {
      yield batch
      batch = []
      batchBytes = 0
    }
    batch.push(file)
    batchBytes += file.size
  }
  if (batch.length > 0) yield batch
}

/** Rejects with the first failure, and only after the rest of its batch has settled. */
export async function processInBatches<File extends SizedFile>(
  files: Iterable<File>,
  processFile: (file: File) => Promise<unknown>
): Promise<void> {
  for (const batch of splitIntoBatches(files))
    await runConcurrently(batch, batch.length, processFile)
}

export function sumFileSizes(files: readonly SizedFile[]): number {
  return files.reduce((total, { size }) => total + size, 0)
}
