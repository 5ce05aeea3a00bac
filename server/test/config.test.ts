import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { readConfig } from '../src/config'
import { createPurchaseVerifier } from '../src/purchases/purchase-verifier'
import { createAppleStore, createGoogleStore } from './support/store-proofs'
import { createTestDirectory } from './support/test-server'

const VALID_SETTINGS = {
  TOKEN_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtps://user:password@mail.example.com',
  MAIL_FROM: 'mail@example.com',
}

test.each([
  ['TOKEN_SECRET', undefined],
  ['TOKEN_SECRET', 'short'],
  ['SMTP_URL', ''],
  ['SMTP_URL', 'https://mail.example.com'],
  ['MAIL_FROM', undefined],
  ['PORT', 'eighty'],
  ['GOOGLE_PLAY_PUBLIC_KEY', 'not a key'],
  ['APPLE_ROOT_CERTIFICATES', 'absent.cer'],
])('names %s when its value is %j', (name, value) => {
  expect(() => readConfig({ ...VALID_SETTINGS, [name]: value })).toThrow(
    new RegExp(`^${name}: [^\n]+$`)
  )
})

test('listens on loopback by default', () => {
  expect(readConfig(VALID_SETTINGS).address).toEqual({ host: '127.0.0.1', port: 8787 })
})

test("reads Apple's root certificate from a DER file", async () => {
  const apple = await createAppleStore()
  const path = join(createTestDirectory(), 'root.cer')
  writeFileSync(path, apple.settings.rootCertificates[0].raw)
  const { stores } = readConfig({ ...VALID_SETTINGS, APPLE_ROOT_CERTIFICATES: path })
  expect(await createPurchaseVerifier(stores)(await apple.createProof())).toMatchObject({
    transactionId: '2000000001',
  })
})

test("reads Google's key as the Play Console shows it", async () => {
  const google = createGoogleStore()
  const { stores } = readConfig({ ...VALID_SETTINGS, GOOGLE_PLAY_PUBLIC_KEY: google.base64Key })
  expect(await createPurchaseVerifier(stores)(google.createProof())).toMatchObject({
    transactionId: 'token-1',
  })
})
