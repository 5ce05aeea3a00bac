import Undo2 from 'lucide-react-native/icons/undo-2'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { runAction } from '@/lib/run-action'
import { useIsBusy } from '@/stores/cloud/activity'
import { undoRestore } from '@/stores/cloud/restore'
import { discardSnapshot, LAST_RESTORE } from '@/stores/cloud/restore-snapshot'
import { confirmAction } from '@/stores/dialogs'
import { useSetting } from '@/stores/settings'
import { showToast } from '@/stores/toasts'
import { formatBackupDate } from './format-backup-date'

export function LastRestoreCard() {
  const lastRestore = useSetting(LAST_RESTORE)
  const isBusy = useIsBusy()
  if (!lastRestore) return null
  return (
    <Card
      title="Last restore"
      description={`${formatBackupDate(lastRestore.restoredAt)}. This device kept a copy of what was replaced.`}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          icon={Undo2}
          label="Undo restore"
          disabled={isBusy}
          onPress={() => runAction(confirmUndo)}
        />
        <Button
          variant="ghost"
          label="Delete the copy"
          disabled={isBusy}
          onPress={() => runAction(confirmDiscard)}
        />
      </View>
    </Card>
  )
}

async function confirmUndo(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Undo the restore?',
    message:
      'Everything it replaced comes back. Changes you made to the restored items since then are lost.',
    confirmLabel: 'Undo',
    isDestructive: true,
  })
  if (!isConfirmed) return
  const hasKeptNewerWork = await undoRestore()
  const message = hasKeptNewerWork
    ? 'Restore undone. Undo again to get your newer work back.'
    : 'Restore undone'
  showToast(message, { tone: 'success' })
}

async function confirmDiscard(): Promise<void> {
  const isConfirmed = await confirmAction({
    title: 'Delete the copy?',
    message: 'This frees its space, and the restore can no longer be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  })
  if (isConfirmed) await discardSnapshot()
}
