import type { PurchaseProof } from '@tonekiln/rig/api/purchases'
import { hasPro, PRO_UNLOCK, type ProState } from '@tonekiln/rig/model/install-settings'
import type { SettingDefinition } from '@tonekiln/rig/model/settings'
import { requirePro, type Entitlement, type ProFeature } from '@tonekiln/rig/pro'
import { UserError } from '@tonekiln/rig/user-error'
import { create } from 'zustand'
import type { PurchaseService } from '@/services/audio/purchases'
import { getServices } from '@/services/services'
import { getSetting, saveSetting } from './settings'

export const useProStore = create<ProState>(() => PRO_UNLOCK.defaultValue)

export function useIsPro(): boolean {
  return useProStore(hasPro)
}

export function getEntitlement(): Entitlement {
  return { isPro: hasPro(useProStore.getState()) }
}

/** Call after the settings have loaded. */
export function loadProUnlock(): void {
  useProStore.setState(getSetting(PRO_UNLOCK))
}

/** Follows a refund, or a purchase made elsewhere. A store that fails changes nothing. */
export async function refreshPurchase(): Promise<void> {
  const { purchases } = getServices()
  if (!purchases) return
  const isPurchased = await purchases.isPro()
  const { isPurchased: wasPurchased, proof } = useProStore.getState()
  // After a refund the proof stays until `refreshAccount` has released it from the account.
  if (isPurchased !== wasPurchased) await saveProState({ isPurchased })
  if (isPurchased && !(wasPurchased && proof)) await restorePro()
}

export async function purchasePro(): Promise<void> {
  const proof = await requirePurchaseService().purchase()
  if (proof) await savePurchase(proof)
}

export async function restorePro(): Promise<void> {
  const proof = await requirePurchaseService().restore()
  if (!proof) throw new UserError("This store account hasn't bought Tonekiln Pro.")
  await savePurchase(proof)
}

export function discardPurchase(): Promise<void> {
  return saveProState({ isPurchased: false, proof: null })
}

export async function setAccountUnlock(isUnlockedByAccount: boolean): Promise<void> {
  await saveProState({ isUnlockedByAccount })
}

export async function saveProSetting<Value>(
  feature: ProFeature,
  definition: SettingDefinition<Value>,
  value: NoInfer<Value>
): Promise<void> {
  requirePro(feature, getEntitlement())
  await saveSetting(definition, value)
}

function requirePurchaseService(): PurchaseService {
  const { purchases } = getServices()
  if (!purchases) throw new UserError('Buy Pro on your phone or tablet, then sign in here.')
  return purchases
}

/** A failed write is not a failed purchase: the store reports it again at the next start. */
function savePurchase(proof: PurchaseProof): Promise<void> {
  return saveProState({ isPurchased: true, proof }).catch((error: unknown) =>
    console.warn('Storing the purchase failed', error)
  )
}

function saveProState(changes: Partial<ProState>): Promise<void> {
  useProStore.setState(changes)
  return saveSetting(PRO_UNLOCK, useProStore.getState())
}
