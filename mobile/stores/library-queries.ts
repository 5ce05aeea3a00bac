import {
  filterLibraryFiles,
  sortLibraryFiles,
  type LibraryFilter,
} from '@tonekiln/rig/library/library-search'
import type { ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import { listContentHashes } from '@tonekiln/rig/model/preset-queries'
import { useMemo } from 'react'
import { getDrafts } from './drafts'
import { listOrderedPresets } from './preset-queries'
import type { RecordMap } from './record-map'
import { getRecords, useRecords, useRecordsStore } from './records'

const hashIndexCache = new WeakMap<RecordMap<'modelFile'>, Map<string, ModelFile>>()

export function findLibraryFile(contentHash: string): ModelFile | undefined {
  return getHashIndex(getRecords('modelFile')).get(contentHash)
}

/** Undefined while the file is not in the library. */
export function useLibraryFile(contentHash: string | undefined): ModelFile | undefined {
  return useRecordsStore(({ modelFile }) =>
    contentHash ? getHashIndex(modelFile).get(contentHash) : undefined
  )
}

export function useLibraryFilesByHash(): ReadonlyMap<string, ModelFile> {
  return getHashIndex(useRecords('modelFile'))
}

export function useLibraryFiles({ query, fileKind }: LibraryFilter = {}): ModelFile[] {
  const filesByHash = useLibraryFilesByHash()
  const files = useMemo(() => sortLibraryFiles(filesByHash.values()), [filesByHash])
  return useMemo(() => filterLibraryFiles(files, { query, fileKind }), [files, query, fileKind])
}

/** The presets whose saved version or unsaved edits refer to the file. */
export function listPresetsUsingFile(contentHash: string): Preset[] {
  const usesFile = (preset?: Preset) => preset && listContentHashes(preset).includes(contentHash)
  return listOrderedPresets().filter(
    (preset) => usesFile(preset) || usesFile(getDrafts().get(preset.id))
  )
}

/** Two synced devices may each import one file. The record with the lowest id then stands for it. */
function getHashIndex(records: RecordMap<'modelFile'>): Map<string, ModelFile> {
  const cachedIndex = hashIndexCache.get(records)
  if (cachedIndex) return cachedIndex
  const index = new Map<string, ModelFile>()
  for (const file of records.values()) {
    const duplicate = index.get(file.contentHash)
    if (!duplicate || file.id < duplicate.id) index.set(file.contentHash, file)
  }
  hashIndexCache.set(records, index)
  return index
}
