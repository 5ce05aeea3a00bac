import {
  MAX_SYNC_PAGE_CHANGES,
  SYNC_PAGE_LENGTH,
  type PullQuery,
  type PushedChange,
  type PushRequest,
  type PushResponse,
} from '@tonekiln/rig/api/sync'
import { findContentHash } from '@tonekiln/rig/sync/media-references'
import { resolveChange, type ServerVersion } from '@tonekiln/rig/sync/merge'
import { UserError } from '@tonekiln/rig/user-error'
import type { Database } from './database'

export interface ChangePage {
  /** Each is a `SyncChange` as JSON. */
  serializedChanges: string[]
  cursor: number
  hasMore: boolean
}

const REVISIONS_PER_MILLISECOND = 1000

/** Call inside a transaction. */
export function mergeChanges(
  database: Database,
  userId: string,
  request: PushRequest
): PushResponse {
  const push = { ...request, receivedAt: Date.now() }
  // Following the clock keeps new revisions above every cursor even after the operator has
  // restored an older copy of the database.
  const baseRevision = Math.max(
    getLatestRevision(database, userId),
    push.receivedAt * REVISIONS_PER_MILLISECOND
  )
  let revision = baseRevision
  for (const change of push.changes) {
    const current = findVersion(database, userId, change)
    const editedAt = resolveChange(change.editedAt ?? change.updatedAt, current, push)
    if (editedAt === undefined) continue
    revision += 1
    saveChange(database, userId, change, { revision, editedAt, replicaId: push.replicaId })
  }
  return { acceptedCount: revision - baseRevision, baseRevision }
}

export function listChanges(database: Database, userId: string, query: PullQuery): ChangePage {
  const { cursor, replicaId, baseRevision = 0, id } = query
  const rows = database.iterateRows<{ revision: number; json: string }>(
    `SELECT revision, change_json AS json FROM sync_records
     WHERE user_id = @userId AND revision > @cursor
       AND (replica_id IS NOT @replicaId OR revision <= @baseRevision)
       AND (@id IS NULL OR id = @id)
     ORDER BY revision`,
    { userId, cursor, replicaId, baseRevision, id }
  )
  const serializedChanges: string[] = []
  let pageLength = 0
  for (const { revision, json } of rows) {
    serializedChanges.push(json)
    pageLength += json.length
    if (serializedChanges.length === MAX_SYNC_PAGE_CHANGES || pageLength > SYNC_PAGE_LENGTH) {
      return { serializedChanges, cursor: revision, hasMore: true }
    }
  }
  return { serializedChanges, cursor: getLatestRevision(database, userId), hasMore: false }
}

export function sumRecordBytes(database: Database, userId: string): number {
  const row = database.getRow<{ byteCount: number }>(
    'SELECT total(octet_length(change_json)) AS byteCount FROM sync_records WHERE user_id = ?',
    userId
  )
  return row?.byteCount ?? 0
}

function getLatestRevision(database: Database, userId: string): number {
  const row = database.getRow<{ revision: number | null }>(
    'SELECT max(revision) AS revision FROM sync_records WHERE user_id = ?',
    userId
  )
  return row?.revision ?? 0
}

function findVersion(database: Database, userId: string, { kind, id }: PushedChange) {
  return database.getRow<ServerVersion>(
    `SELECT revision, replica_id AS replicaId, edited_at AS editedAt FROM sync_records
     WHERE user_id = ? AND kind = ? AND id = ?`,
    userId,
    kind,
    id
  )
}

function saveChange(
  database: Database,
  userId: string,
  { kind, id, updatedAt, data }: PushedChange,
  version: ServerVersion
) {
  const [record, json] =
    typeof data === 'string' ? [parseRecord(data), data] : [data, JSON.stringify(data)]
  database.runStatement(
    `INSERT OR REPLACE INTO sync_records
       (user_id, kind, id, revision, replica_id, edited_at, content_hash, change_json)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    userId,
    kind,
    id,
    version.revision,
    version.replicaId,
    version.editedAt,
    findContentHash(record),
    `{"kind":"${kind}","id":${JSON.stringify(id)},"updatedAt":${updatedAt},"data":${json}}`
  )
}

/** Pulls embed `json` as it is, so anything but one object would corrupt them. */
function parseRecord(json: string): object {
  try {
    if (json.startsWith('{')) return JSON.parse(json)
  } catch {
    // Refused below.
  }
  throw new UserError("This request can't be used: a record is damaged.")
}
