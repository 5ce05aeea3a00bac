import { router } from 'expo-router'
import Cable from 'lucide-react-native/icons/cable'
import { LinkCard } from '@/components/ui/link-card'

export function MidiCard() {
  return (
    <LinkCard
      icon={Cable}
      title="MIDI"
      subtitle="Foot controllers, expression pedals and clock."
      onPress={() => router.navigate('/midi')}
    />
  )
}
