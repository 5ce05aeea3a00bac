import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { Icon } from './icon'
import { Text } from './text'

interface ListRowProps {
  title: string
  titleLineCount?: 1 | 2
  subtitle?: string
  /** Rendered under the title and the subtitle. */
  detail?: ReactNode
  icon?: LucideIcon
  leading?: ReactNode
  /** Rendered beside the pressable area, so it can hold buttons. */
  trailing?: ReactNode
  isSelected?: boolean
  hasChevron?: boolean
  onPress?: () => void
  className?: string
}

const CONTENT_CLASSES = 'min-h-14 flex-1 flex-row items-center gap-3 rounded-lg px-3 py-2'

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, trailing, isSelected, hasChevron, onPress } = props
  const content = (
    <>
      {leading}
      {icon && <Icon as={icon} color={isSelected ? 'primary' : 'muted-foreground'} />}
      <View className="flex-1">
        <Text numberOfLines={props.titleLineCount ?? 1} className="font-medium">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {props.detail}
      </View>
      {hasChevron && <Icon as={ChevronRight} size={18} color="muted-foreground" />}
    </>
  )

  return (
    <View
      className={mergeClasses(
        'flex-row items-center rounded-lg border',
        isSelected ? 'border-primary bg-accent' : 'border-transparent',
        props.className
      )}>
      {onPress ? (
        <Pressable
          role="button"
          aria-current={isSelected}
          accessibilityState={{ selected: isSelected }}
          onPress={onPress}
          className={mergeClasses(
            CONTENT_CLASSES,
            'hover:bg-foreground/5 active:bg-foreground/10'
          )}>
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {trailing && <View className="flex-row items-center gap-1 pr-1">{trailing}</View>}
    </View>
  )
}
