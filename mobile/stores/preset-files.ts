import type { ByteSource } from '@tonekiln/rig/archive/byte-source'
import { editPreset } from '@tonekiln/rig/edits/edit-preset'
import { createFileReference, type ModelFile } from '@tonekiln/rig/model/library'
import type { Preset } from '@tonekiln/rig/model/preset'
import { listBlocks } from '@tonekiln/rig/model/preset-queries'
import {
  openPresetFile,
  PRESET_FILE_EXTENSION,
  writePresetFile,
} from '@tonekiln/rig/presets/preset-file'
import { UserError } from '@tonekiln/rig/user-error'
import { openMedia } from '@/db/media'
import { getServices } from '@/services/services'
import { addStagedFiles, discardStagedFiles, stageLibraryFile } from './library'
import { findLibraryFile } from './library-queries'
import { appendPreset, getWorkingPreset } from './presets'
import { updateRecords } from './records'

/** Exports the preset with its unsaved edits. Resolves to the names of files that are missing. */
export async function exportPreset(presetId: string): Promise<{ missingNames: string[] }> {
  const preset = getWorkingPreset(presetId)
  const references = listBlocks(preset).flatMap(({ file }) => file ?? [])
  const files: Parameters<typeof writePresetFile>[1] = []
  const missingNames: string[] = []
  for (const [contentHash, reference] of new Map(
    references.map((file) => [file.contentHash, file])
  )) {
    const content = await openMedia(contentHash)
    if (content) files.push({ ...reference, ...findLibraryFile(contentHash), content })
    else missingNames.push(reference.name)
  }
  const fileName = `${preset.name}${PRESET_FILE_EXTENSION}`
  const chunks = writePresetFile(preset, files)
  // With a zip MIME type, Android would append ".zip" to the name.
  await getServices().fileExchange.exportFile(fileName, 'application/octet-stream', chunks)
  return { missingNames }
}

/** Adds the preset under a new id together with its files, or changes nothing. */
export async function importPreset(source: ByteSource, bankId: string): Promise<Preset> {
  const { preset, files } = await openPresetFile(source)
  const stagedFiles: ModelFile[] = []
  try {
    for (const { readBytes, contentHash, ...label } of files) {
      const stagedFile = await stageLibraryFile({ ...label, bytes: await readBytes() })
      stagedFiles.push(stagedFile)
      if (stagedFile.contentHash !== contentHash) {
        throw new UserError(`This preset file is damaged: "${label.name}" has been changed.`)
      }
    }
    return await updateRecords((batch) => {
      const libraryFiles = addStagedFiles(batch, stagedFiles).map(({ file }) => file)
      return appendPreset(batch, linkFiles(preset, libraryFiles), bankId)
    })
  } catch (error) {
    await discardStagedFiles(stagedFiles)
    throw error
  }
}

function linkFiles(preset: Preset, files: ModelFile[]): Preset {
  return editPreset(preset, (draft) => {
    for (const block of listBlocks(draft)) {
      const file = files.find(({ contentHash }) => contentHash === block.file?.contentHash)
      if (file) block.file = createFileReference(file)
    }
  })
}
