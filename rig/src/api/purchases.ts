import { z } from 'zod'

/** The non-consumable product's identifier in both stores. */
export const PRO_PRODUCT_ID = 'tonekiln_pro'

export const purchaseProofSchema = z.discriminatedUnion('store', [
  /** StoreKit 2: `VerificationResult.jwsRepresentation`. */
  z.object({ store: z.literal('apple'), signedTransaction: z.string().max(20_000) }),
  /** Play Billing: `Purchase.originalJson` and `Purchase.signature`. */
  z.object({
    store: z.literal('google'),
    purchaseData: z.string().max(20_000),
    signature: z.string().max(2_000),
  }),
])

export type PurchaseProof = z.infer<typeof purchaseProofSchema>
