import { contentHashSchema } from '../model/fields'

/** The media file that a record owns. `record` may be unvalidated, or null for a delete. */
export function findContentHash(record: unknown): string | undefined {
  if (typeof record !== 'object' || record === null || !('contentHash' in record)) return undefined
  return contentHashSchema.safeParse(record.contentHash).data
}

export function listOwnedHashes(records: unknown[]): string[] {
  return [...new Set(records.flatMap((record) => findContentHash(record) ?? []))]
}
