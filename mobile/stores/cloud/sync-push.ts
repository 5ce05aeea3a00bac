import {
  MAX_SYNC_PAGE_CHANGES,
  MEDIA_UPLOAD_FIELD,
  mediaListSchema,
  pushResponseSchema,
  SYNC_PAGE_LENGTH,
  type PushRequest,
  type SyncChange,
} from '@tonekiln/rig/api/sync'
import { findContentHash, listContentHashes } from '@tonekiln/rig/sync/media-references'
import { runDatabaseTask, runTransaction } from '@/db/client'
import { getMediaPath, openMedia } from '@/db/media'
import { markRowsSynced, selectPendingRows, type ReplicaRow } from '@/db/replica'
import { createUploadForm } from '@/services/cloud/transfers'
import { getServices } from '@/services/services'
import type { DataOwner } from './data-owner'
import { getApiClient } from './session'

type PendingChange = ReplicaRow & Pick<SyncChange, 'data'>

/** Sends media before the records that own it. Records without media do not wait for uploads. */
export async function pushChanges(owner: DataOwner): Promise<void> {
  const rows = await runDatabaseTask(selectPendingRows)
  const changes = rows.map((row) => ({ ...row, data: JSON.parse(row.body ?? 'null') }))
  await pushPlainChanges(
    owner,
    changes.filter(({ data }) => !findContentHash(data))
  )
  for (const page of splitIntoPages(changes.filter(({ data }) => findContentHash(data)))) {
    await uploadMissingMedia(listContentHashes(page.map(({ data }) => data)))
    await sendPage(owner, page)
    await markPageSynced(page)
  }
}

/** Sends each page while the one before it is being marked. */
async function pushPlainChanges(owner: DataOwner, changes: PendingChange[]): Promise<void> {
  let previousMarking = Promise.resolve()
  for (const page of splitIntoPages(changes)) {
    await Promise.all([previousMarking, sendPage(owner, page)])
    previousMarking = markPageSynced(page)
  }
  await previousMarking
}

function markPageSynced(page: PendingChange[]): Promise<void> {
  return runTransaction((database) => markRowsSynced(database, page))
}

function* splitIntoPages(changes: PendingChange[]): Generator<PendingChange[]> {
  let page: PendingChange[] = []
  let pageLength = 0
  for (const change of changes) {
    page.push(change)
    pageLength += change.body?.length ?? 0
    if (page.length === MAX_SYNC_PAGE_CHANGES || pageLength > SYNC_PAGE_LENGTH) {
      yield page
      page = []
      pageLength = 0
    }
  }
  if (page.length > 0) yield page
}

async function sendPage({ replicaId, cursor }: DataOwner, page: PendingChange[]): Promise<void> {
  const changes = page.map(({ body, pendingVersion, ...change }) => change)
  const data: PushRequest = { replicaId, cursor, sentAt: Date.now(), changes }
  await getApiClient().fetchJson(pushResponseSchema, { method: 'put', url: '/sync', data })
}

async function uploadMissingMedia(contentHashes: string[]): Promise<void> {
  const missingMedia = await getApiClient().fetchJson(mediaListSchema, {
    method: 'post',
    url: '/sync/media/missing',
    data: { contentHashes },
  })
  for (const contentHash of missingMedia.contentHashes) {
    if (!(await openMedia(contentHash))) continue
    const file = await getServices().files.getUploadBody(getMediaPath(contentHash))
    await getApiClient().sendAuthorized({
      method: 'put',
      url: `/sync/media/${contentHash}`,
      ...createUploadForm(MEDIA_UPLOAD_FIELD, file),
    })
  }
}
