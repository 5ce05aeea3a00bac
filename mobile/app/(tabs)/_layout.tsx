import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { TabBar } from '@/components/navigation/tab-bar'
import { ConsumedInset } from '@/components/ui/safe-area'
import { useIsWide } from '@/lib/use-layout'
import { useHasOnboarded } from '@/stores/onboarding'

export default function TabLayout() {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom'
  if (!useHasOnboarded()) return <Redirect href="/onboarding" />
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <ConsumedInset edge={tabBarPosition}>{children}</ConsumedInset>
      )}
      screenOptions={{ headerShown: false, tabBarPosition }}
    />
  )
}
