import type { ParameterValues } from '@tonekiln/rig/catalog/catalog'
import {
  getEqParameterId,
  hasGain,
  MAX_EQ_FREQUENCY,
  MAX_EQ_GAIN_DB,
  MIN_EQ_FREQUENCY,
  type EqBand,
} from '@tonekiln/rig/eq/bands'
import { clamp } from '@tonekiln/rig/numbers'
import { memo, useMemo, useRef } from 'react'
import { Pressable, View } from 'react-native'
import {
  Gesture,
  GestureDetector,
  type PanGestureHandlerEventPayload,
} from 'react-native-gesture-handler'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { useFrameThrottle } from '@/lib/use-frame-throttle'
import type { Size } from '@/lib/use-layout'
import { useStableCallback } from '@/lib/use-stable-callback'
import {
  convertFrequencyToX,
  convertGainToY,
  convertXToFrequency,
  convertYToGain,
} from './eq-geometry'

interface BandHandleProps extends EqBand {
  bandNumber: number
  size: Size
  isSelected: boolean
  onSelect: (bandNumber: number) => void
  onChange: (values: ParameterValues) => void
  onChangeEnd: () => void
}

const HANDLE_RADIUS = 22

/** Drags a band's frequency and gain. The band's knobs are the keyboard equivalent. */
export const BandHandle = memo(function BandHandle(props: BandHandleProps) {
  const { bandNumber, isEnabled, shape, size, isSelected, onSelect, onChange, onChangeEnd } = props
  const x = convertFrequencyToX(props.frequency, size)
  const y = convertGainToY(hasGain(shape) ? props.gain : 0, size)
  const dragOriginRef = useRef({ x, y })
  const changeThrottle = useFrameThrottle(onChange)

  const startDrag = useStableCallback(() => {
    dragOriginRef.current = { x, y }
    onSelect(bandNumber)
  })
  const continueDrag = useStableCallback((event: PanGestureHandlerEventPayload) => {
    const frequency = convertXToFrequency(dragOriginRef.current.x + event.translationX, size)
    const gainDb = convertYToGain(dragOriginRef.current.y + event.translationY, size)
    changeThrottle.push({
      [getEqParameterId(bandNumber, 'Enabled')]: 1,
      [getEqParameterId(bandNumber, 'Frequency')]: clamp(
        frequency,
        MIN_EQ_FREQUENCY,
        MAX_EQ_FREQUENCY
      ),
      ...(hasGain(shape) && {
        [getEqParameterId(bandNumber, 'Gain')]: clamp(gainDb, -MAX_EQ_GAIN_DB, MAX_EQ_GAIN_DB),
      }),
    })
  })
  const endDrag = useStableCallback(() => {
    changeThrottle.flush()
    onChangeEnd()
  })
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(3)
        .onStart(startDrag)
        .onUpdate(continueDrag)
        .onEnd(endDrag),
    [startDrag, continueDrag, endDrag]
  )

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={{
          position: 'absolute',
          left: -HANDLE_RADIUS,
          top: -HANDLE_RADIUS,
          transform: [{ translateX: x }, { translateY: y }],
          zIndex: Number(isSelected),
        }}>
        <BandButton
          bandNumber={bandNumber}
          isEnabled={isEnabled}
          isSelected={isSelected}
          onSelect={onSelect}
        />
      </View>
    </GestureDetector>
  )
})

const BandButton = memo(function BandButton({
  bandNumber,
  isEnabled,
  isSelected,
  onSelect,
}: Pick<BandHandleProps, 'bandNumber' | 'isEnabled' | 'isSelected' | 'onSelect'>) {
  return (
    <Pressable
      role="radio"
      aria-label={`Band ${bandNumber}${isEnabled ? '' : ', off'}`}
      aria-checked={isSelected}
      onPress={() => onSelect(bandNumber)}
      className="h-11 w-11 cursor-grab select-none items-center justify-center rounded-full hover:bg-filter/10 active:bg-filter/20">
      <View
        className={mergeClasses(
          'h-6 w-6 items-center justify-center rounded-full border-2 border-filter bg-card',
          isSelected && 'h-7 w-7 bg-filter',
          !isEnabled && 'border border-dashed border-input'
        )}>
        <Text
          variant="reading"
          allowFontScaling={false}
          className={mergeClasses(
            'text-[12px]',
            !isEnabled && 'text-muted-foreground',
            isSelected && 'text-primary-foreground'
          )}>
          {bandNumber}
        </Text>
      </View>
    </Pressable>
  )
})
