import { describe, expect, test } from 'vitest'
import { createPurchaseVerifier } from '../src/purchases/purchase-verifier'
import { createAppleStore, createGoogleStore } from './support/store-proofs'
import { startTestServer } from './support/test-server'

const PURCHASE_TIME = Date.now()
const REFUND_FIELDS = { revocationDate: PURCHASE_TIME + 1, signedDate: PURCHASE_TIME + 1 }

const apple = await createAppleStore()
const google = createGoogleStore()
const verifyPurchase = createPurchaseVerifier({ apple: apple.settings, google: google.settings })
const paidProof = await apple.createProof({ signedDate: PURCHASE_TIME })
const refundedProof = await apple.createProof(REFUND_FIELDS)
const reinstatedProof = await apple.createProof({ signedDate: PURCHASE_TIME + 2 })

async function startWithPurchase(proof) {
  const server = await startTestServer({ verifyPurchase })
  const user = await server.signIn()
  await user.post('/me/purchases', proof)
  return {
    server,
    user,
    isPro: async () => (await user.get('/me')).data.isPro,
    sendNotification: async (type, notifiedProof?) =>
      server.anonymous.post(
        '/notifications/apple',
        await apple.createNotification(type, notifiedProof)
      ),
  }
}

describe('an App Store notification', () => {
  test('of a refund ends Pro', async () => {
    const { isPro, sendNotification } = await startWithPurchase(paidProof)
    await sendNotification('REFUND', refundedProof)
    expect(await isPro()).toBe(false)
  })

  test('of a reversed refund restores Pro', async () => {
    const { isPro, sendNotification } = await startWithPurchase(paidProof)
    await sendNotification('REFUND', refundedProof)
    await sendNotification('REFUND_REVERSED', reinstatedProof)
    expect(await isPro()).toBe(true)
  })

  test('that arrives after a newer one changes nothing', async () => {
    const { isPro, sendNotification } = await startWithPurchase(paidProof)
    await sendNotification('REFUND_REVERSED', reinstatedProof)
    await sendNotification('REFUND', refundedProof)
    expect(await isPro()).toBe(true)
  })

  test('with a transaction under another root changes nothing', async () => {
    const { isPro, sendNotification } = await startWithPurchase(paidProof)
    const forgedProof = await (await createAppleStore()).createProof(REFUND_FIELDS)
    expect((await sendNotification('REFUND', forgedProof)).status).toBe(400)
    expect(await isPro()).toBe(true)
  })

  test('without a transaction is acknowledged', async () => {
    const { sendNotification } = await startWithPurchase(paidProof)
    expect((await sendNotification('TEST')).status).toBe(200)
  })

  test.each([{}, { signedPayload: 'a.b.c' }])('with the body %j is refused', async (body) => {
    const { anonymous } = await startTestServer({ verifyPurchase })
    expect((await anonymous.post('/notifications/apple', body)).status).toBe(400)
  })
})

test.each([
  ['App Store', paidProof, refundedProof],
  ['Google Play', google.createProof(), google.createProof({ purchaseState: 2 })],
])('a refunded %s proof from a device ends Pro', async (_store, firstProof, secondProof) => {
  const { user, isPro } = await startWithPurchase(firstProof)
  await user.post('/me/purchases', secondProof)
  expect(await isPro()).toBe(false)
})

test('a proof from before the refund unlocks no new account', async () => {
  const { server, user, sendNotification } = await startWithPurchase(paidProof)
  await sendNotification('REFUND', refundedProof)
  await user.delete('/me')
  const { data } = await (await server.signIn()).post('/me/purchases', paidProof)
  expect(data.code).toBe('purchase_revoked')
})

describe('releasing a purchase', () => {
  test("keeps Pro from the account's other purchase", async () => {
    const { user } = await startWithPurchase(paidProof)
    await user.post('/me/purchases', google.createProof())
    expect((await user.post('/me/purchases/release', google.createProof())).data.isPro).toBe(true)
  })

  test('from another account changes nothing', async () => {
    const { server, isPro } = await startWithPurchase(google.createProof())
    await (await server.signIn()).post('/me/purchases/release', google.createProof())
    expect(await isPro()).toBe(true)
  })
})
