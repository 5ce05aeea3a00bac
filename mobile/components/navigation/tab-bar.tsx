import type { Tabs } from 'expo-router/js-tabs'
import type { LucideIcon } from 'lucide-react-native'
import Cable from 'lucide-react-native/icons/cable'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import LibraryBig from 'lucide-react-native/icons/library-big'
import Metronome from 'lucide-react-native/icons/metronome'
import Settings from 'lucide-react-native/icons/settings'
import type { ComponentProps } from 'react'
import { Pressable, View } from 'react-native'
import { Mark } from '@/components/brand/mark'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { getKeyProps } from '@/lib/key-bindings'
import { mergeClasses } from '@/lib/merge-classes'
import { useIsShort, useIsWide } from '@/lib/use-layout'

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0]

interface TabDefinition {
  routeName: string
  label: string
  icon: LucideIcon
}

interface TabButtonProps {
  tab: TabDefinition
  isSelected: boolean
  onPress: () => void
}

const TABS: TabDefinition[] = [
  { routeName: 'index', label: 'Chain', icon: Cable },
  { routeName: 'live', label: 'Live', icon: LayoutGrid },
  { routeName: 'practice', label: 'Practice', icon: Metronome },
  { routeName: 'library', label: 'Library', icon: LibraryBig },
  { routeName: 'settings', label: 'Settings', icon: Settings },
]

/** Bottom tabs on phones, and a side rail in wide layouts. */
export function TabBar({ state, navigation, insets }: TabBarProps) {
  const isWide = useIsWide()
  const isShort = useIsShort()
  const padding = isWide
    ? { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }

  return (
    <View
      role="navigation"
      style={padding}
      className={mergeClasses('border-border bg-card', isWide ? 'border-r' : 'border-t')}>
      {isWide && !isShort && (
        <View className="h-[68px] items-center justify-center">
          <Mark size={36} />
        </View>
      )}
      <View
        role="tablist"
        aria-label="Screens"
        className={isWide ? 'w-20 flex-1 p-1' : 'flex-row px-1'}>
        {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isSelected={state.routes[state.index].name === tab.routeName}
            onPress={() => navigation.navigate(tab.routeName)}
          />
        ))}
      </View>
    </View>
  )
}

function TabButton({ tab, isSelected, onPress }: TabButtonProps) {
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      {...getKeyProps({ space: onPress })}
      className="max-h-[68px] min-h-14 flex-1 select-none items-center justify-center gap-0.5 rounded-lg active:opacity-60">
      <View
        className={mergeClasses(
          'h-7 w-12 items-center justify-center rounded-full',
          isSelected && 'bg-accent'
        )}>
        <Icon as={tab.icon} color={isSelected ? 'primary' : 'muted-foreground'} />
      </View>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={isSelected ? 'font-semibold text-primary' : 'font-medium'}>
        {tab.label}
      </Text>
    </Pressable>
  )
}
