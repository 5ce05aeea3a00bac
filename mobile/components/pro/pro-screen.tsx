import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { View } from 'react-native'
import { Mark } from '@/components/brand/mark'
import { Badge } from '@/components/ui/badge'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { goBack, Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { getServices } from '@/services/services'
import { useIsPro } from '@/stores/pro'
import { ProFeatureList } from './pro-feature-list'
import { PurchaseActions } from './purchase-actions'

export function ProScreen({ requestedFeature }: { requestedFeature?: string }) {
  const isPro = useIsPro()
  return (
    <Screen title="Tonekiln Pro" hasBackButton footer={<ProFooter isPro={isPro} />}>
      <View className="items-center gap-2 rounded-xl bg-accent px-4 py-6">
        <Mark size={48} />
        <Text variant="heading" className="text-center">
          {isPro ? 'Pro is unlocked' : 'Pay once. Play everywhere.'}
        </Text>
        <Text variant="muted" className="max-w-[420px] text-center">
          {isPro
            ? 'Thank you. Sign in here and on your other devices to unlock them too.'
            : 'One purchase covers phone, tablet and desktop. What is free today stays free.'}
        </Text>
        <Badge icon={Check} label="No subscription" tone="success" />
      </View>
      <ProFeatureList requestedFeature={requestedFeature} />
    </Screen>
  )
}

function ProFooter({ isPro }: { isPro: boolean }) {
  const { purchases } = getServices()
  if (isPro) return <Button size="lg" label="Done" className="wide:self-end" onPress={goBack} />
  if (purchases) return <PurchaseActions purchases={purchases} />
  return (
    <Banner
      icon={Smartphone}
      title="Buy Pro on your phone or tablet"
      description="Then sign in with the same email address there and here."
      action={{ label: 'Sign in', onPress: () => router.navigate('/sign-in') }}
    />
  )
}
