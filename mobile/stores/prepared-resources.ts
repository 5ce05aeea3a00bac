import type { PreparedResource } from '@tonekiln/engine/client/resource-cache'
import type { ResourceRequest } from '@tonekiln/engine/compiler/compile-preset'
import { ENGINE_BUILD_ID } from '@tonekiln/engine/generated/build-id'
import type { ModelFile } from '@tonekiln/rig/model/library'
import { listContentHashes } from '@tonekiln/rig/model/preset-queries'
import { create } from 'zustand'
import { readMedia } from '@/db/media'
import { getServices } from '@/services/services'
import { useEditorStore } from './editor'
import { findLibraryFile } from './library-queries'
import { listRecords } from './records'

const CACHE_DIRECTORY = 'prepared'
/** Enough to go back and forth in a picker. The engine holds the resources that are playing. */
const MAX_RECENT_RESOURCES = 12

const recentResources = new Map<string, Uint8Array>()

/** By content hash, whether the last load found the file's record and not its media. */
const useMissingMedia = create<Partial<Record<string, boolean>>>(() => ({}))

export function useIsMediaMissing(contentHash = ''): boolean {
  return useMissingMedia((missingMedia) => missingMedia[contentHash] ?? false)
}

/** Resolves with undefined while the file's record or its media is not on this device. */
export async function loadPreparedResource(
  request: ResourceRequest,
  sampleRate: number
): Promise<PreparedResource | undefined> {
  const file = findLibraryFile(request.file.contentHash)
  if (!file) return undefined
  const path = getCachePath(request, sampleRate)
  const bytes =
    recentResources.get(path) ??
    (await readCachedResource(path)) ??
    (await prepareAndCache(request, file, sampleRate))
  useMissingMedia.setState({ [file.contentHash]: !bytes })
  if (!bytes) return undefined
  cacheInMemory(path, bytes)
  return { bytes, inputLevelDbu: file.inputLevelDbu }
}

/** Keeps only what this build has prepared for files that a preset uses. */
export async function prunePreparedResources(): Promise<void> {
  const { files } = getServices()
  const presets = [useEditorStore.getState().preset, ...listRecords('preset')]
  const hashesInUse = new Set(presets.flatMap(listContentHashes))
  for (const name of await files.list(CACHE_DIRECTORY)) {
    const [buildId, contentHash] = name.split('-')
    if (buildId === ENGINE_BUILD_ID && hashesInUse.has(contentHash)) continue
    await files.remove(`${CACHE_DIRECTORY}/${name}`)
  }
}

/** A capture is prepared for a size and plays at any rate; an impulse response is the reverse. */
function getCachePath({ file, fileKind, size }: ResourceRequest, sampleRate: number): string {
  const variant = fileKind === 'capture' ? `size${size}` : `rate${sampleRate}`
  return `${CACHE_DIRECTORY}/${ENGINE_BUILD_ID}-${file.contentHash}-${variant}`
}

async function readCachedResource(path: string): Promise<Uint8Array | undefined> {
  const source = await getServices().files.open(path)
  return source?.read(0, source.size)
}

async function prepareAndCache(request: ResourceRequest, file: ModelFile, sampleRate: number) {
  const { files, jobs } = getServices()
  const bytes = await readMedia(file.contentHash)
  if (!bytes) return undefined
  const { fileKind, size } = request
  const resource = await jobs.runJob('prepareResource', {
    request: { fileKind, size, sampleRate },
    file: { bytes, details: file },
  })
  // A full disk must not cost the sound.
  await files
    .write(getCachePath(request, sampleRate), [resource.bytes])
    .catch((error: unknown) => console.warn('Caching a prepared resource failed', error))
  return resource.bytes
}

function cacheInMemory(path: string, bytes: Uint8Array): void {
  recentResources.delete(path)
  recentResources.set(path, bytes)
  const [oldestPath] = recentResources.keys()
  if (recentResources.size > MAX_RECENT_RESOURCES) recentResources.delete(oldestPath)
}
