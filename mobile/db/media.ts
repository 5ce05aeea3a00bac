import type { ByteSource, Chunks } from '@tonekiln/rig/archive/byte-source'
import { createContentHasher } from '@tonekiln/rig/content-hash'
import { contentHashSchema } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import { createTaskQueue } from '@/lib/task-queue'
import { getServices } from '@/services/services'
import { createTemporaryPath } from '@/services/storage/file-paths'
import { convertWriteError } from '@/services/storage/storage-errors'
import { queryRows } from './client'

export interface StoredMedia {
  contentHash: string
  sizeBytes: number
}

const MEDIA_DIRECTORY = 'media'
const CONTENT_HASH_PATTERN = /\b[0-9a-f]{64}\b/g

/** Media is written before the row that names it, so cleanup spares what this run has handled. */
const pinnedHashes = new Set<string>()
/** Orders pinning against deletion. */
const enqueueTask = createTaskQueue()
const runningWrites = new Map<string, Promise<void>>()
/** Deletions that wait until `retainCount` is 0. */
const deferredHashes = new Set<string>()
let retainCount = 0
const storeListeners = new Set<(contentHash: string) => void>()

/** Reports each file that this device did not have before. Its record may be older than it. */
export function subscribeToStoredMedia(listener: (contentHash: string) => void): () => void {
  storeListeners.add(listener)
  return () => storeListeners.delete(listener)
}

/** Stores a file under its content hash. If that is not `expectedHash`, nothing is stored. */
export async function storeMedia(chunks: Chunks, expectedHash?: string): Promise<StoredMedia> {
  const { files, computeSha256 } = getServices()
  const temporaryPath = createTemporaryPath()
  const hasher = createContentHasher(computeSha256)
  await files.write(temporaryPath, hasher.addWhileReading(chunks))
  try {
    const contentHash = await hasher.finishHash()
    if (expectedHash !== undefined && contentHash !== expectedHash) {
      throw new UserError("A file is damaged: its contents don't match its checksum.")
    }
    if (!(await hasMedia(contentHash))) {
      await files.move(temporaryPath, getMediaPath(contentHash))
      reportStoredMedia(contentHash)
    }
    return { contentHash, sizeBytes: hasher.getByteCount() }
  } catch (error) {
    throw convertWriteError(error)
  } finally {
    await files.remove(temporaryPath)
  }
}

/** For content whose hash the caller has just computed. */
export async function storeHashedMedia(contentHash: string, bytes: Uint8Array): Promise<void> {
  if (!(await hasMedia(contentHash))) await writeMedia(contentHash, [bytes])
}

/** The caller has verified `contentHash`. Concurrent calls for one hash share a write. */
export function writeMedia(contentHash: string, chunks: Chunks): Promise<void> {
  const write =
    runningWrites.get(contentHash) ??
    getServices()
      .files.write(getMediaPath(contentHash), chunks)
      .then(() => reportStoredMedia(contentHash))
      .finally(() => runningWrites.delete(contentHash))
  runningWrites.set(contentHash, write)
  return write
}

/** A file that this finds stays until the next start or `releaseMedia`, so a row may name it. */
export async function hasMedia(contentHash: string): Promise<boolean> {
  await pinMedia([contentHash])
  return (await openMedia(contentHash)) !== undefined
}

/** As `hasMedia` for many files, with one directory listing. */
export async function listMissingMedia(contentHashes: string[]): Promise<string[]> {
  if (contentHashes.length === 0) return []
  await pinMedia(contentHashes)
  const storedHashes = new Set(await listMediaHashes())
  return contentHashes.filter((contentHash) => !storedHashes.has(contentHash))
}

export function openMedia(contentHash: string): Promise<ByteSource | undefined> {
  return getServices().files.open(getMediaPath(contentHash))
}

export async function readMedia(contentHash: string): Promise<Uint8Array | undefined> {
  const source = await openMedia(contentHash)
  return source?.read(0, source.size)
}

export function getMediaPath(contentHash: string): string {
  return `${MEDIA_DIRECTORY}/${contentHashSchema.parse(contentHash)}`
}

export async function listMediaHashes(): Promise<string[]> {
  const names = await getServices().files.list(MEDIA_DIRECTORY)
  return names.filter((name) => contentHashSchema.safeParse(name).success)
}

/** Deletes the file unless a row still names it. */
export function releaseMedia(contentHash: string): Promise<void> {
  return releaseMediaFiles([contentHash])
}

export function releaseMediaFiles(contentHashes: string[]): Promise<void> {
  for (const contentHash of contentHashes) pinnedHashes.delete(contentHash)
  return removeIfUnreferenced(contentHashes)
}

export async function removeUnreferencedMedia(): Promise<void> {
  await removeIfUnreferenced(await listMediaHashes())
}

/** Defers every deletion until `task` settles, for a task that reads files while rows change. */
export async function runWithRetainedMedia<Result>(task: () => Promise<Result>): Promise<Result> {
  retainCount++
  try {
    return await task()
  } finally {
    retainCount--
    await removeDeferredMedia().catch((error) => console.warn('Deleting media failed', error))
  }
}

function reportStoredMedia(contentHash: string): void {
  for (const listener of storeListeners) listener(contentHash)
}

async function removeDeferredMedia(): Promise<void> {
  const contentHashes = [...deferredHashes]
  deferredHashes.clear()
  if (contentHashes.length > 0) await removeIfUnreferenced(contentHashes)
}

function pinMedia(contentHashes: string[]): Promise<void> {
  return enqueueTask(async () => {
    for (const contentHash of contentHashes) pinnedHashes.add(contentHash)
  })
}

function removeIfUnreferenced(contentHashes: string[]): Promise<void> {
  return enqueueTask(async () => {
    const referencedHashes = await readReferencedHashes()
    for (const contentHash of contentHashes) {
      if (referencedHashes.has(contentHash) || pinnedHashes.has(contentHash)) continue
      if (retainCount > 0) deferredHashes.add(contentHash)
      else await getServices().files.remove(getMediaPath(contentHash))
    }
  })
}

/** Scans raw text, so that a row which this version cannot parse also keeps its media. */
async function readReferencedHashes(): Promise<Set<string>> {
  const rows = await queryRows<{ body: string }>(
    `SELECT body FROM records WHERE body IS NOT NULL
     UNION ALL SELECT body FROM drafts
     UNION ALL SELECT body FROM install_settings`
  )
  return new Set(rows.flatMap(({ body }) => body.match(CONTENT_HASH_PATTERN) ?? []))
}
