import type { Page } from '@playwright/test'
import { randomUUID } from 'node:crypto'
import { findSignInCode } from '../../server/dev/mailbox'
import { createForm, createHttpClient } from '../../server/test/support/http-client'
import { expect, test as appTest } from './fixtures'

type CloudAccount = Awaited<ReturnType<typeof createAccount>>

/** Adds `account`: a new account on the dev server, so that parallel tests share no data. */
export const test = appTest.extend<{ account: CloudAccount }>({
  account: async ({ baseURL }, use) => use(await createAccount(baseURL)),
})

export function getButton(scope: Pick<Page, 'getByRole'>, name: string) {
  return scope.getByRole('button', { name, exact: true })
}

/** Needs a "Sign in" button on screen, and returns to that screen. */
export async function signInWithCode(
  page: Page,
  email: string,
  readCode: (email: string) => unknown
) {
  await getButton(page, 'Sign in').click()
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await getButton(page, 'Email me a code').click()
  const codeField = page.getByRole('textbox', { name: 'Code' })
  await expect(codeField).toBeVisible()
  await codeField.fill(String(await readCode(email)))
  await codeField.press('Enter')
  await page.waitForURL(({ pathname }) => pathname !== '/sign-in')
}

async function createAccount(serverUrl: string) {
  const email = `${randomUUID().slice(0, 8)}@example.com`
  const anonymous = createHttpClient(serverUrl)
  const readCode = async () => findSignInCode((await anonymous.get('/dev/mailbox')).data, email)
  await anonymous.post('/auth/login', { email })
  const { data } = await anonymous.post('/auth/login', { email, code: await readCode() })
  const api = createHttpClient(serverUrl, data.token)
  return {
    api,
    signIn: (page: Page) => signInWithCode(page, email, readCode),
    purchasePro: () =>
      api.post('/me/purchases', { store: 'apple', signedTransaction: `dev-purchase:${email}` }),
    uploadBackup: (archive: Uint8Array) => api.post('/backups', createForm('archive', archive)),
    listBackupIds: async () => (await api.get('/backups')).data.map(({ id }) => id),
  }
}
