import { z } from 'zod'
import { contentHashSchema, nameSchema, recordSchema, timestampSchema } from './fields'
import type { FileReference } from './preset'

/** What the engine's readers learn from a capture or an impulse response. */
export const fileDetailsSchema = z.object({
  kind: z.enum(['amp_a1', 'amp_a2', 'ir']),
  /** As shown to the player: "A1 Standard", "LSTM 1×16", "Stereo IR". */
  architecture: z.string().max(100),
  sampleRate: z.int().positive(),
  maker: nameSchema.optional(),
  gear: nameSchema.optional(),
  /** Captures: measured on the reference signal at import, not read from metadata. */
  loudnessDb: z.number().optional(),
  /** Captures: the analog level of a full-scale input, where the file states it. */
  inputLevelDbu: z.number().optional(),
  /** Captures: whether the file offers more than one size. */
  isSlimmable: z.boolean().optional(),
  /** Impulse responses: the length before trimming. */
  durationSeconds: z.number().nonnegative().optional(),
})

export const modelFileSchema = recordSchema.extend({
  ...fileDetailsSchema.shape,
  name: nameSchema,
  contentHash: contentHashSchema,
  sizeBytes: z.int().nonnegative(),
  source: z.enum(['import', 'online']),
  remoteId: z.string().max(100).optional(),
  createdAt: timestampSchema,
})

export const bankSchema = recordSchema.extend({ name: nameSchema, position: z.number() })

export type FileDetails = z.infer<typeof fileDetailsSchema>
export type ModelFile = z.infer<typeof modelFileSchema>
export type Bank = z.infer<typeof bankSchema>

export function createFileReference({ id, contentHash, name }: ModelFile): FileReference {
  return { modelFileId: id, contentHash, name }
}
