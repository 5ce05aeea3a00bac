import { pullResponseSchema, type PullQuery, type SyncChange } from '@tonekiln/rig/api/sync'
import type { RecordKind } from '@tonekiln/rig/model/records'
import { listContentHashes } from '@tonekiln/rig/sync/media-references'
import { commitAtomically, runDatabaseTask } from '@/db/client'
import { hasMedia, storeMedia } from '@/db/media'
import { mergeRows, type ReplicaRow } from '@/db/replica'
import { isRefusal } from '@/services/cloud/cloud-errors'
import { downloadFile } from '@/services/cloud/transfers'
import { publishRows } from '../records'
import { updateDataOwner, type DataOwner } from './data-owner'
import { getApiClient } from './session'

export function fetchChanges(query: PullQuery) {
  return getApiClient().fetchJson(pullResponseSchema, { url: '/sync', params: query })
}

/** Stores each page's media before its records, and moves the cursor last. */
export async function pullChanges({
  replicaId,
  cursor,
}: Pick<DataOwner, 'replicaId' | 'cursor'>): Promise<void> {
  const page = await fetchChanges({ replicaId, cursor })
  for (const contentHash of listContentHashes(page.changes.map(({ data }) => data))) {
    if (!(await hasMedia(contentHash))) await downloadMedia(contentHash)
  }
  if (page.changes.length > 0) await applyChanges(page.changes)
  if (page.cursor !== cursor) await updateDataOwner({ cursor: page.cursor })
  if (page.hasMore) await pullChanges({ replicaId, cursor: page.cursor })
}

async function downloadMedia(contentHash: string): Promise<void> {
  try {
    await storeMedia(downloadFile(getApiClient(), `/sync/media/${contentHash}`), contentHash)
  } catch (error) {
    // The sending device lacked the file too. Its record stays valid without it.
    if (!isRefusal(error, 'not_found')) throw error
  }
}

function applyChanges(changes: SyncChange[]): Promise<void> {
  const rows = changes.map(convertToRow)
  return runDatabaseTask(async (database) => {
    publishRows(await commitAtomically(database, () => mergeRows(database, rows)))
  })
}

function convertToRow({ kind, id, updatedAt, data }: SyncChange): ReplicaRow {
  const body = data && JSON.stringify(data)
  // A kind from a newer version is stored as well, and shows once this app is updated.
  return { kind: kind as RecordKind, id, updatedAt, body, editedAt: 0, pendingVersion: 0 }
}
