import { clamp } from '@tonekiln/rig/numbers'
import { useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { getAdjustableProps } from '@/components/ui/adjustable'
import { rearrangeTile } from '@/stores/live'
import { findTileIndex, getTileOrigin, type GridLayout, type Point } from './grid-layout'
import { getTileLabel, type TileContent } from './tile-content'
import { TileFace } from './tile-face'

export interface TileDrag {
  fromIndex: number
  toIndex: number
}

interface MovableTileProps {
  tile: TileContent
  grid: GridLayout
  index: number
  /** Where the tile would be if the drag in progress ended now. */
  previewIndex: number
  onDragChange: (drag: TileDrag | undefined) => void
}

/** A tile that moves by drag, arrow keys or a screen reader, and does not change the sound. */
export function MovableTile({ tile, grid, index, previewIndex, onDragChange }: MovableTileProps) {
  const [dragPoint, setDragPoint] = useState<Point>()
  const origin = getTileOrigin(grid, index)
  const { x, y } = dragPoint ?? getTileOrigin(grid, previewIndex)
  const offsetIndex = (offset: number) => clamp(index + Math.round(offset), 0, grid.tileCount - 1)
  const offsetOrigin = (event: { translationX: number; translationY: number }) => ({
    x: origin.x + event.translationX,
    y: origin.y + event.translationY,
  })

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(4)
    .onUpdate((event) => {
      const toIndex = findTileIndex(grid, offsetOrigin(event))
      setDragPoint(offsetOrigin(event))
      if (toIndex !== previewIndex) onDragChange({ fromIndex: index, toIndex })
    })
    .onEnd((event, isCompleted) => {
      setDragPoint(undefined)
      onDragChange(undefined)
      if (isCompleted) rearrangeTile(index, findTileIndex(grid, offsetOrigin(event)))
    })
  const adjustableProps = getAdjustableProps({
    label: `Move ${getTileLabel(tile)}`,
    value: index,
    min: 0,
    max: grid.tileCount - 1,
    valueText: `${index + 1} of ${grid.tileCount}`,
    getSteppedValue: offsetIndex,
    onCommit: (toIndex) => rearrangeTile(index, toIndex),
    extraBindings: {
      arrowup: () => rearrangeTile(index, offsetIndex(-grid.columnCount)),
      arrowdown: () => rearrangeTile(index, offsetIndex(grid.columnCount)),
    },
  })

  const transform = [{ translateX: x }, { translateY: y }, { scale: dragPoint ? 1 : 0.94 }]
  return (
    <View
      style={{
        width: grid.tileWidth,
        height: grid.tileHeight,
        transform,
        zIndex: dragPoint ? 1 : 0,
      }}
      className="absolute">
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 cursor-grab rounded-2xl" {...adjustableProps}>
          <TileFace tile={tile} grid={grid} />
        </View>
      </GestureDetector>
    </View>
  )
}
