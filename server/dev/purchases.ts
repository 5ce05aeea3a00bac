import type { PurchaseVerifier } from '../src/purchases/purchase-verifier'

/** Accepts the proofs that the app's purchase stand-in makes. */
export const verifyDevPurchase: PurchaseVerifier = async (proof) => {
  if (proof.store !== 'apple') return undefined
  const transactionId = proof.signedTransaction.match(/^dev-purchase:(.+)/)?.[1]
  if (!transactionId) return undefined
  return { store: proof.store, transactionId, isRevoked: false, signedAt: 0 }
}
