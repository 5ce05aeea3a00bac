import type { LiveLayout } from '@tonekiln/rig/live/tiles'
import { moveItem } from '@tonekiln/rig/move-item'
import { router } from 'expo-router'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { useState } from 'react'
import { ScrollView, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useMeasuredSize } from '@/lib/use-layout'
import { computeGridLayout, type GridLayout } from './grid-layout'
import { MovableTile, type TileDrag } from './movable-tile'
import { PressableTile } from './pressable-tile'
import { useTileContents, type TileContent } from './tile-content'

interface TilesProps {
  tiles: TileContent[]
  grid: GridLayout
  isScrollable: boolean
}

export function TileGrid({ layout, isArranging }: { layout: LiveLayout; isArranging: boolean }) {
  const tiles = useTileContents(layout)
  const [size, handleLayout] = useMeasuredSize()
  const grid = computeGridLayout(tiles.length, size)
  const Tiles = isArranging ? MovableTiles : PressableTiles
  return (
    <ScrollView
      onLayout={handleLayout}
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      className="flex-1"
      contentContainerClassName="grow">
      {tiles.length === 0 && (
        <EmptyState
          icon={LayoutGrid}
          title="No blocks to stomp on"
          description="Each block of this preset gets a tile here.">
          <Button label="Add blocks" onPress={() => router.navigate('/')} />
        </EmptyState>
      )}
      {tiles.length > 0 && size.width > 0 && (
        <View role="group" aria-label="Tiles" style={{ height: grid.height }}>
          <Tiles tiles={tiles} grid={grid} isScrollable={grid.height > size.height} />
        </View>
      )}
    </ScrollView>
  )
}

/** Keyed by index, so that a preset change updates the mounted tiles. */
function PressableTiles({ tiles, ...tileProps }: TilesProps) {
  return tiles.map((tile, index) => (
    <PressableTile key={index} tile={tile} index={index} {...tileProps} />
  ))
}

function MovableTiles({ tiles, grid }: TilesProps) {
  const [drag, setDrag] = useState<TileDrag>()
  const previewTiles = drag ? moveItem(tiles, drag.fromIndex, drag.toIndex) : tiles
  return tiles.map((tile, index) => (
    <MovableTile
      key={tile.id}
      tile={tile}
      grid={grid}
      index={index}
      previewIndex={previewTiles.indexOf(tile)}
      onDragChange={setDrag}
    />
  ))
}
