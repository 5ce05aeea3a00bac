import { expect, test } from 'vitest'
import { signOut, usePurchaseClaimStore } from '@/stores/cloud/account'
import { getEntitlement, refreshPurchase } from '@/stores/pro'
import { createPurchaseVerifier } from '../../../server/src/purchases/purchase-verifier'
import { createAppleStore, createGoogleStore } from '../../../server/test/support/store-proofs'
import { startTestServer } from '../../../server/test/support/test-server'
import { startTestDevice, syncNow } from '../support/test-device'

const apple = await createAppleStore()
const google = createGoogleStore()
const verifyPurchase = createPurchaseVerifier({ apple: apple.settings, google: google.settings })

/** A signed-in phone. `listInStore` sets what its store lists, and lets the app react. */
async function startPhone() {
  const server = await startTestServer({ verifyPurchase })
  let listedProof = null
  const purchases = { isPro: async () => listedProof !== null, restore: async () => listedProof }
  await (await startTestDevice(server, { purchases })).signIn()

  async function listInStore(proof) {
    listedProof = proof
    await refreshPurchase()
    await syncNow()
  }

  return { server, listInStore }
}

test('a purchase on a phone unlocks another device, and holds there offline', async () => {
  const { server, listInStore } = await startPhone()
  await listInStore(google.createProof())
  const desktop = await startTestDevice(server)
  await desktop.signIn()
  desktop.connectivity.isOnline = false
  await desktop.restart()
  await expect(syncNow()).rejects.toThrow('Offline')
  expect(getEntitlement().isPro).toBe(true)
})

test('Pro from the account ends at sign-out', async () => {
  const { server, listInStore } = await startPhone()
  await listInStore(google.createProof())
  await (await startTestDevice(server)).signIn()
  await signOut()
  expect(getEntitlement().isPro).toBe(false)
})

test('a purchase that belongs to another account is reported', async () => {
  const { server, listInStore } = await startPhone()
  await (await server.signIn()).post('/me/purchases', google.createProof())
  await listInStore(google.createProof())
  expect(usePurchaseClaimStore.getState().refusal).toMatch('another account')
})

test('Pro ends when Google Play stops listing the purchase', async () => {
  const { listInStore } = await startPhone()
  await listInStore(google.createProof())
  await listInStore(null)
  expect(getEntitlement().isPro).toBe(false)
})

test('the account has Pro again when Google Play lists the purchase again', async () => {
  const { server, listInStore } = await startPhone()
  for (const proof of [google.createProof(), null, google.createProof()]) await listInStore(proof)
  await (await startTestDevice(server)).signIn()
  expect(getEntitlement().isPro).toBe(true)
})

test('leaving the App Store account is no refund', async () => {
  const { listInStore } = await startPhone()
  await listInStore(await apple.createProof())
  await listInStore(null)
  expect(getEntitlement().isPro).toBe(true)
})

test('an App Store refund ends Pro on a phone that has not asked its store since', async () => {
  const { server, listInStore } = await startPhone()
  await listInStore(await apple.createProof())
  const refundedProof = await apple.createProof({ revocationDate: Date.now() })
  const notification = await apple.createNotification('REFUND', refundedProof)
  await server.anonymous.post('/notifications/apple', notification)
  await syncNow()
  expect(getEntitlement().isPro).toBe(false)
})
