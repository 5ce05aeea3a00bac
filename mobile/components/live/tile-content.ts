import { getBlockDefinition, type BlockType } from '@tonekiln/rig/catalog/catalog'
import { listTiles, type LiveLayout, type Tile } from '@tonekiln/rig/live/tiles'
import { getBlockName } from '@tonekiln/rig/midi/targets'
import type { Preset } from '@tonekiln/rig/model/preset'
import {
  getActiveScene,
  getBlockSubtitle,
  resolveBlockState,
} from '@tonekiln/rig/model/preset-queries'
import isEqual from 'fast-deep-equal'
import { useMemo } from 'react'
import { useEditorStore } from '@/stores/editor'
import type { ColorName } from '@/theme/tokens'

export interface TileContent {
  id: string
  /** The small lettering, such as "Scene 2". */
  caption: string
  title: string
  hasSubtitle?: boolean
  blockType?: BlockType
  color: ColorName
  isOn: boolean
}

export function useTileContents(layout: LiveLayout): TileContent[] {
  return useEditorStore(useMemo(() => createTilesSelector(layout), [layout]))
}

export function getTileLabel({ caption, title }: TileContent): string {
  return caption === title ? title : `${caption}: ${title}`
}

/** Compares by value, so that a moving pedal renders nothing. */
function createTilesSelector(layout: LiveLayout) {
  let lastTiles: TileContent[] = []
  return ({ preset }: { preset: Preset }) => {
    const tiles = listTiles(preset, layout).map((tile) => describeTile(preset, tile))
    if (!isEqual(tiles, lastTiles)) lastTiles = tiles
    return lastTiles
  }
}

function describeTile(preset: Preset, tile: Tile): TileContent {
  const { id, number } = tile
  if (tile.kind === 'scene') {
    const isOn = preset.activeScene === number
    return { id, caption: `Scene ${number}`, title: tile.scene.name, color: 'primary', isOn }
  }
  const { block } = tile
  const { bypassed, params } = resolveBlockState(block, getActiveScene(preset))
  return {
    id,
    caption: `Stomp ${number}`,
    title: getBlockName(preset, block),
    hasSubtitle: getBlockSubtitle(block, params) !== undefined,
    blockType: block.type,
    color: getBlockDefinition(block.type).category,
    isOn: !bypassed,
  }
}
