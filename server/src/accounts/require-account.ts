import type { Account } from '@tonekiln/rig/api/accounts'
import type { Request, RequestHandler, Response } from 'express'
import { ApiError } from '../http/errors'
import type { Authenticator } from './authenticator'

export function requireAccount(authenticator: Authenticator): RequestHandler {
  return async (request, response, next) => {
    const token = readBearerToken(request)
    const account = token && (await authenticator.findAccount(token))
    if (!account) throw new ApiError('unauthorized', 'Sign in to continue.')
    response.locals.account = account
    next()
  }
}

/** Valid only in handlers mounted after `requireAccount`. */
export function getAccount(response: Response): Account {
  return response.locals.account
}

export function readBearerToken(request: Request): string | undefined {
  return request.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1]
}
