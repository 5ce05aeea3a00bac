import type { SessionTokens } from '@tonekiln/rig/api/accounts'
import type { AxiosAdapter } from 'axios'
import type { PushService } from './push-service'

export interface TokenStore {
  /** Whether the refresh token lives in an HttpOnly cookie instead of this store. */
  usesCookie: boolean
  load(): Promise<SessionTokens | undefined>
  /** undefined clears the store. */
  save(tokens: SessionTokens | undefined): Promise<void>
}

export interface NetworkMonitor {
  isOnline(): Promise<boolean>
  subscribe(listener: (isOnline: boolean) => void): () => void
}

export interface CloudServices {
  /** Undefined in a build that was made without a server address. */
  serverUrl: string | undefined
  tokenStore: TokenStore
  network: NetworkMonitor
  /** Replaces the adapter that axios would choose. */
  httpAdapter?: AxiosAdapter
  push?: PushService
  /** Lets the web app open without a network. Absent where the app is installed. */
  installOfflineCache?: () => Promise<void>
  /** Absent where the platform has no native compressor. */
  compressGzip?: (text: string) => Promise<ArrayBuffer>
}
