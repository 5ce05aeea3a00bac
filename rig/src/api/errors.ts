import { z } from 'zod'

export const API_ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 401,
  unauthorized: 401,
  pro_required: 403,
  link_required: 403,
  not_found: 404,
  backup_limit: 409,
  purchase_claimed: 409,
  purchase_revoked: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ApiErrorCode = keyof typeof API_ERROR_STATUSES

/** `message` is written for the player. A newer server may send codes beyond `ApiErrorCode`. */
export const apiErrorSchema = z.object({ code: z.string(), message: z.string() })
