import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { Icon } from './icon'
import { Text } from './text'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  description?: string
  children?: ReactNode
  className?: string
}

export function EmptyState({ icon, title, description, children, className }: EmptyStateProps) {
  return (
    <View className={mergeClasses('grow items-center justify-center gap-2 px-4 py-6', className)}>
      <View className="mb-1 h-14 w-14 items-center justify-center rounded-b-lg rounded-t-[28px] bg-accent pt-1">
        <Icon as={icon} size={24} color="primary" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {description !== undefined && (
        <Text variant="muted" className="max-w-[380px] text-center">
          {description}
        </Text>
      )}
      {children && (
        <View className="mt-2 max-w-full flex-row flex-wrap justify-center gap-2">{children}</View>
      )}
    </View>
  )
}
