import { sessionTokensSchema } from '@tonekiln/rig/api/accounts'
import * as SecureStore from 'expo-secure-store'
import type { TokenStore } from './cloud-services'

const STORAGE_KEY = 'session'
/** The app keeps playing, and so syncing, while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const secureTokenStore: TokenStore = {
  usesCookie: false,

  async load() {
    const json = await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)
    return json ? sessionTokensSchema.parse(JSON.parse(json)) : undefined
  },

  async save(tokens) {
    if (tokens) await SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(tokens), OPTIONS)
    else await SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS)
  },
}
