import { MAX_CLOUD_BACKUPS } from '@tonekiln/rig/limits'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useState } from 'react'
import { AccountNotice } from '@/components/account/account-notice'
import { SignInButton } from '@/components/account/sign-in-button'
import { Banner } from '@/components/ui/banner'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { useAccount } from '@/stores/cloud/account'
import { useIsBusy } from '@/stores/cloud/activity'
import type { RestoreSource } from '@/stores/cloud/restore'
import { useStorageStatus } from '@/stores/load-storage'
import { ActivityProgress } from './activity-progress'
import { BackupFileCard } from './backup-file-card'
import { CloudBackupsCard } from './cloud-backups-card'
import { LastRestoreCard } from './last-restore-card'
import { RestoreDialog } from './restore-dialog'

export function BackupScreen() {
  const account = useAccount()
  const isBusy = useIsBusy()
  const { isPersistent } = useStorageStatus()
  const [restoreSource, setRestoreSource] = useState<RestoreSource>()

  return (
    <Screen title="Backup" hasBackButton footer={isBusy && <ActivityProgress />}>
      <AccountNotice />
      {!isPersistent && !account && (
        <Banner
          title="Keep a backup"
          description="This browser may erase your presets and files if it runs low on space."
        />
      )}
      {account ? (
        <CloudBackupsCard email={account.email} onRestore={setRestoreSource} />
      ) : (
        <SignInCard />
      )}
      <LastRestoreCard />
      <BackupFileCard onRestore={setRestoreSource} />
      {restoreSource && (
        <RestoreDialog source={restoreSource} onClose={() => setRestoreSource(undefined)} />
      )}
    </Screen>
  )
}

function SignInCard() {
  return (
    <Card>
      <EmptyState
        icon={CloudUpload}
        title="Back up to the cloud"
        description={`Keep up to ${MAX_CLOUD_BACKUPS} backups, free. Sign in on a new device and your rig comes back by itself.`}>
        <SignInButton />
      </EmptyState>
    </Card>
  )
}
