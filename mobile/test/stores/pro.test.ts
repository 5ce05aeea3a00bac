import { WET_DUCK } from '@tonekiln/rig/model/settings'
import { ProRequiredError } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { expect, test, vi } from 'vitest'
import {
  getEntitlement,
  loadProUnlock,
  purchasePro,
  refreshPurchase,
  restorePro,
  saveProSetting,
  setAccountUnlock,
  useProStore,
} from '@/stores/pro'
import { getSetting } from '@/stores/settings'
import { startTestStorage } from '../support/test-storage'

const PROOF = { store: 'apple', signedTransaction: 'signed' }

const rejectRequest = () => Promise.reject(new UserError('The store is unreachable.'))

async function startWithStore(overrides = {}) {
  const storage = await startTestStorage({
    purchases: { purchase: async () => PROOF, ...overrides },
  })
  loadProUnlock()
  return storage
}

test('a purchase and its proof survive a restart', async () => {
  const { restart } = await startWithStore()
  await purchasePro()
  await restart()
  loadProUnlock()
  expect(useProStore.getState()).toMatchObject({ isPurchased: true, proof: PROOF })
})

test('a cancelled purchase leaves the app free', async () => {
  await startWithStore({ purchase: async () => null })
  await purchasePro()
  expect(getEntitlement().isPro).toBe(false)
})

test('a refused purchase leaves the app free', async () => {
  await startWithStore({ purchase: rejectRequest })
  await expect(purchasePro()).rejects.toThrow('unreachable')
  expect(getEntitlement().isPro).toBe(false)
})

test('a purchase unlocks Pro even if it cannot be stored', async () => {
  const { connection } = await startWithStore()
  vi.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
  connection.pragma('query_only = ON')
  await purchasePro()
  expect(getEntitlement().isPro).toBe(true)
})

test('restoring without a purchase says so', async () => {
  await startWithStore({ restore: async () => null })
  await expect(restorePro()).rejects.toThrow("hasn't bought")
})

test('an unreachable store does not take Pro away', async () => {
  await startWithStore({ isPro: rejectRequest })
  await purchasePro()
  await expect(refreshPurchase()).rejects.toThrow()
  expect(getEntitlement().isPro).toBe(true)
})

test('a refund takes Pro away', async () => {
  await startWithStore({ isPro: async () => false })
  await purchasePro()
  await refreshPurchase()
  expect(getEntitlement().isPro).toBe(false)
})

test("an account's unlock holds where the store knows no purchase", async () => {
  await startWithStore({ isPro: async () => false })
  await setAccountUnlock(true)
  await refreshPurchase()
  expect(getEntitlement().isPro).toBe(true)
})

test('a free player cannot change a Pro setting', async () => {
  await startWithStore()
  const change = saveProSetting('wetDuck', WET_DUCK, { ...WET_DUCK.defaultValue, isEnabled: true })
  await expect(change).rejects.toThrow(ProRequiredError)
  expect(getSetting(WET_DUCK).isEnabled).toBe(false)
})
