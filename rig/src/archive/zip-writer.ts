import { Zip, ZipDeflate, ZipPassThrough } from 'fflate'
import type { Chunks } from './byte-source'

export interface ZipInput {
  name: string
  chunks: Chunks
  isCompressed: boolean
}

/** Reads one input chunk for each that the consumer takes, so memory use stays flat. */
export async function* writeZip(
  entries: AsyncIterable<ZipInput> | Iterable<ZipInput>
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = []
  const zip = new Zip((error, chunk) => {
    if (error) throw error
    output.push(chunk)
  })
  for await (const { name, chunks, isCompressed } of entries) {
    const entry = isCompressed ? new ZipDeflate(name, { level: 3 }) : new ZipPassThrough(name)
    zip.add(entry)
    for await (const chunk of chunks) {
      entry.push(chunk)
      yield* output.splice(0)
    }
    entry.push(new Uint8Array(0), true)
  }
  zip.end()
  yield* output
}
