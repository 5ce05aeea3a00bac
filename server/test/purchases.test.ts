import { describe, expect, test } from 'vitest'
import { createPurchaseVerifier } from '../src/purchases/purchase-verifier'
import { createAppleStore, createGoogleStore } from './support/store-proofs'
import { startTestServer } from './support/test-server'

const apple = await createAppleStore()
const google = createGoogleStore()
const verifyPurchase = createPurchaseVerifier({ apple: apple.settings, google: google.settings })

describe('an App Store proof', () => {
  test('is identified by its original transaction', async () => {
    expect((await verifyPurchase(await apple.createProof())).transactionId).toBe('2000000001')
  })

  test.each([
    { productId: 'other' },
    { bundleId: 'app.other' },
    { environment: 'Sandbox' },
    { signedDate: 1 },
  ])('with %j is refused', async (fields) => {
    expect(await verifyPurchase(await apple.createProof(fields))).toBeUndefined()
  })

  test('under another root is refused', async () => {
    expect(await verifyPurchase(await (await createAppleStore()).createProof())).toBeUndefined()
  })

  test.each(['leafOid', 'intermediateOid'])(
    'without the App Store %s is refused',
    async (option) => {
      const store = await createAppleStore({ [option]: '1.2.3.4' })
      const verify = createPurchaseVerifier({ apple: store.settings })
      expect(await verify(await store.createProof())).toBeUndefined()
    }
  )

  test('with a replaced payload is refused', async () => {
    const parts = (await apple.createProof({ productId: 'other' })).signedTransaction.split('.')
    const [, payload] = (await apple.createProof()).signedTransaction.split('.')
    expect(
      await verifyPurchase({ store: 'apple', signedTransaction: parts.with(1, payload).join('.') })
    ).toBeUndefined()
  })

  test('from the dev stand-in is refused', async () => {
    expect(
      await verifyPurchase({ store: 'apple', signedTransaction: 'dev-purchase:1' })
    ).toBeUndefined()
  })
})

describe('a Google Play proof', () => {
  test('is identified by its purchase token', async () => {
    expect((await verifyPurchase(google.createProof())).transactionId).toBe('token-1')
  })

  test.each([{ productId: 'other' }, { packageName: 'app.other' }, { purchaseState: 4 }])(
    'with %j is refused',
    async (fields) => {
      expect(await verifyPurchase(google.createProof(fields))).toBeUndefined()
    }
  )

  test('with changed data is refused', async () => {
    const { signature } = google.createProof({ purchaseState: 4 })
    expect(await verifyPurchase({ ...google.createProof(), signature })).toBeUndefined()
  })
})

test('a store without settings is reported as unavailable', async () => {
  await expect(createPurchaseVerifier({})(google.createProof())).rejects.toMatchObject({
    code: 'unavailable',
  })
})

describe('POST /me/purchases', () => {
  test("unlocks Pro in the account's other sessions", async () => {
    const { signIn } = await startTestServer({ verifyPurchase })
    const [phone, desktop] = [await signIn('ada@example.com'), await signIn('ada@example.com')]
    await phone.post('/me/purchases', await apple.createProof())
    expect((await desktop.get('/me')).data.isPro).toBe(true)
  })

  test('accepts the same proof again from the same account', async () => {
    const user = await (await startTestServer({ verifyPurchase })).signIn()
    await user.post('/me/purchases', google.createProof())
    expect((await user.post('/me/purchases', google.createProof())).status).toBe(200)
  })

  test('refuses a purchase that another account holds', async () => {
    const { signIn } = await startTestServer({ verifyPurchase })
    await (await signIn()).post('/me/purchases', await apple.createProof())
    const otherUser = await signIn()
    expect(
      (await otherUser.post('/me/purchases', await apple.createProof({ transactionId: '3' })))
        .status
    ).toBe(409)
    expect((await otherUser.get('/me')).data.isPro).toBe(false)
  })

  test('leaves the account free after an invalid proof', async () => {
    const user = await (await startTestServer({ verifyPurchase })).signIn()
    expect(
      (await user.post('/me/purchases', google.createProof({ purchaseState: 4 }))).status
    ).toBe(400)
    expect((await user.get('/me')).data.isPro).toBe(false)
  })
})
