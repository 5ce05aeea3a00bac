import compression from 'compression'
import express, { Router } from 'express'
import { extname, join } from 'node:path'

/** Expo puts a content hash in the name of every file under these paths. */
const IMMUTABLE_PATHS = ['/_expo/static', '/assets']

/** Serves the exported web app. Its routes exist only in the browser, so each gets index.html. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router().use(compression())
  for (const path of IMMUTABLE_PATHS) {
    router.use(path, express.static(join(webDirectory, path), { immutable: true, maxAge: '1y' }))
  }
  router.use(express.static(webDirectory, { redirect: false }))
  router.get('/{*page}', (request, response, next) => {
    if (extname(request.path) || !request.accepts('html')) return next()
    response.sendFile('index.html', { root: webDirectory })
  })
  return router
}
