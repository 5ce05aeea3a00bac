import { purchaseProofSchema } from '@tonekiln/rig/api/purchases'
import express, { Router, type Response } from 'express'
import { rm } from 'node:fs/promises'
import type { AppContext } from '../app-context'
import { claimPurchase } from '../db/purchases'
import { deleteUser, setToneLibraryLink } from '../db/users'
import { ApiError, parseRequest } from '../http/errors'
import { getAccount } from './require-account'

export function createAccountRouter({ storage, verifyPurchase }: AppContext): Router {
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
    .post('/purchases', express.json(), async (request, response) => {
      const account = getAccount(response)
      const proof = parseRequest(purchaseProofSchema, request.body)
      const transactionId = await verifyPurchase(proof)
      if (transactionId === undefined) {
        throw new ApiError('invalid_request', "The store's receipt is not valid for Tonekiln Pro.")
      }
      if (!claimPurchase(database, { store: proof.store, transactionId, userId: account.id })) {
        throw new ApiError('purchase_claimed', 'This Pro purchase belongs to another account.')
      }
      response.json({ ...account, isPro: true })
    })
}
