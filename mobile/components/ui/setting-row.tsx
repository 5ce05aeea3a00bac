import type { ReactNode } from 'react'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { Text } from './text'

interface SettingRowProps {
  label: string
  description?: string
  children?: ReactNode
  className?: string
}

/** A label beside its control. The control wraps below the label when both do not fit. */
export function SettingRow({ label, description, children, className }: SettingRowProps) {
  return (
    <View
      className={mergeClasses(
        'min-h-11 flex-row flex-wrap content-center items-center gap-x-4 gap-y-2',
        className
      )}>
      <View
        className={mergeClasses(
          'shrink grow',
          description === undefined ? 'basis-24' : 'basis-40'
        )}>
        <Text className="font-medium">{label}</Text>
        {description !== undefined && <Text variant="muted">{description}</Text>}
      </View>
      {children}
    </View>
  )
}
