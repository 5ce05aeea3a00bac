import { clamp } from '@tonekiln/rig/numbers'
import type { Size } from '@/lib/use-layout'

export interface GridLayout {
  tileCount: number
  columnCount: number
  tileWidth: number
  tileHeight: number
  height: number
}

export interface Point {
  x: number
  y: number
}

const GAP = 10
/** A single tile keeps the size that it would have beside another. */
const MIN_CELL_COUNT = 2
const MIN_TILE_WIDTH = 138
const MIN_TILE_HEIGHT = 58
const IDEAL_ASPECT_RATIO = 1.3

/**
 * The grid with the largest tiles and the fewest empty cells.
 * It is taller than `size` only if the tiles would be too small.
 */
export function computeGridLayout(tileCount: number, size: Size): GridLayout {
  const maxColumnCount = Math.max(1, Math.floor((size.width + GAP) / (MIN_TILE_WIDTH + GAP)))
  const cellCount = Math.max(tileCount, MIN_CELL_COUNT)
  const candidates = Array.from({ length: maxColumnCount }, (_, index) => {
    const columnCount = index + 1
    const rowCount = Math.ceil(cellCount / columnCount)
    const filledShare = cellCount / (rowCount * columnCount)
    const tileWidth = (size.width + GAP) / columnCount - GAP
    const tileHeight = (size.height + GAP) / rowCount - GAP
    return {
      columnCount,
      tileWidth,
      tileHeight,
      score: Math.min(tileWidth, tileHeight * IDEAL_ASPECT_RATIO) * filledShare,
    }
  })
  const [best] = candidates.sort((left, right) => right.score - left.score)
  const { columnCount, tileWidth } = best
  const tileHeight = Math.max(MIN_TILE_HEIGHT, Math.floor(best.tileHeight))
  const height = Math.ceil(tileCount / columnCount) * (tileHeight + GAP) - GAP
  return { tileCount, columnCount, tileWidth, tileHeight, height }
}

export function getTileOrigin(
  { columnCount, tileWidth, tileHeight }: GridLayout,
  index: number
): Point {
  return {
    x: (index % columnCount) * (tileWidth + GAP),
    y: Math.floor(index / columnCount) * (tileHeight + GAP),
  }
}

/** The index whose origin is nearest to `point`. */
export function findTileIndex(grid: GridLayout, point: Point): number {
  const lastRow = Math.ceil(grid.tileCount / grid.columnCount) - 1
  const column = clamp(Math.round(point.x / (grid.tileWidth + GAP)), 0, grid.columnCount - 1)
  const row = clamp(Math.round(point.y / (grid.tileHeight + GAP)), 0, lastRow)
  return Math.min(row * grid.columnCount + column, grid.tileCount - 1)
}
