import type { LoopStatus } from '@tonekiln/engine/practice/practice-status'
import { LoopState } from '@tonekiln/engine/protocol/practice'
import { View } from 'react-native'
import { useSharedStatus, useStatusText } from '@/components/practice/use-status-value'
import { Text } from '@/components/ui/text'
import { Playhead } from '@/components/waveform/playhead'
import { WaveformBars } from '@/components/waveform/waveform-bars'
import { formatDuration } from '@/lib/format-duration'
import { mergeClasses } from '@/lib/merge-classes'
import { useMeasuredSize } from '@/lib/use-layout'
import { usePracticeStatus } from '@/stores/practice/engine-status'
import { useLoopSummary } from '@/stores/practice/loops'
import { LOOP_STATES, useLoopState } from './loop-states'
import { LIVE_PEAKS_PER_SECOND, useLivePeaks, useTakePeaks } from './use-loop-peaks'

interface TrackProps {
  trackIndex: number
}

/** A growing take fills the display in this time, and is squeezed after that. */
const LIVE_VIEW_SECONDS = 8

/** A track's state, time, waveform and playhead. */
export function LoopDisplay({ trackIndex, className }: TrackProps & { className?: string }) {
  const state = useLoopState(trackIndex)
  return (
    <View className={mergeClasses('min-h-[88px] rounded-lg bg-muted px-3 pb-1.5 pt-2', className)}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" aria-live="polite" className="text-foreground">
          {LOOP_STATES[state].name}
        </Text>
        <LoopTime trackIndex={trackIndex} />
      </View>
      {state === LoopState.Empty ? (
        <Text variant="muted" className="my-auto">
          Press the switch to record, and again to loop.
        </Text>
      ) : (
        <LoopWaveform trackIndex={trackIndex} state={state} />
      )}
    </View>
  )
}

function LoopWaveform({ trackIndex, state }: TrackProps & { state: LoopState }) {
  const [size, handleLayout] = useMeasuredSize()
  const takePeaks = useTakePeaks(useLoopSummary(trackIndex).take)
  const livePeaks = useLivePeaks(trackIndex)
  const lengthSeconds = usePracticeStatus(({ loops }) => loops[trackIndex].lengthSeconds)
  const playheadSeconds = useSharedStatus(({ loops }) => loops[trackIndex].positionSeconds)
  const liveFraction = (LIVE_VIEW_SECONDS * LIVE_PEAKS_PER_SECOND) / Math.max(livePeaks.length, 1)
  return (
    <View className="min-h-14 grow overflow-hidden" onLayout={handleLayout}>
      <WaveformBars
        peaks={takePeaks ?? livePeaks}
        size={size}
        color={LOOP_STATES[state].color ?? 'input'}
        endFraction={lengthSeconds > 0 ? 1 : Math.max(liveFraction, 1)}
      />
      {lengthSeconds > 0 && state !== LoopState.Stopped && (
        <Playhead seconds={playheadSeconds} start={0} end={lengthSeconds} />
      )}
    </View>
  )
}

function LoopTime({ trackIndex }: TrackProps) {
  return (
    <Text variant="reading">{useStatusText(({ loops }) => formatLoopTime(loops[trackIndex]))}</Text>
  )
}

function formatLoopTime({ state, positionSeconds, lengthSeconds }: LoopStatus): string {
  if (state === LoopState.Empty) return ''
  if (state === LoopState.Armed) return `in ${Math.max(1, Math.ceil(-positionSeconds))} s`
  const position = formatDuration(positionSeconds)
  return lengthSeconds > 0 ? `${position} / ${formatDuration(lengthSeconds, 1)}` : position
}
