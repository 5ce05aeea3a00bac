import { clamp } from '@tonekiln/rig/numbers'
import { useRef } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { getAdjustableProps } from '@/components/ui/adjustable'
import { Text } from '@/components/ui/text'
import { formatDuration } from '@/lib/format-duration'
import { mergeClasses } from '@/lib/merge-classes'
import { useStableCallback } from '@/lib/use-stable-callback'
import { getViewFraction, type TimeRange } from './waveform-geometry'

interface TimeHandleProps {
  label: string
  /** One or two characters. */
  symbol: string
  seconds: number
  limits: TimeRange
  view: TimeRange
  viewWidth: number
  /** The side of the waveform that it sits on. */
  side: 'top' | 'bottom'
  onChange: (seconds: number) => void
  onChangeEnd?: () => void
}

const HANDLE_WIDTH = 44
const KEY_STEPS_PER_VIEW = 100

/** A flag that moves a point in time, by dragging or with the arrow keys. */
export function TimeHandle(props: TimeHandleProps) {
  const { label, symbol, seconds, limits, view, viewWidth, side, onChange, onChangeEnd } = props
  const viewSeconds = view.end - view.start
  const dragOriginRef = useRef(seconds)
  // A handle that left the view would unmount in the middle of its drag.
  const moveTo = (value: number) =>
    onChange(clamp(clamp(value, view.start, view.end), limits.start, limits.end))

  const startDrag = useStableCallback(() => {
    dragOriginRef.current = seconds
  })
  const continueDrag = useStableCallback(({ translationX }: { translationX: number }) =>
    moveTo(dragOriginRef.current + (translationX / viewWidth) * viewSeconds)
  )
  const endDrag = useStableCallback(() => onChangeEnd?.())
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(2)
    .onStart(startDrag)
    .onUpdate(continueDrag)
    .onEnd(endDrag)
  const adjustableProps = getAdjustableProps({
    label,
    value: seconds,
    min: limits.start,
    max: limits.end,
    valueText: formatDuration(seconds, 2),
    getSteppedValue: (stepCount) => seconds + (stepCount * viewSeconds) / KEY_STEPS_PER_VIEW,
    onCommit: (value) => {
      moveTo(value)
      onChangeEnd?.()
    },
  })

  const x = getViewFraction(view, seconds) * viewWidth
  if (x < -1 || x > viewWidth + 1) return null
  const fillClass = side === 'top' ? 'bg-modulation' : 'bg-primary'
  return (
    <GestureDetector gesture={drag}>
      <View
        collapsable={false}
        style={{ left: x - HANDLE_WIDTH / 2 }}
        className={mergeClasses(
          'absolute h-11 w-11 cursor-ew-resize select-none items-center justify-end rounded-lg',
          side === 'bottom' && 'flex-col-reverse'
        )}
        {...adjustableProps}>
        <View className={mergeClasses('h-7 w-7 items-center justify-center rounded-md', fillClass)}>
          <Text variant="reading" allowFontScaling={false} className="text-primary-foreground">
            {symbol}
          </Text>
        </View>
        <View className={mergeClasses('h-1.5 w-0.5', fillClass)} />
      </View>
    </GestureDetector>
  )
}
