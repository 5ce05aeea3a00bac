import { sessionTokensSchema, type SessionTokens } from '@tonekiln/rig/api/accounts'
import type { TokenStore } from '../cloud/cloud-services'
import { connectTopic, type BridgeMethod } from './bridge'

const callKeyring = connectTopic<{
  load: BridgeMethod<object, { secret: string | null }>
  store: BridgeMethod<{ secret: string }>
  clear: BridgeMethod
}>('keyring')

/** On a system without a keyring, a sign-in lasts until the app closes. No token goes in a file. */
export function createKeyringTokenStore(): TokenStore {
  let unstored: { tokens: SessionTokens | undefined } | undefined
  return {
    usesCookie: false,

    async load() {
      if (unstored) return unstored.tokens
      const reply = await callKeyring('load', {}).catch(logKeyringError)
      return reply?.secret ? sessionTokensSchema.parse(JSON.parse(reply.secret)) : undefined
    },

    async save(tokens) {
      const request = tokens
        ? callKeyring('store', { secret: JSON.stringify(tokens) })
        : callKeyring('clear', {})
      unstored = (await request.catch(logKeyringError)) ? undefined : { tokens }
    },
  }
}

function logKeyringError(error: unknown): undefined {
  console.warn('The keyring is not available', error)
  return undefined
}
