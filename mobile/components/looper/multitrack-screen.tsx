import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { LOOP_SONG } from '@tonekiln/rig/practice/practice-settings'
import Play from 'lucide-react-native/icons/play'
import Share from 'lucide-react-native/icons/share'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import Square from 'lucide-react-native/icons/square'
import { useState } from 'react'
import { View } from 'react-native'
import { RhythmToggle } from '@/components/practice/rhythm-switches'
import { ProPracticeScreen } from '@/components/practice/pro-practice-screen'
import { runPracticeAction } from '@/components/practice/run-practice-action'
import { TempoPanel } from '@/components/practice/tempo-panel'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { useKeyboardShortcuts } from '@/lib/use-keyboard-shortcuts'
import { useIsWide } from '@/lib/use-layout'
import { useSettingFields } from '@/lib/use-setting-control'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { exportStems, LOOP_TRACK_INDICES } from '@/stores/practice/loops'
import { LoopLengthRows } from './loop-length-rows'
import { isLoopActive } from './loop-states'
import { SongOrderCard } from './song-order-card'
import { TrackLane } from './track-lane'

const MODE_OPTIONS = [
  { value: false, label: 'In sync' },
  { value: true, label: 'Song order' },
]
const SWITCH_KEYS = Object.fromEntries(
  LOOP_TRACK_INDICES.map((index) => [
    index + 1,
    () => runPracticeAction(PracticeAction.PressLoopSwitch, index),
  ])
)

export function MultitrackScreen() {
  return <ProPracticeScreen feature="multitrackLooper" main={<Lanes />} side={<Arrangement />} />
}

/** A phone hides the level and pan sliders until they are asked for, to show more lanes. */
function Lanes() {
  const isWide = useIsWide()
  const [isMixerOpen, setIsMixerOpen] = useState(false)
  const isActive = usePracticeStatus(({ loops }) => loops.some(({ state }) => isLoopActive(state)))
  const hasLoop = useHasLoop()
  useKeyboardShortcuts({
    ...SWITCH_KEYS,
    p: () => runPracticeAction(PracticeAction.ToggleAllLoops),
  })
  return (
    <View className="gap-2">
      <View className="flex-row gap-2">
        <Button
          icon={isActive ? Square : Play}
          label={isActive ? 'Stop all' : 'Play all'}
          className="flex-1"
          disabled={!isActive && !hasLoop}
          onPress={() => runPracticeAction(PracticeAction.ToggleAllLoops)}
        />
        <RhythmToggle source="drums" />
        <RhythmToggle source="metronome" />
        {!isWide && (
          <IconButton
            variant="secondary"
            icon={SlidersHorizontal}
            label="Level and pan"
            isSelected={isMixerOpen}
            onPress={() => setIsMixerOpen(!isMixerOpen)}
          />
        )}
      </View>
      {LOOP_TRACK_INDICES.map((trackIndex) => (
        <TrackLane key={trackIndex} trackIndex={trackIndex} hasMixer={isWide || isMixerOpen} />
      ))}
    </View>
  )
}

function Arrangement() {
  const [{ isSongOrder }, saveFields] = useSettingFields(LOOP_SONG, 'multitrackLooper')
  return (
    <>
      <Card>
        <SegmentedControl
          label="Track mode"
          options={MODE_OPTIONS}
          value={isSongOrder}
          onChange={(value) => saveFields({ isSongOrder: value })}
        />
        <Text variant="muted">
          {isSongOrder
            ? 'One track plays at a time, as a verse or a chorus.'
            : 'Tracks play together. A new one lasts a multiple of the shortest.'}
        </Text>
        <LoopLengthRows />
      </Card>
      {isSongOrder && <SongOrderCard />}
      <TempoPanel />
      <Button
        variant="secondary"
        icon={Share}
        label="Export stems"
        disabled={!useHasLoop()}
        onPress={() => runAction(exportStems)}
      />
    </>
  )
}

function useHasLoop(): boolean {
  return usePracticeStatus(({ loops }) => loops.some(({ lengthSeconds }) => lengthSeconds > 0))
}
