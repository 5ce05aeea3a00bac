import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { router } from 'expo-router'
import { useWindowDimensions, View } from 'react-native'
import { MuteButton } from '@/components/audio/mute-button'
import { LoopSwitch } from '@/components/looper/loop-switch'
import { LooperCard } from '@/components/looper/looper-card'
import { PRO_FEATURE_DETAILS } from '@/components/pro/pro-features'
import { Button } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useKeyboardShortcuts } from '@/lib/use-keyboard-shortcuts'
import { useIsShort, useIsWide } from '@/lib/use-layout'
import { DrumsCard } from './drums-card'
import { MetronomeCard } from './metronome-card'
import { RhythmSwitch } from './rhythm-switches'
import { runPracticeAction } from './run-practice-action'
import { TempoPanel } from './tempo-panel'

/** From this width on, each card stands in a column under its switch. */
const COLUMN_LAYOUT_WIDTH = 1080
const CARDS = { looper: LooperCard, drums: DrumsCard, metronome: MetronomeCard }
const PRO_LINKS = [
  { label: 'Multitrack', feature: 'multitrackLooper', path: '/multitrack' },
  { label: 'Backing Tracks', feature: 'backingTracks', path: '/backing-tracks' },
] as const

export function PracticeScreen() {
  const isWide = useIsWide()
  const hasColumns = useWindowDimensions().width >= COLUMN_LAYOUT_WIDTH
  // A phone in landscape shows only the first row, which must be the switches.
  const isShort = useIsShort()
  const hasHeaderLinks = hasColumns || (isWide && isShort)
  useKeyboardShortcuts({
    l: () => runPracticeAction(PracticeAction.PressLoopSwitch, 0),
    d: () => runPracticeAction(PracticeAction.ToggleDrums),
    f: () => runPracticeAction(PracticeAction.PlayFill),
    m: () => runPracticeAction(PracticeAction.ToggleMetronome),
    t: () => runPracticeAction(PracticeAction.TapTempo),
    s: () => runPracticeAction(PracticeAction.StopAll),
  })
  const links = PRO_LINKS.map(({ label, feature, path }) => (
    <Button
      key={path}
      variant="secondary"
      icon={PRO_FEATURE_DETAILS[feature].icon}
      label={label}
      className={hasHeaderLinks ? undefined : 'shrink grow px-2'}
      onPress={() => router.navigate(path)}
    />
  ))
  const switchSize = isWide && !isShort ? 88 : 60
  const switches = (
    <View className="flex-row gap-2 wide:gap-4">
      <LoopSwitch trackIndex={0} name="loop" title="Looper" size={switchSize} />
      <RhythmSwitch source="drums" size={switchSize} />
      <RhythmSwitch source="metronome" size={switchSize} />
    </View>
  )

  return (
    <Screen
      title="Practice"
      width="full"
      // The switches act on touch, so on a phone they stay out of the area that a thumb scrolls.
      footer={!isWide && !isShort && switches}
      actions={
        <>
          {hasHeaderLinks && links}
          <MuteButton />
        </>
      }>
      {isShort && switches}
      {!hasHeaderLinks && <View className="flex-row gap-2">{links}</View>}
      <TempoPanel />
      {isWide && !isShort && switches}
      <View className={hasColumns ? 'flex-row gap-4' : 'gap-4'}>
        {Object.entries(CARDS).map(([name, PracticeCard]) => (
          <View key={name} className={hasColumns ? 'flex-1' : undefined}>
            <PracticeCard />
          </View>
        ))}
      </View>
    </Screen>
  )
}
