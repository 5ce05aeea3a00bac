import type { LucideIcon } from 'lucide-react-native'
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native'
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated'
import Svg, { Circle, Path } from 'react-native-svg'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { mergeClasses } from '@/lib/merge-classes'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'

export interface FootSwitchProps extends PressableProps {
  label: string
  icon: LucideIcon
  /** Lights the switch. */
  color?: ColorName
  /** From 0 to 1, drawn around the switch. */
  progress?: SharedValue<number>
  size?: number
  /** With these two, the switch sits on a pedal of its own. */
  title?: string
  caption?: string
}

const RING_WIDTH = 4
const CAP_INSET = 8

const AnimatedPath = Animated.createAnimatedComponent(Path)

export function FootSwitch(props: FootSwitchProps) {
  const { label, icon, color, progress, size = 76, title, caption, ...pressableProps } = props
  const colors = useColors()
  const capSize = size - CAP_INSET * 2
  const radius = (size - RING_WIDTH) / 2
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={mergeClasses(
        'select-none items-center justify-center rounded-full active:opacity-70',
        title !== undefined &&
          'flex-1 rounded-xl border border-border bg-card px-1 py-3 hover:border-input',
        props.disabled && 'opacity-40'
      )}
      {...pressableProps}>
      {title !== undefined && (
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="mb-2">
          {title}
        </Text>
      )}
      <View className="items-center justify-center" style={{ width: size, height: size }}>
        <Svg
          aria-hidden
          width={size}
          height={size}
          fill="none"
          strokeWidth={RING_WIDTH}
          style={StyleSheet.absoluteFill}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={radius}
            stroke={colors[color && !progress ? color : 'border']}
          />
          {color && progress && (
            <ProgressArc progress={progress} radius={radius} color={colors[color]} />
          )}
        </Svg>
        <View
          className="items-center justify-center rounded-full"
          style={{ width: capSize, height: capSize, backgroundColor: colors[color ?? 'muted'] }}>
          <Icon
            as={icon}
            size={Math.round(size * 0.34)}
            color={color ? 'primary-foreground' : 'foreground'}
          />
        </View>
      </View>
      {caption !== undefined && (
        <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.3} className="mt-1.5">
          {caption}
        </Text>
      )}
    </Pressable>
  )
}

function ProgressArc({
  progress,
  radius,
  color,
}: {
  progress: SharedValue<number>
  radius: number
  color: string
}) {
  const length = 2 * Math.PI * radius
  const halfCircle = `a${radius} ${radius} 0 1 1 0`
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }))
  return (
    <AnimatedPath
      d={`M${radius + RING_WIDTH / 2} ${RING_WIDTH / 2}${halfCircle} ${radius * 2}${halfCircle} ${-radius * 2}`}
      stroke={color}
      strokeDasharray={[length, length]}
      animatedProps={animatedProps}
    />
  )
}
