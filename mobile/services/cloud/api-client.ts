import { sessionTokensSchema, type SessionTokens } from '@tonekiln/rig/api/accounts'
import { parseExternalData } from '@tonekiln/rig/model/fields'
import type { AxiosResponse } from 'axios'
import { decodeJwt } from 'jose/jwt/decode'
import type { z } from 'zod'
import { isRefusal, OfflineError, SessionExpiredError } from './cloud-errors'
import type { CloudServices } from './cloud-services'
import { sendRequest, type ApiRequest } from './send-request'

const EXPIRY_MARGIN_MS = 30_000

/** Owns the session: signs requests, and refreshes an expired or refused token once. */
export class ApiClient {
  private runningRefresh: Promise<SessionTokens> | undefined
  /** Server time minus device time, so that a wrong clock does not expire every token. */
  private clockOffsetMs = 0

  constructor(
    private readonly services: CloudServices,
    private readonly onSessionExpired: () => void
  ) {}

  async requestCode(email: string): Promise<void> {
    await this.postAuth('login', { email })
  }

  async signIn(email: string, code: string): Promise<void> {
    const useCookie = this.services.tokenStore.usesCookie
    await this.saveTokens(await this.postAuth('login', { email, code, useCookie }))
  }

  async signOut(): Promise<void> {
    const { tokenStore } = this.services
    await this.runningRefresh?.catch(() => undefined)
    try {
      await this.postAuth('logout', { refreshToken: (await tokenStore.load())?.refreshToken })
    } catch (error) {
      // Only the server can remove an HttpOnly cookie; elsewhere, erasing the tokens is enough.
      if (tokenStore.usesCookie) throw error
    }
    await tokenStore.save(undefined)
  }

  async fetchJson<Output>(schema: z.ZodType<Output>, request: ApiRequest): Promise<Output> {
    return parseResponse(schema, await this.sendAuthorized(request))
  }

  async sendAuthorized(request: ApiRequest): Promise<AxiosResponse> {
    const tokens = await this.services.tokenStore.load()
    if (tokens && !this.isExpired(tokens.token)) {
      try {
        return await this.sendWithToken(request, tokens)
      } catch (error) {
        if (!isRefusal(error, 'unauthorized')) throw error
      }
    }
    try {
      return await this.sendWithToken(request, await this.refreshTokens())
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error
      this.onSessionExpired()
      throw new SessionExpiredError()
    }
  }

  /** A second refresh would revoke the first one's token, so concurrent callers share one request. */
  private refreshTokens(): Promise<SessionTokens> {
    this.runningRefresh ??= this.requestRefresh().finally(() => (this.runningRefresh = undefined))
    return this.runningRefresh
  }

  private async requestRefresh(): Promise<SessionTokens> {
    const tokens = await this.services.tokenStore.load()
    return this.saveTokens(await this.postAuth('refresh', { refreshToken: tokens?.refreshToken }))
  }

  private async saveTokens(response: AxiosResponse): Promise<SessionTokens> {
    const tokens = parseResponse(sessionTokensSchema, response)
    const { iat = 0 } = decodeJwt(tokens.token)
    this.clockOffsetMs = iat * 1000 - Date.now()
    await this.services.tokenStore.save(tokens)
    return tokens
  }

  private isExpired(token: string): boolean {
    const { exp = 0 } = decodeJwt(token)
    return exp * 1000 - EXPIRY_MARGIN_MS < Date.now() + this.clockOffsetMs
  }

  private sendWithToken(request: ApiRequest, { token }: SessionTokens) {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` }
    return sendRequest(this.services, { ...request, headers })
  }

  private postAuth(action: 'login' | 'refresh' | 'logout', data: object) {
    return sendRequest(this.services, { method: 'post', url: `/auth/${action}`, data })
  }
}

function parseResponse<Output>(schema: z.ZodType<Output>, { data }: AxiosResponse): Output {
  // A captive portal answers with its own page.
  if (typeof data === 'string') throw new OfflineError()
  return parseExternalData(schema, data, "The server's reply")
}
