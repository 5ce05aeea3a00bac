import cors from 'cors'
import express, { type Express } from 'express'
import { createAccountRouter } from './accounts/account-routes'
import { createAuthRouter } from './accounts/auth-routes'
import { getAccount, requireAccount } from './accounts/require-account'
import type { AppContext } from './app-context'
import { createBackupRouter } from './backups/backup-routes'
import { ApiError, createErrorHandler } from './http/errors'
import { createRateLimiter } from './http/rate-limits'
import { createRequestLog } from './http/request-log'
import { createSecurityHeaders } from './http/security-headers'
import { createWebAppRouter } from './http/web-app'
import { createNotificationRouter } from './purchases/notification-routes'
import { createPurchaseRouter } from './purchases/purchase-routes'
import { UploadReceiver } from './storage/uploads'
import { createSyncRouter } from './sync/sync-routes'
import { createToneRouter } from './tones/tone-routes'

const SIGNED_IN_PATHS = ['/me', '/backups', '/sync', '/tones']
const API_PATHS = ['/health', '/auth', '/notifications', ...SIGNED_IN_PATHS]
const CORS_OPTIONS = { credentials: true, exposedHeaders: 'Content-Range', maxAge: 3600 }

export function createApp(context: AppContext): Express {
  const { storage, logger, allowedOrigins, webDirectory } = context
  const uploads = new UploadReceiver(storage.uploadDirectory, context.maxUploadBytes)
  const limitRequests = createRateLimiter(context.rateLimits.requestsPerAccount, {
    keyGenerator: (_request, response) => getAccount(response).id,
    legacyHeaders: false,
  })

  const app = express()
    .disable('etag')
    .set('trust proxy', context.proxyCount ?? 0)
  app.use(createRequestLog(logger), createSecurityHeaders())
  if (allowedOrigins) app.use(cors({ ...CORS_OPTIONS, origin: allowedOrigins }))
  app.use(API_PATHS, (_request, response, next) => {
    response.set('Cache-Control', 'no-store')
    next()
  })

  app.get('/health', (_request, response) => response.json({ status: 'ok' }))
  app.use('/auth', createAuthRouter(context))
  app.use('/notifications', createNotificationRouter(context))
  app.use(SIGNED_IN_PATHS, requireAccount(context.authenticator), limitRequests)
  app.use('/me', createAccountRouter(storage))
  app.use('/me/purchases', createPurchaseRouter(context))
  app.use('/backups', createBackupRouter(storage, uploads))
  app.use('/sync', createSyncRouter(context, uploads))
  app.use('/tones', createToneRouter(storage))
  app.use(API_PATHS, rejectUnknownPath)

  if (webDirectory) app.use(createWebAppRouter(webDirectory))
  app.use(rejectUnknownPath, createErrorHandler(logger))
  return app
}

function rejectUnknownPath(): never {
  throw new ApiError('not_found', 'Not found.')
}
