import { memo, useMemo } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { hasFinePointer } from '@/lib/pointer'
import { PEDAL_HEIGHT, type Point } from './board-layout'
import { Pedal, type PedalProps } from './pedal'

interface DraggablePedalProps extends PedalProps, Point {
  /** Set while this pedal is being dragged. */
  dragOffset?: Point
  onDragStart: (blockId: string) => void
  onDragMove: (translation: Point) => void
  onDragEnd: (isDropped: boolean) => void
}

const MOUSE_ACTIVATION_DISTANCE = 6
/** A finger holds before it drags, which leaves a plain swipe to scroll the board. */
const TOUCH_ACTIVATION_MS = 250

export const DraggablePedal = memo(function DraggablePedal(props: DraggablePedalProps) {
  const { x, y, dragOffset, onDragStart, onDragMove, onDragEnd, ...pedalProps } = props
  const { blockId } = props

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .runOnJS(true)
      .onStart(() => onDragStart(blockId))
      .onUpdate((event) => onDragMove({ x: event.translationX, y: event.translationY }))
      .onEnd((_event, isCompleted) => onDragEnd(isCompleted))
    return hasFinePointer()
      ? pan.minDistance(MOUSE_ACTIVATION_DISTANCE)
      : pan.activateAfterLongPress(TOUCH_ACTIVATION_MS)
  }, [blockId, onDragStart, onDragMove, onDragEnd])

  const dragStyle = dragOffset && {
    zIndex: 1,
    opacity: 0.92,
    transform: [{ translateX: dragOffset.x }, { translateY: dragOffset.y }, { rotate: '-3deg' }],
  }
  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View
        collapsable={false}
        style={[
          { position: 'absolute', left: x, top: y - (PEDAL_HEIGHT * props.metrics.pedalScale) / 2 },
          dragStyle,
        ]}>
        <Pedal {...pedalProps} />
      </View>
    </GestureDetector>
  )
})
