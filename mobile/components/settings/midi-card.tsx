import { router } from 'expo-router'
import Cable from 'lucide-react-native/icons/cable'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'

export function MidiCard() {
  return (
    <Card className="p-1">
      <ListRow
        icon={Cable}
        title="MIDI"
        subtitle="Foot controllers, expression pedals and clock."
        hasChevron
        onPress={() => router.navigate('/midi')}
      />
    </Card>
  )
}
