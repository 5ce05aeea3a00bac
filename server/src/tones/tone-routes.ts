import { toneQuerySchema } from '@tonekiln/rig/api/tones'
import { Router } from 'express'
import { getAccount } from '../accounts/require-account'
import { findTone, searchTones } from '../db/tones'
import { ApiError, parseRequest } from '../http/errors'
import { sendStoredFile } from '../http/send-stored-file'
import type { Storage } from '../storage/storage'

export function createToneRouter(storage: Storage): Router {
  return Router()
    .use((_request, response, next) => {
      if (getAccount(response).isToneLibraryLinked) return next()
      throw new ApiError('link_required', 'Link your account to the tone library first.')
    })
    .get('/', (request, response) => {
      response.json(searchTones(storage.database, parseRequest(toneQuerySchema, request.query)))
    })
    .get('/:id/file', (request, response) => {
      const tone = findTone(storage.database, request.params.id)
      if (!tone) throw new ApiError('not_found', 'This tone is no longer in the library.')
      const fileName = `${tone.name}.${tone.kind === 'ir' ? 'wav' : 'nam'}`
      sendStoredFile(response, storage.getTonePath(tone.contentHash), fileName)
    })
}
