import Bluetooth from 'lucide-react-native/icons/bluetooth'
import Cable from 'lucide-react-native/icons/cable'
import Unplug from 'lucide-react-native/icons/unplug'
import Usb from 'lucide-react-native/icons/usb'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Select } from '@/components/ui/select'
import { Separator } from '@/components/ui/separator'
import { SettingRow } from '@/components/ui/setting-row'
import { Switch } from '@/components/ui/switch'
import { runAction } from '@/lib/run-action'
import { useSettingControl } from '@/lib/use-setting-control'
import { getServices } from '@/services/services'
import { setDeviceEnabled, useMidiStore, type MidiDeviceStatus } from '@/stores/midi/devices'
import { FOLLOWS_MIDI_CLOCK, MIDI_CHANNEL } from '@/stores/midi/midi-settings'
import { ConnectionNotice } from './connection-notice'
import { listChannelOptions } from './mapping-text'

const CHANNEL_OPTIONS = listChannelOptions('All channels')
const CONNECTIONS = {
  usb: { icon: Usb, label: 'Connected by USB' },
  bluetooth: { icon: Bluetooth, label: 'Connected by Bluetooth' },
  virtual: { icon: Cable, label: 'Software port' },
  unknown: { icon: Cable, label: 'Connected' },
}

export function DevicesCard() {
  const { devices, lostDeviceNames } = useMidiStore()
  const { pairBluetoothDevice } = getServices().midi
  const pairButton = pairBluetoothDevice && (
    <Button
      icon={Bluetooth}
      label="Pair"
      variant="secondary"
      onPress={() => runAction(pairBluetoothDevice)}
    />
  )
  return (
    <Card title="Devices" action={pairButton} className="wide:flex-1">
      <ConnectionNotice />
      {devices.length + lostDeviceNames.length > 0 && (
        <View className="-ml-3 -mr-1">
          {devices.map((device) => (
            <DeviceRow key={device.id} {...device} />
          ))}
          {lostDeviceNames.map((name) => (
            <ListRow
              key={name}
              icon={Unplug}
              title={name}
              subtitle="Disconnected. It reconnects by itself."
            />
          ))}
        </View>
      )}
      <Separator />
      <SettingRow label="Main channel">
        <Select
          label="Main channel"
          options={CHANNEL_OPTIONS}
          {...useSettingControl(MIDI_CHANNEL)}
        />
      </SettingRow>
      <SettingRow label="Follow MIDI clock">
        <Switch label="Follow MIDI clock" {...useSettingControl(FOLLOWS_MIDI_CLOCK)} />
      </SettingRow>
    </Card>
  )
}

function DeviceRow({ name, connection, isOpen, errorMessage }: MidiDeviceStatus) {
  const { icon, label } = CONNECTIONS[connection ?? 'unknown']
  const closedText = errorMessage ? `Can't be opened. ${errorMessage}` : 'Ignored'
  return (
    <ListRow
      icon={icon}
      title={name}
      subtitle={isOpen ? label : closedText}
      trailing={
        <Switch
          label={`Listen to ${name}`}
          value={isOpen || errorMessage !== undefined}
          onChange={(isEnabled) => runAction(() => setDeviceEnabled(name, isEnabled))}
        />
      }
    />
  )
}
