import { z } from 'zod'
import { MAX_LOOP_TRACKS } from '../limits'
import { contentHashSchema, nameSchema, recordSchema, sceneIndexSchema } from './fields'

export const loopSchema = recordSchema.extend({
  trackIndex: z.int().min(1).max(MAX_LOOP_TRACKS),
  contentHash: contentHashSchema,
  lengthBeats: z.number().positive(),
})

export const backingTrackSchema = recordSchema.extend({
  name: nameSchema,
  contentHash: contentHashSchema,
  keyShift: z.int().min(-12).max(12),
  tempoPct: z.int().min(50).max(150),
  loopStart: z.number().nonnegative().optional(),
  loopEnd: z.number().nonnegative().optional(),
  cues: z.array(z.object({ timeSec: z.number().nonnegative(), sceneIndex: sceneIndexSchema })),
})

export type Loop = z.infer<typeof loopSchema>
export type BackingTrack = z.infer<typeof backingTrackSchema>
