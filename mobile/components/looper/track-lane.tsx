import { PracticeAction } from '@tonekiln/engine/protocol/practice'
import { LOOP_MIXES, type LoopMix } from '@tonekiln/rig/practice/practice-settings'
import Footprints from 'lucide-react-native/icons/footprints'
import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import { Pressable, useWindowDimensions, View } from 'react-native'
import { LevelSlider } from '@/components/practice/level-slider'
import { runPracticeAction } from '@/components/practice/run-practice-action'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Slider } from '@/components/ui/slider'
import { Text } from '@/components/ui/text'
import { formatValue } from '@/lib/format-value'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { setLoopMix } from '@/stores/practice/loops'
import { useSetting } from '@/stores/settings'
import { LoopButtons, LoopSaveBanner } from './loop-buttons'
import { LoopDisplay } from './loop-display'
import { LoopSwitch } from './loop-switch'

/** From this window width the word "Track" fits beside the five buttons. */
const FULL_TITLE_WINDOW_WIDTH = 350

export function TrackLane({ trackIndex, hasMixer }: { trackIndex: number; hasMixer: boolean }) {
  const name = `track ${trackIndex + 1}`
  const title = `Track ${trackIndex + 1}`
  const isSelected = usePracticeStatus(
    ({ selectedTrackIndex }) => selectedTrackIndex === trackIndex
  )
  const hasShortTitle = useWindowDimensions().width < FULL_TITLE_WINDOW_WIDTH
  const mix = useSetting(LOOP_MIXES)[trackIndex]
  const changeMix = (changes: Partial<LoopMix>) => runAction(() => setLoopMix(trackIndex, changes))

  return (
    <Card
      role="group"
      aria-label={title}
      className={mergeClasses(
        'flex-row flex-wrap gap-x-4 gap-y-1 px-3 pb-1 pt-3 narrow:px-2',
        isSelected && 'border-primary'
      )}>
      <View className="shrink grow-[8] basis-80 flex-row items-center gap-3 wide:pb-2">
        <LoopSwitch trackIndex={trackIndex} name={name} />
        <LoopDisplay trackIndex={trackIndex} className="flex-1 self-stretch" />
      </View>
      <View className="shrink grow basis-80">
        <View className="flex-row flex-wrap items-center">
          <Pressable
            role="button"
            aria-label={`Give ${name} the foot switch`}
            aria-pressed={isSelected}
            onPress={() => runPracticeAction(PracticeAction.SelectLoop, trackIndex)}
            className="min-h-11 min-w-11 grow select-none flex-row items-center gap-1.5 rounded-lg active:opacity-70">
            <Text variant="strong">{hasShortTitle ? trackIndex + 1 : title}</Text>
            {isSelected && <Icon as={Footprints} size={16} color="primary" />}
          </Pressable>
          <IconButton
            icon={mix.isMuted ? VolumeX : Volume2}
            label={`Mute ${name}`}
            isSelected={mix.isMuted}
            onPress={() => changeMix({ isMuted: !mix.isMuted })}
          />
          <LoopButtons trackIndex={trackIndex} name={name} />
        </View>
        <LoopSaveBanner trackIndex={trackIndex} />
        {hasMixer && (
          <View className="flex-row gap-4">
            <LevelSlider
              label="Level"
              className="flex-1"
              value={mix.levelDb}
              onChange={(levelDb) => changeMix({ levelDb })}
            />
            <Slider
              label="Pan"
              className="flex-1"
              value={mix.pan}
              min={-100}
              max={100}
              step={5}
              formatValue={(pan) => formatValue('pan', pan)}
              onChange={(pan) => changeMix({ pan })}
            />
          </View>
        )}
      </View>
    </Card>
  )
}
