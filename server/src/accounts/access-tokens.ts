import { errors, jwtVerify, SignJWT } from 'jose'
import type { Session } from '../db/sessions'

interface Claims {
  sid: string
  rotationCount: number
  exp: number
}

const ALGORITHM = 'HS256'
const LIFETIME = '1h'
const MAX_CACHED_TOKENS = 10_000

/** Signs and verifies the one-hour JWTs that name a session. */
export class AccessTokens {
  private readonly key: Uint8Array
  /** Verifying a signature through Web Crypto would be the largest cost of a request. */
  private readonly verifiedClaims = new Map<string, Claims>()

  constructor(
    secret: string,
    private readonly onFirstUse: (sessionId: string, rotationCount: number) => void
  ) {
    this.key = Buffer.from(secret)
  }

  signToken(session: Session): Promise<string> {
    return new SignJWT({ sid: session.id, rotationCount: session.rotationCount })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(session.userId)
      .setIssuedAt()
      .setExpirationTime(LIFETIME)
      .sign(this.key)
  }

  /** Returns undefined for an invalid or expired token. */
  async readSessionId(token: string): Promise<string | undefined> {
    const claims = this.verifiedClaims.get(token) ?? (await this.verifyToken(token))
    return claims && claims.exp * 1000 > Date.now() ? claims.sid : undefined
  }

  private async verifyToken(token: string): Promise<Claims | undefined> {
    try {
      const { payload } = await jwtVerify<Claims>(token, this.key, { algorithms: [ALGORITHM] })
      this.onFirstUse(payload.sid, payload.rotationCount)
      if (this.verifiedClaims.size >= MAX_CACHED_TOKENS) this.verifiedClaims.clear()
      this.verifiedClaims.set(token, payload)
      return payload
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined
      throw error
    }
  }
}
