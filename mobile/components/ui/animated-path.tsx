import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated'
import { Path } from 'react-native-svg'

export interface AnimatedPathProps {
  outline: DerivedValue<string>
  fill?: string
  fillOpacity?: number
  stroke?: string
  strokeWidth?: number
}

const ReanimatedPath = Animated.createAnimatedComponent(Path)

/** An SVG path that follows the path data in `outline` without rendering. */
export function AnimatedPath({ outline, ...paintProps }: AnimatedPathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: outline.get() }))
  return <ReanimatedPath animatedProps={animatedProps} {...paintProps} />
}
