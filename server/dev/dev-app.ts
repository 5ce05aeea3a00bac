import { loginRequestSchema } from '@tonekiln/rig/api/accounts'
import cors from 'cors'
import express, { type Express } from 'express'
import { pino } from 'pino'
import { sendTokens } from '../src/accounts/auth-routes'
import { Authenticator } from '../src/accounts/authenticator'
import { createApp } from '../src/app'
import type { AppContext } from '../src/app-context'
import { Storage } from '../src/storage/storage'
import { Mailbox } from './mailbox'
import { verifyDevPurchase } from './purchases'
import { TEST_LOGIN } from './test-login'

export interface DevContext extends AppContext {
  mailer: Mailbox
}

const DEV_TOKEN_SECRET = 'tonekiln-dev-secret-that-protects-nothing'
const NO_LIMIT = { limit: Number.MAX_SAFE_INTEGER, windowMs: 60_000 }

export function createDevContext(dataDirectory: string, mailer = new Mailbox()): DevContext {
  const storage = new Storage(dataDirectory)
  return {
    storage,
    mailer,
    authenticator: new Authenticator(storage.database, DEV_TOKEN_SECRET),
    verifyPurchase: verifyDevPurchase,
    logger: pino({ level: 'warn' }),
    rateLimits: {
      loginsPerClient: NO_LIMIT,
      refreshesPerClient: NO_LIMIT,
      notificationsPerClient: NO_LIMIT,
      codesPerAddress: NO_LIMIT,
      requestsPerAccount: NO_LIMIT,
    },
  }
}

/** The real app, behind the test login and a route that shows the mailbox. */
export function createDevApp(context: DevContext): Express {
  const allowAppOrigin = cors({ origin: context.allowedOrigins, credentials: true })
  return express()
    .get('/dev/mailbox', (_request, response) => response.json(context.mailer.messages))
    .post('/auth/login', allowAppOrigin, express.json(), async (request, response, next) => {
      const login = loginRequestSchema.safeParse(request.body).data
      if (login?.email !== TEST_LOGIN.email || login.code !== TEST_LOGIN.code) return next()
      sendTokens(response, await context.authenticator.startSession(login.email), login.useCookie)
    })
    .use(createApp(context))
}
