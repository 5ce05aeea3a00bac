import { z } from 'zod'
import { MAX_BACKING_TRACK_SECONDS, MAX_LOOP_TRACKS } from '../limits'
import {
  contentHashSchema,
  idSchema,
  levelSchema,
  nameSchema,
  recordSchema,
  sceneIndexSchema,
} from './fields'

export const MAX_KEY_SHIFT = 12
export const MIN_TEMPO_PERCENT = 50
export const MAX_TEMPO_PERCENT = 150
export const MAX_CUES = 64

const trackTimeSchema = z.number().min(0).max(MAX_BACKING_TRACK_SECONDS)
const cueSchema = z.object({ id: idSchema, timeSec: trackTimeSchema, sceneIndex: sceneIndexSchema })

/** Its media is a stereo 32-bit float WAV file. */
export const loopSchema = recordSchema.extend({
  /** Counts from 1. */
  trackIndex: z.int().min(1).max(MAX_LOOP_TRACKS),
  contentHash: contentHashSchema,
  sampleRate: z.int().positive(),
  frameCount: z.int().positive(),
  tempoBpm: z.number().positive(),
  /** In quarter notes. */
  lengthBeats: z.number().positive(),
})

/** Its media is the imported file. Times are in seconds of the unstretched track. */
export const backingTrackSchema = recordSchema.extend({
  name: nameSchema,
  contentHash: contentHashSchema,
  durationSec: trackTimeSchema.positive(),
  levelDb: levelSchema,
  keyShift: z.int().min(-MAX_KEY_SHIFT).max(MAX_KEY_SHIFT),
  tempoPct: z.int().min(MIN_TEMPO_PERCENT).max(MAX_TEMPO_PERCENT),
  isLooping: z.boolean(),
  loopStart: trackTimeSchema,
  loopEnd: trackTimeSchema,
  /** In time order. */
  cues: z.array(cueSchema).max(MAX_CUES),
})

export type Loop = z.infer<typeof loopSchema>
export type BackingTrack = z.infer<typeof backingTrackSchema>
export type Cue = z.infer<typeof cueSchema>

/** A track's record has the same id on every device, so that sync keeps one loop for each. */
export function getLoopId(trackNumber: number): string {
  return `6c6f6f70-0000-4000-8000-${String(trackNumber).padStart(12, '0')}`
}
