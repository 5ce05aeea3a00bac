import type { CloudBackup } from '@tonekiln/rig/api/backups'
import { BACKUP_ITEM_NAMES, BACKUP_ITEMS } from '@tonekiln/rig/backup/items'
import Trash from 'lucide-react-native/icons/trash'
import { View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { formatBytes } from '@/lib/format-bytes'
import { formatCount } from '@/lib/format-count'
import { joinFacts } from '@/lib/join-facts'
import { runAction } from '@/lib/run-action'
import { useIsWide } from '@/lib/use-layout'
import { useIsBusy } from '@/stores/cloud/activity'
import { deleteCloudBackup } from '@/stores/cloud/backups'
import { confirmAction } from '@/stores/dialogs'
import { formatBackupDate, formatFullDate } from './format-backup-date'

export function BackupRow({ backup, onRestore }: { backup: CloudBackup; onRestore: () => void }) {
  const isBusy = useIsBusy()
  const isWide = useIsWide()
  const summary = <Text variant="muted">{summarizeContents(backup)}</Text>

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this backup?',
      message: `The backup from ${formatFullDate(backup.createdAt)} is erased from the cloud for good.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    })
    if (isConfirmed) await deleteCloudBackup(backup.id)
  }

  return (
    <View role="listitem" className="border-t border-border py-3">
      <View className="flex-row items-center gap-1">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <Text className="font-medium">{formatBackupDate(backup.createdAt)}</Text>
            {backup.automaticInstallId && <Badge label="Automatic" />}
          </View>
          {isWide && summary}
        </View>
        <Button
          variant="secondary"
          label="Restore"
          className="narrow:px-2"
          disabled={isBusy}
          onPress={onRestore}
        />
        <IconButton
          icon={Trash}
          label="Delete backup"
          color="muted-foreground"
          className="-mr-2"
          disabled={isBusy}
          onPress={() => runAction(confirmDeletion)}
        />
      </View>
      {!isWide && summary}
    </View>
  )
}

function summarizeContents({ itemCounts, sizeBytes }: CloudBackup): string {
  const counts = BACKUP_ITEMS.filter((item) => itemCounts[item] > 0).map((item) =>
    formatCount(itemCounts[item], BACKUP_ITEM_NAMES[item].noun)
  )
  return joinFacts([...counts, formatBytes(sizeBytes)])
}
