import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'

export function BackupCard() {
  return (
    <Card className="p-1">
      <ListRow
        icon={Archive}
        title="Backup"
        subtitle="Back up to the cloud or a file, and restore."
        hasChevron
        onPress={() => router.navigate('/backup')}
      />
    </Card>
  )
}
