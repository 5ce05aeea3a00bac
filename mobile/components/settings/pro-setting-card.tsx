import { PRO_FEATURES, type ProFeature } from '@tonekiln/rig/pro'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { openUpsell } from '@/components/pro/open-upsell'
import { PRO_FEATURE_DETAILS } from '@/components/pro/pro-features'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { useIsPro } from '@/stores/pro'

interface ProSettingCardProps {
  feature: ProFeature
  action?: ReactNode
  children: ReactNode
}

/** Without Pro, a link to the upsell replaces `action` and `children`. */
export function ProSettingCard({ feature, action, children }: ProSettingCardProps) {
  const isPro = useIsPro()
  const title = PRO_FEATURES[feature]
  const upsellButton = (
    <Button
      variant="secondary"
      icon={Lock}
      label="Pro"
      aria-label={`Unlock ${title} with Pro`}
      onPress={() => openUpsell(feature)}
    />
  )
  return (
    <Card
      title={title}
      description={PRO_FEATURE_DETAILS[feature].summary}
      action={isPro ? action : upsellButton}>
      {isPro && children}
    </Card>
  )
}
