import {
  MAX_SYNC_PAGE_CHANGES,
  MEDIA_UPLOAD_FIELD,
  mediaListSchema,
  pushResponseSchema,
  SYNC_PAGE_LENGTH,
  type PushRequest,
} from '@tonekiln/rig/api/sync'
import { readChunks } from '@tonekiln/rig/archive/byte-source'
import { computeContentHash } from '@tonekiln/rig/content-hash'
import { runConcurrently } from '@tonekiln/rig/run-concurrently'
import { listOwnedHashes } from '@tonekiln/rig/sync/media-references'
import { runDatabaseTask, runTransaction } from '@/db/client'
import { getMediaPath, openMedia } from '@/db/media'
import { markRowsSynced, selectPendingRows, type PendingRow } from '@/db/replica'
import { isRefusal } from '@/services/cloud/cloud-errors'
import { createJsonBody, createUploadForm } from '@/services/cloud/transfers'
import { getServices } from '@/services/services'
import type { DataOwner } from './data-owner'
import { getApiClient } from './session'

/** The device reads and encodes one page while the server stores another. */
const CONCURRENT_PAGES = 2

/** Resolves to the lowest `baseRevision` of the pushed pages, or undefined if there were none. */
export async function pushChanges(owner: DataOwner): Promise<number | undefined> {
  const baseRevisions: number[] = []
  await runConcurrently(readPendingPages(), CONCURRENT_PAGES, async (page) => {
    await uploadMissingMedia(listOwnedHashes(page.filter(({ contentHash }) => contentHash)))
    baseRevisions.push((await sendPage(owner, page)).baseRevision)
    await runTransaction((database) => markRowsSynced(database, page))
  })
  return baseRevisions.length > 0 ? Math.min(...baseRevisions) : undefined
}

/** Yields the records that own media last, so that the others do not wait for uploads. */
async function* readPendingPages(): AsyncGenerator<PendingRow[]> {
  const mediaOwners: PendingRow[] = []
  let rows = await runDatabaseTask(selectPendingRows)
  while (rows.length > 0) {
    mediaOwners.push(...rows.filter(({ contentHash }) => contentHash))
    yield* splitIntoPages(rows.filter(({ contentHash }) => !contentHash))
    const lastRow = rows.at(-1)
    rows = await runDatabaseTask((database) => selectPendingRows(database, lastRow))
  }
  yield* splitIntoPages(mediaOwners)
}

function* splitIntoPages(rows: PendingRow[]): Generator<PendingRow[]> {
  let page: PendingRow[] = []
  let pageLength = 0
  for (const row of rows) {
    page.push(row)
    pageLength += row.body?.length ?? 0
    if (page.length === MAX_SYNC_PAGE_CHANGES || pageLength > SYNC_PAGE_LENGTH) {
      yield page
      page = []
      pageLength = 0
    }
  }
  if (page.length > 0) yield page
}

async function sendPage({ replicaId, cursor }: DataOwner, page: PendingRow[]) {
  const changes = page.map(({ kind, id, updatedAt, editedAt, body }) => ({
    kind,
    id,
    updatedAt,
    editedAt,
    data: body,
  }))
  const push: PushRequest = { replicaId, cursor, sentAt: Date.now(), changes }
  const body = await createJsonBody(push, getServices().compressGzip)
  return getApiClient().fetchJson(pushResponseSchema, { method: 'put', url: '/sync', ...body })
}

async function uploadMissingMedia(contentHashes: string[]): Promise<void> {
  if (contentHashes.length === 0) return
  const missingMedia = await getApiClient().fetchJson(mediaListSchema, {
    method: 'post',
    url: '/sync/media/missing',
    data: { contentHashes },
  })
  for (const contentHash of missingMedia.contentHashes) await uploadMedia(contentHash)
}

/** A record whose file is absent or damaged on this device is sent without it. */
async function uploadMedia(contentHash: string): Promise<void> {
  const { files, computeSha256 } = getServices()
  const source = await openMedia(contentHash)
  if (!source) return
  const form = createUploadForm(
    MEDIA_UPLOAD_FIELD,
    await files.getUploadBody(getMediaPath(contentHash))
  )
  try {
    await getApiClient().sendAuthorized({
      method: 'put',
      url: `/sync/media/${contentHash}`,
      ...form,
    })
  } catch (error) {
    const isDamaged =
      isRefusal(error, 'invalid_request') &&
      (await computeContentHash(readChunks(source), computeSha256)) !== contentHash
    if (!isDamaged) throw error
  }
}
