import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { mergeClasses } from '@/lib/merge-classes'
import { Button } from './button'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { Text } from './text'

interface BannerProps {
  tone?: keyof typeof TONE_ICONS
  title: string
  description?: string
  icon?: LucideIcon
  action?: { label: string; onPress: () => unknown }
  onDismiss?: () => void
  className?: string
}

const TONE_ICONS = {
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  destructive: CircleAlert,
}

const bannerVariants = cva(
  'min-h-14 flex-row items-center gap-3 rounded-xl border py-1.5 pl-3.5 pr-1.5',
  {
    variants: {
      tone: {
        info: 'border-border bg-card',
        success: 'border-success/40 bg-success/10',
        warning: 'border-warning/40 bg-warning/10',
        destructive: 'border-destructive/40 bg-destructive/10',
      },
    },
  }
)

export function Banner(props: BannerProps) {
  const { tone = 'info', title, description, icon, action, onDismiss, className } = props
  const isUrgent = tone === 'warning' || tone === 'destructive'
  return (
    <View
      role={isUrgent ? 'alert' : 'status'}
      className={mergeClasses(bannerVariants({ tone }), className)}>
      <Icon as={icon ?? TONE_ICONS[tone]} color={tone === 'info' ? 'muted-foreground' : tone} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <View className="shrink grow basis-36 py-1 pr-2">
          <Text className="font-medium">{title}</Text>
          {description !== undefined && <Text variant="muted">{description}</Text>}
        </View>
        {action && (
          <Button
            variant="secondary"
            className="my-0.5"
            label={action.label}
            onPress={() => action.onPress()}
          />
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          color="muted-foreground"
          className="-ml-2"
          onPress={() => onDismiss()}
        />
      )}
    </View>
  )
}
