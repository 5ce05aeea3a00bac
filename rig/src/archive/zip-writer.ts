import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import { collectChunks, type Chunks } from './byte-source'

export interface ZipInput {
  name: string
  chunks: Chunks
  isCompressed: boolean
}

/** Continues from `previousCrc`, which is 0 for the first bytes. */
export type ComputeCrc32 = (bytes: Uint8Array, previousCrc: number) => number

/** Every chunk costs its consumer a write, so headers and small entries are joined. */
const MIN_CHUNK_BYTES = 256 * 1024

/** Reads input only as the consumer takes output, so memory use stays flat. */
export async function* writeZip(
  entries: AsyncIterable<ZipInput> | Iterable<ZipInput>,
  computeCrc32?: ComputeCrc32
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = []
  let outputBytes = 0
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    output.push(chunk)
    outputBytes += chunk.length
  })
  for await (const { name, chunks, isCompressed } of entries) {
    const entry = isCompressed
      ? new ZipDeflate(name, { level: 3 })
      : createStoredEntry(name, computeCrc32)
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

function createStoredEntry(name: string, computeCrc32?: ComputeCrc32): ZipPassThrough {
  return computeCrc32 ? new StoredEntry(name, computeCrc32) : new ZipPassThrough(name)
}

/** An uncompressed entry that takes its checksum from `computeCrc32` instead of fflate. */
class StoredEntry extends ZipPassThrough {
  constructor(
    name: string,
    private readonly computeCrc32: ComputeCrc32
  ) {
    super(name)
    this.crc = 0
  }

  override push(chunk: Uint8Array<ArrayBuffer>, isFinal = false): void {
    this.crc = this.computeCrc32(chunk, this.crc)
    this.size += chunk.length
    this.process(chunk, isFinal)
  }
}
