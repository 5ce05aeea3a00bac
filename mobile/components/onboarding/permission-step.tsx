import Mic from 'lucide-react-native/icons/mic'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { useState } from 'react'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { startAudio } from '@/stores/audio-stream'
import { KilnIllustration } from './kiln-illustration'
import { StepFrame } from './step-frame'

export function PermissionStep({ onNext }: { onNext: () => void }) {
  const [isAsking, setAsking] = useState(false)

  async function askForPermission() {
    setAsking(true)
    await startAudio()
    onNext()
  }

  return (
    <StepFrame
      stepNumber={1}
      title="Your whole rig, fired&nbsp;up."
      description="Amps, cabinets and effects for guitar, bass and voice, from the desk to the stage."
      mainAction={{ label: 'Allow audio', isLoading: isAsking, onPress: askForPermission }}>
      <KilnIllustration />
      <Card className="gap-0 p-2">
        <ListRow
          icon={Mic}
          title="Tonekiln needs to hear you"
          subtitle="An audio interface counts as a microphone."
        />
        <ListRow
          icon={ShieldCheck}
          title="Processed on this device"
          subtitle="No account or connection is needed."
        />
        <ListRow
          icon={VolumeX}
          title="No surprises"
          subtitle="The sound stays off until you turn it on."
        />
      </Card>
    </StepFrame>
  )
}
