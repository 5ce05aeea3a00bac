import MicOff from 'lucide-react-native/icons/mic-off'
import { getPermissionRemedy } from '@/components/audio/permission-remedy'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { StepFrame } from './step-frame'

export function DeniedStep() {
  const { description, action } = getPermissionRemedy()
  return (
    <StepFrame
      stepNumber={1}
      title="Tonekiln can't hear you yet."
      description="Your instrument comes in through the microphone permission, even with an interface."
      mainAction={action}>
      <Card role="alert">
        <EmptyState icon={MicOff} title="Audio input is blocked" description={description} />
      </Card>
    </StepFrame>
  )
}
