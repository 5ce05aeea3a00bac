import { useState } from 'react'
import { useAudioStore } from '@/stores/audio'
import { DeniedStep } from './denied-step'
import { InputStep } from './input-step'
import { LevelStep } from './level-step'
import { PermissionStep } from './permission-step'

export function Onboarding() {
  const [step, setStep] = useState<'permission' | 'input' | 'level'>('permission')
  const isDenied = useAudioStore(({ permission }) => permission === 'denied')

  if (step === 'permission') return <PermissionStep onNext={() => setStep('input')} />
  if (isDenied) return <DeniedStep />
  if (step === 'input') return <InputStep onNext={() => setStep('level')} />
  return <LevelStep onBack={() => setStep('input')} />
}
