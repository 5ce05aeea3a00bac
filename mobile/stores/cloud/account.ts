import { accountSchema, type Account } from '@tonekiln/rig/api/accounts'
import type { PurchaseProof } from '@tonekiln/rig/api/purchases'
import { defineSetting } from '@tonekiln/rig/model/settings'
import isEqual from 'fast-deep-equal'
import { create } from 'zustand'
import { isRefusal, RefusalError } from '@/services/cloud/cloud-errors'
import type { ApiRequest } from '@/services/cloud/send-request'
import { getServices } from '@/services/services'
import { discardPurchase, setAccountUnlock, useProStore } from '../pro'
import { getSetting, saveSetting, useSetting } from '../settings'
import { DATA_OWNER } from './data-owner'
import { enqueueCloudTask, getApiClient, useSessionStore } from './session'

/** The last reply of GET /me, kept so that the app knows its account while offline. */
export const ACCOUNT = defineSetting('account', 'install', accountSchema.nullable(), null)

/** `refusal` is why the server did not add this install's purchase to the account. */
export const usePurchaseClaimStore = create<{ refusal?: string }>(() => ({}))

export function useAccount(): Account | null {
  return useSetting(ACCOUNT)
}

export function requestSignInCode(email: string): Promise<void> {
  return getApiClient().requestCode(email)
}

export function signIn(email: string, code: string): Promise<void> {
  return enqueueCloudTask(async () => {
    await getApiClient().signIn(email, code)
    await updateAccount({ url: '/me' })
    useSessionStore.setState({ isExpired: false })
  })
}

export function signOut(): Promise<void> {
  return enqueueCloudTask(async () => {
    await getApiClient().signOut()
    await saveAccount(null)
  })
}

export function deleteAccount(): Promise<void> {
  return enqueueCloudTask(async () => {
    await getApiClient().sendAuthorized({ method: 'delete', url: '/me' })
    await getServices().tokenStore.save(undefined)
    await saveAccount(null)
    await saveSetting(DATA_OWNER, null)
  })
}

export async function setToneLibraryLink(isLinked: boolean): Promise<void> {
  await updateAccount({ method: isLinked ? 'put' : 'delete', url: '/me/tone-library' })
}

/** Asks the server whose session this is, and tells it of this install's purchase or refund. */
export async function refreshAccount(): Promise<Account> {
  const account = await updateAccount({ url: '/me' })
  const { proof, isPurchased } = useProStore.getState()
  if (!proof || (isPurchased && account.isPro)) return account
  try {
    if (!isPurchased) return await releasePurchase(account, proof)
    return await updateAccount({ method: 'post', url: '/me/purchases', data: proof })
  } catch (error) {
    if (!(error instanceof RefusalError)) throw error
    usePurchaseClaimStore.setState({ refusal: error.message })
    if (isRefusal(error, 'purchase_revoked')) await discardPurchase()
    return account
  }
}

/**
 * The App Store notifies the server of a refund. Google Play only stops listing the purchase on the
 * device, as it also does after a change of store account, so the purchase can be claimed again.
 */
async function releasePurchase(account: Account, proof: PurchaseProof): Promise<Account> {
  const request: ApiRequest = { method: 'post', url: '/me/purchases/release', data: proof }
  const updatedAccount = proof.store === 'google' ? await updateAccount(request) : account
  await discardPurchase()
  return updatedAccount
}

async function updateAccount(request: ApiRequest): Promise<Account> {
  const account = await getApiClient().fetchJson(accountSchema, request)
  await saveAccount(account)
  return account
}

async function saveAccount(account: Account | null): Promise<void> {
  if (isEqual(account, getSetting(ACCOUNT))) return
  usePurchaseClaimStore.setState({ refusal: undefined })
  await setAccountUnlock(account?.isPro ?? false)
  await saveSetting(ACCOUNT, account)
}
