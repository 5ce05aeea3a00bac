import type { ByteSource } from './byte-source'
import { MAX_BATCH_BYTES } from './file-batches'

const DEFAULT_PAGE_BYTES = 512 * 1024
/** Covers a batch of entries that are read concurrently. */
const MAX_PAGE_COUNT = MAX_BATCH_BYTES / DEFAULT_PAGE_BYTES + 2

/** Serves each read that lies within one page from a cache, since a file read has a fixed cost. */
export function createBufferedSource(
  source: ByteSource,
  pageBytes = DEFAULT_PAGE_BYTES
): ByteSource {
  const pagesByOffset = new Map<number, Promise<Uint8Array>>()

  function readPage(offset: number): Promise<Uint8Array> {
    const cachedPage = pagesByOffset.get(offset)
    if (cachedPage) return cachedPage
    const [oldestOffset] = pagesByOffset.keys()
    if (pagesByOffset.size === MAX_PAGE_COUNT) pagesByOffset.delete(oldestOffset)
    const page = source.read(offset, Math.min(pageBytes, source.size - offset))
    pagesByOffset.set(offset, page)
    page.catch(() => pagesByOffset.delete(offset))
    return page
  }

  return {
    size: source.size,
    async read(offset, length) {
      const start = offset % pageBytes
      if (start + length > pageBytes) return source.read(offset, length)
      return (await readPage(offset - start)).subarray(start, start + length)
    },
  }
}
