import { MuteButton } from '@/components/audio/mute-button'
import { AudioStatusBanner } from '@/components/banners/audio-status-banner'
import { LevelMeter } from '@/components/meters/level-meter'
import { Card } from '@/components/ui/card'
import { SettingRow } from '@/components/ui/setting-row'
import { runAction } from '@/lib/run-action'
import { useAudioStore } from '@/stores/audio'
import { finishOnboarding } from '@/stores/onboarding'
import { LevelCheck } from './level-check'
import { StepFrame } from './step-frame'

export function LevelStep({ onBack }: { onBack: () => void }) {
  const isMuted = useAudioStore((state) => state.isMuted)
  return (
    <StepFrame
      stepNumber={3}
      title="Check your level."
      description="Play as hard as you ever will, and aim for peaks between −18 and −6 dB."
      mainAction={{ label: 'Start playing', onPress: () => runAction(finishOnboarding) }}
      onBack={onBack}>
      <AudioStatusBanner />
      <LevelCheck />
      <Card title="Coming out">
        <LevelMeter label="Output" shortLabel="Out" source="output" />
        <SettingRow
          label={isMuted ? 'The sound is off' : 'The sound is on'}
          description="With a microphone, wear headphones: speakers would feed back.">
          <MuteButton />
        </SettingRow>
      </Card>
    </StepFrame>
  )
}
