import { Banner } from '@/components/ui/banner'
import { Select } from '@/components/ui/select'
import { SettingRow } from '@/components/ui/setting-row'
import { formatCount } from '@/lib/format-count'
import { runAction } from '@/lib/run-action'
import type { AudioDevice } from '@/services/audio/audio-devices'
import { useAudioStore } from '@/stores/audio'
import { INPUT_DEVICE, OUTPUT_DEVICE } from '@/stores/audio-settings'
import { startAudio } from '@/stores/audio-stream'
import { selectInterface } from '@/stores/device-choice'
import { saveSetting, useSetting } from '@/stores/settings'

interface DeviceRowProps {
  label: string
  devices: AudioDevice[]
  selectedDevice: AudioDevice | null
  channelCount?: number
  onSelect: (device: AudioDevice) => Promise<void>
}

export function InputDeviceRow() {
  const devices = useAudioStore((state) => state.devices.inputs)
  const openDevice = useAudioStore((state) => state.inputDevice)
  const format = useAudioStore((state) => state.format)
  const storedDevice = useSetting(INPUT_DEVICE)
  if (format && devices.length === 0) {
    return (
      <Banner
        title="No audio input found"
        description="Plug in your interface, or play a built-in riff for now."
        action={{ label: 'Check again', onPress: startAudio }}
      />
    )
  }
  return (
    <DeviceRow
      label="Input device"
      devices={devices}
      selectedDevice={openDevice ?? storedDevice}
      channelCount={format?.inputChannelCount}
      onSelect={selectInterface}
    />
  )
}

export function OutputDeviceRow() {
  const devices = useAudioStore((state) => state.devices.outputs)
  const openDevice = useAudioStore((state) => state.outputDevice)
  const format = useAudioStore((state) => state.format)
  const storedDevice = useSetting(OUTPUT_DEVICE)
  if (devices.length === 0) {
    return <SettingRow label="Output device" description="Follows your system's sound settings." />
  }
  return (
    <DeviceRow
      label="Output device"
      devices={devices}
      selectedDevice={openDevice ?? storedDevice}
      channelCount={format?.outputChannelCount}
      onSelect={(device) => saveSetting(OUTPUT_DEVICE, device)}
    />
  )
}

function DeviceRow({ label, devices, selectedDevice, channelCount, onSelect }: DeviceRowProps) {
  const connectedDevice = devices.find(({ id }) => id === selectedDevice?.id)
  const options = devices.map((device) => ({ value: device, label: device.name }))
  if (selectedDevice && !connectedDevice) {
    options.push({ value: selectedDevice, label: `${selectedDevice.name} (unavailable)` })
  }
  return (
    <SettingRow
      label={label}
      description={channelCount ? formatCount(channelCount, 'channel') : 'Not running'}>
      <Select<AudioDevice | null>
        label={label}
        options={options}
        value={connectedDevice ?? selectedDevice}
        disabled={options.length === 0}
        onChange={(device) => device && runAction(() => onSelect(device))}
      />
    </SettingRow>
  )
}
