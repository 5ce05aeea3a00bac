import { BACKUP_UPLOAD_FIELD, backupUploadSchema } from '@tonekiln/rig/api/backups'
import { formatBackupFileName } from '@tonekiln/rig/backup/manifest'
import { Router } from 'express'
import { rm } from 'node:fs/promises'
import { getAccount } from '../accounts/require-account'
import { deleteBackup, listBackups } from '../db/backups'
import { ApiError, parseRequest } from '../http/errors'
import { sendStoredFile } from '../http/send-stored-file'
import type { Storage } from '../storage/storage'
import type { UploadReceiver } from '../storage/uploads'
import { storeBackup } from './store-backup'

export function createBackupRouter(storage: Storage, uploads: UploadReceiver): Router {
  const { database } = storage

  function getBackup(userId: string, backupId: string) {
    const backup = listBackups(database, userId).find(({ id }) => id === backupId)
    if (!backup) throw new ApiError('not_found', 'This backup no longer exists.')
    return backup
  }

  return Router()
    .get('/', (_request, response) => response.json(listBackups(database, getAccount(response).id)))
    .post('/', async (request, response) => {
      const userId = getAccount(response).id
      const backup = await uploads.receiveFile(
        { request, response, field: BACKUP_UPLOAD_FIELD },
        (upload) =>
          storeBackup(storage, userId, upload, parseRequest(backupUploadSchema, request.body))
      )
      response.status(201).json(backup)
    })
    .get('/:id/archive', (request, response) => {
      const userId = getAccount(response).id
      const { id, createdAt } = getBackup(userId, request.params.id)
      sendStoredFile(response, storage.getBackupPath(userId, id), formatBackupFileName(createdAt))
    })
    .delete('/:id', async (request, response) => {
      const userId = getAccount(response).id
      const { id } = getBackup(userId, request.params.id)
      deleteBackup(database, userId, id)
      await rm(storage.getBackupPath(userId, id), { force: true })
      response.sendStatus(204)
    })
}
