import { z } from 'zod'
import { MEGABYTE } from '../limits'
import { contentHashSchema, idSchema, timestampSchema } from '../model/fields'

export const MAX_SYNC_PAGE_CHANGES = 2000
/** A page ends with the change that takes it past this many characters of JSON. */
export const SYNC_PAGE_LENGTH = 4 * MEGABYTE
export const MAX_SYNC_REQUEST_BYTES = 24 * MEGABYTE
export const MEDIA_UPLOAD_FIELD = 'media'

/**
 * The server stores a record unread, so it can relay those of a newer app. null is a delete. An
 * object schema would copy every record of a page.
 */
const recordDataSchema = z.custom<object | null>(
  (data) => typeof data === 'object' && !Array.isArray(data)
)

const syncChangeSchema = z.object({
  kind: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: z.string().min(1).max(64),
  updatedAt: timestampSchema,
  data: recordDataSchema,
})

const revisionSchema = z.coerce.number().int().nonnegative()

const replicaShape = {
  /** Names one install's copy of one account's data. */
  replicaId: idSchema,
  /** The highest revision that the replica has pulled. */
  cursor: revisionSchema.default(0),
}

export const pullQuerySchema = z
  .object({
    ...replicaShape,
    /** The pull leaves out what `replicaId` wrote after this revision. */
    baseRevision: revisionSchema,
    /** Narrows the pull to one record. */
    id: syncChangeSchema.shape.id,
  })
  .partial({ replicaId: true, baseRevision: true, id: true })

export const pullResponseSchema = z.object({
  changes: z.array(syncChangeSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
})

const pushedChangeSchema = syncChangeSchema.extend({
  /** The device's clock at the edit, if not `updatedAt`. 0 never replaces a stored record. */
  editedAt: timestampSchema.optional(),
  /** A string is the record as JSON, which spares both sides a page of nested objects. */
  data: z.union([z.string(), recordDataSchema]),
})

export const pushRequestSchema = z.object({
  ...replicaShape,
  /** The device's clock when it sent the request. */
  sentAt: timestampSchema,
  changes: z.array(pushedChangeSchema).max(MAX_SYNC_PAGE_CHANGES),
})

export const pushResponseSchema = z.object({
  acceptedCount: z.int(),
  /** The accepted changes have the revisions after this one. */
  baseRevision: z.int(),
})

export const mediaListSchema = z.object({
  contentHashes: z.array(contentHashSchema).max(MAX_SYNC_PAGE_CHANGES),
})

export type SyncChange = z.infer<typeof syncChangeSchema>
export type PushedChange = z.infer<typeof pushedChangeSchema>
export type PullQuery = z.infer<typeof pullQuerySchema>
export type PushRequest = z.infer<typeof pushRequestSchema>
export type PushResponse = z.infer<typeof pushResponseSchema>
