import { LIVE_LAYOUTS } from '@tonekiln/rig/live/tiles'
import { router } from 'expo-router'
import Cable from 'lucide-react-native/icons/cable'
import Keyboard from 'lucide-react-native/icons/keyboard'
import ListMusic from 'lucide-react-native/icons/list-music'
import ListX from 'lucide-react-native/icons/list-x'
import Move from 'lucide-react-native/icons/move'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { MenuButton } from '@/components/ui/menu-button'
import { useSettingControl } from '@/lib/use-setting-control'
import { showActionMenu, type MenuItem } from '@/stores/dialogs'
import { LIVE_LAYOUT, PAGE_TURNER_STEP } from '@/stores/live'
import { getPlayingSetlist, stopSetlist } from '@/stores/setlists/playback'
import { getSetting, saveSetting } from '@/stores/settings'
import { StageSegmentedControl } from './stage-segmented-control'

const LAYOUT_OPTIONS = LIVE_LAYOUTS.map((value) => ({ value, label: value.toUpperCase() }))
const PAGE_TURNER_OPTIONS = [
  { value: 'song', label: 'Songs or presets' },
  { value: 'scene', label: 'Scenes, then the next song' },
] as const

export function LiveToolbar({
  onArrange,
  children,
}: {
  onArrange: () => void
  children?: ReactNode
}) {
  return (
    <View className="flex-row items-center gap-1">
      <StageSegmentedControl
        label="Layout"
        options={LAYOUT_OPTIONS}
        className="shrink"
        {...useSettingControl(LIVE_LAYOUT)}
      />
      <View className="flex-1 px-1">{children}</View>
      <IconButton icon={ListMusic} label="Setlists" onPress={() => router.navigate('/setlists')} />
      <MenuButton label="Live options" className="-mr-2" items={() => listMenuItems(onArrange)} />
    </View>
  )
}

function listMenuItems(onArrange: () => void): MenuItem[] {
  return [
    { label: 'Arrange tiles', icon: Move, onSelect: onArrange },
    { label: 'MIDI', icon: Cable, onSelect: () => router.navigate('/midi') },
    {
      label: 'Keys and page-turner',
      description: 'Arrows step, 1 to 9 press tiles, T taps and U tunes.',
      icon: Keyboard,
      onSelect: showPageTurnerMenu,
    },
    ...(getPlayingSetlist() ? [{ label: 'End setlist', icon: ListX, onSelect: stopSetlist }] : []),
  ]
}

function showPageTurnerMenu(): void {
  const items = PAGE_TURNER_OPTIONS.map(({ value, label }) => ({
    label,
    isChecked: getSetting(PAGE_TURNER_STEP) === value,
    onSelect: () => saveSetting(PAGE_TURNER_STEP, value),
  }))
  showActionMenu({ title: 'Arrow and page keys step through', items })
}
