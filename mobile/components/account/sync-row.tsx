import type { Account } from '@tonekiln/rig/api/accounts'
import { format } from 'date-fns/format'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { View } from 'react-native'
import { openUpsell } from '@/components/pro/open-upsell'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { SettingRow } from '@/components/ui/setting-row'
import { Switch } from '@/components/ui/switch'
import { describeError, runAction } from '@/lib/run-action'
import { updateCloud, useCloudUpdateStore } from '@/stores/cloud/scheduler'
import { IS_SYNC_ENABLED, useSyncStore } from '@/stores/cloud/sync'
import { restorePro, useProStore } from '@/stores/pro'
import { saveSetting, useSetting } from '@/stores/settings'

export function SyncRow({ account }: { account: Account }) {
  const isEnabled = useSetting(IS_SYNC_ENABLED)
  const isPurchased = useProStore((state) => state.isPurchased)
  const status = useSyncStatus()

  if (!account.isPro && isPurchased) {
    return (
      <SettingRow label="Sync" description="This device has Pro, but your account doesn't yet.">
        <Button
          variant="secondary"
          label="Add Pro to account"
          onPress={() => runAction(() => restorePro().then(updateCloud))}
        />
      </SettingRow>
    )
  }
  if (!account.isPro) {
    return (
      <SettingRow label="Sync" description="The same rig on all your devices.">
        <Button variant="secondary" label="Get Pro" onPress={() => openUpsell('sync')} />
      </SettingRow>
    )
  }
  return (
    <SettingRow label="Sync" description={isEnabled ? status : 'Off on this device'}>
      <View className="flex-row items-center gap-2">
        {isEnabled && <IconButton icon={RefreshCw} label="Sync now" onPress={updateCloud} />}
        <Switch
          label="Sync"
          value={isEnabled}
          onChange={(value) => runAction(() => saveSetting(IS_SYNC_ENABLED, value))}
        />
      </View>
    </SettingRow>
  )
}

function useSyncStatus(): string {
  const { isSyncing, syncedAt, error: syncError } = useSyncStore()
  const error = useCloudUpdateStore((state) => state.error) ?? syncError
  if (isSyncing) return 'Syncing…'
  if (error) return describeError(error)
  return syncedAt ? `Synced at ${format(syncedAt, 'p')}` : 'Waiting to sync'
}
