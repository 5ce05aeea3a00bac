import { FX_LOOP } from '@tonekiln/rig/model/settings'
import { Banner } from '@/components/ui/banner'
import { Select } from '@/components/ui/select'
import { SettingRow } from '@/components/ui/setting-row'
import { useSettingFields } from '@/lib/use-setting-control'
import { useAudioStore, useHasFxLoopChannels, useInstrumentChannel } from '@/stores/audio'
import { ProSettingCard } from './pro-setting-card'

/** Outputs 1 and 2 carry the main sound. */
const FIRST_SEND_CHANNEL = 2

export function FxLoopCard() {
  const [{ sendCh, returnCh }, saveFields] = useSettingFields(FX_LOOP, 'fxLoop')
  const format = useAudioStore((state) => state.format)
  const instrumentChannel = useInstrumentChannel()
  const hasChannels = useHasFxLoopChannels()
  if (!format || !hasChannels) return null

  return (
    <ProSettingCard feature="fxLoop">
      <SettingRow label="Send" description="To your first pedal.">
        <Select
          label="FX Loop send"
          options={listChannelOptions('Output', format.outputChannelCount).slice(
            FIRST_SEND_CHANNEL
          )}
          value={sendCh}
          onChange={(channel) => saveFields({ sendCh: channel })}
        />
      </SettingRow>
      <SettingRow label="Return" description="From your last pedal.">
        <Select
          label="FX Loop return"
          options={listChannelOptions('Input', format.inputChannelCount)}
          value={returnCh}
          onChange={(channel) => saveFields({ returnCh: channel })}
        />
      </SettingRow>
      {returnCh === instrumentChannel && (
        <Banner
          tone="warning"
          title="The FX Loop is off"
          description={`Your instrument is on input ${returnCh + 1}. Choose another return.`}
        />
      )}
    </ProSettingCard>
  )
}

function listChannelOptions(noun: string, channelCount: number) {
  return Array.from({ length: channelCount }, (_, channel) => ({
    value: channel,
    label: `${noun} ${channel + 1}`,
  }))
}
