import type { ProFeature } from '@tonekiln/rig/pro'
import { router } from 'expo-router'

export function openUpsell(feature?: ProFeature): void {
  router.navigate({ pathname: '/pro', params: feature ? { feature } : {} })
}
