import type { ComputeCrc32 } from '@tonekiln/rig/archive/zip-writer'
import { engineModule } from '@/modules/tonekiln-audio'

export const computeCrc32: ComputeCrc32 | undefined = (bytes, previousCrc) =>
  // An empty array may have no memory for native code to point to.
  bytes.length === 0 ? previousCrc : engineModule.computeCrc32(bytes, previousCrc)
