import { pino } from 'pino'
import { Authenticator } from './accounts/authenticator'
import { createApp } from './app'
import { ConfigError, readConfig } from './config'
import { DEFAULT_RATE_LIMITS } from './http/rate-limits'
import { createSmtpMailer } from './mail/mailer'
import { createPurchaseVerifier } from './purchases/purchase-verifier'
import { runServer } from './run-server'
import { Storage } from './storage/storage'

const config = readConfigOrExit()
const storage = new Storage(config.dataDirectory)
const logger = pino()

const app = createApp({
  storage,
  logger,
  authenticator: new Authenticator(storage.database, config.tokenSecret),
  mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
  verifyPurchase: createPurchaseVerifier(config.stores),
  rateLimits: DEFAULT_RATE_LIMITS,
  webDirectory: config.webDirectory,
  allowedOrigins: config.allowedOrigins,
  proxyCount: config.proxyCount,
})

runServer(app, config.address, { storage, logger })

function readConfigOrExit() {
  try {
    return readConfig(process.env)
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error
    console.error(`Cannot start. Fix these settings (see docs/server.md):\n${error.message}`)
    process.exit(1)
  }
}
