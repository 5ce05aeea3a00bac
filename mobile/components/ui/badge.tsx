import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { useColors } from '@/theme/theme-scope'
import { Icon } from './icon'
import { Text } from './text'

interface BadgeProps {
  label: string
  tone?: 'neutral' | 'primary' | 'success' | 'warning' | 'destructive'
  icon?: LucideIcon
  className?: string
}

const badgeVariants = cva('flex-row items-center gap-1 rounded-md border px-1.5 py-0.5', {
  variants: {
    tone: {
      neutral: 'border-border',
      primary: 'border-primary/40',
      success: 'border-success/40',
      warning: 'border-warning/40',
      destructive: 'border-destructive/40',
    },
  },
})

export function Badge({ label, tone = 'neutral', icon, className }: BadgeProps) {
  const colorName = tone === 'neutral' ? 'muted-foreground' : tone
  const color = useColors()[colorName]
  return (
    <View className={mergeClasses(badgeVariants({ tone }), className)}>
      {icon && <Icon as={icon} size={12} color={colorName} />}
      <Text variant="label" numberOfLines={1} className="tracking-[0.5px]" style={{ color }}>
        {label}
      </Text>
    </View>
  )
}
