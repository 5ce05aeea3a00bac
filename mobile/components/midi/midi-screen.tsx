import { View } from 'react-native'
import { Screen } from '@/components/ui/screen'
import { ActivityCard } from './activity-card'
import { CaptainCard } from './captain-card'
import { DevicesCard } from './devices-card'
import { MappingDialog } from './mapping-dialog'
import { GlobalMappingsCard, PresetMappingsCard } from './mapping-cards'

export function MidiScreen() {
  return (
    <Screen title="MIDI" hasBackButton>
      <View className="gap-4 wide:flex-row">
        <DevicesCard />
        <ActivityCard />
      </View>
      <PresetMappingsCard />
      <CaptainCard />
      <GlobalMappingsCard />
      <MappingDialog />
    </Screen>
  )
}
