import type { Database } from './database'

interface PurchaseKey {
  store: string
  transactionId: string
}

/** What a store's signed proof says about a purchase. */
export interface PurchaseStatus extends PurchaseKey {
  isRevoked: boolean
  /** 0 if the store does not date its proofs. */
  signedAt: number
}

/** Keeps the status with the later `signedAt`, or the revocation if they are equal, and returns it. */
export function savePurchaseStatus(database: Database, status: PurchaseStatus) {
  const row = database.getRow<{ isRevoked: number }>(
    `INSERT INTO purchase_statuses (store, transaction_id, is_revoked, signed_at)
     VALUES (@store, @transactionId, @isRevoked, @signedAt)
     ON CONFLICT DO UPDATE SET
       is_revoked = iif((@signedAt, @isRevoked) > (signed_at, is_revoked), @isRevoked, is_revoked),
       signed_at = max(@signedAt, signed_at)
     RETURNING is_revoked AS isRevoked`,
    { ...status, isRevoked: Number(status.isRevoked) }
  )
  return { isRevoked: row?.isRevoked === 1 }
}

/** Returns false if the purchase already belongs to another user. */
export function claimPurchase(database: Database, userId: string, key: PurchaseKey): boolean {
  const changedCount = database.runStatement(
    `INSERT INTO purchases (store, transaction_id, user_id) VALUES (@store, @transactionId, @userId)
     ON CONFLICT DO UPDATE SET user_id = @userId WHERE user_id = @userId`,
    { ...key, userId }
  )
  return changedCount === 1
}

export function releasePurchase(database: Database, userId: string, key: PurchaseKey): void {
  database.runStatement(
    `DELETE FROM purchases
     WHERE store = @store AND transaction_id = @transactionId AND user_id = @userId`,
    { ...key, userId }
  )
}

export function hasActivePurchase(database: Database, userId: string): boolean {
  return database.getRow('SELECT 1 FROM active_purchases WHERE user_id = ?', userId) !== undefined
}
