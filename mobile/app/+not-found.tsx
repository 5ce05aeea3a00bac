import { router } from 'expo-router'
import Unplug from 'lucide-react-native/icons/unplug'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'

export default function NotFoundRoute() {
  return (
    <Screen title="Not found" hasBackButton>
      <EmptyState
        icon={Unplug}
        title="Nothing is plugged in here"
        description="This link doesn't lead to a screen in Tonekiln.">
        <Button label="Open the Chain Editor" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  )
}
