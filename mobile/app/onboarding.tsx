import { Redirect } from 'expo-router'
import { Onboarding } from '@/components/onboarding/onboarding'
import { useHasOnboarded } from '@/stores/onboarding'

export default function OnboardingRoute() {
  return useHasOnboarded() ? <Redirect href="/" /> : <Onboarding />
}
