import { DeviceControls } from '@/components/audio/device-controls'
import { InputSourcePicker } from '@/components/audio/input-source-picker'
import { Card } from '@/components/ui/card'
import { Separator } from '@/components/ui/separator'

export function DevicesCard() {
  return (
    <Card title="Input and output" description="A pairing you haven't used before starts muted.">
      <InputSourcePicker />
      <Separator />
      <DeviceControls />
    </Card>
  )
}
