import type { ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import { listContentHashes } from '@tonekiln/rig/model/preset-queries'
import { UserError } from '@tonekiln/rig/user-error'
import { fromByteArray, toByteArray } from 'base64-js'
import { readLibraryFile } from './library'
import type { PluginState } from './state'

/** `content` becomes Base64 at the first save and stays so, because hosts save often. */
interface HeldFile {
  record: ModelFile
  content: Uint8Array | string
}

/** The instance's own copies of its captures and IRs, which outlive their deletion from the library. */
export class InstanceFiles {
  hasMissingFiles = false
  private files: HeldFile[]

  constructor(savedFiles: PluginState['files']) {
    this.files = savedFiles.map(({ record, data }) => ({ record, content: data }))
  }

  /** Keeps exactly the files that `presets` use, and takes new ones from the library. */
  holdFilesOf(presets: Preset[]): void {
    const contentHashes = [...new Set(presets.flatMap(listContentHashes))]
    this.files = contentHashes.flatMap((hash) => this.findFile(hash) ?? copyFromLibrary(hash) ?? [])
    this.hasMissingFiles = this.files.length < contentHashes.length
  }

  listRecords(): ModelFile[] {
    return this.files.map(({ record }) => record)
  }

  readFile(contentHash: string): { details: ModelFile; bytes: Uint8Array } | undefined {
    const file = this.findFile(contentHash)
    if (!file) return undefined
    return { details: file.record, bytes: decodeContent(file) }
  }

  encodeFiles(): PluginState['files'] {
    return this.files.map((file) => {
      if (typeof file.content !== 'string') file.content = fromByteArray(file.content)
      return { record: file.record, data: file.content }
    })
  }

  private findFile(contentHash: string): HeldFile | undefined {
    return this.files.find(({ record }) => record.contentHash === contentHash)
  }
}

function decodeContent({ record, content }: HeldFile): Uint8Array {
  if (typeof content !== 'string') return content
  // The WAV reader would play an IR that has lost its end.
  if (content.length !== 4 * Math.ceil(record.sizeBytes / 3)) {
    throw new UserError("The project's copy of it is damaged.")
  }
  return toByteArray(content)
}

function copyFromLibrary(contentHash: string): HeldFile | undefined {
  const file = readLibraryFile(contentHash)
  return file && { record: file.record, content: file.bytes }
}
