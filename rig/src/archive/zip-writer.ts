import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { collectChunks, type Chunks } from './byte-source'

export interface ZipInput {
  name: string
  chunks: Chunks
  isCompressed: boolean
}

/** Every chunk costs its consumer a write, so headers and small entries are joined. */
const MIN_CHUNK_BYTES = 256 * 1024

/** Reads input only as the consumer takes output, so memory use stays flat. */
export async function* writeZip(
  entries: AsyncIterable<ZipInput> | Iterable<ZipInput>
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = []
  let outputBytes = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    output.push(chunk)
    outputBytes += chunk.length
  })
  for await (const { name, chunks, isCompressed } of entries) {
    const entry = isCompressed ? new ZipDeflate(name, { level: 3 }) : new ZipPassThrough(name)
    zip.add(entry)
    for await (const chunk of chunks) {
      entry.push(chunk)
      if (outputBytes < MIN_CHUNK_BYTES) continue
      outputBytes = 0
      const parts = output.splice(0)
      yield parts.length === 1 ? parts[0] : collectChunks(parts)
    }
    entry.push(new Uint8Array(0), true)
  }
  zip.end()
  yield collectChunks(output)
}
