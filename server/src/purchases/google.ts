import { PRO_PRODUCT_ID } from '@tonekiln/rig/api/purchases'
import { verify, type KeyObject } from 'node:crypto'
import { z } from 'zod'

export interface GoogleSettings {
  /** The app's licensing key from the Play Console. */
  publicKey: KeyObject
  packageName: string
}

/** In the signed JSON, 0 is purchased and 4 is pending; the Billing Library's enum differs. */
const PURCHASED_STATE = 0

const proPurchaseSchema = z.object({
  packageName: z.string(),
  productId: z.literal(PRO_PRODUCT_ID),
  purchaseState: z.literal(PURCHASED_STATE),
  purchaseToken: z.string().min(1),
})

export function verifyGooglePurchase(
  { purchaseData, signature }: { purchaseData: string; signature: string },
  { publicKey, packageName }: GoogleSettings
): string | undefined {
  const signatureBytes = Buffer.from(signature, 'base64')
  if (!verify('RSA-SHA1', Buffer.from(purchaseData), publicKey, signatureBytes)) return undefined
  const purchase = proPurchaseSchema.safeParse(JSON.parse(purchaseData)).data
  return purchase?.packageName === packageName ? purchase.purchaseToken : undefined
}
