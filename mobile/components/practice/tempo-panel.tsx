import { TempoSource } from '@tonekiln/engine/protocol/practice'
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@tonekiln/rig/limits'
import { TIME_SIGNATURES } from '@tonekiln/rig/practice/meters'
import { METER } from '@tonekiln/rig/practice/practice-settings'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import Pointer from 'lucide-react-native/icons/pointer'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { formatTempo, promptTempo } from '@/components/chain/tempo-prompt'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconButton } from '@/components/ui/icon-button'
import { Select } from '@/components/ui/select'
import { Slider } from '@/components/ui/slider'
import { Text } from '@/components/ui/text'
import { runAction } from '@/lib/run-action'
import { tapTempo, usePlayingTempo } from '@/stores/practice/engine-status'
import { selectTimeSignature } from '@/stores/practice/rhythm'
import { useSetting } from '@/stores/settings'
import { setTempoBpm } from '@/stores/tempo'
import { PulseLamps } from './pulse-lamps'
import { useInstantPress } from './use-instant-press'

const TIME_SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }))
const SOURCE_CAPTIONS: Record<TempoSource, string> = {
  [TempoSource.Rig]: 'BPM',
  [TempoSource.Trainer]: 'BPM · Trainer',
  [TempoSource.Loop]: 'BPM · Set by loop',
  [TempoSource.MidiClock]: 'BPM · MIDI clock',
}

export function TempoPanel() {
  const { tempoBpm: playingBpm, source } = usePlayingTempo()
  // Stored on release, so that a drag is one step of the preset's undo history.
  const [draggedBpm, setDraggedBpm] = useState<number>()
  const tempoBpm = draggedBpm ?? playingBpm
  const isLocked = source === TempoSource.Loop || source === TempoSource.MidiClock
  const tapProps = useInstantPress(() => runAction(tapTempo))
  const changeTempo = (bpm: number) => runAction(() => setTempoBpm(bpm))

  return (
    <Card className="flex-row flex-wrap items-center gap-x-8">
      <View className="-mb-2 shrink grow basis-72">
        <View className="flex-row items-center gap-1">
          <IconButton
            icon={Minus}
            label="Slower"
            variant="secondary"
            className="h-14 w-14 rounded-full"
            disabled={isLocked || tempoBpm <= MIN_TEMPO_BPM}
            onPress={() => changeTempo(Math.ceil(tempoBpm) - 1)}
          />
          <Pressable
            role="button"
            aria-label={`Tempo: ${formatTempo(tempoBpm)} ${SOURCE_CAPTIONS[source]}`}
            disabled={isLocked}
            onPress={() => runAction(() => promptTempo(tempoBpm))}
            className="flex-1 select-none items-center rounded-lg pb-1 hover:bg-foreground/5 active:bg-foreground/10">
            <Text
              variant="reading"
              allowFontScaling={false}
              className="text-[52px] leading-[60px] tracking-tighter narrow:text-[42px]">
              {formatTempo(tempoBpm)}
            </Text>
            <Text variant="label">{SOURCE_CAPTIONS[source]}</Text>
          </Pressable>
          <IconButton
            icon={Plus}
            label="Faster"
            variant="secondary"
            className="h-14 w-14 rounded-full"
            disabled={isLocked || tempoBpm >= MAX_TEMPO_BPM}
            onPress={() => changeTempo(Math.floor(tempoBpm) + 1)}
          />
        </View>
        <Slider
          label="Tempo"
          hasHeader={false}
          value={tempoBpm}
          min={MIN_TEMPO_BPM}
          max={MAX_TEMPO_BPM}
          step={1}
          disabled={isLocked}
          formatValue={formatTempo}
          onChange={setDraggedBpm}
          onChangeEnd={(bpm) => {
            setDraggedBpm(undefined)
            void changeTempo(bpm)
          }}
        />
      </View>
      <View className="shrink grow basis-80">
        <PulseLamps />
      </View>
      <View className="shrink grow basis-72 flex-row gap-2">
        <Select
          label="Time signature"
          className="min-w-24"
          options={TIME_SIGNATURE_OPTIONS}
          value={useSetting(METER).timeSignature}
          onChange={(timeSignature) => runAction(() => selectTimeSignature(timeSignature))}
        />
        <Button
          variant="secondary"
          icon={Pointer}
          label="Tap tempo"
          className="flex-1"
          disabled={isLocked}
          {...tapProps}
        />
      </View>
    </Card>
  )
}
