import { engineModule } from '@/modules/tonekiln-audio'
import { removeScratchDirectories } from './native-files'
import type { StorageServices } from './storage-services'

/** Removes the last run's scratch files, and returns the services that only phones have. */
export function startPhoneStorage(): Partial<StorageServices> {
  removeScratchDirectories()
  return { computeCrc32 }
}

function computeCrc32(bytes: Uint8Array, previousCrc: number): number {
  // An empty array may have no memory for native code to point to.
  return bytes.length === 0 ? previousCrc : engineModule.computeCrc32(bytes, previousCrc)
}
