import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PurchaseProof } from '@tonekiln/rig/api/purchases'
import { createId } from '@tonekiln/rig/model/fields'
import { UserError } from '@tonekiln/rig/user-error'
import type { PurchaseService } from '@/services/audio/purchases'

/** AsyncStorage keys. In a browser, set or remove them in localStorage. */
const OWNS_PRO_KEY = 'dev.store.ownsPro'
const STORE_REFUSES_KEY = 'dev.store.refuses'

/** An app store that charges nothing. Only the dev server accepts its proofs. */
export const purchaseStandIn: PurchaseService = {
  getPrice: async () => '$0.00',

  async purchase() {
    await throwIfRefusing()
    await AsyncStorage.setItem(OWNS_PRO_KEY, createId())
    return readProof()
  },

  async restore() {
    await throwIfRefusing()
    return readProof()
  },

  async isPro() {
    await throwIfRefusing()
    return (await readProof()) !== null
  },
}

async function readProof(): Promise<PurchaseProof | null> {
  const transactionId = await AsyncStorage.getItem(OWNS_PRO_KEY)
  if (transactionId === null) return null
  return { store: 'apple', signedTransaction: `dev-purchase:${transactionId}` }
}

async function throwIfRefusing(): Promise<void> {
  if (await AsyncStorage.getItem(STORE_REFUSES_KEY)) {
    throw new UserError('The store declined the request. You have not been charged.')
  }
}
