import { computeContentHash } from '@tonekiln/rig/content-hash'
import { createId, parseName } from '@tonekiln/rig/model/fields'
import type { ModelFile } from '@tonekiln/rig/model/library'
import { UserError } from '@tonekiln/rig/user-error'
import { releaseMedia, releaseMediaFiles, storeHashedMedia } from '@/db/media'
import { createTaskQueue } from '@/lib/task-queue'
import { getServices } from '@/services/services'
import { findLibraryFile, listPresetsUsingFile } from './library-queries'
import { listRecords, updateRecords, type RecordBatch } from './records'

export interface LibraryImport {
  name: string
  bytes: Uint8Array
  /** Set for a download from the tone library. */
  remoteId?: string
  /** These two take precedence over the file's metadata. */
  maker?: string
  gear?: string
}

export interface ImportedFile {
  file: ModelFile
  isDuplicate: boolean
}

/** Keeps an import to one worker, so that it cannot delay the files of a preset that is opening. */
const enqueueInspection = createTaskQueue()

export async function importLibraryFile(request: LibraryImport): Promise<ImportedFile> {
  const [importedFile] = await commitStagedFiles([await stageLibraryFile(request)])
  return importedFile
}

/** Adds the files in one transaction. If that fails, their media is removed again. */
export async function commitStagedFiles(files: ModelFile[]): Promise<ImportedFile[]> {
  try {
    return await updateRecords((batch) => addStagedFiles(batch, files))
  } catch (error) {
    await discardStagedFiles(files)
    throw error
  }
}

/** Validates the file and stores its media. Returns its record, which may not be stored yet. */
export async function stageLibraryFile(request: LibraryImport): Promise<ModelFile> {
  const contentHash = await computeContentHash([request.bytes], getServices().computeSha256)
  const file = findLibraryFile(contentHash) ?? (await createFileRecord(request, contentHash))
  // A synced record can arrive before its media, so a duplicate may still supply it.
  await storeHashedMedia(contentHash, request.bytes)
  return file
}

export function addStagedFiles(batch: RecordBatch, files: ModelFile[]): ImportedFile[] {
  const addedFiles = new Map<string, ModelFile>()
  return files.map((file) => {
    const existingFile = findLibraryFile(file.contentHash) ?? addedFiles.get(file.contentHash)
    if (existingFile) return { file: existingFile, isDuplicate: true }
    addedFiles.set(file.contentHash, file)
    batch.put('modelFile', file)
    return { file, isDuplicate: false }
  })
}

export function discardStagedFiles(files: ModelFile[]): Promise<void> {
  return releaseMediaFiles(files.map(({ contentHash }) => contentHash))
}

export function renameLibraryFile(contentHash: string, name: string): Promise<void> {
  return updateRecords((batch) => {
    for (const file of listFileRecords(contentHash)) {
      batch.put('modelFile', { ...file, name: parseName(name) })
    }
  })
}

export async function deleteLibraryFile(contentHash: string): Promise<void> {
  await updateRecords((batch) => {
    const presetNames = listPresetsUsingFile(contentHash).map(({ name }) => name)
    if (presetNames.length > 0)
      throw new UserError(`This file is used by: ${presetNames.join(', ')}`)
    for (const { id } of listFileRecords(contentHash)) batch.remove('modelFile', id)
  })
  await releaseMedia(contentHash)
}

/** More than one only if two synced devices each imported the file. */
function listFileRecords(contentHash: string): ModelFile[] {
  return listRecords('modelFile').filter((file) => file.contentHash === contentHash)
}

async function createFileRecord(request: LibraryImport, contentHash: string): Promise<ModelFile> {
  const { name, bytes, remoteId, maker, gear } = request
  const details = await enqueueInspection(() =>
    getServices().jobs.runJob('inspectLibraryFile', { bytes })
  )
  return {
    ...details,
    id: createId(),
    name: parseName(name),
    maker: maker || details.maker,
    gear: gear || details.gear,
    contentHash,
    sizeBytes: bytes.length,
    source: remoteId === undefined ? 'import' : 'online',
    remoteId,
    createdAt: Date.now(),
    updatedAt: 0,
  }
}
