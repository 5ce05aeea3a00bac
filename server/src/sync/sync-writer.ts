import type { PushRequest, PushResponse } from '@tonekiln/rig/api/sync'
import { MEGABYTE } from '@tonekiln/rig/limits'
import { createReadStream, rmSync } from 'node:fs'
import { deleteUnreferencedMedia, insertMedia, sumMediaBytes } from '../db/sync-media'
import { mergeChanges, sumRecordBytes } from '../db/sync-records'
import { ApiError } from '../http/errors'
import { hashContent } from '../storage/file-content'
import type { Storage } from '../storage/storage'
import { commitUpload, type Upload } from '../storage/uploads'

const DEFAULT_MEDIA_QUOTA_BYTES = 4096 * MEGABYTE
const RECORD_QUOTA_RATIO = 1 / 16

/** Stores a user's synced records and media, within a quota for each. */
export class SyncWriter {
  constructor(
    private readonly storage: Storage,
    private readonly mediaQuotaBytes = DEFAULT_MEDIA_QUOTA_BYTES
  ) {}

  storeChanges(userId: string, push: PushRequest): PushResponse {
    const { database } = this.storage
    const { result, releasedHashes } = database.runTransaction(() => {
      const result = mergeChanges(database, userId, push)
      checkQuota(sumRecordBytes(database, userId), this.mediaQuotaBytes * RECORD_QUOTA_RATIO)
      return { result, releasedHashes: deleteUnreferencedMedia(database, userId) }
    })
    // Synchronous, so that a new upload of the same content cannot land in between.
    for (const contentHash of releasedHashes) {
      rmSync(this.storage.getMediaPath(userId, contentHash), { force: true })
    }
    return result
  }

  async storeMedia(userId: string, contentHash: string, upload: Upload): Promise<void> {
    if ((await hashContent(createReadStream(upload.path))) !== contentHash) {
      throw new ApiError('invalid_request', 'A file was damaged on its way to the cloud.')
    }
    const { database } = this.storage
    database.runTransaction(() => {
      insertMedia(database, { userId, contentHash, sizeBytes: upload.sizeBytes })
      checkQuota(sumMediaBytes(database, userId), this.mediaQuotaBytes)
      commitUpload(upload, this.storage.getMediaPath(userId, contentHash))
    })
  }
}

function checkQuota(usedBytes: number, quotaBytes: number): void {
  if (usedBytes <= quotaBytes) return
  throw new ApiError('too_large', `Your sync storage is full. Limit: ${quotaBytes / MEGABYTE} MB`)
}
