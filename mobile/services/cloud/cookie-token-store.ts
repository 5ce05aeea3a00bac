import type { SessionTokens } from '@tonekiln/rig/api/accounts'
import type { TokenStore } from './cloud-services'

/** Keeps the access token in memory only. After a reload, the refresh cookie gets a new one. */
export function createCookieTokenStore(): TokenStore {
  let storedTokens: SessionTokens | undefined
  return {
    usesCookie: true,
    load: async () => storedTokens,
    async save(tokens) {
      storedTokens = tokens
    },
  }
}
