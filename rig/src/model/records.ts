import type { z } from 'zod'
import { bankSchema, modelFileSchema } from './library'
import { globalMappingSchema } from './midi-mapping'
import { backingTrackSchema, loopSchema } from './practice'
import { presetSchema } from './preset'
import { setlistSchema } from './setlist'
import { settingRecordSchema } from './settings'

/**
 * Everything that is stored, backed up and synced. A preset is one record with its paths, blocks,
 * scenes and mappings, so that no merge can combine halves of two versions. A record with a
 * `contentHash` owns that media file.
 */
export const RECORD_SCHEMAS = {
  bank: bankSchema,
  preset: presetSchema,
  modelFile: modelFileSchema,
  midiMapping: globalMappingSchema,
  loop: loopSchema,
  backingTrack: backingTrackSchema,
  setlist: setlistSchema,
  setting: settingRecordSchema,
}

export type RecordKind = keyof typeof RECORD_SCHEMAS
export type RecordOf<Kind extends RecordKind> = z.infer<(typeof RECORD_SCHEMAS)[Kind]>

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[]
