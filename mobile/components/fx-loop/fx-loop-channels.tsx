import { FX_LOOP } from '@tonekiln/rig/model/settings'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { Select } from '@/components/ui/select'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { useSettingFields } from '@/lib/use-setting-control'
import { useAudioStore } from '@/stores/audio'
import { useFxLoopProblem } from './use-fx-loop-problem'

/** Outputs 1 and 2 carry the main sound. */
const FIRST_SEND_CHANNEL = 2

/** The interface channels that reach the pedals. All presets share them. */
export function FxLoopChannels({ className }: { className?: string }) {
  const [{ sendCh, returnCh }, saveFields] = useSettingFields(FX_LOOP, 'fxLoop')
  const format = useAudioStore((state) => state.format)
  const problem = useFxLoopProblem()
  if (!format) return null

  const outputs = listChannelOptions('Output', format.outputChannelCount)
  return (
    <View className={mergeClasses('gap-3', className)}>
      <View className="flex-row gap-2">
        <View className="flex-1 gap-1.5">
          <Text variant="label">Send to</Text>
          <Select
            label="FX Loop send"
            options={outputs.slice(FIRST_SEND_CHANNEL)}
            value={sendCh}
            onChange={(channel) => saveFields({ sendCh: channel })}
          />
        </View>
        <View className="flex-1 gap-1.5">
          <Text variant="label">Return from</Text>
          <Select
            label="FX Loop return"
            options={listChannelOptions('Input', format.inputChannelCount)}
            value={returnCh}
            onChange={(channel) => saveFields({ returnCh: channel })}
          />
        </View>
      </View>
      {problem !== undefined && (
        <Banner tone="warning" title="The FX Loop is off" description={problem} />
      )}
    </View>
  )
}

function listChannelOptions(noun: string, channelCount: number) {
  return Array.from({ length: channelCount }, (_, channel) => ({
    value: channel,
    label: `${noun} ${channel + 1}`,
  }))
}
