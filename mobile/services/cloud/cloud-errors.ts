import type { ApiErrorCode } from '@tonekiln/rig/api/errors'
import { UserError } from '@tonekiln/rig/user-error'

export const OFFLINE_MESSAGE = 'Offline, try later'

export class OfflineError extends UserError {
  constructor() {
    super(OFFLINE_MESSAGE)
  }
}

export class SessionExpiredError extends UserError {
  constructor() {
    super('Your session has ended. Sign in again.')
  }
}

/** The server understood the request and refused it. */
export class RefusalError extends UserError {
  constructor(
    readonly code: string,
    message: string
  ) {
    super(message)
  }
}

export function isRefusal(error: unknown, code: ApiErrorCode): error is RefusalError {
  return error instanceof RefusalError && error.code === code
}
