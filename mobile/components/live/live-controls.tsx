import { PracticeAction, TempoSource } from '@tonekiln/engine/protocol/practice'
import Gauge from 'lucide-react-native/icons/gauge'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { Pressable, View } from 'react-native'
import { Button, buttonVariants } from '@/components/ui/button'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { useInstantPress } from '@/components/practice/use-instant-press'
import {
  performAction,
  tapTempo,
  usePlayingTempo,
  usePracticeStatus,
} from '@/stores/practice/engine-status'
import { usePlayingSetlist } from '@/stores/setlists/playback'
import { setTunerOpen } from '@/stores/tuner'

/** Tap tempo, the song's backing track and the tuner. */
export function LiveControls({ className }: { className: string }) {
  const playing = usePlayingSetlist()
  const hasTrack = playing?.setlist.items[playing.index].backingTrackId !== undefined
  return (
    <View className={mergeClasses('gap-2.5', className)}>
      <TapButton />
      {hasTrack && <TrackButton />}
      <Button
        icon={Gauge}
        label="Tuner"
        variant="secondary"
        className="flex-1 rounded-2xl px-2"
        onPress={() => setTunerOpen(true)}
      />
    </View>
  )
}

function TapButton() {
  const { tempoBpm, source } = usePlayingTempo()
  const tapProps = useInstantPress(() => runAction(tapTempo))
  const isClocked = source === TempoSource.MidiClock
  return (
    <Pressable
      role="button"
      aria-label={`${isClocked ? 'MIDI clock' : 'Tap tempo'}: ${Math.round(tempoBpm)} BPM`}
      disabled={isClocked}
      {...tapProps}
      className={mergeClasses(buttonVariants({ variant: 'secondary' }), 'flex-1 rounded-2xl px-2')}>
      <Text variant="reading" allowFontScaling={false} className="text-[28px] leading-[36px]">
        {Math.round(tempoBpm)}
      </Text>
      <View>
        <Text variant="label">BPM</Text>
        <Text variant="label" className="text-foreground">
          {isClocked ? 'MIDI' : 'Tap'}
        </Text>
      </View>
    </Pressable>
  )
}

function TrackButton() {
  const isPlaying = usePracticeStatus((status) => status.isBackingPlaying)
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause backing track' : 'Play backing track'}
      variant={isPlaying ? 'primary' : 'secondary'}
      isFilled
      className="h-auto min-h-11 w-auto flex-1 rounded-2xl narrow:max-w-14"
      onPress={() => runAction(() => performAction(PracticeAction.ToggleBackingTrack))}
    />
  )
}
