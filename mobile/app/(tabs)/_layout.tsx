import { Redirect, Slot } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { TabBar } from '@/components/navigation/tab-bar'
import { ProGate } from '@/components/pro/pro-gate'
import { ConsumedInset } from '@/components/ui/safe-area'
import { isDawEditor } from '@/lib/is-daw-editor'
import { useIsWide } from '@/lib/use-layout'
import { useHasOnboarded } from '@/stores/onboarding'

export default function TabLayout() {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom'
  const hasOnboarded = useHasOnboarded()
  if (isDawEditor()) {
    return (
      <ProGate feature="plugin">
        <Slot />
      </ProGate>
    )
  }
  if (!hasOnboarded) return <Redirect href="/onboarding" />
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
