import type { RequestHandler } from 'express'
import { rateLimit, type Options } from 'express-rate-limit'
import { ApiError } from './errors'

export interface RateLimit {
  limit: number
  windowMs: number
}

export interface RateLimits {
  loginsPerClient: RateLimit
  refreshesPerClient: RateLimit
  notificationsPerClient: RateLimit
  codesPerAddress: RateLimit
  requestsPerAccount: RateLimit
}

const MINUTE_MS = 60_000

export const DEFAULT_RATE_LIMITS: RateLimits = {
  loginsPerClient: { limit: 60, windowMs: 15 * MINUTE_MS },
  refreshesPerClient: { limit: 300, windowMs: MINUTE_MS },
  notificationsPerClient: { limit: 300, windowMs: MINUTE_MS },
  codesPerAddress: { limit: 10, windowMs: 60 * MINUTE_MS },
  // A first sync makes one request for each media file.
  requestsPerAccount: { limit: 30_000, windowMs: MINUTE_MS },
}

/** Counts by client address unless `keyGenerator` is given. */
export function createRateLimiter(
  { limit, windowMs }: RateLimit,
  options: Partial<Options> = {}
): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    handler: (_request, _response, next) =>
      next(new ApiError('rate_limited', 'Too many tries. Wait a while, then try again.')),
    ...options,
  })
}
