import { UserError } from '@tonekiln/rig/user-error'
import { getResourceKey, type ResourceRequest } from '../compiler/compile-preset'
import type { EngineConnection } from './connection'

export interface PreparedResource {
  bytes: Uint8Array
  /** The analog level of a full-scale input, if the capture states it. */
  inputLevelDbu?: number
}

/** Resolves with undefined if the file is missing on this device. */
export type LoadResource = (request: ResourceRequest) => Promise<PreparedResource | undefined>

export interface UploadedResource {
  id: number
  inputLevelDbu?: number
}

/** Uploads each capture and impulse response once, for all the loaded presets that use it. */
export class ResourceCache {
  private readonly uploads = new Map<string, Promise<UploadedResource | undefined>>()

  constructor(
    private readonly connection: EngineConnection,
    private readonly loadResource: LoadResource,
    private readonly reportUnreadableFile: (request: ResourceRequest, error: unknown) => void
  ) {}

  /** Resolves with undefined if the file is missing or unreadable. */
  getResource(request: ResourceRequest): Promise<UploadedResource | undefined> {
    const key = getResourceKey(request)
    const upload = this.uploads.get(key) ?? this.uploadResource(key, request)
    this.uploads.set(key, upload)
    return upload
  }

  releaseUnused(keysInUse: Set<string>): void {
    for (const [key, upload] of this.uploads) {
      if (keysInUse.has(key)) continue
      this.uploads.delete(key)
      void upload.then((resource) => resource && this.connection.releaseResource(resource.id))
    }
  }

  /** Only invalid content is remembered as a failure: a missing file may arrive later. */
  private async uploadResource(key: string, request: ResourceRequest) {
    let prepared: PreparedResource | undefined
    try {
      prepared = await this.loadResource(request)
      if (prepared) {
        const id = await this.connection.uploadResource(prepared.bytes)
        return { id, inputLevelDbu: prepared.inputLevelDbu }
      }
      this.uploads.delete(key)
    } catch (error) {
      if (!(error instanceof UserError)) this.uploads.delete(key)
      if (prepared) throw error
      this.reportUnreadableFile(request, error)
    }
    return undefined
  }
}
