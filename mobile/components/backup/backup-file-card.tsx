import FileDown from 'lucide-react-native/icons/file-down'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { runAction } from '@/lib/run-action'
import { useIsBusy } from '@/stores/cloud/activity'
import { exportBackupFile } from '@/stores/cloud/backups'
import { pickBackupFile, type RestoreSource } from '@/stores/cloud/restore'

export function BackupFileCard({ onRestore }: { onRestore: (source: RestoreSource) => void }) {
  const isBusy = useIsBusy()

  async function openBackupFile() {
    const source = await pickBackupFile()
    if (source) onRestore(source)
  }

  return (
    <Card
      title="Backup file"
      description="All your presets, files and settings in one file that you keep. It needs no account.">
      <View className="gap-2 wide:flex-row">
        <Button
          variant="secondary"
          icon={FileDown}
          label="Export a file"
          disabled={isBusy}
          onPress={() => runAction(exportBackupFile)}
        />
        <Button
          variant="secondary"
          icon={FolderOpen}
          label="Restore from a file"
          disabled={isBusy}
          onPress={() => runAction(openBackupFile)}
        />
      </View>
    </Card>
  )
}
