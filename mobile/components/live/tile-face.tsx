import { getBlockDefinition } from '@tonekiln/rig/catalog/catalog'
import { clamp } from '@tonekiln/rig/numbers'
import { View } from 'react-native'
import { BlockIcon } from '@/components/board/block-icon'
import { useBlockState, type ActiveBlockState } from '@/components/board/use-block-state'
import { useBlockSubtitle } from '@/components/board/use-block-subtitle'
import { Text } from '@/components/ui/text'
import { useColors } from '@/theme/theme-scope'
import type { GridLayout } from './grid-layout'
import type { TileContent } from './tile-content'

const MIN_TITLE_SIZE = 18
const MAX_TITLE_SIZE = 64
const CHARACTER_WIDTH_PER_SIZE = 0.62
const BORDER_WIDTH = 2
const MIN_LINE_CHARACTERS = 7
const LARGE_TILE_HEIGHT = 104

/** Filled while on, and hollow while off. */
export function TileFace({ tile, grid }: { tile: TileContent; grid: GridLayout }) {
  const { isOn, blockType } = tile
  const colors = useColors()
  const padding = clamp(Math.min(grid.tileHeight, grid.tileWidth) * 0.08, 8, 20)
  const isLarge = grid.tileHeight >= LARGE_TILE_HEIGHT
  const canWrap = isLarge && !tile.hasSubtitle
  const titleParts = canWrap ? tile.title.split(' ') : [tile.title]
  const innerWidth = grid.tileWidth - (padding + BORDER_WIDTH) * 2
  const fontSize = getTitleSize(titleParts, innerWidth, grid.tileHeight)
  const smallSize = clamp(Math.min(grid.tileHeight, grid.tileWidth) * 0.07, 12, 18)
  const smallStyle = {
    fontSize: smallSize,
    lineHeight: smallSize * 1.35,
    color: colors[isOn ? 'primary-foreground' : 'muted-foreground'],
  }

  return (
    <View
      style={{
        paddingHorizontal: padding,
        paddingVertical: Math.min(padding, grid.tileHeight * 0.08),
        backgroundColor: colors[isOn ? tile.color : 'card'],
        borderWidth: BORDER_WIDTH,
        borderColor: colors[isOn || blockType ? tile.color : 'input'],
      }}
      className="flex-1 select-none justify-between overflow-hidden rounded-2xl">
      <View className="min-h-[22px] flex-row items-center gap-1.5">
        {blockType && (
          <BlockIcon
            definition={getBlockDefinition(blockType)}
            color={isOn ? 'primary-foreground' : tile.color}
          />
        )}
        <Text
          variant="label"
          allowFontScaling={false}
          numberOfLines={1}
          style={smallStyle}
          className="flex-1">
          {tile.caption}
        </Text>
        <Text variant="label" allowFontScaling={false} style={smallStyle}>
          {isOn ? 'On' : blockType && 'Off'}
        </Text>
      </View>
      <View>
        <Text
          allowFontScaling={false}
          numberOfLines={canWrap ? 2 : 1}
          style={{
            fontSize,
            lineHeight: fontSize * 1.15,
            color: colors[isOn ? 'primary-foreground' : 'foreground'],
          }}
          className="font-semibold">
          {tile.title}
        </Text>
        {isLarge && tile.hasSubtitle && (
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[smallStyle, { fontSize: smallSize * 1.1 }]}
            className="font-medium">
            <TileSubtitle blockId={tile.id} />
          </Text>
        )}
      </View>
    </View>
  )
}

function TileSubtitle({ blockId }: { blockId: string }) {
  const state = useBlockState(blockId)
  return state && <BlockSubtitle state={state} />
}

function BlockSubtitle({ state }: { state: ActiveBlockState }) {
  return useBlockSubtitle(state).subtitle
}

/** As large as lets the longest of `parts` fit on one line. */
function getTitleSize(parts: string[], width: number, tileHeight: number): number {
  const characterCount = Math.max(MIN_LINE_CHARACTERS, ...parts.map(({ length }) => length))
  return clamp(
    Math.min(width / (characterCount * CHARACTER_WIDTH_PER_SIZE), tileHeight * 0.24),
    MIN_TITLE_SIZE,
    MAX_TITLE_SIZE
  )
}
