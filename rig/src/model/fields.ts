import { v4 as createUuid } from 'uuid'
import { z } from 'zod'
import { MAX_NAME_LENGTH, MAX_SCENES, MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '../limits'
import { UserError } from '../user-error'

export const idSchema = z.uuid()
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Limit: ${MAX_NAME_LENGTH} characters`)
/** Milliseconds since the Unix epoch. Untouched defaults are stamped 0. */
export const timestampSchema = z.int().nonnegative()
/** Identifies a media file (see content-hash.ts) and names it in the file store. */
export const contentHashSchema = z.string().regex(/^[0-9a-f]{64}$/)
export const tempoSchema = z.number().min(MIN_TEMPO_BPM).max(MAX_TEMPO_BPM)
export const sceneIndexSchema = z.int().min(1).max(MAX_SCENES)
export const levelSchema = z.number().min(-60).max(12)
export const panSchema = z.number().min(-100).max(100)

export const recordSchema = z.object({ id: idSchema, updatedAt: timestampSchema })

export function createId(): string {
  return createUuid()
}

export function parseName(name: string): string {
  const result = nameSchema.safeParse(name)
  if (!result.success) throw new UserError(result.error.issues[0].message)
  return result.data
}

/** Validates data from outside the app. `subject` opens the refusal, as in "This preset". */
export function parseExternalData<Output>(
  schema: z.ZodType<Output>,
  data: unknown,
  subject: string
): Output {
  const result = schema.safeParse(data)
  if (result.success) return result.data
  const { path, message } = result.error.issues[0]
  const location = path.length > 0 ? ` (at ${path.join('.')})` : ''
  throw new UserError(`${subject} can't be used: ${message}${location}`)
}
