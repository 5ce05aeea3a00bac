import { pullResponseSchema, type PullQuery, type SyncChange } from '@tonekiln/rig/api/sync'
import type { RecordKind } from '@tonekiln/rig/model/records'
import { runConcurrently } from '@tonekiln/rig/run-concurrently'
import { listOwnedHashes } from '@tonekiln/rig/sync/media-references'
import { commitAtomically, runDatabaseTask } from '@/db/client'
import { listMissingMedia, storeMedia } from '@/db/media'
import { mergeRows, type ReplicaRow } from '@/db/replica'
import { isRefusal } from '@/services/cloud/cloud-errors'
import { downloadFile } from '@/services/cloud/transfers'
import { publishRows } from '../records'
import { updateDataOwner, type DataOwner } from './data-owner'
import { getApiClient } from './session'

const CONCURRENT_DOWNLOADS = 4

export function fetchChanges(query: PullQuery) {
  return getApiClient().fetchJson(pullResponseSchema, { url: '/sync', params: query })
}

/**
 * Downloads each page while the one before it is being stored. Skips only what the push that began
 * at `baseRevision` wrote. A copy of this install, such as a phone restored from a system backup, has
 * the same `replicaId` and lacks the other changes under it.
 */
export async function pullChanges({ replicaId, cursor }: DataOwner, baseRevision?: number) {
  const exclusion = baseRevision === undefined ? {} : { replicaId, baseRevision }
  let page = await fetchChanges({ ...exclusion, cursor })
  while (page.hasMore) {
    const nextPage = fetchChanges({ ...exclusion, cursor: page.cursor })
    // A failure surfaces at the await below, and must not count as unhandled until then.
    nextPage.catch(() => undefined)
    await storePage(page.changes, page.cursor)
    page = await nextPage
  }
  if (page.cursor !== cursor) await storePage(page.changes, page.cursor)
}

/** Stores media before its records, and moves the cursor last. */
async function storePage(changes: SyncChange[], cursor: number): Promise<void> {
  const contentHashes = listOwnedHashes(changes.map(({ data }) => data))
  await runConcurrently(await listMissingMedia(contentHashes), CONCURRENT_DOWNLOADS, downloadMedia)
  if (changes.length > 0) await applyChanges(changes)
  await updateDataOwner({ cursor })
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
