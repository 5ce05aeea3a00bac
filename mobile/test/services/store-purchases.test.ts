import { UserError } from '@tonekiln/rig/user-error'
import { expect, test } from 'vitest'
import { createStorePurchases } from '@/services/audio/phone/store-purchases'

const PROOF = { store: 'apple', signedTransaction: 'header.payload.signature' }

const purchaseWith = (result) => createStorePurchases({ purchase: async () => result }).purchase()

test('a completed purchase resolves with its proof', async () => {
  expect(await purchaseWith({ status: 'purchased', proof: PROOF })).toEqual(PROOF)
})

test('a cancelled purchase is not an error', async () => {
  expect(await purchaseWith({ status: 'cancelled' })).toBeNull()
})

test('a pending purchase says what the store is waiting for', async () => {
  await expect(purchaseWith({ status: 'pending' })).rejects.toThrow('approval or payment')
})

test('an unreachable store is an error, not a missing purchase', async () => {
  const findPurchase = () => Promise.reject(new Error('Billing responseCode 2'))
  await expect(createStorePurchases({ findPurchase }).isPro()).rejects.toThrow(UserError)
})
