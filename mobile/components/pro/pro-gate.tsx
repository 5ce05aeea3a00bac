import { PRO_FEATURES, type ProFeature } from '@tonekiln/rig/pro'
import type { ReactNode } from 'react'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useIsPro } from '@/stores/pro'
import { openUpsell } from './open-upsell'
import { PRO_FEATURE_DETAILS } from './pro-features'

/** Mounts `children` only with Pro, and the upsell for `feature` otherwise. */
export function ProGate({ feature, children }: { feature: ProFeature; children: ReactNode }) {
  if (useIsPro()) return children
  const { icon, summary } = PRO_FEATURE_DETAILS[feature]
  return (
    <EmptyState
      icon={icon}
      title={`Unlock ${PRO_FEATURES[feature]} with Pro`}
      description={`${summary} One purchase covers phone, tablet and desktop.`}>
      <Button label="See Tonekiln Pro" onPress={() => openUpsell(feature)} />
    </EmptyState>
  )
}
