import type { BlockDefinition } from '@tonekiln/rig/catalog/definition'
import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'

interface BlockIconProps {
  definition: BlockDefinition
  color?: ColorName
}

export const BlockIcon = memo(function BlockIcon({
  definition,
  color = 'foreground',
}: BlockIconProps) {
  return (
    <Svg aria-hidden width={22} height={22} viewBox="0 0 24 24" fill="none">
      <Path
        d={definition.icon}
        stroke={useColors()[color]}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
})

/** The icon on a tile of the block's category colour. */
export const BlockSwatch = memo(function BlockSwatch({
  definition,
}: {
  definition: BlockDefinition
}) {
  return (
    <View
      style={{ backgroundColor: useColors()[definition.category] }}
      className="h-10 w-10 items-center justify-center rounded-lg">
      <BlockIcon definition={definition} color="primary-foreground" />
    </View>
  )
})
