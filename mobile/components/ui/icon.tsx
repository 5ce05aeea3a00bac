import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { useColors } from '@/theme/theme-scope'
import type { ColorName } from '@/theme/tokens'

interface IconProps {
  as: LucideIcon
  size?: number
  color?: ColorName
  isFilled?: boolean
}

const STYLE = { flexShrink: 0 }

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({
  as: Glyph,
  size = 20,
  color = 'foreground',
  isFilled = false,
}: IconProps) {
  const tint = useColors()[color]
  return (
    <Glyph
      aria-hidden
      size={size}
      color={tint}
      fill={isFilled ? tint : 'none'}
      strokeWidth={1.8}
      style={STYLE}
    />
  )
})
