import { Router, type Response } from 'express'
import { rm } from 'node:fs/promises'
import { deleteUser, setToneLibraryLink } from '../db/users'
import type { Storage } from '../storage/storage'
import { getAccount } from './require-account'

export function createAccountRouter(storage: Storage): Router {
  const { database } = storage

  function updateToneLibraryLink(response: Response, isToneLibraryLinked: boolean) {
    const account = getAccount(response)
    setToneLibraryLink(database, account.id, isToneLibraryLinked)
    response.json({ ...account, isToneLibraryLinked })
  }

  return Router()
    .get('/', (_request, response) => response.json(getAccount(response)))
    .delete('/', async (_request, response) => {
      const { id } = getAccount(response)
      deleteUser(database, id)
      await rm(storage.getUserDirectory(id), { recursive: true, force: true })
      response.sendStatus(204)
    })
    .put('/tone-library', (_request, response) => updateToneLibraryLink(response, true))
    .delete('/tone-library', (_request, response) => updateToneLibraryLink(response, false))
}
