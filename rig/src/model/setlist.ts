import { z } from 'zod'
import { idSchema, nameSchema, recordSchema } from './fields'

const setlistItemSchema = z.object({
  id: idSchema,
  presetId: idSchema,
  /** Makes the item a song. Without it the item shows its preset's name. */
  title: nameSchema.optional(),
  backingTrackId: idSchema.optional(),
})

export const setlistSchema = recordSchema.extend({
  name: nameSchema,
  items: z.array(setlistItemSchema),
})

export type SetlistItem = z.infer<typeof setlistItemSchema>
export type Setlist = z.infer<typeof setlistSchema>
