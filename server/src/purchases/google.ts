import { PRO_PRODUCT_ID } from '@tonekiln/rig/api/purchases'
import { verify, type KeyObject } from 'node:crypto'
import { z } from 'zod'
import type { PurchaseStatus } from '../db/purchases'

export interface GoogleSettings {
  /** The app's licensing key from the Play Console. */
  publicKey: KeyObject
  packageName: string
}

/** The values in the signed JSON, where 4 is pending. The Billing Library's enum differs. */
const PURCHASE_STATES = { purchased: 0, cancelled: 1, refunded: 2 }

const proPurchaseSchema = z.object({
  packageName: z.string(),
  productId: z.literal(PRO_PRODUCT_ID),
  purchaseState: z.enum(PURCHASE_STATES),
  purchaseToken: z.string().min(1),
})

export function verifyGooglePurchase(
  { purchaseData, signature }: { purchaseData: string; signature: string },
  { publicKey, packageName }: GoogleSettings
): PurchaseStatus | undefined {
  const signatureBytes = Buffer.from(signature, 'base64')
  if (!verify('RSA-SHA1', Buffer.from(purchaseData), publicKey, signatureBytes)) return undefined
  const purchase = proPurchaseSchema.safeParse(JSON.parse(purchaseData)).data
  if (purchase?.packageName !== packageName) return undefined
  const isRevoked = purchase.purchaseState !== PURCHASE_STATES.purchased
  return { store: 'google', transactionId: purchase.purchaseToken, isRevoked, signedAt: 0 }
}
