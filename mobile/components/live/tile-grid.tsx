import type { LiveLayout } from '@tonekiln/rig/live/tiles'
import { moveItem } from '@tonekiln/rig/move-item'
import { router } from 'expo-router'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import { useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { useMeasuredSize } from '@/lib/use-layout'
import { pressTile } from '@/stores/live'
import { computeGridLayout, getTileOrigin, type GridLayout } from './grid-layout'
import { MovableTile, type TileDrag } from './movable-tile'
import { getTileLabel, useTileContents, type TileContent } from './tile-content'
import { TileFace } from './tile-face'

interface TilesProps {
  tiles: TileContent[]
  grid: GridLayout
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
          <Tiles tiles={tiles} grid={grid} />
        </View>
      )}
    </ScrollView>
  )
}

function PressableTiles({ tiles, grid }: TilesProps) {
  return tiles.map((tile, index) => {
    const { x: left, y: top } = getTileOrigin(grid, index)
    return (
      <Pressable
        key={tile.id}
        role="button"
        aria-label={getTileLabel(tile)}
        aria-pressed={tile.isOn}
        accessibilityState={{ selected: tile.isOn }}
        onPress={() => pressTile(index)}
        style={{ left, top, width: grid.tileWidth, height: grid.tileHeight }}
        className="absolute rounded-2xl active:opacity-75">
        <TileFace tile={tile} grid={grid} />
      </Pressable>
    )
  })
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
