import { View } from 'react-native'
import { MuteButton } from '@/components/audio/mute-button'
import { LevelMeter } from '@/components/meters/level-meter'
import { LoadMeter } from '@/components/meters/load-meter'
import { mergeClasses } from '@/lib/merge-classes'
import { useCanUnmute } from '@/stores/audio'

export function StatusStrip({ isCompact, className }: { isCompact?: boolean; className?: string }) {
  const canUnmute = useCanUnmute()
  // While muted, the mute button has a label, which would leave the level meters no room.
  const hasLoadMeter = !(isCompact && canUnmute)
  return (
    <View
      className={mergeClasses(
        'flex-row items-center gap-2',
        isCompact && !canUnmute && '-mr-3',
        className
      )}>
      <View className="flex-1">
        <LevelMeter label="Input" shortLabel="In" source="input" />
        <LevelMeter label="Output" shortLabel="Out" source="output" />
      </View>
      {hasLoadMeter && <LoadMeter />}
      <MuteButton />
    </View>
  )
}
