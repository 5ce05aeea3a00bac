import type { CloudBackup } from '@tonekiln/rig/api/backups'
import { planAutomaticBackup } from '@tonekiln/rig/backup/slots'
import { MAX_CLOUD_BACKUPS } from '@tonekiln/rig/limits'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import { useEffect } from 'react'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { describeError, runAction } from '@/lib/run-action'
import { useIsBusy } from '@/stores/cloud/activity'
import { createCloudBackup, refreshBackups, useBackupsStore } from '@/stores/cloud/backups'
import { DATA_OWNER } from '@/stores/cloud/data-owner'
import { useSessionStore } from '@/stores/cloud/session'
import { confirmAction } from '@/stores/dialogs'
import { useSetting } from '@/stores/settings'
import { showToast } from '@/stores/toasts'
import { BackupRow } from './backup-row'
import { formatFullDate } from './format-backup-date'

interface CloudBackupsCardProps {
  email: string
  onRestore: (backup: CloudBackup) => void
}

export function CloudBackupsCard({ email, onRestore }: CloudBackupsCardProps) {
  const { backups, listError } = useBackupsStore()
  const { isOnline, isExpired } = useSessionStore()
  const isBusy = useIsBusy()
  const automaticBackupStatus = useAutomaticBackupStatus()
  useEffect(() => {
    if (!isExpired) void refreshBackups()
  }, [email, isOnline, isExpired])

  return (
    <Card
      title="Cloud backups"
      description={email}
      action={backups && <Badge label={`${backups.length} of ${MAX_CLOUD_BACKUPS}`} />}>
      {listError !== undefined && !isExpired && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={describeError(listError)}
          action={{ label: 'Try again', onPress: refreshBackups }}
        />
      )}
      {backups && backups.length > 0 && (
        <View role="list" aria-label="Cloud backups" className="border-b border-border">
          {backups.map((backup) => (
            <BackupRow key={backup.id} backup={backup} onRestore={() => onRestore(backup)} />
          ))}
        </View>
      )}
      <View className="gap-3 wide:flex-row wide:items-center">
        <Text variant="muted" className="wide:flex-1">
          {automaticBackupStatus}
        </Text>
        <Button
          icon={CloudUpload}
          label="Back up now"
          disabled={isBusy}
          onPress={() => runAction(createBackup)}
        />
      </View>
    </Card>
  )
}

function useAutomaticBackupStatus(): string {
  const { backups, listError, automaticBackupError } = useBackupsStore()
  const owner = useSetting(DATA_OWNER)
  if (automaticBackupError && !listError) {
    return `The daily backup failed: ${describeError(automaticBackupError)}`
  }
  if (backups && owner && !planAutomaticBackup(backups, owner.replicaId)) {
    return 'Daily backups are paused because all three slots are taken. Delete a backup to resume them.'
  }
  const prefix = backups?.length === 0 ? 'No backups yet. ' : ''
  return `${prefix}This device backs up by itself once a day, when something has changed.`
}

async function createBackup(): Promise<void> {
  if (await createCloudBackup(confirmReplacement)) showToast('Backed up', { tone: 'success' })
}

function confirmReplacement({ createdAt }: CloudBackup): Promise<boolean> {
  return confirmAction({
    title: 'Replace the oldest backup?',
    message: `The cloud keeps ${MAX_CLOUD_BACKUPS} backups. The one from ${formatFullDate(createdAt)} is deleted once the new one is safely stored.`,
    confirmLabel: 'Replace oldest',
    isDestructive: true,
  })
}
