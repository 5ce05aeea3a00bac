import Svg, { Path } from 'react-native-svg'
import { useColors } from '@/theme/theme-scope'
import { MARK_ARCH_PATH, MARK_SIZE, MARK_WAVE_PATH, MARK_WAVE_WIDTH } from './mark-paths'

export function Mark({ size = MARK_SIZE }: { size?: number }) {
  const colors = useColors()
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <Path d={MARK_ARCH_PATH} fill={colors.primary} />
      <Path
        d={MARK_WAVE_PATH}
        fill="none"
        stroke={colors['primary-foreground']}
        strokeWidth={MARK_WAVE_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  )
}
