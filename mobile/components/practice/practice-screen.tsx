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
  const hasColumns = useWindowDimensions().width >= COLUMN_LAYOUT_WIDTH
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
      className={hasColumns ? undefined : 'shrink grow px-2'}
      onPress={() => router.navigate(path)}
    />
  ))

  return (
    <Screen
      title="Practice"
      width="full"
      actions={
        <>
          {hasColumns && links}
          <MuteButton />
        </>
      }>
      {!hasColumns && <View className="flex-row gap-2">{links}</View>}
      <TempoPanel />
      <View className={hasColumns ? 'flex-row gap-4' : 'flex-row gap-2'}>
        <LoopSwitch trackIndex={0} name="loop" title="Looper" />
        <RhythmSwitch source="drums" />
        <RhythmSwitch source="metronome" />
      </View>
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
