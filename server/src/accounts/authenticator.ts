import { SIGN_IN_CODE_LENGTH, type Account, type SessionTokens } from '@tonekiln/rig/api/accounts'
import { createHmac, randomBytes, randomInt } from 'node:crypto'
import type { Database } from '../db/database'
import { confirmRotation, deleteSession, insertSession, rotateSession } from '../db/sessions'
import { consumeSignInCode, saveSignInCode } from '../db/sign-in-codes'
import { ensureUser, findAccountBySession } from '../db/users'
import { AccessTokens } from './access-tokens'

export type IssuedTokens = Required<SessionTokens>

/** Issues and checks sign-in codes, access tokens and refresh tokens. */
export class Authenticator {
  private readonly accessTokens: AccessTokens

  constructor(
    private readonly database: Database,
    private readonly tokenSecret: string
  ) {
    // The use of an access token proves that the refresh token issued with it has arrived.
    this.accessTokens = new AccessTokens(tokenSecret, (sessionId, rotationCount) =>
      confirmRotation(database, sessionId, rotationCount)
    )
  }

  issueCode(email: string): string {
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0')
    saveSignInCode(this.database, email, this.hashSecret(`${email} ${code}`))
    return code
  }

  consumeCode(email: string, code: string): boolean {
    return consumeSignInCode(this.database, email, this.hashSecret(`${email} ${code}`))
  }

  async startSession(email: string): Promise<IssuedTokens> {
    const refreshToken = createRefreshToken()
    const userId = ensureUser(this.database, email)
    const session = insertSession(this.database, userId, this.hashSecret(refreshToken))
    return { token: await this.accessTokens.signToken(session), refreshToken }
  }

  async refreshSession(currentRefreshToken: string): Promise<IssuedTokens | undefined> {
    const refreshToken = createRefreshToken()
    const currentHash = this.hashSecret(currentRefreshToken)
    const session = rotateSession(this.database, currentHash, this.hashSecret(refreshToken))
    return session && { token: await this.accessTokens.signToken(session), refreshToken }
  }

  /** Either token identifies the session. */
  async endSession({ token, refreshToken }: Partial<SessionTokens>): Promise<void> {
    deleteSession(this.database, {
      id: token && (await this.accessTokens.readSessionId(token)),
      tokenHash: refreshToken && this.hashSecret(refreshToken),
    })
  }

  /** Looks the session up as well, so that sign-out and account deletion take effect at once. */
  async findAccount(token: string): Promise<Account | undefined> {
    const sessionId = await this.accessTokens.readSessionId(token)
    return sessionId ? findAccountBySession(this.database, sessionId) : undefined
  }

  /** Keyed, because a plain hash of six digits could be reversed from a copy of the database. */
  private hashSecret(secret: string): string {
    return createHmac('sha256', this.tokenSecret).update(`stored ${secret}`).digest('hex')
  }
}

function createRefreshToken(): string {
  return randomBytes(32).toString('base64url')
}
