import { API_ERROR_STATUSES, type ApiErrorCode } from '@tonekiln/rig/api/errors'
import { parseExternalData } from '@tonekiln/rig/model/fields'
import { ProRequiredError } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import type { ErrorRequestHandler } from 'express'
import type { Logger } from 'pino'
import type { z } from 'zod'

export class ApiError extends UserError {
  constructor(
    readonly code: ApiErrorCode,
    message: string
  ) {
    super(message)
  }
}

export function parseRequest<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  return parseExternalData(schema, input ?? {}, 'This request')
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: Error, _request, response, _next) => {
    const { code, message } = classifyError(error)
    // Only the stack is logged: other properties of an error may hold the request's body.
    if (code === 'internal') logger.error({ stack: error.stack }, 'Request failed')
    if (response.headersSent) response.destroy()
    else response.status(API_ERROR_STATUSES[code]).type('json').json({ code, message })
  }
}

/** Express's own middleware reports a client's mistake through `status`. */
function classifyError(error: Error & { status?: number }): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof ProRequiredError) return new ApiError('pro_required', error.message)
  if (error instanceof UserError) return new ApiError('invalid_request', error.message)
  if (error.status === 404) return new ApiError('not_found', 'Not found.')
  if (error.status === 413) return new ApiError('too_large', 'This request is too large.')
  if (error.status && error.status < 500) {
    return new ApiError('invalid_request', 'This request could not be read.')
  }
  return new ApiError('internal', 'The server had a problem. Try again later.')
}
