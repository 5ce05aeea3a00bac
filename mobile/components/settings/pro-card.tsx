import Check from 'lucide-react-native/icons/check'
import { useState } from 'react'
import { View } from 'react-native'
import { openUpsell } from '@/components/pro/open-upsell'
import { Badge } from '@/components/ui/badge'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { runAction } from '@/lib/run-action'
import { getServices } from '@/services/services'
import { restorePro, useIsPro, useProStore } from '@/stores/pro'
import { showToast } from '@/stores/toasts'

export function ProCard() {
  const isPro = useIsPro()
  const hasProof = useProStore(({ proof }) => proof !== null)
  const [isRestoring, setRestoring] = useState(false)

  async function restorePurchase() {
    setRestoring(true)
    await restorePro().finally(() => setRestoring(false))
    showToast('Your purchase is restored.', { tone: 'success' })
  }

  return (
    <Card
      title="Tonekiln Pro"
      description="One purchase for phone, tablet and desktop."
      action={isPro && <Badge icon={Check} label="Unlocked" tone="success" />}>
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant={isPro ? 'secondary' : 'primary'}
          label={isPro ? "What's included" : 'Get Pro'}
          onPress={() => openUpsell()}
        />
        {getServices().purchases && !hasProof && (
          <Button
            variant="secondary"
            label="Restore purchase"
            isLoading={isRestoring}
            onPress={() => runAction(restorePurchase)}
          />
        )}
      </View>
    </Card>
  )
}
