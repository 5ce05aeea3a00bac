import { clamp } from '@tonekiln/rig/numbers'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useIsWide, useMeasuredSize } from '@/lib/use-layout'

const SIZES = {
  compact: { height: 28, maxFontSize: 22, minFontSize: 16 },
  regular: { height: 42, maxFontSize: 30, minFontSize: 17 },
  wide: { height: 72, maxFontSize: 56, minFontSize: 30 },
}
const CHARACTER_WIDTH_PER_SIZE = 0.58
const LINE_HEIGHT_PER_SIZE = 1.2

/** Shrinks and then wraps a long title within a fixed height, so that no song moves the tiles. */
export function SongTitle({ title, isCompact }: { title: string; isCompact: boolean }) {
  const fullSize = useIsWide() ? SIZES.wide : SIZES.regular
  const { height, maxFontSize, minFontSize } = isCompact ? SIZES.compact : fullSize
  const [{ width }, handleLayout] = useMeasuredSize()
  const fittingSize = width > 0 ? width / (title.length * CHARACTER_WIDTH_PER_SIZE) : maxFontSize
  const fontSize = clamp(Math.floor(fittingSize), minFontSize, maxFontSize)
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_PER_SIZE)
  return (
    <View onLayout={handleLayout} style={{ height }} className="justify-center">
      <Text
        variant="title"
        allowFontScaling={false}
        numberOfLines={Math.floor(height / lineHeight)}
        style={{ fontSize, lineHeight }}
        className="text-center">
        {title}
      </Text>
    </View>
  )
}
