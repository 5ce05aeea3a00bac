import { PRO_PRODUCT_ID } from '@tonekiln/rig/api/purchases'
import { UserError } from '@tonekiln/rig/user-error'
import type { TonekilnStoreModule } from '@/modules/tonekiln-store'
import type { PurchaseService } from '../purchases'
import { explainFailure } from '../../explain-failure'

export function createStorePurchases(storeModule: TonekilnStoreModule): PurchaseService {
  return {
    getPrice: () => callStore(storeModule.getPrice(PRO_PRODUCT_ID)),
    async purchase() {
      const result = await callStore(storeModule.purchase(PRO_PRODUCT_ID))
      if (result.status === 'purchased') return result.proof
      if (result.status === 'cancelled') return null
      throw new UserError('The store is waiting for approval or payment. Restore Pro after that.')
    },
    restore: () => callStore(storeModule.restorePurchase(PRO_PRODUCT_ID)),
    isPro: async () => Boolean(await callStore(storeModule.findPurchase(PRO_PRODUCT_ID))),
  }
}

function callStore<Result>(call: Promise<Result>): Promise<Result> {
  return explainFailure(call, "The store couldn't do that. Check your connection and try again.")
}
