import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { Text } from './text'

interface CardProps extends ViewProps {
  title?: string
  description?: string
  action?: ReactNode
}

export function Card({ title, description, action, className, children, ...viewProps }: CardProps) {
  return (
    <View
      className={mergeClasses('gap-3 rounded-xl border border-border bg-card p-4', className)}
      {...viewProps}>
      {title !== undefined && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{title}</Text>
            {description !== undefined && <Text variant="muted">{description}</Text>}
          </View>
          {action}
        </View>
      )}
      {children}
    </View>
  )
}
