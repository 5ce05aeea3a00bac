import { z } from 'zod'
import { contentHashSchema } from '../model/fields'
import { RECORD_KINDS, type RecordKind, type RecordOf } from '../model/records'

export const BACKUP_FORMAT = 'tonekiln-backup'
export const BACKUP_VERSION = 1
export const BACKUP_MIME_TYPE = 'application/zip'
export const MANIFEST_ENTRY = 'manifest.json'

export type RecordsByKind = Record<RecordKind, RecordOf<RecordKind>[]>

export const itemCountsSchema = z.object(mapRecordKinds(() => z.int().nonnegative().default(0)))

/** The fields that every version keeps. */
export const manifestHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
})

export const manifestSchema = manifestHeaderSchema.extend({
  createdAt: z.iso.datetime(),
  itemCounts: itemCountsSchema,
  /** The content hash of every other entry, by entry name. */
  checksums: z.record(z.string(), contentHashSchema),
})

export type BackupManifest = z.infer<typeof manifestSchema>

export function getRecordsEntryName(kind: RecordKind): string {
  return `records/${kind}.json`
}

export function getMediaEntryName(contentHash: string): string {
  return `media/${contentHash}`
}

export function formatBackupFileName(createdAt: string): string {
  return `tonekiln-backup-${createdAt.split('T')[0]}.zip`
}

export function mapRecordKinds<Value>(getValue: (kind: RecordKind) => Value) {
  const entries = RECORD_KINDS.map((kind) => [kind, getValue(kind)])
  return Object.fromEntries(entries) as Record<RecordKind, Value>
}
