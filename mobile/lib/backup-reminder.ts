import { timestampSchema } from '@tonekiln/rig/model/fields'
import { defineSetting } from '@tonekiln/rig/model/settings'
import { router } from 'expo-router'
import { ACCOUNT } from '@/stores/cloud/account'
import { useStorageStatus } from '@/stores/load-storage'
import { subscribeToLocalChanges } from '@/stores/records'
import { getSetting, saveSetting } from '@/stores/settings'
import { showToast } from '@/stores/toasts'
import { runAction } from './run-action'

const REMINDED_AT = defineSetting('backupRemindedAt', 'install', timestampSchema, 0)
const REMINDER_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000
/** Keeps the reminder from following the player's very first save. */
const REMINDER_DELAY_MS = 5 * 60 * 1000

/** Suggests a backup, at most weekly, for work that only evictable browser storage holds. */
export function watchForBackupReminder(): void {
  const unsubscribe = subscribeToLocalChanges(() => {
    unsubscribe()
    setTimeout(() => runAction(showReminderIfDue), REMINDER_DELAY_MS)
  })
}

async function showReminderIfDue(): Promise<void> {
  if (useStorageStatus.getState().isPersistent || getSetting(ACCOUNT)) return
  if (Date.now() - getSetting(REMINDED_AT) < REMINDER_INTERVAL_MS) return
  showToast('This browser may erase your presets if it runs low on space.', {
    action: { label: 'Back up', onPress: () => router.navigate('/backup') },
  })
  await saveSetting(REMINDED_AT, Date.now())
}
