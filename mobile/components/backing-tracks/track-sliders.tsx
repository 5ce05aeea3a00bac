import {
  MAX_KEY_SHIFT,
  MAX_TEMPO_PERCENT,
  MIN_TEMPO_PERCENT,
  type BackingTrack,
} from '@tonekiln/rig/model/practice'
import { View } from 'react-native'
import { LevelSlider } from '@/components/practice/level-slider'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Slider } from '@/components/ui/slider'
import { formatValue } from '@/lib/format-value'
import { dragTrackFields, finishTrackDrag, runTrackEdit } from './track-edits'

const SLIDER_PROPS = { className: 'shrink grow basis-56', onChangeEnd: finishTrackDrag }

export function TrackSliders({ track }: { track: BackingTrack }) {
  const resetButton = (
    <Button
      variant="ghost"
      label="Reset"
      aria-label="Reset key and tempo"
      disabled={track.keyShift === 0 && track.tempoPct === 100}
      onPress={() => runTrackEdit((current) => ({ ...current, keyShift: 0, tempoPct: 100 }))}
    />
  )
  return (
    <Card title="Key and tempo" action={resetButton} className="gap-1 py-2">
      <View className="flex-row flex-wrap gap-x-8">
        <Slider
          label="Key"
          value={track.keyShift}
          min={-MAX_KEY_SHIFT}
          max={MAX_KEY_SHIFT}
          step={1}
          formatValue={(semitones) => formatValue('semitones', semitones)}
          onChange={(keyShift) => dragTrackFields({ keyShift })}
          {...SLIDER_PROPS}
        />
        <Slider
          label="Tempo"
          value={track.tempoPct}
          min={MIN_TEMPO_PERCENT}
          max={MAX_TEMPO_PERCENT}
          step={1}
          formatValue={(percent) => formatValue('percent', percent)}
          onChange={(tempoPct) => dragTrackFields({ tempoPct })}
          {...SLIDER_PROPS}
        />
        <LevelSlider
          label="Track level"
          value={track.levelDb}
          onChange={(levelDb) => dragTrackFields({ levelDb })}
          {...SLIDER_PROPS}
        />
      </View>
    </Card>
  )
}
