import { Pressable } from 'react-native'
import { useInstantPress } from '@/components/practice/use-instant-press'
import { pressTile } from '@/stores/live'
import { getTileOrigin, type GridLayout } from './grid-layout'
import { getTileLabel, type TileContent } from './tile-content'
import { TileFace } from './tile-face'

interface PressableTileProps {
  tile: TileContent
  grid: GridLayout
  index: number
  isScrollable: boolean
}

/** Acts on touch, as a footswitch does, unless a touch may be the start of a scroll. */
export function PressableTile({ tile, grid, index, isScrollable }: PressableTileProps) {
  const { x: left, y: top } = getTileOrigin(grid, index)
  const onPress = () => pressTile(index)
  const instantPressProps = useInstantPress(onPress)
  return (
    <Pressable
      role="button"
      aria-label={getTileLabel(tile)}
      aria-pressed={tile.isOn}
      accessibilityState={{ selected: tile.isOn }}
      {...(isScrollable ? { onPress } : instantPressProps)}
      style={{ left, top, width: grid.tileWidth, height: grid.tileHeight }}
      className="absolute rounded-2xl active:opacity-75">
      <TileFace tile={tile} grid={grid} />
    </Pressable>
  )
}
