import type { PurchaseProof } from '@tonekiln/rig/api/purchases'
import { ApiError } from '../http/errors'
import { verifyApplePurchase, type AppleSettings } from './apple'
import { verifyGooglePurchase, type GoogleSettings } from './google'

/** Returns the store's id of a completed Pro purchase, or undefined for any other proof. */
export type PurchaseVerifier = (proof: PurchaseProof) => Promise<string | undefined>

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
