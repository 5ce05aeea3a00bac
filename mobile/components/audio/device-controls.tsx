import { INPUT_SOURCE } from '@/stores/audio-settings'
import { useSetting } from '@/stores/settings'
import { InputDeviceRow, OutputDeviceRow } from './device-rows'
import { InputChannelPicker } from './input-channel-picker'

export function DeviceControls() {
  const isDeviceInput = useSetting(INPUT_SOURCE) === 'device'
  return (
    <>
      {isDeviceInput && <InputDeviceRow />}
      {isDeviceInput && <InputChannelPicker />}
      <OutputDeviceRow />
    </>
  )
}
