import { Tabs } from 'expo-router/js-tabs'
import { TabBar } from '@/components/navigation/tab-bar'
import { ConsumedInset } from '@/components/ui/safe-area'
import { useIsWide } from '@/lib/use-layout'

export default function TabLayout() {
  const tabBarPosition = useIsWide() ? 'left' : 'bottom'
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
