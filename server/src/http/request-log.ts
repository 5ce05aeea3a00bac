import type { RequestHandler } from 'express'
import type { Logger } from 'pino'

/** Logs no header, query or body, since those carry tokens, codes and addresses. */
export function createRequestLog(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now()
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime)
      logger.info({ method, path, status: response.statusCode, durationMs })
    })
    next()
  }
}
