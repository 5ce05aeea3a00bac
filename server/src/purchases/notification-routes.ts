import express, { Router } from 'express'
import { decodeJwt } from 'jose'
import { z } from 'zod'
import type { AppContext } from '../app-context'
import { savePurchaseStatus } from '../db/purchases'
import { ApiError, parseRequest } from '../http/errors'
import { createRateLimiter } from '../http/rate-limits'
import { requireValidProof } from './purchase-verifier'

const requestSchema = z.object({ signedPayload: z.string() })

/** A test notification has no transaction. */
const notificationSchema = z.object({
  data: z.object({ signedTransactionInfo: z.string().optional() }).optional(),
})

/**
 * Receives App Store Server Notifications, version 2. Only the enclosed transaction is used. It has
 * its own signature and states its own revocation, so the envelope needs no verification.
 */
export function createNotificationRouter(context: AppContext): Router {
  const { storage, verifyPurchase, rateLimits } = context
  const limitRequests = createRateLimiter(rateLimits.notificationsPerClient)
  return Router().post('/apple', limitRequests, express.json(), async (request, response) => {
    const { signedPayload } = parseRequest(requestSchema, request.body)
    const { data } = parseRequest(notificationSchema, decodePayload(signedPayload))
    if (data?.signedTransactionInfo) {
      const proof = { store: 'apple', signedTransaction: data.signedTransactionInfo }
      savePurchaseStatus(storage.database, await requireValidProof(verifyPurchase, proof))
    }
    response.sendStatus(200)
  })
}

function decodePayload(signedPayload: string): unknown {
  try {
    return decodeJwt(signedPayload)
  } catch {
    throw new ApiError('invalid_request', 'signedPayload is not a JWS')
  }
}
