import type { PurchaseVerifier } from '../src/purchases/purchase-verifier'

/** Accepts the proofs that the app's purchase stand-in makes. */
export const verifyDevPurchase: PurchaseVerifier = async (proof) =>
  proof.store === 'apple' ? proof.signedTransaction.match(/^dev-purchase:(.+)/)?.[1] : undefined
