import { MAX_REFERENCE_HERTZ, MIN_REFERENCE_HERTZ } from '@tonekiln/rig/tuner/note'
import { View } from 'react-native'
import { SongStepper } from '@/components/live/song-stepper'
import { StageSegmentedControl } from '@/components/live/stage-segmented-control'
import { useStageShortcuts } from '@/components/live/use-stage-shortcuts'
import { Screen } from '@/components/ui/screen'
import { Stepper } from '@/components/ui/stepper'
import { mergeClasses } from '@/lib/merge-classes'
import { useIsShort, useMeasuredSize } from '@/lib/use-layout'
import { useSettingControl } from '@/lib/use-setting-control'
import { useWakeLock } from '@/lib/use-wake-lock'
import { useSetting } from '@/stores/settings'
import { TUNER_MODE, TUNER_REFERENCE, TUNER_VIEW } from '@/stores/tuner'
import { NeedleDial } from './needle-dial'
import { NoteReadout } from './note-readout'
import { Strobe } from './strobe'

const VIEW_OPTIONS = [
  { value: 'needle', label: 'Needle' },
  { value: 'strobe', label: 'Strobe' },
] as const
const MODE_OPTIONS = [
  { value: 'mute', label: 'Mute' },
  { value: 'pass', label: 'Pass-through' },
] as const
const NOTE_SIZE_PER_WIDTH = 0.36
/** The dial and the note scale with the width. The two lines of text below them do not. */
const HEIGHT_PER_WIDTH = 0.82
const TEXT_HEIGHT = 60

export function TunerScreen() {
  const isShort = useIsShort()
  useWakeLock()
  useStageShortcuts()
  return (
    <Screen
      title="Tuner"
      hasBackButton
      actions={
        <StageSegmentedControl
          label="View"
          options={VIEW_OPTIONS}
          {...useSettingControl(TUNER_VIEW)}
        />
      }>
      <View className={mergeClasses('grow gap-4', isShort && 'flex-row')}>
        <TunerDisplay />
        <View className={mergeClasses('justify-center gap-3', isShort && 'w-[280px]')}>
          <View className={mergeClasses('gap-3', !isShort && 'wide:flex-row')}>
            <StageSegmentedControl
              label="While tuning"
              options={MODE_OPTIONS}
              className="grow"
              {...useSettingControl(TUNER_MODE)}
            />
            <Stepper
              label="Reference pitch"
              min={MIN_REFERENCE_HERTZ}
              max={MAX_REFERENCE_HERTZ}
              formatValue={(hertz) => `A4 = ${hertz} Hz`}
              className="grow"
              {...useSettingControl(TUNER_REFERENCE)}
            />
          </View>
          <SongStepper isCompact />
        </View>
      </View>
    </Screen>
  )
}

function TunerDisplay() {
  const [size, handleLayout] = useMeasuredSize()
  const Indicator = useSetting(TUNER_VIEW) === 'needle' ? NeedleDial : Strobe
  const width = Math.min(size.width, (size.height - TEXT_HEIGHT) / HEIGHT_PER_WIDTH)
  return (
    <View onLayout={handleLayout} className="min-h-[220px] flex-1">
      {width > 0 && (
        <View className="absolute inset-0 items-center justify-center">
          <Indicator width={width} />
          <NoteReadout fontSize={width * NOTE_SIZE_PER_WIDTH} />
        </View>
      )}
    </View>
  )
}
