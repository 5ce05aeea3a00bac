import {
  loginRequestSchema,
  refreshRequestSchema,
  SIGN_IN_CODE_MINUTES,
} from '@tonekiln/rig/api/accounts'
import cookieParser from 'cookie-parser'
import express, { Router, type CookieOptions, type Request, type Response } from 'express'
import type { AppContext } from '../app-context'
import { SESSION_LIFETIME_MS } from '../db/sessions'
import { ApiError, parseRequest } from '../http/errors'
import { createRateLimiter } from '../http/rate-limits'
import type { IssuedTokens } from './authenticator'
import { readBearerToken } from './require-account'

const REFRESH_COOKIE = 'tonekiln_refresh'

export function createAuthRouter(context: AppContext): Router {
  const { authenticator, rateLimits } = context
  const limitLogins = createRateLimiter(rateLimits.loginsPerClient)
  const limitRefreshes = createRateLimiter(rateLimits.refreshesPerClient)
  const limitCodes = createRateLimiter(rateLimits.codesPerAddress, {
    skip: (request) => parseLogin(request).code !== undefined,
    keyGenerator: (request) => parseLogin(request).email,
  })

  return Router()
    .use(express.json({ limit: '4kb' }), cookieParser())
    .post('/login', limitLogins, limitCodes, async (request, response) => {
      const { email, code, useCookie } = parseLogin(request)
      if (code === undefined) {
        await sendSignInCode(context, email)
        response.json({ status: 'code_sent' })
      } else if (authenticator.consumeCode(email, code)) {
        sendTokens(response, await authenticator.startSession(email), useCookie)
      } else {
        throw new ApiError('invalid_code', 'That code is wrong or has expired.')
      }
    })
    .post('/refresh', limitRefreshes, async (request, response) => {
      const { refreshToken, useCookie } = readRefreshToken(request)
      const tokens = refreshToken && (await authenticator.refreshSession(refreshToken))
      if (!tokens) throw new ApiError('unauthorized', 'Sign in to continue.')
      sendTokens(response, tokens, useCookie)
    })
    .post('/logout', limitRefreshes, async (request, response) => {
      const { refreshToken } = readRefreshToken(request)
      await authenticator.endSession({ token: readBearerToken(request), refreshToken })
      response.clearCookie(REFRESH_COOKIE, getCookieOptions(request)).sendStatus(204)
    })
}

export function sendTokens(response: Response, tokens: IssuedTokens, useCookie: boolean): void {
  if (useCookie)
    response.cookie(REFRESH_COOKIE, tokens.refreshToken, getCookieOptions(response.req))
  response.json(useCookie ? { token: tokens.token } : tokens)
}

function parseLogin(request: Request) {
  return parseRequest(loginRequestSchema, request.body)
}

async function sendSignInCode({ authenticator, mailer, logger }: AppContext, email: string) {
  const text = [
    `Your Tonekiln sign-in code is ${authenticator.issueCode(email)}`,
    `It works once, within ${SIGN_IN_CODE_MINUTES} minutes.`,
    'If you did not ask for it, you can ignore this email.',
  ].join('\n\n')
  try {
    await mailer.sendMail({ to: email, subject: 'Your Tonekiln sign-in code', text })
  } catch (error) {
    // The message of an SMTP error may quote the recipient.
    const { code, responseCode } = error as { code?: string; responseCode?: number }
    logger.error({ code, responseCode }, 'SMTP delivery failed')
    throw new ApiError(
      'unavailable',
      "We couldn't send the email. Check the address, or try later."
    )
  }
}

function readRefreshToken(request: Request) {
  const body = parseRequest(refreshRequestSchema, request.body)
  if (body.refreshToken !== undefined) return { ...body, useCookie: false }
  const cookie = { refreshToken: request.cookies[REFRESH_COOKIE] }
  return { ...parseRequest(refreshRequestSchema, cookie), useCookie: true }
}

function getCookieOptions(request: Request): CookieOptions {
  return {
    httpOnly: true,
    sameSite: 'strict',
    // Safari drops a Secure cookie on http://localhost.
    secure: !request.get('origin')?.startsWith('http:'),
    path: '/auth',
    maxAge: SESSION_LIFETIME_MS,
  }
}
