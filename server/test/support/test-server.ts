import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import { mkdtempSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished, vi } from 'vitest'
import { createDevContext } from '../../dev/dev-app'
import { findSignInCode } from '../../dev/mailbox'
import { createApp } from '../../src/app'
import type { AppContext } from '../../src/app-context'
import { createHttpClient } from './http-client'

export function createTestDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'tonekiln-server-'))
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }))
  return directory
}

/** Runs the real app, with the dev mailbox and purchase verifier, for the current test. */
export async function startTestServer(overrides: Partial<AppContext> = {}) {
  const dataDirectory = createTestDirectory()
  const context = createDevContext(dataDirectory)
  const httpServer = createApp({ ...context, ...overrides }).listen(0, '127.0.0.1')
  await once(httpServer, 'listening')
  onTestFinished(() => {
    httpServer.close().closeAllConnections()
    context.storage.database.close()
  })
  const url = `http://127.0.0.1:${httpServer.address().port}`
  const anonymous = createHttpClient(url)
  const readCode = (email) => findSignInCode(context.mailer.messages, email)

  async function requestCode(email) {
    await anonymous.post('/auth/login', { email })
    return readCode(email)
  }

  async function signIn(email = `${randomUUID()}@example.com`) {
    const { data: tokens } = await anonymous.post('/auth/login', {
      email,
      code: await requestCode(email),
    })
    return Object.assign(createHttpClient(url, tokens.token), { tokens })
  }

  async function signInAsPro(email?: string) {
    const user = await signIn(email)
    await user.post('/me/purchases', {
      store: 'apple',
      signedTransaction: `dev-purchase:${randomUUID()}`,
    })
    return user
  }

  /** Every stored file except the database's. */
  function listStoredFiles() {
    return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.startsWith('tonekiln.sqlite'))
      .map(({ name }) => name)
  }

  return {
    ...context,
    url,
    dataDirectory,
    httpServer,
    anonymous,
    readCode,
    requestCode,
    signIn,
    signInAsPro,
    listStoredFiles,
  }
}

/** Moves `Date` for the rest of the test, and leaves timers running. */
export function advanceClock(milliseconds: number) {
  vi.setSystemTime(Date.now() + milliseconds)
  onTestFinished(() => void vi.useRealTimers())
}
