import type { Accent } from '@tonekiln/rig/practice/meters'
import { METER } from '@tonekiln/rig/practice/practice-settings'
import { Pressable, StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { runAction } from '@/lib/run-action'
import { cyclePulseAccent } from '@/stores/practice/rhythm'
import { useSetting } from '@/stores/settings'
import { useSharedStatus } from './use-status-value'

interface LampProps {
  index: number
  accent: Accent
  rowLength: number
  litIndex: SharedValue<number>
}

const ACCENT_NAMES: Record<Accent, string> = {
  silent: 'silent',
  normal: 'normal',
  strong: 'accented',
}
const ACCENT_CLASSES: Record<Accent, string> = {
  silent: 'h-7 border-dashed',
  normal: 'h-10 bg-muted',
  strong: 'h-14 bg-muted',
}
/** The long compound meters wrap between their groups of three. */
const ROW_LENGTHS: Partial<Record<number, number>> = { 9: 3, 12: 6 }

/** One lamp for each pulse of the bar. Its height shows its accent, which a press changes. */
export function PulseLamps() {
  const { accents } = useSetting(METER)
  const litIndex = useSharedStatus(({ pulseIndex }) => pulseIndex)
  const rowLength = ROW_LENGTHS[accents.length] ?? accents.length
  return (
    <View role="group" aria-label="Accents" className="-mx-[3px] flex-row flex-wrap gap-y-1.5">
      {accents.map((accent, index) => (
        <Lamp key={index} index={index} accent={accent} rowLength={rowLength} litIndex={litIndex} />
      ))}
    </View>
  )
}

function Lamp({ index, accent, rowLength, litIndex }: LampProps) {
  const lightStyle = useAnimatedStyle(() => ({ opacity: Number(litIndex.get() === index) }))
  const renderNumber = (className: string) => (
    <Text
      variant="reading"
      allowFontScaling={false}
      className={mergeClasses('m-auto text-[15px]', className)}>
      {index + 1}
    </Text>
  )
  return (
    <Pressable
      role="button"
      aria-label={`Beat ${index + 1}: ${ACCENT_NAMES[accent]}`}
      onPress={() => runAction(() => cyclePulseAccent(index))}
      style={{ flexBasis: `${Math.floor(100 / rowLength)}%` }}
      className="h-14 grow select-none justify-end rounded-lg px-[3px] active:opacity-70">
      <View
        className={mergeClasses(
          'overflow-hidden rounded-lg border border-input',
          ACCENT_CLASSES[accent]
        )}>
        {renderNumber('text-muted-foreground')}
        <Animated.View
          aria-hidden
          testID="beat-light"
          style={[StyleSheet.absoluteFill, lightStyle]}>
          <View className="flex-1 bg-primary">{renderNumber('text-primary-foreground')}</View>
        </Animated.View>
      </View>
    </Pressable>
  )
}
