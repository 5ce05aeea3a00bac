import { MAX_ARENA_BYTES } from '../../protocol/limits'
import { Refusal } from '../../protocol/runtime'
import { allocateObject, closeRegion, releaseRegion } from './arena'
import { PayloadReader } from './payload-reader'
import { readNewId, Registry } from './registry'

const MAX_RESOURCES = 256
const RESOURCE_OVERHEAD_BYTES = 256

const resources = new Registry<Resource>(MAX_RESOURCES)

/** Uploaded bytes. Uploads only append, so a complete resource never changes. */
export class Resource {
  pointer: usize
  region: usize = 0
  uploadedBytes: i32 = 0
  /** The client holds the first reference. */
  referenceCount: i32 = 1

  constructor(
    public id: i32,
    public byteLength: i32
  ) {
    this.pointer = allocateObject(usize(byteLength), idof<ArrayBuffer>())
  }

  release(): void {
    if (--this.referenceCount === 0) releaseRegion(this.region)
  }
}

/** Returns null if the resource is unknown or incomplete. The caller must `release` it. */
export function retainResource(id: i32): Resource | null {
  const resource = resources.findItem(id)
  if (!resource || resource.uploadedBytes < resource.byteLength) return null
  resource.referenceCount++
  return resource
}

export function createResource(payload: PayloadReader): void {
  const id = readNewId(payload)
  const byteLength = payload.readI32InRange(0, MAX_ARENA_BYTES)
  if (!resources.openItemRegion(id, i64(byteLength) + RESOURCE_OVERHEAD_BYTES, payload)) return
  const resource = new Resource(id, byteLength)
  resource.region = closeRegion()
  resources.addItem(id, resource)
}

export function appendResource(payload: PayloadReader): void {
  const resource = resources.requireItem(payload.readI32(), payload)
  if (!resource) return
  const byteLength = payload.remainingBytes
  if (byteLength > resource.byteLength - resource.uploadedBytes) {
    payload.refuse(Refusal.InvalidPayload)
    return
  }
  const destination = resource.pointer + usize(resource.uploadedBytes)
  memory.copy(destination, payload.readBytes(byteLength), usize(byteLength))
  resource.uploadedBytes += byteLength
}

export function releaseResources(payload: PayloadReader): void {
  const firstId = payload.readI32()
  const lastId = payload.readI32()
  if (!payload.isValid) return
  for (let index = resources.count - 1; index >= 0; index--) {
    const resource = resources.getItem(index)
    if (resource.id < firstId || resource.id > lastId) continue
    resources.removeItem(index)
    resource.release()
  }
}
