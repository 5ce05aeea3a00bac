import { z } from 'zod'
import { MAX_NAME_LENGTH } from '../limits'
import { contentHashSchema, idSchema } from '../model/fields'
import { fileDetailsSchema } from '../model/library'

export const toneQuerySchema = z.object({
  q: z.string().max(MAX_NAME_LENGTH).default(''),
  /** `amp` matches both capture architectures, and the empty string every kind. */
  kind: z.enum(['', 'amp', ...fileDetailsSchema.shape.kind.options]).default(''),
  page: z.coerce.number().int().min(1).max(100_000).default(1),
})

const toneSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: fileDetailsSchema.shape.kind,
  architecture: z.string(),
  sampleRate: z.int(),
  maker: z.string(),
  gear: z.string().nullable(),
  licence: z.string(),
  sizeBytes: z.int(),
  contentHash: contentHashSchema,
})

export const tonePageSchema = z.object({ tones: z.array(toneSchema), nextPage: z.int().nullable() })

export type ToneQuery = z.infer<typeof toneQuerySchema>
export type Tone = z.infer<typeof toneSchema>
export type TonePage = z.infer<typeof tonePageSchema>
