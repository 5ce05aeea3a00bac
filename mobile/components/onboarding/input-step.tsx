import { DeviceControls } from '@/components/audio/device-controls'
import { InputSourcePicker } from '@/components/audio/input-source-picker'
import { AudioStatusBanner } from '@/components/banners/audio-status-banner'
import { Card } from '@/components/ui/card'
import { StepFrame } from './step-frame'

export function InputStep({ onNext }: { onNext: () => void }) {
  return (
    <StepFrame
      stepNumber={2}
      title="What are you playing?"
      description="No instrument at hand? A riff can stand in."
      mainAction={{ label: 'Continue', onPress: onNext }}>
      <AudioStatusBanner />
      <Card className="p-2">
        <InputSourcePicker />
      </Card>
      <Card>
        <DeviceControls />
      </Card>
    </StepFrame>
  )
}
