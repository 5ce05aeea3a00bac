import express, { type Express } from 'express'
import { createSecurityHeaders } from './http/security-headers'
import { createWebAppRouter } from './http/web-app'

export interface AppOptions {
  webDirectory?: string
}

export function createApp({ webDirectory }: AppOptions): Express {
  const app = express()
  app.use(createSecurityHeaders())
  app.get('/health', (_request, response) => response.json({ status: 'ok' }))
  if (webDirectory) app.use(createWebAppRouter(webDirectory))
  return app
}
