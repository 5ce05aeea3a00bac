import { View } from 'react-native'
import { MuteButton } from '@/components/audio/mute-button'
import { LevelMeter } from '@/components/meters/level-meter'
import { LoadMeter } from '@/components/meters/load-meter'
import { mergeClasses } from '@/lib/merge-classes'

export function StatusStrip({ className }: { className?: string }) {
  return (
    <View className={mergeClasses('flex-row items-center gap-2', className)}>
      <View className="flex-1">
        <LevelMeter label="Input" shortLabel="In" source="input" />
        <LevelMeter label="Output" shortLabel="Out" source="output" />
      </View>
      <LoadMeter />
      <MuteButton />
    </View>
  )
}
