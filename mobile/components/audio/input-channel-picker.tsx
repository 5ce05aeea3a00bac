import Circle from 'lucide-react-native/icons/circle'
import CircleDot from 'lucide-react-native/icons/circle-dot'
import { View } from 'react-native'
import { LevelMeter } from '@/components/meters/level-meter'
import { ListRow } from '@/components/ui/list-row'
import { SettingRow } from '@/components/ui/setting-row'
import { useSettingControl } from '@/lib/use-setting-control'
import { useAudioStore, useInstrumentChannel } from '@/stores/audio'
import { INPUT_CHANNEL } from '@/stores/audio-settings'

export function InputChannelPicker() {
  const channelCount = useAudioStore(
    ({ inputDevice, format }) => inputDevice && format?.inputChannelCount
  )
  const selectedChannel = useInstrumentChannel()
  const { onChange } = useSettingControl(INPUT_CHANNEL)
  if (!channelCount) return null

  return (
    <View role="group" aria-label="Input channel" className="gap-1">
      <SettingRow
        label="Input channel"
        description="Play a note, and pick the one that moves."
        className="mb-1"
      />
      {Array.from({ length: channelCount }, (_, channel) => (
        <ListRow
          key={channel}
          icon={channel === selectedChannel ? CircleDot : Circle}
          title={`Input ${channel + 1}`}
          isSelected={channel === selectedChannel}
          onPress={() => onChange(channel)}
          trailing={
            <LevelMeter
              label={`Input ${channel + 1}`}
              shortLabel=""
              source={{ channel }}
              className="w-40 wide:w-80"
            />
          }
        />
      ))}
    </View>
  )
}
