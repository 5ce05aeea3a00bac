import type { Logger } from 'pino'
import type { Authenticator } from './accounts/authenticator'
import type { RateLimits } from './http/rate-limits'
import type { Mailer } from './mail/mailer'
import type { PurchaseVerifier } from './purchases/purchase-verifier'
import type { Storage } from './storage/storage'

/** Everything that an entry point hands to the app factory. */
export interface AppContext {
  storage: Storage
  authenticator: Authenticator
  mailer: Mailer
  verifyPurchase: PurchaseVerifier
  logger: Logger
  rateLimits: RateLimits
  /** The exported web app. Without it only the API is served. */
  webDirectory?: string
  /** Origins, other than the server's own, whose pages may call the API. */
  allowedOrigins?: string[]
  /** The number of reverse proxies in front of the server. */
  proxyCount?: number
  maxUploadBytes?: number
  syncQuotaBytes?: number
}
