import { openPresetFile, PRESET_FILE_EXTENSION } from '@tonekiln/rig/presets/preset-file'
import { File } from 'expo-file-system'
import { Platform } from 'react-native'
import { importPresetFiles } from '@/components/presets/preset-actions'
import { createFileSource, createScratchDirectory } from '@/services/storage/native-files'
import type { PickedFile } from '@/services/storage/storage-services'
import { importFiles } from '@/stores/library-import'
import { listBankContents } from '@/stores/preset-queries'
import { startApp } from './start-app'

/** Imports a file that the player opened with Tonekiln from another app on a phone. */
export async function importOpenedFile(uri: string): Promise<void> {
  const original = new File(uri)
  // Android's content URIs allow no random access.
  const copy = new File(createScratchDirectory(), 'opened')
  await original.copy(copy)
  try {
    await startApp()
    const file = { name: original.name, ...createFileSource(copy) }
    if (await isPresetFile(file)) await importPresetFiles([file], listBankContents()[0].bank.id)
    else await importFiles([file])
  } finally {
    copy.delete()
    // iOS hands over a copy in the app's own inbox, and never removes it.
    if (Platform.OS === 'ios' && original.parentDirectory.name === 'Inbox') original.delete()
  }
}

/** A content URI may not contain the file's name. */
async function isPresetFile(file: PickedFile): Promise<boolean> {
  if (file.name.endsWith(PRESET_FILE_EXTENSION)) return true
  return openPresetFile(file).then(
    () => true,
    () => false
  )
}
