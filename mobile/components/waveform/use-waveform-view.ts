import { useState } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { useStableCallback } from '@/lib/use-stable-callback'
import { getViewSeconds, moveView, zoomView, type TimeRange } from './waveform-geometry'

interface WaveformViewOptions {
  durationSeconds: number
  width: number
  playheadSeconds?: SharedValue<number>
  onSeek?: (seconds: number) => void
}

const PAN_ACTIVATION_DISTANCE = 8
/** Where in the view the playhead is put after it has left it. */
const FOLLOW_FRACTION = 0.1

/** The visible time range. It zooms by pinching, moves by dragging, and follows the playhead. */
export function useWaveformView({
  durationSeconds,
  width,
  playheadSeconds,
  onSeek,
}: WaveformViewOptions) {
  const [view, setView] = useState<TimeRange>({ start: 0, end: durationSeconds })
  const { start, end } = view

  const followPlayhead = useStableCallback((seconds: number) =>
    setView(moveView(view, seconds - (end - start) * FOLLOW_FRACTION, durationSeconds))
  )
  useAnimatedReaction(
    () => playheadSeconds?.get() ?? 0,
    (seconds, previousSeconds) => {
      const wasVisible =
        previousSeconds !== null && previousSeconds >= start && previousSeconds <= end
      if (wasVisible && (seconds < start || seconds > end)) scheduleOnRN(followPlayhead, seconds)
    }
  )

  const zoomAtPlayhead = (factor: number) => {
    const seconds = playheadSeconds?.get() ?? -1
    const anchorSeconds = seconds >= start && seconds <= end ? seconds : getViewSeconds(view, 0.5)
    setView(zoomView(view, factor, anchorSeconds, durationSeconds))
  }
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX }) =>
      setView((current) =>
        zoomView(current, scaleChange, getViewSeconds(current, focalX / width), durationSeconds)
      )
    )
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onChange(({ changeX }) =>
      setView((current) =>
        moveView(current, getViewSeconds(current, -changeX / width), durationSeconds)
      )
    )
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(({ x }) => onSeek?.(getViewSeconds(view, x / width)))

  return { view, zoomAtPlayhead, gesture: Gesture.Race(Gesture.Simultaneous(pinch, pan), tap) }
}
