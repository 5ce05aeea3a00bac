import { router } from 'expo-router'
import Archive from 'lucide-react-native/icons/archive'
import { LinkCard } from '@/components/ui/link-card'

export function BackupCard() {
  return (
    <LinkCard
      icon={Archive}
      title="Backup"
      subtitle="Back up to the cloud or a file, and restore."
      onPress={() => router.navigate('/backup')}
    />
  )
}
