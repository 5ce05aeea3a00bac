import type { PurchaseProof } from '@tonekiln/rig/api/purchases'

/** An app store's billing. A refusal or an unreachable store rejects with a `UserError`. */
export interface PurchaseService {
  /** The price in the player's currency, formatted by the store. */
  getPrice(): Promise<string>
  /** Resolves with `null` if the player cancels. */
  purchase(): Promise<PurchaseProof | null>
  /** Resolves with `null` if the store account has not bought Pro. */
  restore(): Promise<PurchaseProof | null>
  isPro(): Promise<boolean>
}
