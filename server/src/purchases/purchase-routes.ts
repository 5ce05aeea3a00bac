import express, { Router } from 'express'
import { getAccount } from '../accounts/require-account'
import type { AppContext } from '../app-context'
import {
  claimPurchase,
  hasActivePurchase,
  releasePurchase,
  savePurchaseStatus,
} from '../db/purchases'
import { ApiError } from '../http/errors'
import { requireValidProof } from './purchase-verifier'

export function createPurchaseRouter({ storage, verifyPurchase }: AppContext): Router {
  const { database } = storage
  return Router()
    .use(express.json())
    .post('/', async (request, response) => {
      const account = getAccount(response)
      const purchase = await requireValidProof(verifyPurchase, request.body)
      if (savePurchaseStatus(database, purchase).isRevoked) {
        throw new ApiError('purchase_revoked', 'The store has refunded or revoked this purchase.')
      }
      if (!claimPurchase(database, account.id, purchase)) {
        throw new ApiError('purchase_claimed', 'This Pro purchase belongs to another account.')
      }
      response.json({ ...account, isPro: true })
    })
    .post('/release', async (request, response) => {
      const account = getAccount(response)
      releasePurchase(database, account.id, await requireValidProof(verifyPurchase, request.body))
      response.json({ ...account, isPro: hasActivePurchase(database, account.id) })
    })
}
