import {
  MAX_SYNC_REQUEST_BYTES,
  MEDIA_UPLOAD_FIELD,
  mediaListSchema,
  pullQuerySchema,
  pushRequestSchema,
} from '@tonekiln/rig/api/sync'
import { contentHashSchema } from '@tonekiln/rig/model/fields'
import { requirePro } from '@tonekiln/rig/pro'
import compression from 'compression'
import express, { Router } from 'express'
import { constants } from 'node:zlib'
import { getAccount } from '../accounts/require-account'
import type { AppContext } from '../app-context'
import { hasMedia, offerMedia } from '../db/sync-media'
import { listChanges } from '../db/sync-records'
import { ApiError, parseRequest } from '../http/errors'
import { sendStoredFile } from '../http/send-stored-file'
import type { UploadReceiver } from '../storage/uploads'
import { SyncWriter } from './sync-writer'

/** Records are repetitive, so the fastest levels already make a page several times smaller. */
const compressResponse = compression({
  level: constants.Z_BEST_SPEED,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
})

export function createSyncRouter(
  { storage, syncQuotaBytes }: AppContext,
  uploads: UploadReceiver
): Router {
  const { database } = storage
  const writer = new SyncWriter(storage, syncQuotaBytes)

  return Router()
    .use((_request, response, next) => {
      requirePro('sync', getAccount(response))
      next()
    })
    .get('/', compressResponse, (request, response) => {
      const query = parseRequest(pullQuerySchema, request.query)
      const { serializedChanges, cursor, hasMore } = listChanges(
        database,
        getAccount(response).id,
        query
      )
      // The changes are stored as JSON, so they are joined instead of parsed and serialized again.
      const changes = serializedChanges.join(',')
      response.type('json').end(`{"changes":[${changes}],"cursor":${cursor},"hasMore":${hasMore}}`)
    })
    .put('/', express.json({ limit: MAX_SYNC_REQUEST_BYTES }), (request, response) => {
      const push = parseRequest(pushRequestSchema, request.body)
      response.json(writer.storeChanges(getAccount(response).id, push))
    })
    .post('/media/missing', express.json({ limit: '256kb' }), (request, response) => {
      const { contentHashes } = parseRequest(mediaListSchema, request.body)
      response.json({ contentHashes: offerMedia(database, getAccount(response).id, contentHashes) })
    })
    .put('/media/:contentHash', async (request, response) => {
      const contentHash = parseRequest(contentHashSchema, request.params.contentHash)
      await uploads.receiveFile({ request, response, field: MEDIA_UPLOAD_FIELD }, (upload) =>
        writer.storeMedia(getAccount(response).id, contentHash, upload)
      )
      response.sendStatus(204)
    })
    .get('/media/:contentHash', (request, response) => {
      const userId = getAccount(response).id
      const { contentHash } = request.params
      if (!hasMedia(database, userId, contentHash)) throw new ApiError('not_found', 'Not found.')
      sendStoredFile(response, storage.getMediaPath(userId, contentHash), contentHash)
    })
}
