import { purchaseProofSchema, type PurchaseProof } from '@tonekiln/rig/api/purchases'
import type { PurchaseStatus } from '../db/purchases'
import { ApiError, parseRequest } from '../http/errors'
import { verifyApplePurchase, type AppleSettings } from './apple'
import { verifyGooglePurchase, type GoogleSettings } from './google'

/** Returns the status of a paid or revoked Pro purchase, or undefined for any other proof. */
export type PurchaseVerifier = (proof: PurchaseProof) => Promise<PurchaseStatus | undefined>

export interface StoreSettings {
  apple?: AppleSettings
  google?: GoogleSettings
}

export function createPurchaseVerifier({ apple, google }: StoreSettings): PurchaseVerifier {
  return async (proof) => {
    if (proof.store === 'apple' && apple) return verifyApplePurchase(proof.signedTransaction, apple)
    if (proof.store === 'google' && google) return verifyGooglePurchase(proof, google)
    throw new ApiError('unavailable', "This server can't check purchases from your store yet.")
  }
}

export async function requireValidProof(
  verifyPurchase: PurchaseVerifier,
  proof: unknown
): Promise<PurchaseStatus> {
  const purchase = await verifyPurchase(parseRequest(purchaseProofSchema, proof))
  if (purchase) return purchase
  throw new ApiError('invalid_request', "The store's receipt is not valid for Tonekiln Pro.")
}
