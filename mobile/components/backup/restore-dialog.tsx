import { BACKUP_ITEM_NAMES, BACKUP_ITEMS, type BackupItem } from '@tonekiln/rig/backup/items'
import { useState } from 'react'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { CheckboxRow } from '@/components/ui/checkbox-row'
import { Dialog } from '@/components/ui/dialog'
import { runAction } from '@/lib/run-action'
import { getSourceSummary, restoreBackup, type RestoreSource } from '@/stores/cloud/restore'
import { useRecordsStore } from '@/stores/records'
import { showToast } from '@/stores/toasts'
import { formatFullDate } from './format-backup-date'

export function RestoreDialog({ source, onClose }: { source: RestoreSource; onClose: () => void }) {
  const { createdAt, itemCounts } = getSourceSummary(source)
  const localRecords = useRecordsStore()
  // An item that the backup lacks would only delete, so it starts unchecked.
  const [checkedItems, setCheckedItems] = useState(
    BACKUP_ITEMS.filter((item) => itemCounts[item] > 0)
  )

  function setItemChecked(item: BackupItem, isChecked: boolean) {
    setCheckedItems(
      isChecked ? [...checkedItems, item] : checkedItems.filter((other) => other !== item)
    )
  }

  async function restoreCheckedItems() {
    onClose()
    await restoreBackup(source, checkedItems)
    showToast('Backup restored', { tone: 'success' })
  }

  return (
    <Dialog
      isOpen
      onClose={onClose}
      title="Choose what to restore"
      description={`Each checked item is replaced by the backup from ${formatFullDate(createdAt)}. The rest stays as it is, and you can undo this.`}
      footer={
        <>
          <Button variant="secondary" label="Cancel" onPress={onClose} />
          <Button
            label="Restore"
            disabled={checkedItems.length === 0}
            onPress={() => runAction(restoreCheckedItems)}
          />
        </>
      }>
      <View className="-mx-2">
        {BACKUP_ITEMS.map((item) => (
          <CheckboxRow
            key={item}
            label={BACKUP_ITEM_NAMES[item].label}
            detail={`${itemCounts[item]} in backup, ${localRecords[item].size} here`}
            isChecked={checkedItems.includes(item)}
            onChange={(isChecked) => setItemChecked(item, isChecked)}
          />
        ))}
      </View>
    </Dialog>
  )
}
