import { AppState } from 'react-native'
import { getServices } from '@/services/services'
import { useOwnershipStore } from '@/stores/cloud/ownership'
import { startCloudScheduler, updateCloud } from '@/stores/cloud/scheduler'
import { useSessionStore } from '@/stores/cloud/session'
import { showToast } from '@/stores/toasts'
import { promptForDataChoice, promptForSignIn } from './account-prompts'
import { watchForBackupReminder } from './backup-reminder'

/** Call once, after the stores and the Pro unlock have loaded. */
export function startCloud(): void {
  const { push, installOfflineCache } = getServices()
  useSessionStore.subscribe(({ isExpired }, previous) => {
    if (isExpired && !previous.isExpired) promptForSignIn()
  })
  useOwnershipStore.subscribe(
    ({ undecidedAccountId }) => undecidedAccountId && promptForDataChoice()
  )
  AppState.addEventListener('change', (state) => state === 'active' && updateCloud())
  startCloudScheduler()
  watchForBackupReminder()
  push?.onMessage(({ title, body }) => showToast(`${title}: ${body}`))
  push?.register().catch((error) => console.warn('Push registration failed', error))
  installOfflineCache?.().catch((error) =>
    console.warn('Service worker registration failed', error)
  )
}
