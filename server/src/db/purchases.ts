import type { Database } from './database'

interface PurchaseClaim {
  store: string
  transactionId: string
  userId: string
}

/** Returns false if the purchase already belongs to another user. */
export function claimPurchase(database: Database, claim: PurchaseClaim): boolean {
  const changedCount = database.runStatement(
    `INSERT INTO purchases (store, transaction_id, user_id) VALUES (@store, @transactionId, @userId)
     ON CONFLICT DO UPDATE SET user_id = @userId WHERE user_id = @userId`,
    claim
  )
  return changedCount === 1
}
